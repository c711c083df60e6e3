/** Below this value of the brightest channel, hue and saturation are mostly sensor noise. */
const MIN_BRIGHTNESS = 24;

/**
 * Returns how far green exceeds the other channels for a marker-coloured pixel (hue 90–150°,
 * saturation above 0.4), and 0 for any other pixel.
 *
 * With green as the largest channel, hue = 120° + 60° × (blue − red) / chroma and
 * saturation = chroma / green, so both limits are exact in integers.
 */
export function getGreenness(red: number, green: number, blue: number): number {
  if (green <= red || green <= blue || green < MIN_BRIGHTNESS) return 0;
  const greenness = green - (red > blue ? red : blue);
  const chroma = green - (red > blue ? blue : red);
  return 2 * greenness >= chroma && 5 * chroma > 2 * green ? greenness : 0;
}
