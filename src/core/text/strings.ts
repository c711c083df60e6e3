/** Trims `text` and collapses each run of whitespace to one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}

/** Normalises `text` for searching and duplicate checks: no case, accents or extra spaces. */
export function toSearchKey(text: string): string {
  return collapseWhitespace(text)
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
