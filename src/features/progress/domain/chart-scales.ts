import { computeTickStep } from "../../../core/drawing/tick-step";
import { roundTo } from "../../../core/measure/geometry";
import type { Rect } from "../../../core/model/primitives";
import { formatDate } from "../../../core/text/dates";
import type { Series } from "./history";
import type { Measurement } from "./measurements";

const TARGET_SECTION_COUNT = 5;

/** The axis spans at least this many error thresholds, so that noise does not look like a trend. */
const MIN_SPAN_IN_THRESHOLDS = 2;

/** The share of the span that is added at each end, so that no value lies on the plot's edge. */
const VALUE_PADDING_SHARE = 0.04;

const TIME_PADDING = 12;
const DATE_LABEL_SPACING = 105;

interface ValueAxis {
  readonly min: number;
  readonly max: number;
  /** Evenly spaced round values from `min` to `max`. */
  readonly ticks: readonly number[];
}

export interface ChartScales {
  readonly plot: Rect;
  readonly valueAxis: ValueAxis;
  readonly dateTicks: readonly { readonly x: number; readonly label: string }[];
  getX(isoDate: string): number;
  getY(value: number): number;
}

/** Creates an axis that covers every value of `seriesList` and the limits of its normal ranges. */
export function createValueAxis(seriesList: readonly Series[]): ValueAxis {
  const measures = seriesList.map(({ latest }) => latest.measure);
  const values = [
    ...seriesList.flatMap(({ measurements }) => measurements.map(({ value }) => value)),
    ...measures.flatMap(({ bands }) => bands?.normal ?? []).filter(Number.isFinite),
  ];
  const low = Math.min(...values);
  const high = Math.max(...values);
  const threshold = Math.max(...measures.map(({ changeThreshold = 1 }) => changeThreshold));
  const span = Math.max(high - low, MIN_SPAN_IN_THRESHOLDS * threshold);
  const margin = (span - (high - low)) / 2 + span * VALUE_PADDING_SHARE;

  const step = computeTickStep(span / TARGET_SECTION_COUNT);
  const firstIndex = Math.floor((low - margin) / step);
  const lastIndex = Math.ceil((high + margin) / step);
  const getTick = (index: number) => roundTo(index * step, 6);
  return {
    min: getTick(firstIndex),
    max: getTick(lastIndex),
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
      getTick(firstIndex + index),
    ),
  };
}

/** Maps the dates and values of a non-empty `seriesList` into `plot`. */
export function createChartScales(seriesList: readonly Series[], plot: Rect): ChartScales {
  const valueAxis = createValueAxis(seriesList);
  const times = seriesList.flatMap(({ measurements }) =>
    measurements.map(({ session }) => Date.parse(session.date)),
  );
  const startTime = Math.min(...times);
  const duration = Math.max(...times) - startTime;

  function getX(isoDate: string): number {
    const share = duration === 0 ? 0.5 : (Date.parse(isoDate) - startTime) / duration;
    return plot.x + TIME_PADDING + share * (plot.w - 2 * TIME_PADDING);
  }

  function getY(value: number): number {
    return plot.y + (plot.h * (valueAxis.max - value)) / (valueAxis.max - valueAxis.min);
  }

  const intervalCount = Math.max(1, Math.floor(plot.w / DATE_LABEL_SPACING));
  const dateTicks = Array.from({ length: intervalCount + 1 }, (_, index) => {
    const date = new Date(startTime + (duration * index) / intervalCount).toISOString();
    return { x: getX(date), label: formatDate(date) };
  }).filter((tick, index, ticks) => tick.label !== ticks[index - 1]?.label);

  return { plot, valueAxis, dateTicks, getX, getY };
}

export function getChartPoint({ getX, getY }: ChartScales, { session, value }: Measurement) {
  return { x: getX(session.date), y: getY(value) };
}
