import { getBounds } from "../../core/measure/geometry";
import type { Point, Rect } from "../../core/model/primitives";

/** A path in figure space. It is closed when it has a `fill`. */
export interface DrawingPath {
  readonly points: readonly Point[];
  readonly fill?: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
}

/** Paths in painting order. */
export type Drawing = readonly DrawingPath[];

const roundCoordinate = (value: number) => Math.round(value * 100) / 100;

/** Returns the bounding box of `drawing`, grown by `margin`. Its `y` is its bottom edge. */
export function getDrawingBounds(drawing: Drawing, margin = 0): Rect {
  const { x, y, w, h } = getBounds(drawing.flatMap(({ points }) => points));
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

/** SVG's y axis points down, so `toViewBox` and `toPathData` negate y. */
export function toViewBox({ x, y, w, h }: Rect): string {
  return [x, -y - h, w, h].map(roundCoordinate).join(" ");
}

export function toPathData({ points, fill }: DrawingPath): string {
  const pairs = points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(-y)}`);
  return `M${pairs.join("L")}${fill ? "Z" : ""}`;
}

/** Grows `bounds` until width / height equals `aspectRatio`, adding more wall than floor. */
export function growToAspectRatio(bounds: Rect, aspectRatio: number): Rect {
  const w = Math.max(bounds.w, bounds.h * aspectRatio);
  const h = w / aspectRatio;
  return { x: bounds.x - (w - bounds.w) / 2, y: bounds.y - (h - bounds.h) / 3, w, h };
}
