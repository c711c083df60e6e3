import type { NeutralZeroRow } from "../../../core/measure/neutral-zero";
import type { Side } from "../../../core/model/primitives";
import { createStatus, type ResultStatus } from "./report-measure";

export const NEUTRAL_ZERO_EXPLANATION =
  "Degrees from the neutral standing position, which is 0. A middle number other than 0 shows how far the joint stops short of neutral. A question mark stands for a direction that was not measured.";

interface MotionCell {
  readonly label: string;
  readonly text: string;
  /** Absent for a side that was not assessed. */
  readonly status?: ResultStatus;
}

/** Lists a limb's left and right readings, even if one is missing, or the spine's only reading. */
export function listMotionCells({ motion, readings }: NeutralZeroRow): MotionCell[] {
  function createCell(label: string, side?: Side): MotionCell {
    const reading = readings.find((candidate) => candidate.side === side);
    return {
      label,
      text: reading?.text ?? "Not assessed",
      status: reading && createStatus(reading),
    };
  }
  if (motion.region === "spine") return [createCell("Measured")];
  return [createCell("Left", "left"), createCell("Right", "right")];
}
