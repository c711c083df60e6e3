import { toSideKey } from "../../measure/landmarks";
import type { Point, Side } from "../../model/primitives";
import type { Estimates } from "./body";
import { SIDES } from "./skeleton";

export type Pair<T = Point> = Readonly<Record<Side, T>>;

export function createPair<T>(getValue: (side: Side) => T): Pair<T> {
  return { left: getValue("left"), right: getValue("right") };
}

/** Runs `estimateSide` for both sides and adds `_L` or `_R` to its keys. */
export function estimateBothSides(estimateSide: (side: Side) => Estimates): Estimates {
  return Object.fromEntries(
    SIDES.flatMap((side) =>
      Object.entries(estimateSide(side)).map(([name, estimate]) => [
        toSideKey(name, side),
        estimate,
      ]),
    ),
  );
}
