import { getDistance, getMidpoint } from "../../src/core/measure/geometry";
import { parseLandmarkKey } from "../../src/core/measure/landmarks";
import { getMedian } from "../../src/core/vision/median";
import { type Crop, type Joint, MIN_POSE_CONFIDENCE } from "../../src/core/vision/pose-detector";
import { type Candidate, isTrusted } from "./detector-pass";
import { type Pose, readPose } from "./landmark-pass";
import type { ModelContext } from "./model-runner";

/**
 * `maxDisagreement` is the median distance between two passes' joints, as a share of the crop. A
 * poor first crop fails the first attempt; furniture and plants fail both. The wider crop helps a
 * model that is torn between a front and a back view.
 */
const ATTEMPTS = [
  { cropScale: 1, maxDisagreement: 0.012 },
  { cropScale: 1.2, maxDisagreement: 0.025 },
];

/** Two readings of a joint further apart than this share of the crop are not averaged. */
const MAX_AVERAGED_SHARE = 0.02;

/** A pass has swapped left and right when the opposite joint is this many times closer. */
const SWAP_DISTANCE_RATIO = 4;
const CLEARER_SPREAD_RATIO = 1.15;

export const isConfident = (pose: Pose) => pose.confidence >= MIN_POSE_CONFIDENCE;

const scaleCrop = (crop: Crop, scale: number): Crop => ({ ...crop, sidePx: crop.sidePx * scale });

/** Lists the joints with the name of `joint`, on either side. */
function listPair(joint: Joint, landmarks: readonly Joint[]): Joint[] {
  const { baseKey } = parseLandmarkKey(joint.key);
  return landmarks.filter((other) => parseLandmarkKey(other.key).baseKey === baseKey);
}

function findCounterpart(joint: Joint, { landmarks }: Pose): Joint {
  const getCost = (other: Joint) =>
    getDistance(joint, other) * (other.key === joint.key ? 1 : SWAP_DISTANCE_RATIO);
  return listPair(joint, landmarks).reduce((best, other) =>
    getCost(other) < getCost(best) ? other : best,
  );
}

function getDisagreementShare(pose: Pose, other: Pose): number {
  const distances = pose.landmarks.map((joint) =>
    getDistance(joint, findCounterpart(joint, other)),
  );
  return getMedian(distances) / pose.bodyMask.crop.sidePx;
}

/** A pass that cannot tell left from right puts both joints of a pair near the midline. */
function getPairSpread({ landmarks }: Pose): number {
  return landmarks.reduce(
    (sum, joint) =>
      sum + Math.max(...listPair(joint, landmarks).map((other) => getDistance(joint, other))),
    0,
  );
}

/** Where the two disagree `second` decides, unless `first` separates left and right more clearly. */
export function averagePoses(first: Pose, second: Pose): Pose {
  const [pose, other] =
    getPairSpread(first) > CLEARER_SPREAD_RATIO * getPairSpread(second)
      ? [first, second]
      : [second, first];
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
 * Reads the mirror image of the candidate's crop, then the crop which that pass asks for, and
 * returns their average, in which the model's bias towards one side cancels. Passes that never
 * agree, as in a dim, deep bend, are accepted only for a trusted candidate.
 */
export async function readVerifiedPose(
  context: ModelContext,
  candidate: Candidate,
): Promise<Pose | undefined> {
  let { crop } = candidate;
  let pose: Pose | undefined;
  for (const { cropScale, maxDisagreement } of ATTEMPTS) {
    const mirrored = await readPose(context, scaleCrop(crop, cropScale), true);
    const direct = await readPose(context, scaleCrop(mirrored.nextCrop, cropScale));
    if (!isConfident(direct)) break;
    if (isConfident(mirrored)) {
      pose = averagePoses(mirrored, direct);
      if (getDisagreementShare(direct, mirrored) <= maxDisagreement) return pose;
    }
    crop = direct.nextCrop;
  }
  return isTrusted(candidate) ? pose : undefined;
}
