import * as fs from "@dr.pogodin/react-native-fs";
import { generatePDF } from "react-native-html-to-pdf";
import { cache } from "../../files/files.native";
import { pdfPrinter } from "../pdf-printer.native";

jest.mock("@dr.pogodin/react-native-fs", () =>
  require("../../../../../test/stand-ins/react-native-fs"),
);
jest.mock("react-native-html-to-pdf", () => ({ generatePDF: jest.fn() }));
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: "file:///caches/a%20font.ttf" }),
    }),
  },
}));

const TEMPORARY_PATH = "/temporary/aplomb-report.pdf";
const CONVERSION_RESULT = { filePath: TEMPORARY_PATH, numberOfPages: "1", base64: "" };

function printText(text, cachePath = "exports/report.pdf") {
  const html = `<html><head></head><body>${text}</body></html>`;
  return pdfPrinter.printToFile({ html, pageSize: { width: 595, height: 842 }, cachePath });
}

beforeEach(async () => {
  fs.bytesByPath.clear();
  await fs.writeFile("/caches/a font.ttf", "font");
  // As on iOS, every conversion writes to the same temporary path.
  generatePDF.mockReset().mockImplementation(async ({ html }) => {
    await fs.writeFile(TEMPORARY_PATH, html);
    return CONVERSION_RESULT;
  });
});

afterEach(() => jest.useRealTimers());

test("the page is white, unpadded and of the requested size", async () => {
  await printText("A");
  expect(generatePDF.mock.calls[0][0]).toMatchObject({
    width: 595,
    height: 842,
    padding: 0,
    bgColor: "#FFFFFF",
  });
});

test("the fonts are inlined", async () => {
  await printText("A");
  expect(generatePDF.mock.calls[0][0].html).toContain(
    "font-family:Lexend-SemiBold;src:url(data:font/ttf;base64,Zm9udA==)",
  );
});

test("no temporary copy of the report remains", async () => {
  await printText("A");
  expect(await fs.exists(TEMPORARY_PATH)).toBe(false);
});

test("concurrent jobs each get their own content", async () => {
  await Promise.all([printText("first", "exports/1.pdf"), printText("second", "exports/2.pdf")]);
  expect(await cache.readText("exports/1.pdf")).toContain("first");
  expect(await cache.readText("exports/2.pdf")).toContain("second");
});

test("a conversion that resolves without writing its file rejects", async () => {
  generatePDF.mockResolvedValueOnce(CONVERSION_RESULT);
  await expect(printText("A")).rejects.toThrow("ENOENT");
});

test("a conversion that never settles times out and lets the next job run", async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const outcomes = Promise.allSettled([printText("stuck"), printText("next")]);
  await jest.advanceTimersByTimeAsync(61_000);
  expect((await outcomes).map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});
