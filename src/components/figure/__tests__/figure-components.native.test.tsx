import { fireEvent, render, screen } from "@testing-library/react-native";
import { LandmarkFigure } from "../landmark-figure";
import { SceneImage } from "../scene-image";
import { Silhouette } from "../silhouette";

test("SceneImage hands the native view a base64 SVG data URI", () => {
  render(<SceneImage scene={{ pose: { form: "side" } }} aspectRatio={1} label="Standing" />);
  const [header, base64] = screen.getByLabelText("Standing").props.source[0].uri.split(",");
  expect(header).toBe("data:image/svg+xml;base64");
  expect(atob(base64)).toMatch(/^<svg .*<path .*<\/svg>$/);
});

test("a tap on the viewer's right of the front figure selects the left knee", () => {
  const handlePress = jest.fn();
  render(
    <LandmarkFigure
      view="front"
      landmarkKeys={["hip_L", "knee_L", "knee_R", "ankle_L"]}
      height={400}
      onPressLandmark={handlePress}
    />,
  );
  fireEvent(screen.getByLabelText("Front view figure"), "responderRelease", {
    nativeEvent: { locationX: 120, locationY: 280 },
  });
  expect(handlePress).toHaveBeenCalledWith("knee_L");
});

test.each([
  ["front", 1],
  ["custom", 0],
])("view %s has %d silhouette", (view, expectedCount) => {
  render(<Silhouette slot={{ view }} />);
  expect(screen.queryAllByLabelText("Outline of the pose")).toHaveLength(expectedCount);
});
