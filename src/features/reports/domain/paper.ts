import type { Size } from "../../../core/model/primitives";
import type { UnitSystem } from "../../../core/model/settings";
import { PALETTES } from "../../../theme/palettes";

// Exports are laid out in points.

export const PAGE_SIZES: Readonly<Record<UnitSystem, Size>> = {
  metric: { width: 595, height: 842 },
  imperial: { width: 612, height: 792 },
};

/** The same on A4 and Letter, so that blocks do not depend on the paper. */
export const CONTENT_WIDTH = 515;

/** A block of this height fits under a heading on Letter paper with the tallest header. */
export const MAX_BLOCK_HEIGHT = 530;

/** Exports have the same colours in every theme. */
export const PAPER_PALETTE = PALETTES[1];

export const RULE_COLOR = "#D3E2E8";

const { text, muted, primary } = PAPER_PALETTE;

export const PAPER_TEXT_STYLES = {
  title: { font: "display", fontSize: 20, lineHeight: 27, color: text },
  heading: { font: "display", fontSize: 13, lineHeight: 18, color: primary },
  value: { font: "display", fontSize: 14, lineHeight: 17, color: text },
  strong: { font: "bodyStrong", fontSize: 10.5, lineHeight: 14, color: text },
  body: { font: "body", fontSize: 10, lineHeight: 14, color: text },
  label: { font: "bodyStrong", fontSize: 8.5, lineHeight: 11, color: muted },
  caption: { font: "body", fontSize: 8.5, lineHeight: 11, color: muted },
  footnote: { font: "body", fontSize: 7.8, lineHeight: 11, color: muted },
} as const;

export type PaperTextStyle = keyof typeof PAPER_TEXT_STYLES;
