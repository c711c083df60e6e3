import type { PhotoView, Side } from "../../model/primitives";
import type { Step } from "../../model/step";
import { prefixSide } from "../format";
import { roundTo, wrapDegrees } from "../geometry";
import { type Motion, MOTIONS, type Movement } from "../measures/motions";
import type { Bands, Measure, PhotoSlot, Range } from "../types";

const NORMAL_SHARE = 0.8;
const MILD_SHARE = 0.6;

/** The side from which a motion of the spine is photographed. */
const SPINE_VIEW_SIDE: Side = "right";

const STANCE_INSTRUCTIONS = {
  front: "Face the camera.",
  back: "Stand with the back to the camera.",
  left: "Left side to the camera.",
  right: "Right side to the camera.",
} satisfies Partial<Record<PhotoView, string>>;

function createBands(referenceDeg: number): Bands {
  const normalMin = referenceDeg === 0 ? -5 : roundTo(referenceDeg * NORMAL_SHARE, 1);
  const mildMin = referenceDeg === 0 ? -10 : roundTo(referenceDeg * MILD_SHARE, 1);
  return { normal: [normalMin, Infinity], mild: [mildMin, Infinity], basis: "convention" };
}

function createScale(referenceDeg: number): Range {
  return referenceDeg === 0 ? [-20, 10] : [0, Math.ceil((referenceDeg * 1.1) / 20) * 20];
}

function defineMovementMeasure(motion: Motion, movement: Movement, side?: Side): Measure {
  const geometry = motion.defineGeometry(side ?? SPINE_VIEW_SIDE);
  const { key, name, referenceDeg } = movement;
  return {
    ...geometry,
    key,
    name,
    side,
    unit: "deg",
    compute:
      movement === motion.positive
        ? geometry.compute
        : (getPoint) => wrapDegrees(-geometry.compute(getPoint)),
    bands: createBands(referenceDeg),
    scale: createScale(referenceDeg),
    changeThreshold: 10,
    optimum: referenceDeg === 0 ? 0 : 360,
    description: `How far the joint moves from neutral; the reference is ${referenceDeg}°. A negative value means that it stops short of neutral.`,
    findings: {
      low: {
        title: `Limited ${name.toLowerCase()}`,
        text: "The movement stops short of the usual range. Stiffness, pain or caution can each limit it.",
      },
    },
  };
}

function getMovementSlotId(movement: Movement, side?: Side): string {
  return side ? `${movement.key}-${side}` : movement.key;
}

function listMotionSlots(motion: Motion, side?: Side): PhotoSlot[] {
  const view = motion.plane === "side" ? (side ?? SPINE_VIEW_SIDE) : motion.plane;
  const neutralSlot: PhotoSlot = {
    id: `${motion.key}-neutral`,
    view,
    side,
    movement: motion.key,
    phase: "neutral",
    title: `${motion.name}: start`,
    instruction: `${STANCE_INSTRUCTIONS[view]} Stand tall and look straight ahead.`,
    measures: [],
    requiredLandmarks: motion.defineGeometry(side ?? SPINE_VIEW_SIDE).landmarks,
    optionalGroups: [],
  };
  const needsNeutral = motion.region === "spine";
  const endSlots = [motion.positive, motion.negative]
    .filter((movement) => movement !== undefined)
    .map((movement): PhotoSlot => ({
      ...neutralSlot,
      id: getMovementSlotId(movement, side),
      movement: movement.key,
      phase: "end",
      neutralSlotId: needsNeutral ? neutralSlot.id : undefined,
      title: prefixSide(movement.name, side),
      instruction: `${STANCE_INSTRUCTIONS[view]} ${movement.instruction} Go only as far as is comfortable.`,
      measures: [defineMovementMeasure(motion, movement, side)],
    }));
  return needsNeutral ? [neutralSlot, ...endSlots] : endSlots;
}

export function listRangeOfMotionSlots(step: Step): PhotoSlot[] {
  const { motionKeys = [], sides = ["left", "right"] } = step;
  return MOTIONS.filter((motion) => motionKeys.includes(motion.key)).flatMap((motion) =>
    motion.region === "spine"
      ? listMotionSlots(motion)
      : sides.flatMap((side) => listMotionSlots(motion, side)),
  );
}
