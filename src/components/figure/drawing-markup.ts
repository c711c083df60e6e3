import type { Rect } from "../../core/model/primitives";
import { type Drawing, type DrawingPath, toPathData, toViewBox } from "./drawing";

const INTRINSIC_WIDTH_PX = 600;

function toPathMarkup(path: DrawingPath): string {
  const stroke = path.stroke ? ` stroke="${path.stroke}" stroke-width="${path.strokeWidth}"` : "";
  return `<path d="${toPathData(path)}" fill="${path.fill ?? "none"}"${stroke}/>`;
}

/**
 * Returns a standalone SVG document of the part of `drawing` inside `frame`. It holds only
 * straight-segment paths, which the SVG decoders of iOS and Android both support.
 */
export function toSvgMarkup(drawing: Drawing, frame: Rect): string {
  const height = Math.round((INTRINSIC_WIDTH_PX * frame.h) / frame.w);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${INTRINSIC_WIDTH_PX}" height="${height}"`,
    ` viewBox="${toViewBox(frame)}"><g stroke-linecap="round" stroke-linejoin="round">`,
    ...drawing.map(toPathMarkup),
    "</g></svg>",
  ].join("");
}
