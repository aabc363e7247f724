import { getPreviousWord, listIndexes } from "./syntax.js";
import { Separator } from "./tokens.js";
import { createWordSet } from "./wordSet.js";

const NEGATORS = createWordSet(`
  no not never without lack lacking dont doesnt didnt havent hasnt isnt arent`);
// "no experience with X", "never used X", "no X experience"
const KNOWLEDGE_WORDS = createWordSet(`
  experience experienced knowledge background familiar familiarity exposure expertise expert
  proficient proficiency trained used worked know speak`);
// "X is not required"
const REQUIREMENT_WORDS = createWordSet("required necessary needed requirement");
// "not only", "not limited to", "no less than"
const NON_NEGATING_FOLLOWERS = createWordSet("only just limited less more fewer matter code");
const CONTRAST_WORDS = createWordSet("but however although though yet while whereas except");
// "X is preferred, not required" still asks for X.
const PREFERENCE_WORDS = createWordSet(`
  preferred plus helpful desirable desired beneficial bonus advantage nice useful ideal`);
// After a comma these start an affirmative clause: "no experience with Go, strong in Java".
const AFFIRMATIVE_WORDS = createWordSet(`
  i we you strong expert proficient skilled experienced fluent extensive only just must`);
const SUBJECT_BOUNDARIES = new Set([...CONTRAST_WORDS, ...PREFERENCE_WORDS, ...REQUIREMENT_WORDS]);

const MAX_SUBJECT_LENGTH = 5;
const MAX_CUE_DISTANCE = 4;
const MAX_SCOPE_LENGTH = 14;

function isScopeBoundary(token) {
  if (!token || token.separator === Separator.BREAK || CONTRAST_WORDS.has(token.key)) return true;
  return (
    token.separator === Separator.COMMA &&
    (AFFIRMATIVE_WORDS.has(token.key) || /^\d/.test(token.key))
  );
}

function findKnowledgeWordIndex(tokens, negatorIndex) {
  for (let index = negatorIndex + 1; index <= negatorIndex + MAX_CUE_DISTANCE; index += 1) {
    if (isScopeBoundary(tokens[index]) || tokens[index].separator > Separator.SLASH) break;
    if (KNOWLEDGE_WORDS.has(tokens[index].key)) return index;
  }
  return -1;
}

function findForwardScope(tokens, negatorIndex) {
  let lastIndex = findKnowledgeWordIndex(tokens, negatorIndex);
  if (lastIndex === -1) return null;
  while (lastIndex - negatorIndex < MAX_SCOPE_LENGTH && !isScopeBoundary(tokens[lastIndex + 1])) {
    const { key } = tokens[lastIndex];
    const isStatementComplete = KNOWLEDGE_WORDS.has(key) || REQUIREMENT_WORDS.has(key);
    if (isStatementComplete && tokens[lastIndex + 1].separator > Separator.SLASH) break;
    lastIndex += 1;
  }
  return { firstIndex: negatorIndex + 1, lastIndex };
}

function findBackwardScope(tokens, negatorIndex) {
  const followingTokens = tokens.slice(negatorIndex, negatorIndex + MAX_SUBJECT_LENGTH);
  if (followingTokens.some(({ key }) => key === "but" || PREFERENCE_WORDS.has(key))) return null;
  let firstIndex = negatorIndex;
  while (negatorIndex - firstIndex < MAX_SUBJECT_LENGTH) {
    const previousWord = getPreviousWord(tokens, firstIndex);
    if (!previousWord || SUBJECT_BOUNDARIES.has(previousWord.key)) break;
    firstIndex -= 1;
  }
  return { firstIndex, lastIndex: negatorIndex };
}

/** Returns the indexes of the tokens whose skills are denied ("no experience with") or waived. */
export function findNegatedIndexes(tokens) {
  const indexes = new Set();
  for (let index = 0; index < tokens.length - 1; index += 1) {
    const nextKey = tokens[index + 1].key;
    if (!NEGATORS.has(tokens[index].key) || NON_NEGATING_FOLLOWERS.has(nextKey)) continue;
    const findScope = REQUIREMENT_WORDS.has(nextKey) ? findBackwardScope : findForwardScope;
    const scope = findScope(tokens, index);
    if (scope) for (const negatedIndex of listIndexes(scope)) indexes.add(negatedIndex);
  }
  return indexes;
}
