import { formatRange } from "../../../core/measure/format";
import type { Measure } from "../../../core/measure/types";
import { formatRoundValue } from "./change-text";
import { listNormalRanges } from "./chart-shapes";
import { isTooNoisy, type Series } from "./history";

function describeBands({ unit }: Measure, seriesList: readonly Series[]): string | undefined {
  const entries = listNormalRanges(seriesList);
  if (entries.length === 0) return undefined;
  const ranges = entries.map(({ series, range }) =>
    entries.length === 1
      ? formatRange(range, unit)
      : `${formatRange(range, unit)} (${series.label.toLowerCase()})`,
  );
  return `Shaded: normal, ${ranges.join(" and ")}.`;
}

/** Explains how to read the chart of `measure`, in a few short sentences. */
export function describeChart(measure: Measure, seriesList: readonly Series[]): string {
  const { directions, changeThreshold, unit } = measure;
  const measurements = seriesList.flatMap((series) => series.measurements);
  const modeCount = new Set(measurements.map(({ mode }) => mode)).size;
  return [
    describeBands(measure, seriesList),
    directions && `Above 0: ${directions.positive}; below 0: ${directions.negative}.`,
    changeThreshold && `Measurement error: ${formatRoundValue(changeThreshold, unit)}.`,
    isTooNoisy(measure) && "That is too large to track this measure from photos.",
    measurements.some(({ estimated }) => estimated) && "Hollow points are estimated.",
    modeCount > 1 && "Only values from the same analysis mode are compared.",
  ]
    .filter(Boolean)
    .join(" ");
}
