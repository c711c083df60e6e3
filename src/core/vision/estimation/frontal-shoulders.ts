import { getDistance, getMidpoint, toDegrees } from "../../measure/geometry";
import type { Point, Side } from "../../model/primitives";
import { type Estimate, type Estimates, markObserved } from "./body";
import type { FrontalBody } from "./frontal-body";
import { createPair, estimateBothSides, type Pair } from "./pairs";
import type { Offset } from "./segment-frame";
import { SIDES } from "./skeleton";

type ViewOffsets = Readonly<Record<FrontalBody["view"], Offset>>;

/** The model's shoulder is the head of the humerus, which it puts higher from behind. */
const ACROMION_FROM_SHOULDER: ViewOffsets = { front: [2.1, 2.6], back: [2, 1.4] };
const SHOULDER_SLOPE_NORMAL: Offset = [0.6, 1];

/** An outline further than this from the usual acromion is probably clothing or hair. */
const SKIN_TOLERANCE_CM = 2.5;
const OUTLINE_TOLERANCE_CM = 5;

/** Beyond this abduction the deltoid rises above the acromion and takes over the outline. */
const MAX_HANGING_ARM_DEG = 40;

const DELTOID_FROM_ACROMION: Offset = [3, -4];
const AXILLA_FROM_ACROMION: ViewOffsets = { front: [-3.8, -11.4], back: [-4, -10.8] };
const SCAPULA_FROM_ACROMION: Offset = [-8.6, -12.6];
const STERNAL_NOTCH_FROM_ACROMIA: Offset = [0, 0.7];
const C7_FROM_ACROMIA: Offset = [0, 7.8];

function isArmHanging(body: FrontalBody, side: Side): boolean {
  const trunk = body.createAxialFrame(body.hipCenter, body.getCenter("shoulder"), side);
  const { x, y } = trunk.getOffset(body.getJoint("shoulder", side), body.getJoint("elbow", side));
  return Math.abs(toDegrees(Math.atan2(x, -y))) < MAX_HANGING_ARM_DEG;
}

/**
 * Slides both points along the outline until they are equally far from their deltoids' edges. The
 * shoulders slope, so a pair that is off centre would read as a tilt.
 */
function centerBetweenDeltoids(body: FrontalBody, acromia: Pair): Pair {
  const frames = createPair((side) => body.createTransverseFrame(acromia, side));
  const { left, right } = createPair((side) => {
    const expected = frames[side].movePoint(acromia[side], DELTOID_FROM_ACROMION);
    return body.findEdge(expected, frames[side].getDirection([1, 0]), OUTLINE_TOLERANCE_CM);
  });
  if (!left || !right) return acromia;

  const { x: shiftCm } = frames.left.getOffset(
    getMidpoint(acromia.left, acromia.right),
    getMidpoint(left, right),
  );
  return createPair((side) => {
    const shifted = frames.left.movePoint(acromia[side], [shiftCm, 0]);
    return body.findEdge(shifted, frames.left.getDirection([0, 1]), SKIN_TOLERANCE_CM) ?? shifted;
  });
}

function estimateAcromia(body: FrontalBody): Pair<Estimate> {
  const shoulders = createPair((side) => body.getJoint("shoulder", side));
  const frames = createPair((side) => body.createTransverseFrame(shoulders, side));
  const expected = createPair((side) =>
    frames[side].movePoint(shoulders[side], ACROMION_FROM_SHOULDER[body.view]),
  );
  const { left, right } = createPair((side) =>
    body.findEdge(
      expected[side],
      frames[side].getDirection(SHOULDER_SLOPE_NORMAL),
      OUTLINE_TOLERANCE_CM,
    ),
  );
  // Both come from one source: one from the outline and one from its joint would read as a tilt.
  if (!left || !right || !SIDES.every((side) => isArmHanging(body, side))) return expected;

  const acromia = centerBetweenDeltoids(body, { left, right });
  const isOnSkin = (side: Side, point: Point) =>
    getDistance(expected[side], point) <= SKIN_TOLERANCE_CM * body.pxPerCm;
  return isOnSkin("left", left) && isOnSkin("right", right)
    ? createPair((side) => markObserved(acromia[side], shoulders[side]))
    : acromia;
}

export function estimateShoulderGirdle(body: FrontalBody): Estimates {
  const acromia = estimateAcromia(body);
  const center = getMidpoint(acromia.left, acromia.right);
  const trunk = body.createAxialFrame(body.hipCenter, center);
  return {
    sternal_notch: trunk.movePoint(center, STERNAL_NOTCH_FROM_ACROMIA),
    C7: trunk.movePoint(center, C7_FROM_ACROMIA),
    ...estimateBothSides((side) => {
      const girdle = body.createTransverseFrame(acromia, side);
      return {
        acromion: acromia[side],
        axilla: girdle.movePoint(acromia[side], AXILLA_FROM_ACROMION[body.view]),
        scapula: girdle.movePoint(acromia[side], SCAPULA_FROM_ACROMION),
      };
    }),
  };
}
