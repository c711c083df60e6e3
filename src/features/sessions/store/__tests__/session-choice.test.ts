import { getSettings } from "../../../settings/store/settings-store";
import { getLastSessionChoice } from "../session-choice";

jest.mock("../../../settings/store/settings-store", () => ({ getSettings: jest.fn() }));

test.each([
  ["a new free user", false, undefined, { testType: "view_analysis", mode: "manual" }],
  ["a new subscriber", true, undefined, { testType: "view_analysis", mode: "auto" }],
  [
    "a lapsed green user",
    false,
    { testType: "knee", mode: "green" },
    { testType: "knee", mode: "manual" },
  ],
  [
    "a lapsed video user",
    false,
    { testType: "video", mode: "manual" },
    { testType: "view_analysis", mode: "manual" },
  ],
])("preselects a usable choice for %s", (_user, proActive, lastSessionChoice, expectedChoice) => {
  getSettings.mockReturnValue({ proActive, lastSessionChoice });
  expect(getLastSessionChoice()).toEqual(expectedChoice);
});
