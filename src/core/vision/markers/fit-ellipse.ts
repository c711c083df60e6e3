import type { Point } from "../../model/primitives";

/** The pixels of row `y` from column `start` up to, but excluding, column `end`. */
export interface RowSpan {
  readonly y: number;
  readonly start: number;
  readonly end: number;
}

export interface Ellipse extends Point {
  /** The radius of a circle of the same area. */
  readonly radiusPx: number;
  /** The major axis divided by the minor axis. */
  readonly aspectRatio: number;
  /** The root-mean-square distance between the shape's outline and the ellipse. */
  readonly outlineErrorPx: number;
}

/** The variance of a uniform distribution of unit width, such as one pixel. */
const UNIT_VARIANCE = 1 / 12;

function computeMoments(spans: readonly RowSpan[]) {
  let [area, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const span of spans) {
    const length = span.end - span.start;
    const x = (span.start + span.end) / 2;
    const y = span.y + 0.5;
    area += length;
    sumX += length * x;
    sumY += length * y;
    sumXX += length * (x * x + length * length * UNIT_VARIANCE);
    sumXY += length * x * y;
    sumYY += length * (y * y + UNIT_VARIANCE);
  }
  const x = sumX / area;
  const y = sumY / area;
  return {
    area,
    x,
    y,
    varianceX: sumXX / area - x * x,
    varianceY: sumYY / area - y * y,
    covariance: sumXY / area - x * y,
  };
}

/** Fits the ellipse that has the same first and second moments as the pixels of `spans`. */
export function fitEllipse(spans: readonly RowSpan[]): Ellipse {
  const { area, x, y, varianceX, varianceY, covariance } = computeMoments(spans);
  const determinant = varianceX * varianceY - covariance ** 2;
  const majorVariance =
    (varianceX + varianceY) / 2 + Math.hypot((varianceX - varianceY) / 2, covariance);

  // The outline of a filled ellipse lies at a Mahalanobis distance of 2.
  function getRelativeError(dx: number, dy: number): number {
    const quadraticForm = varianceY * dx * dx - 2 * covariance * dx * dy + varianceX * dy * dy;
    return Math.sqrt(quadraticForm / determinant) / 2 - 1;
  }
  let squaredErrorSum = 0;
  for (const span of spans) {
    const dy = span.y + 0.5 - y;
    squaredErrorSum +=
      getRelativeError(span.start - x, dy) ** 2 + getRelativeError(span.end - x, dy) ** 2;
  }

  const radiusPx = Math.sqrt(area / Math.PI);
  return {
    x,
    y,
    radiusPx,
    aspectRatio: majorVariance / Math.sqrt(determinant),
    outlineErrorPx: radiusPx * Math.sqrt(squaredErrorSum / (2 * spans.length)),
  };
}
