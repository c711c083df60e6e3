import * as z from "zod";
import { dateTimeSchema, idSchema, viewSchema } from "./primitives";

/** Values of `SurveyAngle.p2` that measure against a reference line instead of a landmark. */
export const HORIZONTAL_REFERENCE = "@horizontal";
export const PLUMB_REFERENCE = "@plumb";

export const surveyAngleSchema = z.object({
  id: idSchema,
  label: z.string().min(1),
  p1: z.string(),
  vertex: z.string(),
  p2: z.string(),
  normalRange: z.object({ min: z.number(), max: z.number() }).optional(),
});
export type SurveyAngle = z.infer<typeof surveyAngleSchema>;

export const surveySchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  view: viewSchema,
  angles: z.array(surveyAngleSchema),
  updatedAt: dateTimeSchema,
});
export type Survey = z.infer<typeof surveySchema>;
