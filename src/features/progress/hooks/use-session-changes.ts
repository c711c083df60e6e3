import { useEffect, useEffectEvent, useState } from "react";
import type { Measure } from "../../../core/measure/types";
import type { PhotoView } from "../../../core/model/primitives";
import type { Session } from "../../../core/model/session";
import { useServices } from "../../../core/services";
import { type Change, listChanges } from "../domain/changes";
import { getSeriesKey, listMeasurements, type Measurement } from "../domain/measurements";
import { findPreviousMeasurements } from "../store/history-queries";

/** Returns undefined while loading, and when no earlier session is comparable. */
export type ChangeLookup = (measure: Measure, view: PhotoView) => Change | undefined;

/** Gives each result of `session` its change against the last comparable session. */
export function useSessionChanges(session: Session): ChangeLookup {
  const { storage } = useServices();
  const [previous, setPrevious] = useState<readonly Measurement[]>([]);
  const current = listMeasurements(session);

  // Every keystroke in the conclusion replaces `session`, but only these fields affect the search.
  const measurementKeys = current.flatMap(({ seriesKey, mode }) => [seriesKey, mode]);
  const searchKey = [session.id, session.date, ...measurementKeys].join();
  const searchHistory = useEffectEvent(() => findPreviousMeasurements(storage, session));
  useEffect(() => {
    let isCurrent = true;
    searchHistory().then(
      (measurements) => isCurrent && setPrevious(measurements),
      () => isCurrent && setPrevious([]),
    );
    return () => {
      isCurrent = false;
    };
  }, [searchKey]);

  const changes = listChanges(previous, current);
  return (measure, view) => {
    const seriesKey = getSeriesKey(measure, view);
    return changes.find(({ after }) => after.seriesKey === seriesKey);
  };
}
