// Backgrounds that no word list holds, found by the noun after them ("the plastics industry") or by
// the known industries beside them ("hospitality, tourism or retail").
import { compileSuffixes } from "../../phrasePatterns.js";
import { isPlaceName } from "../../places.js";
import { getTextBefore, overlapsAny } from "../../ranges.js";
import { findRegion } from "../../regions.js";
import { capitalizeName } from "../../skills/names.js";
import {
  isGenericWord,
  NON_SKILL_NAMES,
  VAGUE_MODIFIERS,
  VAGUE_WORDS,
} from "../../skills/subjectWords.js";
import { isSingleWord } from "../../skills/termShapes.js";
import { Separator } from "../../skills/tokens.js";
import { createWordSet } from "../../skills/wordSet.js";
import { Cue } from "../terms/askedPhrases.js";
import { isDutyVerb } from "../vocabulary/openers.js";
import { hasRoleNoun } from "../vocabulary/titles.js";

const MAX_NAME_WORDS = 3;
const MIN_NAME_LENGTH = 3;
const MAX_WORKPLACE_COUNT = 3;
const MAX_INDUSTRY_COUNT = 5;
const SECTOR_NOUNS = createWordSet("industry sector space vertical domain");
/** Nouns that name a background only straight after `EXPERIENCE_CUE_BEFORE`. */
const WORKPLACE_NOUNS = createWordSet(`
  company environment facility field firm manufacturer market project setting`);
const BACKGROUND_NOUNS = new Set([...SECTOR_NOUNS, ...WORKPLACE_NOUNS]);
const EXPERIENCE_NOUNS = createWordSet("experience background");
const EXPERIENCE_CUE_BEFORE = compileSuffixes(`
  experience in, experience within, experience at, experience on, experience with,
  experience working in, experience working within, experience working at, experience working on,
  experience working for, background in, years in, worked in, worked at, preferably in, ideally in,
  preferably within, ideally within, preferably at, ideally at`);
const KNOWLEDGE_CUE_BEFORE = compileSuffixes("knowledge of, understanding of, familiar* with");
const PREPOSITION_BEFORE = compileSuffixes("in, within, from, exposure to");
const ARTICLE_BEFORE = / (?:the|an?) $/i;
/** Words for a workplace's size, pace, manner or computing setup, which name no sector. */
const NON_SECTOR_WORDS = createWordSet(`
  adjacent agile ambiguous autonomous based business busy centric challenging changing chaotic
  cloud collaborative conscious corporate cross deadline demanding development digital distributed
  driven enterprise entrepreneurial established evolving facing focused following forward global
  group growth high house hybrid hyper hypergrowth innovative intense international large leading lean
  local matrix matrixed mid moving multi operation pace pressure problem product production rapid
  rapidly relatable remote role same scale scaled scaling sensitive size sized small stage startup stressful
  structured team technical traditional virtual volume work`);

/**
 * The industries and workplaces that a qualification names.
 *
 * @param phrases the phrases of `text`, from `findAskedPhrases`
 * @param {{ asksForBackground, knownIndustries }} context whether `text` asks for experience rather
 *   than only for knowledge, and the ranges of the listed industries in it
 * @returns {{ name: string, start: number, end: number }[]}
 */
export function findNamedIndustries(text, phrases, context) {
  return phrases.flatMap((phrase) => {
    const noun = findSharedNoun(phrase);
    const isAsked = noun
      ? hasCue(text, { ...phrase, noun }, context)
      : isAmongIndustries(phrase, context);
    if (!isAsked || phrase.verb) return [];
    const words = phrase.words.filter((word) => word !== noun);
    if (!namesSector(words)) return [];
    const range = { start: words[0].start, end: words.at(-1).end };
    const name = text.slice(range.start, range.end);
    return { name: capitalizeName(appendNoun(name, words, noun)), ...range };
  });
}

/**
 * The backgrounds in a line that asks for nothing else: "Prior auction experience is a plus".
 *
 * @param phrases those of `findAskedPhrases` that name no skill
 */
export function findExperienceKinds(phrases) {
  return phrases
    .filter(isExperienceKind)
    .map(({ name, start, end }) => ({ name: capitalizeName(`${name} experience`), start, end }));
}

function isExperienceKind({ name, words, list, isSoleSubject }) {
  return (
    isSoleSubject &&
    EXPERIENCE_NOUNS.has(list.phrases.at(-1).nextWord) &&
    !isDutyVerb(list.phrases[0].verb ?? list.phrases[0].words[0].lower) &&
    !BACKGROUND_NOUNS.has(words.at(-1).key) &&
    !words.every(isGenericWord) &&
    !hasRoleNoun(name) &&
    namesSector(words)
  );
}

/** The "industries" that ends "toy or giftware industries", for either member of the list. */
function findSharedNoun({ list, start }) {
  const isSharedNoun = ({ words }) => {
    const { key, separator } = words.at(-1);
    // "X or a related field" does not make X a workplace.
    const isWorkplace =
      WORKPLACE_NOUNS.has(key) && words.length > 1 && list.phrases.length <= MAX_WORKPLACE_COUNT;
    return separator === Separator.SPACE && (SECTOR_NOUNS.has(key) || isWorkplace);
  };
  return list.phrases.find((phrase) => phrase.start >= start && isSharedNoun(phrase))?.words.at(-1);
}

function hasCue(text, { list, cue, isSetting, noun }, { asksForBackground }) {
  const before = getTextBefore(text, list).replace(ARTICLE_BEFORE, " ");
  if (asksForBackground && EXPERIENCE_CUE_BEFORE.test(before)) return true;
  return (
    SECTOR_NOUNS.has(noun.key) &&
    (KNOWLEDGE_CUE_BEFORE.test(before) ||
      (asksForBackground && PREPOSITION_BEFORE.test(before)) ||
      (isSetting && cue === Cue.TRAILING))
  );
}

function isAmongIndustries(
  { name, list, cue, siblings, words },
  { asksForBackground, knownIndustries },
) {
  const isIndustry = (phrase) =>
    knownIndustries.some(({ start, end }) => start === phrase.start && end === phrase.end);
  return (
    asksForBackground &&
    cue !== null &&
    name.length >= MIN_NAME_LENGTH &&
    list.phrases.length <= MAX_INDUSTRY_COUNT &&
    list.phrases.some(isIndustry) &&
    siblings.every((sibling) => overlapsAny(sibling, knownIndustries)) &&
    !words.every(isGenericWord)
  );
}

function namesSector(words) {
  if (words.length === 0 || words.length > MAX_NAME_WORDS) return false;
  const name = words.map(({ text }) => text).join(" ");
  return words.every(isSectorWord) && !isPlaceName(name) && !findRegion(name);
}

function isSectorWord({ key, lower }) {
  return (
    /\p{L}|&/u.test(lower) &&
    !NON_SECTOR_WORDS.has(key) &&
    ![VAGUE_WORDS, VAGUE_MODIFIERS, NON_SKILL_NAMES].some((words) => words.has(lower))
  );
}

// "Clinical" and "Regulated" say nothing without their noun, whereas "Luxury goods" does.
function appendNoun(name, words, noun) {
  if (WORKPLACE_NOUNS.has(noun?.key)) return `${name} ${noun.lower}`;
  const needsNoun = noun && isSingleWord(words) && words[0].key !== "industrial";
  return needsNoun ? `${name} ${noun.key}` : name;
}
