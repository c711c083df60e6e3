import type { Point } from "../../model/primitives";

// Every cost is a negative log-likelihood.

/** A match counts only if each assignment without it costs this much more: odds of about 7 to 1. */
const MIN_COST_MARGIN = 2;

const BEAM_WIDTH = 200;

/** The position at which a landmark's marker is predicted. */
export interface Target extends Point {
  readonly key: string;
  /** The cost of leaving this target without a marker. */
  readonly missCost: number;
  /** Targets of one chain, such as the spine, keep their order along it. */
  readonly chain?: string;
}

export interface Observation extends Point {
  /** The cost of taking this blob for a marker at all. */
  readonly appearanceCost: number;
}

interface Assignment {
  readonly cost: number;
  /** For each target, the index of its observation. */
  readonly indices: readonly (number | undefined)[];
}

/** `sigmaPx` is the standard deviation of a marker's position around its target. */
export function getMatchCost(target: Point, observation: Observation, sigmaPx: number): number {
  const dx = observation.x - target.x;
  const dy = observation.y - target.y;
  return (dx * dx + dy * dy) / (2 * sigmaPx * sigmaPx) + observation.appearanceCost;
}

export const compareCosts = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

/** Lists the cheapest one-to-one assignments of `observations` to `targets`, by beam search. */
export function listAssignments(
  targets: readonly Target[],
  observations: readonly Observation[],
  sigmaPx: number,
): Assignment[] {
  function canMatch(target: Target, index: number, indices: Assignment["indices"]): boolean {
    const observation = observations[index] as Observation;
    return indices.every((otherIndex, targetIndex) => {
      if (otherIndex === undefined) return true;
      const other = targets[targetIndex] as Target;
      if (!target.chain || other.chain !== target.chain) return otherIndex !== index;
      const { x, y } = observations[otherIndex] as Observation;
      return (
        (target.x - other.x) * (observation.x - x) + (target.y - other.y) * (observation.y - y) > 0
      );
    });
  }

  let beam: Assignment[] = [{ cost: 0, indices: [] }];
  for (const target of targets) {
    const matches = observations
      .map((observation, index) => ({ index, cost: getMatchCost(target, observation, sigmaPx) }))
      .filter(({ cost }) => cost < target.missCost);
    beam = beam
      .flatMap(({ cost, indices }) => [
        ...matches
          .filter(({ index }) => canMatch(target, index, indices))
          .map((match) => ({ cost: cost + match.cost, indices: [...indices, match.index] })),
        { cost: cost + target.missCost, indices: [...indices, undefined] },
      ])
      .sort(compareCosts)
      .slice(0, BEAM_WIDTH);
  }
  return beam;
}

/** Maps target keys to observation indices, where all assignments of near-minimal cost agree. */
export function selectCertainMatches(
  targets: readonly Pick<Target, "key">[],
  assignments: readonly Assignment[],
): Map<string, number> {
  const [best, ...others] = [...assignments].sort(compareCosts);
  const matches = new Map<string, number>();
  if (!best) return matches;
  const alternatives = others.filter(({ cost }) => cost < best.cost + MIN_COST_MARGIN);
  targets.forEach(({ key }, targetIndex) => {
    const index = best.indices[targetIndex];
    if (
      index !== undefined &&
      alternatives.every(({ indices }) => indices[targetIndex] === index)
    ) {
      matches.set(key, index);
    }
  });
  return matches;
}
