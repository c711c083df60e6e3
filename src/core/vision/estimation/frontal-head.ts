import { type Estimates, markObserved } from "./body";
import type { FrontalBody } from "./frontal-body";
import { alignMirroredPair } from "./mirror-match";
import { createPair, estimateBothSides, type Pair } from "./pairs";
import type { Offset } from "./segment-frame";
import { estimateVertex } from "./stature";

/** From the front, the model's ear lies on the cheekbone. */
const TRAGUS_FROM_EAR: Offset = [1.5, -2.5];

/** From behind, the model only guesses the ears; their midpoint is steadier than either. */
const EARLOBE_FROM_HEAD_CENTER: Offset = [7.7, -1.4];

function alignPair({ pixels, headPxPerCm }: FrontalBody, pair: Pair): Pair | undefined {
  return pixels && alignMirroredPair(pixels, pair, headPxPerCm);
}

export function estimateFace(body: FrontalBody): Estimates {
  const modelEyes = createPair((side) => body.getJoint("eye", side));
  const alignedEyes = alignPair(body, modelEyes);
  const eyes = alignedEyes ?? modelEyes;
  const center = body.getCenter("ear");
  return {
    vertex: estimateVertex(body, body.createTransverseFrame(eyes), center),
    ...estimateBothSides((side) => {
      const head = body.createTransverseFrame(eyes, side);
      // The eyes give the head's tilt better than the ears do.
      const ear = head.movePoint(center, [head.getOffset(center, body.getJoint("ear", side)).x, 0]);
      return {
        eye: alignedEyes ? markObserved(eyes[side], modelEyes[side]) : eyes[side],
        tragus: head.movePoint(ear, TRAGUS_FROM_EAR),
      };
    }),
  };
}

export function estimateBackOfHead(body: FrontalBody): Estimates {
  const modelEars = createPair((side) => body.getJoint("ear", side));
  const center = body.getCenter("ear");
  const expected = createPair((side) =>
    body.createTransverseFrame(modelEars, side).movePoint(center, EARLOBE_FROM_HEAD_CENTER),
  );
  const earlobes = alignPair(body, expected) ?? expected;
  return {
    vertex: estimateVertex(body, body.createTransverseFrame(earlobes), center),
    ...estimateBothSides((side) => ({ ear: earlobes[side] })),
  };
}
