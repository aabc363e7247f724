import { format } from "date-fns/format";
import fc from "fast-check";
import { expect, test } from "vitest";
import { findPeriods } from "../../../src/reading/resume/dates.js";

test.each([
  ["2018 - 2021", "2018", "2021"],
  ["2018–21", "2018", "2021"],
  ["2005-07", "2005", "2007"],
  ["Sept. 2019 to date", "2019-09", "present"],
  ["(Sep-22 ~ Onwards)", "2022-09", "present"],
  ["June – August 2019", "2019-06", "2019-08"],
  ["Fall 2019 - Spring 2020", "2019-09", "2020-03"],
  ["since 2019", "2019", "present"],
  ["2019 –", "2019", "present"],
  ["23/05/2019 - 06/30/2020", "2019-05", "2020-06"],
  ["20XX – Present", null, "present"],
])("reads the range %s", (text, from, to) => {
  expect(findPeriods(text)).toMatchObject([{ from, to, isRange: true }]);
});

test("keeps only the year when day and month could be swapped", () => {
  expect(findPeriods("03/04/2019")).toMatchObject([{ from: "2019" }]);
});

test.each(["rated 9/10", "saved $2000", "2000+ users", "ISO 9001"])(
  "finds no date in %s",
  (text) => {
    expect(findPeriods(text)).toEqual([]);
  },
);

test("reads the same months from every spelling of a range", () => {
  const monthArbitrary = fc.nat(55 * 12).map((monthIndex) => new Date(1970, monthIndex, 15));
  const patternArbitrary = fc.constantFrom(
    "MMM yyyy",
    "MMMM yyyy",
    "MMM. yyyy",
    "MMM ''yy",
    "MM/yyyy",
    "M/yy",
    "MM.yyyy",
    "yyyy-MM",
    "MMMM d, yyyy",
    "do MMM yyyy",
  );
  const separatorArbitrary = fc.constantFrom(" - ", "–", " — ", " to ");
  fc.assert(
    fc.property(
      monthArbitrary,
      monthArbitrary,
      patternArbitrary,
      separatorArbitrary,
      (start, end, pattern, separator) => {
        const periods = findPeriods(
          `Cook, ${format(start, pattern)}${separator}${format(end, pattern)}`,
        );
        expect(periods).toMatchObject([
          { from: format(start, "yyyy-MM"), to: format(end, "yyyy-MM") },
        ]);
      },
    ),
  );
});
