import { toRect } from "../../drawing/sizes";
import { containsPoint, getDistance, getMidpoint } from "../../measure/geometry";
import { toSideKey } from "../../measure/landmarks";
import { type Point, type Side, sideSchema } from "../../model/primitives";
import type { Joint, PairedJoint, PoseDetection } from "../pose-detector";
import { getUnitVector, moveAlong } from "./segment-frame";

export const SIDES = sideSchema.options;

export interface Skeleton {
  /**
   * Pixels for each centimetre of a 170 cm adult. Every length in the estimation is that adult's,
   * so it scales with the subject's own height.
   */
  readonly pxPerCm: number;
  /** The same for the head, which in a child is large for the body. */
  readonly headPxPerCm: number;
  readonly nose: Joint;
  /** Midway between the hips, even when they are outside the picture. */
  readonly hipCenter: Point;
  getJoint(name: PairedJoint, side: Side): Joint;
  getCenter(name: PairedJoint): Point;
  /** False for a joint that the model only extrapolates beyond the picture's edge. */
  isInPicture(joint: Joint): boolean;
}

const NECK_LENGTH_CM = 22;
const TRUNK_LENGTH_CM = 49.5;
const EAR_TO_EAR_CM = 12;
const EAR_TO_NOSE_CM = 8.5;

/** These hold in any pose, unlike the standing height. */
const SEGMENT_LENGTHS: readonly (readonly [upper: PairedJoint, lower: PairedJoint, cm: number])[] =
  [
    ["shoulder", "elbow", 27],
    ["shoulder", "hip", TRUNK_LENGTH_CM],
    ["hip", "knee", 41],
    ["knee", "ankle", 38],
  ];

const MIN_PRESENCE = 0.5;

export function createSkeleton(
  detection: Pick<PoseDetection, "landmarks" | "imageSize">,
): Skeleton {
  function getJointByKey(key: string): Joint {
    const joint = detection.landmarks.find((landmark) => landmark.key === key);
    if (!joint) throw new Error(`detection.landmarks has no joint "${key}".`);
    return joint;
  }
  const getJoint = (name: PairedJoint, side: Side) => getJointByKey(toSideKey(name, side));
  const isInPicture = (joint: Joint) =>
    joint.presence >= MIN_PRESENCE && containsPoint(toRect(detection.imageSize), joint);
  const getCenter = (name: PairedJoint) =>
    getMidpoint(getJoint(name, "left"), getJoint(name, "right"));
  const [ear, shoulder, hip] = [getCenter("ear"), getCenter("shoulder"), getCenter("hip")];
  const nose = getJointByKey("nose");

  // The model shortens the segments that it extrapolates, so those are left out.
  let [totalPx, totalCm] = [getDistance(ear, shoulder), NECK_LENGTH_CM];
  for (const [upper, lower, lengthCm] of SEGMENT_LENGTHS) {
    for (const side of SIDES.filter((side) => isInPicture(getJoint(lower, side)))) {
      totalPx += getDistance(getJoint(upper, side), getJoint(lower, side));
      totalCm += lengthCm;
    }
  }
  const pxPerCm = totalPx / totalCm;
  const headPxPerCm = Math.max(
    pxPerCm,
    getDistance(getJoint("ear", "left"), getJoint("ear", "right")) / EAR_TO_EAR_CM,
    getDistance(ear, nose) / EAR_TO_NOSE_CM,
  );
  const hipCenter = SIDES.some((side) => isInPicture(getJoint("hip", side)))
    ? hip
    : moveAlong(shoulder, getUnitVector(shoulder, hip), TRUNK_LENGTH_CM * pxPerCm);
  return { pxPerCm, headPxPerCm, nose, hipCenter, getJoint, getCenter, isInPicture };
}
