/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import * as fs from "@dr.pogodin/react-native-fs";
import { ImageManipulator } from "expo-image-manipulator";
import sharp from "sharp";
import { toAbsolutePath } from "../../files/files.native";
import { transformPicture } from "../transform-picture.native";

jest.mock("@dr.pogodin/react-native-fs", () =>
  require("../../../../../test/stand-ins/react-native-fs"),
);
jest.mock("@shopify/react-native-skia", () => require("../../../../../test/stand-ins/skia"));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const SOURCE_SIZE = { width: 300, height: 400 };
const SOURCE_PATH = "/temporary/source";
const resize = jest.fn();

/** Stores a transparent source. As on Android, the manipulator saves it as a black JPEG. */
async function storeSource(sourceFormat) {
  const source = sharp({ create: { ...SOURCE_SIZE, channels: 4, background: "#00000000" } });
  await fs.writeFile(SOURCE_PATH, await source.clone().toFormat(sourceFormat).toBuffer());
  async function saveAsync({ format }) {
    await fs.writeFile("/caches/saved", await source.clone().toFormat(format).toBuffer());
    return { ...SOURCE_SIZE, uri: "file:///caches/saved" };
  }
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ ...SOURCE_SIZE, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
  return `file://${SOURCE_PATH}`;
}

beforeEach(() => {
  fs.bytesByPath.clear();
  resize.mockClear();
});

test.each(["png", "webp", "gif"])("a transparent %s becomes a white JPEG", async (sourceFormat) => {
  const { uri } = await transformPicture(await storeSource(sourceFormat), { maxSidePx: 400 });
  const image = sharp(fs.bytesByPath.get(toAbsolutePath(uri)));
  expect((await image.metadata()).format).toBe("jpeg");
  expect(new Set(await image.raw().toBuffer())).toEqual(new Set([255]));
});

test("flattening leaves no intermediate file", async () => {
  const { uri } = await transformPicture(await storeSource("png"), { maxSidePx: 400 });
  expect([...fs.bytesByPath.keys()]).toEqual([SOURCE_PATH, toAbsolutePath(uri)]);
});

test.each([
  [80, [200, 100, 80]],
  [1000, [400]],
])("a limit of %i px resizes to the heights %j", async (maxSidePx, expectedHeights) => {
  await transformPicture(await storeSource("jpeg"), { maxSidePx });
  expect(resize.mock.calls.map(([{ height }]) => height)).toEqual(expectedHeights);
});
