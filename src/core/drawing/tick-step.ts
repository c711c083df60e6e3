/** The smallest step of 1, 2 or 5 times a power of ten that is at least `minStep`. */
export function computeTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
}
