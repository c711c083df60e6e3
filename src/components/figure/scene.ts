import type { Rect } from "../../core/model/primitives";
import type { Coordinates } from "./curves";
import type { Pose } from "./pose";

export type BodyAnchor = "hand" | "otherHand" | "thigh" | "otherThigh" | "ankle" | "sole";

/** Furniture and equipment, in figure space. */
export type SceneProp =
  /** Seen edge-on. It fills the frame on the side of `x` that is away from x = 0. */
  | { readonly kind: "wall"; readonly x: number }
  /** A wall or door frame behind the figure. */
  | { readonly kind: "panel"; readonly fromX: number; readonly toX: number }
  /** Faces +x; `x` is the hip of someone who sits against its back. */
  | { readonly kind: "chair"; readonly x: number }
  | { readonly kind: "mat" }
  /** A towel or tape on the floor. */
  | { readonly kind: "strip"; readonly fromX: number; readonly toX: number }
  | { readonly kind: "ball"; readonly x: number }
  | { readonly kind: "band"; readonly from: BodyAnchor; readonly to: BodyAnchor | Coordinates }
  /** A phone on a tripod, aimed at a figure that stands at x = 0. */
  | { readonly kind: "camera"; readonly x: number; readonly height: number };

export interface Scene {
  readonly pose: Pose;
  readonly props?: readonly SceneProp[];
  /** Each arrow is a `traceArc` point list, from its tail to its tip. */
  readonly arrows?: readonly string[];
  readonly hasShirt?: boolean;
  /** The region to show. Defaults to the whole figure with its props. */
  readonly focus?: Rect;
}
