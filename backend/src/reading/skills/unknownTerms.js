import { findCertificationMentions } from "./certifications.js";
import { listEnumerationItems } from "./enumerations.js";
import { findSkillByName } from "./names.js";
import { findNegatedIndexes } from "./negation.js";
import { findOrganizationListIndexes } from "./organizations.js";
import { matchRole } from "./roles.js";
import { isEnumeratedPair, listIndexes } from "./syntax.js";
import { tagTokens } from "./tagger/skillSpans.js";
import {
  isActivityName,
  isProductName,
  isSkillNounPhrase,
  isWellFormedName,
} from "./termShapes.js";
import { Casing, tokenizeText } from "./tokens.js";

// How sure the span tagger must be of a candidate, by how much other evidence there is.
const MIN_PROBABILITY = { strongEvidence: 0, someEvidence: 0.35, weakEvidence: 0.7 };
const MAX_SHORT_LIST_LENGTH = 20;
/** "Clients include:", "Industries served:" */
const NON_SKILL_LABEL =
  /\b(?:clients|customers|employers|industries|memberships|partners)\b[^:,]{0,30}:/i;

/** Lists the known skills that stand directly before and after the item at `index`. */
function listAdjacentSkills(items, index, { tokens, taxonomy }) {
  const [previous, item, next] = [items[index - 1], items[index], items[index + 1]];
  return [
    previous &&
      isEnumeratedPair(tokens, previous, item) &&
      previous.mentions.find(({ end }) => end === previous.end),
    next &&
      isEnumeratedPair(tokens, item, next) &&
      next.mentions.find(({ start }) => start === next.start),
  ]
    .filter((mention) => mention && mention.matchType !== "phrase")
    .map((mention) => taxonomy.skills.get(mention.skillId))
    .filter((skill) => skill.type !== "quality");
}

/** "QuoteWerks", "Sage200" */
function hasProductCasing(text, { start, end }) {
  return /[a-z][A-Z\d]/.test(text.slice(start, end));
}

/** "(CTMS)" after its long form */
function isBracketedAbbreviation(text, { start, end }, words) {
  return text[start - 1] === "(" && text[end] === ")" && words[0].casing === Casing.UPPER;
}

/** Returns the tagger probability that the item at `index` needs, or null if it is no candidate. */
function getMinProbability(items, index, context) {
  const { text, isList, tokens, taxonomy } = context;
  const item = items[index];
  if (item.mentions.length > 0 || text[item.end] === ":") return null;
  const adjacentSkills = listAdjacentSkills(items, index, context);
  if (!isList && adjacentSkills.length === 0) return null;
  // In a long run of keywords, an item far from any known skill is mostly a stray word.
  if (
    items.length > MAX_SHORT_LIST_LENGTH &&
    adjacentSkills.length === 0 &&
    !hasProductCasing(text, item)
  )
    return null;
  const words = tokens.slice(item.firstIndex, item.lastIndex + 1);
  const name = text.slice(item.start, item.end);
  if (!isWellFormedName(name, words) || isBracketedAbbreviation(text, item, words)) return null;

  const toolCount = adjacentSkills.filter((skill) => skill.type === "tool").length;
  if (isProductName(words, toolCount, taxonomy)) {
    if (isList) return MIN_PROBABILITY.strongEvidence;
    return toolCount > 0 ? MIN_PROBABILITY.someEvidence : null;
  }
  if (!isSkillNounPhrase(words, taxonomy)) return null;
  if (!isList) return isActivityName(words) ? MIN_PROBABILITY.weakEvidence : null;
  const isCapitalized = words[0].casing !== Casing.LOWER;
  return isCapitalized ? MIN_PROBABILITY.strongEvidence : MIN_PROBABILITY.someEvidence;
}

/** A known skill here is one that the matcher has rejected in this context. */
function isKnownName(name, taxonomy) {
  return Boolean(
    findSkillByName(name, taxonomy) ??
    matchRole(name, taxonomy) ??
    findCertificationMentions(name, taxonomy, { isCredentialContext: true })[0],
  );
}

function findCandidates(context) {
  const { text, tokens, mentions, taxonomy } = context;
  return listEnumerationItems(tokens, mentions).flatMap((item, index, items) => {
    const minProbability = getMinProbability(items, index, context);
    const name = text.slice(item.start, item.end);
    if (minProbability === null || isKnownName(name, taxonomy)) return [];
    return { ...item, name, minProbability };
  });
}

/**
 * Finds skill-like terms that the taxonomy lacks: items of a skills list, and items enumerated
 * beside a known skill in prose, where the span tagger must agree.
 *
 * @param {{ text: string, isList?: boolean }} segment
 * @param mentions the segment's result from `findSkillMentions`
 * @returns {{ name: string, start: number, end: number }[]}
 */
export function findUnknownTerms({ text, isList = false }, mentions, taxonomy) {
  if (!isList && mentions.length === 0) return [];
  if (NON_SKILL_LABEL.test(text)) return [];
  const tokens = tokenizeText(text);
  const candidates = findCandidates({ text, isList, tokens, mentions, taxonomy });
  if (candidates.length === 0) return [];

  const negatedIndexes = findNegatedIndexes(tokens);
  const organizationIndexes = findOrganizationListIndexes(tokens);
  const needsTagger = candidates.some(({ minProbability }) => minProbability > 0);
  const tags = needsTagger ? tagTokens(tokens, mentions, taxonomy) : null;
  const isConfirmed = (candidate) =>
    !tags || listIndexes(candidate).every((index) => tags[index].skill >= candidate.minProbability);
  return candidates
    .filter(
      ({ firstIndex }) => !negatedIndexes.has(firstIndex) && !organizationIndexes.has(firstIndex),
    )
    .filter(isConfirmed)
    .map(({ name, start, end }) => ({ name, start, end }));
}
