import { containsPoint, getDistance } from "../../src/core/measure/geometry";
import type { Rect, Size } from "../../src/core/model/primitives";
import { sampleBodyMask } from "../../src/core/vision/estimation/body-mask";
import type { Crop } from "../../src/core/vision/pose-detector";
import { createPictureCrop, listTileCrops } from "./crop";
import { type Candidate, findCandidates, isTrusted } from "./detector-pass";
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

const MAX_ROUNDS_PER_TILE = 4;

/** About 10 cm. Two poses whose noses are closer are one person. */
const SAME_NOSE_SHARE = 0.045;

/** In a video, another person must be this much more prominent to become the main one. */
const TRACKED_PROMINENCE_FACTOR = 1.5;

async function readCandidate(
  context: ModelContext,
  candidate: Candidate,
  { usesSinglePass }: SearchOptions,
): Promise<Pose | undefined> {
  if (!usesSinglePass || !isTrusted(candidate)) return readVerifiedPose(context, candidate);
  const pose = await readPose(context, candidate.crop);
  return isConfident(pose) ? pose : undefined;
}

/** A body in a deep bend can be read in two different ways, which then overlap. */
function isDuplicate({ nose, nextCrop }: Pose, poses: readonly Pose[]): boolean {
  return poses.some(
    (other) =>
      getDistance(nose, other.nose) < SAME_NOSE_SHARE * other.nextCrop.sidePx ||
      [nose, nextCrop.center].every((point) => sampleBodyMask(other.bodyMask, point) > 0),
  );
}

/** Size counts in full at the picture's centre, and half at its side. */
function getProminence({ nextCrop }: Pose, { width }: Size): number {
  return nextCrop.sidePx * (1 - Math.abs(nextCrop.center.x / width - 0.5));
}

/** A trusted candidate is masked even when the landmark model cannot read it. */
function listFaceRects(
  poses: readonly Pose[],
  unverified: readonly Candidate[],
  imageSize: Size,
): Rect[] {
  const faceRects = poses.map((pose) => getHeadRect(pose, imageSize));
  for (const candidate of unverified) {
    const isCovered = faceRects.some((rect) => containsPoint(rect, candidate.chin));
    if (!isCovered) faceRects.push(getCandidateHeadRect(candidate));
  }
  return faceRects;
}

/**
 * Finds everyone besides `trackedPoses`. The detector overlooks small people next to a large one,
 * so it also searches enlarged tiles, from which the people already found are erased.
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
      if (!pose && isTrusted(candidate)) unverified.push(candidate);
    }
    return poses.length > previousCount;
  }

  await searchRegion(createPictureCrop(source));
  for (const tile of trackedPoses.length === 0 ? listTileCrops(source) : []) {
    // A bystander's head is at or above the camera's horizon, so the upper tiles are enough.
    if (poses.length > 0 && tile.center.y > source.height / 2) break;
    for (let round = 0; round < MAX_ROUNDS_PER_TILE; round++) {
      if (!(await searchRegion(tile))) break;
    }
  }

  const faceRects = listFaceRects(poses, unverified, source);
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
