import { getFieldMessages } from "../../../../../test/support/form-issues";
import { createProtocolFormSchema } from "../protocol-form";

const SCHEMA = createProtocolFormSchema(["Desk worker"]);
const STEPS = [
  { id: "1", testType: "bend" },
  { id: "2", testType: "range_of_motion", motionKeys: ["neck_sagittal"] },
];

function buildValues(ruleOverrides = {}) {
  const rule = { metricKey: "bend_rotation", flag: "marked", text: "Refer.", ...ruleOverrides };
  return { name: "Spine", steps: STEPS, conclusionRules: [rule] };
}

test.each([
  [{ name: "  " }, "name", /Enter a name/],
  [{ name: "desk  Worker" }, "name", /Another protocol/],
  [{ steps: [] }, "steps", /at least one test/],
  [{ steps: [{ id: "1", testType: "range_of_motion" }] }, "steps.0.motionKeys", /a movement/],
])("refuses %j beside the field %s", (overrides, path, expectedMessage) => {
  const values = { ...buildValues(), conclusionRules: [], ...overrides };
  expect(getFieldMessages(SCHEMA, values)).toEqual({
    [path]: expect.stringMatching(expectedMessage),
  });
});

test.each([
  [{ metricKey: "" }, "metricKey", /Choose a measure/],
  [{ metricKey: "knee_alignment" }, "metricKey", /No step flags/],
  [{ text: " \n" }, "text", /Enter the text/],
  [{ text: "It is {angle}." }, "text", /\{angle\} cannot be filled in/],
  [{ metricKey: "neck_flexion", text: "On the {side}." }, "text", /has no side/],
])("refuses the rule %j beside its field %s", (ruleOverrides, field, expectedMessage) => {
  expect(getFieldMessages(SCHEMA, buildValues(ruleOverrides))).toEqual({
    [`conclusionRules.0.${field}`]: expect.stringMatching(expectedMessage),
  });
});

test("accepts placeholders with capitals and spaces", () => {
  const { conclusionRules } = SCHEMA.parse(buildValues({ text: " {Side}: { value } " }));
  expect(conclusionRules[0].text).toBe("{side}: {value}");
});
