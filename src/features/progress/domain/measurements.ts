import { listSlots } from "../../../core/measure/slots";
import type { Measure } from "../../../core/measure/types";
import type { PhotoView } from "../../../core/model/primitives";
import type { Metric, Session } from "../../../core/model/session";

/** The part of a session that its history needs: no photos, landmarks or videos. */
export type MeasuredSession = Pick<Session, "id" | "date" | "visit" | "steps" | "metrics">;

/** The value of one measure in one session. */
export interface Measurement extends Pick<
  Metric,
  "view" | "mode" | "value" | "flag" | "estimated"
> {
  readonly seriesKey: string;
  readonly measure: Measure;
  readonly session: MeasuredSession;
}

/** Equal for values of the same measure, view, side and reference line. */
export function getSeriesKey({ key, side, overlay }: Measure, view: PhotoView): string {
  return [key, view, side, overlay.reference].join("|");
}

/** Lists the stored metrics of `session` that belong to a measure. Ruler lengths do not. */
export function listMeasurements(session: MeasuredSession): Measurement[] {
  return listSlots(session.steps).flatMap(({ view, measures }) =>
    measures.flatMap((measure) => {
      const metric = session.metrics.find(
        (candidate) =>
          candidate.key === measure.key &&
          candidate.view === view &&
          candidate.side === measure.side,
      );
      if (!metric) return [];
      const { mode, value, flag, estimated } = metric;
      const seriesKey = getSeriesKey(measure, view);
      return { seriesKey, measure, view, mode, value, flag, estimated, session };
    }),
  );
}
