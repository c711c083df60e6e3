import { clamp, roundTo, toDegrees } from "../../../core/measure/geometry";
import { getPlumbPointAt } from "../../../core/measure/plumb-line";
import type { Photo } from "../../../core/model/photo";
import { type CanvasPoint, createHandle, type PointMove } from "./canvas-points";

const MAX_ROLL_DEG = 45;

/** The row of each handle, as a fraction of the image's height. */
const HANDLE_ROWS = { top: 0.06, middle: 0.4, bottom: 0.88 };

function getHandlePositions(photo: Photo) {
  return {
    top: getPlumbPointAt(photo, photo.heightPx * HANDLE_ROWS.top),
    middle: getPlumbPointAt(photo, photo.heightPx * HANDLE_ROWS.middle),
    bottom: getPlumbPointAt(photo, photo.heightPx * HANDLE_ROWS.bottom),
  };
}

export function listPlumbHandles(photo: Photo): CanvasPoint[] {
  return Object.entries(getHandlePositions(photo)).map(([key, position]) =>
    createHandle(key, `Plumb line ${key}`, position),
  );
}

/** The middle handle shifts the line; an end turns it about the other end. Mutates a draft. */
export function movePlumbHandle(photo: Photo, { key, position }: PointMove): void {
  if (key === "middle") {
    photo.plumbPoint = position;
    return;
  }
  const { top, bottom } = getHandlePositions(photo);
  const [end, pivot] = key === "top" ? [top, bottom] : [bottom, top];
  const rollDeg = toDegrees(Math.atan((position.x - pivot.x) / (pivot.y - end.y)));
  photo.plumbPoint = pivot;
  photo.rollDeg = roundTo(clamp(rollDeg, -MAX_ROLL_DEG, MAX_ROLL_DEG), 4);
  photo.rollSource = "user";
}
