import { createSubjectFormSchema, toSubjectFormValues } from "../subject-form";

function parseForm(units, values, subject) {
  return createSubjectFormSchema(units, subject).safeParse({
    ...toSubjectFormValues(subject),
    name: "Test A",
    ...values,
  });
}

test.each([
  ["metric", { heightCm: " 170,5 " }, 170.5],
  ["metric", { heightCm: "170 cm" }, 170],
  ["metric", { heightCm: "" }, undefined],
  ["imperial", { heightFeet: "5", heightInches: "7" }, 170.18],
  ["imperial", { heightFeet: "6'" }, 182.88],
  ["imperial", { heightInches: "67" }, 170.18],
])("reads the %s height %j", (units, values, expectedCm) => {
  expect(parseForm(units, values).data.heightCm).toBe(expectedCm);
});

test.each([
  ["metric", { name: "   " }, "name"],
  ["metric", { heightCm: "1,70" }, "heightCm"],
  ["metric", { birthYear: "85" }, "birthYear"],
  ["metric", { birthYear: "2999" }, "birthYear"],
  ["imperial", { heightFeet: "5.7" }, "heightFeet"],
  ["imperial", { heightFeet: "5", heightInches: "14" }, "heightFeet"],
])("refuses the %s input %j", (units, values, expectedField) => {
  expect(parseForm(units, values).error.issues.map(({ path }) => path[0])).toEqual([expectedField]);
});

test("removes stray spaces from a name", () => {
  expect(parseForm("metric", { name: "  Test   A " }).data.name).toBe("Test A");
});

test("an untouched height survives editing in imperial units", () => {
  expect(parseForm("imperial", {}, { heightCm: 170 }).data.heightCm).toBe(170);
});
