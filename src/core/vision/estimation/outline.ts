import { containsPoint } from "../../measure/geometry";
import type { Point, Size } from "../../model/primitives";
import type { PixelSource } from "../pixels";
import type { BodyMask } from "../pose-detector";
import { sampleBodyMask } from "./body-mask";
import { refineEdge } from "./refine-edge";
import { moveAlong } from "./segment-frame";

/**
 * Returns the point nearest to `expected` at which a line in the direction `outward` leaves the
 * body. Returns undefined beyond `toleranceCm`: the outline there is hair, clothing or another limb.
 */
export type EdgeFinder = (
  expected: Point,
  outward: Point,
  toleranceCm: number,
) => Point | undefined;

export interface OutlineSource {
  readonly bodyMask: BodyMask;
  readonly imageSize: Size;
  /** Without them, edges have only the mask's resolution of about 1 cm. */
  readonly pixels?: PixelSource;
}

const SEARCH_STEP_CM = 0.5;

/** This close to the picture's border, the mask ends because the picture does. */
const BORDER_MARGIN_CM = 1;

export function createEdgeFinder(
  { bodyMask, imageSize, pixels }: OutlineSource,
  pxPerCm: number,
): EdgeFinder {
  const margin = BORDER_MARGIN_CM * pxPerCm;
  const interior = {
    x: margin,
    y: margin,
    w: imageSize.width - 2 * margin,
    h: imageSize.height - 2 * margin,
  };

  const findMaskEdge: EdgeFinder = (expected, outward, toleranceCm) => {
    const getPoint = (step: number) =>
      moveAlong(expected, outward, step * SEARCH_STEP_CM * pxPerCm);
    for (let stepCount = 0; stepCount < toleranceCm / SEARCH_STEP_CM; stepCount++) {
      for (const step of [stepCount, -stepCount - 1]) {
        const inner = sampleBodyMask(bodyMask, getPoint(step));
        const outer = sampleBodyMask(bodyMask, getPoint(step + 1));
        if (inner > 0 && outer <= 0) return getPoint(step + inner / (inner - outer));
      }
    }
    return undefined;
  };

  return (expected, outward, toleranceCm) => {
    const edge = findMaskEdge(expected, outward, toleranceCm);
    if (!edge || !containsPoint(interior, edge)) return undefined;
    return pixels ? refineEdge(pixels, edge, outward, pxPerCm) : edge;
  };
}

/**
 * Returns the point of `edges` with the highest `getScoreCm`. A body's curves are flat at their
 * apex, so every point within about `softnessCm` of the best one counts.
 */
export function findApex(
  edges: readonly Point[],
  getScoreCm: (edge: Point) => number,
  softnessCm: number,
): Point {
  const bestScore = Math.max(...edges.map(getScoreCm));
  let [x, y, total] = [0, 0, 0];
  for (const edge of edges) {
    const weight = Math.exp((getScoreCm(edge) - bestScore) / softnessCm);
    [x, y, total] = [x + weight * edge.x, y + weight * edge.y, total + weight];
  }
  return { x: x / total, y: y / total };
}
