import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import Svg from "react-native-svg";
import { LAYOUT } from "../../../components/layout";
import { SvgShapes } from "../../../core/drawing/svg-shapes";
import type { TrackedFrame } from "../../../core/model/video-track";
import { usePalette } from "../../../theme/palette-provider";
import { type AngleSeries, findSample } from "../domain/angle-series";
import { type ChartLayout, layOutChart } from "../domain/chart-layout";
import { formatSample } from "../domain/video-text";
import type { FrameCursor } from "../hooks/use-frame-cursor";
import { Scrubber } from "./scrubber";

export const CHART_HEIGHT = 128;

const AXIS_FONT_SIZE = 12;
const DOT_RADIUS = 5;

/** gifted-charts draws its lines this far above the position that `yAxisExtraHeight` implies. */
const LINE_OFFSET = 1;

/** Memoised, so that moving the cursor does not redraw the lines. */
const Plot = memo(function Plot({ layout }: { readonly layout: ChartLayout }) {
  const { primary } = usePalette();
  const { plot, lines, backdrop } = layout;
  const dataSet = lines.map((points) => ({
    color: primary,
    // A point without a label is labelled with its `x`.
    data: points.map(({ x, y }) => ({ x: x - plot.x, value: plot.y + plot.h - y, label: " " })),
  }));
  return (
    <>
      <Svg width="100%" height={CHART_HEIGHT} style={LAYOUT.overlay}>
        <SvgShapes shapes={backdrop} />
      </Svg>
      {dataSet.length > 0 && (
        <LineChart
          dataSet={dataSet}
          width={plot.w}
          height={plot.h}
          maxValue={plot.h}
          xScale={1}
          xOffset={0}
          initialSpacing={0}
          endSpacing={0}
          // The library sizes its drawing by this spacing even when every point has its own `x`.
          spacing={plot.w / Math.max(...lines.map(({ length }) => length))}
          yAxisLabelWidth={plot.x}
          yAxisExtraHeight={plot.y + LINE_OFFSET}
          yAxisThickness={0}
          thickness={2}
          hideAxesAndRules
          hideDataPoints
          disableScroll
        />
      )}
    </>
  );
});

interface AngleChartProps {
  readonly series: AngleSeries;
  readonly frames: readonly TrackedFrame[];
  readonly cursor: FrameCursor;
  readonly width: number;
}

/** An angle over time. Dragging across it moves `cursor`. */
export function AngleChart({ series, frames, cursor, width }: AngleChartProps) {
  const palette = usePalette();
  const layout = useMemo(
    () =>
      layOutChart(series, frames, {
        width,
        height: CHART_HEIGHT,
        fontSize: AXIS_FONT_SIZE,
        palette,
      }),
    [series, frames, width, palette],
  );
  const { plot, getX, getY, getTime } = layout;
  const sample = findSample(series, cursor.index);
  const cursorStyle = { left: getX(cursor.timeMs), backgroundColor: palette.text };

  return (
    <Scrubber
      label={`${series.measure.name} over time`}
      value={cursor.index}
      maxValue={cursor.lastIndex}
      valueText={`${cursor.text} · ${sample ? formatSample(sample) : "no value"}`}
      height={CHART_HEIGHT}
      onScrub={(x) => cursor.moveToTime(getTime(x))}
      onStep={(stepCount) => cursor.moveTo(cursor.index + stepCount)}
    >
      <Plot layout={layout} />
      <View style={[styles.cursor, cursorStyle, { top: plot.y, height: plot.h }]} />
      {sample && <View style={[styles.dot, cursorStyle, { top: getY(sample.value) }]} />}
    </Scrubber>
  );
}

const styles = StyleSheet.create({
  cursor: { position: "absolute", width: 1 },
  dot: {
    position: "absolute",
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    margin: -DOT_RADIUS,
    borderRadius: DOT_RADIUS,
  },
});
