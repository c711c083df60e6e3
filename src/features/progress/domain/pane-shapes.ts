import { createLandmarkShapes, createMeasureShapes } from "../../../core/drawing/measure-shapes";
import type { Shape } from "../../../core/drawing/shapes";
import type { MeasureResult } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import { applyTransform, type PhotoTransform } from "./alignment";

/** The measured lines and landmarks of `photo`, in the coordinates that `transform` maps it to. */
export function createPaneShapes(
  photo: Photo,
  results: readonly MeasureResult[],
  transform: PhotoTransform,
  unitPx: number,
): Shape[] {
  const landmarks = photo.landmarks.map((landmark) => ({
    ...landmark,
    ...applyTransform(landmark, transform),
  }));
  const levelledFrame = { ...photo, landmarks, rollDeg: 0 };
  return [
    ...results.flatMap((result) => createMeasureShapes(result, levelledFrame, unitPx)),
    ...landmarks.flatMap((landmark) => createLandmarkShapes(landmark, unitPx)),
  ];
}
