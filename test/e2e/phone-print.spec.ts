import { renderPagedHtml } from "../../src/core/device/pdf/paged-html";
import { createParagraphBlocks } from "../../src/features/reports/domain/blocks";
import { layOutPages } from "../../src/features/reports/domain/page-layout";
import { PAGE_SIZES } from "../../src/features/reports/domain/paper";
import { readPdf } from "./support/downloads";
import { expect, test } from "./support/test";

// Phones print the report's HTML in a web view, and Android's is Chromium.

for (const [units, pageSize] of Object.entries(PAGE_SIZES)) {
  test(`a web view prints every ${units} line on its page and baseline`, async ({ page }) => {
    const blocks = createParagraphBlocks("<script>alert(1)</script>\n".repeat(110));
    const document = { fileTitle: "Report", title: "Test A", subtitle: "Knee", blocks };
    const drawings = layOutPages(document, { contactText: "" }, pageSize);
    await page.setContent(renderPagedHtml(document.fileTitle, drawings, pageSize));

    const { pages } = await readPdf(
      await page.pdf({ width: `${pageSize.width / 72}in`, height: `${pageSize.height / 72}in` }),
    );
    const expectedPages = drawings.map(({ elements }) => ({
      lines: elements
        .filter(({ kind }) => kind === "text")
        .map(({ text, position }) => ({ text, y: expect.closeTo(position.y, -0.5) })),
    }));
    expect(pages).toMatchObject(expectedPages);
  });
}
