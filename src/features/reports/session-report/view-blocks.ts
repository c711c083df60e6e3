import { type DrawingElement, transformElements } from "../../../core/drawing/drawing";
import { toRect } from "../../../core/drawing/sizes";
import type { Size } from "../../../core/model/primitives";
import { annotatePhoto } from "../../results/domain/photo-annotation";
import type { PhotographedView } from "../../results/domain/report-view";
import {
  type Block,
  combineBlocks,
  createHeadingBlock,
  createTextBlock,
  stackBlocks,
} from "../domain/blocks";
import type { ExportContext } from "../domain/export-context";
import { paginateBlocks } from "../domain/pagination";
import { CONTENT_WIDTH, MAX_BLOCK_HEIGHT, PAPER_PALETTE } from "../domain/paper";
import { listMeasureBlocks, SCREEN_TO_PAPER_SCALE } from "./measure-blocks";

const COLUMN_WIDTH = 250;
const SECOND_COLUMN_X = CONTENT_WIDTH - COLUMN_WIDTH;
const MIN_PHOTO_HEIGHT = 280;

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
  const measureBlocks = listMeasureBlocks(view, COLUMN_WIDTH);
  const [besideBlocks = []] = paginateBlocks(measureBlocks, MAX_BLOCK_HEIGHT);
  const measureColumn = stackBlocks(besideBlocks);
  const photoSize = {
    width: COLUMN_WIDTH,
    height: Math.max(measureColumn.height, MIN_PHOTO_HEIGHT),
  };
  const photo = await createPhotoBlock(context, sessionId, view, photoSize);

  const caveats = new Set(view.measures.map(({ result }) => result.measure.caveat));
  const notes = [...caveats].flatMap((caveat) => {
    const titles = view.measures
      .filter(({ result }) => result.measure.caveat === caveat)
      .map(({ title }) => title);
    return caveat ? `${titles.join(", ")}: ${caveat}` : [];
  });
  if (view.notAssessedText) notes.push(view.notAssessedText);

  return [
    createHeadingBlock(view.slot.title),
    combineBlocks([{ block: photo }, { block: measureColumn, x: SECOND_COLUMN_X }]),
    ...arrangeInTwoColumns(measureBlocks.slice(besideBlocks.length)),
    ...notes.map((note) => createTextBlock(note, { style: "caption", spaceBefore: 6 })),
  ];
}
