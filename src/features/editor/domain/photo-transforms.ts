import { containsPoint, getRectCenter } from "../../../core/measure/geometry";
import { decideMasks } from "../../../core/measure/masks";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Point, Rect } from "../../../core/model/primitives";
import { reverseSides } from "./orientation";

// These functions mutate an immer draft that still has the size of the old file.

function mapGeometry(photo: Photo, mapPoint: (point: Point) => Point): void {
  const lines = [...photo.rulers, photo.calibration];
  const points = [
    ...photo.landmarks,
    ...photo.markers.flatMap((marker) => [marker, marker.base]),
    ...lines.flatMap((line) => [line?.a, line?.b]),
    photo.plumbPoint,
  ];
  for (const point of points) {
    if (point) Object.assign(point, mapPoint(point));
  }
  for (const rect of [...photo.faceRects, ...(photo.maskRects ?? [])]) {
    const center = mapPoint(getRectCenter(rect));
    Object.assign(rect, { x: center.x - rect.w / 2, y: center.y - rect.h / 2 });
  }
}

function intersectsRect(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

/** Moves all geometry into the coordinates of `crop`, dropping the points outside it. */
export function cropGeometry(photo: Photo, crop: Rect): void {
  const isInside = (point: Point) => containsPoint(crop, point);
  const isVisible = (rect: Rect) => intersectsRect(rect, crop);
  if (!photo.landmarks.every(isInside)) {
    // Part of the face can remain although the landmarks that placed its mask are dropped.
    photo.faceRects = decideMasks({ faceRects: photo.faceRects, landmarks: photo.landmarks }) ?? [];
  }
  photo.landmarks = photo.landmarks.filter(isInside);
  photo.markers = photo.markers.filter(isInside);
  photo.faceRects = photo.faceRects.filter(isVisible);
  photo.maskRects = photo.maskRects?.filter(isVisible);
  mapGeometry(photo, ({ x, y }) => ({ x: x - crop.x, y: y - crop.y }));
}

/** Mirrors all geometry, the roll and the landmarks' sides. */
export function flipGeometry(photo: Photo, slot: PhotoSlot): void {
  reverseSides(photo, slot);
  mapGeometry(photo, ({ x, y }) => ({ x: photo.widthPx - x, y }));
  photo.rollDeg = 0 - photo.rollDeg;
}
