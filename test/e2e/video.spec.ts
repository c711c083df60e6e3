import AxeBuilder from "@axe-core/playwright";
import { buildSession, storeSubject } from "../support/builders";
import { buildFrames, buildVideo, poseSquat } from "../support/video-scenes";
import {
  addSubject,
  getButton,
  getVisibleText,
  launchAndAccept,
  pressButton,
} from "./support/actions";
import { seedStorage } from "./support/browser-storage";
import { downloadFiles, measureMaskCoverage, readPdf } from "./support/downloads";
import { tapImagePoint } from "./support/editor";
import { expect, test } from "./support/test";
import {
  createResultVideo,
  decodeVideo,
  getChart,
  getVideoFixturePath,
  importVideo,
  openVideoCapture,
  readLiveAngle,
  readSampleClip,
  readStatistic,
  runAnalysis,
} from "./support/video";

const MASK_RGB = [0x1f, 0x29, 0x37];

/** The forehead, eye, nose, mouth and chin, in centimetres forward of and below the ear. */
const FACE_OFFSETS_CM = [
  [8, -7],
  [7, -3],
  [10, 1],
  [8, 5],
  [7, 9],
];

const isMaskColor = (rgb) =>
  MASK_RGB.every((value, channel) => Math.abs(rgb[channel] - value) < 16);

async function expectNoAxeViolations(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test("acceptance 7: a free user who taps Video analysis sees the paywall", async ({ page }) => {
  await launchAndAccept(page);
  await addSubject(page);
  await page.getByRole("radio", { name: /^Video analysis/ }).click();
  await expect(getButton(page, "Restore purchases")).toBeVisible();
});

test("a video goes from import through a correction to a masked MP4 and PDF", async ({ page }) => {
  const { path, frames, pxPerCm, widthPx, heightPx } = readSampleClip("hand-over-hip");
  await importVideo(page, path);
  await expect(getButton(page, "Analyse")).toBeEnabled();
  await expectNoAxeViolations(page);
  await runAnalysis(page);

  // The hand hides the hip marker in frames 48 to 72, of which every third is sampled.
  await expect(page.getByText("A point is lost in 9 of 40 frames")).toBeVisible();
  await pressButton(page, "Next lost");
  await expect(getChart(page)).toHaveAttribute("aria-valuetext", /^1\.60 s/);
  expect(await readLiveAngle(page, "Trunk lean")).toBeNaN();
  await expectNoAxeViolations(page);

  await pressButton(page, "Correct");
  await expect(page.getByText("Lost: Outer hip")).toBeVisible();
  const { trochanter, acromion } = frames[48].stickers;
  await tapImagePoint(page, trochanter, "touch");
  await expect(page.getByText("Corrected")).toBeVisible();
  await pressButton(page, "Done");
  const leanDeg =
    (Math.atan2(acromion.x - trochanter.x, trochanter.y - acromion.y) * 180) / Math.PI;
  expect(await readLiveAngle(page, "Trunk lean")).toBeCloseTo(leanDeg, 0);

  await createResultVideo(page);
  await expect(page.getByLabel("Annotated video")).not.toHaveJSProperty("currentTime", 0);
  const [mp4] = await downloadFiles(page, () => pressButton(page, "Export MP4"));
  const sampledFrames = frames.filter((_, index) => index % 3 === 0);
  const facePoints = sampledFrames.map(({ stickers: { tragus } }) =>
    FACE_OFFSETS_CM.map(([dx, dy]) => ({ x: tragus.x + dx * pxPerCm, y: tragus.y + dy * pxPerCm })),
  );
  const { codecs, tags, timesMs, colors } = await decodeVideo(page, mp4.bytes, facePoints);
  expect(codecs).toEqual(["avc"]);
  expect(Object.keys(tags)).toEqual(["creationTime"]);
  expect(timesMs).toEqual(sampledFrames.map(({ tMs }) => Math.round(tMs)));
  expect(colors.flat().filter((rgb) => !isMaskColor(rgb))).toEqual([]);

  await pressButton(page, "Back");
  await pressButton(page, "Continue");
  const [pdf] = await downloadFiles(page, () => pressButton(page, "Export PDF"));
  const { pageTexts, jpegs } = await readPdf(pdf.bytes);
  expect(pageTexts.join(" ")).toMatch(/Peak speed.*Knee flexion.*Key frames/);
  const { tragus } = frames[0].stickers;
  const face = { x: tragus.x / widthPx, y: (tragus.y - 30) / heightPx, w: 0.06, h: 0.055 };
  expect(jpegs.length).toBeGreaterThan(1);
  for (const jpeg of jpegs) expect(await measureMaskCoverage(jpeg, face)).toBe(1);
});

test("the chart and the step buttons share one cursor", async ({ page }) => {
  await importVideo(page, readSampleClip("squat").path);
  await runAnalysis(page);
  const chart = getChart(page);
  await chart.tap({ position: { x: (await chart.boundingBox()).width - 2, y: 50 } });
  await expect(page.getByText("4.90 s · frame 50 of 50")).toBeVisible();
  await pressButton(page, "Previous frame");
  await chart.press("ArrowLeft");
  await expect(chart).toHaveAttribute("aria-valuetext", /^4\.70 s/);
});

test("manual mode fills in the frames between key frames", async ({ page }) => {
  await importVideo(page, readSampleClip("hand-over-hip").path, "manual");
  for (const name of ["Neck lean", "Hip flexion", "Knee flexion"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await runAnalysis(page);
  for (const shoulderX of [250, 550]) {
    await expect(page.getByText("Tap: Shoulder tip")).toBeVisible();
    await tapImagePoint(page, { x: shoulderX, y: 400 });
    await expect(page.getByText("Tap: Outer hip")).toBeVisible();
    await tapImagePoint(page, { x: 250, y: 700 });
    await expect(page.getByText("Key frame")).toBeVisible();
    await page.getByRole("slider", { name: "Frame" }).press("PageUp");
  }
  await pressButton(page, "Done");
  await getChart(page).press("Home");
  for (let count = 0; count < 5; count++) await pressButton(page, "Next frame");
  await expect(page.getByText("Filled in")).toBeVisible();
  // Halfway, the shoulder is 150 px ahead of the hip and 300 px above it.
  expect(await readLiveAngle(page, "Trunk lean")).toBeCloseTo(26.6, 0);
});

test("a cancelled analysis leaves a draft, which auto-position then finishes", async ({ page }) => {
  await importVideo(page, readSampleClip("squat").path, "auto");
  await page.getByRole("radio", { name: "30 fps" }).click();
  await pressButton(page, "Analyse");
  await expect(page.getByRole("progressbar")).not.toHaveAttribute("aria-valuenow", "0");
  await pressButton(page, "Cancel");
  await expect(getButton(page, "Analyse")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("radio", { name: "30 fps" })).toBeChecked();
  await page.getByRole("radio", { name: "5 fps", exact: true }).click();
  await runAnalysis(page);
  expect(await readStatistic(page, "Knee flexion", "Repetitions")).toBe(2);
});

test("a finished analysis stays readable after Pro lapses, but cannot be corrected", async ({
  page,
}) => {
  await importVideo(page, getVideoFixturePath("sideways.mov"));
  await runAnalysis(page);
  await pressButton(page, "Continue");
  await expect(getVisibleText(page, /^Green markers · 0\.0 s/)).toBeVisible();

  await page.goto(`${new URL(page.url()).pathname}?billing=lapsed`);
  await page.getByRole("button", { name: /^Frames and chart/ }).click();
  await expect(getChart(page)).toBeVisible();
  await pressButton(page, "Correct");
  await expect(getButton(page, "Restore purchases")).toBeVisible();
});

test("a recording without markers is analysed, and says what to do next", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["camera"]);
  // A busy machine drops nearly every frame of a 1080p recording.
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = () =>
      getUserMedia({ video: { width: 320, height: 240 } });
  });
  await openVideoCapture(page);
  await pressButton(page, "Record");
  await expect(page.getByRole("timer")).toHaveText(/^[2-9] s of 60 s/);
  await pressButton(page, "Stop recording");
  await runAnalysis(page);
  await expect(page.getByText("The green markers were not found")).toBeVisible();
  await expect(getButton(page, "Continue")).toBeDisabled();
});

