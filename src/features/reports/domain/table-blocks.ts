import {
  type Block,
  combineBlocks,
  createRuleBlock,
  createTextBlock,
  stackBlocks,
  type TextOptions,
} from "./blocks";
import { CONTENT_WIDTH, PAPER_PALETTE } from "./paper";

export interface TableColumn {
  readonly title: string;
  /** The column's share of the width, relative to the other columns. Defaults to 1. */
  readonly weight?: number;
  readonly align?: TextOptions["align"];
}

export type TableCell = string | ({ readonly text: string } & Pick<TextOptions, "style" | "color">);

const CELL_PADDING_X = 6;
const CELL_PADDING_Y = 4;
const MIN_ROWS_PER_PAGE = 3;

function canBreakAfter(rowNumber: number, rowCount: number): boolean {
  return rowNumber === rowCount || Math.min(rowNumber, rowCount - rowNumber) >= MIN_ROWS_PER_PAGE;
}

function createRowBlock(columns: readonly TableColumn[], cells: readonly TableCell[]): Block {
  const totalWeight = columns.reduce((sum, { weight = 1 }) => sum + weight, 0);
  let columnX = 0;
  const parts = columns.map(({ weight = 1, align }, index) => {
    const cell = cells[index] ?? "";
    const { text, ...options } = typeof cell === "string" ? { text: cell } : cell;
    const columnWidth = (CONTENT_WIDTH * weight) / totalWeight;
    const width = columnWidth - 2 * CELL_PADDING_X;
    const x = columnX + CELL_PADDING_X;
    columnX += columnWidth;
    return { block: createTextBlock(text, { ...options, align, width }), x, y: CELL_PADDING_Y };
  });
  const row = combineBlocks(parts);
  return { ...row, height: row.height + CELL_PADDING_Y };
}

/** Returns a header block and one block for each row. The header repeats on every page. */
export function createTableBlocks(
  columns: readonly TableColumn[],
  rows: readonly (readonly TableCell[])[],
): Block[] {
  const { height, elements } = createRowBlock(
    columns,
    columns.map(({ title }) => ({ text: title, style: "label" })),
  );
  const header: Block = {
    height,
    elements: [
      { kind: "rect", x: 0, y: 0, w: CONTENT_WIDTH, h: height, color: PAPER_PALETTE.field },
      ...elements,
    ],
    spaceBefore: 4,
    keepWithNext: true,
  };
  const rowBlocks = rows.map((cells, index) => ({
    ...stackBlocks([createRowBlock(columns, cells), createRuleBlock()]),
    repeatedHeader: header,
    keepWithNext: !canBreakAfter(index + 1, rows.length),
  }));
  return [header, ...rowBlocks];
}
