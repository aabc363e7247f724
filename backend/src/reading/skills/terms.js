// Contiguous matching of names and aliases, shared by skills and certifications.
import { listTerms, normalizeSkillName } from "./names.js";
import { isInUpperCaseRun, isPlural } from "./syntax.js";
import { Casing, Separator, tokenizeText } from "./tokens.js";
import { createTrieNode, findLongestPath, insertPath, insertValue } from "./trie.js";
import { isCommonWord, isDictionaryWord, isFunctionWord } from "./vocabulary.js";
import { createWordSet } from "./wordSet.js";

const MAX_SHORT_ABBREVIATION_LENGTH = 2;
const MIN_COMPOUND_LENGTH = 5;
const MIN_WORD_PART_LENGTH = 4;
/** Split off, these start an ordinary phrase: "clean rooms", "work over". */
const UNSPLIT_WORD_STARTS = createWordSet(
  "back blue build clean false floor form lake prep rate server step switch work",
);
const ADJECTIVE_ENDING = /(?:cial|tional|tural|ntal|legal)$/;
const ACTION_NOUN_ENDING = /(?:tion|sion|ment|ance|ysis)$/;

/** "front end" -> "frontend", "Node.js" -> "nodejs" */
function buildClosedCompound(tokens) {
  if (tokens.length !== 2) return null;
  const key = tokens[0].lower + tokens[1].key;
  return key.length >= MIN_COMPOUND_LENGTH && !isCommonWord(key) ? [{ key }] : null;
}

/** "QuickBooks" -> "quick books", but not "InDesign" -> "in design" */
function buildOpenCompound(tokens) {
  if (tokens.length !== 1 || tokens[0].casing !== Casing.MIXED) return null;
  const parts = tokenizeText(tokens[0].text.replace(/(?<=[a-z]{3})(?=[A-Z][a-z]{3})/, " "));
  return parts.length === 2 ? parts : null;
}

/** "troubleshooting" -> "trouble shooting" */
function buildSplitWord(tokens, record) {
  if (tokens.length !== 1 || record.type) return null;
  const [{ lower, key }] = tokens;
  for (let index = MIN_WORD_PART_LENGTH; index <= key.length - MIN_WORD_PART_LENGTH; index += 1) {
    const parts = [lower.slice(0, index), lower.slice(index)];
    if (parts.every(isCommonWord) && !UNSPLIT_WORD_STARTS.has(parts[0])) {
      return tokenizeText(parts.join(" "));
    }
  }
  return null;
}

/** "medication administration" -> "administration of medications", but no "statement of financial" */
function buildInversion(tokens) {
  if (tokens.length !== 2 || !ACTION_NOUN_ENDING.test(tokens[1].key)) return null;
  if (ADJECTIVE_ENDING.test(tokens[0].key)) return null;
  return [{ key: tokens[1].key }, { key: "of" }, { key: tokens[0].key }];
}

const VARIANT_BUILDERS = [buildClosedCompound, buildOpenCompound, buildSplitWord, buildInversion];

function createTerms(record) {
  const ambiguousKeys = record.ambiguous.map(normalizeSkillName);
  return listTerms(record).map((text) => ({
    record,
    tokens: tokenizeText(text),
    matchType: text === record.name ? "name" : "alias",
    isAmbiguous: ambiguousKeys.length > 0 && ambiguousKeys.includes(normalizeSkillName(text)),
  }));
}

/** Builds a trie of the names and aliases of `records`, and of their regular variants. */
export function buildTermTrie(records) {
  const root = createTrieNode();
  const terms = [...records].flatMap(createTerms);
  for (const term of terms) insertValue(root, term.tokens, term);
  for (const term of terms.filter(({ isAmbiguous }) => !isAmbiguous)) {
    for (const buildVariant of VARIANT_BUILDERS) {
      const variant = buildVariant(term.tokens, term.record);
      // A variant never displaces a term that is written in the taxonomy.
      if (variant) insertPath(root, variant).values ??= [term];
    }
  }
  return root;
}

