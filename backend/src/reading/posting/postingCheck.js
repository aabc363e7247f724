import { MAX_POSTING_LENGTH } from "@stepwell/rules/limits.js";
import { formatCount } from "@stepwell/rules/text.js";
import { assertEnglish } from "../language.js";
import { ReadingError } from "../readingError.js";
import { compilePhrases, compilePrefixes } from "../phrasePatterns.js";
import { MAX_NOTE_LENGTH } from "./statements/statements.js";
import { isDutyVerb } from "./vocabulary/openers.js";
import { hasRoleNoun } from "./vocabulary/titles.js";

const MAX_SENTENCE_COUNT = 2000;
const SENTENCE_BREAK = /(?:[\n\r•]|\. | - )\W*/g;
const MIN_SIGNAL_COUNT = 3;
const TITLE_SIGNAL_COUNT = 2;
const SKILLS_PER_SIGNAL = 2;
const MIN_RESUME_SIGNAL_COUNT = 3;
const RESUME_SIGNALS_PER_POSTING_TERM = 3;
const LANGUAGE_SAMPLE_LENGTH = 3000;

const JOB_TERM = compilePhrases(
  `
    job, role, position, vacancy, hiring, candidate*, applicant*, apply, salary, benefits,
    employer, employment, full time, part time, responsibilities, responsible for, duties,
    qualifications, requirements, required, preferred, experience, skills, proficien*,
    knowledge of, must know, must have, must be, looking for, seeking, degree in, our team,
    resume, nice to have, a plus, in search of, we need, we are, we're, join, opportunity,
    positions, compensation, years, ability to, about us, you will`,
  "g",
);

/** Wording that employers use and job seekers do not. */
const POSTING_TERM = compilePhrases(
  `
    we are, we're, we offer, our team, our company, join our, join us, you will, you'll,
    you have, you are, is seeking, is looking for, is hiring, ideal candidate,
    successful candidate, must have, must be, must know, is required, preferred, a plus,
    nice to have, will be responsible, this role, this position, to apply, equal opportunity,
    about us`,
  "g",
);
const COVER_LETTER = compilePhrases(`
  i am writing to apply, i am writing to express, dear hiring manager, i am applying for`);
const RESUME_HEADING = compilePrefixes(`
  work experience, professional experience, work history, employment history,
  professional summary, career summary, objective, career objective, references,
  curriculum vitae, accomplishments, core competencies`);
const YEAR = "(?:19|20)\\d\\d";
const END_DATE = `(?:(?:[a-z]{3,9}\\.? |\\d\\d?/)?${YEAR}|present|current)`;
const DATE_RANGE = new RegExp(`${YEAR}(?: to |[^\\w,./\\n]{1,6})${END_DATE}\\b`, "gi");
const PAST_TENSE_OPENER = /^(?:(\w+)ed|Led|Built|Taught|Oversaw)\b/;

export function assertReadableText(text) {
  if (text.length > MAX_POSTING_LENGTH) {
    const limit = formatCount(MAX_POSTING_LENGTH, "character");
    throw new ReadingError("posting_too_long", `That's over ${limit}. Paste just one job posting.`);
  }
  if (text.match(SENTENCE_BREAK)?.length > MAX_SENTENCE_COUNT) {
    throw new ReadingError(
      "posting_too_long",
      "That has too many lines. Paste just one job posting.",
    );
  }
  try {
    assertEnglish(text.slice(0, LANGUAGE_SAMPLE_LENGTH));
  } catch {
    // A bilingual posting may have its English half last.
    assertEnglish(text.slice(-LANGUAGE_SAMPLE_LENGTH));
  }
}

/** Throws a ReadingError unless the text has the wording of a posting or asks for skills. */
export function assertPosting({ lines, title, statements }) {
  const text = lines.map((line) => line.text).join("\n");
  if (isResume(lines, text)) {
    throw new ReadingError(
      "resume_as_posting",
      "This looks like a resume, not a job posting. Paste the posting for the job you want.",
    );
  }
  const skillCount = new Set(
    statements.flatMap(({ skillTerms }) => skillTerms.map(({ key }) => key)),
  ).size;
  const signalCount =
    countJobTerms(text) +
    Number(hasRoleNoun(title ?? "")) * TITLE_SIGNAL_COUNT +
    Math.floor(skillCount / SKILLS_PER_SIGNAL);
  const minSignalCount = text.length <= MAX_NOTE_LENGTH ? 1 : MIN_SIGNAL_COUNT;
  if (signalCount < minSignalCount || COVER_LETTER.test(text)) {
    throw new ReadingError(
      "not_a_posting",
      "This doesn't look like a job posting. Paste the job's title and what it asks for.",
    );
  }
}

/** The number of distinct words in `text` that are typical of job postings. */
export function countJobTerms(text) {
  return countDistinctMatches(text, JOB_TERM);
}

function countDistinctMatches(text, pattern) {
  return new Set(text.toLowerCase().match(pattern)).size;
}

function isResume(lines, text) {
  const historyCount =
    (text.match(DATE_RANGE)?.length ?? 0) +
    lines.filter((line) => RESUME_HEADING.test(line.text)).length;
  const signalCount = historyCount + lines.filter(startsInPastTense).length;
  return (
    historyCount > 0 &&
    signalCount >= MIN_RESUME_SIGNAL_COUNT &&
    signalCount > countDistinctMatches(text, POSTING_TERM) * RESUME_SIGNALS_PER_POSTING_TERM
  );
}

function startsInPastTense({ text }) {
  const [verb, stem] = PAST_TENSE_OPENER.exec(text) ?? [];
  return stem ? isDutyVerb(stem) || isDutyVerb(`${stem}e`) : Boolean(verb);
}
