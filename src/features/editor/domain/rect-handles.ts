import { clamp } from "../../../core/measure/geometry";
import type { Point, Rect } from "../../../core/model/primitives";
import { type CanvasPoint, createHandle, parseHandleKey, toHandleKey } from "./canvas-points";

const MIN_SIDE_PX = 16;

/** The position of each handle, as fractions of the rectangle's width and height. */
const HANDLE_ANCHORS: Readonly<Record<string, Point>> = {
  centre: { x: 0.5, y: 0.5 },
  "top left": { x: 0, y: 0 },
  "top right": { x: 1, y: 0 },
  "bottom left": { x: 0, y: 1 },
  "bottom right": { x: 1, y: 1 },
};

/** A handle on each corner resizes `rect`; a touch anywhere else inside it moves it. */
export function listRectHandles(rect: Rect, id: string | number, label: string): CanvasPoint[] {
  return Object.entries(HANDLE_ANCHORS).map(([handleName, anchor]) => ({
    ...createHandle(toHandleKey(id, handleName), `${label} ${handleName}`, {
      x: rect.x + anchor.x * rect.w,
      y: rect.y + anchor.y * rect.h,
    }),
    ...(handleName === "centre" && { kind: "area", hitRect: rect }),
  }));
}

/** Moves the start (`anchor` 0), the end (1) or the whole (0.5) of an interval to `position`. */
function moveInterval(start: number, length: number, anchor: number, position: number) {
  if (anchor === 1) return [start, Math.max(MIN_SIDE_PX, position - start)] as const;
  if (anchor !== 0) return [position - length * anchor, length] as const;
  const newLength = Math.max(MIN_SIDE_PX, start + length - position);
  return [start + length - newLength, newLength] as const;
}

export function moveRectHandle(rect: Rect, key: string, position: Point): Rect {
  const anchor = HANDLE_ANCHORS[parseHandleKey(key).handleName];
  if (!anchor) throw new Error(`Unknown rectangle handle: ${key}`);
  const [x, w] = moveInterval(rect.x, rect.w, anchor.x, position.x);
  const [y, h] = moveInterval(rect.y, rect.h, anchor.y, position.y);
  return { x, y, w, h };
}

/** Rounds `rect` to whole pixels and shifts it until it lies inside the image. */
export function fitRectInImage(rect: Rect, widthPx: number, heightPx: number): Rect {
  const w = clamp(Math.round(rect.w), 1, widthPx);
  const h = clamp(Math.round(rect.h), 1, heightPx);
  const x = clamp(Math.round(rect.x), 0, widthPx - w);
  const y = clamp(Math.round(rect.y), 0, heightPx - h);
  return { x, y, w, h };
}
