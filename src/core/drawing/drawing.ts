import type { Point, Rect, Size } from "../model/primitives";
import type { Shape } from "./shapes";

/** A picture, stretched over its rectangle. */
export interface ImageElement extends Rect {
  readonly kind: "image";
  /** A base64 `data:` URI. */
  readonly uri: string;
  /** Clockwise, about the top-left corner. `clip` does not rotate. */
  readonly rotationDeg?: number;
  /** Only the part inside this rectangle is drawn. */
  readonly clip?: Rect;
}

/** An illustration, fitted into its rectangle. */
interface SvgElement extends Rect {
  readonly kind: "svg";
  /** An `<svg>` with a `viewBox`. It is not escaped, so it must not contain user text. */
  readonly markup: string;
}

export type DrawingElement = Shape | ImageElement | SvgElement;

/** A finished page or picture. */
export interface Drawing extends Size {
  readonly elements: readonly DrawingElement[];
}

/** Scales about the origin, then translates by `x` and `y`. */
export interface Transform extends Point {
  readonly scale: number;
}

export function transformPoint({ x, y }: Point, transform: Transform): Point {
  return { x: x * transform.scale + transform.x, y: y * transform.scale + transform.y };
}

export function transformRect(rect: Rect, transform: Transform): Rect {
  const { scale } = transform;
  return { ...transformPoint(rect, transform), w: rect.w * scale, h: rect.h * scale };
}

export function transformShape(shape: Shape, transform: Transform): Shape {
  const { scale } = transform;
  switch (shape.kind) {
    case "polyline":
      return {
        ...shape,
        points: shape.points.map((point) => transformPoint(point, transform)),
        width: shape.width * scale,
        dashLength: shape.dashLength && shape.dashLength * scale,
      };
    case "circle":
      return {
        ...shape,
        center: transformPoint(shape.center, transform),
        radius: shape.radius * scale,
      };
    case "rect":
      return {
        ...shape,
        ...transformRect(shape, transform),
        cornerRadius: shape.cornerRadius && shape.cornerRadius * scale,
      };
    case "text":
      return {
        ...shape,
        position: transformPoint(shape.position, transform),
        fontSize: shape.fontSize * scale,
      };
  }
}

export function transformElements(
  elements: readonly DrawingElement[],
  { x = 0, y = 0, scale = 1 }: Partial<Transform>,
): DrawingElement[] {
  const transform = { x, y, scale };
  return elements.map((element) => {
    if (element.kind === "svg") return { ...element, ...transformRect(element, transform) };
    if (element.kind !== "image") return transformShape(element, transform);
    const clip = element.clip && transformRect(element.clip, transform);
    return { ...element, ...transformRect(element, transform), clip };
  });
}
