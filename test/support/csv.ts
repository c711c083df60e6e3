import Papa from "papaparse";

/** Parses an exported file into one object for each row, with every value as a string. */
export function parseCsv(bytes) {
  const { data, errors } = Papa.parse(Buffer.from(bytes).toString(), {
    header: true,
    delimiter: ",",
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(`Malformed CSV: ${errors[0].message}`);
  return data;
}
