import {
  ABBREVIATIONS,
  AMBIGUOUS_ABBREVIATIONS,
  DEGREE_NAMES,
  EDUCATION_ONLY_NAMES,
  GENERIC_DISCIPLINES,
  SUBJECT_STOP_WORDS,
  SUBJECT_WORDS,
} from "./degreeWords.js";

const MONTH_AND_YEAR =
  "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\\.? \\d";
const MAX_SUBJECT_LENGTH = 80;

const ABBREVIATION =
  /(?<![\p{L}\d.@])[A-Z][A-Za-z]{0,5}(?:\.[A-Za-z]{1,5}|\. (?:Sc|Tech|Com|Ed|[ADS])\b){0,3}\.?(?![\p{L}\d@])/gu;
const DEGREE_CUE_AFTER = /^(?: (?:in|degree)\b| ?(?:\/|,|or) ?(?:[BM]\.?[AS]|Ph\.?D|MBA|[BM]Sc)\b)/;
const DEGREE_CUE_BEFORE = /\b[BM]\.?[AS]c?\.? ?(?:\/|,|or) ?$/;
const GENERIC_DISCIPLINE = new RegExp(
  `^(?: degree)? (?:of|in) (?:${GENERIC_DISCIPLINES.join("|")})\\b`,
  "i",
);
const QUALIFIERS =
  /^(?: degree\b| ?\((?:[A-Z][A-Za-z.]{1,7})\)| hono(?:u)?rs\b| hons\b| level \d| - [a-z]{2,4}(?=,|$)){1,3}/i;
const SUBJECT_CONNECTOR = /^ (?:in|of) /i;
const EDUCATION_SUBJECT_CONNECTOR =
  /^(?: (?:in|of|In|IN|OF) |[ ,(]{1,3}[Mm]ajor(?: in|:) | ?[,:–—-] | \(| )(?=\p{L})/u;
const SUBJECT_END = new RegExp(
  `[^\\p{L} &/'’-]| [-/] |(?:^| )(?:(?:${[...SUBJECT_STOP_WORDS].join("|")})\\b|${MONTH_AND_YEAR})|$`,
  "iu",
);
const INSTITUTION_WORD = /\b(?:university|college|institute|academy|school of|high school)\b/i;

const abbreviationIndex = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([level, entries]) =>
    entries.split(/\s+/).map((entry) => {
      const [abbreviation, subject] = entry.split("=");
      const record = { abbreviation, level, subject: subject?.replaceAll("_", " ") ?? null };
      return [abbreviation.toUpperCase(), record];
    }),
  ),
);
const generalPatterns = compileNames(DEGREE_NAMES);
const educationPatterns = [...generalPatterns, ...compileNames(EDUCATION_ONLY_NAMES)];

/**
 * Returns the degrees in `text` as `{ level, subject, start, end }`; `subject` may be null.
 * With `isEducationContext`, bare forms count too ("MS Physics", "Associate: Nursing").
 */
export function findDegrees(text, { isEducationContext = false } = {}) {
  const names = [
    ...findSpelledNames(text, isEducationContext ? educationPatterns : generalPatterns),
    ...findAbbreviations(text, isEducationContext),
  ].sort((first, second) => first.start - second.start || second.end - first.end);

  const degrees = [];
  for (const name of names) {
    const isInsidePrevious = name.start < (degrees.at(-1)?.end ?? 0);
    if (!isInsidePrevious) degrees.push(extendWithSubject(name, text, isEducationContext));
  }
  return degrees;
}

function compileNames(namesByLevel) {
  return Object.entries(namesByLevel).map(([level, names]) => ({
    level,
    pattern: new RegExp(`\\b(?:${names.join("|")})(?![a-z])`, "gi"),
  }));
}

function findSpelledNames(text, patterns) {
  return patterns.flatMap(({ level, pattern }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      level,
      subject: null,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
}

function findAbbreviations(text, isEducationContext) {
  return [...text.matchAll(ABBREVIATION)].flatMap(({ 0: token, index: start }) => {
    const letters = token.replace(/[. ]/g, "");
    const record = abbreviationIndex.get(letters.toUpperCase());
    if (!record) return [];

    const isDotted = token.slice(0, -1).includes(".");
    const end = start + (isDotted ? token : letters).length;
    if (!isDotted && AMBIGUOUS_ABBREVIATIONS.has(letters.toUpperCase())) {
      const before = text.slice(Math.max(0, start - 12), start);
      const after = text.slice(end, end + 12);
      const isExactSpelling = letters === record.abbreviation;
      if (!isExactSpelling || !hasDegreeCue(before, after, isEducationContext)) return [];
    }
    return { level: record.level, subject: record.subject, start, end };
  });
}

function hasDegreeCue(before, after, isEducationContext) {
  if (DEGREE_CUE_AFTER.test(after) || DEGREE_CUE_BEFORE.test(before)) return true;
  if (!isEducationContext || /^ (?:office|excel|word|sql|project|access)/i.test(after))
    return false;
  // After a comma it is a state ("Boston, MA") unless a subject follows.
  const hasSubject = /^,? \p{Lu}/u.test(after) && after.replace(",", "").search(SUBJECT_END) > 0;
  return !/, ?$/.test(before) || hasSubject;
}

// "Master" + " of Engineering" + " (MEng)" + " in Robotics": the last subject is the specific one.
function extendWithSubject(name, text, isEducationContext) {
  const degree = { ...name };
  const getRest = () => text.slice(degree.end, degree.end + MAX_SUBJECT_LENGTH);
  const skipPattern = (pattern) => {
    degree.end += pattern.exec(getRest())?.[0].length ?? 0;
  };
  const readSubject = (connectorPattern) => {
    const connector = connectorPattern.exec(getRest())?.[0];
    if (!connector) return;
    const rest = getRest().slice(connector.length);
    const words = rest.slice(0, rest.search(SUBJECT_END));
    const subject = removeInstitution(words).replace(/(?: and| &)? ?$/, "");
    if (subject.length < 2) return;
    degree.subject = subject;
    degree.end += connector.length + subject.length;
    if (connector.includes("(")) skipPattern(/^\)/);
  };

  skipPattern(GENERIC_DISCIPLINE);
  skipPattern(QUALIFIERS);
  if (degree.level === "secondary") return degree;
  readSubject(isEducationContext ? EDUCATION_SUBJECT_CONNECTOR : SUBJECT_CONNECTOR);
  skipPattern(QUALIFIERS);
  readSubject(isEducationContext ? /^(?: in | ?: |[ ,(]{1,3}major(?: in|:) )/i : /^ in /i);
  return degree;
}

// In "Business Management Elm University" only the vocabulary shows where the subject ends.
function removeInstitution(text) {
  if (!INSTITUTION_WORD.test(text)) return text;
  const words = text.split(" ");
  const endIndex = words.findIndex((word) => !SUBJECT_WORDS.has(word.toLowerCase()));
  return words.slice(0, endIndex).join(" ");
}
