import type { Point } from "../../model/primitives";
import type { PixelBuffer } from "../pixels";
import { type Ellipse, fitEllipse, type RowSpan } from "./fit-ellipse";
import { getGreenness } from "./green-pixel";

/** A disc that is turned 60° away from the camera. */
const MAX_ASPECT_RATIO = 2;

/** Leaves room for the highlight on a glossy ball, but not for the hole of a ring. */
const MIN_FILLED_SHARE = 0.8;

/** The tolerated `outlineErrorPx`: pixel and compression noise, plus a share of the radius. */
const OUTLINE_NOISE_PX = 0.6;
const OUTLINE_ERROR_SHARE = 0.035;

/** A connected set of marker-coloured pixels. `x` and `y` are its sub-pixel centre. */
export interface GreenBlob extends Ellipse {
  readonly isRound: boolean;
  /** True when the blob may continue outside the buffer. */
  readonly touchesEdge: boolean;
}

interface FillState {
  readonly data: PixelBuffer["data"];
  readonly visited: Uint8Array;
  readonly minGreenness: number;
}

/** Fills unvisited green pixels from `startIndex` towards `limitIndex`, and returns their count. */
function fillRun(
  { data, visited, minGreenness }: FillState,
  startIndex: number,
  limitIndex: number,
): number {
  const stride = limitIndex < startIndex ? -1 : 1;
  let index = startIndex;
  for (; index !== limitIndex && visited[index] === 0; index += stride) {
    visited[index] = 1;
    const offset = index * 4;
    const red = data[offset] as number;
    const green = data[offset + 1] as number;
    if (getGreenness(red, green, data[offset + 2] as number) <= minGreenness) break;
  }
  return Math.abs(index - startIndex);
}

/** A scanline flood fill. Returns the outermost extent of each row, so holes count as filled. */
function fillBlob({ data, width, height }: PixelBuffer, seed: Point, minGreenness: number) {
  const visited = new Uint8Array(width * height);
  const state = { data, visited, minGreenness };
  const spansByRow = new Map<number, RowSpan>();
  let pixelCount = 0;
  const seedX = Math.floor(seed.x);
  const pendingSpans: RowSpan[] = [{ y: Math.floor(seed.y), start: seedX, end: seedX + 1 }];
  for (const { y, start: scanStart, end: scanEnd } of pendingSpans) {
    if (y < 0 || y >= height) continue;
    const rowIndex = y * width;
    for (let x = Math.max(0, scanStart); x < scanEnd && x < width; x++) {
      if (visited[rowIndex + x] === 1) continue;
      const end = x + fillRun(state, rowIndex + x, rowIndex + width);
      if (end === x) continue;
      const start = x - fillRun(state, rowIndex + x - 1, rowIndex - 1);
      x = end;
      pixelCount += end - start;
      pendingSpans.push({ y: y - 1, start, end }, { y: y + 1, start, end });
      const row = spansByRow.get(y) ?? { start, end };
      spansByRow.set(y, { y, start: Math.min(start, row.start), end: Math.max(end, row.end) });
    }
  }
  return { spans: [...spansByRow.values()], pixelCount };
}

/**
 * Measures the blob around `seed` whose greenness exceeds `minGreenness`. Returns undefined when
 * the pixel at `seed` does not.
 */
export function measureBlob(
  pixels: PixelBuffer,
  seed: Point,
  minGreenness = 0,
): GreenBlob | undefined {
  const { spans, pixelCount } = fillBlob(pixels, seed, minGreenness);
  if (pixelCount === 0) return undefined;
  const ellipse = fitEllipse(spans);
  return {
    ...ellipse,
    isRound:
      ellipse.aspectRatio <= MAX_ASPECT_RATIO &&
      ellipse.outlineErrorPx <= OUTLINE_NOISE_PX + OUTLINE_ERROR_SHARE * ellipse.radiusPx &&
      pixelCount >= MIN_FILLED_SHARE * Math.PI * ellipse.radiusPx ** 2,
    touchesEdge: spans.some(
      ({ y, start, end }) =>
        y === 0 || y === pixels.height - 1 || start === 0 || end === pixels.width,
    ),
  };
}
