import type { HandShape } from "./anatomy/types";
import type { Coordinates } from "./curves";

/**
 * Limb directions are absolute, in degrees: 0 points down, 90 along +x and 180 up.
 * A limb takes either `angles` or `target`.
 */
export interface LimbPose {
  /** The directions of the upper and the lower segment. */
  readonly angles?: readonly [upper: number, lower: number];
  /** The position of the wrist or ankle, which keeps a hand or foot on its support. */
  readonly target?: Coordinates;
  /** Reaches `target` with the elbow or knee on the opposite side. */
  readonly isBendReversed?: boolean;
  /** A hand's direction (default: the forearm's) or a foot's rotation (default 0: flat). */
  readonly endAngle?: number;
}

export interface ArmPose extends LimbPose {
  readonly hand?: HandShape;
  /** Moves the shoulder joint on the trunk, as in a shrug. */
  readonly shoulderOffset?: Coordinates;
}

export interface LegPose extends LimbPose {
  /** Side form only: bends the toes up from the line of the sole. */
  readonly toeAngle?: number;
}

/** Trunk angles are in degrees, each relative to the segment below; positive leans towards +x. */
export interface Pose {
  readonly form: "front" | "back" | "side";
  /** The point midway between the hip joints. Standing, it is [0, 91]. */
  readonly hip?: Coordinates;
  readonly pelvis?: number;
  readonly lumbar?: number;
  readonly thoracic?: number;
  readonly neck?: number;
  readonly head?: number;
  /** The near limbs in the side form; otherwise those on the side of +x. */
  readonly arm?: ArmPose;
  readonly leg?: LegPose;
  /** Default to `arm` and `leg`. In the front and back forms their x axis is mirrored. */
  readonly otherArm?: ArmPose;
  readonly otherLeg?: LegPose;
}

export const VERTICAL_LIMB: LimbPose = { angles: [0, 0] };
export const RELAXED_SIDE_ARM: ArmPose = { angles: [-1, 7] };
export const RELAXED_FRONTAL_ARM: ArmPose = { angles: [9, 8] };
export const FRONTAL_HAND_ON_HIP: ArmPose = { angles: [42, -45] };
