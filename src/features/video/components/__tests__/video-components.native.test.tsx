import { fireEvent, render, screen } from "@testing-library/react-native";
import { buildFrames, buildVideo, poseSquat } from "../../../../../test/support/video-scenes";
import { PaletteProvider } from "../../../../theme/palette-provider";
import { STUDIO_PALETTE } from "../../../../theme/palettes";
import { computeAngleSeries } from "../../domain/angle-series";
import { useFrameCursor } from "../../hooks/use-frame-cursor";
import { ServicesContext } from "../../../../core/services";
import { AngleChart } from "../angle-chart";
import { VideoPlayer } from "../video-player";

jest.useFakeTimers();

// The knee flexes by 11° a frame, and is lost in frame 8.
const FRAMES = buildFrames(11, 10, (index) => (index === 8 ? {} : poseSquat(index / 10)));
const [KNEE_SERIES] = computeAngleSeries(FRAMES, buildVideo({ angleKeys: ["knee_flexion"] }));

function KneeChart() {
  const cursor = useFrameCursor(FRAMES, undefined);
  return <AngleChart series={KNEE_SERIES} frames={FRAMES} cursor={cursor} width={348} />;
}

function renderChart() {
  render(
    <ServicesContext value={{ device: {} }}>
      <PaletteProvider palette={STUDIO_PALETTE}>
        <KneeChart />
      </PaletteProvider>
    </ServicesContext>,
  );
  return screen.getByRole("adjustable", { name: "Knee flexion over time" });
}

test("a drag moves the chart's cursor", () => {
  const chart = renderChart();
  // The plot is 300 points wide and starts 36 points in.
  fireEvent(chart, "responderGrant", { nativeEvent: { pageX: 52, locationX: 36 } });
  fireEvent(chart, "responderMove", { nativeEvent: { pageX: 202, locationX: 0 } });
  expect(chart).toHaveAccessibilityValue({ text: "0.50 s · frame 6 of 11 · 55.0°" });
});

test("a screen reader steps through the frames", () => {
  const chart = renderChart();
  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  expect(chart).toHaveAccessibilityValue({ text: "0.10 s · frame 2 of 11 · 11.0°" });
});

test("the player hands the file to the native view as a local source", () => {
  render(<VideoPlayer uri="file:///result.mp4" label="Annotated video" />);
  expect(screen.getByLabelText("Annotated video").props.src).toMatchObject({
    uri: "file:///result.mp4",
    isNetwork: false,
  });
});
