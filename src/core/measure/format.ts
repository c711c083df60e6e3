import type { Flag, Mode, PhotoView, Side, Unit } from "../model/primitives";
import type { UnitSystem } from "../model/settings";
import type { Bands, Measure, MeasureResult, Range } from "./types";
import { CM_PER_INCH, toFeetAndInches, UNIT_DECIMALS } from "./units";

export const UNIT_SUFFIXES: Readonly<Record<Unit, string>> = {
  deg: "°",
  cm: " cm",
  pct: "%",
  ratio: "",
};

export const FLAG_LABELS: Readonly<Record<Flag, string>> = {
  normal: "Normal",
  mild: "Mild",
  marked: "Marked",
};

export const VIEW_LABELS: Readonly<Record<PhotoView, string>> = {
  front: "Front view",
  back: "Back view",
  left: "Left side",
  right: "Right side",
  bend: "Forward bend",
  custom: "Photo",
};

export const SIDE_LABELS: Readonly<Record<Side, string>> = { left: "Left", right: "Right" };

export const MODE_LABELS: Readonly<Record<Mode, string>> = {
  manual: "Manual",
  auto: "Auto-position",
  green: "Green markers",
};

export const BASIS_LABELS: Readonly<Record<Bands["basis"], string | undefined>> = {
  established: undefined,
  mixed: "The marked limit is Aplomb's own convention",
  convention: "This range is Aplomb's own convention",
};

const applyMinusSign = (text: string) => text.replace("-", "−");

/** `prefixSide("Knee", "left")` gives "Left knee". */
export function prefixSide(name: string, side: Side | undefined): string {
  if (!side) return name;
  return `${SIDE_LABELS[side]} ${name.charAt(0).toLowerCase()}${name.slice(1)}`;
}

export function getMeasureTitle(measure: Measure): string {
  return prefixSide(measure.name, measure.side);
}

/** Formats a signed value, such as "−3.0°". */
export function formatValue(value: number, unit: Unit): string {
  return applyMinusSign(value.toFixed(UNIT_DECIMALS[unit])) + UNIT_SUFFIXES[unit];
}

type MeasuredValue = Pick<MeasureResult, "measure" | "value">;

/** Formats a value without its sign where `describeDirection` puts the sign into words. */
export function formatResultValue({ measure, value }: MeasuredValue): string {
  return formatValue(measure.directions ? Math.abs(value) : value, measure.unit);
}

export function describeDirection({ measure, value }: MeasuredValue): string | undefined {
  if (value === 0) return measure.directions?.zero;
  return value > 0 ? measure.directions?.positive : measure.directions?.negative;
}

/** An estimated result never reads as a plain flag. */
export function formatFlag({ flag, estimated }: Pick<MeasureResult, "flag" | "estimated">): string {
  if (estimated) return flag ? `Estimated ${flag}` : "Estimated";
  return flag ? FLAG_LABELS[flag] : "Measured";
}

export function formatRange([min, max]: Range, unit: Unit): string {
  const formatLimit = (limit: number) => applyMinusSign(String(limit)) + UNIT_SUFFIXES[unit];
  if (max === Infinity) return `${formatLimit(min)} or more`;
  if (min === -Infinity) return `up to ${formatLimit(max)}`;
  if (min === -max) return `within ±${formatLimit(max)}`;
  return `${formatLimit(min)} to ${formatLimit(max)}`;
}

export function formatLength(lengthCm: number | undefined, units: UnitSystem): string {
  if (lengthCm === undefined) return "uncalibrated";
  if (units === "metric") return formatValue(lengthCm, "cm");
  return `${applyMinusSign((lengthCm / CM_PER_INCH).toFixed(1))} in`;
}

export function formatHeight(heightCm: number, units: UnitSystem): string {
  if (units === "metric") return `${Number(heightCm.toFixed(1))} cm`;
  const { feet, inches } = toFeetAndInches(heightCm, 0);
  return `${feet} ft ${inches} in`;
}
