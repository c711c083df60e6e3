import fc from "fast-check";
import { buildPhoto, buildSession } from "../../../../test/support/builders";
import { applyRuleTexts, matchConclusionRules } from "../conclusion-rules";
import { evaluateSession } from "../session-results";

// Seen from behind, the right shoulder is lower by atan(56.2 / 400) = 8.0°.
const BEND_PHOTO = buildPhoto("bend", { acromion_L: [500, 900], acromion_R: [900, 956.2] });

// Both craniovertebral angles are atan(3 / 4) = 36.9°.
const RIGHT_PHOTO = buildPhoto("right", { C7: [700, 500], tragus: [780, 440] });
const LEFT_PHOTO = buildPhoto("left", { C7: [700, 500], tragus: [620, 440] });

function toEstimatedPhoto(photo) {
  const landmarks = photo.landmarks.map((landmark) => ({ ...landmark, confirmed: false }));
  return { ...photo, landmarks };
}

function matchRule(step, photos, rule) {
  const slotResults = evaluateSession(buildSession(step, { photos }));
  return matchConclusionRules([{ flag: "marked", ...rule }], slotResults);
}

const matchHeadRule = (photos, text) =>
  matchRule("head_neck_shoulders", photos, { metricKey: "craniovertebral", text });

describe("matchConclusionRules", () => {
  test("fills in the value and the lower side", () => {
    const rule = { metricKey: "bend_rotation", text: "{value}, {side} lower ({value})" };
    expect(matchRule("bend", [BEND_PHOTO], rule)).toEqual(["8.0°, right lower (8.0°)"]);
  });

  test("ignores a rule for another flag", () => {
    const rule = { metricKey: "bend_rotation", flag: "mild", text: "Mild." };
    expect(matchRule("bend", [BEND_PHOTO], rule)).toEqual([]);
  });

  test("gives one text for each side view", () => {
    expect(matchHeadRule([RIGHT_PHOTO, LEFT_PHOTO], "{side}: {value}")).toEqual([
      "right: 36.9°",
      "left: 36.9°",
    ]);
  });

  test("takes a survey angle's side from its landmarks", () => {
    const angle = { id: "1", label: "Leg", p1: "hip_L", vertex: "knee_L", p2: "ankle_L" };
    const survey = { view: "front", angles: [{ ...angle, normalRange: { min: 0, max: 90 } }] };
    const photo = buildPhoto("front", { hip_L: [5, 1], knee_L: [5, 2], ankle_L: [5, 3] });
    const rule = { metricKey: "angle_1", text: "{side} {value}" };
    expect(matchRule({ testType: "survey", survey }, [photo], rule)).toEqual(["left 180.0°"]);
  });

  test("says when a text rests on an estimated result", () => {
    expect(matchHeadRule([toEstimatedPhoto(RIGHT_PHOTO)], "Forward head.")).toEqual([
      "Forward head. (Estimated from unconfirmed points.)",
    ]);
  });

  test("gives a text once, as confirmed, when a confirmed result also supports it", () => {
    const photos = [toEstimatedPhoto(RIGHT_PHOTO), LEFT_PHOTO];
    expect(matchHeadRule(photos, "Forward head.")).toEqual(["Forward head."]);
  });
});

describe("applyRuleTexts", () => {
  test.each([
    ["appends after typed text", "Typed.", [], ["A."], "Typed.\nA."],
    ["replaces an unedited text", "Typed.\nA 8°.", ["A 8°."], ["A 9°."], "Typed.\nA 9°."],
    ["removes a text that no longer applies", "A.\nTyped.", ["A."], [], "Typed."],
    ["keeps a text that the user edited", "A. And more.", ["A."], [], "A. And more."],
    ["does not restore a text that the user deleted", "", ["A."], ["A."], ""],
  ])("%s", (_name, conclusion, previousTexts, currentTexts, expected) => {
    expect(applyRuleTexts(conclusion, previousTexts, currentTexts)).toBe(expected);
  });

  test("adding and then removing texts restores any typed conclusion", () => {
    const ruleTexts = ["Rule one.", "Rule two,\non two lines."];
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom("a", " ", "\n", "$&", "Rule") }), (typed) => {
        expect(applyRuleTexts(applyRuleTexts(typed, [], ruleTexts), ruleTexts, [])).toBe(typed);
      }),
    );
  });
});
