import type { DrawingElement } from "../../../core/drawing/drawing";
import { measureText } from "../../../core/drawing/text-metrics";
import type { ResultStatus } from "../../results/domain/report-measure";
import { type Block, combineBlocks, createTextBlock } from "../domain/blocks";
import { PAPER_PALETTE, PAPER_TEXT_STYLES } from "../domain/paper";

const PILL_HEIGHT = 13;
const PADDING = 6;
const ICON_SIZE = 8;

/** Outlines in a 24×24 box, like the icons of `FlagPill`. */
const ICON_PATHS = {
  normal: "M4 13l5 5L20 6",
  mild: "M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0M12 7v5M12 16.5v.5",
  marked: "M12 3L2 21h20zM12 10v3M12 17v.5",
};

/** A status as colour, icon and word. */
export function createStatusBlock({
  label,
  tone,
  flag,
  estimated,
}: ResultStatus): Block & { readonly width: number } {
  const color = PAPER_PALETTE[tone];
  const iconPath = flag && !estimated && ICON_PATHS[flag];
  const textX = PADDING + (iconPath ? ICON_SIZE + 2 : 0);
  const width = textX + measureText(label, PAPER_TEXT_STYLES.label) + PADDING;
  const elements: DrawingElement[] = [
    {
      kind: "rect",
      x: 0,
      y: 0,
      w: width,
      h: PILL_HEIGHT,
      cornerRadius: PILL_HEIGHT / 2,
      color: PAPER_PALETTE[`${tone}Tint`],
    },
  ];
  if (iconPath) {
    const markup = `<svg viewBox="0 0 24 24"><path d="${iconPath}" fill="none" stroke="${color}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
    elements.push({
      kind: "svg",
      markup,
      x: PADDING - 1,
      y: (PILL_HEIGHT - ICON_SIZE) / 2,
      w: ICON_SIZE,
      h: ICON_SIZE,
    });
  }
  const pill = combineBlocks([
    { block: { height: PILL_HEIGHT, elements } },
    { block: createTextBlock(label, { style: "label", color }), x: textX, y: 0.8 },
  ]);
  return { ...pill, width };
}
