import type { Flag, Side } from "../model/primitives";
import { findWorstFlag } from "./flags";
import { roundTo } from "./geometry";
import { type Motion, MOTIONS, type Movement } from "./measures/motions";
import type { MeasureResult } from "./types";

const NOT_MEASURED = "?";

export interface NeutralZeroReading {
  readonly side?: Side;
  readonly text: string;
  readonly flag?: Flag;
  readonly estimated: boolean;
}

export interface NeutralZeroRow {
  readonly motion: Motion;
  /** Names the order of the numbers, such as "Knee extension – 0 – Knee flexion". */
  readonly legend: string;
  readonly reference: string;
  /** Left then right for a limb; one reading without a side for the spine. */
  readonly readings: readonly NeutralZeroReading[];
}

/**
 * Formats two opposite end positions in whole degrees: 5 and 130 give "5–0–130". A joint that
 * stops short of neutral has the shortfall in the middle: -10 and 130 give "0–10–130".
 */
export function formatNeutralZero(negativeDeg?: number, positiveDeg?: number): string {
  const negative = negativeDeg === undefined ? NOT_MEASURED : roundTo(negativeDeg, 0);
  const positive = positiveDeg === undefined ? NOT_MEASURED : roundTo(positiveDeg, 0);
  // Two shortfalls contradict each other: the photos of the two directions were exchanged.
  if (Number(negative) < 0 && Number(positive) < 0) return formatNeutralZero();
  if (negative !== NOT_MEASURED && negative < 0) return `0–${-negative}–${positive}`;
  if (positive !== NOT_MEASURED && positive < 0) return `${negative}–${-positive}–0`;
  return `${negative}–0–${positive}`;
}

function formatMotion(motion: Motion, negativeDeg?: number, positiveDeg?: number): string {
  const text = formatNeutralZero(negativeDeg, positiveDeg);
  return motion.negative ? text : text.replace(`${NOT_MEASURED}–`, "");
}

function createReading(motion: Motion, results: readonly MeasureResult[], side?: Side) {
  const findResult = (movement?: Movement) =>
    results.find(({ measure }) => measure.key === movement?.key && measure.side === side);
  const negative = findResult(motion.negative);
  const positive = findResult(motion.positive);
  const measured = [negative, positive].filter((result) => result !== undefined);
  if (measured.length === 0) return undefined;
  return {
    side,
    text: formatMotion(motion, negative?.value, positive?.value),
    flag: findWorstFlag(measured),
    estimated: measured.some((result) => result.estimated),
  };
}

/** Groups the range-of-motion values among `results` into one row for each motion. */
export function listNeutralZeroRows(results: readonly MeasureResult[]): NeutralZeroRow[] {
  return MOTIONS.map((motion) => {
    const sides = motion.region === "limb" ? (["left", "right"] as const) : [undefined];
    return {
      motion,
      legend: [motion.negative?.name, "0", motion.positive.name].filter(Boolean).join(" – "),
      reference: formatMotion(motion, motion.negative?.referenceDeg, motion.positive.referenceDeg),
      readings: sides.flatMap((side) => createReading(motion, results, side) ?? []),
    };
  }).filter((row) => row.readings.length > 0);
}
