import { RecordFallback } from "../../../components/fallback-screens";
import { StudioTheme } from "../../../components/studio-theme";
import { findSlot } from "../../../core/measure/slots";
import { SessionLoader } from "../../sessions/components/session-loader";
import { ProGate } from "../../subscription/components/pro-gate";
import { PhotoCapture } from "../components/photo-capture";

interface CaptureScreenProps {
  readonly sessionId: string;
  readonly slotId: string;
}

export function CaptureScreen({ sessionId, slotId }: CaptureScreenProps) {
  return (
    <StudioTheme>
      <SessionLoader sessionId={sessionId}>
        {(session, subject) => {
          const slot = findSlot(session.steps, slotId);
          if (!slot) return <RecordFallback isLoading={false} recordName="view" />;
          return (
            <ProGate tool={session.testType}>
              <PhotoCapture session={session} subject={subject} slot={slot} />
            </ProGate>
          );
        }}
      </SessionLoader>
    </StudioTheme>
  );
}
