import { readBlob } from "../files/files.web";
import { createPixelSource } from "./canvas.web";
import { encodePicture } from "./encode-picture.web";
import { EXPORT_JPEG_QUALITY, STORED_JPEG_QUALITY } from "./encoding";
import type { Pictures } from "./types";

export const pictures: Pictures = {
  async readHeader(uri, byteCount) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
  },

  async transform(uri, options) {
    const request = { ...options, source: await readBlob(uri), quality: STORED_JPEG_QUALITY };
    const { blob, ...size } = await encodePicture(request);
    return { ...size, uri: URL.createObjectURL(blob) };
  },

  async paintMasks(uri, masks, maxSidePx) {
    const request = { source: await readBlob(uri), masks, maxSidePx, quality: EXPORT_JPEG_QUALITY };
    const { blob, ...size } = await encodePicture(request);
    return { ...size, bytes: new Uint8Array(await blob.arrayBuffer()) };
  },

  openPixels: async (uri) => createPixelSource(await createImageBitmap(await readBlob(uri))),
};
