import { type DrawingElement, transformElements } from "../../../core/drawing/drawing";
import { toRect } from "../../../core/drawing/sizes";
import type { Size } from "../../../core/model/primitives";
import { annotatePhoto } from "../../results/domain/photo-annotation";
import type { PhotographedView } from "../../results/domain/report-view";
import { type Block, combineBlocks, createHeadingBlock, stackBlocks } from "../domain/blocks";
import type { ExportContext } from "../domain/export-context";
import { measureContentHeight } from "../domain/page-layout";
import { measureStack, paginateBlocks } from "../domain/pagination";
import { CONTENT_WIDTH, PAGE_SIZES, PAPER_PALETTE } from "../domain/paper";
import { listFootnoteBlocks, listMeasureBlocks, SCREEN_TO_PAPER_SCALE } from "./measure-blocks";

const COLUMN_WIDTH = 250;
const SECOND_COLUMN_X = CONTENT_WIDTH - COLUMN_WIDTH;
const MAX_MEASURE_GAP = 22;

// The room that a view's heading and footnotes need on a whole page and on half a page.
const PAGE_RESERVE = 80;
const HALF_PAGE_RESERVE = 60;

/** Keeps a four-view report under 2 MB. */
const MAX_PHOTO_SIDE_PX = 1500;

/** 216 dots per inch. */
const PIXELS_PER_POINT = 3;

async function createPhotoBlock(
  context: ExportContext,
  sessionId: string,
  view: PhotographedView,
  size: Size,
): Promise<Block> {
  const scale = SCREEN_TO_PAPER_SCALE;
  const frame = { width: size.width / scale, height: size.height / scale };
  const { imageRect, shapes } = annotatePhoto(view, frame);
  const printedSidePx = Math.max(imageRect.w, imageRect.h) * scale * PIXELS_PER_POINT;
  const uri = await context.loadMaskedPhoto(
    sessionId,
    view.photo.id,
    Math.min(printedSidePx, MAX_PHOTO_SIDE_PX),
  );

  const clip = toRect(frame);
  const elements: DrawingElement[] = [{ kind: "rect", ...clip, color: PAPER_PALETTE.field }];
  if (uri) elements.push({ kind: "image", uri, ...imageRect, clip });
  return { height: size.height, elements: transformElements([...elements, ...shapes], { scale }) };
}

/** Stacks `blocks` with gaps as wide as `maxHeight` allows. */
function spreadBlocks(blocks: readonly Block[], maxHeight: number): Block {
  const freeHeight = blocks.reduce((height, block) => height - block.height, maxHeight);
  const spaceBefore = Math.min(MAX_MEASURE_GAP, freeHeight / (blocks.length - 1));
  return stackBlocks(blocks.map((block) => ({ ...block, spaceBefore })));
}

function arrangeInTwoColumns(blocks: readonly Block[]): Block[] {
  return Array.from({ length: Math.ceil(blocks.length / 2) }, (_, rowIndex) => {
    const rowBlocks = blocks.slice(2 * rowIndex, 2 * rowIndex + 2);
    const row = combineBlocks(
      rowBlocks.map((block, index) => ({ block, x: index * SECOND_COLUMN_X })),
    );
    return { ...row, spaceBefore: 8 };
  });
}

/** The masked, annotated photo beside as many of its measures as fit; the others follow below. */
export async function listViewBlocks(
  context: ExportContext,
  sessionId: string,
  view: PhotographedView,
): Promise<Block[]> {
  const contentHeight = measureContentHeight(context.branding, PAGE_SIZES[context.units]);
  const maxHeight = contentHeight - PAGE_RESERVE;
  const measureBlocks = listMeasureBlocks(view, COLUMN_WIDTH);
  const [besideBlocks = []] = paginateBlocks(measureBlocks, maxHeight);

  // Two views share a page where their measures allow that.
  const halfPageHeight = contentHeight / 2 - HALF_PAGE_RESERVE;
  const fitsHalfPage = measureStack(besideBlocks) <= halfPageHeight;
  const measureColumn = spreadBlocks(besideBlocks, fitsHalfPage ? halfPageHeight : maxHeight);
  const height = Math.max(measureColumn.height, halfPageHeight);
  const photo = await createPhotoBlock(context, sessionId, view, { width: COLUMN_WIDTH, height });

  return [
    createHeadingBlock(view.slot.title),
    combineBlocks([{ block: photo }, { block: measureColumn, x: SECOND_COLUMN_X }]),
    ...arrangeInTwoColumns(measureBlocks.slice(besideBlocks.length)),
    ...listFootnoteBlocks(view),
  ];
}
