import { parseDecimal } from "../numbers";

test.each(["170.5", "170,5", " 170,50 ", "+170.5", "１７０．５", "\u00a0170.5"])(
  "reads %j as 170.5",
  (text) => {
    expect(parseDecimal(text)).toBe(170.5);
  },
);

test.each(["", "abc", "1,705", "1.70.5", "1e2", "17 0", "0x10"])("refuses %j", (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
