import type { Photo } from "../model/photo";
import type { Flag, PhotoView, Point, Side, Unit } from "../model/primitives";

/** An inclusive interval; an open end is ±Infinity. */
export type Range = readonly [min: number, max: number];

export interface Bands {
  readonly normal: Range;
  /** Contains `normal`. Values outside this range are marked. */
  readonly mild: Range;
  /** `convention` limits are Aplomb's own and unvalidated; `mixed` means only the marked one is. */
  readonly basis: "established" | "mixed" | "convention";
}

/**
 * Returns a landmark's position. `mid_<name>` gives the midpoint of `<name>_L` and `<name>_R`.
 * A landmark that is not placed has NaN coordinates.
 */
export type PointLookup = (key: string) => Point;

export type Formula = (getPoint: PointLookup) => number;

export interface Finding {
  readonly title: string;
  readonly text: string;
}

export interface MeasureOverlay {
  /** The points of a polyline, as `PointLookup` keys. Three points get an arc at the middle one. */
  readonly path: readonly string[];
  /** A dashed reference line through the first point of `path`. */
  readonly reference?: "horizontal" | "vertical";
}

/** Everything that the app knows about one measure. */
export interface Measure {
  /** With the view and `side`, identifies a series of comparable values. */
  readonly key: string;
  readonly name: string;
  readonly side?: Side;
  readonly unit: Unit;
  readonly landmarks: readonly string[];
  /** Takes points in the body frame. */
  readonly compute: Formula;
  /** A length in pixels that is shown beside the value once the photo is calibrated. */
  readonly computeLength?: Formula;
  /** The addends of an index, in `unit`. */
  readonly terms?: readonly { readonly name: string; readonly compute: Formula }[];
  readonly bands?: Bands;
  /** The measure whose value decides the flag, when that is not this one. */
  readonly gradedBy?: Measure;
  /** The extent of the graduated scale. */
  readonly scale: Range;
  /** The smallest change between sessions that exceeds measurement error. */
  readonly changeThreshold?: number;
  /** Replaces `changeThreshold` when the two sessions have different examiners. */
  readonly interExaminerThreshold?: number;
  /** A change towards this value is an improvement. Absent when no direction is better. */
  readonly optimum?: number;
  readonly overlay: MeasureOverlay;
  readonly description: string;
  /** The sign in words. Where present, screens show the magnitude beside these words. */
  readonly directions?: {
    readonly negative: string;
    readonly zero: string;
    readonly positive: string;
  };
  /** The side of the body to which a positive value points, for a left-right measure. */
  readonly positiveSide?: Side;
  /** What a value below or above the normal range suggests. */
  readonly findings?: { readonly low?: Finding; readonly high?: Finding };
  /** A caveat that accompanies every result, including a normal one. */
  readonly caveat?: string;
}

export interface LandmarkGroup {
  readonly name: string;
  readonly landmarks: readonly string[];
}

/** A photo that a test asks for. Steps that ask for the same `id` share one photo. */
export interface PhotoSlot {
  readonly id: string;
  readonly view: PhotoView;
  readonly title: string;
  readonly instruction: string;
  /** Range of motion only: a `Movement` key, or the `Motion` key for the neutral phase. */
  readonly movement?: string;
  readonly side?: Side;
  readonly phase?: "neutral" | "end";
  /** When set, each value is this photo's value minus the value in that slot's photo. */
  readonly neutralSlotId?: string;
  readonly measures: readonly Measure[];
  /** In placement order. */
  readonly requiredLandmarks: readonly string[];
  readonly optionalGroups: readonly LandmarkGroup[];
}

/** The part of a photo or video frame that measures depend on. */
export type MeasuredFrame = Pick<
  Photo,
  "view" | "rollDeg" | "cameraEnd" | "landmarks" | "scalePxPerCm"
>;

export interface MeasureResult {
  readonly measure: Measure;
  /** Rounded for `measure.unit`. */
  readonly value: number;
  readonly flag?: Flag;
  readonly finding?: Finding;
  /** True when the value depends on an unconfirmed landmark. */
  readonly estimated: boolean;
  /** The result of `measure.gradedBy`. The graduated scale shows it instead of this one. */
  readonly grading?: MeasureResult;
  /** The result of `measure.computeLength`; absent while the photo is uncalibrated. */
  readonly lengthCm?: number;
  readonly terms: readonly { readonly name: string; readonly value: number }[];
}
