import { createMemorySource } from "../../../dev/tools/memory-pixels";
import { createTensor, readCrop } from "../input-tensor";

/** Red, green in the first row; blue, white in the second. */
const FOUR_PIXELS = {
  width: 2,
  height: 2,
  data: new Uint8Array([255, 0, 0, 255, 0, 255, 0, 255, 0, 0, 255, 255, 255, 255, 255, 255]),
};

describe("createTensor", () => {
  test("drops alpha and scales channels from minValue to 1", () => {
    expect([...createTensor(FOUR_PIXELS, -1)]).toEqual([1, -1, -1, -1, 1, -1, -1, -1, 1, 1, 1, 1]);
  });

  test("mirrors each row without reordering channels", () => {
    expect([...createTensor(FOUR_PIXELS, 0, true)]).toEqual([0, 1, 0, 1, 0, 0, 1, 1, 1, 0, 0, 1]);
  });
});

describe("readCrop", () => {
  test("puts the picture's right column on top for a crop turned by 90°", () => {
    const crop = { center: { x: 1, y: 1 }, sidePx: 2, rotationDeg: 90 };
    const pixels = readCrop(createMemorySource(FOUR_PIXELS), crop, 2);
    expect([...createTensor(pixels, 0)]).toEqual([0, 1, 0, 1, 1, 1, 1, 0, 0, 0, 0, 1]);
  });
});
