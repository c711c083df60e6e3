import { memo, useMemo, useRef } from "react";
import { Pressable, View } from "react-native";
import { type DataSet, LineChart } from "react-native-gifted-charts";
import Svg from "react-native-svg";
import { LAYOUT } from "../../../components/layout";
import { FONT_FAMILIES } from "../../../core/drawing/font-families";
import { SvgShapes } from "../../../core/drawing/svg-shapes";
import { findNearest, getDistance } from "../../../core/measure/geometry";
import type { Measure } from "../../../core/measure/types";
import type { Point } from "../../../core/model/primitives";
import { usePalette } from "../../../theme/palette-provider";
import type { Palette } from "../../../theme/palettes";
import { SIZES } from "../../../theme/tokens";
import { formatRoundValue } from "../domain/change-text";
import { type ChartScales, createChartScales, getChartPoint } from "../domain/chart-scales";
import {
  AXIS_FONT_SIZE,
  createBackdropShapes,
  createSeriesMarkers,
  getSeriesStyle,
  LINE_WIDTH,
} from "../domain/chart-shapes";
import type { Series } from "../domain/history";

export const CHART_HEIGHT = 204;

const PLOT_BOUNDS = { x: 38, y: 10, h: 170 };
const CURSOR_WIDTH = 18;

/** gifted-charts draws its lines this far above the position that `yAxisExtraHeight` implies. */
const LINE_OFFSET = 1;

interface PlotProps {
  readonly measure: Measure;
  readonly seriesList: readonly Series[];
  readonly scales: ChartScales;
}

/**
 * gifted-charts starts every line at the left edge and takes the distance to each next point, so
 * each line gets a hidden first point. It renders a label for every point of the first set, so
 * that set is a single point that only spans the plot.
 */
function createDataSets(
  seriesList: readonly Series[],
  { plot, valueAxis, getX }: ChartScales,
  palette: Palette,
): DataSet[] {
  const lineSets = seriesList.map(({ measurements }, seriesIndex): DataSet => {
    const { color, dashLength } = getSeriesStyle(seriesIndex, palette);
    const points = [
      { x: plot.x, value: 0 },
      ...measurements.map(({ session, value }) => ({
        x: getX(session.date),
        value: value - valueAxis.min,
      })),
    ];
    return {
      color,
      strokeDashArray: dashLength ? [dashLength, dashLength] : undefined,
      startIndex: 1,
      data: points.map(({ x, value }, index) => ({
        value,
        spacing: (points[index + 1]?.x ?? x) - x,
      })),
    };
  });
  return [{ data: [{ value: 0, spacing: plot.w }] }, ...lineSets];
}

const Plot = memo(function Plot({ measure, seriesList, scales }: PlotProps) {
  const palette = usePalette();
  const { plot, valueAxis } = scales;
  const svgProps = { width: plot.x + plot.w, height: CHART_HEIGHT, style: LAYOUT.overlay };
  const markers = seriesList.flatMap((series, index) =>
    createSeriesMarkers(series, scales, getSeriesStyle(index, palette)),
  );
  const dataSet = createDataSets(seriesList, scales, palette);

  return (
    <View aria-hidden style={LAYOUT.overlay}>
      <Svg {...svgProps}>
        <SvgShapes shapes={createBackdropShapes(seriesList, scales, palette)} />
      </Svg>
      <LineChart
        // The library does not redraw its lines when only `dataSet` changes.
        key={JSON.stringify(dataSet)}
        dataSet={dataSet}
        width={plot.w}
        height={plot.h}
        initialSpacing={0}
        endSpacing={0}
        spacing={0}
        maxValue={valueAxis.max - valueAxis.min}
        noOfSections={valueAxis.ticks.length - 1}
        yAxisLabelTexts={valueAxis.ticks.map((tick) => formatRoundValue(tick, measure.unit))}
        yAxisLabelWidth={plot.x}
        yAxisExtraHeight={plot.y + LINE_OFFSET}
        yAxisThickness={0}
        yAxisTextStyle={{
          color: palette.muted,
          fontFamily: FONT_FAMILIES.body,
          fontSize: AXIS_FONT_SIZE,
        }}
        allowFontScaling={false}
        xAxisColor={palette.muted}
        rulesColor={palette.border}
        rulesType="solid"
        thickness={LINE_WIDTH}
        hideDataPoints
        disableScroll
      />
      <Svg {...svgProps}>
        <SvgShapes shapes={markers} />
      </Svg>
    </View>
  );
});

interface ProgressChartProps extends Omit<PlotProps, "scales"> {
  readonly width: number;
  readonly selectedDate: string;
  onSelectSession(sessionId: string): void;
  onOpenSession(sessionId: string): void;
}

/** A press on a point opens its session; a press elsewhere selects the nearest one. */
export function ProgressChart(props: ProgressChartProps) {
  const { measure, seriesList, width, selectedDate, onSelectSession, onOpenSession } = props;
  const palette = usePalette();
  const scales = useMemo(
    () => createChartScales(seriesList, { ...PLOT_BOUNDS, w: width - PLOT_BOUNDS.x }),
    [seriesList, width],
  );
  // In a browser, only the event of `onPressIn` has a location.
  const pressPoint = useRef<Point>({ x: 0, y: 0 });

  function handlePress() {
    const points = seriesList
      .flatMap(({ measurements }) => measurements)
      .map((measurement) => ({
        ...getChartPoint(scales, measurement),
        sessionId: measurement.session.id,
      }));
    const nearest = findNearest(points, pressPoint.current);
    if (!nearest) return;
    onSelectSession(nearest.sessionId);
    const isOnPoint = getDistance(nearest, pressPoint.current) <= SIZES.touchTarget / 2;
    if (isOnPoint) onOpenSession(nearest.sessionId);
  }

  return (
    <Pressable
      role="img"
      aria-label={`Chart of ${measure.name}`}
      tabIndex={-1}
      onPressIn={({ nativeEvent }) => {
        pressPoint.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      onPress={handlePress}
      style={{ height: CHART_HEIGHT, overflow: "hidden", pointerEvents: "box-only" }}
    >
      <View
        style={{
          position: "absolute",
          left: scales.getX(selectedDate) - CURSOR_WIDTH / 2,
          top: PLOT_BOUNDS.y,
          width: CURSOR_WIDTH,
          height: PLOT_BOUNDS.h,
          backgroundColor: palette.primary,
          opacity: 0.12,
        }}
      />
      <Plot measure={measure} seriesList={seriesList} scales={scales} />
    </Pressable>
  );
}
