import {
  clamp,
  getDistance,
  rotatePoint,
  toDegrees,
  wrapDegrees,
} from "../../core/measure/geometry";
import type { Point } from "../../core/model/primitives";
import { addPoints, toPoint } from "./curves";
import type { ArmPose, LegPose, LimbPose, Pose } from "./pose";

/** Maps a point of the standing figure to its posed position. */
export type Transform = (point: Point) => Point;

/** A joint on x = 0. Its rotation fades in over `blend` cm on each side of `height`. */
interface Joint {
  readonly height: number;
  readonly blend: number;
}

interface Limb {
  readonly rootHeight: number;
  readonly middle: Joint;
  readonly end: Joint;
  /** +1 when the middle joint bends out towards +x, as a knee does. */
  readonly bendSign: number;
}

export const HIP_HEIGHT = 91;

/** From the head down, which is the order in which the rotations apply. */
const SPINE_JOINTS = [
  { name: "head", height: 160, blend: 5 },
  { name: "neck", height: 150, blend: 6 },
  { name: "thoracic", height: 127, blend: 17 },
  { name: "lumbar", height: 106, blend: 14 },
] as const;

const ARM: Limb = {
  rootHeight: 139,
  middle: { height: 110, blend: 4 },
  end: { height: 85, blend: 3 },
  bendSign: -1,
};

const LEG: Limb = {
  rootHeight: HIP_HEIGHT,
  middle: { height: 49, blend: 6 },
  end: { height: 7.5, blend: 3 },
  bendSign: 1,
};

const TOE_JOINT = { x: 13, y: 1.5 };
const TOE_BLEND_CM = 2;

/** How far the shoulder blade lifts the joint when the arm is overhead. */
const SHOULDER_LIFT_CM = 3;

/** Rises smoothly from 0 at `distance` = -`blend` to 1 at `distance` = `blend`. */
function getBlendWeight(distance: number, blend: number): number {
  const t = clamp((distance + blend) / (2 * blend), 0, 1);
  return t * t * (3 - 2 * t);
}

function rotateAboutJoint(point: Point, degrees: number, height: number): Point {
  return degrees === 0 ? point : rotatePoint(point, degrees, { x: 0, y: height });
}

/** With `anchorHeight`, every point moves rigidly with the spine at that height. */
export function createTrunkTransform(pose: Pose, anchorHeight?: number): Transform {
  const [hipX, hipY] = pose.hip ?? [0, HIP_HEIGHT];
  return (restPoint) => {
    let point = restPoint;
    for (const { name, height, blend } of SPINE_JOINTS) {
      const weight = getBlendWeight((anchorHeight ?? restPoint.y) - height, blend);
      point = rotateAboutJoint(point, -(pose[name] ?? 0) * weight, height);
    }
    point = rotateAboutJoint(point, -(pose.pelvis ?? 0), HIP_HEIGHT);
    return { x: point.x + hipX, y: point.y + hipY - HIP_HEIGHT };
  };
}

/** The angle of a triangle between sides `a` and `b`; 0 or 180 when the sides cannot close. */
function getTriangleAngle(a: number, b: number, opposite: number): number {
  return toDegrees(Math.acos(clamp((a * a + b * b - opposite * opposite) / (2 * a * b), -1, 1)));
}

/** Returns the directions of both segments, by two-bone inverse kinematics for a `target`. */
function solveLimb(limb: Limb, root: Point, limbPose: LimbPose): readonly [number, number] {
  if (!limbPose.target) return limbPose.angles ?? [0, 0];
  const target = toPoint(limbPose.target);
  const upperLength = limb.rootHeight - limb.middle.height;
  const lowerLength = limb.middle.height - limb.end.height;
  const distance = getDistance(root, target);
  const direction = toDegrees(Math.atan2(target.x - root.x, root.y - target.y));
  const sign = limbPose.isBendReversed ? -limb.bendSign : limb.bendSign;
  return [
    direction + sign * getTriangleAngle(upperLength, distance, lowerLength),
    direction - sign * getTriangleAngle(lowerLength, distance, upperLength),
  ];
}

/** Also pulls the blended points towards the joint, where a plain rotation would leave a bulge. */
function flexJoint(point: Point, degrees: number, height: number, weight: number): Point {
  const scale = 1 - (weight * (1 - weight) * Math.abs(degrees)) / 180;
  const scaledPoint = { x: point.x * scale, y: height + (point.y - height) * scale ** 3 };
  return rotateAboutJoint(scaledPoint, degrees * weight, height);
}

function createLimbTransform(limb: Limb, root: Point, limbPose: LimbPose) {
  const [upperAngle, lowerAngle] = solveLimb(limb, root, limbPose);
  const rotations = [
    { ...limb.end, degrees: wrapDegrees((limbPose.endAngle ?? lowerAngle) - lowerAngle) },
    { ...limb.middle, degrees: wrapDegrees(lowerAngle - upperAngle) },
  ];
  return (restPoint: Point, restHeight: number): Point => {
    let point = restPoint;
    for (const { height, blend, degrees } of rotations) {
      point = flexJoint(point, degrees, height, getBlendWeight(height - restHeight, blend));
    }
    point = rotateAboutJoint(point, upperAngle, limb.rootHeight);
    return { x: point.x + root.x, y: point.y + root.y - limb.rootHeight };
  };
}

export function createArmTransform(pose: Pose, armPose: ArmPose, shoulderX: number): Transform {
  const transformTrunk = createTrunkTransform(pose, ARM.rootHeight);
  const offset = toPoint(armPose.shoulderOffset ?? [0, 0]);
  const shoulder = addPoints({ x: shoulderX, y: ARM.rootHeight }, offset);
  const [upperAngle] = solveLimb(ARM, transformTrunk(shoulder), armPose);
  const trunkLean = (pose.pelvis ?? 0) + (pose.lumbar ?? 0) + (pose.thoracic ?? 0);
  const elevation = Math.abs(wrapDegrees(upperAngle + trunkLean));
  const lift = SHOULDER_LIFT_CM * getBlendWeight(elevation - 110, 70);
  const root = transformTrunk(addPoints(shoulder, { x: -lift * Math.sign(shoulderX), y: lift }));
  const transformLimb = createLimbTransform(ARM, root, armPose);
  return (point) => transformLimb(point, point.y);
}

export function createLegTransform(pose: Pose, legPose: LegPose, hipX: number): Transform {
  const root = createTrunkTransform(pose)({ x: hipX, y: HIP_HEIGHT });
  const transformLimb = createLimbTransform(LEG, root, { endAngle: 0, ...legPose });
  return (point) => {
    const toeAngle = (legPose.toeAngle ?? 0) * getBlendWeight(point.x - TOE_JOINT.x, TOE_BLEND_CM);
    return transformLimb(rotatePoint(point, toeAngle, TOE_JOINT), point.y);
  };
}
