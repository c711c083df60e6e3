/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import sharp from "sharp";
import { cache } from "../../files/files.native";
import { openPixels } from "../skia-images.native";

jest.mock("@dr.pogodin/react-native-fs", () =>
  require("../../../../../test/stand-ins/react-native-fs"),
);
jest.mock("@shopify/react-native-skia", () => require("../../../../../test/stand-ins/skia"));

const SIDE_PX = 64;

async function openGreyImage(getGreyOfColumn) {
  const data = Buffer.alloc(SIDE_PX ** 2).map((_, index) => getGreyOfColumn(index % SIDE_PX));
  const raw = { width: SIDE_PX, height: SIDE_PX, channels: 1 };
  await cache.write("image.png", await sharp(data, { raw }).png().toBuffer());
  return openPixels(await cache.getUri("image.png"));
}

const listRedValues = ({ data }) => [...data].filter((_, offset) => offset % 4 === 0);

test("smooth downscaling averages every source pixel", async () => {
  const source = await openGreyImage((column) => (column % 8 === 0 ? 240 : 0));
  const [red] = listRedValues(source.read({ x: 16, y: 16, w: 16, h: 16 }, { width: 1, height: 1 }));
  expect(Math.abs(red - 240 / 8)).toBeLessThanOrEqual(1);
});

test("nearest downscaling takes the centre pixel of each cell", async () => {
  const source = await openGreyImage((column) => column);
  const pixels = source.read({ x: 10, y: 0, w: 9, h: 3 }, { width: 3, height: 1 }, "nearest");
  expect(listRedValues(pixels)).toEqual([11, 14, 17]);
});

test("pixels outside the picture are zero", async () => {
  const source = await openGreyImage((column) => 100 + column);
  expect(listRedValues(source.read({ x: -2, y: 0, w: 4, h: 1 }))).toEqual([0, 0, 100, 101]);
});
