import type { ConclusionRule } from "../model/protocol";
import { formatResultValue } from "./format";
import { getOppositeSide } from "./landmarks";
import type { SlotResults } from "./session-results";
import type { MeasureResult, PhotoSlot } from "./types";

function describeSide({ measure, value }: MeasureResult, slot: PhotoSlot): string {
  if (measure.side) return measure.side;
  if (!measure.positiveSide) return slot.view;
  if (value === 0) return "neither";
  return value > 0 ? measure.positiveSide : getOppositeSide(measure.positiveSide);
}

/** Returns the distinct texts of the rules that match, with their placeholders filled in. */
export function matchConclusionRules(
  rules: readonly ConclusionRule[],
  slotResults: readonly SlotResults[],
): string[] {
  const texts = rules.flatMap((rule) =>
    slotResults.flatMap(({ slot, results }) =>
      results
        .filter((result) => result.measure.key === rule.metricKey && result.flag === rule.flag)
        .map((result) =>
          rule.text
            .replaceAll("{value}", formatResultValue(result))
            .replaceAll("{side}", describeSide(result, slot)),
        ),
    ),
  );
  return [...new Set(texts)];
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
