import { getOppositeSide, toSideKey } from "../../core/measure/landmarks";
import type { Photo } from "../../core/model/photo";
import type { Point, Side } from "../../core/model/primitives";
import { BENT_BACK, BENT_HEAD, BENT_PELVIS } from "./anatomy/bent";
import { BACK_ANATOMY, FRONT_ANATOMY } from "./anatomy/frontal";
import { SIDE_ANATOMY } from "./anatomy/side";
import type { BodyPart } from "./anatomy/types";
import { mirrorPoint, toPoint } from "./curves";
import {
  type ArmPose,
  type LegPose,
  type Pose,
  RELAXED_FRONTAL_ARM,
  RELAXED_SIDE_ARM,
} from "./pose";
import {
  createArmTransform,
  createLegTransform,
  createTrunkTransform,
  HIP_HEIGHT,
  type Transform,
} from "./skeleton";

export interface PosedPart {
  readonly part: BodyPart;
  readonly transform: Transform;
  /** The side whose suffix the part's landmark keys take. */
  readonly side?: Side;
  /** True for a limb beyond the trunk, which is drawn in shade. */
  readonly isFar?: boolean;
}

/** The parts of a posed body, from back to front. */
export type Figure = readonly PosedPart[];

const ANATOMIES = { front: FRONT_ANATOMY, back: BACK_ANATOMY, side: SIDE_ANATOMY };

function poseArm(pose: Pose, armPose?: ArmPose): PosedPart {
  const { arms, shoulderX } = ANATOMIES[pose.form];
  const arm = armPose ?? (pose.form === "side" ? RELAXED_SIDE_ARM : RELAXED_FRONTAL_ARM);
  return { part: arms[arm.hand ?? "relaxed"], transform: createArmTransform(pose, arm, shoulderX) };
}

function poseLeg(pose: Pose, legPose: LegPose = {}): PosedPart {
  const { leg, hipX } = ANATOMIES[pose.form];
  return { part: leg, transform: createLegTransform(pose, legPose, hipX) };
}

export function mirrorPart(posedPart: PosedPart): PosedPart {
  return { ...posedPart, transform: (point) => mirrorPoint(posedPart.transform(point)) };
}

/** Swaps the sides of a front or back pose. */
export function mirrorPose(pose: Pose): Pose {
  const { pelvis = 0, lumbar = 0, thoracic = 0, neck = 0, head = 0 } = pose;
  const [hipX, hipY] = pose.hip ?? [0, HIP_HEIGHT];
  return {
    form: pose.form,
    hip: [-hipX, hipY],
    pelvis: -pelvis,
    lumbar: -lumbar,
    thoracic: -thoracic,
    neck: -neck,
    head: -head,
    arm: pose.otherArm ?? pose.arm,
    leg: pose.otherLeg ?? pose.leg,
    otherArm: pose.arm ?? RELAXED_FRONTAL_ARM,
    otherLeg: pose.leg ?? {},
  };
}

export function poseLimbs(pose: Pose): Record<"arm" | "leg" | "otherArm" | "otherLeg", PosedPart> {
  const arm = poseArm(pose, pose.arm);
  const leg = poseLeg(pose, pose.leg);
  if (pose.form === "side") {
    const otherArm = { ...poseArm(pose, pose.otherArm ?? pose.arm), isFar: true };
    const otherLeg = { ...poseLeg(pose, pose.otherLeg ?? pose.leg), isFar: true };
    return { arm, leg, otherArm, otherLeg };
  }
  const side = pose.form === "front" ? "left" : "right";
  const mirrored = mirrorPose(pose);
  return {
    arm: { ...arm, side },
    leg: { ...leg, side },
    otherArm: { ...mirrorPart(poseArm(mirrored, mirrored.arm)), side: getOppositeSide(side) },
    otherLeg: { ...mirrorPart(poseLeg(mirrored, mirrored.leg)), side: getOppositeSide(side) },
  };
}

export function poseFigure(pose: Pose): Figure {
  const anatomy = ANATOMIES[pose.form];
  const { arm, leg, otherArm, otherLeg } = poseLimbs(pose);
  const trunk = { part: anatomy.trunk, transform: createTrunkTransform(pose) };
  const head = { part: anatomy.head, transform: createTrunkTransform(pose, Infinity) };
  if (pose.form !== "side") return [trunk, otherLeg, leg, head, otherArm, arm];
  // A far limb without a pose of its own is hidden by the near one.
  const farLimbs = [pose.otherArm && otherArm, pose.otherLeg && otherLeg];
  return [...farLimbs.filter((limb) => limb !== undefined), trunk, head, leg, arm];
}

/** The forward bend test as the camera sees it from `cameraEnd`. */
export function poseBentFigure(cameraEnd: Photo["cameraEnd"]): Figure {
  const form = cameraEnd === "head" ? "front" : "back";
  const { leg, otherLeg } = poseLimbs({ form, leg: { angles: [-3, -2] } });
  // An upright trunk on a lowered hip puts the shoulders at the height of the bent back.
  const { arm, otherArm } = poseLimbs({ form, hip: [0, 48], arm: { angles: [-4, -14] } });
  const transform: Transform = form === "front" ? (point) => point : mirrorPoint;
  const back = { part: BENT_BACK, transform };
  const lowerBody = [{ part: BENT_PELVIS, transform }, otherLeg, leg];
  const toFarPart = (posedPart: PosedPart) => ({ ...posedPart, isFar: true });
  return form === "front"
    ? [...lowerBody.map(toFarPart), back, otherArm, arm, { part: BENT_HEAD, transform }]
    : [back, otherArm, arm, ...lowerBody];
}

/** Returns the position of each landmark by key. A near limb hides the far one's landmarks. */
export function locateLandmarks(figure: Figure): ReadonlyMap<string, Point> {
  const positions = new Map([["floor", { x: 0, y: 0 }]]);
  for (const { part, transform, side } of figure) {
    for (const [key, coordinates] of Object.entries(part.landmarks)) {
      positions.set(side ? toSideKey(key, side) : key, transform(toPoint(coordinates)));
    }
  }
  return positions;
}
