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

const VALUE_WIDTH = 52;
const TEXT_GAP = 6;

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

/** Lists the distinct conventions and caveats of `measures`. */
function listFootnotes(measures: readonly ReportMeasure[]): string[] {
  const texts = measures.flatMap(({ basisText, result }) => [
    basisText && `${basisText}.`,
    result.measure.caveat,
  ]);
  return [...new Set(texts.filter((text) => text !== undefined))];
}

function createMeasureBlock(
  measure: ReportMeasure,
  footnotes: readonly string[],
  width: number,
): Block {
  const { title, valueText, detailText, status, rangeText = "", terms } = measure;
  const pill = createStatusBlock(status);
  const pillX = width - VALUE_WIDTH - pill.width;
  const titleRow = combineBlocks([
    { block: createTextBlock(title, { style: "strong", width: pillX - TEXT_GAP }), y: 2 },
    { block: pill, x: pillX, y: 2.5 },
    { block: createTextBlock(valueText, { style: "value", width, align: "end" }) },
  ]);

  const references = listFootnotes([measure])
    .map((text) => `[${footnotes.indexOf(text) + 1}]`)
    .sort();
  const rangeWidth = width - measureText(detailText, PAPER_TEXT_STYLES.label) - TEXT_GAP;
  const rangeRow = combineBlocks([
    {
      block: createTextBlock([rangeText, ...references].join(" "), {
        style: "caption",
        width: rangeWidth,
      }),
    },
    {
      block: createTextBlock(detailText, {
        style: "label",
        width,
        align: "end",
        color: PAPER_PALETTE.text,
      }),
    },
  ]);
  return stackBlocks([
    titleRow,
    rangeRow,
    createScaleBlock(measure, width),
    ...terms.map((term) => ({ ...createValueRow(term, width), spaceBefore: 2 })),
  ]);
}

/** Lists one block for each measure and ruler of `view`. */
export function listMeasureBlocks({ measures, rulers }: ReportView, width: number): Block[] {
  const footnotes = listFootnotes(measures);
  return [
    ...measures.map((measure) => createMeasureBlock(measure, footnotes, width)),
    ...rulers.map((ruler) => createValueRow(ruler, width)),
  ].map((block) => stackBlocks([createRuleBlock(4, width), { ...block, spaceBefore: 4 }]));
}

/** Lists the numbered notes to which the measure blocks of `view` refer, and what was left out. */
export function listFootnoteBlocks({ measures, note = "" }: ReportView, width: number): Block[] {
  const footnotes = listFootnotes(measures).map((text, index) => `[${index + 1}] ${text}`);
  return [footnotes.join(" "), note]
    .filter(Boolean)
    .map((text) => createTextBlock(text, { style: "caption", width, spaceBefore: 7 }));
}
