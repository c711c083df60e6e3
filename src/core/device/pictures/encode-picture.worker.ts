import { OVERLAY_COLORS } from "../../drawing/overlay-colors";
import { limitSize, scaleRectOutward, toRect } from "../../drawing/sizes";
import { createCanvasContext, drawRegion } from "./canvas.web";
import type { EncodedPicture, EncodeRequest } from "./encode-picture.web";

async function encodeRequest(request: EncodeRequest): Promise<EncodedPicture> {
  const { maxSidePx, crop, flipHorizontally, format = "jpeg", masks = [], quality } = request;
  // This applies the EXIF orientation.
  const bitmap = await createImageBitmap(request.source);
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

  context.fillStyle = OVERLAY_COLORS.mask;
  for (const mask of masks) {
    const { x, y, w, h } = scaleRectOutward(mask, size.width / region.w);
    context.fillRect(x, y, w, h);
  }
  return {
    ...size,
    blob: await context.canvas.convertToBlob({ type: `image/${format}`, quality }),
  };
}

self.onmessage = async ({ data }: MessageEvent<EncodeRequest>) => {
  self.postMessage(await encodeRequest(data).catch((error: Error) => error));
};
