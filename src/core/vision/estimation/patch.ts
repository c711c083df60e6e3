import type { Point, Size } from "../../model/primitives";
import type { PixelSource } from "../pixels";

/** A grid of samples centred on `center`. Its axes are unit vectors in the image. */
export interface PatchGrid extends Size {
  readonly center: Point;
  readonly xAxis: Point;
  readonly yAxis: Point;
  readonly stepPx: number;
}

/** Samples `grid` from one small read of `source`. Returns row-major RGB triples. */
export function readPatch(source: PixelSource, grid: PatchGrid): Float32Array {
  const { center, xAxis, yAxis, stepPx, width, height } = grid;
  const side = Math.ceil(Math.hypot(width, height)) + 2;
  const sidePx = side * stepPx;
  const { data } = source.read(
    { x: center.x - sidePx / 2, y: center.y - sidePx / 2, w: sidePx, h: sidePx },
    { width: side, height: side },
  );

  const patch = new Float32Array(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const column = (index % width) - (width - 1) / 2;
    const row = Math.floor(index / width) - (height - 1) / 2;
    const x = (side - 1) / 2 + column * xAxis.x + row * yAxis.x;
    const y = (side - 1) / 2 + column * xAxis.y + row * yAxis.y;
    const right = x % 1;
    const down = y % 1;
    let upper = ((y - down) * side + (x - right)) * 4;
    let lower = upper + side * 4;
    for (let channel = 0; channel < 3; channel++, upper++, lower++) {
      patch[index * 3 + channel] =
        (1 - down) * ((1 - right) * (data[upper] as number) + right * (data[upper + 4] as number)) +
        down * ((1 - right) * (data[lower] as number) + right * (data[lower + 4] as number));
    }
  }
  return patch;
}

/** Returns the fractional index of the highest score, or undefined when it is at either end. */
export function findPeakIndex(scores: readonly number[]): number | undefined {
  const peak = Math.max(...scores);
  const index = scores.indexOf(peak);
  const [before, after] = [scores[index - 1], scores[index + 1]];
  if (before === undefined || after === undefined) return undefined;
  // The vertex of the parabola through the three scores.
  return index + (after - before) / (2 * (2 * peak - before - after));
}
