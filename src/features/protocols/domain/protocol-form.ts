import * as z from "zod";
import { SIDE_PLACEHOLDER, VALUE_PLACEHOLDER } from "../../../core/measure/conclusion-rules";
import {
  type ConclusionRule,
  conclusionRuleSchema,
  type Protocol,
} from "../../../core/model/protocol";
import { stepSchema } from "../../../core/model/step";
import { createUniqueNameSchema } from "../../tools/domain/names";
import { listRuleMeasures, type RuleMeasure } from "./rule-measures";

export type ProtocolContent = Pick<Protocol, "name" | "steps" | "conclusionRules">;

const MAX_RULE_TEXT_LENGTH = 1000;
const PLACEHOLDER_PATTERN = /\{[^{}]*\}/g;

export const ORPHANED_RULE_MESSAGE =
  "No step flags this rule's measure any more. Add its test again, choose another measure or remove the rule.";

/** Turns "{ Value }" into "{value}". */
function normalizePlaceholders(text: string): string {
  return text.replace(/\{\s*(value|side)\s*\}/gi, (_, name: string) => `{${name.toLowerCase()}}`);
}

const stepFieldsSchema = stepSchema.refine(
  ({ testType, motionKeys = [] }) => testType !== "range_of_motion" || motionKeys.length > 0,
  { path: ["motionKeys"], message: "This step needs a movement." },
);

const ruleFieldsSchema = conclusionRuleSchema.extend({
  text: z
    .string()
    .trim()
    .overwrite(normalizePlaceholders)
    .min(1, "Enter the text for the conclusion.")
    .max(MAX_RULE_TEXT_LENGTH, `Use at most ${MAX_RULE_TEXT_LENGTH} characters.`),
});

function findRuleIssue({ metricKey, text }: ConclusionRule, measures: readonly RuleMeasure[]) {
  if (metricKey === "") return { field: "metricKey", message: "Choose a measure." };
  const measure = measures.find(({ key }) => key === metricKey);
  if (!measure) return { field: "metricKey", message: ORPHANED_RULE_MESSAGE };
  if (text.includes(SIDE_PLACEHOLDER) && !measure.hasSide) {
    return { field: "text", message: `This measure has no side. Remove ${SIDE_PLACEHOLDER}.` };
  }
  const unknownPlaceholder = text
    .match(PLACEHOLDER_PATTERN)
    ?.find((placeholder) => placeholder !== VALUE_PLACEHOLDER && placeholder !== SIDE_PLACEHOLDER);
  if (!unknownPlaceholder) return undefined;
  return {
    field: "text",
    message: `${unknownPlaceholder} cannot be filled in. Use ${VALUE_PLACEHOLDER} or ${SIDE_PLACEHOLDER}.`,
  };
}

/** `takenNames` are the other protocols' names. */
export function createProtocolFormSchema(takenNames: readonly string[]) {
  return z
    .object({
      name: createUniqueNameSchema("protocol", takenNames),
      steps: z.array(stepFieldsSchema).min(1, "Add at least one test."),
      conclusionRules: z.array(ruleFieldsSchema),
    })
    .superRefine(({ steps, conclusionRules }, context) => {
      const measures = listRuleMeasures(steps);
      conclusionRules.forEach((rule, index) => {
        const issue = findRuleIssue(rule, measures);
        if (!issue) return;
        const path = ["conclusionRules", index, issue.field];
        context.addIssue({ code: "custom", path, message: issue.message });
      });
    });
}
