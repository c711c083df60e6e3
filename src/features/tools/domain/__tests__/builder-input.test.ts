import { selectBuilderInput } from "../builder-input";

const RECORDS = [
  { id: "a", name: "Knee" },
  { id: "b", name: "knee copy" },
];

test("a record may keep its own name", () => {
  expect(selectBuilderInput(RECORDS, "a")).toEqual({
    initialContent: RECORDS[0],
    takenNames: ["knee copy"],
  });
});

test("a copy starts with a name that is free", () => {
  expect(selectBuilderInput(RECORDS, undefined, "a").initialContent.name).toBe("Knee copy 1");
});

test("a missing record gives no input", () => {
  expect(selectBuilderInput(RECORDS, "deleted")).toBeUndefined();
});
