import { buildPhoto } from "../../../../test/support/builders";
import { evaluateMeasure } from "../engine";
import { classifyValue } from "../flags";
import { MOTIONS } from "../measures/motions";
import { GOLDEN_RATIO } from "../measures/proportions";
import { CRANIOVERTEBRAL } from "../measures/sagittal";
import { listSlots } from "../slots";
import { TESTS } from "../tests/catalog";

const ALL_SLOTS = listSlots(
  Object.keys(TESTS).map((testType) => ({ testType, motionKeys: MOTIONS.map(({ key }) => key) })),
);

/** Slot, measure, then the last normal and the last mild value, moving away from normal. */
const LIMITS = [
  ["right", "craniovertebral", 50, 45],
  ["right", "forward_shoulder", 52, 62],
  ["right", "kyphosis", 25, 15],
  ["right", "kyphosis", 60, 70],
  ["right", "lordosis", 5, -5],
  ["right", "lordosis", 50, 60],
  ["right", "pelvic_tilt", 0, -5],
  ["right", "pelvic_tilt", 23, 28],
  ["right", "trunk_lean_forward", 5, 10],
  ["right", "knee_hyperextension", 5, 10],
  ["front", "knee_alignment", 5, 10],
  ["front", "knee_alignment", -5, -10],
  ["front", "head_tilt", 4, 8],
  ["front", "shoulder_level", 2.5, 5],
  ["front", "pelvis_level", 3, 6],
  ["front", "trunk_lean_sideways", 3, 5],
  ["front", "symmetry_knee", 1, 2],
  ["front", "atsi", 49.7, 62.4],
  ["back", "scapula_level", 5, 8],
  ["back", "pelvis_level", 5, 10],
  ["back", "rearfoot", 0, -5],
  ["back", "rearfoot", 12, 17],
  ["back", "potsi", 28.1, 40],
  ["bend", "bend_rotation", 4.9, 7],
  ["bend", "bend_rotation", -4.9, -7],
  ["bend", "rib_hump", 4.9, 7],
  ["neck_flexion", "neck_flexion", 36, 27],
  ["trunk_flexion", "trunk_flexion", 72, 54],
  ["shoulder_flexion-left", "shoulder_flexion", 144, 108],
  ["elbow_flexion-left", "elbow_flexion", 120, 90],
  ["hip_flexion-left", "hip_flexion", 100, 75],
  ["knee_flexion-left", "knee_flexion", 104, 78],
  ["knee_extension-left", "knee_extension", -5, -10],
  ["ankle_dorsiflexion-left", "ankle_dorsiflexion", 16, 12],
];

test.each(LIMITS)(
  "%s %s is normal up to %d and mild up to %d",
  (slotId, key, normalLimit, mildLimit) => {
    const { bands } = ALL_SLOTS.find(({ id }) => id === slotId).measures.find(
      (measure) => measure.key === key,
    );
    const step = Math.sign(mildLimit - normalLimit) * 0.1;
    const values = [normalLimit, mildLimit].flatMap((limit) => [limit - step, limit, limit + step]);
    const flags = values.map((value) => classifyValue(value, bands));
    expect(flags).toEqual(["normal", "normal", "mild", "mild", "mild", "marked"]);
  },
);

test.each([
  [2.9, "normal"],
  [3, "normal"],
  [3.1, "mild"],
  [-3, "normal"],
  [-3.1, "mild"],
  [7.9, "mild"],
  [8, "mild"],
  [8.1, "marked"],
])("a proportion %d percent from the golden ratio is %s", (deviationPercent, expectedFlag) => {
  const heightPx = 1618 * (1 + deviationPercent / 100);
  const photo = buildPhoto("front", {
    vertex: [0, 2000 - heightPx],
    navel: [0, 1000],
    floor: [0, 2000],
  });
  expect(evaluateMeasure(GOLDEN_RATIO, photo).flag).toBe(expectedFlag);
});

test("a value is rounded before it is flagged", () => {
  // atan(1190.5 / 1000) is 49.97°.
  const photo = buildPhoto("right", { C7: [0, 1190.5], tragus: [1000, 0] });
  expect(evaluateMeasure(CRANIOVERTEBRAL, photo)).toMatchObject({ value: 50, flag: "normal" });
});

test.each(Object.keys(TESTS))("no view of %s requires more than 12 landmarks", (testType) => {
  const oversizedSlots = listSlots([{ testType }]).filter(
    (slot) => slot.requiredLandmarks.length > 12,
  );
  expect(oversizedSlots.map(({ id }) => id)).toEqual([]);
});
