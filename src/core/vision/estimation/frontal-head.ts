import { getMidpoint } from "../../measure/geometry";
import { type Estimates, markObserved } from "./body";
import { createPair, estimateBothSides, type FrontalBody, type Pair } from "./frontal-body";
import { alignMirroredPair } from "./mirror-match";
import { estimateVertex } from "./stature";

/** The model's ear lies on the cheek, inside and above the tragus. */
const TRAGUS_FROM_EAR_CM = { outward: 1.5, up: -2.5 };
const EARLOBE_FROM_HEAD_CENTER_CM = { outward: 7.7, up: -1.2 };

function alignPair({ pixels, pxPerCm }: FrontalBody, pair: Pair): Pair | undefined {
  const aligned = pixels && alignMirroredPair(pixels, pair.left, pair.right, pxPerCm);
  return aligned && { left: aligned[0], right: aligned[1] };
}

export function estimateFace(body: FrontalBody): Estimates {
  const modelEyes = createPair((side) => body.getJoint("eye", side));
  const alignedEyes = alignPair(body, modelEyes);
  const eyes = alignedEyes ?? modelEyes;
  const center = body.getCenter("ear");
  return {
    vertex: estimateVertex(body, body.createTransverseFrame(eyes), center),
    ...estimateBothSides((side) => {
      const frame = body.createTransverseFrame(eyes, side);
      const earCm = frame.getOffset(center, body.getJoint("ear", side)).x;
      return {
        eye: alignedEyes ? markObserved(eyes[side], modelEyes[side]) : eyes[side],
        tragus: frame.movePoint(center, earCm + TRAGUS_FROM_EAR_CM.outward, TRAGUS_FROM_EAR_CM.up),
      };
    }),
  };
}

export function estimateBackOfHead(body: FrontalBody): Estimates {
  const modelEars = createPair((side) => body.getJoint("ear", side));
  const center = getMidpoint(modelEars.left, modelEars.right);
  const { outward, up } = EARLOBE_FROM_HEAD_CENTER_CM;
  const expected = createPair((side) =>
    body.createTransverseFrame(modelEars, side).movePoint(center, outward, up),
  );
  const earlobes = alignPair(body, expected) ?? expected;
  return {
    vertex: estimateVertex(body, body.createTransverseFrame(earlobes), center),
    ...estimateBothSides((side) => ({ ear: earlobes[side] })),
  };
}
