import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { useToday } from "../use-today";

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 9, 23, 59) }));
afterEach(() => jest.useRealTimers());

test("advances at each midnight", () => {
  const { result } = renderHook(useToday);
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current.getDate()).toBe(10);
  act(() => jest.advanceTimersByTime(24 * 60 * 60_000));
  expect(result.current.getDate()).toBe(11);
});

test("advances when the app returns to the foreground on a later day", () => {
  const { result } = renderHook(useToday);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(new Date(2027, 2, 12, 8));
  act(() => handleChange("active"));
  expect(result.current.getDate()).toBe(12);
});
