import { useState } from "react";
import { Button } from "../../../components/button";
import { Column } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { CONTENT_STYLE, Screen } from "../../../components/screen";
import { Text } from "../../../components/text";
import { Silhouette } from "../../../components/figure/silhouette";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { useServices } from "../../../core/services";
import { CameraControls } from "../../capture/components/camera-controls";
import { CameraFrame } from "../../capture/components/camera-frame";
import { LevelIndicator } from "../../capture/components/level-indicator";
import { useCountdown } from "../../capture/hooks/use-countdown";
import { useDeviceTilt } from "../../capture/hooks/use-device-tilt";
import { skipTask } from "../../sessions/domain/session-edits";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { updateSession } from "../../sessions/store/session-store";
import { getSettings } from "../../settings/store/settings-store";
import { MAX_CLIP_MS } from "../domain/sampling";
import { DEFAULT_ANGLE_CHOICE, listVideoLandmarks } from "../domain/video-angles";
import { formatSeconds } from "../domain/video-text";
import { useRecorder } from "../hooks/use-recorder";
import { useVideoIntake } from "../hooks/use-video-intake";

const LENGTH_LIMIT = formatSeconds(MAX_CLIP_MS, 0);
const INSTRUCTION = `Film from the side for up to ${LENGTH_LIMIT}. Keep the phone still and level, with the whole body in view.`;

interface VideoCaptureProps {
  readonly session: Session;
  readonly subject: Subject;
  readonly stepId: string;
}

export function VideoCapture({ session, subject, stepId }: VideoCaptureProps) {
  const { gallery } = useServices().device;
  const { continueSession } = useSessionFlow();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const tiltStore = useDeviceTilt(isCameraReady);
  const { viewfinderRef, isRecording, elapsedSeconds, recordVideo, stopRecording } =
    useRecorder(tiltStore);
  const intake = useVideoIntake(session, stepId);
  const countdown = useCountdown(() => intake.addVideo(recordVideo));

  async function pickVideo() {
    const uri = await gallery.pickMedia("video");
    return uri ? { uri } : undefined;
  }

  function skipVideo() {
    updateSession(session.id, (draft) => skipTask(draft, stepId));
    continueSession(session.id, stepId);
  }

  function getShutterProps() {
    if (isRecording) {
      return {
        shutterLabel: "Stop recording",
        state: "running",
        onShutter: stopRecording,
      } as const;
    }
    if (countdown.remainingSeconds > 0) {
      const onShutter = countdown.cancelCountdown;
      return { shutterLabel: "Cancel timer", state: "running", onShutter } as const;
    }
    const idleState = isCameraReady ? "ready" : "unavailable";
    return {
      shutterLabel: "Record",
      state: intake.isBusy ? "busy" : idleState,
      onShutter: () => countdown.startCountdown(getSettings().selfTimerSeconds),
    } as const;
  }

  return (
    <Screen title="Side video" subtitle={subject.name} scrollable={false}>
      <Column fill gap="md" style={CONTENT_STYLE}>
        <CameraFrame
          viewfinderRef={viewfinderRef}
          mediaType="video"
          countdownSeconds={countdown.remainingSeconds}
          onReadyChange={setIsCameraReady}
        >
          {!isRecording && (
            <Silhouette
              slot={{ view: "right" }}
              stickerKeys={session.mode === "green" ? listVideoLandmarks(DEFAULT_ANGLE_CHOICE) : []}
            />
          )}
          <LevelIndicator tiltStore={tiltStore} />
        </CameraFrame>
        <Notice kind="error" message={intake.errorMessage}>
          {intake.canRetry && <Button compact label="Try again" onPress={intake.retryIntake} />}
        </Notice>
        {isRecording ? (
          <Text role="timer" variant="value" tone="marked" centered>
            {`${elapsedSeconds} s of ${LENGTH_LIMIT}`}
          </Text>
        ) : (
          <Text centered maxFontSizeMultiplier={1.4}>
            {INSTRUCTION}
          </Text>
        )}
        <CameraControls
          {...getShutterProps()}
          onImport={() => intake.addVideo(pickVideo)}
          onSkip={session.steps.length > 1 ? skipVideo : undefined}
        />
      </Column>
    </Screen>
  );
}
