import fc from "fast-check";
import { buildPhoto } from "../../../../test/support/builders";
import { readSampleTruth } from "../../../../test/support/samples";
import { evaluateSlot } from "../session-results";
import { listSlots } from "../slots";
import { TESTS } from "../tests/catalog";

const STANDING_SLOTS = listSlots(Object.keys(TESTS).map((testType) => ({ testType })));
const MIRRORED_SIDES = { left: "right", right: "left" };

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

/** The sample person's landmarks, each displaced by up to 20 px. */
function createPhotoArbitrary(view) {
  const entries = Object.entries(readSampleTruth(view).landmarks).map(([key, { x, y }]) => [
    key,
    fc.tuple(createNumberArbitrary(x - 20, x + 20), createNumberArbitrary(y - 20, y + 20)),
  ]);
  return fc
    .record(Object.fromEntries(entries))
    .map((points) => buildPhoto(view, points, { cameraEnd: "head" }));
}

function mapLandmarks(photo, transform) {
  return {
    ...photo,
    landmarks: photo.landmarks.map((landmark) => ({ ...landmark, ...transform(landmark) })),
  };
}

describe.each(STANDING_SLOTS)("the $view view", (slot) => {
  const listValues = (photo) => evaluateSlot(slot, photo).map(({ value, flag }) => [value, flag]);
  const photos = createPhotoArbitrary(slot.view);

  test("has values for the sample person", () => {
    fc.assert(fc.property(photos, (photo) => listValues(photo).length > 0));
  });

  test("is unchanged when the picture is moved and scaled", () => {
    fc.assert(
      fc.property(
        photos,
        createNumberArbitrary(0.2, 5),
        createNumberArbitrary(-999, 999),
        (photo, scale, offset) => {
          const moved = mapLandmarks(photo, ({ x, y }) => ({
            x: x * scale + offset,
            y: y * scale - offset,
          }));
          expect(listValues(moved)).toEqual(listValues(photo));
        },
      ),
    );
  });

  test("is unchanged when the picture is rolled with its plumb line", () => {
    fc.assert(
      fc.property(photos, fc.integer({ min: -45, max: 45 }), (photo, rollDeg) => {
        const cos = Math.cos((rollDeg * Math.PI) / 180);
        const sin = Math.sin((rollDeg * Math.PI) / 180);
        const rolled = mapLandmarks(photo, ({ x, y }) => ({
          x: x * cos - y * sin,
          y: x * sin + y * cos,
        }));
        expect(listValues({ ...rolled, rollDeg })).toEqual(listValues(photo));
      }),
    );
  });

  test("swaps only the sides when the picture is mirrored", () => {
    fc.assert(
      fc.property(photos, (photo) => {
        const mirrored = mapLandmarks(photo, ({ key, x }) => ({
          x: -x,
          key: key.replace(/_[LR]$/, (suffix) => (suffix === "_L" ? "_R" : "_L")),
        }));
        const mirroredResults = evaluateSlot(slot, {
          ...mirrored,
          view: MIRRORED_SIDES[slot.view] ?? slot.view,
        });
        for (const { measure, value, flag } of evaluateSlot(slot, photo)) {
          const counterpart = mirroredResults.find(
            (result) =>
              result.measure.key === measure.key &&
              result.measure.side === MIRRORED_SIDES[measure.side],
          );
          expect(counterpart).toMatchObject({
            value: measure.positiveSide ? 0 - value : value,
            flag,
          });
        }
      }),
    );
  });
});
