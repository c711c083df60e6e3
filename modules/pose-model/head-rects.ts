import type { Rect } from "../../src/core/model/primitives";
import type { Person } from "./find-people";

export function getHeadRect({ faceCenter, crop }: Person): Rect {
  const side = 0.15 * crop.sidePx;
  return { x: faceCenter.x - side / 2, y: faceCenter.y - side / 2, w: side, h: side };
}
