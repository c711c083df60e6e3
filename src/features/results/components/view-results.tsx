import Camera from "lucide-react-native/icons/camera";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { EmptyState } from "../../../components/empty-state";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { useIsWide } from "../../../theme/use-is-wide";
import type { ChangeLookup } from "../../progress/hooks/use-session-changes";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { hasPhoto, type PhotographedView, type ReportView } from "../domain/report-view";
import { MeasureCard } from "./measure-card";
import { PhotoPanel } from "./photo-panel";
import { ValueList } from "./value-list";

interface ViewProps<View> {
  readonly sessionId: string;
  readonly view: View;
  readonly getChange: ChangeLookup;
}

function MeasuredView({ sessionId, view, getChange }: ViewProps<PhotographedView>) {
  const isWide = useIsWide();
  const Container = isWide ? Row : Column;
  return (
    <Container gap="md" align="stretch">
      <Column fill={isWide}>
        <PhotoPanel sessionId={sessionId} view={view} />
      </Column>
      <Column fill={isWide} gap="md">
        {view.measures.map((measure, index) => (
          <MeasureCard
            key={index}
            measure={measure}
            change={getChange(measure.result.measure, view.slot.view)}
          />
        ))}
        {view.rulers.length > 0 && (
          <Card role="group" aria-label="Lengths">
            <ValueList items={view.rulers} />
          </Card>
        )}
        <Notice message={view.note} />
      </Column>
    </Container>
  );
}

function SkippedView({ sessionId, view }: Omit<ViewProps<ReportView>, "getChange">) {
  const { openTask } = useSessionFlow();
  return (
    <Card>
      <EmptyState
        icon={Camera}
        title={`${view.slot.title}: not assessed`}
        message="This view has no photo. You can add one at any time."
      >
        <Button compact label="Add photo" onPress={() => openTask(sessionId, view.slot.id)} />
      </EmptyState>
    </Card>
  );
}

export function ViewResults({ view, ...props }: ViewProps<ReportView>) {
  return hasPhoto(view) ? (
    <MeasuredView {...props} view={view} />
  ) : (
    <SkippedView {...props} view={view} />
  );
}
