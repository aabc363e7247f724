import { joinNames } from "@stepwell/rules/text.js";
import { findDegrees } from "../../degrees.js";
import { compilePhrases, countWords } from "../../phrasePatterns.js";
import { findRanges, overlapsAny, sortRanges } from "../../ranges.js";
import { listSpellings } from "./namedCredentials.js";

const NAME_BY_LEVEL = {
  secondary: "High school diploma",
  certificate: "Diploma",
  associate: "Associate degree",
  bachelor: "Bachelor's degree",
  master: "Master's degree",
  doctorate: "Doctorate",
};
const SUBJECT_BY_ABBREVIATION = {
  CS: "Computer Science",
  EE: "Electrical Engineering",
  HCI: "Human-Computer Interaction",
  HR: "Human Resources",
  IT: "Information Technology",
  Math: "Mathematics",
  ML: "Machine Learning",
};
const MAX_SUBJECT_WORDS = 4;
const MAX_NAMED_SUBJECT_COUNT = 3;

/** "Engineering degree", "a relevant degree": postings often leave the level out. */
const UNSPECIFIED_DEGREE = /\bdegree\b(?! of\b)/gi;
/** Among qualifications a bare "JD" is the degree. */
const LAW_DEGREE = /\bJuris Doctor(?:ate)?(?: \(J\.?D\.?\))?|\bJD\b|\b[Ll]aw degree/g;
/** "MA" and "MD" are no degrees in "GA, MA, MD, NY, TX". */
const STATE_CODE_LIST = /(?:\b[A-Z]{2}, ){4}/;
/** From the start of a degree to its subjects: "BS (or higher) in", "degree, ideally in". */
const SUBJECT_INTRODUCTION =
  /^[^,;()]{0,45}?(?:,| ?\([^()]{0,25}\))?[ (]{1,2}(?:(?:preferably|ideally) )?in /i;
const NOT_A_SUBJECT_INTRODUCTION = compilePhrases(
  "experience, years, licens*, certif*, background",
);
const SUBJECT_LIST_END = compilePhrases(`
  with, from, is, are, required, preferred, desired, plus, strongly, highly, and at least,
  and a minimum, and minimum, and experience, or higher, or above, would, will, to, for,
  as well, but, that, preferably, ideally`);
const PUNCTUATION = /[;()\d]|\.(?: |$)| [-–—] /;
const EXAMPLE_INTRODUCTION =
  /^[^,;]{0,40}?(?:,? such as|,? including| like|:| ?\((?:e\.g\.,?)?) ?/i;
const OTHER_SUBJECT = compilePhrases(`
    related, relevant, similar, equivalent, comparable, other, another, experience, field*,
    discipline*, area*, technical, quantitative, accredited, appropriate, stem, etc, any,
    closely, least`);
const SUBJECT_AFFIX =
  /^(?:an?|the|in|either) |[ -]related\b.*| (?:degree|program)$|(?:^| )(?:an?|and|or)$/gi;

/**
 * The degrees that `text` asks for. A term's range covers its subjects, which are not skills.
 *
 * @param {{ start, end }[]} certifications ranges that are known to be something else
 */
export function findDegreeTerms(text, certifications) {
  const degrees = listDegrees(text).filter((degree) => !overlapsAny(degree, certifications));
  const boundaries = sortRanges([...degrees, ...certifications]);
  const terms = degrees.map((degree) => {
    const limit = boundaries.find(({ start }) => start >= degree.end)?.start;
    return readSubjects(degree, text.slice(0, limit));
  });
  // In "Bachelor's or Master's in Physics" the subject belongs to both.
  const sharedSubjects = terms.findLast((term) => term.hasSubjectList)?.subjects ?? [];
  return terms.map((term, index) => {
    const isShared =
      term.subjects.length === 0 &&
      term.level !== "secondary" &&
      terms[index + 1]?.start - term.end <= " degree, or a ".length;
    return buildTerm(term, isShared ? sharedSubjects : term.subjects);
  });
}

function listDegrees(text) {
  if (STATE_CODE_LIST.test(text)) return [];
  const degrees = [
    ...findRanges(text, LAW_DEGREE).map((range) => ({
      ...range,
      level: "doctorate",
      subject: "Law",
    })),
    ...findDegrees(text),
  ].filter((degree, index, all) => !overlapsAny(degree, all.slice(0, index)));
  if (degrees.length > 0) return sortRanges(degrees);
  return findRanges(text, UNSPECIFIED_DEGREE)
    .filter(
      ({ start }) => !/(?:\d|high|some|no)[ -]$/i.test(text.slice(Math.max(0, start - 6), start)),
    )
    .slice(0, 1)
    .map((range) => ({ ...range, level: "bachelor", subject: null }));
}

function readSubjects(degree, text) {
  const words = text.slice(degree.start, degree.end);
  const introduction = SUBJECT_INTRODUCTION.exec(text.slice(degree.start))?.[0];
  if (
    !introduction ||
    degree.level === "secondary" ||
    NOT_A_SUBJECT_INTRODUCTION.test(introduction)
  ) {
    return { ...degree, words, subjects: degree.subject ? [degree.subject] : [] };
  }
  let listStart = degree.start + introduction.length;
  const example = EXAMPLE_INTRODUCTION.exec(text.slice(listStart))?.[0];
  if (example && OTHER_SUBJECT.test(example) && !/ or /.test(example)) listStart += example.length;

  const [list] = text.slice(listStart).split(PUNCTUATION)[0].split(SUBJECT_LIST_END);
  return {
    ...degree,
    words,
    end: Math.max(
      degree.end,
      listStart + list.replace(/,? (?:(?:and|or) )?(?:an? )?$/i, "").length,
    ),
    subjects: splitSubjects(list),
    hasSubjectList: true,
    acceptsRelated: /related|relevant|similar/i.test(list),
  };
}

function splitSubjects(list) {
  return list
    .split(/,| (?:and\/)?or |\//i)
    .map((item) =>
      item
        .trim()
        .replace(SUBJECT_AFFIX, "")
        .replace(/^(?:and|or) /, ""),
    )
    .filter(
      (item) =>
        item.length > 1 && countWords(item) <= MAX_SUBJECT_WORDS && !OTHER_SUBJECT.test(item),
    )
    .map((item) => item.replace(/(?<=^| )(?!and |of )\p{Ll}/gu, (letter) => letter.toUpperCase()))
    .map((item) => SUBJECT_BY_ABBREVIATION[item] ?? item);
}

function buildTerm(degree, subjects) {
  const { level, words, start, end } = degree;
  const name = formatName(degree);
  return {
    kind: "degree",
    key: level === "secondary" ? name : level,
    start,
    end,
    option: { name, matched: listSpellings(words), level, subjects },
  };
}

function formatName({ level, words, subjects, hasSubjectList, acceptsRelated }) {
  if (subjects.length === 0) return /^GED/.test(words) ? "GED" : NAME_BY_LEVEL[level];
  const names = subjects.slice(0, MAX_NAMED_SUBJECT_COUNT);
  if (acceptsRelated || names.length < subjects.length) names.push("a related field");
  const abbreviation = !hasSubjectList && countWords(words) === 1 ? ` (${words})` : "";
  return `${NAME_BY_LEVEL[level]} in ${joinNames(names, "or")}${abbreviation}`;
}
