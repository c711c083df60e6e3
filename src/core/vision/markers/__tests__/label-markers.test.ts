import fc from "fast-check";
import { getMarkerPicture, MARKER_PICTURES } from "../../../../../test/support/marker-pictures";
import { getDistance, getMidpoint, rotatePoint } from "../../../measure/geometry";
import { VIEW_STICKERS } from "../../../measure/landmark-catalog";
import { findLandmark } from "../../../measure/landmarks";
import { labelMarkers } from "../label-markers";
import { MARKER_SITES } from "../marker-sites";

/** Ideal markers, each with its `trueKey`, and ideal estimates, all moved by `movePoint`. */
function buildScene(name, movePoint = ({ x, y }) => ({ x, y }), scale = 1) {
  const { truth } = getMarkerPicture(name);
  const markers = Object.entries(truth.stickers).map(([trueKey, sticker]) => ({
    ...movePoint(sticker),
    trueKey,
    radiusPx: (sticker.shape === "ball" ? 0.8 : 0.95) * truth.pxPerCm * scale,
    greenness: 140,
    isBall: sticker.shape === "ball",
  }));
  const estimates = Object.entries(truth.landmarks).map(([key, point]) => ({
    ...movePoint(point),
    key,
  }));
  const { view } = truth;
  return { markers, estimates, view, cameraEnd: "head", expectedKeys: VIEW_STICKERS[view] };
}

const labelScene = (scene) => labelMarkers(scene.markers, scene);
const listLabels = (scene) => labelScene(scene).markers.map(({ key }) => key);
const listTrueKeys = (scene) => scene.markers.map(({ trueKey }) => trueKey);
const getMarker = (scene, key) => scene.markers.find(({ trueKey }) => trueKey === key);

const pictureName = fc.constantFrom(...MARKER_PICTURES.map(({ name }) => name));

test.each(Object.keys(VIEW_STICKERS))("the %s layout has a site for each sticker", (view) => {
  expect(MARKER_SITES[view].map(({ key }) => key)).toEqual(VIEW_STICKERS[view]);
});

test("labels every marker when each estimate is up to 2 cm off", () => {
  const offsetsPx = fc.infiniteStream(fc.integer({ min: -13, max: 13 }));
  fc.assert(
    fc.property(pictureName, offsetsPx, (name, offsets) => {
      const scene = buildScene(name);
      for (const estimate of scene.estimates) {
        estimate.x += offsets.next().value;
        estimate.y += offsets.next().value;
      }
      expect(listLabels(scene)).toEqual(listTrueKeys(scene));
    }),
  );
});

test("labels by layout alone at any size and a moderate roll", () => {
  const scales = fc.constantFrom(0.4, 1, 2.5);
  fc.assert(
    fc.property(pictureName, scales, fc.integer({ min: -12, max: 12 }), (name, scale, rollDeg) => {
      const movePoint = ({ x, y }) => rotatePoint({ x: x * scale, y: y * scale }, rollDeg);
      const scene = { ...buildScene(name, movePoint, scale), estimates: [] };
      expect(listLabels(scene)).toEqual(listTrueKeys(scene));
    }),
    { numRuns: 30 },
  );
});

test("never mislabels, whichever markers are missing", () => {
  fc.assert(
    fc.property(pictureName, fc.infiniteStream(fc.boolean()), (name, choices) => {
      const scene = buildScene(name);
      scene.markers = scene.markers.filter(() => choices.next().value);
      const trueKeys = listTrueKeys(scene);
      expect(listLabels(scene).map((key, index) => key ?? trueKeys[index])).toEqual(trueKeys);
    }),
  );
});

test("leaves a marker midway between two landmarks unmatched", () => {
  const scene = buildScene("left");
  const [lumbar, psis] = ["lumbar_apex", "psis"].map((key) => getMarker(scene, key));
  expect(listLabels({ ...scene, markers: [{ ...psis, ...getMidpoint(lumbar, psis) }] })).toEqual([
    undefined,
  ]);
});

test("leaves two markers that compete for one landmark unmatched", () => {
  const scene = buildScene("front");
  const navel = getMarker(scene, "navel");
  const markers = [-20, 25].map((offset) => ({ ...navel, y: navel.y + offset }));
  expect(listLabels({ ...scene, markers })).toEqual([undefined, undefined]);
});

test("labels two spine markers 2 cm apart by their order", () => {
  const scene = buildScene("left");
  const psis = getMarker(scene, "psis");
  Object.assign(getMarker(scene, "lumbar_apex"), { x: psis.x, y: psis.y - 19 });
  expect(listLabels(scene)).toEqual(listTrueKeys(scene));
});

test("labels the last marker although its estimate is 12 cm off", () => {
  const scene = buildScene("back");
  findLandmark(scene.estimates, "calf_R").x += 123;
  expect(listLabels(scene)).toEqual(listTrueKeys(scene));
});

test("does not mislabel when the shoulder estimates are a row too high", () => {
  const scene = buildScene("back");
  for (const key of ["acromion_L", "acromion_R", "scapula_L", "scapula_R"]) {
    findLandmark(scene.estimates, key).y -= 130;
  }
  findLandmark(scene.estimates, "scapula_R").x += 60;
  const calf = getMarker(scene, "calf_L");
  scene.markers.push({ ...calf, y: calf.y - 300, trueKey: undefined });
  const trueKeys = listTrueKeys(scene);
  expect(listLabels(scene).map((key, index) => key ?? trueKeys[index])).toEqual(trueKeys);
});

test("leaves an extra marker unmatched", () => {
  const scene = buildScene("front");
  const knee = getMarker(scene, "knee_L");
  scene.markers.push({ ...knee, y: knee.y - 120, trueKey: undefined });
  expect(listLabels(scene)).toEqual(listTrueKeys(scene));
});

test("labels the view's markers that the test does not use", () => {
  const scene = { ...buildScene("front"), expectedKeys: ["navel"] };
  expect(listLabels(scene)).toEqual(listTrueKeys(scene));
});

test("does not force the layout of another view on markers", () => {
  const scene = { ...buildScene("back"), markers: buildScene("front").markers, estimates: [] };
  expect(labelScene(scene).landmarks).toEqual([]);
});

test("swaps the sides of a bend that is seen from behind", () => {
  const scene = { ...buildScene("bend"), cameraEnd: "behind", estimates: [] };
  expect(listTrueKeys(scene)).toEqual(["acromion_L", "acromion_R"]);
  expect(listLabels(scene)).toEqual(["acromion_R", "acromion_L"]);
});

test.each([
  ["left", 0],
  ["right", 0],
  ["right", 80],
])("measures the C7 ball at the skin in the %s view, with the trunk at %d°", (name, leanDeg) => {
  const scene = buildScene(name, (point) => rotatePoint(point, leanDeg));
  const skinPoint = findLandmark(scene.estimates, "C7");
  expect(getDistance(getMarker(scene, "C7"), skinPoint)).toBeGreaterThan(7);
  expect(getDistance(findLandmark(labelScene(scene).landmarks, "C7"), skinPoint)).toBeLessThan(2.5);
});

test("measures a flat sticker at its centre", () => {
  const scene = buildScene("front");
  const sticker = Object.assign(getMarker(scene, "acromion_L"), { isBall: false });
  expect(findLandmark(labelScene(scene).landmarks, "acromion_L")).toEqual({
    key: "acromion_L",
    x: sticker.x,
    y: sticker.y,
    source: "green",
    confirmed: true,
  });
});
