import type { Flag } from "../model/primitives";
import type { Bands, Range } from "./types";

const FLAG_SEVERITIES: Record<Flag, number> = { normal: 1, mild: 2, marked: 3 };

const isWithin = (value: number, [min, max]: Range) => value >= min && value <= max;

/** `value` must already be rounded, so that the flag agrees with the number on screen. */
export function classifyValue(value: number, bands: Bands): Flag {
  if (isWithin(value, bands.normal)) return "normal";
  return isWithin(value, bands.mild) ? "mild" : "marked";
}

/** A sort key: higher is worse, and 0 means no flag. */
export function getFlagSeverity(flag: Flag | undefined): number {
  return flag ? FLAG_SEVERITIES[flag] : 0;
}

export function findWorstFlag(items: readonly { readonly flag?: Flag }[]): Flag | undefined {
  return items.map((item) => item.flag).sort((a, b) => getFlagSeverity(b) - getFlagSeverity(a))[0];
}
