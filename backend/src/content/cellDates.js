import { format } from "date-fns/format";
import { parse } from "date-fns/parse";

// date-fns resolves a two-digit year to the century nearest this date.
const REFERENCE_DATE = new Date(2020, 0, 1);
const MIN_YEAR = 1970;
const TIME_SUFFIX = /[T ]\d{1,2}:\d{2}.*/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/i;
const SEPARATORS = /[\s/.,-]+/g;

const DAY_OUTPUT = "yyyy-MM-dd";
const UNAMBIGUOUS_PATTERNS_BY_OUTPUT = {
  yyyy: ["yyyy"],
  "yyyy-MM": ["yyyy M", "M yyyy", "MMMM yyyy", "MMMM yy"],
  [DAY_OUTPUT]: ["yyyy M d", "yyyyMMdd", "d MMMM yyyy", "d MMMM yy", "MMMM d yyyy"],
};
const PATTERNS_BY_ORDER = {
  monthFirst: ["M d yyyy", "M d yy"],
  dayFirst: ["d M yyyy", "d M yy"],
};

function convertDate(text, inputPatterns, outputPattern) {
  const date = inputPatterns
    .map((pattern) => parse(text, pattern, REFERENCE_DATE))
    .find((candidate) => candidate.getFullYear() >= MIN_YEAR);
  return date && format(date, outputPattern);
}

/**
 * Parses `text` with each order of day and month that fits it. A date keeps its precision:
 * "YYYY", "YYYY-MM" or "YYYY-MM-DD".
 *
 * @returns {{ monthFirst?: string, dayFirst?: string }}
 */
export function parseDateCandidates(text) {
  const normalized = text
    .replace(TIME_SUFFIX, "")
    .replace(ORDINAL_SUFFIX, "")
    .replace(SEPARATORS, " ")
    .trim();
  for (const [output, patterns] of Object.entries(UNAMBIGUOUS_PATTERNS_BY_OUTPUT)) {
    const date = convertDate(normalized, patterns, output);
    if (date) return { monthFirst: date, dayFirst: date };
  }
  const candidates = Object.entries(PATTERNS_BY_ORDER).map(([order, patterns]) => [
    order,
    convertDate(normalized, patterns, DAY_OUTPUT),
  ]);
  return Object.fromEntries(candidates.filter(([, date]) => date));
}
