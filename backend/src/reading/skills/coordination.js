// Terms that share words with a neighbour: "unit and integration testing" (a shared head) and
// "accounts payable/receivable" (a shared modifier).
import { isObjectOfProficiencyCue } from "./contextCues.js";
import {
  getNextWord,
  getPreviousWord,
  isCompoundContinued,
  isConjunction,
  isContentWord,
  isPlural,
  mapTokensToSpans,
} from "./syntax.js";
import { Separator } from "./tokens.js";
import { findLongestPath } from "./trie.js";

const MAX_CONJUNCT_COUNT = 4;
const MAX_MODIFIER_LENGTH = 2;

/** Returns the conjunct that starts after `index`. `isFinal` is false after a bare comma. */
function findNextConjunct(tokens, index) {
  const separator = tokens[index + 1]?.separator;
  if (separator === Separator.BREAK || separator === Separator.BRACKET) return null;
  let firstIndex = index + 1;
  if (isConjunction(tokens[firstIndex])) firstIndex += isConjunction(tokens[index + 2]) ? 2 : 1;
  const isFinal = firstIndex > index + 1 || separator === Separator.SLASH;
  if (!isFinal && separator !== Separator.COMMA) return null;
  return isContentWord(tokens[firstIndex]) ? { firstIndex, isFinal } : null;
}

/** Lists the first token index of each conjunct after `index`, up to the last "and", "or" or "/". */
function listConjunctIndexes(tokens, index) {
  const conjuncts = [];
  let conjunct = findNextConjunct(tokens, index);
  while (conjunct && conjuncts.length < MAX_CONJUNCT_COUNT) {
    conjuncts.push(conjunct);
    conjunct = findNextConjunct(tokens, conjunct.firstIndex);
  }
  const count = conjuncts.findLastIndex(({ isFinal }) => isFinal) + 1;
  return conjuncts.slice(0, count).map(({ firstIndex }) => firstIndex);
}

function createMatch(terms, firstIndex, lastIndex) {
  return { terms, firstIndex, lastIndex, isAmbiguous: terms.every((term) => term.isAmbiguous) };
}

function findSharedHeadMatches({ root, modifierNode }, tokens, modifierIndex) {
  const conjunctIndex = listConjunctIndexes(tokens, modifierIndex).at(-1);
  if (conjunctIndex === undefined || isPlural(tokens[modifierIndex])) return [];
  // With no cue before them and no term after, these may be verbs: "launch and optimize campaigns".
  const endsInTerm = findLongestPath(root, tokens, conjunctIndex)?.lastIndex > conjunctIndex;
  if (!endsInTerm && !isObjectOfProficiencyCue(tokens, modifierIndex)) return [];
  for (let index = conjunctIndex; index < conjunctIndex + MAX_MODIFIER_LENGTH; index += 1) {
    const nextWord = getNextWord(tokens, index);
    if (!isContentWord(nextWord)) break;
    const path = findLongestPath(modifierNode, tokens, index + 1);
    if (path) return [createMatch(path.values, modifierIndex, modifierIndex)];
    if (nextWord.separator !== Separator.JOINED) break;
  }
  return [];
}

function findSharedModifierMatches({ modifierNode }, tokens, modifierIndex) {
  const firstHead = getNextWord(tokens, modifierIndex);
  if (!firstHead || !modifierNode.children.get(firstHead.key)?.values) return [];
  return listConjunctIndexes(tokens, modifierIndex + 1)
    .map((index) => findLongestPath(modifierNode, tokens, index))
    .filter((path) => path && !isCompoundContinued(tokens, path.lastIndex))
    .map((path) => createMatch(path.values, path.firstIndex, path.lastIndex));
}

/**
 * Adds coordinated terms to `termMatches`. Each covers only its own conjunct ("unit"), and replaces
 * an ambiguous match there but never a certain one.
 */
export function addCoordinatedMatches(root, tokens, termMatches) {
  const matchesByTokenIndex = mapTokensToSpans(tokens, termMatches);
  const isReplaceable = (match) => match.isAmbiguous && match.firstIndex === match.lastIndex;

  for (let index = 0; index < tokens.length - 2; index += 1) {
    const modifierNode = root.children?.get(tokens[index].key);
    if (!modifierNode?.children) continue;
    const hasOwnHead = isContentWord(getNextWord(tokens, index));
    // In "contract review and case management", "review" ends a compound and modifies nothing.
    if (!hasOwnHead && getPreviousWord(tokens, index) && matchesByTokenIndex[index - 1]) continue;
    const findMatches = hasOwnHead ? findSharedModifierMatches : findSharedHeadMatches;
    for (const match of findMatches({ root, modifierNode }, tokens, index)) {
      const overlapping = matchesByTokenIndex.slice(match.firstIndex, match.lastIndex + 1);
      if (overlapping.every(isReplaceable)) {
        matchesByTokenIndex.fill(match, match.firstIndex, match.lastIndex + 1);
      }
    }
  }
  return matchesByTokenIndex.filter((match, index) => match.firstIndex === index);
}
