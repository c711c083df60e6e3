import { clamp } from "../../../core/measure/geometry";
import type { Point, Size } from "../../../core/model/primitives";

/** Maps image pixels to canvas points: `canvas = image * scale + (x, y)`. */
export interface Viewport extends Point {
  readonly scale: number;
}

interface CanvasGeometry {
  readonly canvasSize: Size;
  readonly imageSize: Size;
}

export const MAX_ZOOM = 16;

/** How far an image edge can be panned into the canvas, to bring it out from under the buttons. */
const PAN_MARGIN = 64;

export function toCanvasPoint(point: Point, { x, y, scale }: Viewport): Point {
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export function toImagePoint(point: Point, { x, y, scale }: Viewport): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function getCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

/** Returns the point nearest to `point` that is at least `margin` inside `size`. */
export function clampToSize(point: Point, { width, height }: Size, margin = 0): Point {
  return { x: clamp(point.x, margin, width - margin), y: clamp(point.y, margin, height - margin) };
}

/** Returns the viewport with `scale` that shows `imagePoint` at `canvasPoint`. */
export function alignViewport(imagePoint: Point, canvasPoint: Point, scale: number): Viewport {
  return {
    scale,
    x: canvasPoint.x - imagePoint.x * scale,
    y: canvasPoint.y - imagePoint.y * scale,
  };
}

export function fitViewport({ canvasSize, imageSize }: CanvasGeometry): Viewport {
  const scale = Math.min(canvasSize.width / imageSize.width, canvasSize.height / imageSize.height);
  return alignViewport(getCenter(imageSize), getCenter(canvasSize), scale);
}

function clampOffset(offset: number, freeLength: number, margin: number): number {
  const centered = freeLength / 2;
  return clamp(offset, Math.min(centered, freeLength - margin), Math.max(centered, margin));
}

/** A pan and zoom that carries the canvas point `from` to `to`. */
export interface ViewportChange {
  readonly from: Point;
  readonly to: Point;
  readonly zoomFactor: number;
}

/** Applies `change`, within the zoom limits and without losing the image off the canvas. */
export function changeViewport(
  viewport: Viewport,
  { from, to, zoomFactor }: ViewportChange,
  geometry: CanvasGeometry,
): Viewport {
  const { canvasSize, imageSize } = geometry;
  const fitScale = fitViewport(geometry).scale;
  const scale = clamp(viewport.scale * zoomFactor, fitScale, fitScale * MAX_ZOOM);
  const { x, y } = alignViewport(toImagePoint(from, viewport), to, scale);
  // The margin shrinks to 0 at the fitted scale, so zooming out ends with the image centred.
  const margin = PAN_MARGIN * Math.min(1, scale / fitScale - 1);
  return {
    scale,
    x: clampOffset(x, canvasSize.width - imageSize.width * scale, margin),
    y: clampOffset(y, canvasSize.height - imageSize.height * scale, margin),
  };
}
