import { toRadians } from "../../src/core/measure/geometry";
import type { PixelBuffer, PixelSource } from "../../src/core/vision/pixels";
import type { Crop } from "../../src/core/vision/pose-detector";

function readSquare(source: PixelSource, { center }: Crop, sidePx: number, resolution: number) {
  const region = { x: center.x - sidePx / 2, y: center.y - sidePx / 2, w: sidePx, h: sidePx };
  return source.read(region, { width: resolution, height: resolution });
}

/** Cuts the turned central square out of `pixels`, taking the nearest of every `step` pixels. */
function rotatePixels(pixels: PixelBuffer, rotationDeg: number, step: number, resolution: number) {
  const { data, width } = pixels;
  const input = new Uint32Array(data.buffer, data.byteOffset, width * width);
  const output = new Uint32Array(resolution * resolution);
  const cos = step * Math.cos(toRadians(rotationDeg));
  const sin = step * Math.sin(toRadians(rotationDeg));
  const first = 0.5 - resolution / 2;
  for (let row = 0, target = 0; row < resolution; row++) {
    let x = width / 2 + first * cos - (first + row) * sin;
    let y = width / 2 + first * sin + (first + row) * cos;
    for (let column = 0; column < resolution; column++, x += cos, y += sin) {
      output[target++] = input[(y | 0) * width + (x | 0)] as number;
    }
  }
  return { width: resolution, height: resolution, data: new Uint8Array(output.buffer) };
}

/** At twice the resolution, the nearest pixel is as good as interpolation and far cheaper. */
const ROTATION_OVERSAMPLING = 2;

/** Reads `crop`, black outside the picture. `source` does the scaling, outside JavaScript. */
export function readCrop(source: PixelSource, crop: Crop, resolution: number): PixelBuffer {
  if (crop.rotationDeg === 0) return readSquare(source, crop, crop.sidePx, resolution);
  const cropResolution = resolution * ROTATION_OVERSAMPLING;
  const boundsResolution = Math.ceil(cropResolution * Math.SQRT2);
  const boundsSidePx = (crop.sidePx * boundsResolution) / cropResolution;
  const bounds = readSquare(source, crop, boundsSidePx, boundsResolution);
  return rotatePixels(bounds, crop.rotationDeg, ROTATION_OVERSAMPLING, resolution);
}

/** Converts square `pixels` to row-major RGB values from `minValue` to 1. */
export function createTensor(
  { data, width }: PixelBuffer,
  minValue: number,
  isMirrored = false,
): Float32Array<ArrayBuffer> {
  const tensor = new Float32Array(width * width * 3);
  const gain = (1 - minValue) / 255;
  const step = isMirrored ? -4 : 4;
  for (let row = 0, target = 0; row < width; row++) {
    let offset = (row * width + (isMirrored ? width - 1 : 0)) * 4;
    for (const rowEnd = target + width * 3; target < rowEnd; offset += step) {
      tensor[target++] = (data[offset] as number) * gain + minValue;
      tensor[target++] = (data[offset + 1] as number) * gain + minValue;
      tensor[target++] = (data[offset + 2] as number) * gain + minValue;
    }
  }
  return tensor;
}
