import { rotatePoint } from "../../../core/measure/geometry";
import { findLandmark } from "../../../core/measure/landmarks";
import type { Marker, Photo } from "../../../core/model/photo";
import type { Mode } from "../../../core/model/primitives";
import { sampleBodyMask } from "../../../core/vision/estimation/body-mask";
import { estimateLandmarks } from "../../../core/vision/estimation/estimate-landmarks";
import { findMarkers } from "../../../core/vision/markers/find-markers";
import { labelMarkers } from "../../../core/vision/markers/label-markers";
import type { PixelSource } from "../../../core/vision/pixels";
import type { BodyMask, PoseDetection } from "../../../core/vision/pose-detector";

/** A ball on a stalk is at most this many of its radii from the body's outline. */
const MAX_BODY_DISTANCE_RADII = 6;
const PROBE_ANGLES_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

export type AutomaticMode = Exclude<Mode, "manual">;

interface PlacementRequest extends Pick<Photo, "view" | "cameraEnd"> {
  readonly mode: AutomaticMode;
  readonly landmarkKeys: readonly string[];
  /** The landmarks on which green markers are expected. */
  readonly stickerKeys: readonly string[];
}

export type PlacedPoints = Pick<Photo, "landmarks" | "markers">;

function isNearBody(marker: Marker, bodyMask: BodyMask): boolean {
  const probe = { x: marker.x + MAX_BODY_DISTANCE_RADII * marker.radiusPx, y: marker.y };
  const probes = PROBE_ANGLES_DEG.map((degrees) => rotatePoint(probe, degrees, marker));
  return [marker, ...probes].some((point) => sampleBodyMask(bodyMask, point) > 0);
}

/** In green mode, landmarks that have a marker are on it, and the others are estimated. */
export function computePlacement(
  pixels: PixelSource,
  detection: PoseDetection,
  request: PlacementRequest,
): PlacedPoints {
  const estimates = estimateLandmarks(detection, request, pixels);
  const requestedEstimates = estimates.filter(({ key }) => request.landmarkKeys.includes(key));
  if (request.mode === "auto") return { landmarks: requestedEstimates, markers: [] };

  const { bodyMask } = detection;
  const { landmarks, markers } = labelMarkers(findMarkers(pixels), {
    ...request,
    estimates,
    expectedKeys: request.stickerKeys,
  });
  // While an expected marker is missing, the outline may be what is wrong, so none is dropped.
  const isComplete = request.stickerKeys.every((key) => findLandmark(landmarks, key));
  return {
    landmarks: [
      ...landmarks,
      ...requestedEstimates.filter(({ key }) => !findLandmark(landmarks, key)),
    ],
    markers: markers
      .filter((marker) => marker.key || !isComplete || !bodyMask || isNearBody(marker, bodyMask))
      .map(({ key, ...marker }) => marker),
  };
}
