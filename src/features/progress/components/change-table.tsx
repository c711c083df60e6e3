import { StyleSheet } from "react-native";
import { ListCard } from "../../../components/card";
import { Column, LAYOUT, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { describeDirection, getMeasureTitle } from "../../../core/measure/format";
import { SPACING } from "../../../theme/tokens";
import { formatDifference, formatMagnitude, formatThreshold } from "../domain/change-text";
import type { Change } from "../domain/changes";
import { explainVerdicts } from "../domain/comparison";
import { STAGE_LABELS, STAGES } from "../domain/session-pair";
import { VerdictPill } from "./change-note";

interface CellProps {
  readonly label: string;
  readonly value: string;
  readonly detail?: string;
}

function Cell({ label, value, detail }: CellProps) {
  return (
    <Column fill accessible>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

function ChangeRow({ change }: { readonly change: Change }) {
  const title = getMeasureTitle(change.after.measure);
  return (
    <Column role="group" aria-label={title} gap="sm" style={styles.row}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="strong" style={LAYOUT.shrink}>
          {title}
        </Text>
        <VerdictPill change={change} />
      </Row>
      <Row gap="sm" align="flex-start">
        {STAGES.map((stage) => (
          <Cell
            key={stage}
            label={STAGE_LABELS[stage]}
            value={formatMagnitude(change[stage])}
            detail={describeDirection(change[stage])}
          />
        ))}
        <Cell
          label="Change"
          value={formatDifference(change)}
          detail={`error ${formatThreshold(change)}`}
        />
      </Row>
    </Column>
  );
}

export function ChangeTable({ changes }: { readonly changes: readonly Change[] }) {
  if (changes.length === 0) return <Notice message="These two photos have no measure in common." />;
  return (
    <Section title="Changes">
      <ListCard>
        {changes.map((change) => (
          <ChangeRow key={change.after.seriesKey} change={change} />
        ))}
      </ListCard>
      <Text variant="caption" tone="muted">
        {explainVerdicts(changes)}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
