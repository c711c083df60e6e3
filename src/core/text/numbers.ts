/**
 * Parses a number as people type it: with a decimal comma or point, and surrounding spaces.
 * Returns NaN for anything else, including an ambiguous thousands separator such as "1,234".
 */
export function parseDecimal(text: string): number {
  const normalized = text.normalize("NFKC").trim().replace("−", "-").replace(",", ".");
  return /^[-+]?(\d+\.?\d{0,2}|\.\d{1,2})$/.test(normalized) ? Number(normalized) : NaN;
}

/** `formatCount(2, "photo")` gives "2 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
