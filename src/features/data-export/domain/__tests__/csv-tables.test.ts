import { readFileSync } from "node:fs";
import path from "node:path";
import { CSV_TABLES } from "../csv-tables";

const DOCUMENTATION = readFileSync(path.join(__dirname, "../../../../../docs/csv.md"), "utf8");

test.each(CSV_TABLES)("docs/csv.md lists every column of $title", ({ columnNames }) => {
  expect(columnNames.filter((name) => !DOCUMENTATION.includes(`\`${name}\``))).toEqual([]);
});
