import { read, stat } from "@dr.pogodin/react-native-fs";
import { Skia } from "@shopify/react-native-skia";
import { toByteArray } from "base64-js";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import { OVERLAY_COLORS } from "../../drawing/overlay-colors";
import { limitSize, scaleRectOutward, toRect } from "../../drawing/sizes";
import type { Size } from "../../model/primitives";
import { toAbsolutePath } from "../files/files.native";
import { STORED_JPEG_QUALITY } from "./encoding";
import {
  decodeImage,
  encodeJpeg,
  getImageSize,
  openPixels,
  renderRegion,
  toSkiaRect,
} from "./skia-images.native";
import type { Pictures } from "./types";

async function getRenderedSize(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

export const pictures: Pictures = {
  async readHeader(uri, byteCount) {
    const absolutePath = toAbsolutePath(uri);
    const length = Math.min(byteCount, (await stat(absolutePath)).size);
    if (length === 0) return new Uint8Array();
    return toByteArray(await read(absolutePath, length, 0, "base64"));
  },

  async transform(uri, { maxSidePx, crop, flipHorizontally, format }) {
    const context = ImageManipulator.manipulate(uri);
    try {
      if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.w, height: crop.h });
      context.resize(limitSize(await getRenderedSize(context), maxSidePx));
      if (flipHorizontally) context.flip("horizontal");
      const image = await context.renderAsync();
      const saveOptions = {
        format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: STORED_JPEG_QUALITY,
      };
      return await image.saveAsync(saveOptions).finally(() => image.release());
    } finally {
      context.release();
    }
  },

  async paintMasks(uri, masks, maxSidePx) {
    const image = await decodeImage(uri);
    const sourceSize = getImageSize(image);
    const size = limitSize(sourceSize, maxSidePx);
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(OVERLAY_COLORS.mask));
    try {
      const bytes = renderRegion(image, toRect(sourceSize), size, (surface) => {
        for (const mask of masks) {
          const scaledMask = scaleRectOutward(mask, size.width / sourceSize.width);
          surface.getCanvas().drawRect(toSkiaRect(scaledMask), paint);
        }
        return encodeJpeg(surface);
      });
      return { ...size, bytes };
    } finally {
      paint.dispose();
      image.dispose();
    }
  },

  openPixels,
};
