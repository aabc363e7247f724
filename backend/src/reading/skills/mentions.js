import { resolveAmbiguousMatches } from "./ambiguity.js";
import { addCoordinatedMatches } from "./coordination.js";
import { buildDocumentProfile } from "./documentProfile.js";
import { memoizeIndex } from "./indexCache.js";
import { findNegatedSpans } from "./negation.js";
import { buildPhraseIndex, findPhraseMatches } from "./phrases.js";
import { hasOverlap } from "./syntax.js";
import { buildTermTrie, findTermMatches } from "./terms.js";
import { tokenizeText } from "./tokens.js";

const getTermTrie = memoizeIndex((taxonomy) => buildTermTrie(taxonomy.skills.values()));
const getPhraseIndex = memoizeIndex((taxonomy) => buildPhraseIndex(taxonomy.skills.values()));

function findCandidates({ text, isList = false }, taxonomy) {
  const tokens = tokenizeText(text);
  const termTrie = getTermTrie(taxonomy);
  return {
    tokens,
    isList,
    termMatches: addCoordinatedMatches(termTrie, tokens, findTermMatches(termTrie, tokens)),
    phraseMatches: findPhraseMatches(getPhraseIndex(taxonomy), tokens),
  };
}

function collectCertainSkills(segmentCandidates) {
  const skills = new Set();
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

/** Drops each phrase that contains a name or alias of its own skill, which is the surer match. */
function mergeMatches(termMatches, phraseMatches) {
  if (phraseMatches.length === 0) return termMatches;
  const skillsByTokenIndex = [];
  for (const match of termMatches) skillsByTokenIndex[match.lastIndex] = match.terms[0].record;
  const distinctPhrases = phraseMatches.filter(
    ({ terms, firstIndex, lastIndex }) =>
      !skillsByTokenIndex.slice(firstIndex, lastIndex + 1).includes(terms[0].record),
  );
  return deduplicateMatches([...termMatches, ...distinctPhrases]);
}

function resolveMentions(candidates, profile) {
  const { tokens, phraseMatches } = candidates;
  const matches = mergeMatches(resolveAmbiguousMatches(candidates, profile), phraseMatches);
  const negatedSpans = matches.length > 0 ? findNegatedSpans(tokens) : [];
  return matches.map((match) => ({
    skillId: match.terms[0].record.id,
    start: tokens[match.firstIndex].start,
    end: tokens[match.lastIndex].end,
    matchType: match.terms[0].matchType,
    isNegated: negatedSpans.some((span) => hasOverlap(span, match)),
  }));
}

/**
 * Finds the taxonomy's skills and personal qualities in a document.
 *
 * @param {{ text: string, isList?: boolean }[]} segments the whole document, since all of it is
 *   context for an ambiguous term; `isList` marks a segment of a skills list
 * @returns {{ skillId, start, end, matchType, isNegated }[][]} for each segment, its mentions by
 *   `start`. `matchType` is "name", "alias", "phrase" or "ambiguous". Only a phrase can overlap
 *   another mention.
 */
export function findSkillMentions(segments, taxonomy) {
  const segmentCandidates = segments.map((segment) => findCandidates(segment, taxonomy));
  const profile = buildDocumentProfile(collectCertainSkills(segmentCandidates), taxonomy);
  return segmentCandidates.map((candidates) => resolveMentions(candidates, profile));
}
