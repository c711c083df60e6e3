import type { Shape } from "../../../core/drawing/shapes";
import { rotatePoint } from "../../../core/measure/geometry";
import type { Range } from "../../../core/measure/types";
import type { Point } from "../../../core/model/primitives";
import type { Palette } from "../../../theme/palettes";
import { type ChartScales, getChartPoint } from "./chart-scales";
import type { Series } from "./history";

export const LINE_WIDTH = 2;
export const AXIS_FONT_SIZE = 12;
export const SWATCH_SIZE = { width: 36, height: 16 };

const BAND_OPACITY = 0.14;
const DENSE_MARKER_SPACING = 28;
const DATE_TICK_LENGTH = 4;
const DATE_LABEL_HALF_WIDTH = 32;

const SERIES_PATTERNS = [
  { cornerCount: 16, rotationDeg: 0, radius: 4, light: "#0E7490", dark: "#4CD7EE" },
  { cornerCount: 4, rotationDeg: 45, radius: 5, dashLength: 6, light: "#7C3AED", dark: "#C4B5FD" },
  { cornerCount: 3, rotationDeg: 0, radius: 5.5, dashLength: 3, light: "#C2410C", dark: "#FDBA74" },
  { cornerCount: 4, rotationDeg: 0, radius: 5, dashLength: 10, light: "#334155", dark: "#E2E8F0" },
] as const;

/** A series is told apart by its colour, its dashes and its marker, a regular polygon. */
interface SeriesStyle {
  readonly color: string;
  readonly hollowColor: string;
  readonly dashLength?: number;
  readonly cornerCount: number;
  readonly rotationDeg: number;
  readonly radius: number;
}

export function getSeriesStyle(seriesIndex: number, palette: Palette): SeriesStyle {
  const { light, dark, ...pattern } =
    SERIES_PATTERNS[seriesIndex % SERIES_PATTERNS.length] ?? SERIES_PATTERNS[0];
  return { ...pattern, color: palette.isDark ? dark : light, hollowColor: palette.card };
}

/** The marker of an estimated value is hollow. */
function createMarkerShapes(center: Point, style: SeriesStyle, estimated: boolean): Shape[] {
  const { color, hollowColor, cornerCount, rotationDeg, radius } = style;
  const top = { x: center.x, y: center.y - radius };
  const points = Array.from({ length: cornerCount + 1 }, (_, index) =>
    rotatePoint(top, rotationDeg + (360 * index) / cornerCount, center),
  );
  // A polyline has no fill, but this circle covers the polygon's interior and stays in its stroke.
  const fillRadius = radius * Math.cos(Math.PI / cornerCount) + LINE_WIDTH * 0.4;
  return [
    { kind: "circle", center, radius: fillRadius, color: estimated ? hollowColor : color },
    { kind: "polyline", points, color, width: LINE_WIDTH },
  ];
}

export function createSeriesLine(points: Point[], { color, dashLength }: SeriesStyle): Shape {
  return { kind: "polyline", points, color, dashLength, width: LINE_WIDTH };
}

/** A legend's sample of a series, of `SWATCH_SIZE`. */
export function createSwatchShapes(style: SeriesStyle): Shape[] {
  const y = SWATCH_SIZE.height / 2;
  const ends = [1, SWATCH_SIZE.width - 1].map((x) => ({ x, y }));
  return [
    createSeriesLine(ends, style),
    ...createMarkerShapes({ x: SWATCH_SIZE.width / 2, y }, style, false),
  ];
}

/** A series whose markers would hide its line gets spaced ones, starting from the newest. */
export function createSeriesMarkers(series: Series, scales: ChartScales, style: SeriesStyle) {
  const isDense = series.measurements.length * 2 * style.radius > scales.plot.w;
  const minSpacing = isDense ? DENSE_MARKER_SPACING : 0;
  const lastDrawnX = { measured: Infinity, estimated: Infinity };
  return [...series.measurements].reverse().flatMap((measurement) => {
    const point = getChartPoint(scales, measurement);
    const kind = measurement.estimated ? "estimated" : "measured";
    if (lastDrawnX[kind] - point.x < minSpacing) return [];
    lastDrawnX[kind] = point.x;
    return createMarkerShapes(point, style, measurement.estimated);
  });
}

/** Lists the distinct normal ranges; the front and back views of one measure can differ. */
function listNormalRanges(seriesList: readonly Series[]): Range[] {
  const ranges = seriesList.flatMap(({ latest: { measure } }) =>
    measure.bands ? [measure.bands.normal] : [],
  );
  return [...new Map(ranges.map((range) => [range.join(), range])).values()];
}

/** What lies behind the lines: the normal bands and the date axis. */
export function createBackdropShapes(
  seriesList: readonly Series[],
  { plot, valueAxis, dateTicks, getY }: ChartScales,
  palette: Palette,
): Shape[] {
  const bands = listNormalRanges(seriesList).map(([min, max]): Shape => {
    const y = getY(Math.min(max, valueAxis.max));
    const h = getY(Math.max(min, valueAxis.min)) - y;
    return { kind: "rect", ...plot, y, h, color: palette.normal, opacity: BAND_OPACITY };
  });
  const axisY = plot.y + plot.h;
  const dateAxis = dateTicks.flatMap(({ x, label }): Shape[] => [
    { kind: "rect", x: x - 0.5, y: axisY, w: 1, h: DATE_TICK_LENGTH, color: palette.muted },
    {
      kind: "text",
      position: {
        x: Math.min(x, plot.x + plot.w - DATE_LABEL_HALF_WIDTH),
        y: axisY + DATE_TICK_LENGTH + AXIS_FONT_SIZE + 2,
      },
      anchor: "middle",
      text: label,
      font: "body",
      fontSize: AXIS_FONT_SIZE,
      color: palette.muted,
    },
  ]);
  return [...bands, ...dateAxis];
}
