import { containsPoint, findNearest } from "../../../core/measure/geometry";
import { getLandmarkName } from "../../../core/measure/landmarks";
import type { Landmark } from "../../../core/model/photo";
import type { Point, Rect } from "../../../core/model/primitives";

/** In display points, so the touch target keeps its size at any zoom. */
const HIT_RADIUS = 24;

/** Anything that can be dragged on the canvas, in image pixels. */
export interface CanvasPoint extends Point {
  readonly key: string;
  /** The accessible name. */
  readonly label: string;
  /** An `area` has no symbol of its own; it is the centre of its `hitRect`. */
  readonly kind: "confirmed" | "estimated" | "lost" | "handle" | "area";
  /** A further area in which a touch hits this point. */
  readonly hitRect?: Rect;
}

export interface PointMove {
  readonly key: string;
  readonly position: Point;
  readonly input: "drag" | "nudge";
}

function getLandmarkKind({ lost, confirmed }: Landmark): CanvasPoint["kind"] {
  if (lost) return "lost";
  return confirmed ? "confirmed" : "estimated";
}

export function toLandmarkPoint(landmark: Landmark): CanvasPoint {
  const { key, x, y } = landmark;
  const kind = getLandmarkKind(landmark);
  const name = getLandmarkName(key);
  return { key, x, y, kind, label: kind === "confirmed" ? name : `${name}, ${kind}` };
}

export function createHandle(key: string, label: string, { x, y }: Point): CanvasPoint {
  return { key, label, x, y, kind: "handle" };
}

/** The key of a handle combines the id of its rectangle or line with its name within that. */
export const toHandleKey = (ownerId: string | number, handleName: string) =>
  `${ownerId}:${handleName}`;

export function parseHandleKey(key: string) {
  const [ownerId = "", handleName = ""] = key.split(":");
  return { ownerId, handleName };
}

/** `unitPx` is the size of one display point in image pixels. */
export function findHitPoint(points: readonly CanvasPoint[], position: Point, unitPx: number) {
  return (
    findNearest(points, position, HIT_RADIUS * unitPx) ??
    points.find(({ hitRect }) => hitRect && containsPoint(hitRect, position))
  );
}
