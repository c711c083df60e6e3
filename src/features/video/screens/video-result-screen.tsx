import { RecordFallback } from "../../../components/fallback-screens";
import { StudioTheme } from "../../../components/studio-theme";
import { SessionLoader } from "../../sessions/components/session-loader";
import { ResultVideo } from "../components/result-video";
import type { VideoScreenProps } from "./video-analysis-screen";

export function VideoResultScreen({ sessionId, stepId }: VideoScreenProps) {
  return (
    <StudioTheme>
      <SessionLoader sessionId={sessionId}>
        {(session, subject) => {
          const video = session.videos.find((candidate) => candidate.stepId === stepId);
          if (!video) return <RecordFallback isLoading={false} recordName="video" />;
          return <ResultVideo session={session} subject={subject} video={video} />;
        }}
      </SessionLoader>
    </StudioTheme>
  );
}
