import { classifyValue } from "../../../../core/measure/flags";
import { getSeriesKey } from "../measurements";

export function buildMeasuredSession(date = "2026-01-01", visit = {}) {
  return {
    id: date,
    date: `${date}T12:00:00.000Z`,
    visit: { examiner: "", painArea: "", tags: [], ...visit },
    steps: [],
    metrics: [],
  };
}

export function buildMeasurement(measure, value, overrides = {}) {
  const view = overrides.view ?? "right";
  return {
    seriesKey: getSeriesKey(measure, view),
    measure,
    view,
    mode: "manual",
    value,
    flag: measure.bands && classifyValue(value, measure.bands),
    estimated: false,
    session: buildMeasuredSession(),
    ...overrides,
  };
}
