import * as fs from "@dr.pogodin/react-native-fs";
import { cache, files } from "../files/files.native";

jest.mock("@dr.pogodin/react-native-fs", () =>
  require("../../../../test/stand-ins/react-native-fs"),
);

beforeEach(() => fs.bytesByPath.clear());

test("bytes survive a write into a new directory", async () => {
  await files.write("subjects/1/photo.jpg", Uint8Array.of(0, 128, 255));
  expect([...(await files.readBytes("subjects/1/photo.jpg"))]).toEqual([0, 128, 255]);
});

test("a percent-encoded URI is moved", async () => {
  await fs.writeFile("/temporary/my photo.jpg", "photo");
  await files.moveFrom("file:///temporary/my%20photo.jpg", "subjects/photo.jpg");
  expect([...fs.bytesByPath.keys()]).toEqual(["/documents/aplomb/subjects/photo.jpg"]);
});

test("text is written in chunks", async () => {
  const writer = await cache.openTextWriter("exports/data.csv");
  await writer.write("é,");
  await writer.write("日");
  await writer.close();
  expect(await cache.readText("exports/data.csv")).toBe("é,日");
});

test("removing a missing file succeeds", async () => {
  await expect(files.remove("missing.jpg")).resolves.toBeUndefined();
});

test("clearing the cache also removes the pickers' copies", async () => {
  await cache.write("exports/report.pdf", "report");
  await fs.writeFile("/caches/rn_image_picker_lib_temp_1.mp4", "video");
  await fs.writeFile("/temporary/1.jpg", "photo");
  await cache.clear();
  expect([...fs.bytesByPath.keys()]).toEqual([]);
});

test("clearing the cache keeps the font copies that PDF exports read", async () => {
  await fs.writeFile("/caches/ExponentAsset-0a1b.ttf", "font");
  await cache.clear();
  expect([...fs.bytesByPath.keys()]).toEqual(["/caches/ExponentAsset-0a1b.ttf"]);
});
