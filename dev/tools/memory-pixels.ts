import sharp, { type Sharp } from "sharp";
import type { PixelBuffer, PixelSource } from "../../src/core/vision/pixels";

/** Decodes a file, or the result of a `sharp` pipeline. */
export async function decodePixels(image: string | Sharp): Promise<PixelBuffer> {
  const pipeline = typeof image === "string" ? sharp(image) : image;
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Fills `output` with `input` at `start`, `start + stride` and so on, where those are in range. */
function sampleRow(input: Int32Array, output: Int32Array, start: number, stride: number): void {
  const first = Math.max(0, Math.ceil(-start / stride));
  const end = Math.min(output.length, Math.ceil((input.length - start) / stride));
  if (stride === 1 && first < end) {
    output.set(input.subarray(start + first, start + end), first);
    return;
  }
  for (let index = first; index < end; index++) {
    output[index] = input[(start + index * stride) | 0] as number;
  }
}

/** A `PixelSource` over decoded pixels. It always resamples by nearest neighbour. */
export function createMemorySource({ data, width, height }: PixelBuffer): PixelSource {
  const input = new Int32Array(data.buffer, data.byteOffset, width * height);
  return {
    width,
    height,
    read(region, size = { width: region.w, height: region.h }) {
      const output = new Int32Array(size.width * size.height);
      const stride = region.w / size.width;
      for (let row = 0; row < size.height; row++) {
        const y = Math.floor(region.y + ((row + 0.5) * region.h) / size.height);
        if (y < 0 || y >= height) continue;
        const inputRow = input.subarray(y * width, (y + 1) * width);
        const outputRow = output.subarray(row * size.width, (row + 1) * size.width);
        sampleRow(inputRow, outputRow, region.x + stride / 2, stride);
      }
      return { ...size, data: new Uint8Array(output.buffer) };
    },
    close() {},
  };
}
