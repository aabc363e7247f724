import { compilePhrases, compilePrefixes, compileSuffixes } from "../phrasePatterns.js";
import { NUMBER_WORDS } from "./vocabulary/openers.js";

const MAX_YEARS = 20;
const MAX_SPAN_COUNT = 5;
const CONTEXT_LENGTH = 40;
const NUMBER = `(?:\\d{1,2}(?:\\.5)?|${NUMBER_WORDS.join("|")})`;
const REPEATED_NUMBER = "(?: ?\\(\\d{1,2}\\+?\\))?";
const LOWER_BOUND = `(${NUMBER})\\+?${REPEATED_NUMBER}`;
const UPPER_BOUND = `(?: ?(?:[-–—~]|to|or) ?${NUMBER}${REPEATED_NUMBER})?`;
const OR_MORE = "(?: ?\\+| or more| plus)?";
const DURATION = new RegExp(
  `(?<![\\w$.,])${LOWER_BOUND}${UPPER_BOUND}${OR_MORE}[ -]?(years?|yrs?|months?)\\b`,
  "gi",
);

const OTHER_DURATION_BEFORE = compileSuffixes(`
    within, first, last, past, next, every, after, for the, up to, less than, no more than,
    under, age of, in`);
const OTHER_DURATION_AFTER = compilePrefixes(`
    old, of age, or older, ago, degree, college, university, bachelor*, undergraduate,
    accredited, contract, term, fixed term, program*, commitment, of hire, of employment, from,
    after, of college, of study, apprenticeship, in business, history, clean`);
const WORK_WORD = compilePhrases("experience*, exp, work*, background, role*, practice");

/**
 * The lengths of experience in a text. A range gives its lower bound.
 *
 * @returns {{ years: number, start: number, end: number }[]}
 */
export function findYearSpans(text) {
  return [...text.matchAll(DURATION)]
    .filter((match) => isExperienceDuration(text, match))
    .map(({ 0: duration, 1: count, 2: unit, index }) => ({
      years: parseNumber(count) / (/^m/i.test(unit) ? 12 : 1),
      start: index,
      end: index + duration.length,
    }))
    .filter(({ years }) => years <= MAX_YEARS)
    .slice(0, MAX_SPAN_COUNT);
}

function isExperienceDuration(text, { 0: duration, 2: unit, index }) {
  const before = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  const after = text.slice(index + duration.length + 1, index + duration.length + CONTEXT_LENGTH);
  if (/< ?$/.test(before) || OTHER_DURATION_BEFORE.test(before)) return false;
  return !OTHER_DURATION_AFTER.test(after) && (/^y/i.test(unit) || WORK_WORD.test(after));
}

function parseNumber(text) {
  return /^\d/.test(text) ? Number(text) : NUMBER_WORDS.indexOf(text.toLowerCase());
}
