import { resolveAmbiguousMatches } from "./ambiguity.js";
import { addCoordinatedMatches } from "./coordination.js";
import { buildDocumentProfile } from "./documentProfile.js";
import { memoizeIndex } from "./indexCache.js";
import { findNegatedIndexes } from "./negation.js";
import { findOrganizationListIndexes, isInOrganizationName } from "./organizations.js";
import { buildPhraseIndex, findPhraseMatches } from "./phrases.js";
import { getEndOffset, hasOverlap, mapTokensToSpans } from "./syntax.js";
import { buildTermTrie, findTermMatches } from "./terms.js";
import { tokenizeText } from "./tokens.js";

const getTermTrie = memoizeIndex((taxonomy) => buildTermTrie(taxonomy.skills.values()));
const getPhraseIndex = memoizeIndex((taxonomy) => buildPhraseIndex(taxonomy.skills.values()));

function removeOrganizations(tokens, matches) {
  if (matches.length === 0) return matches;
  const listIndexes = findOrganizationListIndexes(tokens);
  return matches.filter(
    (match) => !listIndexes.has(match.firstIndex) && !isInOrganizationName(tokens, match),
  );
}

function findCandidates({ text, isList = false, isQualification = false }, taxonomy) {
  const tokens = tokenizeText(text);
  const termTrie = getTermTrie(taxonomy);
  const termMatches = addCoordinatedMatches(termTrie, tokens, findTermMatches(termTrie, tokens));
  return {
    text,
    tokens,
    isList,
    isQualification,
    termMatches: removeOrganizations(tokens, termMatches),
    phraseMatches: findPhraseMatches(getPhraseIndex(taxonomy), tokens),
  };
}

function collectCertainSkills(segmentCandidates, contextSkills) {
  const skills = new Set(contextSkills);
  for (const { termMatches, phraseMatches } of segmentCandidates) {
    for (const match of [...termMatches, ...phraseMatches]) {
      if (!match.isAmbiguous) skills.add(match.terms[0].record);
    }
  }
  return skills;
}

/** Sorts `matches` by position, and keeps one of any that overlap and name the same skill. */
function deduplicateMatches(matches) {
  const lastMatchBySkill = new Map();
  return matches
    .sort((first, second) => first.firstIndex - second.firstIndex)
    .filter((match) => {
      const lastMatch = lastMatchBySkill.get(match.terms[0].record);
      lastMatchBySkill.set(match.terms[0].record, match);
      return !lastMatch || !hasOverlap(lastMatch, match);
    });
}

/** "Operate office machines" is not "operate machines". */
function hasOfficeObject({ terms, lastIndex }, termsByTokenIndex) {
  const objectTerm = termsByTokenIndex[lastIndex];
  if (!objectTerm || objectTerm.firstIndex === lastIndex) return false;
  const { type, field } = objectTerm.terms[0].record;
  return type === "tool" && field === "administration" && field !== terms[0].record.field;
}

/** Tests whether the verb or the object of `phrase` belongs to a term, or a term repeats it. */
function conflictsWithTerm(phrase, termsByTokenIndex) {
  const { terms, firstIndex, lastIndex } = phrase;
  const verbTerm = termsByTokenIndex[firstIndex];
  if (verbTerm && verbTerm.lastIndex > verbTerm.firstIndex) return true;
  if (hasOfficeObject(phrase, termsByTokenIndex)) return true;
  return termsByTokenIndex
    .slice(firstIndex, lastIndex + 1)
    .some((match) => match.lastIndex > lastIndex || match.terms[0].record === terms[0].record);
}

function mergeMatches(tokens, termMatches, phraseMatches) {
  if (phraseMatches.length === 0) return termMatches;
  const termsByTokenIndex = mapTokensToSpans(tokens, termMatches);
  const phrases = phraseMatches.filter((phrase) => !conflictsWithTerm(phrase, termsByTokenIndex));
  return deduplicateMatches([...termMatches, ...phrases]);
}

function resolveMentions(candidates, context) {
  const { text, tokens, termMatches, phraseMatches } = candidates;
  if (termMatches.length + phraseMatches.length === 0) return [];
  const matches = mergeMatches(tokens, resolveAmbiguousMatches(candidates, context), phraseMatches);
  const negatedIndexes = findNegatedIndexes(tokens);
  return matches.map((match) => ({
    skillId: match.terms[0].record.id,
    start: tokens[match.firstIndex].start,
    end: getEndOffset(text, tokens, match),
    matchType: match.terms[0].matchType,
    isNegated: negatedIndexes.has(match.firstIndex) || negatedIndexes.has(match.lastIndex),
  }));
}

/**
 * Finds the taxonomy's skills and personal qualities in a document.
 *
 * @param {{ text: string, isList?: boolean, isQualification?: boolean }[]} segments the whole
 *   document, since all of it is context for an ambiguous term. `isList` marks a segment of a
 *   skills list, and `isQualification` one in which a posting states what it asks for.
 * @param {object[]} [contextSkills] skill records that show the document's line of work although
 *   it may not name them, such as those of its job title
 * @returns {{ skillId, start, end, matchType, isNegated }[][]} for each segment, its mentions by
 *   `start`. `matchType` is "name", "alias", "phrase" or "ambiguous". Only a phrase can overlap
 *   another mention.
 */
export function findSkillMentions(segments, taxonomy, contextSkills = []) {
  const segmentCandidates = segments.map((segment) => findCandidates(segment, taxonomy));
  const profile = buildDocumentProfile(
    collectCertainSkills(segmentCandidates, contextSkills),
    taxonomy,
  );
  return segmentCandidates.map((candidates, index) =>
    resolveMentions(candidates, {
      profile,
      previousSegment: segmentCandidates[index - 1],
      nextSegment: segmentCandidates[index + 1],
    }),
  );
}
