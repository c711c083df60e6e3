import * as z from "zod";
import {
  filePathSchema,
  idSchema,
  modeSchema,
  pointSchema,
  rectSchema,
  viewSchema,
} from "./primitives";

export const landmarkSchema = pointSchema.extend({
  /** Unique within a photo, such as `C7` or `acromion_L`. */
  key: z.string(),
  source: modeSchema,
  /** False for an estimate that the user has not checked; its measures read "estimated". */
  confirmed: z.boolean(),
  /** True when tracking lost the marker. Measures ignore a lost landmark. */
  lost: z.boolean().optional(),
});
export type Landmark = z.infer<typeof landmarkSchema>;

const lineSchema = z.object({ a: pointSchema, b: pointSchema });
export type Line = z.infer<typeof lineSchema>;

export const markerSchema = pointSchema.extend({
  radiusPx: z.number(),
  /** Where a ball on the body outline touches the skin. A landmark snaps here when present. */
  base: pointSchema.optional(),
});
/** A detected green marker; `x` and `y` are its centre. */
export type Marker = z.infer<typeof markerSchema>;

export const photoSchema = z.object({
  id: idSchema,
  /** The `PhotoSlot` that this photo fills; it encodes the movement, side and phase, if any. */
  slotId: z.string(),
  view: viewSchema,
  /** Bend view only: the end of the body at which the camera stands. Defaults to `behind`. */
  cameraEnd: z.enum(["behind", "head"]).optional(),
  uri: filePathSchema.optional(),
  thumbnailUri: filePathSchema.optional(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  /** Clockwise angle from the image's vertical to the true vertical. */
  rollDeg: z.number(),
  rollSource: z.enum(["sensor", "user", "unchecked"]),
  /** A point on the plumb line, once the user has moved it. */
  plumbPoint: pointSchema.optional(),
  landmarks: z.array(landmarkSchema),
  /** How the landmarks were placed; manual after a fallback. Absent until that is decided. */
  mode: modeSchema.optional(),
  /** The results of `listSideWarnings` that the user chose to ignore. */
  dismissedWarnings: z.array(z.string()).optional(),
  markers: z.array(markerSchema),
  /** True once face detection and the mode's automatic placement have run or been cancelled. */
  placementDone: z.boolean(),
  calibration: lineSchema.extend({ lengthCm: z.number().positive() }).optional(),
  /** Derived from `calibration`. */
  scalePxPerCm: z.number().positive().optional(),
  rulers: z.array(lineSchema.extend({ id: idSchema })),
  maskEnabled: z.boolean(),
  /** Mask-sized boxes around every face that the detector found. */
  faceRects: z.array(rectSchema),
  /** Masks set by the user, which replace the automatic ones. Empty means "no face shows". */
  maskRects: z.array(rectSchema).optional(),
  /** True when the file already has its masks painted in, as after a restore. */
  maskFixed: z.boolean(),
});
/** `uri` is absent only when a backup left the picture out; its landmarks remain. */
export type Photo = z.infer<typeof photoSchema>;
