import { buildPhoto } from "../../../../../test/support/builders";
import { readSampleTruth } from "../../../../../test/support/samples";
import { estimateHeightLine } from "../height-line";

test("the line drops from the top of the head to the level of the floor", () => {
  const photo = buildPhoto("front", { vertex: [700, 100], floor: [760, 1900] });
  expect(estimateHeightLine(photo)).toEqual({ a: { x: 700, y: 100 }, b: { x: 700, y: 1900 } });
});

test.each(["front", "back", "left", "right"])(
  "without those two landmarks, the %s line is within 3%% of the true stature",
  (view) => {
    const { vertex, floor, ...otherPoints } = readSampleTruth(view).landmarks;
    const { a, b } = estimateHeightLine(buildPhoto(view, otherPoints));
    expect(Math.abs((b.y - a.y) / (floor.y - vertex.y) - 1)).toBeLessThan(0.03);
  },
);

test("head and shoulder landmarks alone give no line", () => {
  const { eye_L, eye_R, acromion_L, acromion_R } = readSampleTruth("front").landmarks;
  expect(
    estimateHeightLine(buildPhoto("front", { eye_L, eye_R, acromion_L, acromion_R })),
  ).toBeUndefined();
});

test("a photo that cuts off the feet gives no line", () => {
  const photo = buildPhoto("front", { vertex: [750, 100], hip_L: [850, 1500], hip_R: [650, 1500] });
  expect(estimateHeightLine(photo)).toBeUndefined();
});
