import * as z from "zod";
import { landmarkSchema } from "./photo";
import { pointSchema, rectSchema, sideSchema } from "./primitives";

const spotSchema = pointSchema.extend({
  /** The summed green contrast of its pixels, which motion blur spreads but does not change. */
  mass: z.number(),
  /** True when no pixel passes the green test, as with a marker blurred into the skin. */
  faint: z.boolean(),
});
/** A small green area of a frame that may be a marker; `x` and `y` are its centre. */
export type Spot = z.infer<typeof spotSchema>;

const trackedFrameSchema = z.object({
  /** The frame's timestamp in the source, in milliseconds. */
  t: z.number(),
  /** A landmark that is absent is lost in this frame. */
  landmarks: z.array(landmarkSchema),
  /** The fixed points that `landmarks` derive from: the user's own, and the first labelled markers. */
  anchors: z.array(landmarkSchema).optional(),
  /** Green mode only. Kept so that a correction is tracked without decoding the video again. */
  spots: z.array(spotSchema).optional(),
  /** Auto mode only, in which the subject may turn round. Overrides the view of the analysis. */
  view: sideSchema.optional(),
  /** Auto mode only. True when the subject is only partly turned to that side. */
  oblique: z.boolean().optional(),
  /** Mask-sized boxes around the detected faces. Where absent, an export detects them itself. */
  faceRects: z.array(rectSchema).optional(),
});
export type TrackedFrame = z.infer<typeof trackedFrameSchema>;

export const videoTrackSchema = z.object({
  /** In time order. */
  frames: z.array(trackedFrameSchema).min(1),
  /** True when the source could not be read to the end of the analysed part. */
  truncated: z.boolean(),
});
export type VideoTrack = z.infer<typeof videoTrackSchema>;
