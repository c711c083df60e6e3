import ChartLine from "lucide-react-native/icons/chart-line";
import { useCallback } from "react";
import { Card, ListCard } from "../../../components/card";
import { createLazyComponent } from "../../../components/lazy-component";
import { ListRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { Spinner } from "../../../components/spinner";
import type { Subject } from "../../../core/model/subject";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";
import { listMeasureHistories } from "../domain/history";
import { loadMeasurements } from "../store/history-queries";

/** About the height of a panel with two series, so that the timeline beneath barely moves. */
const PLACEHOLDER_HEIGHT = 580;

const LOADING_CARD = (
  <Card style={{ height: PLACEHOLDER_HEIGHT }}>
    <Spinner />
  </Card>
);

const ProgressPanel = createLazyComponent(
  async () => (await import("./progress-panel")).ProgressPanel,
  LOADING_CARD,
);

const EMPTY_CARD = (
  <ListCard>
    <ListRow
      icon={ChartLine}
      title="Nothing to chart yet"
      subtitle="Each saved photo assessment adds a point to the chart."
    />
  </ListCard>
);

interface ProgressSectionProps {
  readonly subject: Subject;
  /** The number of the subject's saved sessions, drafts excluded. */
  readonly sessionCount: number;
}

function ProgressLoader({ subject: { id: subjectId }, sessionCount }: ProgressSectionProps) {
  const { status, data: histories } = useStoredData(
    useCallback(
      async (storage: Storage) => listMeasureHistories(await loadMeasurements(storage, subjectId)),
      [subjectId],
    ),
  );
  if (status === "failed") {
    return <Notice kind="error" message="The chart could not be read. Open this page again." />;
  }
  if (!histories) return LOADING_CARD;
  if (!histories[0]) return EMPTY_CARD;
  return (
    <ProgressPanel
      subjectId={subjectId}
      histories={histories}
      defaultHistory={histories[0]}
      canCompare={sessionCount > 1}
    />
  );
}

/** The chart on a person's page. Its data and its code load after the page has been shown. */
export function ProgressSection(props: ProgressSectionProps) {
  return (
    <Section title="Progress">
      {props.sessionCount === 0 ? EMPTY_CARD : <ProgressLoader {...props} />}
    </Section>
  );
}
