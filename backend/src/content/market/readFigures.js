import fs from "node:fs";
import path from "node:path";
import { z } from "zod";
import { getFigureKey } from "../../modules/market/figures.service.js";
import { formatProblem } from "../jsonLines.js";
import { mergeResults, readRecordFile, validateEntries } from "../recordFiles.js";
import { FIGURE_FORMATS } from "./figureFormats.js";

/** Turns a JSON line with `rows` into one entry for each row; the rows share the other fields. */
function expandRows(entry, rowKeys) {
  const { rows, ...sharedFields } = entry.record ?? {};
  if (!rows) return { entries: [entry], problems: [] };

  const isRow = (row) => Array.isArray(row) && row.length === rowKeys.length;
  if (!Array.isArray(rows) || !rows.every(isRow)) {
    const message = `rows: expected arrays of [${rowKeys.join(", ")}]`;
    return { entries: [], problems: [{ ...entry, message }] };
  }
  const entries = rows.map((row) => {
    const rowFields = Object.fromEntries(rowKeys.map((key, index) => [key, row[index]]));
    return { ...entry, record: { ...sharedFields, ...rowFields } };
  });
  return { entries, problems: [] };
}

/** Reads and validates files of one `kind` of figure. Returns `{ entries, problems }`. */
export function readFigures(filePaths, kind, taxonomy) {
  const { columns, rowKeys, createSchema } = FIGURE_FORMATS[kind];
  const lines = mergeResults(filePaths.map((filePath) => readRecordFile(filePath, columns)));
  const rows = mergeResults(lines.entries.map((entry) => expandRows(entry, rowKeys)));
  const schema = createSchema(taxonomy).transform((figure) => ({ kind, ...figure }));
  const { entries, problems } = validateEntries(rows, z.compile(schema), getFigureKey);
  // An invalid shared field fails in every row of its line, and is reported once.
  const problemsByText = new Map(problems.map((problem) => [formatProblem(problem), problem]));
  return { entries, problems: [...lines.problems, ...problemsByText.values()] };
}

/** Reads market/KIND.jsonl for each kind that has a file. */
export function readCuratedFigures(contentDirectory, taxonomy) {
  return mergeResults(
    Object.keys(FIGURE_FORMATS).flatMap((kind) => {
      const filePath = path.join(contentDirectory, "market", `${kind}.jsonl`);
      return fs.existsSync(filePath) ? readFigures([filePath], kind, taxonomy) : [];
    }),
  );
}
