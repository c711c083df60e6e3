import { type HandoutEntry, listHandoutEntries } from "../../exercises/domain/handout";
import { WARNING_SIGNS, type WarningSignGroup } from "../../exercises/domain/warning-signs";
import {
  type Block,
  combineBlocks,
  createHeadingBlock,
  createRuleBlock,
  createTextBlock,
  stackBlocks,
} from "../domain/blocks";
import { CONTENT_WIDTH, PAPER_PALETTE } from "../domain/paper";

const ILLUSTRATION_RECT = { x: 0, y: 0, w: 200, h: 98 };
const TEXT_X = ILLUSTRATION_RECT.w + 14;
const LIST_INDENT = 12;

const URGENCY_COLORS = {
  emergency: PAPER_PALETTE.marked,
  urgent: PAPER_PALETTE.mild,
  routine: PAPER_PALETTE.text,
};

function createListItemBlock(marker: string, text: string, width: number): Block {
  return combineBlocks([
    { block: createTextBlock(marker) },
    { block: createTextBlock(text, { width: width - LIST_INDENT }), x: LIST_INDENT },
  ]);
}

function createExerciseBlock(entry: HandoutEntry): Block {
  const width = CONTENT_WIDTH - TEXT_X;
  const illustration: Block = {
    height: ILLUSTRATION_RECT.h,
    elements: [{ kind: "svg", markup: entry.illustrationSvg, ...ILLUSTRATION_RECT }],
  };
  const instructions = stackBlocks([
    createTextBlock(entry.title, { style: "strong", width }),
    createTextBlock(entry.purpose, { width, color: PAPER_PALETTE.muted }),
    ...entry.steps.map((step, index) => createListItemBlock(`${index + 1}.`, step, width)),
    createTextBlock(entry.dose, {
      style: "strong",
      width,
      color: PAPER_PALETTE.primary,
      spaceBefore: 2,
    }),
    createTextBlock(entry.caution, { style: "caption", width, spaceBefore: 2 }),
  ]);
  const row = combineBlocks([{ block: illustration }, { block: instructions, x: TEXT_X }]);
  return stackBlocks([createRuleBlock(9), { ...row, spaceBefore: 9 }]);
}

function createWarningBlock({ action, urgency, signs }: WarningSignGroup): Block {
  return stackBlocks([
    createTextBlock(action, { style: "strong", color: URGENCY_COLORS[urgency], spaceBefore: 6 }),
    ...signs.map((sign) => createListItemBlock("•", sign, CONTENT_WIDTH)),
  ]);
}

export function listHandoutBlocks(exerciseIds: readonly string[]): Block[] {
  const entries = listHandoutEntries(exerciseIds);
  if (entries.length === 0) return [];
  return [
    createHeadingBlock("Your exercises"),
    ...entries.map(createExerciseBlock),
    createHeadingBlock("When to stop"),
    stackBlocks(WARNING_SIGNS.map(createWarningBlock)),
  ];
}
