// Verb phrases: "reconcile accounts" matches "reconciled 40 vendor accounts".
import { getNextWord, getPreviousWord, isCompoundContinued, isConjunction } from "./syntax.js";
import { Separator, tokenizeText } from "./tokens.js";
import { createTrieNode, findLongestPath, insertValue } from "./trie.js";
import { listVerbForms } from "./verbForms.js";
import { CLAUSE_WORDS, DETERMINERS, PREPOSITIONS } from "./vocabulary.js";
import { normalizeWord } from "./wordForms.js";
import { createWordSet } from "./wordSet.js";

const MAX_GAP_WORD_COUNT = 3;
const MAX_GAP_TOKEN_COUNT = 9;
const QUANTITY_PREPOSITIONS = createWordSet("of over about");

/** Builds a Map from each inflected verb's key to the tries of the objects that it takes. */
export function buildPhraseIndex(skills) {
  const objectTriesByVerb = new Map();
  for (const record of skills) {
    for (const phrase of record.phrases) {
      const [verb, ...object] = tokenizeText(phrase);
      if (DETERMINERS.has(object[0]?.lower)) object.shift();
      if (!objectTriesByVerb.has(verb.lower)) objectTriesByVerb.set(verb.lower, createTrieNode());
      insertValue(objectTriesByVerb.get(verb.lower), object, { record, matchType: "phrase" });
    }
  }
  const phraseIndex = new Map();
  for (const [verb, objectTrie] of objectTriesByVerb) {
    for (const key of new Set(listVerbForms(verb).map(normalizeWord))) {
      phraseIndex.set(key, [...(phraseIndex.get(key) ?? []), objectTrie]);
    }
  }
  return phraseIndex;
}

function isUsedAsNoun(tokens, index) {
  return DETERMINERS.has(getPreviousWord(tokens, index)?.lower) && tokens[index + 1]?.key !== "of";
}

/** Tests whether the token at `index` ends the search for a verb's direct object. */
function isObjectBoundary(tokens, index) {
  const { lower, separator } = tokens[index];
  if (separator === Separator.JOINED || tokens[index + 1]?.separator === Separator.JOINED) {
    return false;
  }
  if (lower === "to") return tokens[index - 1].lower !== "up";
  return CLAUSE_WORDS.has(lower) || (PREPOSITIONS.has(lower) && !QUANTITY_PREPOSITIONS.has(lower));
}

function isCountedGapWord(token) {
  if (token.separator === Separator.JOINED || isConjunction(token)) return false;
  return !DETERMINERS.has(token.lower) && !/^\d/.test(token.lower);
}

function isItemStart(tokens, index) {
  return tokens[index].separator > Separator.SPACE || isConjunction(tokens[index - 1]);
}

function isVerbForm(phraseIndex, tokens, index) {
  const nextWord = getNextWord(tokens, index);
  if (!nextWord || isConjunction(nextWord)) return false;
  return phraseIndex.has(tokens[index].key) || /(?:ed|ing)$/.test(tokens[index].lower);
}

function findObjectPaths(phraseIndex, objectTrie, tokens, verbIndex) {
  const paths = [];
  const endIndex = Math.min(tokens.length, verbIndex + MAX_GAP_TOKEN_COUNT + 2);
  let gapWordCount = 0;
  let hasObject = false;
  for (let index = verbIndex + 1; index < endIndex; index += 1) {
    const token = tokens[index];
    if (token.separator === Separator.BREAK || gapWordCount > MAX_GAP_WORD_COUNT) break;
    const startsItem = isItemStart(tokens, index);
    // Before any object, a new item is another verb: "hired, trained and supervised staff".
    const path = hasObject || !startsItem ? findLongestPath(objectTrie, tokens, index) : null;
    if (path && !isCompoundContinued(tokens, path.lastIndex)) paths.push(path);
    // After an object, another verb takes the objects that follow: "led demos and trained teams".
    else if (hasObject && startsItem && isVerbForm(phraseIndex, tokens, index)) break;
    if (isObjectBoundary(tokens, index)) break;
    if (!startsItem && !isConjunction(token)) hasObject = true;
    if (isCountedGapWord(token)) gapWordCount += 1;
  }
  return paths;
}

/** Finds verb phrases. A match runs from the verb to the object, so matches may overlap. */
export function findPhraseMatches(phraseIndex, tokens) {
  const matches = [];
  for (let firstIndex = 0; firstIndex < tokens.length - 1; firstIndex += 1) {
    const objectTries = phraseIndex.get(tokens[firstIndex].key);
    if (!objectTries || isUsedAsNoun(tokens, firstIndex)) continue;
    for (const objectTrie of objectTries) {
      for (const path of findObjectPaths(phraseIndex, objectTrie, tokens, firstIndex)) {
        matches.push({
          terms: path.values,
          firstIndex,
          lastIndex: path.lastIndex,
          isAmbiguous: false,
        });
      }
    }
  }
  return matches;
}
