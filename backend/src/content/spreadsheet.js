import { parse } from "csv-parse/sync";
import { createCellParsers } from "./cellValues.js";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_LINE = 30;
const ZERO_WIDTH_CHARACTERS = /[\u200B\uFEFF]/g;

/** Returns the key under which "As of", "as_of" and "asOf" are equal. */
export function normalizeLabel(text) {
  return text.toLowerCase().replace(/[^a-z0-9]/g, "");
}

function locateColumns(cells, columns) {
  const labels = cells.map(normalizeLabel);
  return Object.entries(columns).map(([name, { type = "text", required, aliases = [] }]) => {
    const accepted = [name, ...aliases].map(normalizeLabel);
    const indexes = [...labels.keys()].filter((index) => accepted.includes(labels[index]));
    return { name, type, required, indexes };
  });
}

/** Finds the line and the delimiter that yield the most known column names. */
function findHeader(text, columns) {
  const candidates = text.split("\n", MAX_HEADER_LINE).flatMap((lineText, index) =>
    DELIMITERS.map((delimiter) => {
      const located = locateColumns(lineText.split(delimiter), columns);
      const matchCount = located.filter(({ indexes }) => indexes.length > 0).length;
      return { line: index + 1, delimiter, matchCount };
    }),
  );
  return candidates.sort((first, second) => second.matchCount - first.matchCount)[0];
}

/** Returns `{ cells, line }` for the header and for each row below it. */
function parseRows(text, header) {
  // The lines above the header are blanked, not removed, so that line numbers stay true.
  const preambleLines = text.split("\n", header.line - 1);
  const headerOffset = preambleLines.reduce((offset, line) => offset + line.length + 1, 0);
  let nextLine = 1;
  const rows = parse("\n".repeat(preambleLines.length) + text.slice(headerOffset), {
    delimiter: header.delimiter,
    ltrim: header.delimiter !== "\t",
    relax_column_count: true,
    relax_quotes: true,
    on_record(cells, { lines: lastLine }) {
      const row = { cells: cells.map((cell) => cell.trim()), line: nextLine };
      nextLine = lastLine + 1;
      return row;
    },
  });
  return rows.slice(preambleLines.length);
}

function requireColumns(headerCells, columns) {
  const located = locateColumns(headerCells, columns);
  const missing = located.filter(({ required, indexes }) => required && indexes.length === 0);
  if (missing.length > 0) {
    throw new Error(
      `the header lacks these columns: ${missing.map(({ name }) => name).join(", ")}`,
    );
  }
  const repeated = located.find(({ indexes }) => indexes.length > 1);
  if (repeated) throw new Error(`the header has more than one ${repeated.name} column`);
  return located.flatMap(({ name, type, indexes }) =>
    indexes.map((index) => ({ name, type, index })),
  );
}

function collectTexts(rows, columns, type) {
  const typedColumns = columns.filter((column) => column.type === type);
  const texts = rows.flatMap(({ cells }) => typedColumns.map(({ index }) => cells[index]));
  return new Set(texts.filter(Boolean));
}

function convertRow(cells, { columns, columnCount, parsers }) {
  if (cells.slice(columnCount).some(Boolean)) {
    return { message: `${cells.length} cells under a header of ${columnCount} columns` };
  }
  const record = {};
  for (const { name, type, index } of columns) {
    if (!cells[index]) continue;
    const { value, error } = parsers[type](cells[index]);
    if (error) return { message: `${name}: "${cells[index]}" ${error}` };
    if (value !== undefined) record[name] = value;
  }
  return { record };
}

/**
 * Parses CSV as a spreadsheet saves it. Throws if the file as a whole is unusable.
 *
 * @param columns see `readRecordFile`
 * @returns {{ line: number, record?: object, message?: string }[]} `message` marks a rejected row
 */
export function parseSpreadsheet(rawText, columns) {
  const text = rawText.replace(/\r\n?/g, "\n").replace(ZERO_WIDTH_CHARACTERS, "").normalize();
  const header = findHeader(text, columns);
  const [headerRow = { cells: [] }, ...bodyRows] = parseRows(text, header);
  const presentColumns = requireColumns(headerRow.cells, columns);

  const isHeaderRepeat = (cells) => headerRow.cells.every((cell, index) => cell === cells[index]);
  const rows = bodyRows.filter(({ cells }) => cells.some(Boolean) && !isHeaderRepeat(cells));
  const textsByType = {
    number: collectTexts(rows, presentColumns, "number"),
    date: collectTexts(rows, presentColumns, "date"),
  };
  const layout = {
    columns: presentColumns,
    columnCount: headerRow.cells.length,
    parsers: createCellParsers(textsByType, header.delimiter),
  };
  return rows.map(({ cells, line }) => ({ line, ...convertRow(cells, layout) }));
}
