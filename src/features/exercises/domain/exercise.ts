import type { Pose } from "../../../components/figure/pose";
import type { Scene } from "../../../components/figure/scene";
import type { BodyArea } from "../../../core/model/primitives";

type ExerciseGoal = "correction" | "strengthening" | "relief";

/** `arrows` appear on the end position only. */
export interface Illustration extends Pick<Scene, "props" | "arrows" | "focus"> {
  readonly start: Pose;
  /** What differs from `start`. */
  readonly end: Partial<Pose>;
}

export interface Exercise {
  /** Stored in routines and handouts, so it never changes. */
  readonly id: string;
  readonly title: string;
  readonly area: BodyArea;
  readonly goal: ExerciseGoal;
  readonly purpose: string;
  readonly steps: readonly string[];
  readonly dose: string;
  readonly frequency: string;
  readonly caution: string;
  readonly illustration: Illustration;
}

export const AREA_LABELS: Readonly<Record<BodyArea, string>> = {
  neck: "Neck",
  shoulders: "Shoulders",
  back: "Back",
  core: "Core",
  legs: "Legs",
  feet: "Feet",
};

const GOAL_LABELS: Readonly<Record<ExerciseGoal, string>> = {
  correction: "Correction",
  strengthening: "Strengthening",
  relief: "Pain relief",
};

export function describeCategory({ area, goal }: Exercise): string {
  return `${AREA_LABELS[area]} · ${GOAL_LABELS[goal]}`;
}

export function describeDose({ dose, frequency }: Exercise): string {
  return `${dose}, ${frequency.toLowerCase()}`;
}
