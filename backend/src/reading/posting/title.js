import { MAX_TITLE_LENGTH } from "@stepwell/rules/limits.js";
import { matchRole } from "../skills/roles.js";
import { classifyHeading, splitLabel } from "./headings.js";
import { compilePhrases, compilePrefixes, countWords } from "../phrasePatterns.js";
import { splitSentences } from "./text/sentences.js";
import { hasRoleNoun } from "./vocabulary/titles.js";

const HEADER_LINE_COUNT = 8;
const MAX_TITLE_WORDS = 14;
const MAX_LOWER_CASE_TITLE_WORDS = 4;
const TITLE_LABEL = /^(?:(?:job|position|role) )?title$|^(?:job|position|role|vacancy|hiring)$/i;
const SENTENCE_WORD = compilePhrases(`
  is, are, will, we, we're, you, you'll, our, your, must, seeks, seeking, looking, need,
  reports, reporting to, years, experience with, experience in, duties, qualifications,
  responsibilities`);
const OTHER_LINE_OPENER = compilePrefixes(
  "about, join, apply, save, share, posted, back to, skip to",
);
const HIRING_ANNOUNCEMENT =
  /^(?:now hiring|we['’]re hiring|hiring|job opening|wanted)\W{1,3}|\W(?:needed|wanted)\W?$/i;
/** In a typed note the requirements follow the title: "Analyst, must know SQL". */
const TEXT_AFTER_TITLE = /:.*|\.$|(?:,| -) (?:must|needs?|with) .*|(?:,[^,]{1,40}){3}.*/i;
const NEXT_LABEL = / \p{Lu}\p{L}{1,20}(?: To| TO)?:.*/u;
const GENDER_NOTE = /(?: [-–|])? ?\((?:[mfwdx](?: ?\/ ?[mfwdx]){1,3}|all genders)\)/i;
const JOB_BOARD_SUFFIX = /(?: [-–|])? job (?:post$|description$|id\b.*)/i;

const INTRODUCTION = compilePhrases(
  `
    seeking, seeks, looking for, searching for, hiring, to hire, as a, as an, as our, as the,
    role for, position of, position for, opening for, need a, need an`,
  "g",
);
const NAME_WORD = "(?:[SJ]r\\.|\\p{Ll}?\\p{Lu}[\\p{L}\\d+#&/-]{0,30})";
const CAPITALIZED_NAME = new RegExp(
  `\\b${NAME_WORD}(?: (?:(?:of|and|&|/) )?${NAME_WORD}){0,6}`,
  "gu",
);
const SUBJECT = new RegExp(`\\bThe (${CAPITALIZED_NAME.source}) (?:will|is|\\p{Ll}+s)\\b`, "gu");
const INTRODUCTION_LENGTH = 100;
const NOUN_PHRASE_END = /[.,;:!(\n]| (?:to|who|with|for|in|at|that|you|on) /;

/** The job's title: the given one, a labelled or leading line, or the one that the prose names. */
export function findTitle(lines, { title, employer }, taxonomy) {
  const foundTitle =
    title || findLabelledTitle(lines) || findUnlabelledTitle(lines, employer, taxonomy);
  return foundTitle ? cleanTitle(foundTitle, employer) : null;
}

/** Tries each source of a title, from the surest to the least sure. */
function findUnlabelledTitle(lines, employer, taxonomy) {
  const isKnownRole = (name) => matchRole(name, taxonomy) !== null;
  const isTitle = (name) => (countWords(name) > 1 && hasRoleNoun(name)) || isKnownRole(name);
  const [firstName, ...laterNames] = lines
    .slice(0, HEADER_LINE_COUNT)
    .map((line) => (line.isBullet ? null : getTitleCandidate(line.text)));
  if (firstName && (hasRoleNoun(firstName) || isKnownRole(firstName))) return firstName;

  const headerNames = laterNames.filter((name) => name && isTitleCase(name));
  const roleName = headerNames.find(isKnownRole);
  if (roleName) return roleName;
  if (firstName && isPossibleTitle(firstName, lines, employer)) return firstName;
  return findTitleInProse(lines, isTitle) ?? headerNames.find(isTitle);
}

function isTitleCase(text) {
  return !/(?:^| )(?!and |for |the |with )\p{Ll}{3}/u.test(text.replace(/\(.*/, ""));
}

// A first line without a known role noun can also be the employer's name or a greeting.
function isPossibleTitle(name, lines, employer) {
  const isEmployer =
    name.toLowerCase() === employer?.toLowerCase() ||
    lines.some(({ text }) => text.startsWith(`${name} is `));
  return name === lines[0].text && isTitleCase(name) && !/[!?,]$/.test(name) && !isEmployer;
}

function findLabelledTitle(lines) {
  return lines
    .map(({ text }) => splitLabel(text))
    .filter((parts) => parts && TITLE_LABEL.test(parts.label))
    .filter(({ label, content }) => /title/i.test(label) || hasRoleNoun(content))
    .map(({ content }) => getTitleCandidate(content.replace(NEXT_LABEL, "")))
    .find(Boolean);
}

function getTitleCandidate(line) {
  const [sentence] = splitSentences(line.replace(HIRING_ANNOUNCEMENT, ""));
  const text = sentence.replace(TEXT_AFTER_TITLE, "");
  const isName =
    text.length <= MAX_TITLE_LENGTH &&
    countWords(text) <= MAX_TITLE_WORDS &&
    !SENTENCE_WORD.test(text) &&
    !OTHER_LINE_OPENER.test(text) &&
    (isTitleCase(text) ||
      countWords(text) <= MAX_LOWER_CASE_TITLE_WORDS ||
      hasTitleCaseStart(text)) &&
    (hasRoleNoun(text) || !classifyHeading(text));
  return isName ? text : null;
}

// "Welder - nights and weekends"
function hasTitleCaseStart(text) {
  const [firstPart] = text.split(/ [-–—|] |,| (?:at|for|in) /);
  return isTitleCase(firstPart) && hasRoleNoun(firstPart);
}

function findTitleInProse(lines, isTitle) {
  const text = lines.map((line) => line.text).join("\n");
  const introductions = [...text.matchAll(INTRODUCTION)].map(({ 0: cue, index }) =>
    text.slice(index + cue.length, index + cue.length + INTRODUCTION_LENGTH),
  );
  const names = [
    ...introductions.map((introduction) => introduction.match(CAPITALIZED_NAME)?.[0]),
    ...[...text.matchAll(SUBJECT)].map(([, name]) => name),
    ...introductions.map(getLowerCaseTitle),
  ];
  return names.find((name) => name && isTitle(name));
}

// "one full-time staff attorney to join" gives "Staff attorney".
function getLowerCaseTitle(introduction) {
  const words = introduction.split(NOUN_PHRASE_END)[0].trim().split(" ").slice(-2);
  if (!hasRoleNoun(words.at(-1))) return null;
  const name = words.filter((word) => !/^(?:an?|the|one|.*-time|.*ed)$/.test(word)).join(" ");
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function cleanTitle(title, employer) {
  const text = title
    .slice(0, MAX_TITLE_LENGTH)
    .replace(GENDER_NOTE, "")
    .replace(JOB_BOARD_SUFFIX, "")
    .trim();
  const employerIndex = employer ? text.toLowerCase().indexOf(` ${employer.toLowerCase()}`) : -1;
  const beforeEmployer = text.slice(0, Math.max(0, employerIndex));
  const isNameAppended = / (?:at|[-–—|@])$/.test(beforeEmployer) || employer?.includes(" ");
  return isNameAppended && hasRoleNoun(beforeEmployer)
    ? beforeEmployer.replace(/(?: at| [-–—|@]|,)$/, "")
    : text;
}
