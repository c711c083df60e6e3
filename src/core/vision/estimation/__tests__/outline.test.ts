import sharp from "sharp";
import { openNodePixels } from "../../../../../test/support/node-pixels";
import { sampleBodyMask } from "../body-mask";
import { alignMirroredPair } from "../mirror-match";
import { createEdgeFinder } from "../outline";
import { findPeakIndex } from "../patch";
import { createMask, IMAGE_SIZE } from "./synthetic-body";

const RIGHTWARD = { x: 1, y: 0 };

/** A band from x = 90 to x = 110. */
const bodyMask = createMask(({ x }) => 10 - Math.abs(x - 100));

async function drawPicture(shapes) {
  const svg = `<svg width="256" height="256"><rect width="256" height="256" fill="#ddd"/>${shapes}</svg>`;
  return openNodePixels(await sharp(Buffer.from(svg)).png().toBuffer());
}

describe("sampleBodyMask", () => {
  test("interpolates between cells", () => {
    expect(sampleBodyMask(bodyMask, { x: 107.25, y: 30 })).toBeCloseTo(2.75);
  });

  test("follows the crop's rotation", () => {
    const turnedMask = { ...bodyMask, crop: { ...bodyMask.crop, rotationDeg: 90 } };
    expect(sampleBodyMask(turnedMask, { x: 30, y: 107.25 })).toBeCloseTo(2.75);
  });

  test("is background outside the crop", () => {
    expect(sampleBodyMask(bodyMask, { x: 100, y: 300 })).toBeLessThan(0);
  });
});

describe("the edge finder", () => {
  const findEdge = createEdgeFinder({ bodyMask, imageSize: IMAGE_SIZE }, 5);

  test.each([103, 118])("finds the edge from x = %d", (x) => {
    expect(findEdge({ x, y: 50 }, RIGHTWARD, 2).x).toBeCloseTo(110);
  });

  test("finds nothing beyond the tolerance", () => {
    expect(findEdge({ x: 122, y: 50 }, RIGHTWARD, 2)).toBeUndefined();
  });

  test("ignores an edge that faces the other way", () => {
    expect(findEdge({ x: 91, y: 50 }, RIGHTWARD, 2)).toBeUndefined();
  });

  test("ignores an edge where the picture ends", () => {
    const findCutEdge = createEdgeFinder({ bodyMask, imageSize: { width: 111, height: 256 } }, 5);
    expect(findCutEdge({ x: 108, y: 50 }, RIGHTWARD, 2)).toBeUndefined();
  });

  test.each([
    {
      name: "moves to a colour edge nearby",
      shapes: '<rect width="113" height="256" fill="#963"/>',
      expectedX: 113,
    },
    { name: "keeps the mask's edge on a flat picture", shapes: "", expectedX: 110 },
  ])("$name", async ({ shapes, expectedX }) => {
    const source = { bodyMask, imageSize: IMAGE_SIZE, pixels: await drawPicture(shapes) };
    expect(createEdgeFinder(source, 5)({ x: 108, y: 50 }, RIGHTWARD, 2).x).toBeCloseTo(
      expectedX,
      0,
    );
  });
});

describe("findPeakIndex", () => {
  test("returns the vertex of the parabola 9 − (index − 1.25)²", () => {
    expect(findPeakIndex([7.4375, 8.9375, 8.4375])).toBeCloseTo(1.25);
  });

  test("rejects a peak at the end of the range", () => {
    expect(findPeakIndex([1, 2, 3])).toBeUndefined();
  });
});

describe("alignMirroredPair", () => {
  const levelGuess = { left: { x: 160, y: 100 }, right: { x: 100, y: 100 } };
  const drawEye = (x, y) => `<circle cx="${x}" cy="${y}" r="6" fill="#210"/>`;

  test("recovers a tilt that the guess missed", async () => {
    const pixels = await drawPicture(drawEye(162, 103) + drawEye(102, 99));
    const { left, right } = alignMirroredPair(pixels, levelGuess, 10);
    expect(left.y - right.y).toBeCloseTo(4, 0);
  });

  test("gives no result when one eye is covered", async () => {
    expect(alignMirroredPair(await drawPicture(drawEye(160, 100)), levelGuess, 10)).toBeUndefined();
  });
});
