import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Column, LAYOUT } from "../../../components/layout";
import { Pill } from "../../../components/pill";
import { formatValue } from "../../../core/measure/format";
import { usePalette } from "../../../theme/palette-provider";
import { SPACING } from "../../../theme/tokens";
import type { DeviceTilt } from "../domain/device-tilt";
import type { TiltStore } from "../hooks/use-device-tilt";

const LEVEL_ROLL_DEG = 1;
const LEVEL_PITCH_DEG = 6;

function describeTilt({ rollDeg, pitchDeg }: DeviceTilt) {
  if (Math.abs(rollDeg) > LEVEL_ROLL_DEG) {
    const label = `Tilted ${formatValue(Math.abs(rollDeg), "deg")}`;
    return { label, tone: "mild", icon: rollDeg > 0 ? RotateCcw : RotateCw } as const;
  }
  if (pitchDeg > LEVEL_PITCH_DEG) {
    return { label: "Hold the phone upright", tone: "mild", icon: Smartphone } as const;
  }
  return { label: "Level", tone: "normal", icon: Check } as const;
}

/** An artificial horizon over the viewfinder. Hidden without a sensor reading. */
export function LevelIndicator({ tiltStore }: { readonly tiltStore: TiltStore }) {
  const palette = usePalette();
  const { tilt } = useStore(tiltStore);
  if (!tilt) return null;
  const status = describeTilt(tilt);
  const horizonStyle = {
    backgroundColor: palette[status.tone],
    transform: [{ rotate: `${-tilt.rollDeg}deg` }],
  };
  return (
    <Column align="center" justify="center" style={LAYOUT.overlay}>
      <View style={[styles.horizon, horizonStyle]} />
      <View style={styles.status}>
        <Pill {...status} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  horizon: { width: "70%", height: 2, borderRadius: 1 },
  status: { position: "absolute", top: SPACING.md, left: SPACING.md },
});
