import * as z from "zod";
import { dateTimeSchema, flagSchema, idSchema } from "./primitives";
import { stepSchema } from "./step";

export const conclusionRuleSchema = z.object({
  metricKey: z.string(),
  flag: flagSchema,
  /** May contain the placeholders `{value}` and `{side}`. */
  text: z.string(),
});
export type ConclusionRule = z.infer<typeof conclusionRuleSchema>;

export const protocolSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  steps: z.array(stepSchema),
  conclusionRules: z.array(conclusionRuleSchema),
  updatedAt: dateTimeSchema,
});
export type Protocol = z.infer<typeof protocolSchema>;
