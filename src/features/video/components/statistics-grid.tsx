import { StyleSheet } from "react-native";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import type { AngleStatistics } from "../domain/angle-statistics";
import { formatStatistics, STATISTIC_LABELS } from "../domain/video-text";

export function StatisticsGrid({ statistics }: { readonly statistics?: AngleStatistics }) {
  const values = formatStatistics(statistics);
  return (
    <Row role="list" wrap gap="sm">
      {STATISTIC_LABELS.map((label, index) => (
        <Column key={label} accessible role="listitem" style={styles.cell}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="heading">{values[index]}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: "30%" } });
