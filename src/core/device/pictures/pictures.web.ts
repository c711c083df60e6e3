import { OVERLAY_COLORS } from "../../drawing/overlay-colors";
import { limitSize, scaleRectOutward, toRect } from "../../drawing/sizes";
import type { Rect, Size } from "../../model/primitives";
import type { PixelSource } from "../../vision/pixels";
import { readBlob } from "../files/files.web";
import { EXPORT_JPEG_QUALITY, STORED_JPEG_QUALITY } from "./encoding";
import type { Pictures } from "./types";

type Context = OffscreenCanvasRenderingContext2D;

export function createCanvasContext({ width, height }: Size): Context {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`Could not create a ${width}×${height} canvas.`);
  context.imageSmoothingQuality = "medium";
  return context;
}

/** Draws `region` of `bitmap` over the whole canvas. */
function drawRegion(context: Context, bitmap: ImageBitmap, { x, y, w, h }: Rect): void {
  context.drawImage(bitmap, x, y, w, h, 0, 0, context.canvas.width, context.canvas.height);
}

/** `createImageBitmap` applies the EXIF orientation. */
async function decodeBitmap(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await readBlob(uri));
}

/** Wraps `bitmap`, which closes with the result. */
export function createPixelSource(bitmap: ImageBitmap): PixelSource {
  return {
    width: bitmap.width,
    height: bitmap.height,
    read(region, outputSize = { width: region.w, height: region.h }, sampling = "smooth") {
      const context = createCanvasContext(outputSize);
      context.imageSmoothingEnabled = sampling === "smooth";
      drawRegion(context, bitmap, region);
      return context.getImageData(0, 0, outputSize.width, outputSize.height);
    },
    close: () => bitmap.close(),
  };
}

export const pictures: Pictures = {
  async readHeader(uri, byteCount) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
  },

  async transform(uri, { maxSidePx, crop, flipHorizontally, format = "jpeg" }) {
    const bitmap = await decodeBitmap(uri);
    const region = crop ?? toRect(bitmap);
    const size = limitSize({ width: region.w, height: region.h }, maxSidePx);
    const context = createCanvasContext(size);
    if (format === "jpeg") {
      // JPEG has no alpha channel, and transparent pixels would encode as black.
      context.fillStyle = "white";
      context.fillRect(0, 0, size.width, size.height);
    }
    if (flipHorizontally) context.setTransform(-1, 0, 0, 1, size.width, 0);
    drawRegion(context, bitmap, region);
    bitmap.close();
    const blob = await context.canvas.convertToBlob({
      type: `image/${format}`,
      quality: STORED_JPEG_QUALITY,
    });
    return { ...size, uri: URL.createObjectURL(blob) };
  },

  async paintMasks(uri, masks, maxSidePx) {
    const bitmap = await decodeBitmap(uri);
    const size = limitSize(bitmap, maxSidePx);
    const context = createCanvasContext(size);
    drawRegion(context, bitmap, toRect(bitmap));
    context.fillStyle = OVERLAY_COLORS.mask;
    for (const mask of masks) {
      const { x, y, w, h } = scaleRectOutward(mask, size.width / bitmap.width);
      context.fillRect(x, y, w, h);
    }
    bitmap.close();
    const blob = await context.canvas.convertToBlob({
      type: "image/jpeg",
      quality: EXPORT_JPEG_QUALITY,
    });
    return { ...size, bytes: new Uint8Array(await blob.arrayBuffer()) };
  },

  openPixels: async (uri) => createPixelSource(await decodeBitmap(uri)),
};