test("a restored analysis without its video can be read and printed, but not changed", async ({
  page,
}) => {
  const { id } = await seedStorage(page, async (services) => {
    const session = buildSession("video", { subjectId: (await storeSubject(services)).id });
    const frames = buildFrames(11, 10, (index) => poseSquat(index / 10));
    const framesUri = "frames.json";
    await services.device.files.write(framesUri, JSON.stringify({ frames, truncated: false }));
    session.videos = [buildVideo({ stepId: session.steps[0].id, status: "complete", framesUri })];
    return services.storage.sessions.save(session);
  });
  await page.goto(`/sessions/${id}?billing=active`);
  const [pdf] = await downloadFiles(page, () => pressButton(page, "Export PDF"));
  expect((await readPdf(pdf.bytes)).pageTexts[0]).toContain(
    "Knee flexion 0.0° 110.0° 110.0° 110°/s 0",
  );

  await page.getByRole("button", { name: /^Frames and chart/ }).click();
  await expect(getChart(page)).toBeVisible();
  await expect(getButton(page, "Correct")).toBeDisabled();
});

test("the settings can be left unchanged, or used to analyse again", async ({ page }) => {
  await importVideo(page, readSampleClip("hand-over-hip").path);
  await runAnalysis(page);
  await pressButton(page, "Analysis settings");
  await pressButton(page, "Back");
  await expect(page.getByText("frame 1 of 40")).toBeVisible();

  await pressButton(page, "Analysis settings");
  await page.getByRole("radio", { name: "15 fps" }).click();
  await runAnalysis(page);
  await expect(page.getByText("frame 1 of 60")).toBeVisible();
});
