import { containsPoint, getDistance } from "../../src/core/measure/geometry";
import type { Rect, Size } from "../../src/core/model/primitives";
import type { Crop } from "../../src/core/vision/pose-detector";
import { createPictureCrop, listTileCrops } from "./crop";
import { type Candidate, findCandidates } from "./detector-pass";
import { getBodyRect, getCandidateHeadRect, getHeadRect } from "./person-rects";
import { type Pose, readPose } from "./landmark-pass";
import type { ModelContext } from "./model-runner";
import { isConfident, readVerifiedPose } from "./verify-pose";

export interface People {
  /** The main person first. */
  readonly poses: readonly Pose[];
  readonly faceRects: readonly Rect[];
}

export interface SearchOptions {
  /** Reads a trusted candidate in one landmark pass, which is enough for a mask. */
  readonly usesSinglePass?: boolean;
  /** People who were followed from the previous video frame, the main person first. */
  readonly trackedPoses?: readonly Pose[];
}

/** The detector scores furniture and foliage at up to about 0.65. */
const MIN_TRUSTED_SCORE = 0.75;

const MAX_SEARCH_ROUNDS = 4;

/** About 10 cm. Two poses whose noses are closer are one person. */
const SAME_NOSE_SHARE = 0.045;

/** In a video, another person must be this much more prominent to become the main one. */
const TRACKED_PROMINENCE_FACTOR = 1.5;

async function readCandidate(
  context: ModelContext,
  { crop, score }: Candidate,
  { usesSinglePass }: SearchOptions,
): Promise<Pose | undefined> {
  if (!usesSinglePass || score < MIN_TRUSTED_SCORE) return readVerifiedPose(context, crop);
  const pose = await readPose(context, crop);
  return isConfident(pose) ? pose : undefined;
}

function isDuplicate(pose: Pose, poses: readonly Pose[]): boolean {
  return poses.some(
    (other) => getDistance(pose.nose, other.nose) < SAME_NOSE_SHARE * other.nextCrop.sidePx,
  );
}

/** Size counts in full at the picture's centre, and half at its side. */
function getProminence({ nextCrop }: Pose, { width }: Size): number {
  return nextCrop.sidePx * (1 - Math.abs(nextCrop.center.x / width - 0.5));
}

/**
 * Finds everyone besides `trackedPoses`. The detector overlooks small people next to a large one,
 * so each further round erases those already found.
 */
export async function searchPeople(
  context: ModelContext,
  options: SearchOptions = {},
): Promise<People> {
  const { source } = context;
  const { trackedPoses = [] } = options;
  const poses = [...trackedPoses];
  const unverified: Candidate[] = [];

  /** Returns whether it found anyone new. */
  async function searchRegion(region: Crop): Promise<boolean> {
    const previousCount = poses.length;
    const erasedRects = poses.flatMap((pose) => [getHeadRect(pose, source), getBodyRect(pose)]);
    for (const candidate of await findCandidates(context, region, erasedRects)) {
      const pose = await readCandidate(context, candidate, options);
      if (pose && !isDuplicate(pose, poses)) poses.push(pose);
      else if (candidate.score >= MIN_TRUSTED_SCORE) unverified.push(candidate);
    }
    return poses.length > previousCount;
  }

  for (let round = 0; round < MAX_SEARCH_ROUNDS; round++) {
    if (!(await searchRegion(createPictureCrop(source)))) break;
  }
  // Tiles show distant people at a larger size. Their heads are at or above the camera's horizon.
  for (const tile of trackedPoses.length === 0 ? listTileCrops(source) : []) {
    if (poses.length === 0 || tile.center.y <= source.height / 2) await searchRegion(tile);
  }

  const faceRects = poses.map((pose) => getHeadRect(pose, source));
  for (const candidate of unverified) {
    if (!faceRects.some((rect) => containsPoint(rect, candidate.chin)))
      faceRects.push(getCandidateHeadRect(candidate));
  }
  const getRank = (pose: Pose) =>
    getProminence(pose, source) * (pose === trackedPoses[0] ? TRACKED_PROMINENCE_FACTOR : 1);
  return { poses: poses.sort((a, b) => getRank(b) - getRank(a)), faceRects };
}

/** Follows the people in `crops` into a new frame, then looks for anyone who has entered it. */
export async function trackPeople(context: ModelContext, crops: readonly Crop[]): Promise<People> {
  const poses: Pose[] = [];
  for (const crop of crops) {
    const pose = await readPose(context, crop);
    if (isConfident(pose) && !isDuplicate(pose, poses)) poses.push(pose);
  }
  return searchPeople(context, { trackedPoses: poses });
}
