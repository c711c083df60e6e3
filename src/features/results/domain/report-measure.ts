import {
  BASIS_LABELS,
  describeDirection,
  formatFlag,
  formatLength,
  formatRange,
  formatResultValue,
  formatValue,
  getMeasureTitle,
} from "../../../core/measure/format";
import { GOLDEN_RATIO } from "../../../core/measure/measures/proportions";
import type { MeasureResult } from "../../../core/measure/types";
import type { Flag } from "../../../core/model/primitives";
import type { UnitSystem } from "../../../core/model/settings";
import type { ResultTone } from "../../../theme/scale-colors";

/** How a result is judged, in words and colour. */
export interface ResultStatus {
  readonly label: string;
  readonly tone: ResultTone;
  /** Absent for a proportion, and for a measure that has no normal range. */
  readonly flag?: Flag;
  readonly estimated: boolean;
}

/** One result with all of its wording. */
export interface ReportMeasure {
  readonly result: MeasureResult;
  readonly title: string;
  readonly valueText: string;
  /** The direction in words and, for a symmetry measure, the length. May be empty. */
  readonly detailText: string;
  readonly status: ResultStatus;
  /** What the graduated scale shows. */
  readonly scaleResult: MeasureResult;
  /** The range on the scale. Absent when the measure has none. */
  readonly rangeText?: string;
  /** Present when the range is not an established one. */
  readonly basisText?: string;
  readonly terms: readonly { readonly name: string; readonly valueText: string }[];
}

export function createStatus({
  flag,
  estimated,
}: Pick<MeasureResult, "flag" | "estimated">): ResultStatus {
  return { label: formatFlag({ flag, estimated }), tone: flag ?? "primary", flag, estimated };
}

/** A proportion is never a defect, so it has neither a flag nor a flag's colour. */
function createProportionStatus({ flag, value, estimated }: MeasureResult): ResultStatus {
  const side = value > 0 ? "Above" : "Below";
  const label = `${flag === "normal" ? "Close to" : side} 1.618`;
  return {
    label: estimated ? `Estimated ${label.toLowerCase()}` : label,
    tone: "primary",
    estimated,
  };
}

function describeRange(result: MeasureResult, isProportion: boolean): string | undefined {
  const { grading } = result;
  const { bands, unit, directions } = (grading ?? result).measure;
  if (!bands) return undefined;
  // Values are shown without their sign, so a range that is not centred on 0 needs its direction.
  const [min, max] = bands.normal;
  const direction = directions && min !== -max ? ` ${directions.positive}` : "";
  const sentences = [
    grading && `${grading.measure.name}: ${formatResultValue(grading)}`,
    `${isProportion ? "Golden band" : "Normal"}: ${formatRange(bands.normal, unit)}${direction}`,
  ];
  return sentences.filter(Boolean).join(". ");
}

export function createReportMeasure(result: MeasureResult, units: UnitSystem): ReportMeasure {
  const { measure } = result;
  const isProportion = measure === GOLDEN_RATIO;
  const scaleResult = result.grading ?? result;
  const { bands } = scaleResult.measure;
  const lengthText = measure.computeLength && formatLength(result.lengthCm, units);
  return {
    result,
    title: getMeasureTitle(measure),
    valueText: formatResultValue(result),
    detailText: [describeDirection(result), lengthText].filter(Boolean).join(" · "),
    status: isProportion ? createProportionStatus(scaleResult) : createStatus(result),
    scaleResult,
    rangeText: describeRange(result, isProportion),
    basisText: bands && !isProportion ? BASIS_LABELS[bands.basis] : undefined,
    terms: result.terms.map(({ name, value }) => ({
      name,
      valueText: formatValue(value, measure.unit),
    })),
  };
}
