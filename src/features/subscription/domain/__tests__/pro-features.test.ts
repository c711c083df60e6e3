import { modeSchema } from "../../../../core/model/primitives";
import { testTypeSchema } from "../../../../core/model/step";
import { hasProAccess, isProTool } from "../pro-features";

test("the core tests and manual mode are free", () => {
  const freeTools = [...modeSchema.options, ...testTypeSchema.options, "branding"].filter(
    (tool) => !isProTool(tool),
  );
  expect(freeTools).toEqual([
    "manual",
    "view_analysis",
    "head_neck_shoulders",
    "symmetry",
    "golden_ratio",
    "knee",
    "bend",
    "range_of_motion",
  ]);
});

test.each([
  ["2027-01-31T23:59:59Z", true],
  ["2027-02-01T00:00:00Z", false],
])("at %s, access that expires on 1 February is %s", (now, expectedAccess) => {
  expect(
    hasProAccess({ proActive: true, proExpiresAt: "2027-02-01T00:00:00Z" }, Date.parse(now)),
  ).toBe(expectedAccess);
});
