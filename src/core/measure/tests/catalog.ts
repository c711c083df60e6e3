import type { Session } from "../../model/session";
import type { Step, StepType } from "../../model/step";
import { defineSurveyMeasure } from "../measures/survey-angles";
import type { PhotoSlot } from "../types";
import { listRangeOfMotionSlots } from "./range-of-motion";
import {
  BEND_SLOTS,
  defineSlot,
  GOLDEN_RATIO_SLOTS,
  HEAD_NECK_SHOULDERS_SLOTS,
  KNEE_SLOTS,
  SYMMETRY_SLOTS,
  TRUNK_INDEX_SLOTS,
  VIEW_ANALYSIS_SLOTS,
} from "./standing-slots";

export interface TestDefinition {
  readonly name: string;
  readonly summary: string;
  listSlots(step: Step): readonly PhotoSlot[];
}

function listSurveySlots({ survey }: Step): PhotoSlot[] {
  if (!survey) return [];
  const slot = defineSlot(survey.view, survey.angles.map(defineSurveyMeasure));
  // A custom pose belongs to its survey, so other steps cannot share the photo.
  return [
    survey.view === "custom" ? { ...slot, id: `custom-${survey.id}`, title: survey.name } : slot,
  ];
}

export const TESTS: Readonly<Record<StepType, TestDefinition>> = {
  view_analysis: {
    name: "Four-view analysis",
    summary: "The whole body from the front, the back and both sides",
    listSlots: () => VIEW_ANALYSIS_SLOTS,
  },
  head_neck_shoulders: {
    name: "Head, neck and shoulders",
    summary: "Forward head, rounded shoulders and flat back",
    listSlots: () => HEAD_NECK_SHOULDERS_SLOTS,
  },
  symmetry: {
    name: "Symmetry",
    summary: "Height differences between left and right",
    listSlots: () => SYMMETRY_SLOTS,
  },
  knee: {
    name: "Knee alignment",
    summary: "Valgus or varus of each leg",
    listSlots: () => KNEE_SLOTS,
  },
  bend: {
    name: "Bend test",
    summary: "Trunk rotation in a forward bend (Adam's test)",
    listSlots: () => BEND_SLOTS,
  },
  range_of_motion: {
    name: "Range of motion",
    summary: "How far each joint moves, left beside right",
    listSlots: listRangeOfMotionSlots,
  },
  golden_ratio: {
    name: "Golden ratio",
    summary: "Body proportions compared with 1.618",
    listSlots: () => GOLDEN_RATIO_SLOTS,
  },
  trunk_indices: {
    name: "Trunk indices",
    summary: "Front and back trunk symmetry (ATSI and POTSI)",
    listSlots: () => TRUNK_INDEX_SLOTS,
  },
  video: {
    name: "Video analysis",
    summary: "Angles over time in a movement filmed from the side",
    listSlots: () => [],
  },
  goniometer: {
    name: "Goniometer",
    summary: "Any angle on any photo",
    listSlots: listSurveySlots,
  },
  survey: {
    name: "Survey",
    summary: "Your own set of named angles",
    listSlots: listSurveySlots,
  },
};

export function getStepTitle(step: Step): string {
  return step.survey?.name ?? TESTS[step.testType].name;
}

export function getSessionTitle(session: Pick<Session, "protocol" | "steps">): string {
  return session.protocol?.name ?? session.steps.map(getStepTitle).join(", ");
}
