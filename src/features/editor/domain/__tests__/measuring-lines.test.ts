import { createCalibrationFormSchema } from "../measuring-lines";

const parseLength = (units, length) => createCalibrationFormSchema(units).safeParse({ length });

test.each([
  ["metric", "10", 10],
  ["metric", " 20,5 cm ", 20.5],
  ["imperial", "4", 10.16],
  ["imperial", '12"', 30.48],
])("the %s length %j is %d cm", (units, text, expectedCm) => {
  expect(parseLength(units, text).data.length).toBeCloseTo(expectedCm);
});

test.each(["9.9", "501", "-20", "", "abc", "8 in"])("the metric length %j is refused", (text) => {
  expect(parseLength("metric", text).error.issues).toMatchObject([
    { path: ["length"], message: "Enter a length from 10 to 500 cm." },
  ]);
});
