import Svg from "react-native-svg";
import { Column, LAYOUT, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { SvgShapes } from "../../../core/drawing/svg-shapes";
import { usePalette } from "../../../theme/palette-provider";
import { formatMeasurement } from "../domain/change-text";
import { createSwatchShapes, getSeriesStyle, SWATCH_SIZE } from "../domain/chart-shapes";
import { computeOverallChange, type Series } from "../domain/history";
import { ChangeNote } from "./change-note";

/** Names each series, with its latest value and its change since the first comparable one. */
export function SeriesLegend({ seriesList }: { readonly seriesList: readonly Series[] }) {
  const palette = usePalette();
  return (
    <Column role="list" aria-label="Latest values" gap="md">
      {seriesList.map((series, index) => (
        <Column key={index} role="listitem" gap="xs">
          <Row gap="sm" wrap>
            <Svg aria-hidden {...SWATCH_SIZE}>
              <SvgShapes shapes={createSwatchShapes(getSeriesStyle(index, palette))} />
            </Svg>
            <Text style={[LAYOUT.shrink, { flexGrow: 1 }]}>{series.label}</Text>
            <Text variant="strong">{formatMeasurement(series.latest)}</Text>
          </Row>
          <ChangeNote change={computeOverallChange(series)} />
        </Column>
      ))}
    </Column>
  );
}
