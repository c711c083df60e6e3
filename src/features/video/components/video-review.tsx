import { useNavigation } from "@react-navigation/native";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useMemo, useState } from "react";
import { Button } from "../../../components/button";
import { IconButton } from "../../../components/icon-button";
import { Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import type { Mode } from "../../../core/model/primitives";
import type { VideoTrack } from "../../../core/model/video-track";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { useProGate } from "../../subscription/hooks/use-pro-gate";
import { computeAngleSeries } from "../domain/angle-series";
import { updateVideo } from "../domain/video-storage";
import { useFrameCursor } from "../hooks/use-frame-cursor";
import { ChartPanel } from "./chart-panel";
import { FrameCorrector } from "./frame-corrector";
import { FrameStepper } from "./frame-stepper";
import { FrameView } from "./frame-view";
import { NextLostButton } from "./next-lost-button";
import { ReviewDetails } from "./review-details";
import { StudioLayout } from "./studio-layout";
import { UnsavedTrackNotice } from "./unsaved-track-notice";
import type { WorkspaceProps } from "./workspace-props";

const NO_VALUE_MESSAGES: Record<Mode, string> = {
  green: "The green markers were not found. Place the points on one frame, or choose another mode.",
  auto: "Nobody was found side-on to the camera. Choose another mode in the settings.",
  manual: "Place the points on at least one frame.",
};

interface VideoReviewProps extends WorkspaceProps {
  readonly track: VideoTrack;
  onOpenSetup(): void;
}

/** Steps through the analysed frames beside their chart, and leads to correction and export. */
export function VideoReview(props: VideoReviewProps) {
  const { session, subject, video, file, errorMessage, track, trackStore, onOpenSetup } = props;
  const { frames } = track;
  const { stepId, mode } = video;
  const navigation = useNavigation();
  const { continueSession } = useSessionFlow();
  const { runWhenUnlocked } = useProGate();
  const cursor = useFrameCursor(frames, file);
  const seriesList = useMemo(() => computeAngleSeries(frames, video), [frames, video]);
  const hasValues = seriesList.some(({ statistics }) => statistics);
  const [isCorrecting, setIsCorrecting] = useState(mode === "manual" && !hasValues);

  if (isCorrecting) {
    return <FrameCorrector {...props} cursor={cursor} onClose={() => setIsCorrecting(false)} />;
  }

  async function openResultVideo() {
    if (await trackStore.flush()) {
      navigation.navigate("VideoResult", { sessionId: session.id, stepId });
    }
  }

  async function finishAnalysis() {
    if (!(await trackStore.flush())) return;
    updateVideo(session.id, video.id, { status: "complete" });
    continueSession(session.id, stepId);
  }

  const actionBar = (
    <>
      <Notice kind="error" message={errorMessage} />
      {!hasValues && <Notice kind="warning" message={NO_VALUE_MESSAGES[mode]} />}
      <UnsavedTrackNotice trackStore={trackStore} />
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          label="Result video"
          disabled={!hasValues || !(video.uri ?? video.resultUri)}
          onPress={openResultVideo}
        />
        <Button fill label="Continue" disabled={!hasValues} onPress={finishAnalysis} />
      </Row>
    </>
  );
  const setupButton = (
    <IconButton
      icon={SlidersHorizontal}
      label="Analysis settings"
      disabled={!video.uri}
      onPress={() => runWhenUnlocked("video", onOpenSetup)}
    />
  );
  const frame = frames[cursor.stillIndex];

  return (
    <Screen
      wide
      scrollable={false}
      title="Video analysis"
      subtitle={subject.name}
      headerActions={setupButton}
      actionBar={actionBar}
    >
      <StudioLayout
        picture={frame && <FrameView frame={frame} video={video} stillUri={cursor.stillUri} />}
      >
        <ChartPanel seriesList={seriesList} frames={frames} cursor={cursor} />
        <FrameStepper cursor={cursor}>
          <NextLostButton video={video} frames={frames} cursor={cursor} />
          <Button
            compact
            fill
            variant="secondary"
            label={mode === "manual" || !hasValues ? "Place points" : "Correct"}
            disabled={!file}
            onPress={() => runWhenUnlocked("video", () => setIsCorrecting(true))}
          />
        </FrameStepper>
        <ReviewDetails sessionId={session.id} video={video} track={track} seriesList={seriesList} />
      </StudioLayout>
    </Screen>
  );
}
