import type { Point, Rect } from "../../model/primitives";
import type { PixelBuffer, PixelSource } from "../pixels";

/** One pixel of every `step` × `step` block of a picture's region. */
export interface SampledRegion {
  readonly pixels: PixelBuffer;
  readonly step: number;
  toImagePoint(samplePoint: Point): Point;
  toSamplePoint(imagePoint: Point): Point;
}

export function readSampledRegion(source: PixelSource, region: Rect, step: number): SampledRegion {
  // The middle of an even block is a pixel corner, which renderers round in different directions.
  const shift = step % 2 === 0 ? 0.5 : 0;
  const x = Math.floor(region.x) + shift;
  const y = Math.floor(region.y) + shift;
  const width = Math.ceil(region.w / step);
  const height = Math.ceil(region.h / step);
  return {
    pixels: source.read({ x, y, w: width * step, h: height * step }, { width, height }, "nearest"),
    step,
    toImagePoint: (point) => ({ x: x + point.x * step, y: y + point.y * step }),
    toSamplePoint: (point) => ({ x: (point.x - x) / step, y: (point.y - y) / step }),
  };
}
