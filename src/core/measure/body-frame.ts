import type { Photo } from "../model/photo";
import type { PhotoView, Point, Side } from "../model/primitives";
import { rotatePoint } from "./geometry";

export type Orientation = Pick<Photo, "view" | "rollDeg" | "cameraEnd">;

export function isSideView(view: PhotoView): view is Side {
  return view === "left" || view === "right";
}

/** +1 when the body frame's x axis points towards the image's right edge, otherwise -1. */
function getAxisSign({ view, cameraEnd }: Orientation, limbSide?: Side): number {
  if (isSideView(view)) return view === "right" ? 1 : -1;
  const facesCamera = view === "front" || (view === "bend" && cameraEnd === "head");
  const rightwardSign = facesCamera ? -1 : 1;
  return limbSide === "left" ? -rightwardSign : rightwardSign;
}

/**
 * Converts image pixels to the body frame, in which y points up the plumb line and x points
 * forward in a side view. In other views x points to the subject's right or, given `limbSide`,
 * outward from the midline.
 */
export function toBodyFrame(point: Point, orientation: Orientation, limbSide?: Side): Point {
  const upright = rotatePoint(point, -orientation.rollDeg);
  return { x: upright.x * getAxisSign(orientation, limbSide), y: -upright.y };
}
