import { getDistance } from "../../core/measure/geometry";
import type { Point } from "../../core/model/primitives";

// Figure space: centimetres, with y pointing up from the floor.

export type Coordinates = readonly [x: number, y: number];

const SAMPLE_SPACING_CM = 1.5;
const MIN_SAMPLES_PER_SEGMENT = 3;
const ARC_SEGMENT_COUNT = 12;
const ELLIPSE_SAMPLE_COUNT = 32;

export const toPoint = ([x, y]: Coordinates): Point => ({ x, y });

export const mirrorPoint = ({ x, y }: Point): Point => ({ x: -x, y });

export const addPoints = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });

/** Parses the format of SVG's `points` attribute: "x,y x,y". */
function parsePoints(pointList: string): Point[] {
  return pointList
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x, y] = pair.split(",");
      return { x: Number(x), y: Number(y) };
    });
}

function interpolateCatmullRom(a: number, b: number, c: number, d: number, t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

/** Samples a spline through `controlPoints`, densely enough to stay smooth when a joint bends it. */
function sampleSpline(controlPoints: readonly Point[], isClosed = false): Point[] {
  const getControlPoint = (index: number) =>
    isClosed ? controlPoints.at(index % controlPoints.length) : controlPoints[index];
  return controlPoints.flatMap((start, index) => {
    const end = getControlPoint(index + 1);
    if (!end) return start;
    const previous = getControlPoint(index - 1) ?? start;
    const next = getControlPoint(index + 2) ?? end;
    const sampleCount = Math.max(
      MIN_SAMPLES_PER_SEGMENT,
      Math.round(getDistance(start, end) / SAMPLE_SPACING_CM),
    );
    return Array.from({ length: sampleCount }, (_, sampleIndex) => ({
      x: interpolateCatmullRom(previous.x, start.x, end.x, next.x, sampleIndex / sampleCount),
      y: interpolateCatmullRom(previous.y, start.y, end.y, next.y, sampleIndex / sampleCount),
    }));
  });
}

export function traceLine(pointList: string): Point[] {
  return sampleSpline(parsePoints(pointList));
}

/** Traces the line between two points, or the parabola through three. */
export function traceArc(pointList: string): Point[] {
  const points = parsePoints(pointList);
  const [start, middle, end] = points;
  if (!start || !middle || !end) return points;
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const t = index / ARC_SEGMENT_COUNT;
    const interpolate = (a: number, b: number, c: number) =>
      a * (1 - t) * (1 - 2 * t) + 4 * b * t * (1 - t) + c * t * (2 * t - 1);
    return { x: interpolate(start.x, middle.x, end.x), y: interpolate(start.y, middle.y, end.y) };
  });
}

export function traceOutline(pointList: string): Point[] {
  return sampleSpline(parsePoints(pointList), true);
}

/** `halfPointList` starts and ends on x = 0; the other half is its mirror image. */
export function traceSymmetricOutline(halfPointList: string): Point[] {
  const half = parsePoints(halfPointList);
  return sampleSpline([...half, ...half.slice(1, -1).reverse().map(mirrorPoint)], true);
}

export function traceEllipse([x, y]: Coordinates, radiusX: number, radiusY = radiusX): Point[] {
  return Array.from({ length: ELLIPSE_SAMPLE_COUNT }, (_, index) => {
    const radians = (2 * Math.PI * index) / ELLIPSE_SAMPLE_COUNT;
    return { x: x + radiusX * Math.cos(radians), y: y + radiusY * Math.sin(radians) };
  });
}

/** Keeps the part of `outline` in which the linear function `getDepth` is not negative. */
function clipOutline(outline: readonly Point[], getDepth: (point: Point) => number): Point[] {
  return outline.flatMap((point, index) => {
    const next = outline[(index + 1) % outline.length] ?? point;
    const depth = getDepth(point);
    const nextDepth = getDepth(next);
    const keptPoints = depth >= 0 ? [point] : [];
    if (depth * nextDepth >= 0) return keptPoints;
    const t = depth / (depth - nextDepth);
    const crossing = { x: point.x + t * (next.x - point.x), y: point.y + t * (next.y - point.y) };
    return [...keptPoints, crossing];
  });
}

/** Keeps the part of `outline` above the line y = `height` + `slope` × x. */
export function keepAbove(outline: readonly Point[], height: number, slope = 0): Point[] {
  return clipOutline(outline, ({ x, y }) => y - height - slope * x);
}

/** Keeps the part of `outline` below the line y = `height` + `slope` × x. */
export function keepBelow(outline: readonly Point[], height: number, slope = 0): Point[] {
  return clipOutline(outline, ({ x, y }) => height + slope * x - y);
}
