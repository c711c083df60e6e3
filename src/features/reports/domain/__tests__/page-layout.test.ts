import fc from "fast-check";
import { createHeadingBlock, createParagraphBlocks } from "../blocks";
import { NO_BRANDING } from "../branding";
import { layOutPages, measureContentHeight } from "../page-layout";
import { measureStack, paginateBlocks } from "../pagination";
import { MAX_BLOCK_HEIGHT, PAGE_SIZES } from "../paper";
import { createTableBlocks } from "../table-blocks";

const blocksArbitrary = fc.array(
  fc.record({
    height: fc.integer({ min: 1, max: 100 }),
    spaceBefore: fc.nat(20),
    elements: fc.constant([]),
  }),
  { maxLength: 40, size: "max" },
);

function listPageTexts(blocks, branding = NO_BRANDING) {
  const document = { fileTitle: "file", title: "Test A", subtitle: "Knee alignment", blocks };
  return layOutPages(document, branding, PAGE_SIZES.metric).map(({ elements }) =>
    elements.flatMap(({ text }) => text ?? []),
  );
}

test("pagination keeps every block, in order", () => {
  fc.assert(
    fc.property(blocksArbitrary, (blocks) => {
      expect(paginateBlocks(blocks, 100).flat()).toEqual(blocks);
    }),
  );
});

test("no page is empty or overflows", () => {
  fc.assert(
    fc.property(blocksArbitrary, (blocks) => {
      const heights = paginateBlocks(blocks, 100).map(measureStack);
      expect(heights.filter((height) => height === 0 || height > 100)).toEqual([]);
    }),
  );
});

test("a heading moves to the page of the block that follows it", () => {
  const [filler, heading, body] = [
    { height: 70 },
    { height: 20, keepWithNext: true },
    { height: 20 },
  ];
  expect(paginateBlocks([filler, heading, body], 100)).toEqual([[filler], [heading, body]]);
});

test("blocks that are kept together are split when no page can hold them", () => {
  const [first, second] = [{ height: 70, keepWithNext: true }, { height: 70 }];
  expect(paginateBlocks([first, second], 100)).toEqual([[first], [second]]);
});

test("a table never leaves a single row for its last page", () => {
  const blocks = createTableBlocks([{ title: "Column" }], Array(10).fill(["cell"]));
  const pages = paginateBlocks(blocks, measureStack(blocks) - 1);
  expect(pages.map(([, ...rows]) => rows.length)).toEqual([7, 3]);
});

test("a table repeats its header on each page", () => {
  const rows = Array.from({ length: 40 }, () => ["cell"]);
  const pageTexts = listPageTexts(createTableBlocks([{ title: "Column" }], rows));
  expect(pageTexts.map((texts) => texts.includes("Column"))).toEqual([true, true]);
});

test("pages are numbered out of their total", () => {
  const pageTexts = listPageTexts(createParagraphBlocks("line\n".repeat(60)));
  expect(pageTexts.map((texts) => texts.at(-1))).toEqual(["Page 1 of 2", "Page 2 of 2"]);
});

test("contact text of many lines is printed whole", () => {
  const [texts] = listPageTexts([], { contactText: "a\nb\n\nc\nd\ne\nf" });
  expect(texts[0]).toBe("a · b · c · d · e · f");
});

test("the tallest block fits under a heading on Letter paper with the tallest header", () => {
  const picture = { uri: "", width: 100, height: 400 };
  const branding = { logo: picture, banner: picture, contactText: "山".repeat(300) };
  expect(measureContentHeight(branding, PAGE_SIZES.imperial)).toBeGreaterThanOrEqual(
    createHeadingBlock("Heading").height + MAX_BLOCK_HEIGHT,
  );
});
