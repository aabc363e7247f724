import { format } from "date-fns/format";
import { assert, constantFrom, date, property } from "fast-check";
import { formatIsoDate } from "../../src/utils/format";
import { parseTypedDate } from "../../src/utils/typedDate";

test.each([
  "2027-09-25",
  "2027/9/25",
  "20270925",
  "9/25/2027",
  "9/25/27",
  "25.09.2027",
  "25-Sep-27",
  "25SEP2027",
  "Sept. 25, 2027",
  "  september 25th 2027 ",
  "Saturday, the 25th of September 2027",
])("reads %j as one date", (text) => {
  expect(parseTypedDate(text)).toEqual(["2027-09-25"]);
});

test("gives both readings when day and month can be swapped", () => {
  expect(parseTypedDate("3/4/2027")).toEqual(["2027-03-04", "2027-04-03"]);
});

test("gives the first and last day of a month that has no day", () => {
  expect(parseTypedDate("Feb 2028")).toEqual(["2028-02-01", "2028-02-29"]);
});

test.each(["", "soon", "2027", "March 5", "March 5 2", "March 5 202", "2/30/2027", "13/13/2027"])(
  "reads no date in %j",
  (text) => {
    expect(parseTypedDate(text)).toEqual([]);
  },
);

test("reads back any date in an unambiguous spelling", () => {
  const dates = date({ min: new Date(1950, 0), max: new Date(2100, 0), noInvalidDate: true });
  const spellings = constantFrom("yyyy-MM-dd", "MMM d, yyyy", "do MMMM yyyy", "EEE d MMM yyyy");
  assert(
    property(dates, spellings, (expectedDate, spelling) => {
      expect(parseTypedDate(format(expectedDate, spelling))).toEqual([formatIsoDate(expectedDate)]);
    }),
    { seed: 1 },
  );
});
