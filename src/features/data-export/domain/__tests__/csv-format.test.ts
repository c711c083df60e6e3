import { formatCsvHeader, formatCsvRows } from "../csv-format";

test("a file starts with the UTF-8 byte order mark", () => {
  expect([...Buffer.from(formatCsvHeader(["a"]))]).toEqual([0xef, 0xbb, 0xbf, 0x61, 0x0d, 0x0a]);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nmore"])("%j stays text", (text) => {
  expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
});

test("numbers, booleans and missing values are written bare", () => {
  expect(formatCsvRows([[-3.5, 0, false, undefined, 1]])).toBe("-3.5,0,false,,1\r\n");
});

test("commas and quotes are escaped", () => {
  expect(formatCsvRows([['Test, "A"']])).toBe('"Test, ""A"""\r\n');
});
