import fc from "fast-check";
import { PELVIS_LEVEL_BACK, PELVIS_LEVEL_FRONT } from "../../../../core/measure/measures/levels";
import { CRANIOVERTEBRAL } from "../../../../core/measure/measures/sagittal";
import { PALETTES } from "../../../../theme/palettes";
import { createChartScales, createValueAxis } from "../chart-scales";
import { createBackdropShapes, createSeriesMarkers, getSeriesStyle } from "../chart-shapes";
import { describeChart } from "../chart-text";
import { listMeasureHistories, listSeries } from "../history";
import { buildMeasuredSession, buildMeasurement } from "./builders";

const PLOT = { x: 0, y: 0, w: 324, h: 200 };
const PALETTE = PALETTES[1];

const toSeriesList = (measurements) => listSeries(listMeasureHistories(measurements)[0], []);

const buildAngle = (date, value, overrides) =>
  buildMeasurement(CRANIOVERTEBRAL, value, { session: buildMeasuredSession(date), ...overrides });

test("spaces points by their dates", () => {
  const measurements = ["2026-01-01", "2026-01-04", "2026-01-31"].map((date) =>
    buildAngle(date, 45),
  );
  const { getX } = createChartScales(toSeriesList(measurements), PLOT);
  expect(measurements.map(({ session }) => getX(session.date))).toEqual([12, 42, 312]);
});

test("centres a single date", () => {
  const { dateTicks } = createChartScales(toSeriesList([buildAngle("2026-01-01", 45)]), PLOT);
  expect(dateTicks).toEqual([{ x: 162, label: "1 Jan 2026" }]);
});

test("the value axis covers the values, the normal limit and two error thresholds", () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -180, max: 180 }), { minLength: 1 });
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      const measurements = values.map((value) => buildAngle("2026-01-01", value));
      const { min, max, ticks } = createValueAxis(toSeriesList(measurements));
      expect(min).toBeLessThan(Math.min(50, ...values));
      expect(max).toBeGreaterThan(Math.max(50, ...values));
      expect(max - min).toBeGreaterThanOrEqual(10);
      expect(ticks.length).toBeLessThanOrEqual(8);
    }),
    { examples: [[[50]]] },
  );
});

test("shades a one-sided normal range up to the edge of the plot", () => {
  // The axis runs from 35° to 55°, so 50° and above is its top quarter.
  const seriesList = toSeriesList([buildAngle("2026-01-01", 37), buildAngle("2026-02-01", 53)]);
  const [band] = createBackdropShapes(seriesList, createChartScales(seriesList, PLOT), PALETTE);
  expect(band).toMatchObject({ kind: "rect", x: 0, y: 0, w: 324, h: 50 });
});

test("draws an estimated value hollow", () => {
  const seriesList = toSeriesList([
    buildAngle("2026-01-01", 45, { estimated: true }),
    buildAngle("2026-02-01", 45),
  ]);
  const style = getSeriesStyle(0, PALETTE);
  const shapes = createSeriesMarkers(seriesList[0], createChartScales(seriesList, PLOT), style);
  expect(shapes.filter(({ kind }) => kind === "circle")).toMatchObject([
    { center: { x: 312 }, color: style.color },
    { center: { x: 12 }, color: PALETTE.card },
  ]);
});

test("names both normal ranges when the views differ", () => {
  const seriesList = toSeriesList([
    buildMeasurement(PELVIS_LEVEL_FRONT, 1, { view: "front" }),
    buildMeasurement(PELVIS_LEVEL_BACK, 1, { view: "back" }),
  ]);
  expect(describeChart(PELVIS_LEVEL_FRONT, seriesList)).toBe(
    "Shaded: normal, within ±3° (front view) and within ±5° (back view). " +
      "Above 0: right side lower; below 0: left side lower. " +
      "Measurement error: ±3° (front view) and ±8° (back view).",
  );
});
