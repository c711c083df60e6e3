import { toDegrees } from "../../measure/geometry";
import type { Point } from "../../model/primitives";

export type PointPair = readonly [from: Point, to: Point];

/** A rotation, uniform scaling and translation. */
export interface Similarity {
  readonly scale: number;
  /** In the sense of `rotatePoint`. */
  readonly rotationDeg: number;
  transformPoint(point: Point): Point;
}

function getCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** The least-squares fit to two or more `pairs`. */
export function fitSimilarity(pairs: readonly PointPair[]): Similarity {
  const fromCenter = getCentroid(pairs.map(([from]) => from));
  const toCenter = getCentroid(pairs.map(([, to]) => to));
  let [dot, cross, norm] = [0, 0, 0];
  for (const [from, to] of pairs) {
    const x = from.x - fromCenter.x;
    const y = from.y - fromCenter.y;
    dot += x * (to.x - toCenter.x) + y * (to.y - toCenter.y);
    cross += x * (to.y - toCenter.y) - y * (to.x - toCenter.x);
    norm += x * x + y * y;
  }
  return {
    scale: Math.hypot(dot, cross) / norm,
    rotationDeg: toDegrees(Math.atan2(cross, dot)),
    transformPoint(point) {
      const x = (point.x - fromCenter.x) / norm;
      const y = (point.y - fromCenter.y) / norm;
      return { x: toCenter.x + dot * x - cross * y, y: toCenter.y + cross * x + dot * y };
    },
  };
}
