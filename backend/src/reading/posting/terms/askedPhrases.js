// Decides which noun phrases of a qualification are the things that it asks for.
import { VAGUE_WORDS } from "../../skills/subjectWords.js";
import { createWordSet } from "../../skills/wordSet.js";
import { compilePhrases, compilePrefixes, compileSuffixes } from "../../phrasePatterns.js";
import { getTextAfter, getTextBefore, isOverlapping } from "../../ranges.js";
import { NUMBER_WORDS } from "../vocabulary/openers.js";
import { QUALIFICATION_WORD } from "../vocabulary/statements.js";
import { findPhraseLists } from "./phraseLists.js";

/** The wording that makes a list something asked for. */
export const Cue = {
  /** "knowledge of X" */
  KNOWLEDGE: "knowledge",
  /** "X experience" */
  TRAILING: "trailing",
  /** "knowledge of equipment such as X", or a line under "Experience with:" */
  DETAIL: "detail",
  /** "experience designing X", "ability to operate X", "experience in the repair of X" */
  OBJECT: "object",
  /** "X" as a whole line, among known skills */
  LINE: "line",
};

const DIRECT_CUES = new Set([Cue.KNOWLEDGE, Cue.TRAILING]);
const FILLER_WORDS = createWordSet(
  "advantage advantageous asset big considered huge nice on points",
);

const KNOWLEDGE_CUES = `
  experience with, experience in, experience using, experience of, experience on,
  experienced with, experienced in, knowledge of, knowledge in, knowledge on, knowledgeable in,
  knowledgeable of, knowledgeable about, knowledgeable with, understanding of, proficien* in,
  proficien* with, proficien* using, familiar* with, familiar* in, expertise in, expertise with,
  background in, background with, skilled in, skilled with, skill in, skills in, skills with,
  exposure to, track record in, expert in, versed in, competen* in, competen* with, fluen* in,
  fluen* with, command of, grasp of, mastery of, specializ* in, trained in, training in,
  experience working with, experience working on, foundation in, use of, depth in, years in,
  adept at, adept in, adept with, skilled at, experienced at, comfortable using,
  experience utilizing, experience across, exp in, exp with, abilities in, user of, focus on,
  emphasis on, emphasis in, comfortable with, comfort with, success in, strength in,
  proficien* at`;
export const KNOWLEDGE_CUE = compilePhrases(KNOWLEDGE_CUES);
const CUE_BEFORE = compileSuffixes(KNOWLEDGE_CUES);
const CUE_AFTER = compilePrefixes(
  "experience, exp, knowledge, expertise, background, proficiency, skills",
);
const PREPOSITION = compilePrefixes("with, in, of, using, as, on, at, to, for");
const DETAIL_CUE_BEFORE = compileSuffixes(`
  including, include, includes, not limited to, specifically, especially, particularly, such as,
  like, e.g., e.g, i.e., ex, as well as, preferably, preferably in, preferably with, ideally in,
  ideally with, particularly in, especially in, specifically in, following, following areas`);
const GERUND_INTRODUCTIONS = createWordSet(
  "experience experienced expertise background success years",
);
const HANDS_ON_VERBS = createWordSet("install operate repair troubleshoot use weld");
const SECTOR_NOUNS = createWordSet("industry sector");
const SETTING_NOUNS = createWordSet(`
  agency bank body brand company conference consultancy employer event firm industry institution
  organization sector startup university`);
