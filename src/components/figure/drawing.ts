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
  let [left, right, bottom, top] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { points } of drawing) {
    for (const { x, y } of points) {
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.min(bottom, y);
      top = Math.max(top, y);
    }
  }
  return {
    x: left - margin,
    y: bottom - margin,
    w: right - left + 2 * margin,
    h: top - bottom + 2 * margin,
  };
}

/** SVG's y axis points down, so `toViewBox` and `toPathData` negate y. */
export function toViewBox({ x, y, w, h }: Rect): string {
  return [x, -y - h, w, h].map(roundCoordinate).join(" ");
}

export function toPathData({ points, fill }: DrawingPath): string {
  const pairs = points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(-y)}`);
  return `M${pairs.join("L")}${fill ? "Z" : ""}`;
}
