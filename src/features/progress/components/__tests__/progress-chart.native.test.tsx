import { fireEvent, render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { CRANIOVERTEBRAL } from "../../../../core/measure/measures/sagittal";
import { buildMeasuredSession, buildMeasurement } from "../../domain/__tests__/builders";
import { listMeasureHistories, listSeries } from "../../domain/history";
import { ProgressChart } from "../progress-chart";

jest.useFakeTimers();

// The plot spans x = 38…338 and y = 10…180 for 55°…35°, so the points are (50, 163) and (326, 27).
function renderChart() {
  const [history] = listMeasureHistories([
    buildMeasurement(CRANIOVERTEBRAL, 37, { session: buildMeasuredSession("2026-01-01") }),
    buildMeasurement(CRANIOVERTEBRAL, 53, { session: buildMeasuredSession("2026-02-01") }),
  ]);
  const handlers = { onSelectSession: jest.fn(), onOpenSession: jest.fn() };
  render(
    <ProgressChart
      measure={CRANIOVERTEBRAL}
      seriesList={listSeries(history, [])}
      width={338}
      selectedDate={history.latest.session.date}
      {...handlers}
    />,
  );
  return handlers;
}

function pressChart(locationX, locationY) {
  const chart = screen.getByRole("img", { name: "Chart of Craniovertebral angle" });
  fireEvent(chart, "pressIn", { nativeEvent: { locationX, locationY } });
  fireEvent.press(chart);
}

test("draws the line between the two points, in the plot's coordinates", () => {
  renderChart();
  const paths = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d.trim());
  expect(paths).toContain("M12 163 L288 27");
});

test("a press near a point opens its session", () => {
  const { onOpenSession } = renderChart();
  pressChart(60, 150);
  expect(onOpenSession).toHaveBeenCalledWith("2026-01-01");
});

test("a press away from every point only selects the nearest session", () => {
  const { onSelectSession, onOpenSession } = renderChart();
  pressChart(300, 120);
  expect(onSelectSession).toHaveBeenCalledWith("2026-02-01");
  expect(onOpenSession).not.toHaveBeenCalled();
});
