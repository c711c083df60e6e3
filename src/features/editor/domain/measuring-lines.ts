import * as z from "zod";
import { MIN_CALIBRATION_CM } from "../../../core/measure/ruler";
import { CM_PER_INCH } from "../../../core/measure/units";
import type { Line, Photo } from "../../../core/model/photo";
import type { UnitSystem } from "../../../core/model/settings";
import { parseDecimal } from "../../../core/text/numbers";
import {
  type CanvasPoint,
  createHandle,
  parseHandleKey,
  type PointMove,
  toHandleKey,
} from "./canvas-points";

export const CALIBRATION_ID = "calibration";
const MAX_CALIBRATION_CM = 500;

export const LENGTH_INPUTS = {
  metric: {
    label: "Length (cm)",
    cmPerUnit: 1,
    unitPattern: /cm\s*$/i,
    rangeMessage: `Enter a length from ${MIN_CALIBRATION_CM} to ${MAX_CALIBRATION_CM} cm.`,
  },
  imperial: {
    label: "Length (inches)",
    cmPerUnit: CM_PER_INCH,
    unitPattern: /(in|inches|["”])\s*$/i,
    rangeMessage: "Enter a length from 4 to 196 inches.",
  },
} satisfies Record<UnitSystem, unknown>;

/** Converts the typed `length` to centimetres. A typed unit is accepted. */
export function createCalibrationFormSchema(units: UnitSystem) {
  const { cmPerUnit, unitPattern, rangeMessage } = LENGTH_INPUTS[units];
  return z.object({
    length: z
      .string()
      .transform((text) => parseDecimal(text.replace(unitPattern, "")) * cmPerUnit)
      .refine((cm) => cm >= MIN_CALIBRATION_CM && cm <= MAX_CALIBRATION_CM, rangeMessage),
  });
}

interface MeasuringLine extends Line {
  readonly id: string;
  readonly name: string;
}

/** The calibration line, if there is one, followed by the rulers. */
export function listMeasuringLines({ calibration, rulers }: Photo): MeasuringLine[] {
  const rulerLines = rulers.map((ruler, index) => ({ ...ruler, name: `Ruler ${index + 1}` }));
  if (!calibration) return rulerLines;
  return [{ ...calibration, id: CALIBRATION_ID, name: "Reference" }, ...rulerLines];
}

export function listLineHandles(photo: Photo): CanvasPoint[] {
  return listMeasuringLines(photo).flatMap(({ id, name, a, b }) => [
    createHandle(toHandleKey(id, "a"), `${name} start`, a),
    createHandle(toHandleKey(id, "b"), `${name} end`, b),
  ]);
}

// The functions below mutate an immer draft.

export function moveLineHandle(photo: Photo, { key, position }: PointMove): void {
  const { ownerId, handleName } = parseHandleKey(key);
  const line =
    ownerId === CALIBRATION_ID ? photo.calibration : photo.rulers.find(({ id }) => id === ownerId);
  if (line) line[handleName === "a" ? "a" : "b"] = position;
}

/** Removes the line that has the handle `key`. */
export function removeLine(photo: Photo, key: string): void {
  const { ownerId } = parseHandleKey(key);
  if (ownerId === CALIBRATION_ID) photo.calibration = undefined;
  else photo.rulers = photo.rulers.filter(({ id }) => id !== ownerId);
}
