import { getDistance } from "../../measure/geometry";
import type { GreenBlob } from "./measure-blob";

const MIN_LEAF_COUNT = 3;
const MIN_LEAF_ASPECT_RATIO = 1.5;
const MAX_CIRCLE_ASPECT_RATIO = 1.2;

/** A leaf has neighbours with at least this share of its greenness. */
const MIN_GREENNESS_SHARE = 0.7;

type Candidate = Pick<GreenBlob, "x" | "y" | "isRound" | "aspectRatio"> & {
  readonly greenness: number;
  readonly isBall: boolean;
};

const isLeafShaped = ({ isRound, aspectRatio }: Candidate) =>
  !isRound || aspectRatio > MIN_LEAF_ASPECT_RATIO;

/** A round leaf differs from a marker by its neighbours: most are as green, but leaf-shaped. */
export function isFoliage(
  candidate: Candidate,
  candidates: readonly Candidate[],
  radiusPx: number,
): boolean {
  const neighbors = candidates.filter(
    (other) =>
      other.greenness > candidate.greenness * MIN_GREENNESS_SHARE &&
      getDistance(other, candidate) < radiusPx,
  );
  const leaves = neighbors.filter(isLeafShaped);
  const isDistinct =
    candidate.aspectRatio <= MAX_CIRCLE_ASPECT_RATIO &&
    (candidate.isBall || leaves.every(({ greenness }) => greenness < candidate.greenness));
  return !isDistinct && leaves.length >= Math.max(MIN_LEAF_COUNT, neighbors.length / 2);
}
