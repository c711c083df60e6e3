import { readFileSync } from "node:fs";
import { repeatVideo } from "../../dev/tools/repeat-video";
import { importFile } from "./support/actions";
import { expect, test } from "./support/test";
import {
  getChart,
  getVideoFixturePath,
  importVideo,
  openVideoCapture,
  readLiveAngle,
  readSampleClip,
  readStatistic,
  runAnalysis,
  toVideoPayload,
} from "./support/video";

const SQUAT = readSampleClip("squat");

/** By the law of cosines. */
function getKneeFlexion({ trochanter, knee, malleolus }) {
  const getLength = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
  const [thigh, shank] = [getLength(trochanter, knee), getLength(knee, malleolus)];
  const cosine =
    (thigh ** 2 + shank ** 2 - getLength(trochanter, malleolus) ** 2) / (2 * thigh * shank);
  return 180 - (Math.acos(cosine) * 180) / Math.PI;
}

// Both hold the first second of the squat. The second lacks its frames 1, 2, 6, 9, 11, 16, 21, 23 and 26.
for (const [fileName, sourceIndex] of [
  ["sideways.mov", 20],
  ["variable-rate-vp9.webm", 29],
]) {
  test(`${fileName} gives the true time and knee angle`, async ({ page }) => {
    await importVideo(page, getVideoFixturePath(fileName));
    await page.getByRole("radio", { name: "30 fps" }).click();
    await runAnalysis(page);
    await getChart(page).press("PageUp");
    await getChart(page).press("PageUp");
    const { tMs, stickers } = SQUAT.frames[sourceIndex];
    await expect(page.getByText(`${(tMs / 1000).toFixed(2)} s · frame 21`)).toBeVisible();
    expect(await readLiveAngle(page, "Knee flexion")).toBeCloseTo(getKneeFlexion(stickers), 0);
  });
}

test("a truncated file keeps the frames that can be read, and says so", async ({ page }) => {
  await importVideo(page, toVideoPayload(readFileSync(SQUAT.path).subarray(0, 230_000)));
  await runAnalysis(page);
  await expect(page.getByRole("alert")).toContainText("cut short");
  expect(await readStatistic(page, "Knee flexion", "Repetitions")).toBe(1);
});

test("a 65 s video is told the limit, and is analysed once trimmed to it", async ({ page }) => {
  await importVideo(page, toVideoPayload(await repeatVideo(readFileSync(SQUAT.path), 13)));
  await expect(page.getByText("This video lasts 65 s, and the limit is 60 s")).toBeVisible();
  await page.getByRole("slider", { name: "End" }).press("End");
  await expect(page.getByRole("slider", { name: "Start" })).toHaveAttribute(
    "aria-valuetext",
    "5.0 s",
  );
  await runAnalysis(page);
  expect(await readStatistic(page, "Knee flexion", "Repetitions")).toBe(24);
});

test("a file that cannot be analysed gets a message that names the cause", async ({ page }) => {
  await openVideoCapture(page);
  for (const [file, message] of [
    [getVideoFixturePath("prores.mov"), "saved in ProRes"],
    [getVideoFixturePath("audio-only.mp4"), "has no picture"],
    [toVideoPayload("text"), "is not a video"],
  ]) {
    await importFile(page, file);
    await expect(page.getByText(message)).toBeVisible();
  }
});
