import type { ConclusionRule } from "../model/protocol";
import { isSideView } from "./body-frame";
import { formatResultValue } from "./format";
import { getOppositeSide, parseLandmarkKey } from "./landmarks";
import type { SlotResults } from "./session-results";
import type { Measure, MeasureResult, PhotoSlot } from "./types";

export const VALUE_PLACEHOLDER = "{value}";
export const SIDE_PLACEHOLDER = "{side}";

const ESTIMATE_SUFFIX = " (Estimated from unconfirmed points.)";

/** The side of the body that `measure` concerns in `slot`, whatever its value. */
function findFixedSide(measure: Measure, slot: PhotoSlot) {
  // A movement of the spine has no side, although it is photographed from one.
  if (measure.side || slot.movement) return measure.side;
  if (isSideView(slot.view)) return slot.view;
  const sides = new Set(measure.landmarks.flatMap((key) => parseLandmarkKey(key).side ?? []));
  return sides.size === 1 ? [...sides][0] : undefined;
}

/** True when `SIDE_PLACEHOLDER` has a value for `measure` in `slot`. */
export function hasSide(measure: Measure, slot: PhotoSlot): boolean {
  return (measure.positiveSide ?? findFixedSide(measure, slot)) !== undefined;
}

function describeSide({ measure, value }: MeasureResult, slot: PhotoSlot): string {
  if (!measure.positiveSide) return findFixedSide(measure, slot) ?? "";
  if (value === 0) return "neither";
  return value > 0 ? measure.positiveSide : getOppositeSide(measure.positiveSide);
}

/**
 * Returns the distinct texts of the rules that match, with their placeholders filled in.
 * A text that only estimated results support ends in `ESTIMATE_SUFFIX`.
 */
export function matchConclusionRules(
  rules: readonly ConclusionRule[],
  slotResults: readonly SlotResults[],
): string[] {
  const matches = rules.flatMap((rule) =>
    slotResults.flatMap(({ slot, results }) =>
      results
        .filter((result) => result.measure.key === rule.metricKey && result.flag === rule.flag)
        .map((result) => ({
          estimated: result.estimated,
          text: rule.text
            .replaceAll(VALUE_PLACEHOLDER, formatResultValue(result))
            .replaceAll(SIDE_PLACEHOLDER, describeSide(result, slot)),
        })),
    ),
  );
  return [...new Set(matches.map(({ text }) => text))].map((text) => {
    const isConfirmed = matches.some((match) => match.text === text && !match.estimated);
    return isConfirmed ? text : text + ESTIMATE_SUFFIX;
  });
}

/**
 * Removes the unedited `previousTexts` that no longer apply and appends the new `currentTexts`.
 * Text that the user typed, edited or deleted stays as they left it.
 */
export function applyRuleTexts(
  conclusion: string,
  previousTexts: readonly string[],
  currentTexts: readonly string[],
): string {
  const staleTexts = previousTexts.filter((text) => !currentTexts.includes(text));
  const addedTexts = currentTexts.filter((text) => !previousTexts.includes(text));
  let paddedConclusion = `\n${conclusion}\n`;
  for (const text of staleTexts) paddedConclusion = paddedConclusion.replace(`\n${text}\n`, "\n");
  return [paddedConclusion.slice(1, -1), ...addedTexts].filter(Boolean).join("\n");
}