export function isAbbreviation(term) {
  return term.tokens.length === 1 && term.tokens[0].casing === Casing.UPPER;
}

/** Tests a one-word term for the differences in spelling that the token key hides. */
function isSpellingCompatible(term, token) {
  const [termToken] = term.tokens;
  if (term.tokens.length > 1 || token.text === termToken.text) return true;
  if (isAbbreviation(term)) {
    if (token.casing === Casing.UPPER) return true;
    return token.lower === termToken.lower && (token.text.length === 1 || !isCommonWord(token.key));
  }
  const isNumberSignificant = term.isAmbiguous || term.record.type === "language";
  return !isNumberSignificant || isPlural(token) === isPlural(termToken);
}

/** Tests whether a one-word term, as it is written here, can be read as something else. */
function isSpellingAmbiguous(term, tokens, index) {
  const { casing, lower } = tokens[index];
  if (!isAbbreviation(term)) return false;
  if (casing === Casing.UPPER) return isCommonWord(lower) && isInUpperCaseRun(tokens, index);
  return lower.length <= MAX_SHORT_ABBREVIATION_LENGTH || isDictionaryWord(lower);
}

/** Matches "trouble-shooting" to "troubleshooting". */
function findHyphenatedPath(root, tokens, index) {
  const nextToken = tokens[index + 1];
  if (nextToken?.separator !== Separator.JOINED || isFunctionWord(nextToken.lower)) return null;
  const key = tokens[index].lower + nextToken.key;
  const values = key.length >= MIN_COMPOUND_LENGTH && root.children?.get(key)?.values;
  return values ? { values, firstIndex: index, lastIndex: index + 1 } : null;
}

/** "IT support" is not "it supports", and "ClearCase" is not "clear case". */
function isCasingCompatible(term, tokens, { firstIndex }) {
  if (term.tokens.length === 1) {
    const isHyphenated = tokens[firstIndex + 1].separator === Separator.JOINED;
    return isHyphenated || !term.record.type || tokens[firstIndex].casing !== Casing.LOWER;
  }
  return term.tokens.every(
    ({ casing, lower }, offset) =>
      casing !== Casing.UPPER ||
      tokens[firstIndex + offset]?.casing === Casing.UPPER ||
      lower.length === 1 ||
      !isFunctionWord(lower),
  );
}

/** "edge AI" in "cutting-edge AI" */
function startsInsideCompound(tokens, { firstIndex, lastIndex }) {
  const { separator, casing } = tokens[firstIndex];
  if (lastIndex === firstIndex || separator !== Separator.JOINED) return false;
  return casing === Casing.LOWER && tokens[firstIndex + 1].separator === Separator.SPACE;
}

function findMatchAt(root, tokens, firstIndex) {
  let path = findLongestPath(root, tokens, firstIndex);
  if (!(path?.lastIndex > firstIndex)) path = findHyphenatedPath(root, tokens, firstIndex) ?? path;
  if (!path || startsInsideCompound(tokens, path)) return null;
  const isOneWord = path.lastIndex === firstIndex;
  const terms = path.values.filter((term) =>
    isOneWord
      ? isSpellingCompatible(term, tokens[firstIndex])
      : isCasingCompatible(term, tokens, path),
  );
  if (terms.length === 0) return null;
  const isAmbiguous = terms.every(
    (term) => term.isAmbiguous || (isOneWord && isSpellingAmbiguous(term, tokens, firstIndex)),
  );
  return { terms, firstIndex, lastIndex: path.lastIndex, isAmbiguous };
}

/**
 * Finds the leftmost-longest, non-overlapping terms of the trie `root` in `tokens`.
 *
 * @returns {{ terms, firstIndex, lastIndex, isAmbiguous }[]} `terms` holds every possible reading
 */
export function findTermMatches(root, tokens) {
  const matches = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const match = findMatchAt(root, tokens, index);
    if (!match) continue;
    matches.push(match);
    index = match.lastIndex;
  }
  return matches;
}
