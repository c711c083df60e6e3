import Papa from "papaparse";

/** Undefined becomes an empty field, which R and pandas read as a missing value. */
export type CsvValue = string | number | boolean | undefined;

const NEWLINE = "\r\n";

const UNPARSE_CONFIG: Papa.UnparseConfig = {
  newline: NEWLINE,
  // Applies to strings only, so a negative number stays a number. Papa's default pattern misses
  // text with a line break.
  escapeFormulae: /^[=+\-@\t\r]/,
};

export function formatCsvRows(rows: CsvValue[][]): string {
  return rows.length === 0 ? "" : Papa.unparse(rows, UNPARSE_CONFIG) + NEWLINE;
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader(columnNames: string[]): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRows([columnNames]);
}
