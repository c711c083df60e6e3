import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import Check from "lucide-react-native/icons/check";
import Layers from "lucide-react-native/icons/layers";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Chip, ChipGroup } from "../../../components/chips";
import { Silhouette } from "../../../components/figure/silhouette";
import { IconButton } from "../../../components/icon-button";
import { Column, LAYOUT } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import { StoredImage } from "../../../components/stored-image";
import { Text } from "../../../components/text";
import type { ViewfinderHandle } from "../../../core/device/camera/types";
import { listSlots, listSlotStickers } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import { findSlotPhoto, type Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { useServices } from "../../../core/services";
import { UserFacingError } from "../../../core/text/user-facing-error";
import { SIZES, SPACING } from "../../../theme/tokens";
import { getChosenMode } from "../../placement/domain/placement-edits";
import { skipTask } from "../../sessions/domain/session-edits";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { updateSession } from "../../sessions/store/session-store";
import { getSettings } from "../../settings/store/settings-store";
import { toPhotoRoll } from "../domain/device-tilt";
import { useCountdown } from "../hooks/use-countdown";
import { useDeviceTilt } from "../hooks/use-device-tilt";
import { type PhotoSource, usePhotoIntake } from "../hooks/use-photo-intake";
import { usePreviousPhoto } from "../hooks/use-previous-photo";
import { CameraControls } from "./camera-controls";
import { CameraFrame } from "./camera-frame";
import { LevelIndicator } from "./level-indicator";

const CAMERA_END_OPTIONS = [
  { value: "behind", label: "Camera behind" },
  { value: "head", label: "Camera at the head" },
] as const;

interface SlotProps {
  readonly session: Session;
  readonly slot: PhotoSlot;
}

function SlotSwitcher({ session, slot }: SlotProps) {
  const { switchToTask } = useSessionFlow();
  const slots = listSlots(session.steps);
  if (slots.length === 1) return null;
  const fitsOneLine = slots.length <= 4 && slots.every(({ id, view }) => id === view);
  const options = slots.map(({ id, title }) => ({
    value: id,
    label: title.replace(/ (view|side)$/, ""),
    icon: findSlotPhoto(session, id) && Check,
  }));
  return (
    <ChipGroup
      label="View"
      layout={fitsOneLine ? "segmented" : "scroll"}
      options={options}
      value={slot.id}
      onChange={(slotId) => slotId !== slot.id && switchToTask(session.id, slotId)}
    />
  );
}

/** Shows the last photo of this view faintly over the camera, so that the stance repeats. */
function PreviousPhotoOverlay({ session, slot }: SlotProps) {
  const previousPhoto = usePreviousPhoto(session, slot.id);
  const [isVisible, setIsVisible] = useState(false);
  if (!previousPhoto) return null;
  return (
    <>
      {isVisible && (
        <StoredImage
          accessibilityLabel="Last photo of this view"
          path={previousPhoto.uri}
          contentFit="contain"
          style={[LAYOUT.overlay, styles.previousPhoto]}
        />
      )}
      <View style={styles.previousPhotoToggle}>
        <Chip
          icon={Layers}
          label="Last photo"
          checked={isVisible}
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
    </>
  );
}

export function PhotoCapture({
  session,
  slot,
  subject,
}: SlotProps & { readonly subject: Subject }) {
  const navigation = useNavigation();
  const { device, poseDetector } = useServices();
  const { continueSession } = useSessionFlow();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [cameraEnd, setCameraEnd] = useState(
    findSlotPhoto(session, slot.id)?.cameraEnd ?? "behind",
  );
  const tiltStore = useDeviceTilt(isCameraReady);
  const intake = usePhotoIntake(session, slot, slot.view === "bend" ? cameraEnd : undefined);

  async function takePhoto(): Promise<PhotoSource> {
    const { tilt } = tiltStore.getState();
    const uri = await viewfinderRef.current?.takePhoto().catch(() => undefined);
    if (!uri) throw new UserFacingError("The camera could not take the photo. Try again.");
    return { uri, sensorRollDeg: tilt && toPhotoRoll(tilt, getSettings().cameraFacing) };
  }

  async function pickPhoto(): Promise<PhotoSource | undefined> {
    const uri = await device.gallery.pickMedia("photo");
    return uri ? { uri } : undefined;
  }

  function skipView() {
    updateSession(session.id, (draft) => skipTask(draft, slot.id));
    continueSession(session.id, slot.id);
  }

  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(() =>
    intake.addPhoto(takePhoto),
  );
  const isCounting = remainingSeconds > 0;

  // Every mode needs the model, for the face masks. A failure here resurfaces in the editor.
  useEffect(() => void poseDetector.prepare().catch(() => undefined), [poseDetector]);

  function getControlState() {
    if (intake.isBusy) return "busy";
    if (isCounting) return "running";
    return isCameraReady ? "ready" : "unavailable";
  }

  const usesStickers = getChosenMode(session) === "green";
  const guideButton = (
    <IconButton
      icon={BookOpen}
      label="Guide"
      onPress={() => navigation.navigate("Guide", usesStickers ? { topic: "stickers" } : {})}
    />
  );
  const slotIds = listSlots(session.steps).map(({ id }) => id);
  const position = `Photo ${slotIds.indexOf(slot.id) + 1} of ${slotIds.length}`;
  return (
    <Screen
      title={slot.title}
      subtitle={`${position} · ${subject.name}`}
      headerActions={guideButton}
      scrollable={false}
    >
      <Column fill gap="md" style={styles.content}>
        <SlotSwitcher session={session} slot={slot} />
        <CameraFrame
          viewfinderRef={viewfinderRef}
          mediaType="photo"
          countdownSeconds={remainingSeconds}
          onReadyChange={setIsCameraReady}
        >
          <PreviousPhotoOverlay session={session} slot={slot} />
          <Silhouette
            slot={slot}
            cameraEnd={cameraEnd}
            stickerKeys={usesStickers ? listSlotStickers(slot) : undefined}
          />
          <LevelIndicator tiltStore={tiltStore} />
        </CameraFrame>
        {intake.errorMessage ? (
          <Notice kind="error" message={intake.errorMessage}>
            {intake.canRetry && <Button compact label="Try again" onPress={intake.retryIntake} />}
          </Notice>
        ) : (
          <Text centered maxFontSizeMultiplier={1.4}>
            {slot.instruction}
          </Text>
        )}
        {slot.view === "bend" && (
          <ChipGroup
            label="Camera position"
            layout="segmented"
            options={CAMERA_END_OPTIONS}
            value={cameraEnd}
            onChange={setCameraEnd}
          />
        )}
        <CameraControls
          shutterLabel={isCounting ? "Cancel timer" : "Take photo"}
          state={getControlState()}
          onShutter={() =>
            isCounting ? cancelCountdown() : startCountdown(getSettings().selfTimerSeconds)
          }
          onImport={() => intake.addPhoto(pickPhoto)}
          onSkip={skipView}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: SIZES.contentMaxWidth,
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  previousPhoto: { opacity: 0.35 },
  previousPhotoToggle: { position: "absolute", right: SPACING.sm, bottom: SPACING.sm },
});
