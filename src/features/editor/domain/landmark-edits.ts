import { getDistance } from "../../../core/measure/geometry";
import { findLandmark } from "../../../core/measure/landmarks";
import { listSlotLandmarks } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Landmark, Marker, Photo } from "../../../core/model/photo";
import type { Point } from "../../../core/model/primitives";
import { findNearest } from "./canvas-points";

/** In display points, measured from the edge of the marker. */
const SNAP_DISTANCE = 12;

const getSnapTarget = ({ x, y, base }: Marker): Point => base ?? { x, y };

/** The placed landmarks that `slot` uses, in placement order. */
export function listVisibleLandmarks(photo: Photo, slot: PhotoSlot): Landmark[] {
  return listSlotLandmarks(slot).flatMap((key) => findLandmark(photo.landmarks, key) ?? []);
}

export function listEstimatedLandmarks(photo: Photo, slot: PhotoSlot): Landmark[] {
  return listVisibleLandmarks(photo, slot).filter(({ confirmed }) => !confirmed);
}

/** The markers on which none of `landmarks` lies. */
export function listUnmatchedMarkers(markers: readonly Marker[], landmarks: readonly Point[]) {
  return markers.filter((marker) =>
    landmarks.every((landmark) => getDistance(landmark, getSnapTarget(marker)) > marker.radiusPx),
  );
}

/** Returns the measuring point of the marker near `position`, or else `position`. */
export function snapToMarker(markers: readonly Marker[], position: Point, unitPx: number): Point {
  const marker = findNearest(markers, position, Infinity);
  const isInRange =
    marker && getDistance(marker, position) <= marker.radiusPx + SNAP_DISTANCE * unitPx;
  return isInRange ? getSnapTarget(marker) : position;
}

// The functions below mutate an immer draft.

/** Places or moves a landmark. A position that the user chose counts as confirmed. */
export function setLandmark(photo: Photo, key: string, { x, y }: Point): void {
  const isOnMarker = photo.markers.some(
    (marker) => getDistance(getSnapTarget(marker), { x, y }) === 0,
  );
  const landmark: Landmark = { key, x, y, source: isOnMarker ? "green" : "manual", confirmed: true };
  removeLandmark(photo, key);
  photo.landmarks.push(landmark);
}

export function confirmLandmark(photo: Photo, key: string): void {
  const landmark = findLandmark(photo.landmarks, key);
  if (landmark) landmark.confirmed = true;
}

export function removeLandmark(photo: Photo, key: string): void {
  photo.landmarks = photo.landmarks.filter((landmark) => landmark.key !== key);
}
