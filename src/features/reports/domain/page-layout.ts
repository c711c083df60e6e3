import type { Drawing } from "../../../core/drawing/drawing";
import { toRect } from "../../../core/drawing/sizes";
import type { Size } from "../../../core/model/primitives";
import { DISCLAIMER } from "../../../core/text/disclaimer";
import { type Block, combineBlocks, createRuleBlock, createTextBlock, stackBlocks } from "./blocks";
import type { Branding } from "./branding";
import { createHeaderBlock } from "./page-header";
import { paginateBlocks } from "./pagination";
import { CONTENT_WIDTH, PAPER_PALETTE } from "./paper";

/** The content of a PDF or a JPEG. */
export interface ExportDocument {
  /** The file's name, without its extension. May be any user text. */
  readonly fileTitle: string;
  /** Printed large above the first block, and in each footer. Usually the subject's name. */
  readonly title: string;
  /** Printed with `title`. Usually the test and its date. */
  readonly subtitle: string;
  readonly blocks: readonly Block[];
}

interface PageParts {
  readonly header: Block;
  readonly content: Block;
  readonly footer: Block;
}

const PAGE_MARGIN = 26;
const CONTENT_GAP = 12;
const PAGE_NUMBER_WIDTH = 70;

function listContentBlocks({ title, subtitle, blocks }: ExportDocument): Block[] {
  return [
    createTextBlock(title, { style: "title" }),
    createTextBlock(subtitle, { style: "strong", color: PAPER_PALETTE.muted }),
    ...blocks,
  ];
}

const createDisclaimerBlock = () =>
  stackBlocks([
    createRuleBlock(),
    createTextBlock(DISCLAIMER, { style: "footnote", spaceBefore: 5 }),
  ]);

function createFooterBlock(
  { title, subtitle }: Pick<ExportDocument, "title" | "subtitle">,
  pageLabel: string,
): Block {
  // The title comes last, so that a right-to-left name cannot reorder the rest of the line.
  const width = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  const row = combineBlocks([
    { block: createTextBlock(`${subtitle} · ${title}`, { style: "label", width }) },
    { block: createTextBlock(pageLabel, { style: "label", align: "end" }) },
  ]);
  return stackBlocks([createDisclaimerBlock(), { ...row, spaceBefore: 2 }]);
}

/** The height of a page that is not available to its content. */
function measureFrame(header: Block, footer: Block): number {
  return header.height + footer.height + 2 * (PAGE_MARGIN + CONTENT_GAP);
}

/** The height that a page offers its blocks when the titles take one line of the footer. */
export function measureContentHeight(branding: Branding, pageSize: Size): number {
  const footer = createFooterBlock({ title: "", subtitle: "" }, "");
  return pageSize.height - measureFrame(createHeaderBlock(branding), footer);
}

function composePage(size: Size, { header, content, footer }: PageParts): Drawing {
  const x = (size.width - CONTENT_WIDTH) / 2;
  const { elements } = combineBlocks([
    { block: header, x, y: PAGE_MARGIN },
    { block: content, x, y: PAGE_MARGIN + header.height + CONTENT_GAP },
    { block: footer, x, y: size.height - PAGE_MARGIN - footer.height },
  ]);
  return {
    ...size,
    elements: [{ kind: "rect", ...toRect(size), color: PAPER_PALETTE.card }, ...elements],
  };
}

/** Lays `document` out on pages that each have the header, the disclaimer and a page number. */
export function layOutPages(
  document: ExportDocument,
  branding: Branding,
  pageSize: Size,
): Drawing[] {
  const header = createHeaderBlock(branding);
  const contentHeight = pageSize.height - measureFrame(header, createFooterBlock(document, ""));
  const pages = paginateBlocks(listContentBlocks(document), contentHeight);
  return pages.map((blocks, index) => {
    const footer = createFooterBlock(document, `Page ${index + 1} of ${pages.length}`);
    return composePage(pageSize, { header, content: stackBlocks(blocks), footer });
  });
}

/** Lays `document` out as one picture that is as tall as its content. */
export function layOutPicture(document: ExportDocument, branding: Branding): Drawing {
  const header = createHeaderBlock(branding);
  const footer = createDisclaimerBlock();
  const content = stackBlocks(listContentBlocks(document));
  const size = {
    width: CONTENT_WIDTH + 2 * PAGE_MARGIN,
    height: Math.ceil(content.height + measureFrame(header, footer)),
  };
  return composePage(size, { header, content, footer });
}
