import sharp from "sharp";
import { getBounds } from "../../src/core/measure/geometry";
import { DISCLAIMER } from "../../src/core/text/disclaimer";
import { getButton, importFile, pressButton } from "./support/actions";
import { downloadFiles, measureMaskCoverage, readPdf } from "./support/downloads";
import { openResults } from "./support/results";
import { expect, test } from "./support/test";

/** The head from crown to chin in each 1512×2016 sample photo, in the order of the report. */
const HEAD_REGIONS = [
  [665, 165, 165, 235],
  [695, 250, 200, 220],
  [705, 225, 175, 205],
  [590, 295, 200, 220],
].map(([x, y, w, h]) => ({ x: x / 1512, y: y / 2016, w: w / 1512, h: h / 2016 }));

async function downloadExport(page, buttonName) {
  const [file] = await downloadFiles(page, () => pressButton(page, buttonName));
  return file;
}

async function exportPdf(page) {
  const file = await downloadExport(page, "Export PDF");
  return { ...file, ...(await readPdf(file.bytes)) };
}

/** Bounds the top ninth of the skin in the photo of an unmasked JPEG graph, between its labels. */
async function locateFace(jpegBytes) {
  const { data, info } = await sharp(jpegBytes).raw().toBuffer({ resolveWithObject: true });
  const skinPoints = [];
  for (let y = 0; y < info.height; y += 4) {
    for (let x = Math.round(info.width * 0.2); x < info.width * 0.33; x += 4) {
      const [red, green, blue] = data.subarray((y * info.width + x) * 3);
      if (red > green + 20 && green > blue + 10) {
        skinPoints.push({ x: x / info.width, y: y / info.height });
      }
    }
  }
  const body = getBounds(skinPoints);
  return getBounds(skinPoints.filter(({ y }) => y < body.y + body.h / 9));
}

test("acceptance 8: the exported JPEG shows the face covered", async ({ page }) => {
  await openResults(page, {
    slotIds: ["front"],
    editSession: ({ photos }) => (photos[0].maskEnabled = false),
  });
  const unmasked = await downloadExport(page, "Export JPEG");
  const faceRegion = await locateFace(unmasked.bytes);
  expect(await measureMaskCoverage(unmasked.bytes, faceRegion)).toBeLessThan(0.1);

  await openResults(page, { slotIds: ["front"] });
  const masked = await downloadExport(page, "Export JPEG");
  // The plumb line and the eye points are drawn over the mask.
  expect(await measureMaskCoverage(masked.bytes, faceRegion)).toBeGreaterThan(0.8);
  const { format, exif } = await sharp(masked.bytes).metadata();
  expect({ format, exif }).toEqual({ format: "jpeg", exif: undefined });
});

test("acceptance 9: every PDF page has the logo and contact text in its header, and the disclaimer in its footer", async ({
  page,
}) => {
  await openResults(page, { slotIds: ["front"], query: "/report?billing=active" });
  await pressButton(page, "Report branding");
  const buffer = await sharp({
    create: { width: 90, height: 60, channels: 4, background: "purple" },
  })
    .png()
    .toBuffer();
  await importFile(page, { name: "logo.png", mimeType: "image/png", buffer }, "Choose logo");
  await expect(getButton(page, "Remove logo")).toBeVisible();
  await page.getByRole("textbox", { name: "Contact details" }).fill("Clinic <A> & Co");
  await pressButton(page, "Back");

  const { pages } = await exportPdf(page);
  expect(pages.length).toBeGreaterThan(1);
  for (const [index, { lines, images, height }] of pages.entries()) {
    const headerTexts = lines.filter(({ y }) => y < 80).map(({ text }) => text);
    const footerTexts = lines.filter(({ y }) => y > height - 70).map(({ text }) => text);
    expect(images.filter(({ top }) => top < 80)).toMatchObject([{ widthPx: 90, heightPx: 60 }]);
    expect(headerTexts).toEqual(["Clinic <A> & Co"]);
    expect(footerTexts.join(" ")).toContain(DISCLAIMER);
    expect(footerTexts).toContain(`Page ${index + 1} of ${pages.length}`);
  }
});

test("a four-view PDF embeds only masked photos", async ({ page }) => {
  await openResults(page);
  const { jpegs } = await exportPdf(page);
  const coverages = await Promise.all(
    jpegs.map((jpeg, index) => measureMaskCoverage(jpeg, HEAD_REGIONS[index])),
  );
  expect(coverages).toEqual([1, 1, 1, 1]);
});