const OBJECT_LINK = /^ (?:of|using|with) (?:the )?$/i;
const EXAMPLE_CUE_AFTER = /^,? \(?(?:such as|like|e\.?g)\b|^ \([^,()]+,/i;
const MAX_SOLE_SUBJECT_COUNT = 2;
const CUE_LENGTH = 40;
const MAX_PUNCTUATION_LENGTH = 2;

/** False for the "3+" and "prior" of "3+ years of prior experience". */
function hasContent({ phrases }) {
  const isFiller = ({ lower }) =>
    VAGUE_WORDS.has(lower) ||
    FILLER_WORDS.has(lower) ||
    NUMBER_WORDS.includes(lower) ||
    /^\d/.test(lower);
  return phrases.some(({ words }) => !words.every(isFiller));
}

function hasTrailingCue(text, list) {
  const after = getTextAfter(text, list, CUE_LENGTH).slice(1);
  // In "hands-on experience with X" the list only describes the experience.
  return CUE_AFTER.test(after) && !PREPOSITION.test(after.replace(/^\w+ /, ""));
}

function isObjectOfAskedVerb({ introduction, phrases }) {
  if (introduction === "to") return phrases.some(({ verb }) => HANDS_ON_VERBS.has(verb));
  return GERUND_INTRODUCTIONS.has(introduction) && phrases[0].verb !== null;
}

/** "the mining, quarrying or forestry industries", "firms such as Marlow Partners" */
function listsSettings(list, previousList, cue) {
  const getHead = ({ phrases }) => phrases.at(-1).words.at(-1).key;
  const isExample = cue === Cue.DETAIL && previousList && SETTING_NOUNS.has(getHead(previousList));
  return isExample || SECTOR_NOUNS.has(getHead(list));
}

function findCue(list, previousList, { text, leadIn, isBetweenSkills }) {
  const before = getTextBefore(text, list, CUE_LENGTH).replace(/ (?:the|all|any) $/i, " ");
  if (CUE_BEFORE.test(before)) return Cue.KNOWLEDGE;
  if (hasTrailingCue(text, list)) return Cue.TRAILING;
  const isDetail = DETAIL_CUE_BEFORE.test(before) || (previousList?.cue && /[:(] ?$/.test(before));
  if (isDetail && (previousList?.cue || QUALIFICATION_WORD.test(text.slice(0, list.start))))
    return Cue.DETAIL;
  const isObjectOfAskedNoun =
    previousList?.cue && OBJECT_LINK.test(text.slice(previousList.end, list.start));
  if (isObjectOfAskedNoun || isObjectOfAskedVerb(list)) return Cue.OBJECT;
  if (list.end - list.start < text.length - MAX_PUNCTUATION_LENGTH) return null;
  if (leadIn && KNOWLEDGE_CUE.test(leadIn.text)) return Cue.DETAIL;
  // With no known skill near it, a short line is as often a person, a place or a slogan.
  return isBetweenSkills || list.siblings.length > 0 ? Cue.LINE : null;
}

/**
 * The noun phrases of `statement` (see `findPhraseLists`), each with the `cue` of its list, or
 * null, and with those of `knownTerms` that stand in the same list as `siblings`.
 * `hasExamples` marks a category that its members follow: "bidding software such as HeavyBid".
 * `isSetting` marks a member of a list of workplaces, industries or events.
 * `isSoleSubject` marks a `list` that is all the statement asks for: "Experience with X or Y".
 */
export function findAskedPhrases(statement, tokens, knownTerms) {
  let previousList;
  const lists = findPhraseLists(statement.text, tokens);
  const contentLists = lists.filter(hasContent);
  return lists.flatMap((list) => {
    const siblings = knownTerms.filter((term) => isOverlapping(term, list));
    const cue = findCue({ ...list, siblings }, previousList, statement);
    const isSetting = listsSettings(list, previousList, cue);
    const isSoleSubject =
      DIRECT_CUES.has(cue) &&
      list.phrases.length <= MAX_SOLE_SUBJECT_COUNT &&
      contentLists.every((other) => other === list);
    previousList = { ...list, cue };
    return list.phrases.map((phrase) => {
      const hasExamples = EXAMPLE_CUE_AFTER.test(getTextAfter(statement.text, phrase, CUE_LENGTH));
      return { ...phrase, list, cue, siblings, hasExamples, isSetting, isSoleSubject };
    });
  });
}
