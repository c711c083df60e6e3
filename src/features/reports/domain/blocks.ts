import { type DrawingElement, transformElements } from "../../../core/drawing/drawing";
import { ANCHOR_SHARES, type TextShape } from "../../../core/drawing/shapes";
import { wrapText } from "../../../core/drawing/text-wrap";
import { CONTENT_WIDTH, PAPER_TEXT_STYLES, type PaperTextStyle, RULE_COLOR } from "./paper";

/** A part of an export that is never split between pages. Its origin is its top-left corner. */
export interface Block {
  /** At most `MAX_BLOCK_HEIGHT`. */
  readonly height: number;
  readonly elements: readonly DrawingElement[];
  /** Dropped at the top of a page. */
  readonly spaceBefore?: number;
  readonly keepWithNext?: boolean;
  /** Inserted above this block when it is the first on its page, such as a table's header row. */
  readonly repeatedHeader?: Block;
}

export interface TextOptions {
  readonly style?: PaperTextStyle;
  readonly width?: number;
  readonly align?: TextShape["anchor"];
  readonly color?: string;
  readonly spaceBefore?: number;
}

/** The distance from the middle of a line down to its baseline, in ems. */
const BASELINE_OFFSET = 0.34;

/** Wraps `text` into one block for each line, so that it can flow across pages. */
export function createParagraphBlocks(text: string, options: TextOptions = {}): Block[] {
  const { style = "body", width = CONTENT_WIDTH, align = "start", spaceBefore } = options;
  const { lineHeight, color, ...font } = PAPER_TEXT_STYLES[style];
  const shape = {
    ...font,
    kind: "text",
    position: {
      x: width * ANCHOR_SHARES[align],
      y: lineHeight / 2 + BASELINE_OFFSET * font.fontSize,
    },
    anchor: align,
    color: options.color ?? color,
  } as const;
  return wrapText(text, font, width).map((line, index) => ({
    height: lineHeight,
    elements: line ? [{ ...shape, text: line }] : [],
    spaceBefore: index === 0 ? spaceBefore : 0,
  }));
}

/** Wraps `text` into a single block. */
export function createTextBlock(text: string, options?: TextOptions): Block {
  return stackBlocks(createParagraphBlocks(text, options));
}

export function createRuleBlock(spaceBefore = 0, width = CONTENT_WIDTH): Block {
  const height = 0.6;
  return {
    height,
    spaceBefore,
    elements: [{ kind: "rect", x: 0, y: 0, w: width, h: height, color: RULE_COLOR }],
  };
}

export function createHeadingBlock(text: string): Block {
  const block = createTextBlock(text, { style: "heading", spaceBefore: 20 });
  return { ...block, height: block.height + 6, keepWithNext: true };
}

/** Merges `blocks`, from top to bottom, into one that has the first's `spaceBefore`. */
export function stackBlocks(blocks: readonly Block[]): Block {
  let height = 0;
  const elements = blocks.flatMap((block, index) => {
    const y = index === 0 ? 0 : height + (block.spaceBefore ?? 0);
    height = y + block.height;
    return transformElements(block.elements, { y });
  });
  return { height, elements, spaceBefore: blocks[0]?.spaceBefore };
}

interface PositionedBlock {
  readonly block: Block;
  readonly x?: number;
  readonly y?: number;
}

/** Merges blocks at the given offsets, usually side by side, into one. */
export function combineBlocks(parts: readonly PositionedBlock[]): Block {
  return {
    height: Math.max(0, ...parts.map(({ block, y = 0 }) => y + block.height)),
    elements: parts.flatMap(({ block, x, y }) => transformElements(block.elements, { x, y })),
  };
}
