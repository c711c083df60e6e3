import { StyleSheet } from "react-native";
import { Card } from "../../../components/card";
import { Column, Row } from "../../../components/layout";
import { RangeScale } from "../../../components/range-scale";
import { Text } from "../../../components/text";
import { SPACING } from "../../../theme/tokens";
import { ChangeNote } from "../../progress/components/change-note";
import type { Change } from "../../progress/domain/changes";
import type { ReportMeasure } from "../domain/report-measure";
import { StatusPill } from "./status-pill";
import { ValueList } from "./value-list";

interface MeasureCardProps {
  readonly measure: ReportMeasure;
  readonly change: Change | undefined;
}

export function MeasureCard({ measure, change }: MeasureCardProps) {
  const { title, valueText, detailText, status, scaleResult, rangeText, basisText, terms } =
    measure;
  const { description, caveat } = measure.result.measure;
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="sm" align="flex-start">
        <Column fill gap="xs" align="flex-start">
          <Text role="heading" aria-level={3} variant="strong">
            {title}
          </Text>
          <StatusPill status={status} />
        </Column>
        <Column style={styles.value}>
          <Text variant="value" style={styles.valueText}>
            {valueText}
          </Text>
          {detailText ? (
            <Text variant="label" style={styles.valueText}>
              {detailText}
            </Text>
          ) : null}
        </Column>
      </Row>
      <RangeScale reading={scaleResult} tone={status.tone} />
      <ChangeNote change={change} />
      {terms.length > 0 && <ValueList items={terms} />}
      <Column>
        {rangeText ? <Text variant="label">{rangeText}</Text> : null}
        <Text variant="caption" tone="muted">
          {description} {basisText && `${basisText}.`}
        </Text>
        {caveat ? <Text variant="caption">{caveat}</Text> : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  value: { maxWidth: "45%" },
  valueText: { textAlign: "right" },
});
