import { useState } from "react";
import { View } from "react-native";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { useLayoutSize } from "../../../components/use-layout-size";
import { formatValue } from "../../../core/measure/format";
import type { TrackedFrame } from "../../../core/model/video-track";
import { type AngleSeries, findSample } from "../domain/angle-series";
import type { FrameCursor } from "../hooks/use-frame-cursor";
import { AngleChart, CHART_HEIGHT } from "./angle-chart";
import { AngleTabs } from "./angle-tabs";

interface ChartPanelProps {
  readonly seriesList: readonly AngleSeries[];
  readonly frames: readonly TrackedFrame[];
  readonly cursor: FrameCursor;
}

const getRange = ({ statistics }: AngleSeries) => statistics?.range ?? 0;

/** The live angles and the chart of one of them; at first, the one that moves most. */
export function ChartPanel({ seriesList, frames, cursor }: ChartPanelProps) {
  const [size, handleLayout] = useLayoutSize();
  const [selectedKey, setSelectedKey] = useState<string>();
  const series =
    seriesList.find(({ measure }) => measure.key === selectedKey) ??
    [...seriesList].sort((a, b) => getRange(b) - getRange(a))[0];
  if (!series) return null;
  const sample = findSample(series, cursor.index);

  return (
    <Column gap="sm">
      <AngleTabs
        seriesList={seriesList}
        selectedKey={series.measure.key}
        frameIndex={cursor.index}
        onSelect={setSelectedKey}
      />
      <View style={{ height: CHART_HEIGHT }} onLayout={handleLayout}>
        {size && <AngleChart series={series} frames={frames} cursor={cursor} width={size.width} />}
      </View>
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="label">{cursor.text}</Text>
        {sample && (
          <Text variant="caption" tone="muted">
            {`Raw ${formatValue(sample.rawValue, "deg")}`}
          </Text>
        )}
      </Row>
    </Column>
  );
}
