import { CRANIOVERTEBRAL } from "../../measure/measures/sagittal";
import { drawScale, listScaleTicks } from "../scale-shapes";

const COLORS = { normalBand: "green", mildBand: "amber", markedBand: "red", cursor: "black" };

/** The scale runs from 30° at x = 10 to 70° at x = 410. */
function findElements(value, color) {
  const { elements } = drawScale({ measure: CRANIOVERTEBRAL, value }, 420, COLORS);
  return elements.filter((element) => element.color === color);
}

test.each([
  [
    [-12, 12],
    [-10, -5, 0, 5, 10],
  ],
  [
    [-3, 3],
    [-3, -2, -1, 0, 1, 2, 3],
  ],
  [
    [0, 200],
    [0, 50, 100, 150, 200],
  ],
])("the ticks of %j are %j", (range, expectedTicks) => {
  expect(listScaleTicks(range)).toEqual(expectedTicks);
});

test("the tick labels have the unit", () => {
  const { elements } = drawScale({ measure: CRANIOVERTEBRAL, value: 44 }, 420, COLORS);
  expect(elements).toContainEqual(expect.objectContaining({ text: "50°" }));
});

test("the cursor is centred on the value", () => {
  const [cursor] = findElements(44, "black");
  expect(cursor.x + cursor.w / 2).toBeCloseTo(150);
});

test("an open-ended band stops at the end of the scale", () => {
  expect(findElements(44, "green")).toMatchObject([{ x: 210, w: 200 }]);
});

test.each([
  [5, 10, 1],
  [95, 410, 419],
])(
  "the off-scale value %i has its cursor at x = %i and an arrow tip at x = %i",
  (value, cursorX, tipX) => {
    const [cursor, arrow] = findElements(value, "black");
    expect([cursor.x + cursor.w / 2, arrow.points[1].x]).toEqual([cursorX, tipX]);
  },
);
