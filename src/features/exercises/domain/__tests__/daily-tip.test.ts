import fc from "fast-check";
import { getDailyTip } from "../daily-tip";
import { TIPS } from "../tips";

const dayOffsets = fc.integer({ min: 0, max: 3650 });
const createLocalDate = (dayOffset, ...time) => new Date(2026, 0, 1 + dayOffset, ...time);

test("a tip lasts from local midnight to the end of the day", () => {
  fc.assert(
    fc.property(dayOffsets, (dayOffset) => {
      const lastMoment = createLocalDate(dayOffset, 23, 59, 59, 999);
      expect(getDailyTip(lastMoment)).toBe(getDailyTip(createLocalDate(dayOffset)));
    }),
  );
});

test("any 60 consecutive days have 60 distinct tips", () => {
  fc.assert(
    fc.property(dayOffsets, (dayOffset) => {
      const dates = Array.from({ length: 60 }, (_, index) => createLocalDate(dayOffset + index));
      expect(new Set(dates.map((date) => getDailyTip(date).text)).size).toBe(60);
    }),
  );
});

test("no tip claims a cure", () => {
  const claimPattern = /\b(cure|heal|fix|treat|prevent|guarantee|reverse)(s|es|d|ed)?\b/i;
  expect(TIPS.filter(({ text }) => claimPattern.test(text))).toEqual([]);
});
