import { computeBend } from "../../../core/measure/formulas";
import { VIEW_LANDMARKS } from "../../../core/measure/landmark-catalog";
import { MOTIONS } from "../../../core/measure/measures/motions";
import {
  CRANIOVERTEBRAL,
  PELVIC_TILT,
  TRUNK_LEAN_SIDE,
} from "../../../core/measure/measures/sagittal";
import { defineSurveyMeasure } from "../../../core/measure/measures/survey-angles";
import type { Measure } from "../../../core/measure/types";
import type { VideoAnalysis } from "../../../core/model/video-analysis";

export type AngleChoice = Pick<VideoAnalysis, "angleKeys" | "surveyAngles">;

// The neck motion of photos needs the corner of the eye, which cannot carry a marker.
const NECK_LEAN: Measure = {
  key: "neck_lean",
  name: "Neck lean",
  unit: "deg",
  landmarks: ["tragus", "acromion", "trochanter"],
  compute: (getPoint) =>
    computeBend(getPoint("trochanter"), getPoint("acromion"), getPoint("tragus")),
  scale: [-90, 90],
  overlay: { path: ["trochanter", "acromion", "tragus"] },
  description: "How far the line from the shoulder to the ear leans forward of the trunk.",
};

function defineJointAngles(...motionKeys: string[]): Measure[] {
  return MOTIONS.filter(({ key }) => motionKeys.includes(key)).map(
    ({ positive, negative, defineGeometry }) => ({
      // A side view shows the nearer limb, so its geometry is the same for either side.
      ...defineGeometry("right"),
      key: positive.key,
      name: positive.name,
      unit: "deg",
      scale: [-(negative?.referenceDeg ?? 0), positive.referenceDeg],
      description: "The joint's angle from its neutral position.",
    }),
  );
}

export const VIDEO_ANGLES: readonly Measure[] = [
  NECK_LEAN,
  TRUNK_LEAN_SIDE,
  ...defineJointAngles("hip_sagittal", "knee_sagittal", "ankle_sagittal"),
  ...defineJointAngles("shoulder_sagittal", "elbow_sagittal"),
  PELVIC_TILT,
  CRANIOVERTEBRAL,
];

export const DEFAULT_ANGLE_CHOICE: AngleChoice = {
  angleKeys: [NECK_LEAN.key, TRUNK_LEAN_SIDE.key, "hip_flexion", "knee_flexion"],
  surveyAngles: [],
};

/** The chosen angles, without their normal ranges, which hold only for standing still. */
export function listVideoMeasures({ angleKeys, surveyAngles }: AngleChoice): Measure[] {
  return [
    ...VIDEO_ANGLES.filter(({ key }) => angleKeys.includes(key)),
    ...surveyAngles.map(defineSurveyMeasure),
  ].map((measure) => ({ ...measure, bands: undefined }));
}

/** The landmarks that the chosen angles need, from head to foot and then the user's own. */
export function listVideoLandmarks(choice: AngleChoice): string[] {
  const keys = listVideoMeasures(choice).flatMap((measure) => measure.landmarks);
  return [...new Set([...VIEW_LANDMARKS.right.filter((key) => keys.includes(key)), ...keys])];
}
