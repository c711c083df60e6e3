import { UNIT_SUFFIXES } from "../measure/format";
import { clamp, roundTo } from "../measure/geometry";
import type { Measure, Range } from "../measure/types";
import type { Drawing } from "./drawing";
import type { Shape, TextShape } from "./shapes";
import { computeTickStep } from "./tick-step";

export interface ScaleColors {
  readonly normalBand: string;
  readonly mildBand: string;
  readonly markedBand: string;
  /** The whole track of a measure that has no bands. */
  readonly track: string;
  readonly cursor: string;
  readonly label: string;
  readonly background: string;
}

export interface ScaleReading {
  readonly measure: Pick<Measure, "scale" | "bands" | "directions" | "unit">;
  readonly value: number;
}

const TRACK_TOP = 4;
const TRACK_HEIGHT = 14;
const TRACK_BOTTOM = TRACK_TOP + TRACK_HEIGHT;
const CURSOR_WIDTH = 4;
const TICK_LENGTH = 4;
const LABEL_LINE_HEIGHT = 13;
const LABEL_FONT_SIZE = 11.5;
const MAX_TICK_INTERVAL_COUNT = 8;

/** Leaves room beside the track for its end labels and for an off-scale arrow. */
const TRACK_INSET = 10;

/** Lists round values in `range`, a step of 1, 2 or 5 times a power of ten apart. */
export function listScaleTicks([min, max]: Range): number[] {
  const step = computeTickStep((max - min) / MAX_TICK_INTERVAL_COUNT);
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => roundTo((firstIndex + index) * step, 3));
}

function createCursorShapes(x: number, overflowSign: number, colors: ScaleColors): Shape[] {
  const createBar = (w: number, color: string): Shape => ({
    kind: "rect",
    x: x - w / 2,
    y: 0,
    w,
    h: TRACK_BOTTOM + TRACK_TOP,
    color,
    cornerRadius: CURSOR_WIDTH / 2,
  });
  const bars = [
    createBar(CURSOR_WIDTH + 3, colors.background),
    createBar(CURSOR_WIDTH, colors.cursor),
  ];
  if (overflowSign === 0) return bars;

  const y = TRACK_TOP + TRACK_HEIGHT / 2;
  const points = [
    { x: x + 5 * overflowSign, y: y - 4 },
    { x: x + 9 * overflowSign, y },
    { x: x + 5 * overflowSign, y: y + 4 },
  ];
  return [...bars, { kind: "polyline", points, color: colors.cursor, width: 2 }];
}

/** Draws a graduated scale. An off-scale cursor stays at the end, with an arrow beyond it. */
export function drawScale(
  { measure, value }: ScaleReading,
  width: number,
  colors: ScaleColors,
): Drawing {
  const { scale, bands, directions, unit } = measure;
  const [min, max] = scale;
  const toX = (scaleValue: number) =>
    TRACK_INSET + ((clamp(scaleValue, min, max) - min) / (max - min)) * (width - 2 * TRACK_INSET);

  const createBand = ([from, to]: Range, color: string): Shape => ({
    kind: "rect",
    x: toX(from),
    y: TRACK_TOP,
    w: toX(to) - toX(from),
    h: TRACK_HEIGHT,
    color,
    cornerRadius: 3,
  });
  const getBaselineY = (lineNumber: number) => TRACK_BOTTOM + 2 + lineNumber * LABEL_LINE_HEIGHT;
  const createLabel = (
    text: string,
    x: number,
    lineNumber: number,
    anchor: TextShape["anchor"],
  ): Shape => ({
    kind: "text",
    text,
    position: { x, y: getBaselineY(lineNumber) },
    anchor,
    font: "body",
    fontSize: LABEL_FONT_SIZE,
    color: colors.label,
  });
  // With directions, the words under the scale replace the sign.
  const formatTick = (tick: number) =>
    `${tick < 0 && !directions ? "−" : ""}${Math.abs(tick)}${UNIT_SUFFIXES[unit]}`;
  const createTick = (tick: number): Shape[] => [
    {
      kind: "rect",
      x: toX(tick) - 0.5,
      y: TRACK_BOTTOM - TICK_LENGTH,
      w: 1,
      h: TICK_LENGTH,
      color: colors.label,
    },
    createLabel(formatTick(tick), toX(tick), 1, "middle"),
  ];

  const bandShapes = bands
    ? [
        createBand(scale, colors.markedBand),
        createBand(bands.mild, colors.mildBand),
        createBand(bands.normal, colors.normalBand),
      ]
    : [createBand(scale, colors.track)];
  const directionLabels = directions
    ? [
        createLabel(directions.negative, 0, 2, "start"),
        createLabel(directions.positive, width, 2, "end"),
      ]
    : [];
  return {
    width,
    height: getBaselineY(directions ? 2 : 1) + 3,
    elements: [
      ...bandShapes,
      ...listScaleTicks(scale).flatMap(createTick),
      ...directionLabels,
      ...createCursorShapes(toX(value), Math.sign(value - clamp(value, min, max)), colors),
    ],
  };
}
