import type { Photo } from "../model/photo";
import type { Point } from "../model/primitives";
import { toRadians } from "./geometry";

/** The point of the plumb line at the image row `y`. */
export function getPlumbPointAt(photo: Photo, y: number): Point {
  const anchor = photo.plumbPoint ?? { x: photo.widthPx / 2, y: photo.heightPx / 2 };
  return { x: anchor.x + (anchor.y - y) * Math.tan(toRadians(photo.rollDeg)), y };
}