test("a four-view PDF is under 2 MB even when its photos hardly compress", async ({ page }) => {
  const noise = { type: "gaussian", mean: 128, sigma: 60 };
  const photoBytes = await sharp({ create: { width: 1512, height: 2016, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  await openResults(page, { photoBytes });
  expect((await downloadExport(page, "Export PDF")).bytes.length).toBeLessThan(2_000_000);
});

test("a face that was never looked for is detected and masked by the export", async ({ page }) => {
  // The knee test has no landmark on the head. The ruler keeps the head inside the page's crop.
  const rulers = [{ id: "ruler", a: { x: 750, y: 150 }, b: { x: 750, y: 1750 } }];
  await openResults(page, {
    step: "knee",
    editSession: ({ photos }) => Object.assign(photos[0], { rulers, placementDone: false }),
  });
  const { jpegs } = await exportPdf(page);
  expect(await measureMaskCoverage(jpegs[0], HEAD_REGIONS[0])).toBe(1);
});

test("a PDF does not embed the part of a photo that its page crops away", async ({ page }) => {
  await openResults(page, {
    step: "knee",
    editSession: ({ photos }) => (photos[0].maskEnabled = false),
  });
  const [jpeg] = (await exportPdf(page)).jpegs;
  const legRegion = { x: 0.35, y: 0.6, w: 0.3, h: 0.25 };
  expect(await measureMaskCoverage(jpeg, HEAD_REGIONS[0])).toBe(1);
  expect(await measureMaskCoverage(jpeg, legRegion)).toBe(0);
});

test("a mask that is placed from the export's prompt is in the export", async ({ page }) => {
  await openResults(page, { step: "bend" });
  await pressButton(page, "Export PDF");
  await pressButton(page, "Place a mask");
  await pressButton(page, "Add mask");
  await pressButton(page, "Done");
  const [jpeg] = (await exportPdf(page)).jpegs;
  expect(await measureMaskCoverage(jpeg, { x: 0.4, y: 0.45, w: 0.2, h: 0.1 })).toBe(1);
});

test("an export waits until the user confirms that no face shows", async ({ page }) => {
  await openResults(page, { step: "bend" });
  await pressButton(page, "Export PDF");
  await expect(getButton(page, "Place a mask")).toBeVisible();
  expect((await downloadExport(page, "No face shows")).name).toMatch(/\.pdf$/);
});

test("a long conclusion flows over pages without losing a word or crossing a margin", async ({
  page,
}) => {
  const words = Array.from({ length: 1500 }, (_, index) => `word${index}`);
  await openResults(page, { step: "golden_ratio", conclusion: words.join(" ") });
  const { pages, pageTexts } = await exportPdf(page);
  expect(pageTexts.join(" ").match(/word\d+/g)).toEqual(words);
  const conclusionLines = pages
    .flatMap(({ lines }) => lines)
    .filter(({ text }) => text.startsWith("word"));
  expect(conclusionLines.filter(({ right, y }) => right > 558 || y > 780)).toEqual([]);
});

test("markup and other scripts in a name stay text, in the file name too", async ({ page }) => {
  await openResults(page, { step: "golden_ratio", subject: { name: "<b>A&B/山田" } });
  const { name, pages, pageTexts } = await exportPdf(page);
  expect(name).toMatch(/^_b_A&B_山田 \d{4}-\d\d-\d\d posture report\.pdf$/);
  expect(pageTexts[0]).toContain("<b>A&B/");
  // The bundled fonts have no Japanese, so the title is a picture over its searchable text.
  expect(pages[0].images.filter(({ top }) => top < 100)).toHaveLength(1);
});

test("imperial units give Letter paper", async ({ page }) => {
  await openResults(page, { step: "golden_ratio", settings: { units: "imperial" } });
  expect((await exportPdf(page)).pages[0]).toMatchObject({ width: 612, height: 792 });
});

test("after a lapse, the report has Aplomb's own header", async ({ page }) => {
  await openResults(page, {
    step: "golden_ratio",
    settings: { contactText: "Clinic A" },
    query: "?billing=lapsed",
  });
  const { pageTexts } = await exportPdf(page);
  expect(pageTexts[0]).toMatch(/^Aplomb Posture report Test A/);
});

test("cancelling the share sheet is no error", async ({ page }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      window.sharedFileName = files[0].name;
      throw new DOMException("Share canceled", "AbortError");
    };
  });
  await openResults(page, { step: "golden_ratio" });
  await pressButton(page, "Share");
  await page.getByRole("button", { name: /^PDF report/ }).click();
  await expect.poll(() => page.evaluate(() => window.sharedFileName ?? "")).toMatch(/\.pdf$/);
  await expect(getButton(page, "Share")).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
});
