import fc from "fast-check";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { z } from "zod";
import { readRecordFile, validateEntries } from "../../../src/content/recordFiles.js";
import { parseSpreadsheet } from "../../../src/content/spreadsheet.js";
import { writeTemporaryFile } from "../../support/temporaryFiles.js";

const COLUMNS = { title: { required: true }, price: { type: "number" }, asOf: { type: "date" } };
const CLEAN_CSV = "title,price,as_of\nRunning a café and its résumé desk,1234.5,2026-03-15\n";
const EXPECTED = { title: "Running a café and its résumé desk", price: 1234.5, asOf: "2026-03-15" };

const readCsv = (content) => readRecordFile(writeTemporaryFile("rows.csv", content), COLUMNS);
const parseCells = (column, cells) =>
  parseSpreadsheet([`title;${column}`, ...cells.map((cell) => `A;${cell}`)].join("\n"), COLUMNS);

test.each([
  ["semicolons", CLEAN_CSV.replaceAll(",", ";")],
  ["tabs in UTF-16", iconv.encode(CLEAN_CSV.replaceAll(",", "\t"), "utf16")],
  ["windows-1252", iconv.encode(CLEAN_CSV, "windows-1252")],
  ["carriage returns", CLEAN_CSV.replaceAll("\n", "\r")],
  ["a typed header", CLEAN_CSV.replace("title,price,as_of", " TITLE ,Price,As of")],
  ["a title and empty rows", `"Spring list\n\n${CLEAN_CSV},,\n\n`],
])("reads a CSV with %s like a clean one", (_name, content) => {
  expect(readCsv(content)).toMatchObject({ entries: [{ record: EXPECTED }], problems: [] });
});

test("numbers a row by its first line in the file", () => {
  const { entries } = readCsv('List\ntitle\n"Two\nlines"\n\nLast\n');
  expect(entries.map((entry) => entry.line)).toEqual([3, 6]);
});

test("names a missing column", () => {
  expect(() => readCsv("name,price\nA,1\n")).toThrow("the header lacks these columns: title");
});

test("rejects a row that an unquoted separator has shifted", () => {
  expect(readCsv("title,price\nA,1,200\n").problems).toMatchObject([{ line: 2 }]);
});

test("reads any amount as its locale formats it", () => {
  const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH");
  fc.assert(
    fc.property(fc.nat(1e9), locales, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseCells("price", [text])[0].record.price).toBe(cents / 100);
    }),
  );
});

test.each([
  ["3/15/2026", "2026-03-15"],
  ["15.03.26", "2026-03-15"],
  ["March 15th, 2026", "2026-03-15"],
  ["2026-03-15T09:30:00Z", "2026-03-15"],
  ["Mar-26", "2026-03"],
  ["2026-03", "2026-03"],
  ["2026", "2026"],
])("reads the date %s as %s", (text, expected) => {
  expect(parseCells("as of", [text])[0].record.asOf).toBe(expected);
});

test.each([
  ["price", "1.234", "could mean 1.234 or 1234"],
  ["as of", "01/02/2026", "could mean 2026-01-02 or 2026-02-01"],
  ["price", "€20", "is not a number"],
  ["as of", "2026-02-30", "is not a date"],
])("rejects the %s %s with the cause", (column, text, expected) => {
  expect(parseCells(column, [text])[0].message).toContain(expected);
});

test("resolves an ambiguous date by the file's other dates", () => {
  expect(parseCells("as of", ["01/02/2026", "25/02/2026"])[0].record.asOf).toBe("2026-02-01");
});

test("rejects a repeated key and names the original's line", () => {
  const schema = z.object({ title: z.string() });
  const { problems } = validateEntries(readCsv("title\nA\nA\n"), schema, (row) => row.title);
  expect(problems).toMatchObject([{ line: 3, message: "duplicate of rows.csv:2" }]);
});
