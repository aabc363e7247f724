import { MAX_SKILL_NAME_LENGTH } from "@stepwell/rules/limits.js";
import { findRegion } from "../../regions.js";
import { isDictionaryWord, isFunctionWord } from "../../skills/vocabulary.js";
import { compilePhrases, compileSuffixes, countWords, splitWords } from "../phrases.js";
import {
  findParentheses,
  findRanges,
  getTextBefore,
  isOverlapping,
  overlapsAny,
} from "../ranges.js";
import { isDutyVerb } from "../vocabulary/openers.js";
import {
  DISCIPLINE_NOUNS,
  NON_SKILL_NAMES,
  SETTING_WORDS,
  VAGUE_WORDS,
} from "../vocabulary/subjects.js";
import { hasRoleNoun } from "../vocabulary/titles.js";

const MAX_SUBJECT_WORDS = 3;
export const KNOWLEDGE_CUE = compilePhrases(
  `experience with, experience in, experience using, experienced with, experienced in, knowledge of,
  knowledge in, understanding of, proficien* in, proficien* with, familiar* with, expertise in,
  expertise with, background in, skilled in, exposure to, tools such as, tools like, software such as,
  software like, systems such as, systems like, platforms such as, platforms like`,
  "g",
);
const ITEM_SEPARATOR = /(,? and\/or |,? and |,? or |, |^e\.g\.,? )/;
const LIST_END =
  compilePhrases(`to, for, in, on, at, with, within, as, by, from, that, which, is, are,
  would, will, including, such, like, across, through, required, preferred, preferably, ideally,
  desired, desirable, highly, strongly, helpful, especially, particularly, a plus, etc`);
const PUNCTUATION = /[;:()!?–—]| - |(?<!e\.g)\.(?: |$)/;
const REDUNDANT_HEAD = compileSuffixes("techniques, principles, concepts, methods, methodologies");
const TRAILING_CUE = / experience(?=[.,;)]|$| (?:is|a plus|preferred|required|desired|highly|\())/g;
const MODIFIER_WORDS = /(?:[\p{L}-]+ ){0,3}[\p{L}-]+$/u;
const ADJECTIVE_ENDING = /(?:ed|ly|al|ive|ous|ble|ant|ent|facing|level|on)$/;
const NOUN_ENDING = /(?:ment|tion|sion)$/;

/**
 * Skills that the taxonomy lacks, where the wording leaves no doubt that one is meant:
 * "Knowledge of soil-structure interaction", "construction loan experience preferred".
 *
 * @param {{ start, end, skill }[]} knownTerms the taxonomy's skills in `text`
 * @returns {{ name, start, end }[]}
 */
export function findNamedSubjects(text, knownTerms) {
  const tools = knownTerms.filter(({ skill }) => skill.type === "tool");
  const cues = findRanges(text, KNOWLEDGE_CUE);
  const cuedLists = cues.map(({ end }, index) => splitItems(text, end, cues[index + 1]?.start));
  const bracketedLists = findParentheses(text).map(({ start, end }) =>
    splitItems(text, start + 1, end),
  );
  const isToolList = (items) => items.some((item) => tools.some((tool) => isSameRange(item, tool)));

  const subjects = new Set([
    ...cuedLists.flat().filter(({ name }) => isCoinedName(name) || isDiscipline(name)),
    ...[...cuedLists, ...bracketedLists]
      .filter(isToolList)
      .flat()
      .filter(({ name }) => isProperName(name)),
    ...findRanges(text, TRAILING_CUE).flatMap((cue) => findModifier(text, cue)),
  ]);
  return [...subjects]
    .filter((subject) => isPlausibleName(subject.name) && !overlapsAny(subject, knownTerms))
    .filter(
      (subject, index, all) => all.findIndex((other) => isOverlapping(subject, other)) === index,
    );
}

function isSameRange(left, right) {
  return left.start === right.start && left.end === right.end;
}

function splitItems(text, start, end) {
  const [list] = text.slice(start, end).split(PUNCTUATION)[0].split(LIST_END);
  let offset = start;
  return list.split(ITEM_SEPARATOR).flatMap((part, index) => {
    const name = part.replace(REDUNDANT_HEAD, "").trim();
    const itemStart = offset + part.indexOf(name);
    offset += part.length;
    return index % 2 === 0 && name ? { name, start: itemStart, end: itemStart + name.length } : [];
  });
}

/** The noun phrase that modifies "experience" at `cue`, if it names something specific. */
function findModifier(text, cue) {
  const words =
    MODIFIER_WORDS.exec(getTextBefore(text, cue, MAX_SKILL_NAME_LENGTH))?.[0].split(" ") ?? [];
  const name = words.slice(words.findLastIndex((word) => !isPlausibleName(word)) + 1).join(" ");
  const isNoun = NOUN_ENDING.test(name) || !ADJECTIVE_ENDING.test(name);
  const isSpecific =
    isCoinedName(name) || (countWords(name) > 1 && isNoun && !startsWithVerb(name));
  if (!isSpecific || splitWords(name).some((word) => SETTING_WORDS.has(word))) return [];
  return { name, start: cue.start - name.length, end: cue.start };
}

function isPlausibleName(name) {
  const isExcludedWord = (word) =>
    isFunctionWord(word) || VAGUE_WORDS.has(word) || NON_SKILL_NAMES.has(word);
  return (
    /^\p{L}[^'’]*[\p{L}\d+#]$/u.test(name) &&
    name.length <= MAX_SKILL_NAME_LENGTH &&
    countWords(name) <= MAX_SUBJECT_WORDS &&
    !splitWords(name).some(isExcludedWord) &&
    !hasRoleNoun(name) &&
    !findRegion(name)
  );
}

function isCapitalized(name) {
  return name.split(" ").every((word) => /[\p{Lu}\d]/u.test(word));
}

function isCoinedName(name) {
  return (
    isCapitalized(name) &&
    splitWords(name).some((word) => word.length > 2 && !isDictionaryWord(word))
  );
}

function isProperName(name) {
  return (
    name.length > 2 &&
    (isCapitalized(name) || (/^[a-z\d]+[^sg]$/.test(name) && !isDictionaryWord(name)))
  );
}

function isDiscipline(name) {
  const head = splitWords(name).at(-1) ?? "";
  if (countWords(name) === 1) return /(?:ology|iatry|graphy)$/.test(head);
  return DISCIPLINE_NOUNS.has(head) && !startsWithVerb(name);
}

function startsWithVerb(name) {
  const [firstWord] = name.split(" ");
  return firstWord.endsWith("ing") && isDutyVerb(firstWord);
}
