import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, TurboModuleRegistry } from "react-native";

const LATE_EVENING = new Date(2024, 1, 29, 23, 30);

// The library looks up its Android modules on import, so they are registered first.
const androidPicker = { open: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockImplementation((name) => (name.endsWith("Picker") ? androidPicker : getEnforcing(name)));
const { DateField } = require("../date-field");

/** Picks `date` in the platform's picker, and returns the date that the picker opened on. */
async function pickDate(date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  if (Platform.OS === "ios") {
    const picker = screen.getByLabelText("Date");
    fireEvent(picker, "change", { nativeEvent });
    return new Date(picker.props.date);
  }
  androidPicker.open.mockResolvedValue({ action: "dateSetAction", ...nativeEvent });
  const button = screen.getByRole("button", { name: "Date: 5 Mar 2024" });
  await act(async () => fireEvent.press(button));
  return new Date(androidPicker.open.mock.lastCall[0].value);
}

test("opens on local midnight of its value", async () => {
  render(<DateField label="Date" value="2024-03-05" onChange={jest.fn()} />);
  expect(await pickDate(LATE_EVENING)).toEqual(new Date(2024, 2, 5));
});

test("reports the picked day in local time", async () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2024-03-05" onChange={onChange} />);
  await pickDate(LATE_EVENING);
  expect(onChange.mock.calls).toEqual([["2024-02-29"]]);
});
