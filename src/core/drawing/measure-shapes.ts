import { getDistance, rotatePoint, toDegrees, wrapDegrees } from "../measure/geometry";
import { createPointLookup } from "../measure/landmarks";
import type { MeasuredFrame, MeasureOverlay, MeasureResult } from "../measure/types";
import type { Landmark } from "../model/photo";
import type { Point } from "../model/primitives";
import { OVERLAY_COLORS } from "./overlay-colors";
import type { Shape } from "./shapes";

// `unitPx` is the size of one display point in image pixels. The sizes below are display points.
const LINE_WIDTH = 2;
const REFERENCE_WIDTH = 1;
const OUTLINE_WIDTH = 1.5;
const DASH_LENGTH = 4;
const ARC_RADIUS = 16;
const LANDMARK_RADIUS = 2.5;
const ARC_SEGMENT_COUNT = 16;

/** A polyline with a dark outline, so that it shows on any background. */
export function createLineShapes(
  points: readonly Point[],
  color: string,
  unitPx: number,
  style: "solid" | "thin" | "dashed" = "solid",
): Shape[] {
  const width = (style === "solid" ? LINE_WIDTH : REFERENCE_WIDTH) * unitPx;
  const dashLength = style === "dashed" ? DASH_LENGTH * unitPx : undefined;
  const line = { kind: "polyline", points, color, width, dashLength } as const;
  const outlineWidth = width + OUTLINE_WIDTH * unitPx;
  return [{ ...line, color: OVERLAY_COLORS.outline, width: outlineWidth, opacity: 0.5 }, line];
}

/** A dot for a confirmed landmark; a hollow ring in another colour for an estimate. */
export function createLandmarkShapes(landmark: Landmark, unitPx: number): Shape[] {
  const createDot = (radius: number, color: string): Shape => ({
    kind: "circle",
    center: landmark,
    radius: radius * unitPx,
    color,
  });
  const outline = createDot(LANDMARK_RADIUS + 1, OVERLAY_COLORS.outline);
  if (landmark.confirmed) return [outline, createDot(LANDMARK_RADIUS, OVERLAY_COLORS.landmark)];
  return [
    outline,
    createDot(LANDMARK_RADIUS, OVERLAY_COLORS.estimate),
    createDot(LANDMARK_RADIUS / 2, OVERLAY_COLORS.outline),
  ];
}

/** The end of a reference line from `origin` that is as long as the segment to `target`. */
function getReferenceEnd(
  origin: Point,
  target: Point,
  reference: MeasureOverlay["reference"],
  rollDeg: number,
): Point {
  const uprightTarget = rotatePoint(target, -rollDeg, origin);
  const length = getDistance(origin, target);
  const uprightEnd =
    reference === "horizontal"
      ? { x: origin.x + (uprightTarget.x < origin.x ? -length : length), y: origin.y }
      : { x: origin.x, y: origin.y + (uprightTarget.y < origin.y ? -length : length) };
  return rotatePoint(uprightEnd, rollDeg, origin);
}

function listArcPoints(from: Point, vertex: Point, to: Point, unitPx: number): Point[] {
  const getHeading = (point: Point) =>
    toDegrees(Math.atan2(point.y - vertex.y, point.x - vertex.x));
  const shortestArm = Math.min(getDistance(vertex, from), getDistance(vertex, to));
  const start = { x: vertex.x + Math.min(ARC_RADIUS * unitPx, shortestArm / 2), y: vertex.y };
  const sweep = wrapDegrees(getHeading(to) - getHeading(from));
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    rotatePoint(start, getHeading(from) + (sweep * index) / ARC_SEGMENT_COUNT, vertex),
  );
}

export function getResultColor({ flag }: Pick<MeasureResult, "flag">): string {
  return OVERLAY_COLORS[flag ?? "unflagged"];
}

/** The lines of one result: its reference line, angle arc and measured segments. */
export function createMeasureShapes(
  result: MeasureResult,
  frame: MeasuredFrame,
  unitPx: number,
): Shape[] {
  const { path, reference } = result.measure.overlay;
  const points = path.map(createPointLookup(frame.landmarks));
  const [first, second, third] = points;
  const color = getResultColor(result);
  const createArc = (from: Point, vertex: Point, to: Point) =>
    createLineShapes(listArcPoints(from, vertex, to, unitPx), color, unitPx, "thin");

  const shapes: Shape[] = [];
  if (first && second && reference) {
    const end = getReferenceEnd(first, second, reference, frame.rollDeg);
    shapes.push(...createLineShapes([first, end], OVERLAY_COLORS.reference, unitPx, "dashed"));
    if (!third) shapes.push(...createArc(end, first, second));
  } else if (first && second && third && points.length === 3 && result.measure.unit === "deg") {
    shapes.push(...createArc(first, second, third));
  }
  return [...shapes, ...createLineShapes(points, color, unitPx)];
}
