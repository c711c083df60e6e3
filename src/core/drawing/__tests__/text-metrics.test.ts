import { readFileSync } from "node:fs";
import { jsPDF } from "jspdf";
import { MEASURED_CHARACTERS, measureText } from "../text-metrics";

test.each([
  ["display", "lexend/600SemiBold/Lexend_600SemiBold.ttf"],
  ["body", "source-sans-3/400Regular/SourceSans3_400Regular.ttf"],
  ["bodyStrong", "source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf"],
])("the %s widths are those of the bundled font file", (font, fontPath) => {
  const pdf = new jsPDF({ unit: "pt" });
  pdf.addFileToVFS(font, readFileSync(`node_modules/@expo-google-fonts/${fontPath}`, "base64"));
  pdf.addFont(font, font, "normal");
  pdf.setFont(font).setFontSize(100);
  const characters = [...MEASURED_CHARACTERS];

  expect(characters.map((character) => measureText(character, { font, fontSize: 100 }))).toEqual(
    characters.map((character) => expect.closeTo(pdf.getTextWidth(character), -0.1)),
  );
});
