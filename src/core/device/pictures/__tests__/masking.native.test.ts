/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import sharp from "sharp";
import { buildPhoto } from "../../../../../test/support/builders";
import { files } from "../../files/files.native";
import { renderMaskedPicture } from "../masked-picture";
import { pictures } from "../pictures.native";

jest.mock("@dr.pogodin/react-native-fs", () =>
  require("../../../../../test/stand-ins/react-native-fs"),
);
jest.mock("@shopify/react-native-skia", () => require("../../../../../test/stand-ins/skia"));
jest.mock("expo-image-manipulator", () => ({}));

const FACE_RECT = { x: 100, y: 60, w: 80, h: 120 };
const PHOTO = buildPhoto(
  "front",
  {},
  { uri: "photo.jpg", widthPx: 300, heightPx: 400, faceRects: [FACE_RECT] },
);

/** A white photo with GPS tags, whose face is a red rectangle. */
beforeAll(async () => {
  const createRect = (width, height, background) => ({
    create: { width, height, channels: 3, background },
  });
  const bytes = await sharp(createRect(300, 400, "white"))
    .composite([
      { input: createRect(FACE_RECT.w, FACE_RECT.h, "red"), left: FACE_RECT.x, top: FACE_RECT.y },
    ])
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg({ chromaSubsampling: "4:4:4" })
    .toBuffer();
  await files.write(PHOTO.uri, bytes);
});

async function exportPhoto(overrides = {}, maxSidePx = 400) {
  const { bytes } = await renderMaskedPicture(
    { files, pictures },
    { ...PHOTO, ...overrides },
    maxSidePx,
  );
  return sharp(Buffer.from(bytes));
}

async function countPixels(image, predicate) {
  const data = await image.removeAlpha().raw().toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 3) {
    if (predicate(data[offset], data[offset + 1])) pixelCount++;
  }
  return pixelCount;
}

const isFace = (red, green) => red > 180 && green < 80;
const isMask = (red, green) => red < 80 && green < 80;

test.each([400, 133])("no face pixel remains in an export of %i px", async (maxSidePx) => {
  expect(await countPixels(await exportPhoto({}, maxSidePx), isFace)).toBe(0);
});

test("the mask covers its scaled rectangle and nothing else", async () => {
  expect(await countPixels(await exportPhoto({}, 200), isMask)).toBe(40 * 60);
});

test("a mask that crosses the edge of the photo is painted up to that edge", async () => {
  const image = await exportPhoto({ maskRects: [{ x: -50, y: -50, w: 80, h: 70 }] });
  expect(await countPixels(image, isMask)).toBe(30 * 20);
});

test("the face shows when the mask is switched off", async () => {
  const image = await exportPhoto({ maskEnabled: false });
  expect(await countPixels(image, isFace)).toBeGreaterThan(0.9 * FACE_RECT.w * FACE_RECT.h);
});

test("an export has no EXIF data", async () => {
  expect((await (await exportPhoto()).metadata()).exif).toBeUndefined();
});

test("a photo with undecided masks is refused", async () => {
  await expect(exportPhoto({ faceRects: [] })).rejects.toThrow("undecided");
});
