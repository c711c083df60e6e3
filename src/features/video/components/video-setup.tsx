import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { Button } from "../../../components/button";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { IconButton } from "../../../components/icon-button";
import { LAYOUT } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import { PrivateImage } from "../../../components/stored-image";
import { Text } from "../../../components/text";
import { useServices } from "../../../core/services";
import { updateSession } from "../../sessions/store/session-store";
import { type AnalysisSettings, analyzeVideo } from "../domain/analyze-video";
import { listVideoMeasures } from "../domain/video-angles";
import { updateVideo } from "../domain/video-storage";
import { type TaskControl, useCancellableTask } from "../hooks/use-cancellable-task";
import { useStill } from "../hooks/use-still";
import { SetupFields } from "./setup-fields";
import { StudioLayout } from "./studio-layout";
import { TaskProgress } from "./task-progress";
import type { WorkspaceProps } from "./workspace-props";

const FAILURE_MESSAGE =
  "The analysis could not be finished. The device may be full: free some space, then try again.";

function pickSettings({ startMs, endMs, fps, mode, angleKeys, surveyAngles }: AnalysisSettings) {
  return { startMs, endMs, fps, mode, angleKeys, surveyAngles };
}

/** Trims the video, chooses what to measure and runs the analysis. */
export function VideoSetup(props: WorkspaceProps & { onAnalyzed(): void }) {
  const { session, subject, video, file, errorMessage, trackStore, onAnalyzed } = props;
  const { poseDetector } = useServices();
  const [settings, setSettings] = useState(() => pickSettings(video));
  const [previewMs, setPreviewMs] = useState(video.startMs);
  const [isDeleting, setIsDeleting] = useState(false);
  const analysis = useCancellableTask(FAILURE_MESSAGE);
  const frameTimesMs = file?.frameTimesMs ?? [];
  const previewFrameMs = frameTimesMs.find((timeMs) => timeMs >= previewMs) ?? frameTimesMs.at(-1);
  const still = useStill(file, previewFrameMs ?? 0);

  async function analyzeClip(control: TaskControl) {
    if (!file) return;
    // An interrupted first analysis keeps its settings; a repeated one keeps its earlier result.
    if (!video.framesUri) updateVideo(session.id, video.id, settings);
    const previousFrames = trackStore.getState().track?.frames;
    const options = { ...control, poseDetector, previousFrames };
    const { track, view } = await analyzeVideo(file, settings, options);
    await trackStore.replace(track, { ...settings, view });
    if (session.testType === "video") {
      updateSession(session.id, (draft) => (draft.mode = settings.mode));
    }
    onAnalyzed();
  }

  function deleteVideo() {
    updateSession(session.id, (draft) => {
      draft.videos = draft.videos.filter(({ id }) => id !== video.id);
    });
  }

  const { progress } = analysis;
  const isIdle = progress === undefined;
  const actionBar = isIdle ? (
    <>
      <Notice kind="error" message={analysis.errorMessage ?? errorMessage} />
      <Button
        label="Analyse"
        disabled={!file || listVideoMeasures(settings).length === 0}
        onPress={() => analysis.run(analyzeClip)}
      />
    </>
  ) : (
    <TaskProgress label="Analysing" progress={progress} onCancel={analysis.cancel} />
  );

  return (
    <Screen
      wide
      scrollable={false}
      title="Set up the analysis"
      subtitle={subject.name}
      actionBar={actionBar}
      headerActions={
        isIdle && (
          <IconButton icon={Trash2} label="Delete video" onPress={() => setIsDeleting(true)} />
        )
      }
    >
      <StudioLayout
        picture={
          <PrivateImage
            accessibilityLabel="Preview of the video"
            uri={still?.uri}
            contentFit="contain"
            style={LAYOUT.fill}
          />
        }
      >
        {isIdle ? (
          <SetupFields
            settings={settings}
            durationMs={video.durationMs}
            onChange={(changes) => setSettings({ ...settings, ...changes })}
            onPreview={setPreviewMs}
          />
        ) : (
          <Text tone="muted" centered>
            The video is analysed on this device. Keep Aplomb open until it has finished.
          </Text>
        )}
      </StudioLayout>
      {isDeleting && (
        <ConfirmDialog
          title="Delete this video?"
          message="Its analysis is deleted with it. You can then record or import another."
          confirmLabel="Delete"
          onConfirm={deleteVideo}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
