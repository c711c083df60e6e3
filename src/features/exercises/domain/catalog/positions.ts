import type { ArmPose, LegPose, Pose } from "../../../../components/figure/pose";
import type { SceneProp } from "../../../../components/figure/scene";

const ANKLE_HEIGHT = 7.5;
/** The distance from the wrist to the surface under a flat hand. */
const PALM_DEPTH = 2.6;

export const MAT: SceneProp = { kind: "mat" };
export const CHAIR: SceneProp = { kind: "chair", x: 0 };

export function poseFootOnFloor(x: number): LegPose {
  return { target: [x, ANKLE_HEIGHT] };
}

export function poseHandOnFloor(x: number): ArmPose {
  return { target: [x, PALM_DEPTH], endAngle: 90, hand: "flat" };
}

export function poseHandOnWall(wallX: number, height: number): ArmPose {
  return { target: [wallX - PALM_DEPTH, height], endAngle: 180, hand: "flat" };
}

export const KNEELING_LEG: LegPose = { angles: [0, -90], endAngle: -150 };
export const SIDE_HAND_ON_HIP: ArmPose = { angles: [-42, 38] };

export const SEATED: Pose = {
  form: "side",
  hip: [0, 54],
  arm: { target: [21, 63], endAngle: 78, hand: "flat" },
  leg: poseFootOnFloor(43),
};

/** On the back with the knees bent and the head towards -x. */
export const SUPINE: Pose = {
  form: "side",
  hip: [0, 12],
  pelvis: -90,
  neck: -14,
  head: 8,
  arm: { angles: [78, 87], endAngle: 86, hand: "flat" },
  leg: poseFootOnFloor(48),
};

/** Face down with the head towards +x. */
export const PRONE: Pose = {
  form: "side",
  hip: [0, 10],
  pelvis: 88,
  arm: { angles: [-73, -87], hand: "flat" },
  leg: { angles: [-84, -89], endAngle: -150 },
};

export const ALL_FOURS: Pose = {
  form: "side",
  hip: [0, 47.4],
  pelvis: 80,
  neck: 4,
  arm: poseHandOnFloor(48),
  leg: KNEELING_LEG,
};
