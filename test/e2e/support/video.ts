import { readFileSync } from "node:fs";
import path from "node:path";
import { expect } from "@playwright/test";
import { buildSession, storeSubject } from "../../support/builders";
import { getButton, importFile, pressButton } from "./actions";
import { seedStorage } from "./browser-storage";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");
const MEDIABUNNY_PATH = path.join(
  ROOT_DIRECTORY,
  "node_modules/mediabunny/dist/bundles/mediabunny.mjs",
);
const LONG_TASK = { timeout: 150_000 };

/** `name` is "squat" or "hand-over-hip". */
export function readSampleClip(name) {
  const truthPath = path.join(ROOT_DIRECTORY, `test/fixtures/truth/sample-${name}.json`);
  return {
    ...JSON.parse(readFileSync(truthPath, "utf8")),
    path: path.join(ROOT_DIRECTORY, `dev/samples/sample-${name}.mp4`),
  };
}

export const getVideoFixturePath = (name) => path.join(ROOT_DIRECTORY, "test/fixtures/video", name);

export const toVideoPayload = (bytes) => ({
  name: "clip.mp4",
  mimeType: "video/mp4",
  buffer: Buffer.from(bytes),
});

/** Opens the camera of a new video assessment, as a Pro user. */
export async function openVideoCapture(page, mode = "green") {
  const session = await seedStorage(page, async (services) => {
    const subject = await storeSubject(services);
    return services.storage.sessions.save(buildSession("video", { subjectId: subject.id, mode }));
  });
  await page.goto(`/sessions/${session.id}/videos/${session.steps[0].id}?billing=active`);
}

export async function importVideo(page, file, mode?) {
  await openVideoCapture(page, mode);
  await importFile(page, file);
}

export async function runAnalysis(page) {
  await pressButton(page, "Analyse");
  await expect(getButton(page, "Next frame")).toBeVisible(LONG_TASK);
}

export async function createResultVideo(page) {
  await pressButton(page, "Result video");
  await expect(getButton(page, "Export MP4")).toBeVisible(LONG_TASK);
}

export const getChart = (page) => page.getByRole("slider", { name: /over time$/ });

const readNumber = async (locator) =>
  Number((await locator.textContent()).replace("−", "-").match(/-?[\d.]+/)?.[0]);

/** The angle at the cursor, or NaN where it has no value. */
export function readLiveAngle(page, angleName) {
  return readNumber(page.getByRole("radio", { name: angleName }));
}

export function readStatistic(page, angleName, label) {
  return readNumber(
    page.getByRole("group", { name: angleName }).getByRole("listitem").filter({ hasText: label }),
  );
}

/** Decodes an MP4 in a new page. `colors` holds, for each frame, the RGB at its `pointsByFrame`. */
export async function decodeVideo(appPage, bytes, pointsByFrame) {
  const page = await appPage.context().newPage();
  await page.route("**/decoder", (route) =>
    route.fulfill({ body: '<link rel="icon" href="data:,">', contentType: "text/html" }),
  );
  await page.route("**/mediabunny.mjs", (route) =>
    route.fulfill({ path: MEDIABUNNY_PATH, contentType: "text/javascript" }),
  );
  await page.goto("/decoder");
  const mediabunny = await page.evaluateHandle('import("/mediabunny.mjs")');
  return mediabunny.evaluate(
    async ({ BufferSource, CanvasSink, Input, MP4 }, { base64, pointsByFrame }) => {
      const data = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const input = new Input({ source: new BufferSource(data), formats: [MP4] });
      const tracks = await input.getTracks();
      const [timesMs, colors] = [[], []];
      for await (const { canvas, timestamp } of new CanvasSink(tracks[0]).canvases()) {
        const context = canvas.getContext("2d");
        const points = pointsByFrame[colors.length] ?? [];
        colors.push(
          points.map(({ x, y }) => [...context.getImageData(x, y, 1, 1).data.slice(0, 3)]),
        );
        timesMs.push(Math.round(timestamp * 1000));
      }
      const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
      return { codecs, tags: await input.getMetadataTags(), timesMs, colors };
    },
    { base64: bytes.toString("base64"), pointsByFrame },
  );
}
