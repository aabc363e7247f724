import { createWordSet } from "../skills/wordSet.js";
import { createPhraseSet } from "../phrasePatterns.js";
import { buildAlternation } from "./words.js";

const MONTH_NAMES = [
  ...createWordSet(`january february march april may june july august september october november
    december`),
];
const SEASON_MONTHS = { winter: 1, spring: 3, summer: 6, summers: 6, fall: 9, autumn: 9 };
const PRESENT_WORDS = createPhraseSet(`present, presently, current, currently, now, today, ongoing,
  onwards, onward, date, to date, till date, till now, continuing`);
const RANGE_WORDS = createWordSet("to till until through thru");
const FIRST_TWO_DIGIT_YEAR = 1960;

const MONTH_NAME = buildAlternation([
  ...MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]),
  ...Object.keys(SEASON_MONTHS),
  "sept",
]);
const MONTH_NUMBER = "(?:1[0-2]|0?[1-9])";
const DAY = "[0-3]?\\d(?:st|nd|rd|th)?";
// "20XX" is what a template leaves behind. It marks a date without giving one.
const YEAR = "(?:19[5-9]\\d|20[0-5]\\d|20[xy]{2})";
const DATE_FORMATS = [
  `(?:${DAY}[ -])?${MONTH_NAME}[.,]{0,2}(?: ${DAY},?| of)?[ /-]?${YEAR}`, // 3 May 2019; May 3, 2019
  `${MONTH_NAME}\\.?(?: ?['’‘]|[ -])\\d\\d`, // May '19; May-19
  `[0-3]?\\d[/.-][0-3]?\\d[/.-]${YEAR}`, // 05/23/2019
  `[0-3]?\\d/[0-3]?\\d/\\d\\d`, // 05/23/19
  `${MONTH_NUMBER}(?:[.-]| ?/ ?)${YEAR}`, // 05/2019
  `${YEAR}[/.-](?:1[0-2]|0[1-9])(?:[/.-][0-3]\\d)?(?![/.]\\d)`, // 2019-05
  `${MONTH_NUMBER}/\\d\\d`, // 05/19
  `['’‘]\\d\\d`, // '19
  YEAR,
];
const DATE = new RegExp(`(?<![a-z\\d$#])(?:${DATE_FORMATS.join("|")})(?![a-z\\d%+@])`, "gi");
const RANGE_SEPARATOR = `(?:\\s?[-–—~→]{1,2}>?\\s?|\\s${buildAlternation(RANGE_WORDS)}:?\\s)`;
const ONLY_SEPARATOR = new RegExp(`^(?:${RANGE_SEPARATOR}|\\s)$`, "i");
const PRESENT_END = new RegExp(
  `^(?:${RANGE_SEPARATOR}| )${buildAlternation(PRESENT_WORDS)}\\b`,
  "i",
);
const SHORT_YEAR_END = /^ ?[-–/] ?(\d\d)(?![\d/%-])/;
const OPEN_END = /^ ?[-–—](?= ?\)|\t|$)/;
const MONTH_START = new RegExp(`\\b(${MONTH_NAME})\\.?${RANGE_SEPARATOR}$`, "i");
const SINCE_START = /\bsince $/i;
const CONTEXT_LENGTH = 24;

/**
 * Finds dates and date ranges in `text`.
 *
 * @returns {{ from, to, isRange, start, end }[]} `from` and `to` are "YYYY-MM", "YYYY" or null, and
 *   `to` may be "present". They are equal for a single date. `start` and `end` are offsets.
 */
export function findPeriods(text) {
  if (!/\d\d/.test(text)) return [];
  const dates = Array.from(text.matchAll(DATE), ({ 0: source, index }) => ({
    source,
    value: parseDate(source),
    start: index,
    end: index + source.length,
  }));

  const periods = [];
  for (let index = 0; index < dates.length; index += 1) {
    const [date, next] = [dates[index], dates[index + 1]];
    if (next && ONLY_SEPARATOR.test(text.slice(date.end, next.start))) {
      periods.push(createRange(date, { to: next.value, end: next.end }));
      index += 1;
    } else {
      periods.push(findAbbreviatedRange(date, text) ?? createSingleDate(date));
    }
  }
  return periods.filter(Boolean);
}

function createRange({ value, start, end }, overrides) {
  return { from: value, to: value, isRange: true, start, end, ...overrides };
}

// Outside a range, "9/10" is a score and "May 19" a day.
function createSingleDate(date) {
  const isUnambiguous = /\d{4}|20[xy]|[a-z][. ]{0,2}['’‘-]/i.test(date.source);
  return isUnambiguous ? createRange(date, { isRange: false }) : null;
}

// A range with one full date: "2019 - present", "2018-21", "June - August 2019", "since 2019".
function findAbbreviatedRange(date, text) {
  const before = text.slice(Math.max(0, date.start - CONTEXT_LENGTH), date.start);
  const after = text.slice(date.end, date.end + CONTEXT_LENGTH);

  const openEnd = PRESENT_END.exec(after) ?? OPEN_END.exec(after);
  if (openEnd) return createRange(date, { to: "present", end: date.end + openEnd[0].length });

  const shortYear = SHORT_YEAR_END.exec(after);
  if (shortYear && expandYear(shortYear[1]) > Number(date.value)) {
    const to = String(expandYear(shortYear[1]));
    return createRange(date, { to, end: date.end + shortYear[0].length });
  }

  // On its own, "2005-07" is more often a range of years than July 2005.
  const [, firstYear, lastDigits] = /^(\d{4})-(\d\d)$/.exec(date.source) ?? [];
  if (firstYear && firstYear.startsWith("20") && expandYear(lastDigits) > Number(firstYear)) {
    return createRange(date, { from: firstYear, to: String(expandYear(lastDigits)) });
  }

  const firstMonth = MONTH_START.exec(before);
  if (firstMonth && date.value) {
    const from = formatDate(date.value.slice(0, 4), getMonthNumber(firstMonth[1]));
    return createRange(date, { from, start: date.start - firstMonth[0].length });
  }

  const since = SINCE_START.exec(before);
  return since && createRange(date, { to: "present", start: date.start - since[0].length });
}

function parseDate(source) {
  if (/20[xy]/i.test(source)) return null;
  const numbers = source.match(/\d+/g);
  if (numbers[0].length === 4 && numbers.length > 1) return formatDate(numbers[0], numbers[1]);

  const year = expandYear(numbers.pop());
  const monthName = /[a-z]{3,}/i.exec(source)?.[0];
  if (monthName) return formatDate(year, getMonthNumber(monthName));

  // "03/04/2019" has two possible months, so only its year is kept.
  const months = new Set(numbers.map(Number).filter((number) => number <= MONTH_NAMES.length));
  return formatDate(year, months.size === 1 ? [...months][0] : null);
}

function expandYear(digits) {
  if (digits.length === 4) return Number(digits);
  const year = 1900 + Number(digits);
  return year < FIRST_TWO_DIGIT_YEAR ? year + 100 : year;
}

function getMonthNumber(name) {
  const prefix = name.toLowerCase();
  return SEASON_MONTHS[prefix] ?? MONTH_NAMES.findIndex((month) => month.startsWith(prefix)) + 1;
}

function formatDate(year, month) {
  return month ? `${year}-${String(month).padStart(2, "0")}` : String(year);
}
