import * as z from "zod";

/** Ids become storage keys and path segments, so they exclude separators. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const dateTimeSchema = z.iso.datetime();

/** A path relative to the app's file store, without `.` or `..` segments. */
export const filePathSchema = z.string().regex(/^[\w-]+(\/[\w-]+)*\.\w+$/);

/** Image pixels from the top-left corner of the top-left pixel. */
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

export const rectSchema = pointSchema.extend({ w: z.number(), h: z.number() });
export type Rect = z.infer<typeof rectSchema>;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** `left` and `right` name the side of the body that faces the camera. */
export const viewSchema = z.enum(["front", "back", "left", "right", "bend", "custom"]);
export type PhotoView = z.infer<typeof viewSchema>;

/** The subject's own left or right. */
export const sideSchema = z.enum(["left", "right"]);
export type Side = z.infer<typeof sideSchema>;

export const modeSchema = z.enum(["manual", "auto", "green"]);
export type Mode = z.infer<typeof modeSchema>;

export const flagSchema = z.enum(["normal", "mild", "marked"]);
export type Flag = z.infer<typeof flagSchema>;

export const unitSchema = z.enum(["deg", "cm", "pct", "ratio"]);
export type Unit = z.infer<typeof unitSchema>;

export type BodyArea = "neck" | "shoulders" | "back" | "core" | "legs" | "feet";
