import moment from "moment";
import { moveToDay, parseTags } from "../visit-edits";

test("parseTags drops blanks, stray spaces and repeats", () => {
  expect(parseTags(" after  run,, After run ; barefoot,", [])).toEqual(["after run", "barefoot"]);
});

test("parseTags uses the spelling of a known tag", () => {
  expect(parseTags("Brace On", ["brace on"])).toEqual(["brace on"]);
});

test("moveToDay keeps the local time of day", () => {
  const timestamp = new Date(2024, 0, 31, 23, 30).toISOString();
  expect(moveToDay(timestamp, "2023-06-15")).toBe(new Date(2023, 5, 15, 23, 30).toISOString());
});

test("moveToDay never gives a time in the future", () => {
  const now = new Date(2024, 2, 5, 9, 0);
  const timestamp = new Date(2024, 2, 1, 18, 0).toISOString();
  expect(moveToDay(timestamp, "2024-03-05", moment(now))).toBe(now.toISOString());
});
