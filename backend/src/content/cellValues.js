import { parseDateCandidates } from "./cellDates.js";
import { parseNumberCandidates } from "./cellNumbers.js";

const MISSING_VALUES = new Set([
  "-",
  "–",
  "—",
  "n/a",
  "na",
  "nan",
  "#n/a",
  "null",
  "none",
  "unknown",
]);
const BOOLEANS = new Map([
  ...["true", "yes", "y", "1"].map((text) => [text, true]),
  ...["false", "no", "n", "0"].map((text) => [text, false]),
]);

/** Types whose spelling depends on the spreadsheet's locale. */
const LOCALIZED_TYPES = {
  number: { parseCandidates: parseNumberCandidates, example: "1234.5" },
  date: { parseCandidates: parseDateCandidates, example: "2026-03-15" },
};

function parseBoolean(text) {
  const value = BOOLEANS.get(text.toLowerCase());
  return value === undefined ? { error: "is neither true nor false" } : { value };
}

function parseList(text) {
  const items = text.split(/[;|,\n]/).map((item) => item.trim());
  return { value: items.filter(Boolean) };
}

/** A text that fits two formats takes the one that the file's unambiguous texts agree on. */
function createLocalizedParser(type, texts, defaultFormat) {
  const { parseCandidates, example } = LOCALIZED_TYPES[type];
  const candidatesByText = new Map([...texts].map((text) => [text, parseCandidates(text)]));
  const formatLists = [...candidatesByText.values()].map(Object.keys);
  const provenFormats = [...new Set(formatLists.filter(({ length }) => length === 1).flat())];
  const fileFormat = provenFormats.length > 1 ? undefined : (provenFormats[0] ?? defaultFormat);

  return (text) => {
    if (MISSING_VALUES.has(text.toLowerCase())) return {};
    const candidates = candidatesByText.get(text);
    const values = [...new Set(Object.values(candidates))];
    if (values.length === 0) return { error: `is not a ${type}; write it like ${example}` };
    if (values.length === 1) return { value: values[0] };
    if (fileFormat) return { value: candidates[fileFormat] };
    return { error: `could mean ${values.join(" or ")}; write it like ${example}` };
  };
}

/**
 * Creates one parser for each column type. A parser maps a cell's text to `{ value, error }`.
 *
 * @param {{ number: Set<string>, date: Set<string> }} textsByType all of the file's cells of a type
 * @param {string} delimiter a locale that separates fields with a comma has a decimal point
 */
export function createCellParsers(textsByType, delimiter) {
  const defaultNumberFormat = delimiter === "," ? "point" : undefined;
  return {
    text: (text) => ({ value: text.replace(/\s+/g, " ") }),
    boolean: parseBoolean,
    list: parseList,
    number: createLocalizedParser("number", textsByType.number, defaultNumberFormat),
    date: createLocalizedParser("date", textsByType.date),
  };
}
