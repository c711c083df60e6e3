import { read, stat } from "@dr.pogodin/react-native-fs";
import { BlendMode, Skia } from "@shopify/react-native-skia";
import { toByteArray } from "base64-js";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import { imageDimensionsFromData } from "image-dimensions";
import { limitSize, toRect } from "../../drawing/sizes";
import { createId } from "../../ids";
import { cache, discardTemporaryFile, toAbsolutePath } from "../files/files.native";
import { STORED_JPEG_QUALITY } from "./encoding";
import { decodeImage, encodeJpeg, renderRegion } from "./skia-images.native";
import type { TemporaryPicture, TransformOptions } from "./types";

const TRANSPARENT_FORMATS = ["png", "webp", "gif"];

/** Enough to recognise each of `TRANSPARENT_FORMATS`. */
const SIGNATURE_BYTE_COUNT = 64;

export async function readHeader(uri: string, byteCount: number): Promise<Uint8Array> {
  const absolutePath = toAbsolutePath(uri);
  const length = Math.min(byteCount, (await stat(absolutePath)).size);
  if (length === 0) return new Uint8Array();
  return toByteArray(await read(absolutePath, length, 0, "base64"));
}

/** Android resizes bilinearly, which skips pixels when a step more than halves the size. */
async function resizeInSteps(context: ImageManipulatorContext, maxSidePx: number): Promise<void> {
  const image = await context.renderAsync();
  const sourceSize = { width: image.width, height: image.height };
  image.release();
  let sidePx = Math.max(sourceSize.width, sourceSize.height);
  do {
    sidePx = Math.max(maxSidePx, Math.ceil(sidePx / 2));
    context.resize(limitSize(sourceSize, sidePx));
  } while (sidePx > maxSidePx);
}

async function manipulatePicture(
  uri: string,
  { maxSidePx, crop, flipHorizontally }: TransformOptions,
  format: SaveFormat,
): Promise<TemporaryPicture> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.w, height: crop.h });
    await resizeInSteps(context, maxSidePx);
    if (flipHorizontally) context.flip("horizontal");
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format, compress: STORED_JPEG_QUALITY });
    return await saving.finally(() => image.release());
  } finally {
    context.release();
  }
}

async function flattenOnWhite({ uri, width, height }: TemporaryPicture): Promise<TemporaryPicture> {
  const image = await decodeImage(uri);
  const size = { width, height };
  try {
    const bytes = renderRegion(image, toRect(size), size, (surface) => {
      surface.getCanvas().drawColor(Skia.Color("white"), BlendMode.DstOver);
      return encodeJpeg(surface, STORED_JPEG_QUALITY);
    });
    const path = `pictures/${createId()}.jpg`;
    await cache.write(path, bytes);
    return { ...size, uri: await cache.getUri(path) };
  } finally {
    image.dispose();
  }
}

export async function transformPicture(
  uri: string,
  options: TransformOptions,
): Promise<TemporaryPicture> {
  if (options.format === "png") return manipulatePicture(uri, options, SaveFormat.PNG);
  const sourceFormat = imageDimensionsFromData(await readHeader(uri, SIGNATURE_BYTE_COUNT))?.type;
  if (!TRANSPARENT_FORMATS.includes(sourceFormat ?? "")) {
    return manipulatePicture(uri, options, SaveFormat.JPEG);
  }
  // Android's JPEG encoder turns transparent pixels black.
  const picture = await manipulatePicture(uri, options, SaveFormat.PNG);
  return flattenOnWhite(picture).finally(() => discardTemporaryFile(picture.uri));
}
