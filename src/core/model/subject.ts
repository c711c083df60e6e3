import * as z from "zod";
import { dateTimeSchema, idSchema } from "./primitives";

export const subjectSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  sex: z.enum(["f", "m", "other"]),
  birthYear: z.int().optional(),
  heightCm: z.number().positive().optional(),
  notes: z.string(),
  /** The calendar day on which the subject consented to being photographed. */
  consentDate: z.iso.date().optional(),
  archived: z.boolean(),
  routineExerciseIds: z.array(z.string()),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});
export type Subject = z.infer<typeof subjectSchema>;
