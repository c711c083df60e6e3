import { Skia } from "@shopify/react-native-skia";
import { OVERLAY_COLORS } from "../../drawing/overlay-colors";
import { limitSize, scaleRectOutward, toRect } from "../../drawing/sizes";
import {
  decodeImage,
  encodeJpeg,
  getImageSize,
  openPixels,
  renderRegion,
  toSkiaRect,
} from "./skia-images.native";
import { readHeader, transformPicture } from "./transform-picture.native";
import type { Pictures } from "./types";

export const pictures: Pictures = {
  readHeader,
  transform: transformPicture,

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
