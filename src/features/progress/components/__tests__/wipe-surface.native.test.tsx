import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { WipeSurface } from "../wipe-surface";

function renderSurface() {
  const onChange = jest.fn();
  const size = { width: 400, height: 500 };
  render(<WipeSurface label="Wipe" size={size} percent={50} stepPercent={2} onChange={onChange} />);
  return onChange;
}

test("a drag moves the divider to the finger", () => {
  const onChange = renderSurface();
  act(() =>
    fireGestureHandler(getByGestureTestId("wipe-pan"), [{ x: 200 }, { x: 190 }, { x: 100 }]),
  );
  expect(onChange).toHaveBeenLastCalledWith(25);
});

test.each([
  ["increment", 52],
  ["decrement", 48],
])("a screen reader's %s moves the divider to %d", (actionName, expectedPercent) => {
  const onChange = renderSurface();
  const slider = screen.getByRole("adjustable", { name: "Wipe" });
  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
  expect(onChange).toHaveBeenCalledWith(expectedPercent);
});
