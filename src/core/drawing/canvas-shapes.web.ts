import { FONT_FAMILIES } from "./font-families";
import type { Shape } from "./shapes";

const TEXT_ALIGNMENTS = { start: "left", middle: "center", end: "right" } as const;

function drawShape(context: OffscreenCanvasRenderingContext2D, shape: Shape): void {
  context.fillStyle = context.strokeStyle = shape.color;
  context.globalAlpha = ("opacity" in shape ? shape.opacity : undefined) ?? 1;
  context.beginPath();
  switch (shape.kind) {
    case "polyline":
      for (const { x, y } of shape.points) context.lineTo(x, y);
      context.lineWidth = shape.width;
      context.lineCap = context.lineJoin = "round";
      context.setLineDash(shape.dashLength ? [shape.dashLength] : []);
      return context.stroke();
    case "circle":
      context.arc(shape.center.x, shape.center.y, shape.radius, 0, 2 * Math.PI);
      return context.fill();
    case "rect":
      context.roundRect(shape.x, shape.y, shape.w, shape.h, shape.cornerRadius);
      return context.fill();
    case "text":
      context.font = `${shape.fontSize}px "${FONT_FAMILIES[shape.font]}"`;
      context.textAlign = TEXT_ALIGNMENTS[shape.anchor];
      return context.fillText(shape.text, shape.position.x, shape.position.y);
  }
}

/** Paints `shapes` under the current transform of `context`. */
export function drawShapes(context: OffscreenCanvasRenderingContext2D, shapes: readonly Shape[]) {
  context.save();
  for (const shape of shapes) drawShape(context, shape);
  context.restore();
}
