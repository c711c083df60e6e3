import type { Shape, TextShape } from "../../../core/drawing/shapes";
import type { Point, Rect, Size } from "../../../core/model/primitives";
import type { TrackedFrame } from "../../../core/model/video-track";
import type { Palette } from "../../../theme/palettes";
import type { AngleSeries } from "./angle-series";

export interface ChartLayout {
  readonly plot: Rect;
  getX(timeMs: number): number;
  getY(value: number): number;
  getTime(x: number): number;
  /** One decimated line for each run of the series. */
  readonly lines: readonly (readonly Point[])[];
  /** The grid, the axis labels, a band over each gap and a dot for each isolated value. */
  readonly backdrop: readonly Shape[];
}

interface ChartStyle extends Size {
  readonly fontSize: number;
  readonly palette: Palette;
}

const DEGREE_STEPS = [2, 5, 10, 15, 30, 45, 90, 180];
const TIME_STEPS_MS = [100, 200, 500, 1000, 2000, 5000, 10_000];
const MAX_VALUE_SECTION_COUNT = 4;
const MAX_TIME_SECTION_COUNT = 6;

/** A line keeps two points in each strip of this width. */
const DECIMATION_WIDTH = 2;

function chooseStep(steps: readonly number[], minStep: number): number {
  return steps.find((step) => step >= minStep) ?? minStep;
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Keeps the ends of a line and the extremes of each strip, so that no peak is lost. */
function decimateLine(points: readonly Point[], stripWidth: number): Point[] {
  const extremesByStrip = new Map<number, [top: Point, bottom: Point]>();
  for (const point of points) {
    const stripIndex = Math.floor(point.x / stripWidth);
    const [top, bottom] = extremesByStrip.get(stripIndex) ?? [point, point];
    extremesByStrip.set(stripIndex, [
      point.y < top.y ? point : top,
      point.y > bottom.y ? point : bottom,
    ]);
  }
  const keptPoints = new Set([points[0], points.at(-1), ...[...extremesByStrip.values()].flat()]);
  return points.filter((point) => keptPoints.has(point));
}

/** Lays out the angle-over-time chart of `series`, for the screen and for paper alike. */
export function layOutChart(
  { runs, statistics }: AngleSeries,
  frames: readonly TrackedFrame[],
  { width, height, fontSize, palette }: ChartStyle,
): ChartLayout {
  const plot = {
    x: 3 * fontSize,
    y: 0.75 * fontSize,
    w: width - 4 * fontSize,
    h: height - 2.5 * fontSize,
  };
  const startMs = frames[0]?.t ?? 0;
  const spanMs = Math.max(1, (frames.at(-1)?.t ?? 0) - startMs);
  const degreeStep = chooseStep(DEGREE_STEPS, (statistics?.range ?? 0) / MAX_VALUE_SECTION_COUNT);
  const minValue = degreeStep * Math.floor((statistics?.minimum.value ?? 0) / degreeStep);
  const maxValue = degreeStep * (Math.floor((statistics?.maximum.value ?? 0) / degreeStep) + 1);
  const getX = (timeMs: number) => plot.x + (plot.w * (timeMs - startMs)) / spanMs;
  const getTime = (x: number) => startMs + (spanMs * (x - plot.x)) / plot.w;
  const getY = (value: number) => plot.y + (plot.h * (maxValue - value)) / (maxValue - minValue);

  const lines = runs.map((run) =>
    decimateLine(
      run.map(({ timeMs, value }) => ({ x: getX(timeMs), y: getY(value) })),
      DECIMATION_WIDTH,
    ),
  );

  function createLabel(text: string, position: Point, anchor: TextShape["anchor"]): Shape {
    return { kind: "text", text, position, anchor, font: "body", fontSize, color: palette.muted };
  }
  const valueAxis = listMultiples(degreeStep, minValue, maxValue).flatMap((value): Shape[] => {
    const position = { x: plot.x - fontSize / 2, y: getY(value) + fontSize / 3 };
    return [
      { kind: "rect", ...plot, y: getY(value), h: fontSize / 12, color: palette.border },
      createLabel(`${Math.round(value)}°`.replace("-", "−"), position, "end"),
    ];
  });
  const timeStepMs = chooseStep(TIME_STEPS_MS, spanMs / MAX_TIME_SECTION_COUNT);
  const timeAxis = listMultiples(timeStepMs, startMs, startMs + spanMs).map((timeMs) =>
    createLabel(`${timeMs / 1000} s`, { x: getX(timeMs), y: height - fontSize / 3 }, "middle"),
  );
  const gapBands = [...lines, undefined].flatMap((line, index): Shape[] => {
    const x = lines[index - 1]?.at(-1)?.x ?? plot.x;
    const w = (line?.[0]?.x ?? getX(startMs + spanMs)) - x;
    return w > 0 ? [{ kind: "rect", ...plot, x, w, color: palette.mild, opacity: 0.16 }] : [];
  });
  const dots = lines
    .filter((line) => line.length === 1)
    .flat()
    .map((center): Shape => ({ kind: "circle", center, radius: 2, color: palette.primary }));

  return {
    plot,
    getX,
    getY,
    getTime,
    lines,
    backdrop: [...gapBands, ...valueAxis, ...timeAxis, ...dots],
  };
}
