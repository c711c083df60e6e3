import type { Point } from "../../../core/model/primitives";
import type { Coordinates } from "../curves";

export type Material = "skin" | "hair" | "eye" | "shirt" | "shorts";

/** An area filled with `material` or, without one, a thin line. */
export interface Feature {
  readonly points: readonly Point[];
  readonly material?: Material;
}

/** A part of a figure that stands 176 cm tall. A limb hangs straight down along x = 0. */
export interface BodyPart {
  readonly outline: readonly Point[];
  /** The section of `outline` that stays visible where the part overlaps an earlier one. */
  readonly contour: readonly Point[];
  /** In painting order. Together they cover `outline`. */
  readonly features: readonly Feature[];
  /** Replace `features` when the figure wears a shirt. */
  readonly shirtFeatures?: readonly Feature[];
  readonly landmarks: Readonly<Record<string, Coordinates>>;
}

export type HandShape = "relaxed" | "flat" | "fist";

export interface Anatomy {
  readonly head: BodyPart;
  readonly trunk: BodyPart;
  readonly arms: Readonly<Record<HandShape, BodyPart>>;
  readonly leg: BodyPart;
  /** The x at which the limbs join the trunk. */
  readonly shoulderX: number;
  readonly hipX: number;
}
