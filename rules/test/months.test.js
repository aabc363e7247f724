import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMonth, isReversedPeriod, parseTypedMonth } from "../months.js";

test.each(["March 2022", "mar. 2022", "3/2022", "03-2022", "2022-03", "2022-03-05", "15 Mar 2022"])(
  "%s is March 2022",
  (text) => {
    expect(parseTypedMonth(text)).toBe("2022-03");
  },
);

test("a bare year stays a year", () => {
  expect(parseTypedMonth(" 2019 ")).toBe("2019");
});

test.each(["3/5/2022", "13/2022", "Mar 22", "last spring"])("%s is refused", (text) => {
  expect(parseTypedMonth(text)).toBeNull();
});

test("a formatted month parses back to itself", () => {
  const dates = fc.date({ min: new Date("1950"), max: new Date("2100"), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (date) => {
      const month = date.toISOString().slice(0, "YYYY-MM".length);
      expect(parseTypedMonth(formatMonth(month))).toBe(month);
    }),
  );
});

test("a period may end in the bare year in which it starts", () => {
  expect(isReversedPeriod("2022-06", "2022")).toBe(false);
});
