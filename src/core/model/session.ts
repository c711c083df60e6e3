import * as z from "zod";
import { photoSchema } from "./photo";
import {
  dateTimeSchema,
  flagSchema,
  idSchema,
  modeSchema,
  sideSchema,
  unitSchema,
  viewSchema,
} from "./primitives";
import { protocolSchema } from "./protocol";
import { stepSchema, testTypeSchema } from "./step";
import { listVideoFiles, videoAnalysisSchema } from "./video-analysis";

export const metricSchema = z.object({
  key: z.string(),
  photoId: idSchema,
  view: viewSchema,
  side: sideSchema.optional(),
  value: z.number(),
  unit: unitSchema,
  /** Absent for a measure that has no normal range. */
  flag: flagSchema.optional(),
  estimated: z.boolean(),
  mode: modeSchema,
});
export type Metric = z.infer<typeof metricSchema>;

export const visitSchema = z.object({
  examiner: z.string(),
  painScore: z.int().min(0).max(10).optional(),
  painArea: z.string(),
  tags: z.array(z.string()),
});
export type Visit = z.infer<typeof visitSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  date: dateTimeSchema,
  testType: testTypeSchema,
  mode: modeSchema,
  /** The mode that the user chose, when a fallback has changed `mode`. New photos still use it. */
  chosenMode: modeSchema.optional(),
  status: z.enum(["draft", "complete"]),
  /** A snapshot, so later edits never change a past result. */
  protocol: protocolSchema.pick({ id: true, name: true, conclusionRules: true }).optional(),
  steps: z.array(stepSchema),
  /** Ids of the photo slots and video steps that the user skipped. */
  skippedTaskIds: z.array(z.string()),
  photos: z.array(photoSchema),
  videos: z.array(videoAnalysisSchema),
  /** Derived from the landmarks on every change. */
  metrics: z.array(metricSchema),
  conclusion: z.string(),
  /** The paragraphs that protocol rules last contributed to `conclusion`. */
  ruleTexts: z.array(z.string()),
  visit: visitSchema,
  /** The exercises that the PDF includes as a handout. */
  handoutExerciseIds: z.array(z.string()),
  updatedAt: dateTimeSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** Returns the path of every file that `session` references. */
export function listSessionFiles(session: Session): string[] {
  const photoPaths = session.photos.flatMap((photo) => [photo.uri, photo.thumbnailUri]);
  return [
    ...photoPaths.filter((path) => path !== undefined),
    ...session.videos.flatMap(listVideoFiles),
  ];
}

export function findSlotPhoto(session: Session, slotId: string) {
  return session.photos.find((photo) => photo.slotId === slotId);
}
