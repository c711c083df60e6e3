import { Card } from "../../../components/card";
import { LAYOUT, Row } from "../../../components/layout";
import { FlagPill } from "../../../components/pill";
import { Text } from "../../../components/text";
import type { AngleSeries } from "../domain/angle-series";
import { StatisticsGrid } from "./statistics-grid";

/** The statistics of one angle over the whole clip. */
export function AngleCard({ series: { measure, statistics } }: { readonly series: AngleSeries }) {
  return (
    <Card role="group" aria-label={measure.name}>
      <Row gap="sm">
        <Text variant="strong" style={LAYOUT.fill}>
          {measure.name}
        </Text>
        {statistics?.estimated && <FlagPill estimated />}
      </Row>
      <StatisticsGrid statistics={statistics} />
    </Card>
  );
}
