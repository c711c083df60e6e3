import { getFieldMessages } from "../../../../../test/support/form-issues";
import { createSurveyFormSchema, toSurveyFormValues } from "../survey-form";
import { listPointKeys, resolvePointKey } from "../survey-points";

const SCHEMA = createSurveyFormSchema(["Élbow study"]);
const ANGLE = { id: "1", label: "Leg", p1: "hip_L", vertex: "knee_L", p2: "ankle_L" };

function buildValues(angleOverrides = {}, overrides = {}) {
  const angles = [{ ...ANGLE, min: "", max: "", ...angleOverrides }];
  return { name: "Legs", view: "front", angles, ...overrides };
}

test("a blank form gets a message for every required field at once", () => {
  expect(getFieldMessages(SCHEMA, toSurveyFormValues())).toEqual({
    name: "Enter a name.",
    "angles.0.label": "Enter a name.",
    "angles.0.p1": "Choose a point.",
    "angles.0.vertex": "Choose a point.",
    "angles.0.p2": "Choose a point.",
  });
});

test("refuses another survey's name, whatever its case, accents and spacing", () => {
  expect(getFieldMessages(SCHEMA, buildValues({}, { name: " elbow  STUDY" }))).toEqual({
    name: "Another survey has this name.",
  });
});

test("refuses a repeated angle name", () => {
  const values = buildValues();
  values.angles.push({ ...values.angles[0], id: "2", label: "leg " });
  expect(getFieldMessages(SCHEMA, values)).toEqual({
    "angles.1.label": "Another angle has this name.",
  });
});

test.each([
  [{ p2: "hip_L" }, "p2", /already uses this point/],
  [{ p1: "C7" }, "p1", /view does not show/],
  [{ min: "abc" }, "min", /from 0 to 180/],
  [{ max: "181" }, "max", /from 0 to 180/],
  [{ p2: "@plumb", max: "100" }, "max", /from 0 to 90/],
  [{ min: "50", max: "40" }, "max", /more than 50/],
])("refuses the angle %j beside its field %s", (angleOverrides, field, expectedMessage) => {
  expect(getFieldMessages(SCHEMA, buildValues(angleOverrides))).toEqual({
    [`angles.0.${field}`]: expect.stringMatching(expectedMessage),
  });
});

test.each([
  [" 170,5 ", "180°", { min: 170.5, max: 180 }],
  ["", "15 deg", { min: 0, max: 15 }],
  ["160", " ", { min: 160, max: 180 }],
  [" ", "", undefined],
])("reads the range from %j to %j", (min, max, normalRange) => {
  expect(SCHEMA.parse(buildValues({ min, max })).angles).toEqual([{ ...ANGLE, normalRange }]);
});

test("an unedited form gives back its survey", () => {
  const angles = [{ ...ANGLE, normalRange: { min: 0, max: 12.5 } }];
  const survey = { name: "Legs", view: "front", angles };
  expect(SCHEMA.parse(toSurveyFormValues(survey))).toEqual(survey);
});

test.each([
  ["left KNEE", "knee_L"],
  ["shin  mark", "custom:Shin mark"],
  ["Thigh mark", "custom:Thigh mark"],
])("the typed point name %j resolves to %s", (name, expectedKey) => {
  const knownKeys = listPointKeys("front", [{ ...ANGLE, p2: "custom:Shin mark" }]);
  expect(resolvePointKey(name, knownKeys)).toBe(expectedKey);
});
