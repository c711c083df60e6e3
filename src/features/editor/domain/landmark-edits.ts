import { findNearest, getDistance } from "../../../core/measure/geometry";
import { findLandmark } from "../../../core/measure/landmarks";
import { listVisibleLandmarks } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Landmark, Marker, Photo } from "../../../core/model/photo";
import type { Point } from "../../../core/model/primitives";

/** In display points, measured from the edge of the marker. */
const SNAP_DISTANCE = 12;

const getSnapTarget = ({ x, y, base }: Marker): Point => base ?? { x, y };

export function listEstimatedLandmarks(photo: Photo, slot: PhotoSlot): Landmark[] {
  return listVisibleLandmarks(photo, slot).filter(({ confirmed }) => !confirmed);
}

/** The markers on which no confirmed landmark lies. A nudged landmark keeps its marker. */
export function listUnmatchedMarkers(markers: readonly Marker[], landmarks: readonly Landmark[]) {
  const isMatch = (marker: Marker, landmark: Landmark) =>
    landmark.confirmed && getDistance(landmark, getSnapTarget(marker)) <= marker.radiusPx;
  return markers.filter((marker) => !landmarks.some((landmark) => isMatch(marker, landmark)));
}

/** True when `position` has been snapped to one of `markers`. */
export function isOnMarker(markers: readonly Marker[], position: Point): boolean {
  return markers.some((marker) => getDistance(getSnapTarget(marker), position) === 0);
}

/** Returns the measuring point of the marker near `position`, or else `position`. */
export function snapToMarker(markers: readonly Marker[], position: Point, unitPx: number): Point {
  const marker = findNearest(markers, position);
  const isInRange =
    marker && getDistance(marker, position) <= marker.radiusPx + SNAP_DISTANCE * unitPx;
  return isInRange ? getSnapTarget(marker) : position;
}

// The functions below mutate an immer draft.

/** Places or moves a landmark. A position that the user chose counts as confirmed. */
export function setLandmark(photo: Photo, key: string, { x, y }: Point): void {
  const source = isOnMarker(photo.markers, { x, y }) ? "green" : "manual";
  removeLandmark(photo, key);
  photo.landmarks.push({ key, x, y, source, confirmed: true });
}

export function confirmLandmark(photo: Photo, key: string): void {
  const landmark = findLandmark(photo.landmarks, key);
  if (landmark) landmark.confirmed = true;
}

export function removeLandmark(photo: Photo, key: string): void {
  photo.landmarks = photo.landmarks.filter((landmark) => landmark.key !== key);
}
