import type { Rect } from "../../core/model/primitives";
import { type Drawing, type DrawingPath, toPathData, toViewBox } from "./drawing";

const INTRINSIC_WIDTH_PX = 600;
const PANEL_GAP_RATIO = 0.04;

/** Documents that are inlined in one page share ids, so each frame has its own. */
const getClipId = (frame: Rect) => `frame_${toViewBox(frame).replace(/[ .]/g, "_")}`;

function toPathMarkup(path: DrawingPath): string {
  const stroke = path.stroke ? ` stroke="${path.stroke}" stroke-width="${path.strokeWidth}"` : "";
  return `<path d="${toPathData(path)}" fill="${path.fill ?? "none"}"${stroke}/>`;
}

function toPanelMarkup(drawing: Drawing, frame: Rect, index: number): string {
  const offsetX = index * frame.w * (1 + PANEL_GAP_RATIO) - frame.x;
  return [
    `<g transform="translate(${offsetX} ${frame.y + frame.h})"><g clip-path="url(#${getClipId(frame)})">`,
    ...drawing.map(toPathMarkup),
    "</g></g>",
  ].join("");
}

/**
 * Returns a standalone SVG document that shows `frame` of each of `panels`, side by side. It uses
 * no text, styles or filters, whose support differs between the SVG decoders of iOS and Android.
 */
export function toSvgMarkup(panels: readonly Drawing[], frame: Rect): string {
  const { x, y, w, h } = frame;
  const totalWidth = w * (panels.length + (panels.length - 1) * PANEL_GAP_RATIO);
  const heightPx = Math.round((INTRINSIC_WIDTH_PX * h) / totalWidth);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${INTRINSIC_WIDTH_PX}" height="${heightPx}"`,
    ` viewBox="0 0 ${totalWidth} ${h}"><defs><clipPath id="${getClipId(frame)}">`,
    `<rect x="${x}" y="${-y - h}" width="${w}" height="${h}"/></clipPath></defs>`,
    `<g stroke-linecap="round" stroke-linejoin="round">`,
    ...panels.map((drawing, index) => toPanelMarkup(drawing, frame, index)),
    "</g></svg>",
  ].join("");
}
