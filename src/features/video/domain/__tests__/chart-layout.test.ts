import { buildFrames, buildVideo, poseSquat } from "../../../../../test/support/video-scenes";
import { PALETTES } from "../../../../theme/palettes";
import { computeAngleSeries } from "../angle-series";
import { layOutChart } from "../chart-layout";

function layOutKneeChart(frames) {
  const [series] = computeAngleSeries(frames, buildVideo({ angleKeys: ["knee_flexion"] }));
  const style = { width: 348, height: 130, fontSize: 12, palette: PALETTES[4] };
  return { series, ...layOutChart(series, frames, style) };
}

test("1,800 frames are drawn with about one point a pixel, without losing the peak", () => {
  const frames = buildFrames(1800, 30, (index) =>
    poseSquat(index === 901 ? 1 : Math.sin(index / 9) / 9),
  );
  const { series, lines, plot, getY } = layOutKneeChart(frames);
  expect(lines[0].length).toBeLessThanOrEqual(plot.w + 4);
  expect(Math.min(...lines[0].map(({ y }) => y))).toBe(getY(series.statistics.maximum.value));
});

test("the line breaks where a marker is lost", () => {
  const frames = buildFrames(11, 10, (index) => (index === 4 || index === 5 ? {} : poseSquat(0)));
  const { lines, plot } = layOutKneeChart(frames);
  expect(lines.map((line) => [line[0].x - plot.x, line.at(-1).x - plot.x])).toEqual([
    [0, 90],
    [180, 300],
  ]);
});
