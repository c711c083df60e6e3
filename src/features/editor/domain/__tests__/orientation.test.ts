import { produce } from "immer";
import { buildPhoto } from "../../../../../test/support/builders";
import { readSampleTruth } from "../../../../../test/support/samples";
import { isFacingReversed, listSwappedPairs } from "../../../../core/measure/side-warnings";
import { findSlot } from "../../../../core/measure/slots";
import { canDismissSideWarnings, getEdgeLabels, switchCameraEnd } from "../orientation";

const getSlot = (view) => findSlot([{ testType: "view_analysis" }, { testType: "bend" }], view);

test.each(["front", "back", "left", "right"])("the true %s landmarks raise no warning", (view) => {
  const photo = buildPhoto(view, readSampleTruth(view).landmarks);
  expect(listSwappedPairs(photo, getSlot(view))).toEqual([]);
  expect(isFacingReversed(photo, getSlot(view))).toBe(false);
});

test("only complete, reversed pairs count as swapped", () => {
  const photo = buildPhoto("front", {
    eye_L: [780, 260],
    eye_R: [720, 260],
    acromion_L: [560, 480],
    acromion_R: [930, 480],
    knee_L: [600, 1300],
  });
  expect(listSwappedPairs(photo, getSlot("front"))).toEqual(["acromion"]);
});

test("a left side photo in the right side slot faces the wrong way", () => {
  const photo = buildPhoto("right", readSampleTruth("left").landmarks);
  expect(isFacingReversed(photo, getSlot("right"))).toBe(true);
});

test.each([
  ["as labelled", { acromion_L: [500, 800], acromion_R: [900, 820] }],
  ["by their true sides", { acromion_R: [500, 800], acromion_L: [900, 820] }],
])("moving the camera to the head corrects shoulders placed %s", (_, points) => {
  const photo = produce(buildPhoto("bend", points), (draft) =>
    switchCameraEnd(draft, getSlot("bend")),
  );
  expect(photo).toMatchObject({
    cameraEnd: "head",
    landmarks: [
      { key: "acromion_R", x: 500 },
      { key: "acromion_L", x: 900 },
    ],
  });
});

test.each([
  [{ view: "front" }, ["R", "L"]],
  [{ view: "back" }, ["L", "R"]],
  [{ view: "right" }, ["Back", "Front"]],
  [{ view: "left" }, ["Front", "Back"]],
  [{ view: "bend", cameraEnd: "behind" }, ["L", "R"]],
  [{ view: "bend", cameraEnd: "head" }, ["R", "L"]],
])("the edges of %j are labelled %j", (orientation, expectedLabels) => {
  expect(getEdgeLabels(orientation)).toEqual(expectedLabels);
});

describe("dismissing a warning", () => {
  const angle = { id: "a", label: "Hip", p1: "acromion", vertex: "trochanter", p2: "knee" };
  const survey = { testType: "survey", survey: { view: "right", angles: [angle] } };
  const neckMotion = { testType: "range_of_motion", motionKeys: ["neck_sagittal"] };
  const kneeMotion = { testType: "range_of_motion", motionKeys: ["knee_sagittal"] };
  const fourViews = { testType: "view_analysis" };

  test.each([
    ["crossed ankles", true, fourViews, "front", ["ankle"]],
    ["swapped shoulders", false, fourViews, "front", ["acromion", "ankle"]],
    ["a standing view that faces the other way", false, fourViews, "right", ["facing"]],
    ["the start of a movement", false, neckMotion, "neck_sagittal-neutral", ["facing"]],
    ["a knee that bends forward", false, kneeMotion, "knee_flexion-right", ["facing"]],
    ["a survey", true, survey, "right", ["facing"]],
  ])("about %s is allowed: %s", (_, expected, step, slotId, warnings) => {
    expect(canDismissSideWarnings(findSlot([step], slotId), warnings)).toBe(expected);
  });
});
