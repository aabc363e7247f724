import fs from "node:fs";
import path from "node:path";
import { decodeText } from "../reading/documents/plainText.js";
import { parseJsonLines } from "./jsonLines.js";
import { parseSpreadsheet } from "./spreadsheet.js";

const MAX_FILE_MEGABYTES = 50;
const JSON_LINES_EXTENSION = ".jsonl";
const RECORD_EXTENSIONS = [JSON_LINES_EXTENSION, ".csv", ".tsv", ".txt"];

const getExtension = (filePath) => path.extname(filePath).toLowerCase();

/** Lists the JSON Lines and CSV files in `directory` by name. */
export function listRecordFiles(directory) {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory)
    .filter((fileName) => RECORD_EXTENSIONS.includes(getExtension(fileName)))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

export function readTextFile(filePath) {
  if (fs.statSync(filePath).size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new Error(`${filePath}: larger than ${MAX_FILE_MEGABYTES} MB; split it`);
  }
  const text = decodeText(fs.readFileSync(filePath));
  if (text.includes("\0")) throw new Error(`${filePath}: not a text file; save it as CSV in UTF-8`);
  return text;
}

/**
 * Reads the records of a `.jsonl` file, or of any other file as CSV. An unreadable row becomes a
 * problem; a file that is unusable as a whole throws. An empty cell leaves its key out.
 *
 * @param {Record<string, { type?: "text" | "number" | "date" | "boolean" | "list",
 *   required?: boolean, aliases?: string[] }>} columns CSV columns by record key; others are ignored
 * @returns {{ entries: { record, filePath, line }[], problems: { filePath, line, message }[] }}
 */
export function readRecordFile(filePath, columns) {
  const text = readTextFile(filePath);
  if (getExtension(filePath) === JSON_LINES_EXTENSION) return parseJsonLines(text, filePath);
  try {
    const rows = parseSpreadsheet(text, columns).map((row) => ({ ...row, filePath }));
    return {
      entries: rows.filter((row) => row.record),
      problems: rows.filter((row) => row.message),
    };
  } catch (error) {
    throw new Error(`${filePath}: ${error.message}`, { cause: error });
  }
}

/** Concatenates several `{ entries, problems }` results. */
export function mergeResults(results) {
  return {
    entries: results.flatMap((result) => result.entries),
    problems: results.flatMap((result) => result.problems),
  };
}

function formatIssue({ path: keys, message }) {
  return keys.length > 0 ? `${keys[0]}: ${message}` : message;
}

/**
 * Replaces each record with its value under the zod `schema`. A record that fails it, or that
 * repeats an earlier record's `getKey(value)`, moves to `problems`.
 */
export function validateEntries({ entries, problems }, schema, getKey) {
  const entriesByKey = new Map();
  const allProblems = [...problems];
  for (const { record, filePath, line } of entries) {
    const { data, error } = schema.safeParse(record);
    const original = data && entriesByKey.get(getKey(data));
    if (error) {
      allProblems.push({ filePath, line, message: error.issues.map(formatIssue).join("; ") });
    } else if (original) {
      const message = `duplicate of ${path.basename(original.filePath)}:${original.line}`;
      allProblems.push({ filePath, line, message });
    } else {
      entriesByKey.set(getKey(data), { record: data, filePath, line });
    }
  }
  return { entries: [...entriesByKey.values()], problems: allProblems };
}
