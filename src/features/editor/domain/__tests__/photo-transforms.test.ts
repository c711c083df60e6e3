import fc from "fast-check";
import { produce } from "immer";
import { buildPhoto, buildSession } from "../../../../../test/support/builders";
import { readSampleTruth } from "../../../../../test/support/samples";
import { decideMasks } from "../../../../core/measure/masks";
import { evaluateSlot } from "../../../../core/measure/session-results";
import { findSlot, listSlots } from "../../../../core/measure/slots";
import { cropGeometry, flipGeometry } from "../photo-transforms";

const FRONT_SLOT = findSlot(buildSession("view_analysis").steps, "front");
const FRONT_POINTS = readSampleTruth("front").landmarks;

const ANNOTATIONS = {
  rollDeg: 2,
  plumbPoint: { x: 700, y: 900 },
  markers: [{ x: 600, y: 500, radiusPx: 9, base: { x: 610, y: 500 } }],
  calibration: { a: { x: 400, y: 300 }, b: { x: 400, y: 500 }, lengthCm: 20 },
  rulers: [{ id: "ruler", a: { x: 500, y: 600 }, b: { x: 600, y: 600 } }],
  faceRects: [{ x: 600, y: 150, w: 200, h: 240 }],
  maskRects: [{ x: 500, y: 120, w: 300, h: 300 }],
};

const cropPhoto = (photo, crop) => produce(photo, (draft) => cropGeometry(draft, crop));
const flipPhoto = (photo, slot = FRONT_SLOT) =>
  produce(photo, (draft) => flipGeometry(draft, slot));

function getValues(photo) {
  const results = evaluateSlot(FRONT_SLOT, photo);
  return Object.fromEntries(
    results.map(({ measure, value }) => [[measure.name, measure.side].join(" ").trim(), value]),
  );
}

test("a crop shifts every annotation", () => {
  const photo = buildPhoto("front", { navel: [750, 800] }, ANNOTATIONS);
  expect(cropPhoto(photo, { x: 300, y: 100, w: 900, h: 1800 })).toMatchObject({
    landmarks: [{ key: "navel", x: 450, y: 700 }],
    rollDeg: 2,
    plumbPoint: { x: 400, y: 800 },
    markers: [{ x: 300, y: 400, base: { x: 310, y: 400 } }],
    calibration: { a: { x: 100, y: 200 }, b: { x: 100, y: 400 }, lengthCm: 20 },
    rulers: [{ a: { x: 200, y: 500 }, b: { x: 300, y: 500 } }],
    faceRects: [{ x: 300, y: 50, w: 200, h: 240 }],
    maskRects: [{ x: 200, y: 20, w: 300, h: 300 }],
  });
});

test("a crop around the body changes no measure", () => {
  fc.assert(
    fc.property(fc.nat(500), fc.nat(150), fc.integer({ min: -10, max: 10 }), (x, y, rollDeg) => {
      const photo = buildPhoto("front", FRONT_POINTS, { rollDeg });
      expect(getValues(cropPhoto(photo, { x, y, w: 1000, h: 1850 }))).toEqual(getValues(photo));
    }),
  );
});

test("a crop through the face drops the eyes but keeps the chin masked", () => {
  const photo = buildPhoto("front", { eye_L: [781, 265], eye_R: [719, 265] });
  const cropped = cropPhoto(photo, { x: 0, y: 300, w: 1512, h: 1700 });
  expect(cropped.landmarks).toEqual([]);
  expect(decideMasks(cropped)).toEqual(
    decideMasks(photo).map((rect) => ({ ...rect, y: rect.y - 300 })),
  );
});

test("a flip mirrors every annotation", () => {
  expect(flipPhoto(buildPhoto("front", { eye_L: [800, 260] }, ANNOTATIONS))).toMatchObject({
    landmarks: [{ key: "eye_R", x: 712, y: 260 }],
    rollDeg: -2,
    plumbPoint: { x: 812, y: 900 },
    markers: [{ x: 912, y: 500, base: { x: 902, y: 500 } }],
    calibration: { a: { x: 1112, y: 300 }, b: { x: 1112, y: 500 } },
    rulers: [{ a: { x: 1012, y: 600 }, b: { x: 912, y: 600 } }],
    faceRects: [{ x: 712, y: 150, w: 200, h: 240 }],
    maskRects: [{ x: 712, y: 120, w: 300, h: 300 }],
  });
});

test("a flip swaps only the sides of the measures", () => {
  fc.assert(
    fc.property(fc.integer({ min: -10, max: 10 }), (rollDeg) => {
      const photo = buildPhoto("front", FRONT_POINTS, { rollDeg });
      const before = getValues(photo);
      const after = getValues(flipPhoto(photo));
      expect(after["Shoulder level"]).toBeCloseTo(-before["Shoulder level"]);
      expect(after["Knee alignment left"]).toBeCloseTo(before["Knee alignment right"]);
    }),
  );
});

test("a flip keeps the keys of a pair that was marked by its true sides", () => {
  const mirroredPhoto = buildPhoto("front", { acromion_L: [500, 480], acromion_R: [900, 490] });
  expect(flipPhoto(mirroredPhoto).landmarks).toMatchObject([
    { key: "acromion_L", x: 1012 },
    { key: "acromion_R", x: 612 },
  ]);
});

test("a flip keeps the keys of the one limb that a movement measures", () => {
  const step = {
    testType: "range_of_motion",
    motionKeys: ["shoulder_frontal"],
    sides: ["right"],
  };
  const [slot] = listSlots([step]);
  const photo = buildPhoto("front", {
    elbow_R: [1200, 300],
    asis_L: [880, 900],
    asis_R: [640, 900],
  });
  expect(flipPhoto(photo, slot).landmarks.map(({ key }) => key)).toEqual([
    "elbow_R",
    "asis_R",
    "asis_L",
  ]);
});
