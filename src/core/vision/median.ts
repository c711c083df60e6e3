/** The upper of the two middle values for an even count, and NaN for no values. */
export function getMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? NaN;
}
