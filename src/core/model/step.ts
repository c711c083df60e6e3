import * as z from "zod";
import { idSchema, sideSchema } from "./primitives";
import { surveySchema } from "./survey";

export const stepTypeSchema = z.enum([
  "view_analysis",
  "head_neck_shoulders",
  "symmetry",
  "golden_ratio",
  "knee",
  "bend",
  "range_of_motion",
  "trunk_indices",
  "goniometer",
  "survey",
  "video",
]);
export type StepType = z.infer<typeof stepTypeSchema>;

export const testTypeSchema = z.enum([...stepTypeSchema.options, "protocol"]);
export type TestType = z.infer<typeof testTypeSchema>;

export const stepSchema = z.object({
  id: idSchema,
  testType: stepTypeSchema,
  /** Range of motion only: keys of `MOTIONS`. */
  motionKeys: z.array(z.string()).optional(),
  /** Range of motion only: the limbs to measure. Defaults to both. */
  sides: z.array(sideSchema).optional(),
  /** Survey and goniometer only: a snapshot, so later edits never change a past result. */
  survey: surveySchema.optional(),
  /** Protocol sessions only. A skipped step asks for no photo, landmark or video. */
  skipped: z.boolean().optional(),
});
/** One test of a session or protocol. */
export type Step = z.infer<typeof stepSchema>;
