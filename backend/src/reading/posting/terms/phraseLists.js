// Splits a statement into enumerations of noun phrases.
import { getNextWord, getPreviousWord, isConjunction } from "../../skills/syntax.js";
import { Separator } from "../../skills/tokens.js";
import { DETERMINERS, isFunctionWord } from "../../skills/vocabulary.js";
import { createWordSet } from "../../skills/wordSet.js";
import { isDutyVerb } from "../vocabulary/openers.js";
import { REDUNDANT_HEADS, VAGUE_MODIFIERS } from "../../skills/subjectWords.js";

/** Words that frame what is asked for, and so belong to no phrase. */
const FRAMING_WORDS = createWordSet(`
  experience experiences experienced knowledge knowledgeable understanding proficiency
  proficient familiarity familiar expertise background skill skills skilled ability abilities
  able exposure competency competence competent fluency fluent comfortable year years required
  preferred preferably ideally desired desirable helpful beneficial essential necessary
  mandatory plus especially particularly specifically highly strongly include includes etc eg ie
  ex exp possess possesses demonstrate demonstrates`);
const MANNER_ADVERB = /(?:ively|ently|ately|fully|ously)$/;

function isLatinAbbreviation(tokens, index) {
  return [index - 1, index].some((firstIndex) =>
    ["eg", "ie"].includes(`${tokens[firstIndex]?.lower}${tokens[firstIndex + 1]?.lower}`),
  );
}

function isPhraseWord(tokens, index) {
  const { lower, separator } = tokens[index];
  if (
    FRAMING_WORDS.has(lower) ||
    MANNER_ADVERB.test(lower) ||
    (lower.length === 1 && isLatinAbbreviation(tokens, index))
  )
    return false;
  const isInCompound = [separator, tokens[index + 1]?.separator].includes(Separator.JOINED);
  return isInCompound || !isFunctionWord(lower);
}

function findWordRuns(tokens) {
  const runs = [];
  for (const [index, token] of tokens.entries()) {
    if (!isPhraseWord(tokens, index)) continue;
    const isContinued = runs.at(-1)?.lastIndex === index - 1 && token.separator <= Separator.SPACE;
    if (isContinued) runs.at(-1).lastIndex = index;
    else runs.push({ firstIndex: index, lastIndex: index });
  }
  return runs;
}

function isSameList(tokens, left, right) {
  const linkWords = tokens.slice(left.lastIndex + 1, right.firstIndex);
  return (
    tokens[left.lastIndex + 1].separator !== Separator.BREAK &&
    linkWords.every((token) => isConjunction(token) || DETERMINERS.has(token.lower))
  );
}

/** "designing" is a verb in "experience designing molds", but not in "knowledge of testing rigs". */
function startsWithVerb(tokens, { firstIndex }, introduction) {
  const { lower } = tokens[firstIndex];
  if (!isDutyVerb(lower)) return false;
  return lower.endsWith("ing") ? introduction !== "of" : introduction === "to";
}

/** Trims a run such as "designing complex vacuum sealing techniques" to "vacuum sealing". */
function buildPhrase({ text, tokens }, run, introduction) {
  let { firstIndex, lastIndex } = run;
  const hasVerb = startsWithVerb(tokens, run, introduction);
  const isRemovable = (index) =>
    tokens[index + 1].separator === Separator.SPACE &&
    (VAGUE_MODIFIERS.has(tokens[index].lower) || (hasVerb && index === run.firstIndex));
  while (lastIndex > firstIndex && REDUNDANT_HEADS.has(tokens[lastIndex].key)) lastIndex -= 1;
  while (firstIndex < lastIndex && isRemovable(firstIndex)) firstIndex += 1;
  const [start, end] = [tokens[firstIndex].start, tokens[lastIndex].end];
  return {
    name: text.slice(start, end),
    start,
    end,
    firstIndex,
    lastIndex,
    words: tokens.slice(firstIndex, lastIndex + 1),
    verb: hasVerb ? tokens[run.firstIndex].lower : null,
    previousWord: getPreviousWord(tokens, run.firstIndex)?.lower,
    nextWord: getNextWord(tokens, run.lastIndex)?.lower,
  };
}

/**
 * Finds the enumerations in `text`. A noun phrase that stands alone is an enumeration of one.
 *
 * @returns {{ start, end, introduction, phrases }[]} `introduction` is the word before the list.
 *   A phrase has its `name`, offsets, token indexes and tokens (`words`), the `verb` that was
 *   trimmed from it, and the `previousWord` and `nextWord` around its untrimmed form.
 */
export function findPhraseLists(text, tokens) {
  const lists = [];
  const runs = findWordRuns(tokens);
  for (const [index, run] of runs.entries()) {
    if (index === 0 || !isSameList(tokens, runs[index - 1], run)) {
      const introduction = tokens[run.firstIndex - 1]?.lower;
      lists.push({ start: tokens[run.firstIndex].start, introduction, phrases: [] });
    }
    const list = lists.at(-1);
    list.end = tokens[run.lastIndex].end;
    list.phrases.push(buildPhrase({ text, tokens }, run, list.introduction));
  }
  return lists;
}
