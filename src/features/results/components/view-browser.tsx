import Camera from "lucide-react-native/icons/camera";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { ChipGroup, type ChipOption } from "../../../components/chips";
import { EmptyState } from "../../../components/empty-state";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { useIsWide } from "../../../theme/use-is-wide";
import type { ChangeLookup } from "../../progress/hooks/use-session-changes";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { hasPhoto, type PhotographedView, type ReportView } from "../domain/report-view";
import { MeasureCard } from "./measure-card";
import { PhotoPanel } from "./photo-panel";
import { ValueList } from "./value-list";

const MAX_SEGMENT_COUNT = 4;

interface ViewProps<View> {
  readonly sessionId: string;
  readonly view: View;
  readonly getChange: ChangeLookup;
}

function ViewResults({ sessionId, view, getChange }: ViewProps<PhotographedView>) {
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
        <Notice message={view.notAssessedText} />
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

function toChipOption({ slot }: ReportView): ChipOption<string> {
  return {
    value: slot.id,
    label: slot.title.replace(/^(Front|Back|Left|Right) (view|side)$/, "$1"),
  };
}

interface ViewBrowserProps extends Omit<ViewProps<never>, "view"> {
  readonly views: readonly ReportView[];
}

/** Shows one view at a time, so a four-view result decodes one photo and renders one set of cards. */
export function ViewBrowser({ views, ...props }: ViewBrowserProps) {
  const [slotId, setSlotId] = useState(
    () => (views.find(({ measures }) => measures.length > 0) ?? views.find(hasPhoto))?.slot.id,
  );
  const view = views.find(({ slot }) => slot.id === slotId) ?? views[0];
  if (!view) return null;
  return (
    <Section title={views.length > 1 ? "Photos and measures" : view.slot.title}>
      {views.length > 1 && (
        <ChipGroup
          label="View"
          layout={views.length > MAX_SEGMENT_COUNT ? "scroll" : "segmented"}
          options={views.map(toChipOption)}
          value={view.slot.id}
          onChange={setSlotId}
        />
      )}
      {hasPhoto(view) ? (
        <ViewResults {...props} view={view} />
      ) : (
        <SkippedView {...props} view={view} />
      )}
    </Section>
  );
}
