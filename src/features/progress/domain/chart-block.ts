import { transformElements } from "../../../core/drawing/drawing";
import type { Shape } from "../../../core/drawing/shapes";
import type { Measure } from "../../../core/measure/types";
import {
  type Block,
  combineBlocks,
  createTextBlock,
  stackBlocks,
} from "../../reports/domain/blocks";
import { PAPER_PALETTE, RULE_COLOR } from "../../reports/domain/paper";
import { formatRoundValue } from "./change-text";
import { type ChartScales, createChartScales, getChartPoint } from "./chart-scales";
import {
  AXIS_FONT_SIZE,
  createBackdropShapes,
  createSeriesLine,
  createSeriesMarkers,
  createSwatchShapes,
  getSeriesStyle,
  SWATCH_SIZE,
} from "./chart-shapes";
import { describeChart } from "./chart-text";
import type { Series } from "./history";

/** Chart shapes are sized for a screen; this converts them to points. */
const PAPER_SCALE = 0.68;

const PLOT_BOUNDS = { x: 38, y: 14, h: 140 };
const CHART_HEIGHT = 180;
const LABEL_GAP = 6;

function createScaledBlock(shapes: readonly Shape[], height: number): Block {
  return {
    height: height * PAPER_SCALE,
    elements: transformElements(shapes, { scale: PAPER_SCALE }),
  };
}

function createValueAxisShapes({ plot, valueAxis, getY }: ChartScales, { unit }: Measure) {
  return valueAxis.ticks.flatMap((tick): Shape[] => [
    { kind: "rect", ...plot, y: getY(tick) - 0.5, h: 1, color: RULE_COLOR },
    {
      kind: "text",
      position: { x: plot.x - LABEL_GAP, y: getY(tick) + AXIS_FONT_SIZE / 3 },
      anchor: "end",
      text: formatRoundValue(tick, unit),
      font: "body",
      fontSize: AXIS_FONT_SIZE,
      color: PAPER_PALETTE.muted,
    },
  ]);
}

function createLegendRow({ label }: Series, seriesIndex: number, width: number): Block {
  const swatch = createSwatchShapes(getSeriesStyle(seriesIndex, PAPER_PALETTE));
  const labelX = SWATCH_SIZE.width * PAPER_SCALE + LABEL_GAP;
  return combineBlocks([
    { block: createScaledBlock(swatch, SWATCH_SIZE.height) },
    { block: createTextBlock(label, { style: "label", width: width - labelX }), x: labelX },
  ]);
}

/** The progress chart of `measure` for an export, with its title, legend and caption. */
export function createChartBlock(
  measure: Measure,
  seriesList: readonly Series[],
  width: number,
): Block {
  const plot = { ...PLOT_BOUNDS, w: width / PAPER_SCALE - PLOT_BOUNDS.x };
  const scales = createChartScales(seriesList, plot);
  const seriesShapes = seriesList.flatMap((series, index) => {
    const style = getSeriesStyle(index, PAPER_PALETTE);
    const points = series.measurements.map((measurement) => getChartPoint(scales, measurement));
    return [createSeriesLine(points, style), ...createSeriesMarkers(series, scales, style)];
  });
  const shapes = [
    ...createValueAxisShapes(scales, measure),
    ...createBackdropShapes(seriesList, scales, PAPER_PALETTE),
    ...seriesShapes,
  ];
  return stackBlocks([
    createTextBlock(measure.name, { style: "strong", width }),
    createScaledBlock(shapes, CHART_HEIGHT),
    ...seriesList.map((series, index) => createLegendRow(series, index, width)),
    createTextBlock(describeChart(measure, seriesList), {
      style: "caption",
      width,
      spaceBefore: 2,
    }),
  ]);
}
