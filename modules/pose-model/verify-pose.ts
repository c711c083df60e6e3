import { getDistance, getMidpoint } from "../../src/core/measure/geometry";
import { parseLandmarkKey } from "../../src/core/measure/landmarks";
import { type Crop, type Joint, MIN_POSE_CONFIDENCE } from "../../src/core/vision/pose-detector";
import { type Pose, readPose } from "./landmark-pass";
import type { ModelContext } from "./model-runner";

/**
 * The median distance between two passes' joints that each attempt accepts, as a share of the
 * crop. A poor first crop fails the first limit; furniture and plants fail both.
 */
const MAX_DISAGREEMENT_SHARES = [0.012, 0.03];

/** Two readings of a joint further apart than this share of the crop are not averaged. */
const MAX_AVERAGED_SHARE = 0.04;

/** A pass has swapped left and right when the opposite joint is this many times closer. */
const SWAP_DISTANCE_RATIO = 4;

export const isConfident = (pose: Pose) => pose.confidence >= MIN_POSE_CONFIDENCE;

function findCounterpart(joint: Joint, { landmarks }: Pose): Joint {
  const { baseKey } = parseLandmarkKey(joint.key);
  const getCost = (other: Joint) =>
    getDistance(joint, other) * (other.key === joint.key ? 1 : SWAP_DISTANCE_RATIO);
  return landmarks
    .filter((other) => parseLandmarkKey(other.key).baseKey === baseKey)
    .reduce((best, other) => (getCost(other) < getCost(best) ? other : best));
}

function getDisagreementShare(pose: Pose, other: Pose): number {
  const distances = pose.landmarks
    .map((joint) => getDistance(joint, findCounterpart(joint, other)))
    .sort((a, b) => a - b);
  return (distances[distances.length >> 1] as number) / pose.bodyMask.crop.sidePx;
}

export function averagePoses(pose: Pose, other: Pose): Pose {
  const maxDistance = MAX_AVERAGED_SHARE * pose.bodyMask.crop.sidePx;
  return {
    ...pose,
    confidence: Math.min(pose.confidence, other.confidence),
    landmarks: pose.landmarks.map((joint) => {
      const counterpart = findCounterpart(joint, other);
      return getDistance(joint, counterpart) > maxDistance
        ? joint
        : { ...joint, ...getMidpoint(joint, counterpart) };
    }),
  };
}

/**
 * Reads the mirror image of `firstCrop`, then the crop which that pass asks for. If they agree,
 * returns their average, in which the model's bias towards one side cancels.
 */
export async function readVerifiedPose(
  context: ModelContext,
  firstCrop: Crop,
): Promise<Pose | undefined> {
  let crop = firstCrop;
  for (const maxShare of MAX_DISAGREEMENT_SHARES) {
    const mirrored = await readPose(context, crop, true);
    const direct = await readPose(context, mirrored.nextCrop);
    if (!isConfident(direct)) return undefined;
    if (isConfident(mirrored) && getDisagreementShare(direct, mirrored) <= maxShare)
      return averagePoses(direct, mirrored);
    crop = direct.nextCrop;
  }
  return undefined;
}
