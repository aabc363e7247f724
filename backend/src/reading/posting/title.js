import { MAX_TITLE_LENGTH } from "@stepwell/rules/limits.js";
import { matchRole } from "../skills/roles.js";
import { classifyHeading, splitLabel } from "./headings.js";
import { compilePhrases, compilePrefixes, countWords } from "./phrases.js";
import { splitSentences } from "./text/sentences.js";
import { hasRoleNoun } from "./vocabulary/titles.js";

const HEADER_LINE_COUNT = 8;
const MAX_TITLE_WORDS = 14;
const MAX_LOWER_CASE_TITLE_WORDS = 4;
const TITLE_LABEL = /^(?:(?:job|position|role) )?title$|^(?:job|position|role|vacancy|hiring)$/i;
const SENTENCE_WORD = compilePhrases(`is, are, will, we, we're, you, you'll, our, your, must, seeks,
  seeking, looking, need, reports, reporting to, years, experience with, experience in, duties,
  qualifications, responsibilities`);
const OTHER_LINE_OPENER = compilePrefixes(
  "about, join, apply, save, share, posted, back to, skip to",
);
const HIRING_ANNOUNCEMENT =
  /^(?:now hiring|we['’]re hiring|hiring|job opening|wanted)\W{1,3}|\W(?:needed|wanted)\W?$/i;
const TITLE_NOISE =
  / ?[-–,|]? ?(?:\((?:[mfwdx](?: ?\/ ?[mfwdx]){1,3}|all genders)\)|job (?:post|description)$|job id\b.*)/gi;

const INTRODUCTION = compilePhrases(
  `seeking, seeks, looking for, searching for, hiring, to hire, as a, as an, as our, as the,
  role for, position of, position for, opening for, need a, need an`,
  "g",
);
const CAPITALIZED_NAME =
  /\b\p{Ll}?\p{Lu}[\p{L}\d+#&/-]{0,30}(?:(?<=Sr|Jr)\.)?(?: (?:(?:of|and|&|\/) )?\p{Lu}[\p{L}\d+#&/-]{0,30}){0,6}/gu;
const SUBJECT = new RegExp(`\\bThe (${CAPITALIZED_NAME.source}) (?:will|is|\\p{Ll}+s)\\b`, "gu");
const INTRODUCTION_LENGTH = 100;
const NOUN_PHRASE_END = /[.,;:!(\n]| (?:to|who|with|for|in|at|that|you|on) /;

/** The job's title: the given one, a labelled or leading line, or the one that the prose names. */
export function findTitle(lines, { title, employer }, taxonomy) {
  const isTitle = (text) =>
    (text.includes(" ") && hasRoleNoun(text)) || matchRole(text, taxonomy) !== null;
  const [firstName, ...otherNames] = lines
    .slice(0, HEADER_LINE_COUNT)
    .map((line) => (line.isBullet ? null : getTitleCandidate(line.text)));
  const foundTitle =
    title ||
    findLabelledTitle(lines) ||
    (firstName && (hasRoleNoun(firstName) || isTitle(firstName)) && firstName) ||
    otherNames.find((name) => name && isTitleCase(name) && matchRole(name, taxonomy)) ||
    (firstName &&
      firstName === lines[0].text &&
      isPossibleTitle(firstName, lines, employer) &&
      firstName) ||
    findTitleInProse(lines, isTitle) ||
    otherNames.find((name) => name && isTitleCase(name) && isTitle(name));
  return foundTitle ? cleanTitle(foundTitle, employer) : null;
}

function isTitleCase(text) {
  return !/(?:^| )(?!and |for |the |with )\p{Ll}{3}/u.test(text.replace(/\(.*/, ""));
}

// A first line without a known role noun can also be the employer's name or a greeting.
function isPossibleTitle(name, lines, employer) {
  if (!isTitleCase(name) || /[!?,]$/.test(name) || name.toLowerCase() === employer?.toLowerCase()) {
    return false;
  }
  return !lines.some(({ text }) => text.startsWith(`${name} is `));
}

function findLabelledTitle(lines) {
  return lines
    .map(({ text }) => splitLabel(text))
    .filter((parts) => parts && TITLE_LABEL.test(parts.label))
    .filter(({ label, content }) => /title/i.test(label) || hasRoleNoun(content))
    .map(({ content }) =>
      getTitleCandidate(content.replace(/ \p{Lu}\p{L}{1,20}(?: To| TO)?:.*/u, "")),
    )
    .find(Boolean);
}

function getTitleCandidate(line) {
  const [sentence] = splitSentences(line.replace(HIRING_ANNOUNCEMENT, ""));
  const text = sentence.replace(/:.*|\.$|(?:,| -) (?:must|needs?|with) .*|,[^,]*,[^,]*,.*/i, "");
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
  const text = title.slice(0, MAX_TITLE_LENGTH).replace(TITLE_NOISE, "").trim();
  const employerIndex = employer ? text.toLowerCase().indexOf(` ${employer.toLowerCase()}`) : -1;
  const beforeEmployer = text.slice(0, Math.max(0, employerIndex));
  const isNameAppended = / (?:at|[-–—|@])$/.test(beforeEmployer) || employer?.includes(" ");
  return isNameAppended && hasRoleNoun(beforeEmployer)
    ? beforeEmployer.replace(/(?: at| [-–—|@]|,)$/, "")
    : text;
}
