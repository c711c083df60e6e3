import * as z from "zod";
import { filePathSchema, idSchema, modeSchema, sideSchema } from "./primitives";
import { surveyAngleSchema } from "./survey";

export const videoAnalysisSchema = z.object({
  id: idSchema,
  stepId: idSchema,
  status: z.enum(["draft", "complete"]),
  /** The unmasked source video. Absent after a restore, which makes the analysis read-only. */
  uri: filePathSchema.optional(),
  /** An unmasked still for lists. */
  thumbnailUri: filePathSchema.optional(),
  /** The size of the upright frames, in whose pixels all landmarks are given. */
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  durationMs: z.number().positive(),
  /** The analysed part, in the source's time. */
  startMs: z.number().nonnegative(),
  endMs: z.number().positive(),
  /** The sampling rate. A slower source gives fewer frames. */
  fps: z.int().min(1).max(30),
  mode: modeSchema,
  /** The side of the body that faces the camera. */
  view: sideSchema,
  /** Clockwise angle from the image's vertical to the true vertical. */
  rollDeg: z.number(),
  /** Measure keys of the chosen built-in angles. */
  angleKeys: z.array(z.string()),
  /** A snapshot, so later edits of a survey never change a past result. */
  surveyAngles: z.array(surveyAngleSchema),
  /** A JSON file that holds a `VideoTrack`. Absent until the video has been analysed. */
  framesUri: filePathSchema.optional(),
  maskEnabled: z.boolean(),
  /** The annotated video. Any change that would alter it removes it. */
  resultUri: filePathSchema.optional(),
  /** True when the file at `resultUri` has its masks painted in. */
  resultMasked: z.boolean(),
});
export type VideoAnalysis = z.infer<typeof videoAnalysisSchema>;

export function listVideoFiles(video: VideoAnalysis): string[] {
  return [video.uri, video.framesUri, video.resultUri, video.thumbnailUri].filter(
    (path) => path !== undefined,
  );
}
