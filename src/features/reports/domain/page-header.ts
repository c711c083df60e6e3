import { transformElements } from "../../../core/drawing/drawing";
import { LOGO_PATH } from "../../../core/drawing/logo";
import type { Size } from "../../../core/model/primitives";
import { type Block, combineBlocks, createRuleBlock, createTextBlock, stackBlocks } from "./blocks";
import type { Branding } from "./branding";
import type { EmbeddedPicture } from "./embedded-picture";
import { CONTENT_WIDTH, PAPER_PALETTE } from "./paper";

const BANNER_BOX: Size = { width: CONTENT_WIDTH, height: 65 };
const LOGO_BOX: Size = { width: 150, height: 44 };
const CONTACT_WIDTH = 345;
const MAX_CONTACT_LINE_COUNT = 4;

/** Fits `picture` inside `box` without cropping. `alignment` is 0 for left and 0.5 for centred. */
function createPictureBlock(picture: EmbeddedPicture, box: Size, alignment: number): Block {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  const w = picture.width * scale;
  const h = picture.height * scale;
  const x = (box.width - w) * alignment;
  return { height: h, elements: [{ kind: "image", uri: picture.uri, x, y: 0, w, h }] };
}

/** Right-aligned text, which shrinks until it is no taller than the logo's box. */
function createContactBlock(lines: readonly string[]): Block {
  const text = lines.join(lines.length > MAX_CONTACT_LINE_COUNT ? " · " : "\n");
  const { height, elements } = createTextBlock(text, {
    style: "caption",
    width: CONTACT_WIDTH,
    align: "end",
    color: PAPER_PALETTE.text,
  });
  const scale = Math.min(1, LOGO_BOX.height / height);
  return {
    height: height * scale,
    elements: transformElements(elements, { x: CONTENT_WIDTH - CONTACT_WIDTH * scale, scale }),
  };
}

function createAplombRow(): Block {
  const { primary, onPrimary } = PAPER_PALETTE;
  const markup = `<svg viewBox="-8 -8 64 64"><rect x="-8" y="-8" width="64" height="64" rx="16" fill="${primary}"/><path d="${LOGO_PATH}" fill="${onPrimary}"/></svg>`;
  return combineBlocks([
    { block: { height: 28, elements: [{ kind: "svg", markup, x: 0, y: 0, w: 28, h: 28 }] } },
    { block: createTextBlock("Aplomb", { style: "value" }), x: 36, y: 5.5 },
    { block: createTextBlock("Posture report", { style: "label", align: "end" }), y: 9 },
  ]);
}

function createClinicRow(
  logo: EmbeddedPicture | undefined,
  contactLines: readonly string[],
): Block {
  const blocks = [
    ...(logo ? [createPictureBlock(logo, LOGO_BOX, 0)] : []),
    ...(contactLines.length > 0 ? [createContactBlock(contactLines)] : []),
  ];
  const height = Math.max(...blocks.map((block) => block.height));
  const row = combineBlocks(blocks.map((block) => ({ block, y: (height - block.height) / 2 })));
  return { ...row, spaceBefore: 8 };
}

/** The header of every page: the parts of `branding` that are set, or else Aplomb's own. */
export function createHeaderBlock({ logo, banner, contactText }: Branding): Block {
  const contactLines = contactText.split("\n").filter((line) => line.trim());
  const rows = [
    ...(banner ? [createPictureBlock(banner, BANNER_BOX, 0.5)] : []),
    ...(logo || contactLines.length > 0 ? [createClinicRow(logo, contactLines)] : []),
  ];
  return stackBlocks([...(rows.length > 0 ? rows : [createAplombRow()]), createRuleBlock(9)]);
}
