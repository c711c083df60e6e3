import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import sharp from "sharp";

const MASK_RGB = [0x1f, 0x29, 0x37];
const JPEG_CHANNEL_TOLERANCE = 12;

/** Runs `trigger` and returns `{ name, bytes }` for each of the `count` files that it downloads. */
export async function downloadFiles(page, trigger, count = 1) {
  const downloads = [];
  const recordDownload = (download) => downloads.push(download);
  page.on("download", recordDownload);
  await trigger();
  await expect.poll(() => downloads.length, { timeout: 120_000, intervals: [50] }).toBe(count);
  page.off("download", recordDownload);
  return Promise.all(
    downloads.map(async (download) => ({
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    })),
  );
}

/** Returns every JPEG stream in the file, whether or not a page shows it. */
function extractJpegs(pdfBytes) {
  const streams = pdfBytes
    .toString("latin1")
    .matchAll(/stream\r?\n(\xff\xd8\xff.*?)\r?\nendstream/gs);
  return [...streams].map(([, data]) => Buffer.from(data, "latin1"));
}

/** Lists the pixel size and the top edge, in points, of each image that `page` paints. */
async function listPageImages(page, { OPS, Util }) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const matrices = [page.getViewport({ scale: 1 }).transform];
  const images = [];
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) matrices.push(matrices.at(-1));
    if (operator === OPS.restore) matrices.pop();
    if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), argsArray[index]));
    if (operator === OPS.paintImageXObject) {
      const [, widthPx, heightPx] = argsArray[index];
      images.push({ widthPx, heightPx, top: Util.applyTransform([0, 1], matrices.at(-1))[1] });
    }
  }
  return images;
}

/**
 * Returns the text of each page and the embedded JPEGs. Each of `pages` also has its size, its
 * `images` and its text `lines`, whose `y` is the baseline's distance from the top in points.
 */
export async function readPdf(bytes) {
  const pdfjs = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const document = await pdfjs.getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const [, , width, height] = page.view;
    const lines = (await page.getTextContent()).items
      .filter(({ str }) => str.trim())
      .map((item) => ({
        text: item.str,
        right: item.transform[4] + item.width,
        y: height - item.transform[5],
      }));
    pages.push({ width, height, lines, images: await listPageImages(page, pdfjs) });
  }
  await document.destroy();
  const pageTexts = pages.map(({ lines }) => lines.map(({ text }) => text).join(" "));
  return { pages, pageTexts, jpegs: extractJpegs(bytes) };
}

/** The share of mask-coloured pixels in `region`, whose `{ x, y, w, h }` run from 0 to 1. */
export async function measureMaskCoverage(imageBytes, region = { x: 0, y: 0, w: 1, h: 1 }) {
  const { width, height } = await sharp(imageBytes).metadata();
  const pixels = await sharp(imageBytes)
    .extract({
      left: Math.floor(region.x * width),
      top: Math.floor(region.y * height),
      width: Math.floor(region.w * width),
      height: Math.floor(region.h * height),
    })
    .removeAlpha()
    .raw()
    .toBuffer();
  let maskedCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const isMasked = MASK_RGB.every(
      (value, channel) => Math.abs(pixels[offset + channel] - value) <= JPEG_CHANNEL_TOLERANCE,
    );
    if (isMasked) maskedCount++;
  }
  return maskedCount / (pixels.length / 3);
}
