import type { Point } from "../model/primitives";
import type { FontName } from "./font-families";

// Overlays are lists of these shapes. All coordinates and sizes are in image pixels.

export interface PolylineShape {
  readonly kind: "polyline";
  readonly points: readonly Point[];
  readonly color: string;
  readonly width: number;
  /** The length of each dash and gap. Absent for a solid line. */
  readonly dashLength?: number;
  readonly opacity?: number;
}

interface CircleShape {
  readonly kind: "circle";
  readonly center: Point;
  readonly radius: number;
  readonly color: string;
}

interface RectShape {
  readonly kind: "rect";
  readonly x: number;
  readonly y: number;
  readonly w: number;
  readonly h: number;
  readonly color: string;
  readonly cornerRadius?: number;
  readonly opacity?: number;
}

export interface TextShape {
  readonly kind: "text";
  /** A point on the baseline; `anchor` says which. */
  readonly position: Point;
  readonly anchor: "start" | "middle" | "end";
  readonly text: string;
  readonly font: FontName;
  readonly fontSize: number;
  readonly color: string;
}

/** The share of a text's width that lies to the left of each kind of anchor. */
export const ANCHOR_SHARES = { start: 0, middle: 0.5, end: 1 } as const;

export type Shape = PolylineShape | CircleShape | RectShape | TextShape;
