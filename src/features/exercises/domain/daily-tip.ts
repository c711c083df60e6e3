import { type Tip, TIPS } from "./tips";

const MS_PER_DAY = 86_400_000;

/** Returns the tip for the local calendar day of `date`. Consecutive days step through `TIPS`. */
export function getDailyTip(date: Date): Tip {
  const dayIndex = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
  return TIPS[dayIndex % TIPS.length] ?? TIPS[0];
}

export function getMsUntilMidnight(date: Date): number {
  const nextMidnight = new Date(date.getFullYear(), date.getMonth(), date.getDate() + 1);
  return nextMidnight.getTime() - date.getTime();
}
