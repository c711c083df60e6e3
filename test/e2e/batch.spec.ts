import { exec } from "node:child_process";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { expect, test } from "@playwright/test";
import sharp from "sharp";
import { getDistance } from "../../src/core/measure/geometry";
import { findLandmark } from "../../src/core/measure/landmarks";
import { getSamplePath, readSampleTruth } from "../support/samples";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

test("the batch tool writes source pixels for a reduced picture, and an error for a bad file", async () => {
  const directory = test.info().outputPath();
  await mkdir(path.join(directory, "in"));
  await sharp(getSamplePath("front", "stickers"))
    .resize({ width: 3 * 1512, kernel: "nearest" })
    .toFile(path.join(directory, "in/large-front-stickers.jpg"));
  await writeFile(path.join(directory, "in/text-front-stickers.jpg"), "not a picture");

  await promisify(exec)(`npm --prefix "${ROOT_DIRECTORY}" run batch -- green in out`, {
    cwd: directory,
  });

  const readOutput = async (name) =>
    JSON.parse(await readFile(path.join(directory, `out/${name}-front-stickers.json`), "utf8"));
  const { x, y } = readSampleTruth("front", "stickers").stickers.navel;
  const navel = findLandmark((await readOutput("large")).landmarks, "navel");
  expect(getDistance(navel, { x: 3 * x, y: 3 * y })).toBeLessThan(1.5);
  expect(await readOutput("text")).toEqual({ error: expect.stringContaining("not a picture") });
});
