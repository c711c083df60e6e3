import type { Point } from "../../model/primitives";
import type { PixelBuffer } from "../pixels";
import { getGreenness } from "./green-pixel";

/** A spot ends where greenness falls to this share of its peak. */
export const SPOT_EDGE_SHARE = 0.7;

/** A small area that is greener than its surroundings, in pixels of the scanned buffer. */
export interface Spot {
  readonly peak: Point;
  readonly greenness: number;
  readonly center: Point;
  readonly diameter: number;
}

interface GreennessMap {
  readonly width: number;
  readonly values: Uint8Array;
  readonly greenIndices: readonly number[];
}

function mapGreenness({ data, width, height }: PixelBuffer): GreennessMap {
  const values = new Uint8Array(width * height);
  const greenIndices: number[] = [];
  for (let offset = 0, end = data.length; offset < end; offset += 4) {
    const red = data[offset] as number;
    const green = data[offset + 1] as number;
    // The hue and saturation limits imply green > 1.25 × red, which spares most pixels the call.
    if (4 * green <= 5 * red) continue;
    const greenness = getGreenness(red, green, data[offset + 2] as number);
    if (greenness === 0) continue;
    values[offset >> 2] = greenness;
    greenIndices.push(offset >> 2);
  }
  return { width, values, greenIndices };
}

/** Of several equal neighbours, only the first in row-major order counts. */
function isLocalMaximum({ values, width }: GreennessMap, index: number): boolean {
  const value = values[index] as number;
  return (
    value > (values[index - 1] ?? 0) &&
    value > (values[index - width] ?? 0) &&
    value >= (values[index + 1] ?? 0) &&
    value >= (values[index + width] ?? 0)
  );
}

function measureSpot(map: GreennessMap, index: number, maxDiameter: number): Spot | undefined {
  const { values, width } = map;
  const greenness = values[index] as number;
  const edgeValue = greenness * SPOT_EDGE_SHARE;
  const reaches: number[] = [];
  let openSideCount = 0;
  for (const stride of [-1, 1, -width, width]) {
    let reach = 1;
    while (reach <= maxDiameter && (values[index + reach * stride] ?? 0) > edgeValue) reach++;
    // One side may be open: sampling can skip a thin strip of skin between a marker and a mat.
    if (reach > maxDiameter && ++openSideCount > 1) return undefined;
    reaches.push(reach > maxDiameter ? 0 : reach);
  }
  const [left = 0, right = 0, up = 0, down = 0] = reaches.map(
    (reach) => reach || Math.max(...reaches),
  );
  const peak = { x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 };
  return {
    peak,
    greenness,
    center: { x: peak.x + (right - left) / 2, y: peak.y + (down - up) / 2 },
    diameter: Math.max(left + right, up + down),
  };
}

/** Lists the green spots of `pixels`, greenest first. One object may yield several. */
export function findSpots(pixels: PixelBuffer, maxDiameter: number): Spot[] {
  const map = mapGreenness(pixels);
  return map.greenIndices
    .filter((index) => isLocalMaximum(map, index))
    .flatMap((index) => measureSpot(map, index, maxDiameter) ?? [])
    .sort((a, b) => b.greenness - a.greenness);
}
