// A resume's dates are "YYYY-MM" or "YYYY"; the end of a current role is PRESENT.
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

export const PRESENT = "present";

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const YEAR_FORMAT = "yyyy";
const MONTH_FORMATS = [
  "MMMM yyyy",
  "M yyyy",
  "yyyy M",
  "yyyy MMMM",
  "yyyy M d",
  "MMMM d yyyy",
  "d MMMM yyyy",
  "M d yyyy",
  "d M yyyy",
];

/** Returns the one month or year that `text` can mean, or null when it is none or ambiguous. */
export function parseTypedMonth(text) {
  const tokens = text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
  const normalizedText = tokens.map((token) => (token === "sept" ? "sep" : token)).join(" ");
  const months = [YEAR_FORMAT, ...MONTH_FORMATS].flatMap((typedFormat) => {
    const date = parse(normalizedText, typedFormat, new Date(0));
    const isPlausible = date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR;
    return isPlausible ? format(date, typedFormat === YEAR_FORMAT ? YEAR_FORMAT : "yyyy-MM") : [];
  });
  return new Set(months).size === 1 ? months[0] : null;
}

/** "2022-03" -> "Mar 2022", "2022" -> "2022", PRESENT -> "Present", null -> "". */
export function formatMonth(month) {
  if (!month) return "";
  if (month === PRESENT) return "Present";
  return month.includes("-") ? format(parseISO(month), "MMM yyyy") : month;
}

/** Tells whether `end` is certainly before `start`. A bare year holds all its months. */
export function isReversedPeriod(start, end) {
  return Boolean(start && end) && end !== PRESENT && end < start.slice(0, end.length);
}
