import { exists } from "@dr.pogodin/react-native-fs";
import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia";
import { toRect } from "../../drawing/sizes";
import type { Rect, Size } from "../../model/primitives";
import type { PixelSource, Sampling } from "../../vision/pixels";
import { toAbsolutePath } from "../files/files.native";
import { EXPORT_JPEG_QUALITY } from "./encoding";

export const toSkiaRect = ({ x, y, w, h }: Rect) => Skia.XYWHRect(x, y, w, h);

export const getImageSize = (image: SkImage): Size => ({
  width: image.width(),
  height: image.height(),
});

/** The caller must dispose of the result. */
export async function decodeImage(fileUri: string): Promise<SkImage> {
  // On Android, Data.fromURI never settles for a missing file.
  if (!(await exists(toAbsolutePath(fileUri)))) throw new Error(`File not found: ${fileUri}`);
  const data = await Skia.Data.fromURI(fileUri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Skia could not decode ${fileUri}`);
  return image;
}

// drawImageRectOptions would be shorter, but Skia ignores its mipmap mode.
function drawRegion(
  canvas: SkCanvas,
  image: SkImage,
  region: Rect,
  size: Size,
  sampling: Sampling,
): void {
  canvas.save();
  canvas.scale(size.width / region.w, size.height / region.h);
  canvas.translate(-region.x, -region.y);
  if (sampling === "smooth") {
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  } else canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
  canvas.restore();
}

/** Draws `region` of `image` over a new surface of `size`, and passes that to `readSurface`. */
export function renderRegion<T>(
  image: SkImage,
  region: Rect,
  size: Size,
  readSurface: (surface: SkSurface) => T,
  sampling: Sampling = "smooth",
): T {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Could not create a ${size.width}×${size.height} surface.`);
  try {
    drawRegion(surface.getCanvas(), image, region, size, sampling);
    return readSurface(surface);
  } finally {
    surface.dispose();
  }
}

export function encodeJpeg(surface: SkSurface, quality = EXPORT_JPEG_QUALITY): Uint8Array {
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, quality * 100);
  snapshot.dispose();
  return bytes;
}

function readRgba(surface: SkSurface, size: Size): Uint8Array {
  const snapshot = surface.makeImageSnapshot();
  const data = snapshot.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  snapshot.dispose();
  if (!data) throw new Error(`Could not read a ${size.width}×${size.height} surface.`);
  return data as Uint8Array;
}

export async function openPixels(fileUri: string): Promise<PixelSource> {
  const encodedImage = await decodeImage(fileUri);
  const size = getImageSize(encodedImage);
  // An encoded image that exceeds Skia's cache is decoded again on every draw, so rasterise it once.
  const image = renderRegion(encodedImage, toRect(size), size, (surface) =>
    surface.makeImageSnapshot(),
  );
  encodedImage.dispose();
  return {
    ...size,
    read: (region, outputSize = { width: region.w, height: region.h }, sampling) => ({
      ...outputSize,
      data: renderRegion(
        image,
        region,
        outputSize,
        (surface) => readRgba(surface, outputSize),
        sampling,
      ),
    }),
    close: () => image.dispose(),
  };
}
