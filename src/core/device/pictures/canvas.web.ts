import type { Rect, Size } from "../../model/primitives";
import type { PixelSource } from "../../vision/pixels";

type Context = OffscreenCanvasRenderingContext2D;

export function createCanvasContext({ width, height }: Size): Context {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`Could not create a ${width}×${height} canvas.`);
  context.imageSmoothingQuality = "medium";
  return context;
}

/** Draws `region` of `bitmap` over the whole canvas. */
export function drawRegion(context: Context, bitmap: ImageBitmap, { x, y, w, h }: Rect): void {
  context.drawImage(bitmap, x, y, w, h, 0, 0, context.canvas.width, context.canvas.height);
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
