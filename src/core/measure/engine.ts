import { toBodyFrame } from "./body-frame";
import { classifyValue } from "./flags";
import { wrapDegrees } from "./geometry";
import { createPointLookup, findLandmark } from "./landmarks";
import type { Finding, Measure, MeasuredFrame, MeasureResult, PointLookup } from "./types";
import { roundForUnit } from "./units";

function createBodyLookup(measure: Measure, frame: MeasuredFrame): PointLookup {
  const getImagePoint = createPointLookup(frame.landmarks);
  return (key) => toBodyFrame(getImagePoint(key), frame, measure.side);
}

function isEstimated(measure: Measure, frame: MeasuredFrame): boolean {
  return measure.landmarks.some((key) => !findLandmark(frame.landmarks, key)?.confirmed);
}

function selectFinding({ bands, findings }: Measure, value: number): Finding | undefined {
  if (!bands) return undefined;
  const [min, max] = bands.normal;
  if (value < min) return findings?.low;
  return value > max ? findings?.high : undefined;
}

/**
 * Evaluates `measure` on one photo or video frame, relative to `neutralFrame` if given.
 * Returns undefined when a landmark is missing or two of them coincide.
 */
export function evaluateMeasure(
  measure: Measure,
  frame: MeasuredFrame,
  neutralFrame?: MeasuredFrame,
): MeasureResult | undefined {
  const getPoint = createBodyLookup(measure, frame);
  let rawValue = measure.compute(getPoint);
  if (neutralFrame) {
    rawValue = wrapDegrees(rawValue - measure.compute(createBodyLookup(measure, neutralFrame)));
  }
  const grading = measure.gradedBy && evaluateMeasure(measure.gradedBy, frame);
  if (!Number.isFinite(rawValue) || (measure.gradedBy && !grading)) return undefined;

  const value = roundForUnit(rawValue, measure.unit);
  return {
    measure,
    value,
    flag: grading ? grading.flag : measure.bands && classifyValue(value, measure.bands),
    finding: grading ? grading.finding : selectFinding(measure, value),
    estimated: isEstimated(measure, frame) || isEstimated(measure, neutralFrame ?? frame),
    grading,
    lengthCm:
      measure.computeLength && frame.scalePxPerCm
        ? measure.computeLength(getPoint) / frame.scalePxPerCm
        : undefined,
    terms: (measure.terms ?? []).map(({ name, compute }) => ({
      name,
      value: roundForUnit(compute(getPoint), measure.unit),
    })),
  };
}
