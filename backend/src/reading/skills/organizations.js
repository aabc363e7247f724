// Skill words inside the names of organisations: "Acme Accounting LLC", "clients such as Shopify".
import { getNextWord, getPreviousWord, isConjunction } from "./syntax.js";
import { Casing, Separator } from "./tokens.js";
import { createWordSet } from "./wordSet.js";

const NAME_SUFFIXES = createWordSet(`
  inc llc llp ltd corp corporation gmbh institute association society club university college
  academy foundation council`);
const NAME_PREFIXES = createWordSet(`
  department institute association society college school faculty ministry bureau board`);
const ORGANIZATION_NOUNS = createWordSet(`
  customers clients companies investors brands firms organizations organisations startups
  enterprises businesses leaders giants names`);
const EXAMPLE_CUES = createWordSet("like such as including include");
const ENDORSEMENT_VERBS = createWordSet(
  "backed trusted acquired funded founded owned used adopted",
);

/** Tests whether `span` is a capitalised part of an organisation's name. */
export function isInOrganizationName(tokens, { firstIndex, lastIndex }) {
  if (tokens[firstIndex].casing !== Casing.TITLE) return false;
  const nextWord = getNextWord(tokens, lastIndex);
  if (NAME_SUFFIXES.has(nextWord?.lower)) return nextWord.casing !== Casing.LOWER;
  const followsOf = getPreviousWord(tokens, firstIndex)?.lower === "of";
  return followsOf && NAME_PREFIXES.has(tokens[firstIndex - 2]?.lower);
}

function isListIntroduction(previousToken, token, nextToken) {
  // An adverb may stand in between: "used daily by".
  const verb = token.lower.endsWith("ly") ? previousToken : token;
  if (ENDORSEMENT_VERBS.has(verb?.lower)) return nextToken.lower === "by";
  return ORGANIZATION_NOUNS.has(token.lower) && EXAMPLE_CUES.has(nextToken.lower);
}

function isListContinuation(token) {
  if (!token || token.separator === Separator.BREAK) return false;
  return token.casing !== Casing.LOWER || isConjunction(token) || EXAMPLE_CUES.has(token.lower);
}

/** Returns the indexes of the tokens that enumerate organisations. */
export function findOrganizationListIndexes(tokens) {
  const indexes = new Set();
  for (let index = 0; index < tokens.length - 1; index += 1) {
    if (!isListIntroduction(tokens[index - 1], tokens[index], tokens[index + 1])) continue;
    do {
      index += 1;
      indexes.add(index);
    } while (isListContinuation(tokens[index + 1]));
  }
  return indexes;
}
