import { isSideView } from "../../core/measure/body-frame";
import type { PhotoSlot } from "../../core/measure/types";
import type { Photo } from "../../core/model/photo";
import type { PhotoView, Side } from "../../core/model/primitives";
import { type Figure, mirrorPart, mirrorPose, poseBentFigure, poseFigure } from "./figure";
import { FRONTAL_HAND_ON_HIP, type Pose, RELAXED_FRONTAL_ARM, VERTICAL_LIMB } from "./pose";

export type FigureSlot = Pick<PhotoSlot, "view" | "movement" | "side" | "phase">;

const HOLDING_SUPPORT = { angles: [40, 85], hand: "fist" } as const;

/** End positions by `Movement` key. A front-view limb movement is written for the left side. */
const MOVEMENT_POSES: Readonly<Record<string, Omit<Pose, "form">>> = {
  neck_flexion: { neck: 30, head: 15 },
  neck_extension: { neck: -22, head: -23 },
  neck_bend_right: { neck: -24, head: -14 },
  neck_bend_left: { neck: 24, head: 14 },
  shoulder_flexion: { arm: { angles: [172, 174] }, otherArm: VERTICAL_LIMB },
  shoulder_extension: { arm: { angles: [-60, -58] }, otherArm: VERTICAL_LIMB },
  shoulder_abduction: { arm: { angles: [155, 158], hand: "flat" }, otherArm: RELAXED_FRONTAL_ARM },
  elbow_flexion: { arm: { angles: [8, 150] }, otherArm: VERTICAL_LIMB },
  elbow_extension: { arm: { angles: [25, 25] }, otherArm: VERTICAL_LIMB },
  trunk_flexion: {
    hip: [-10, 90.3],
    pelvis: 55,
    lumbar: 30,
    thoracic: 18,
    arm: VERTICAL_LIMB,
    leg: { angles: [7, 7] },
  },
  trunk_extension: {
    hip: [8, 90.5],
    pelvis: -10,
    lumbar: -18,
    thoracic: -6,
    arm: { angles: [-8, 0] },
    leg: { angles: [-5.5, -5.5] },
  },
  trunk_bend_right: {
    lumbar: 22,
    thoracic: 14,
    arm: { angles: [-4, -10] },
    otherArm: { angles: [36, 14] },
  },
  trunk_bend_left: {
    lumbar: -22,
    thoracic: -14,
    arm: { angles: [36, 14] },
    otherArm: { angles: [-4, -10] },
  },
  hip_flexion: {
    arm: { angles: [-22, -10] },
    otherArm: { angles: [70, 105], hand: "fist" },
    leg: { angles: [115, 0], endAngle: -15 },
    otherLeg: VERTICAL_LIMB,
  },
  hip_extension: {
    arm: HOLDING_SUPPORT,
    leg: { angles: [-20, -20], endAngle: -12 },
    otherLeg: VERTICAL_LIMB,
  },
  hip_abduction: {
    arm: FRONTAL_HAND_ON_HIP,
    otherArm: { angles: [25, 60], hand: "fist" },
    leg: { angles: [40, 40], endAngle: 40 },
    otherLeg: VERTICAL_LIMB,
  },
  knee_flexion: {
    arm: HOLDING_SUPPORT,
    leg: { angles: [-4, -128], endAngle: -150 },
    otherLeg: VERTICAL_LIMB,
  },
  knee_extension: { arm: HOLDING_SUPPORT },
  ankle_dorsiflexion: { leg: { angles: [18, 18], endAngle: 38 }, otherLeg: VERTICAL_LIMB },
  ankle_plantarflexion: { leg: { angles: [26, 26], endAngle: -22 }, otherLeg: VERTICAL_LIMB },
};

function poseSideFigure(view: Side, pose?: Omit<Pose, "form">): Figure {
  const figure = poseFigure({ ...pose, form: "side" });
  return view === "left" ? figure.map(mirrorPart) : figure;
}

/** Poses the figure as the camera should see the subject in `slot`. */
export function poseSlotFigure(slot: FigureSlot, cameraEnd?: Photo["cameraEnd"]): Figure {
  const { view, movement, side, phase } = slot;
  if (view === "bend") return poseBentFigure(cameraEnd);
  const movementPose = movement && phase !== "neutral" ? MOVEMENT_POSES[movement] : undefined;
  if (isSideView(view)) return poseSideFigure(view, movementPose);
  const pose: Pose = { ...movementPose, form: view === "back" ? "back" : "front" };
  return poseFigure(side === "right" ? mirrorPose(pose) : pose);
}

/** Poses the figure so that no landmark is covered: from the side, a hanging arm hides the hip. */
export function poseLandmarkFigure(view: PhotoView, cameraEnd?: Photo["cameraEnd"]): Figure {
  if (isSideView(view)) return poseSideFigure(view, { arm: { angles: [3, 115] } });
  return poseSlotFigure({ view }, cameraEnd);
}
