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
const MAX_MEASURE_GAP = 18;

// The room that a view's heading and footnotes need on a whole page and on half a page.
const PAGE_RESERVE = 80;
const HALF_PAGE_RESERVE = 36;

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
  const { imageRect, visibleRect, shapes } = annotatePhoto(view, frame);
  const maxSidePx = Math.max(imageRect.w, imageRect.h) * scale * PIXELS_PER_POINT;
  const uri = await context.loadMaskedPhoto(sessionId, view.photo.id, { maxSidePx, visibleRect });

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

interface ViewLayout {
  readonly photoHeight: number;
  readonly besidePhoto: Block;
  readonly belowPhoto: readonly Block[];
}

/** Gives `view` half a page where that holds all of it, and otherwise a whole page or more. */
function layOutView(view: PhotographedView, contentHeight: number): ViewLayout {
  const measureBlocks = listMeasureBlocks(view, COLUMN_WIDTH);
  const halfPageHeight = contentHeight / 2 - HALF_PAGE_RESERVE;
  const allBlocks = [...measureBlocks, ...listFootnoteBlocks(view, COLUMN_WIDTH)];
  if (measureStack(allBlocks) <= halfPageHeight) {
    const besidePhoto = spreadBlocks(allBlocks, halfPageHeight);
    return { photoHeight: halfPageHeight, besidePhoto, belowPhoto: [] };
  }

  const maxHeight = contentHeight - PAGE_RESERVE;
  const [besideBlocks = []] = paginateBlocks(measureBlocks, maxHeight);
  const besidePhoto = spreadBlocks(besideBlocks, maxHeight);
  const repeatedHeader = createHeadingBlock(`${view.slot.title}, continued`);
  const belowPhoto = [
    ...arrangeInTwoColumns(measureBlocks.slice(besideBlocks.length)),
    ...listFootnoteBlocks(view, CONTENT_WIDTH),
  ].map((block) => ({ ...block, repeatedHeader }));
  return { photoHeight: Math.max(besidePhoto.height, halfPageHeight), besidePhoto, belowPhoto };
}

/** The masked, annotated photo of `view` with its measures and footnotes. */
export async function listViewBlocks(
  context: ExportContext,
  sessionId: string,
  view: PhotographedView,
): Promise<Block[]> {
  const contentHeight = measureContentHeight(context.branding, PAGE_SIZES[context.units]);
  const { photoHeight, besidePhoto, belowPhoto } = layOutView(view, contentHeight);
  const photo = await createPhotoBlock(context, sessionId, view, {
    width: COLUMN_WIDTH,
    height: photoHeight,
  });
  return [
    createHeadingBlock(view.slot.title),
    combineBlocks([{ block: photo }, { block: besidePhoto, x: SECOND_COLUMN_X }]),
    ...belowPhoto,
  ];
}
