import type { PixelBuffer } from "../pixels";
import type { Ellipse } from "./fit-ellipse";

const SAMPLE_COUNT = 16;

/** Shares of the minor radius. The outer ring stays clear of the blurred edge. */
const INNER_RING_SHARE = 0.2;
const OUTER_RING_SHARE = 0.6;

/** At the outer ring a ball's surface has turned by 37°, and a sticker on a limb by under 10°. */
const MIN_BALL_CONTRAST = 0.08;

/** Returns the mean luma on a circle, and the amplitude of its change from one side to the other. */
function sampleRing({ data, width }: PixelBuffer, ellipse: Ellipse, radiusShare: number) {
  const radius = (radiusShare * ellipse.radiusPx) / Math.sqrt(ellipse.aspectRatio);
  let [sum, sumX, sumY] = [0, 0, 0];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const cos = Math.cos((2 * Math.PI * index) / SAMPLE_COUNT);
    const sin = Math.sin((2 * Math.PI * index) / SAMPLE_COUNT);
    const offset =
      4 * (Math.floor(ellipse.y + radius * sin) * width + Math.floor(ellipse.x + radius * cos));
    const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + 3);
    const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    sum += luma;
    sumX += luma * cos;
    sumY += luma * sin;
  }
  return { mean: sum / SAMPLE_COUNT, amplitude: (2 * Math.hypot(sumX, sumY)) / SAMPLE_COUNT };
}

/** A flat sticker is evenly lit. A ball is brighter on one side or, lit head-on, in the middle. */
export function hasBallShading(pixels: PixelBuffer, ellipse: Ellipse): boolean {
  const inner = sampleRing(pixels, ellipse, INNER_RING_SHARE);
  const outer = sampleRing(pixels, ellipse, OUTER_RING_SHARE);
  return Math.max(outer.amplitude, inner.mean - outer.mean) > MIN_BALL_CONTRAST * outer.mean;
}
