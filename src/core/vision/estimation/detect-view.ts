import type { PhotoView } from "../../model/primitives";
import type { PoseDetection } from "../pose-detector";
import { createSegmentFrame, getUnitVector } from "./segment-frame";
import { createSkeleton, type Skeleton } from "./skeleton";
import { toDegrees, wrapDegrees } from "../../measure/geometry";

export type StandingView = Exclude<PhotoView, "bend" | "custom">;

/** In a side view the model puts the shoulders about four times too far apart in depth. */
const DEPTH_EXAGGERATION = 4;

const VIEW_YAWS: readonly (readonly [StandingView, yawDeg: number])[] = [
  ["front", 0],
  ["right", 90],
  ["back", 180],
  ["left", -90],
];

const MAX_YAW_ERROR_DEG = 35;

/** The turn of the shoulders: 0 facing the camera, +90 facing the image's right. */
export function getYawDeg({ getJoint, getCenter }: Skeleton): number {
  const [left, right] = [getJoint("shoulder", "left"), getJoint("shoulder", "right")];
  const trunk = createSegmentFrame(getUnitVector(getCenter("hip"), getCenter("shoulder")), 1, 1);
  const depth = (left.depth - right.depth) / DEPTH_EXAGGERATION;
  return toDegrees(Math.atan2(depth, trunk.getOffset(right, left).x));
}

/** Returns undefined when there is no person, or the person stands between two views. */
export function detectView(detection: PoseDetection): StandingView | undefined {
  if (detection.landmarks.length === 0) return undefined;
  const yawDeg = getYawDeg(createSkeleton(detection));
  return VIEW_YAWS.find(
    ([, viewYawDeg]) => Math.abs(wrapDegrees(yawDeg - viewYawDeg)) <= MAX_YAW_ERROR_DEG,
  )?.[0];
}
