import * as z from "zod";
import { filePathSchema, idSchema } from "./primitives";

export const videoAnalysisSchema = z.object({
  id: idSchema,
  stepId: idSchema,
  status: z.enum(["draft", "complete"]),
  /** The unmasked source video. Absent after a restore, which makes the analysis read-only. */
  uri: filePathSchema.optional(),
  fps: z.int().min(1).max(30),
  /** The file that holds the timestamp and landmarks of each frame. */
  framesUri: filePathSchema.optional(),
  /** The masked, annotated video. */
  resultUri: filePathSchema.optional(),
  /** An unmasked still for lists. */
  thumbnailUri: filePathSchema.optional(),
});
export type VideoAnalysis = z.infer<typeof videoAnalysisSchema>;

export function listVideoFiles(video: VideoAnalysis): string[] {
  return [video.uri, video.framesUri, video.resultUri, video.thumbnailUri].filter(
    (path) => path !== undefined,
  );
}
