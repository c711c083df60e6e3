import { getMidpoint } from "../../measure/geometry";
import type { Side } from "../../model/primitives";
import { type Estimate, type Estimates, markObserved } from "./body";
import { createPair, estimateBothSides, type FrontalBody } from "./frontal-body";

const ACROMION_FROM_SHOULDER_CM = { front: [2.1, 2.6], back: [2, 1.1] } as const;
const ACROMION_TOLERANCE_CM = 2.5;
const ACROMION_BELOW_OUTLINE_CM = 0.3;

const AXILLA_FROM_ACROMION_CM = { front: [-3.8, -11.6], back: [-3.9, -10.4] } as const;
const SCAPULA_FROM_ACROMION_CM = [-8.5, -12.1] as const;
const STERNAL_NOTCH_ABOVE_ACROMIA_CM = 0.8;
const C7_ABOVE_ACROMIA_CM = 8.3;

function estimateAcromion(body: FrontalBody, side: Side): Estimate {
  const shoulders = createPair((jointSide) => body.getJoint("shoulder", jointSide));
  const frame = body.createTransverseFrame(shoulders, side);
  const [xCm, yCm] = ACROMION_FROM_SHOULDER_CM[body.view];
  const expected = frame.movePoint(shoulders[side], xCm, yCm);
  const edge = body.findEdge(expected, frame.getDirection(0.6, 1), ACROMION_TOLERANCE_CM);
  return edge
    ? markObserved(frame.movePoint(edge, 0, -ACROMION_BELOW_OUTLINE_CM), shoulders[side])
    : expected;
}

export function estimateShoulderGirdle(body: FrontalBody): Estimates {
  const acromia = createPair((side) => estimateAcromion(body, side));
  const center = getMidpoint(acromia.left, acromia.right);
  const trunk = body.createAxialFrame(body.getCenter("hip"), center);
  return {
    sternal_notch: trunk.movePoint(center, 0, STERNAL_NOTCH_ABOVE_ACROMIA_CM),
    C7: trunk.movePoint(center, 0, C7_ABOVE_ACROMIA_CM),
    ...estimateBothSides((side) => {
      const frame = body.createTransverseFrame(acromia, side);
      const [xCm, yCm] = AXILLA_FROM_ACROMION_CM[body.view];
      return {
        acromion: acromia[side],
        axilla: frame.movePoint(acromia[side], xCm, yCm),
        scapula: frame.movePoint(acromia[side], ...SCAPULA_FROM_ACROMION_CM),
      };
    }),
  };
}
