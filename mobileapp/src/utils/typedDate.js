import { endOfMonth } from "date-fns/endOfMonth";
import { parse } from "date-fns/parse";
import { formatIsoDate } from "./format";

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

const DAY_AND_MONTH_FORMATS = ["M d", "d M", "MMMM d", "d MMMM"];
const FULL_DATE_FORMATS = [
  "yyyy M d",
  "yyyy MMMM d",
  ...DAY_AND_MONTH_FORMATS.flatMap((prefix) => [`${prefix} yyyy`, `${prefix} yy`]),
];
const EIGHT_DIGIT_FORMATS = ["yyyyMMdd", "MMddyyyy", "ddMMyyyy"];
const MONTH_FORMATS = ["MMMM yyyy", "M yyyy", "yyyy M"];

const WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];
const IGNORED_WORDS = ["st", "nd", "rd", "th", "of", "the"];

function isIgnoredToken(token) {
  const isWeekday = token.length >= 3 && WEEKDAYS.some((weekday) => weekday.startsWith(token));
  return isWeekday || IGNORED_WORDS.includes(token);
}

function normalizeDateText(text) {
  const tokens =
    text
      .normalize("NFKC")
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? [];
  return tokens
    .filter((token) => !isIgnoredToken(token))
    .map((token) => (token === "sept" ? "sep" : token))
    .join(" ");
}

function parseWithFormats(text, formats) {
  // date-fns would read the "2" of a half-typed year as 2002.
  const endsInTwoDigits = /\d\d$/.test(text);
  return formats
    .filter((dateFormat) => endsInTwoDigits || !dateFormat.endsWith("yy"))
    .map((dateFormat) => parse(text, dateFormat, new Date()))
    .filter((date) => date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR);
}

/**
 * Every date that `text` can mean, as YYYY-MM-DD: none when it is no date, and several when it is
 * ambiguous ("3/4/2027") or names only a month (its first and last day).
 */
export function parseTypedDate(text) {
  const normalizedText = normalizeDateText(text);
  const formats = /^\d{8}$/.test(normalizedText) ? EIGHT_DIGIT_FORMATS : FULL_DATE_FORMATS;
  const months = parseWithFormats(normalizedText, MONTH_FORMATS);
  const dates = [
    ...parseWithFormats(normalizedText, formats),
    ...months.flatMap((month) => [month, endOfMonth(month)]),
  ];
  return [...new Set(dates.map(formatIsoDate))];
}
