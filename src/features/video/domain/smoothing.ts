interface TimedValue {
  readonly timeMs: number;
  readonly value: number;
}

// The window reaches this far to each side, which passes voluntary movement (up to about 4 Hz).
const WINDOW_RADIUS_MS = 100;
const MIN_WINDOW_RADIUS_FRAMES = 2;

/** Fits a parabola by weighted least squares, and returns its value and slope at `center`. */
function fitParabola(window: readonly TimedValue[], center: TimedValue, radiusMs: number) {
  // sN sums weight × timeᴺ, and vN sums weight × timeᴺ × value.
  let [s0, s1, s2, s3, s4, v0, v1, v2] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (const { timeMs, value } of window) {
    const time = (timeMs - center.timeMs) / radiusMs;
    const weight = 1 / (1 + 2 * time * time) ** 2;
    s0 += weight;
    s1 += weight * time;
    s2 += weight * time ** 2;
    s3 += weight * time ** 3;
    s4 += weight * time ** 4;
    v0 += weight * value;
    v1 += weight * time * value;
    v2 += weight * time ** 2 * value;
  }
  // Cramer's rule on the normal equations.
  const determinant =
    s0 * (s2 * s4 - s3 * s3) - s1 * (s1 * s4 - s2 * s3) + s2 * (s1 * s3 - s2 * s2);
  const constant = v0 * (s2 * s4 - s3 * s3) - s1 * (v1 * s4 - v2 * s3) + s2 * (v1 * s3 - v2 * s2);
  const slope = s0 * (v1 * s4 - v2 * s3) - v0 * (s1 * s4 - s2 * s3) + s2 * (s1 * v2 - s2 * v1);
  return { value: constant / determinant, speed: (1000 * slope) / determinant / radiusMs };
}

/**
 * Smooths a run of consecutive frames with a Savitzky–Golay filter on their real timestamps.
 * The window is centred, so it adds no lag. `speed` is the rate of change per second.
 */
export function smoothRun<T extends TimedValue>(run: readonly T[]): (T & { speed: number })[] {
  const [first] = run;
  const last = run.at(-1);
  if (!first || !last || first === last) return run.map((sample) => ({ ...sample, speed: 0 }));

  const intervalMs = (last.timeMs - first.timeMs) / (run.length - 1);
  if (run.length === 2) {
    const speed = (1000 * (last.value - first.value)) / intervalMs;
    return run.map((sample) => ({ ...sample, speed }));
  }
  const radius = Math.max(MIN_WINDOW_RADIUS_FRAMES, Math.round(WINDOW_RADIUS_MS / intervalMs));
  return run.map((center, index) => {
    const window = run.slice(Math.max(0, index - radius), index + radius + 1);
    return { ...center, ...fitParabola(window, center, radius * intervalMs) };
  });
}
