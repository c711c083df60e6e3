import { toRadians } from "../../src/core/measure/geometry";
import type { PixelBuffer, PixelSource } from "../../src/core/vision/pixels";
import type { Crop } from "../../src/core/vision/pose-detector";

export interface TensorFormat {
  /** The number of rows and of columns. */
  readonly resolution: number;
  /** The value of a channel at 0. A channel at 255 is always 1. */
  readonly minValue: number;
}

type Tensor = Float32Array<ArrayBuffer>;

function readSquare(source: PixelSource, { center }: Crop, sidePx: number, resolution: number) {
  const region = { x: center.x - sidePx / 2, y: center.y - sidePx / 2, w: sidePx, h: sidePx };
  return source.read(region, { width: resolution, height: resolution });
}

function convertPixels({ data }: PixelBuffer, { resolution, minValue }: TensorFormat): Tensor {
  const length = resolution * resolution * 3;
  const tensor = new Float32Array(length);
  const gain = (1 - minValue) / 255;
  for (let target = 0, offset = 0; target < length; target += 3, offset += 4) {
    tensor[target] = (data[offset] as number) * gain + minValue;
    tensor[target + 1] = (data[offset + 1] as number) * gain + minValue;
    tensor[target + 2] = (data[offset + 2] as number) * gain + minValue;
  }
  return tensor;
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

function readCrop(source: PixelSource, crop: Crop, resolution: number): PixelBuffer {
  if (crop.rotationDeg === 0) return readSquare(source, crop, crop.sidePx, resolution);
  const cropResolution = resolution * ROTATION_OVERSAMPLING;
  const boundsResolution = Math.ceil(cropResolution * Math.SQRT2);
  const boundsSidePx = (crop.sidePx * boundsResolution) / cropResolution;
  const bounds = readSquare(source, crop, boundsSidePx, boundsResolution);
  return rotatePixels(bounds, crop.rotationDeg, ROTATION_OVERSAMPLING, resolution);
}

/** Reads `crop` as a row-major RGB tensor, black outside the picture. `source` does the scaling. */
export function readTensor(source: PixelSource, crop: Crop, format: TensorFormat): Tensor {
  return convertPixels(readCrop(source, crop, format.resolution), format);
}

/** Returns a copy of `tensor` flipped from left to right. */
export function mirrorTensor(tensor: Tensor, { resolution }: TensorFormat): Tensor {
  const mirrored = new Float32Array(tensor.length);
  const rowLength = resolution * 3;
  for (let rowStart = 0; rowStart < tensor.length; rowStart += rowLength) {
    let offset = rowStart;
    for (let target = rowStart + rowLength - 3; target >= rowStart; target -= 3) {
      mirrored[target] = tensor[offset++] as number;
      mirrored[target + 1] = tensor[offset++] as number;
      mirrored[target + 2] = tensor[offset++] as number;
    }
  }
  return mirrored;
}
