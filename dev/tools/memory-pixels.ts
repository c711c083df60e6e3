import sharp, { type Sharp } from "sharp";
import type { PixelBuffer, PixelSource } from "../../src/core/vision/pixels";

/** Decodes a file, or the result of a `sharp` pipeline. */
export async function decodePixels(image: string | Sharp): Promise<PixelBuffer> {
  const pipeline = typeof image === "string" ? sharp(image) : image;
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** A `PixelSource` over decoded pixels. It always resamples by nearest neighbour. */
export function createMemorySource({ data, width, height }: PixelBuffer): PixelSource {
  const input = new Uint32Array(data.buffer, data.byteOffset, width * height);
  return {
    width,
    height,
    read(region, size = { width: region.w, height: region.h }) {
      const output = new Uint32Array(size.width * size.height);
      const columns = Int32Array.from({ length: size.width }, (_, column) =>
        Math.floor(region.x + ((column + 0.5) * region.w) / size.width),
      );
      for (let row = 0; row < size.height; row++) {
        const y = Math.floor(region.y + ((row + 0.5) * region.h) / size.height);
        if (y < 0 || y >= height) continue;
        for (let column = 0; column < columns.length; column++) {
          const x = columns[column] as number;
          if (x >= 0 && x < width)
            output[row * columns.length + column] = input[y * width + x] as number;
        }
      }
      return { ...size, data: new Uint8Array(output.buffer) };
    },
    close() {},
  };
}
