import { visit } from "jsonc-parser";
import { readTextFile } from "./recordFiles.js";

function parseArray(text, filePath) {
  try {
    const items = JSON.parse(text);
    if (!Array.isArray(items)) throw new Error("the top level is not an array");
    return items;
  } catch (error) {
    throw new Error(`${filePath}: expected a JSON array: ${error.message}`, { cause: error });
  }
}

/** Reads a file that holds one JSON array, with the same result as `readRecordFile`. */
export function readJsonArrayFile(filePath) {
  const text = readTextFile(filePath);
  const items = parseArray(text, filePath);
  const lines = [];
  function recordLine(_offset, _length, lineIndex, _column, getPath) {
    if (getPath().length === 1) lines.push(lineIndex + 1);
  }
  visit(text, {
    onObjectBegin: recordLine,
    onArrayBegin: recordLine,
    onLiteralValue: (_value, ...position) => recordLine(...position),
  });
  const entries = items.map((record, index) => ({ record, filePath, line: lines[index] }));
  return { entries, problems: [] };
}
