import type { Unit } from "../model/primitives";
import { roundTo } from "./geometry";

export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export const UNIT_DECIMALS: Readonly<Record<Unit, number>> = { deg: 1, cm: 1, pct: 1, ratio: 3 };

export function roundForUnit(value: number, unit: Unit): number {
  return roundTo(value, UNIT_DECIMALS[unit]);
}

/** Splits `cm` into whole feet and inches rounded to `inchDecimals`. */
export function toFeetAndInches(cm: number, inchDecimals: number) {
  const totalInches = roundTo(cm / CM_PER_INCH, inchDecimals);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return { feet, inches: roundTo(totalInches - feet * INCHES_PER_FOOT, inchDecimals) };
}
