import fs from "node:fs";

/**
 * Parses JSON Lines and collects syntax errors instead of throwing. Blank lines are skipped.
 *
 * @param {string} filePath the origin of `text`, recorded with each result
 * @returns {{ entries: { record, filePath, line }[], problems: { filePath, line, message }[] }}
 */
export function parseJsonLines(text, filePath) {
  const entries = [];
  const problems = [];
  for (const [index, rawLine] of text.split("\n").entries()) {
    // trim() also removes a byte order mark and a carriage return.
    const json = rawLine.trim();
    if (!json) continue;
    try {
      entries.push({ record: JSON.parse(json), filePath, line: index + 1 });
    } catch (error) {
      problems.push({ filePath, line: index + 1, message: `invalid JSON: ${error.message}` });
    }
  }
  return { entries, problems };
}

export function parseJsonLinesFile(filePath) {
  return parseJsonLines(fs.readFileSync(filePath, "utf8"), filePath);
}

/** Returns the records of a JSON Lines file. A syntax error is thrown with its file and line. */
export function readJsonLines(filePath) {
  const { entries, problems } = parseJsonLinesFile(filePath);
  if (problems.length > 0) throw new Error(problems.map(formatProblem).join("\n"));
  return entries.map((entry) => entry.record);
}

export function formatProblem({ filePath, line, message }) {
  return `${filePath}:${line}: ${message}`;
}
