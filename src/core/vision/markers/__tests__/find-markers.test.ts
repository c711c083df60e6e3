import fc from "fast-check";
import sharp from "sharp";
import { createMemorySource, decodePixels } from "../../../../../dev/tools/memory-pixels";
import { MARKER_PICTURES } from "../../../../../test/support/marker-pictures";
import { getDistance } from "../../../measure/geometry";
import { findMarkers } from "../find-markers";

const MARKER_GREEN = "#32be30";
const MAT_GREEN = "#32874b";

async function renderScene(shapes, width = 900, height = 1200) {
  const svg = `<svg width="${width}" height="${height}" fill="${MARKER_GREEN}">
    <rect width="100%" height="100%" fill="#dcaa8c"/>${shapes}</svg>`;
  return createMemorySource(await decodePixels(sharp(Buffer.from(svg))));
}

test.each(MARKER_PICTURES)("finds exactly the markers of $name", async ({ filePath, truth }) => {
  const markers = findMarkers(createMemorySource(await decodePixels(filePath)));
  const stickers = Object.values(truth.stickers);
  expect(markers).toHaveLength(stickers.length);
  for (const sticker of stickers) {
    const marker = markers.find((candidate) => getDistance(candidate, sticker) < 1.5);
    expect(marker?.isBall).toBe(sticker.shape === "ball");
  }
});

test("measures a disc's centre to a fraction of a pixel", async () => {
  const createTenthsArbitrary = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
  await fc.assert(
    fc.asyncProperty(
      createTenthsArbitrary(30, 870),
      createTenthsArbitrary(30, 1170),
      createTenthsArbitrary(5, 25),
      async (x, y, radius) => {
        const markers = findMarkers(
          await renderScene(`<circle cx="${x}" cy="${y}" r="${radius}"/>`),
        );
        expect(markers).toHaveLength(1);
        expect(getDistance(markers[0], { x, y })).toBeLessThan(0.3);
        expect(Math.abs(markers[0].radiusPx - radius)).toBeLessThan(0.3);
      },
    ),
    { numRuns: 20 },
  );
});

test.each([
  ["a mat", '<rect x="100" y="900" width="700" height="200"/>'],
  ["a strap", '<rect x="400" y="400" width="8" height="50"/>'],
  ["a triangle", '<path d="M400 400h40l-20 36z"/>'],
  [
    "a ring",
    `<circle cx="400" cy="400" r="16" fill="none" stroke="${MARKER_GREEN}" stroke-width="5"/>`,
  ],
  ["a gym ball", '<circle cx="400" cy="400" r="120"/>'],
  ["a speck", '<rect x="400" y="400" width="3" height="3"/>'],
  ["a turquoise disc", '<circle cx="400" cy="400" r="10" fill="#20c0b0"/>'],
])("%s is not a marker", async (_name, shape) => {
  expect(findMarkers(await renderScene(shape))).toEqual([]);
});

test.each([
  [
    "on a duller green shirt",
    `<rect x="200" y="200" width="400" height="400" fill="${MAT_GREEN}"/>`,
    "",
  ],
  ["that touches a mat", `<rect y="405" width="900" height="300" fill="${MAT_GREEN}"/>`, ""],
  ["with a white highlight", "", '<circle cx="397" cy="397" r="3" fill="white"/>'],
])("finds the centre of a marker %s", async (_name, behind, inFront) => {
  const markers = findMarkers(
    await renderScene(`${behind}<circle cx="400" cy="400" r="10"/>${inFront}`),
  );
  expect(markers).toMatchObject([{ x: expect.closeTo(400, 0), y: expect.closeTo(400, 0) }]);
});

test("reads under a megabyte of a 12 MP picture", async () => {
  const source = await renderScene('<circle cx="1500" cy="2000" r="8"/>', 3024, 4032);
  const readSpy = jest.spyOn(source, "read");
  expect(findMarkers(source)).toHaveLength(1);
  const byteCount = readSpy.mock.results.reduce((sum, { value }) => sum + value.data.length, 0);
  expect(byteCount).toBeLessThan(1e6);
});
