import { toRect } from "../../drawing/sizes";
import { containsPoint, getDistance, getMidpoint } from "../../measure/geometry";
import { toSideKey } from "../../measure/landmarks";
import { type Point, type Side, sideSchema } from "../../model/primitives";
import type { Joint, PairedJoint, PoseDetection } from "../pose-detector";

export const SIDES = sideSchema.options;

export interface Skeleton {
  /**
   * Pixels for each centimetre of a 170 cm adult. Every length in the estimation is that adult's,
   * so it scales with the subject's own height.
   */
  readonly pxPerCm: number;
  readonly nose: Joint;
  getJoint(name: PairedJoint, side: Side): Joint;
  getCenter(name: PairedJoint): Point;
  /** False for a joint that the model only extrapolates beyond the picture's edge. */
  isInPicture(joint: Joint): boolean;
}

const SEGMENT_LENGTHS: readonly (readonly [PairedJoint, PairedJoint, lengthCm: number])[] = [
  ["ear", "shoulder", 22],
  ["shoulder", "elbow", 27],
  ["shoulder", "hip", 49.5],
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

  // Segment lengths hold in any pose. The model shortens those that it extrapolates.
  let [totalPx, totalCm] = [0, 0];
  for (const [upperName, lowerName, lengthCm] of SEGMENT_LENGTHS) {
    for (const side of SIDES) {
      const lower = getJoint(lowerName, side);
      totalPx += lower.presence * getDistance(getJoint(upperName, side), lower);
      totalCm += lower.presence * lengthCm;
    }
  }
  return {
    pxPerCm: totalPx / totalCm,
    nose: getJointByKey("nose"),
    getJoint,
    getCenter: (name) => getMidpoint(getJoint(name, "left"), getJoint(name, "right")),
    isInPicture,
  };
}
