import { transformElements } from "../../../core/drawing/drawing";
import { drawScale } from "../../../core/drawing/scale-shapes";
import { measureText } from "../../../core/drawing/text-metrics";
import { getScaleColors } from "../../../theme/scale-colors";
import type { ReportMeasure } from "../../results/domain/report-measure";
import type { ReportView } from "../../results/domain/report-view";
import {
  type Block,
  combineBlocks,
  createRuleBlock,
  createTextBlock,
  stackBlocks,
} from "../domain/blocks";
import { PAPER_PALETTE, PAPER_TEXT_STYLES } from "../domain/paper";
import { createStatusBlock } from "./status-block";

/** The size on paper, in points, of one point of a drawing that is designed for the screen. */
export const SCREEN_TO_PAPER_SCALE = 0.66;

const VALUE_WIDTH = 54;

function createValueRow({ name, valueText }: ReportMeasure["terms"][number], width: number): Block {
  return combineBlocks([
    { block: createTextBlock(name, { width }) },
    { block: createTextBlock(valueText, { style: "strong", width, align: "end" }) },
  ]);
}

function createScaleBlock({ scaleResult, status }: ReportMeasure, width: number): Block {
  const scale = SCREEN_TO_PAPER_SCALE;
  const { height, elements } = drawScale(
    scaleResult,
    width / scale,
    getScaleColors(PAPER_PALETTE, status.tone),
  );
  return {
    height: height * scale,
    elements: transformElements(elements, { scale }),
    spaceBefore: 2,
  };
}

/** The title with the status after it, or under it where they do not fit on one line. */
function createTitleBlock({ title, status }: ReportMeasure, width: number): Block {
  const text = createTextBlock(title, { style: "strong", width });
  const pill = createStatusBlock(status);
  const pillX = measureText(title, PAPER_TEXT_STYLES.strong) + 6;
  if (pillX + pill.width > width) return stackBlocks([text, pill]);
  return combineBlocks([{ block: text }, { block: pill, x: pillX, y: 0.8 }]);
}

function createMeasureBlock(measure: ReportMeasure, width: number): Block {
  const { valueText, detailText, rangeText, terms } = measure;
  const heading = combineBlocks([
    { block: createTitleBlock(measure, width - VALUE_WIDTH), y: 2 },
    { block: createTextBlock(valueText, { style: "value", width, align: "end" }) },
  ]);
  const detailSentence =
    detailText && `${detailText.charAt(0).toUpperCase()}${detailText.slice(1)}.`;
  const note = [detailSentence, rangeText].filter(Boolean).join(" ");
  return stackBlocks([
    heading,
    ...(note ? [createTextBlock(note, { style: "caption", width })] : []),
    createScaleBlock(measure, width),
    ...terms.map((term) => createValueRow(term, width)),
  ]);
}

/** Lists one block for each measure and ruler of `view`. */
export function listMeasureBlocks({ measures, rulers }: ReportView, width: number): Block[] {
  return [
    ...measures.map((measure) => createMeasureBlock(measure, width)),
    ...rulers.map((ruler) => createValueRow(ruler, width)),
  ].map((block) => ({ ...stackBlocks([block, createRuleBlock(3, width)]), spaceBefore: 3 }));
}
