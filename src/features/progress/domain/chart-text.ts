import { formatRange, VIEW_LABELS } from "../../../core/measure/format";
import type { Measure } from "../../../core/measure/types";
import { formatRoundValue } from "./change-text";
import { isTooNoisy, type Series } from "./history";

/** Joins the distinct texts of the series. The front and back views of one measure can differ. */
function describeByView(
  seriesList: readonly Series[],
  describeMeasure: (measure: Measure) => string | undefined,
): string {
  const viewsByText = new Map(
    seriesList.flatMap(({ latest: { measure, view } }) => {
      const text = describeMeasure(measure);
      return text ? [[text, VIEW_LABELS[view].toLowerCase()]] : [];
    }),
  );
  return [...viewsByText]
    .map(([text, view]) => (viewsByText.size === 1 ? text : `${text} (${view})`))
    .join(" and ");
}

/** Explains how to read the chart of `measure`, in a few short sentences. */
export function describeChart(measure: Measure, seriesList: readonly Series[]): string {
  const { directions } = measure;
  const measurements = seriesList.flatMap((series) => series.measurements);
  const modeCount = new Set(measurements.map(({ mode }) => mode)).size;
  const ranges = describeByView(
    seriesList,
    ({ bands, unit }) => bands && formatRange(bands.normal, unit),
  );
  const errors = describeByView(seriesList, ({ changeThreshold, unit }) =>
    changeThreshold ? `±${formatRoundValue(changeThreshold, unit)}` : undefined,
  );
  return [
    ranges && `Shaded: normal, ${ranges}.`,
    directions && `Above 0: ${directions.positive}; below 0: ${directions.negative}.`,
    errors && `Measurement error: ${errors}.`,
    isTooNoisy(measure) && "That is too large to track this measure from photos.",
    measurements.some(({ estimated }) => estimated) && "Hollow points are estimated.",
    modeCount > 1 && "Only values from the same analysis mode are compared.",
  ]
    .filter(Boolean)
    .join(" ");
}
