import {
  loadData,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkTypeface,
  StrokeCap,
  StrokeJoin,
} from "@shopify/react-native-skia";
import { FONT_ASSETS } from "./font-assets";
import { FONT_FAMILIES, type FontName } from "./font-families";
import type { PolylineShape, Shape, TextShape } from "./shapes";

export type Typefaces = Readonly<Record<FontName, SkTypeface>>;

/** The fraction of a text's width that lies before its position. */
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 } as const;

async function loadTypeface(font: FontName): Promise<SkTypeface> {
  const typeface = await loadData(FONT_ASSETS[FONT_FAMILIES[font]], (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error(`Skia could not load the font ${FONT_FAMILIES[font]}.`);
  return typeface;
}

/** The caller must dispose of each typeface. */
export async function loadTypefaces(): Promise<Typefaces> {
  return {
    body: await loadTypeface("body"),
    bodyStrong: await loadTypeface("bodyStrong"),
    display: await loadTypeface("display"),
  };
}

function drawPolyline(canvas: SkCanvas, shape: PolylineShape, paint: SkPaint): void {
  const { points, width, dashLength } = shape;
  const pathBuilder = Skia.PathBuilder.Make();
  const path = pathBuilder.addPoly([...points], false).build();
  const dashEffect = dashLength ? Skia.PathEffect.MakeDash([dashLength, dashLength]) : undefined;
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  if (dashEffect) paint.setPathEffect(dashEffect);
  canvas.drawPath(path, paint);
  dashEffect?.dispose();
  path.dispose();
  pathBuilder.dispose();
}

function drawText(canvas: SkCanvas, shape: TextShape, paint: SkPaint, typefaces: Typefaces): void {
  const font = Skia.Font(typefaces[shape.font], shape.fontSize);
  const glyphWidths = font.getGlyphWidths(font.getGlyphIDs(shape.text));
  const textWidth = glyphWidths.reduce((sum, width) => sum + width, 0);
  const x = shape.position.x - ANCHOR_FRACTIONS[shape.anchor] * textWidth;
  canvas.drawText(shape.text, x, shape.position.y, paint, font);
  font.dispose();
}

function drawShape(canvas: SkCanvas, shape: Shape, paint: SkPaint, typefaces: Typefaces): void {
  switch (shape.kind) {
    case "polyline":
      return drawPolyline(canvas, shape, paint);
    case "circle":
      return canvas.drawCircle(shape.center.x, shape.center.y, shape.radius, paint);
    case "rect": {
      const { x, y, w, h, cornerRadius = 0 } = shape;
      const rect = Skia.RRectXY(Skia.XYWHRect(x, y, w, h), cornerRadius, cornerRadius);
      return canvas.drawRRect(rect, paint);
    }
    case "text":
      return drawText(canvas, shape, paint, typefaces);
  }
}

/** Paints `shapes` under the current transform of `canvas`. */
export function drawShapes(canvas: SkCanvas, shapes: readonly Shape[], typefaces: Typefaces): void {
  for (const shape of shapes) {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(shape.color));
    if ("opacity" in shape && shape.opacity !== undefined) paint.setAlphaf(shape.opacity);
    drawShape(canvas, shape, paint, typefaces);
    paint.dispose();
  }
}
