import { RecordFallback } from "../../../components/fallback-screens";
import { StudioTheme } from "../../../components/studio-theme";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { SessionLoader } from "../../sessions/components/session-loader";
import { Paywall } from "../../subscription/components/paywall";
import { useProGate } from "../../subscription/hooks/use-pro-gate";
import { VideoCapture } from "../components/video-capture";
import { VideoWorkspace } from "../components/video-workspace";

export interface VideoScreenProps {
  readonly sessionId: string;
  readonly stepId: string;
}

export function VideoAnalysisScreen({ sessionId, stepId }: VideoScreenProps) {
  const { isLocked } = useProGate();

  function renderStage(session: Session, subject: Subject) {
    if (!session.steps.some(({ id, testType }) => id === stepId && testType === "video")) {
      return <RecordFallback isLoading={false} recordName="video" />;
    }
    const video = session.videos.find((candidate) => candidate.stepId === stepId);
    // A finished analysis stays readable after the subscription has lapsed.
    if (isLocked("video") && video?.status !== "complete") return <Paywall />;
    if (!video) return <VideoCapture session={session} subject={subject} stepId={stepId} />;
    return <VideoWorkspace key={video.id} session={session} subject={subject} video={video} />;
  }

  return (
    <StudioTheme>
      <SessionLoader sessionId={sessionId}>{renderStage}</SessionLoader>
    </StudioTheme>
  );
}
