import { formatHeight, MODE_LABELS } from "../../../core/measure/format";
import type { NeutralZeroRow } from "../../../core/measure/neutral-zero";
import type { Session } from "../../../core/model/session";
import type { UnitSystem } from "../../../core/model/settings";
import type { Subject } from "../../../core/model/subject";
import { describeVisit } from "../../../core/text/visit";
import { listMotionCells, NEUTRAL_ZERO_EXPLANATION } from "../../results/domain/motion-cells";
import type { ResultStatus } from "../../results/domain/report-measure";
import type { ReportFinding, ReportSummary } from "../../results/domain/report-summary";
import {
  type Block,
  combineBlocks,
  createHeadingBlock,
  createRuleBlock,
  createTextBlock,
  stackBlocks,
} from "../domain/blocks";
import { CONTENT_WIDTH, PAPER_PALETTE } from "../domain/paper";
import { createTableBlocks, type TableCell } from "../domain/table-blocks";
import { createStatusBlock } from "./status-block";

const BOX_PADDING = 9;
const FINDING_TEXT_X = 160;

/** A tinted box with what is known about the subject and the visit. */
export function createFactsBlock(
  session: Session,
  { birthYear, heightCm }: Subject,
  units: UnitSystem,
): Block {
  const facts = [
    birthYear && `Born: ${birthYear}`,
    heightCm && `Height: ${formatHeight(heightCm, units)}`,
    `Method: ${MODE_LABELS[session.mode]}`,
    ...describeVisit(session.visit),
  ];
  const text = createTextBlock(facts.filter(Boolean).join(" · "), {
    width: CONTENT_WIDTH - 2 * BOX_PADDING,
  });
  const height = text.height + 2 * BOX_PADDING;
  const box: Block = {
    height,
    elements: [
      {
        kind: "rect",
        x: 0,
        y: 0,
        w: CONTENT_WIDTH,
        h: height,
        cornerRadius: 6,
        color: PAPER_PALETTE.field,
      },
    ],
  };
  return {
    ...combineBlocks([{ block: box }, { block: text, x: BOX_PADDING, y: BOX_PADDING }]),
    spaceBefore: 10,
  };
}

function createCountsBlock(counts: readonly ResultStatus[]): Block {
  let nextX = 0;
  const parts = counts.map(createStatusBlock).map((block) => {
    const x = nextX;
    nextX += block.width + 5;
    return { block, x };
  });
  return { ...combineBlocks(parts), spaceBefore: 4 };
}

function createFindingBlock({ title, status, evidenceText, text }: ReportFinding): Block {
  const width = CONTENT_WIDTH - FINDING_TEXT_X;
  const name = stackBlocks([
    createTextBlock(title, { style: "strong", width: FINDING_TEXT_X - 10 }),
    { ...createStatusBlock(status), spaceBefore: 2 },
  ]);
  const explanation = stackBlocks([
    createTextBlock(text, { width }),
    createTextBlock(evidenceText, { style: "label", width, spaceBefore: 2 }),
  ]);
  const row = combineBlocks([{ block: name }, { block: explanation, x: FINDING_TEXT_X }]);
  return stackBlocks([createRuleBlock(8), { ...row, spaceBefore: 7 }]);
}

export function listSummaryBlocks({
  headline,
  counts,
  findings,
  estimateNote,
}: ReportSummary): Block[] {
  return [
    createHeadingBlock("Summary"),
    createTextBlock(headline, { style: "strong" }),
    createCountsBlock(counts),
    ...(estimateNote ? [createTextBlock(estimateNote, { spaceBefore: 6 })] : []),
    ...findings.map(createFindingBlock),
  ];
}

function createMotionCells(row: NeutralZeroRow): TableCell[] {
  const readings = listMotionCells(row).map(({ text, status }): TableCell =>
    status
      ? { text: `${text} ${status.label}`, style: "strong", color: PAPER_PALETTE[status.tone] }
      : text,
  );
  return [row.legend, row.reference, ...readings];
}

/** One table for the limbs, left beside right, and one for the spine. */
export function listMotionBlocks(rows: readonly NeutralZeroRow[]): Block[] {
  const tables = ["limb", "spine"].flatMap((region) => {
    const regionRows = rows.filter(({ motion }) => motion.region === region);
    if (!regionRows[0]) return [];
    const cells = listMotionCells(regionRows[0]);
    const columns = [
      { title: "Movement", weight: 4.4 },
      { title: "Reference", weight: 1.3 },
      ...cells.map(({ label }) => ({ title: label, weight: 4.3 / cells.length })),
    ];
    return createTableBlocks(columns, regionRows.map(createMotionCells));
  });
  if (tables.length === 0) return [];
  return [
    createHeadingBlock("Range of motion"),
    ...tables,
    createTextBlock(NEUTRAL_ZERO_EXPLANATION, { style: "caption", spaceBefore: 6 }),
  ];
}
