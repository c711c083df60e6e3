import type { Bands } from "../types";

/** Bands that are normal within ±`normalLimit` and marked beyond ±`mildLimit`. */
export function createSymmetricBands(
  normalLimit: number,
  mildLimit: number,
  basis: Bands["basis"] = "convention",
): Bands {
  return { normal: [-normalLimit, normalLimit], mild: [-mildLimit, mildLimit], basis };
}
