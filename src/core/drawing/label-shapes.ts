import { clamp } from "../measure/geometry";
import type { Point, Size } from "../model/primitives";
import { transformShape } from "./drawing";
import { placeLabels } from "./label-layout";
import { OVERLAY_COLORS } from "./overlay-colors";
import type { Shape, TextShape } from "./shapes";
import { toRect } from "./sizes";
import { measureText } from "./text-metrics";
import { wrapText } from "./text-wrap";

export interface PhotoLabel {
  readonly title: string;
  readonly value: string;
  /** The sign of `value` in words. */
  readonly direction?: string;
  readonly color: string;
  /** The points at which the label's leader line may end. */
  readonly anchors: readonly Point[];
}

export const MAX_LABEL_WIDTH = 92;

const PADDING = 6;
const TOP_PADDING = 2;
const TEXT_STYLE = {
  font: "body",
  fontSize: 11.5,
  lineHeight: 12,
  color: OVERLAY_COLORS.reference,
} as const;
const VALUE_STYLE = { font: "display", fontSize: 13, lineHeight: 15 } as const;

/** Draws a label with its top-left corner at the origin. */
function drawLabel({ title, value, direction, color, anchors }: PhotoLabel) {
  const titleLines = wrapText(title, TEXT_STYLE, MAX_LABEL_WIDTH - 2 * PADDING);
  const lines = [
    ...titleLines.map((text) => ({ ...TEXT_STYLE, text })),
    { ...VALUE_STYLE, text: value, color },
    ...(direction ? [{ ...TEXT_STYLE, text: direction, color }] : []),
  ];
  let baselineY = TOP_PADDING;
  const texts = lines.map(({ lineHeight, ...line }): TextShape => {
    baselineY += lineHeight;
    return { ...line, kind: "text", anchor: "start", position: { x: PADDING, y: baselineY } };
  });
  const size = {
    width: Math.max(...texts.map((shape) => measureText(shape.text, shape))) + 2 * PADDING,
    height: baselineY + PADDING,
  };
  const background: Shape = {
    kind: "rect",
    ...toRect(size),
    color: OVERLAY_COLORS.outline,
    cornerRadius: 6,
    opacity: 0.88,
  };
  return { anchors, size, shapes: [background, ...texts] };
}

/** Draws `labels` at the sides of `frame`, each with a leader line to its anchor. */
export function createLabelShapes(labels: readonly PhotoLabel[], frame: Size): Shape[] {
  const placedLabels = placeLabels(labels.map(drawLabel), frame);
  const leaderLines = placedLabels.flatMap(({ anchor, rect }): Shape[] => {
    const start = { x: clamp(anchor.x, rect.x, rect.x + rect.w), y: rect.y + rect.h / 2 };
    const line = { kind: "polyline", points: [start, anchor] } as const;
    return [
      { ...line, color: OVERLAY_COLORS.reference, width: 1.6, opacity: 0.45 },
      { ...line, color: OVERLAY_COLORS.outline, width: 0.6, opacity: 0.8 },
    ];
  });
  const boxes = placedLabels.flatMap(({ request, rect }) =>
    request.shapes.map((shape) =>
      transformShape(shape, { ...rect, scale: rect.h / request.size.height }),
    ),
  );
  return [...leaderLines, ...boxes];
}
