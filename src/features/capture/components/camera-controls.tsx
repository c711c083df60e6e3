import type { LucideIcon } from "lucide-react-native";
import Images from "lucide-react-native/icons/images";
import SkipForward from "lucide-react-native/icons/skip-forward";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Timer from "lucide-react-native/icons/timer";
import TimerOff from "lucide-react-native/icons/timer-off";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { LAYOUT, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SPACING } from "../../../theme/tokens";
import { updateSettings, useSetting } from "../../settings/store/settings-store";

const TIMER_STEPS_SECONDS = [0, 5, 10];

interface ControlProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly disabled: boolean;
  onPress(): void;
}

function Control({ icon: Icon, label, disabled, onPress }: ControlProps) {
  const { text } = usePalette();
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.control}>
      <Icon size={24} color={text} />
      <Text variant="caption" centered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface CameraControlsProps {
  readonly shutterLabel: string;
  /** `running` is a countdown or a recording, which the shutter stops. */
  readonly state: "unavailable" | "ready" | "running" | "busy";
  onShutter(): void;
  onImport(): void;
  onSkip?(): void;
}

export function CameraControls({
  shutterLabel,
  state,
  onShutter,
  onImport,
  onSkip,
}: CameraControlsProps) {
  const palette = usePalette();
  const facing = useSetting("cameraFacing");
  const timerSeconds = useSetting("selfTimerSeconds");
  const nextTimerSeconds = TIMER_STEPS_SECONDS.find((seconds) => seconds > timerSeconds) ?? 0;
  const isLocked = state === "running" || state === "busy";

  return (
    <Row gap="xs" style={styles.controls}>
      <Control icon={Images} label="Import" disabled={isLocked} onPress={onImport} />
      <Control
        icon={timerSeconds > 0 ? Timer : TimerOff}
        label={timerSeconds > 0 ? `Timer ${timerSeconds} s` : "Timer off"}
        disabled={isLocked}
        onPress={() => updateSettings({ selfTimerSeconds: nextTimerSeconds })}
      />
      <Touchable
        aria-label={shutterLabel}
        disabled={state === "unavailable" || state === "busy"}
        onPress={onShutter}
        style={[styles.shutter, { borderColor: palette.text }]}
      >
        {state === "busy" && <ActivityIndicator aria-hidden color={palette.text} />}
        {state === "running" && <View style={[styles.stop, { backgroundColor: palette.marked }]} />}
        {!isLocked && <View style={[styles.release, { backgroundColor: palette.primary }]} />}
      </Touchable>
      <Control
        icon={SwitchCamera}
        label={facing === "back" ? "Selfie" : "Rear"}
        disabled={isLocked}
        onPress={() => updateSettings({ cameraFacing: facing === "back" ? "front" : "back" })}
      />
      {onSkip ? (
        <Control icon={SkipForward} label="Skip" disabled={isLocked} onPress={onSkip} />
      ) : (
        <View style={LAYOUT.fill} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { width: "100%", maxWidth: 480, alignSelf: "center" },
  control: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  shutter: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 3,
  },
  release: { width: 60, height: 60, borderRadius: RADII.pill },
  stop: { width: 30, height: 30, borderRadius: SPACING.sm },
});
