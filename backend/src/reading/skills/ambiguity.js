// Decides whether an ambiguous term ("Go", "AR", "framing") names a skill where it stands.
import {
  hasDistinctiveCasing,
  hasDutyCue,
  hasProficiencyCue,
  hasUsageCue,
  isInLongerName,
  isSeason,
  isWordFragment,
} from "./contextCues.js";
import {
  countDomainSkills,
  countLinkedSkills,
  getDomain,
  isContradictedByProfile,
  isInMainDomain,
  isSupportedByProfile,
} from "./documentProfile.js";
import { sumSignals } from "./signals.js";
import { REDUNDANT_HEADS } from "./subjectWords.js";
import { isCompoundContinued, isEnumeratedPair, isWholeItem } from "./syntax.js";
import { isAbbreviation } from "./terms.js";
import { Casing } from "./tokens.js";

const MIN_SCORE = 2;

function isProperName(term) {
  const isNamedType = term.record.type === "tool" || term.record.type === "language";
  return isAbbreviation(term) || (isNamedType && term.tokens[0].casing !== Casing.LOWER);
}

function isSameKind(skill, otherSkill, taxonomy) {
  if (skill.type && skill.type === otherSkill.type) return true;
  return getDomain(skill, taxonomy) === getDomain(otherSkill, taxonomy);
}

/** The best neighbour in an enumeration scores 1 for being certain and 1 for being of one kind. */
function scoreNeighbours(skill, { neighbours, profile }) {
  const scores = neighbours.map(({ terms, isAmbiguous }) =>
    sumSignals([
      [!isAmbiguous, 1],
      [terms.some(({ record }) => isSameKind(skill, record, profile.taxonomy)), 1],
    ]),
  );
  return Math.max(0, ...scores);
}

function scoreProperName(term, match, { tokens, isList, profile }) {
  const { casing, text } = tokens[match.firstIndex];
  const isItem = isWholeItem(tokens, match);
  const isListItem = isList && isItem;
  const canBeNamePart = text.length === 1 || (!isList && !isAbbreviation(term));
  return sumSignals([
    [isListItem, 3],
    [hasProficiencyCue(tokens, match), 2],
    [hasUsageCue(tokens, match), 1],
    [!isListItem && hasDistinctiveCasing(tokens, match.firstIndex), 1],
    [isSupportedByProfile(profile, term.record), 1],
    [isContradictedByProfile(profile, term.record), isListItem ? -3 : -1],
    [casing === Casing.LOWER, isItem ? -1 : -2],
    [canBeNamePart && isInLongerName(tokens, match), -2],
  ]);
}

function scoreCommonNoun({ record }, match, { tokens, isList, isQualification, profile }) {
  // "Framing techniques" is still framing, whereas "framing nails" is not.
  const isModifier =
    isCompoundContinued(tokens, match.lastIndex) &&
    !REDUNDANT_HEADS.has(tokens[match.lastIndex + 1].key);
  return sumSignals([
    [isList, isWholeItem(tokens, match) ? 2 : 1],
    [match.lastIndex > match.firstIndex && isInMainDomain(profile, record), 1],
    [isQualification && !isModifier && isInMainDomain(profile, record), 1],
    [hasProficiencyCue(tokens, match), isModifier ? 1 : 2],
    [!isModifier && hasDutyCue(tokens, match), 1],
    [isSupportedByProfile(profile, record), 1],
    [isContradictedByProfile(profile, record), -2],
  ]);
}

/** Of the skills that share a term, selects the one closest to the document's line of work. */
function selectTerm(terms, profile) {
  const rateFit = ({ record }) =>
    countDomainSkills(profile, record) + 2 * countLinkedSkills(profile, record);
  const [best, ...others] = terms.toSorted((first, second) => rateFit(second) - rateFit(first));
  const isTied = others.some(
    (term) => term.record !== best.record && rateFit(term) === rateFit(best),
  );
  return isTied ? null : best;
}

function listNeighbours({ tokens, isList }, matches, index, { previousSegment, nextSegment }) {
  const [previous, match, next] = [matches[index - 1], matches[index], matches[index + 1]];
  return [
    previous && isEnumeratedPair(tokens, previous, match) && previous,
    next && isEnumeratedPair(tokens, match, next) && next,
    // A list may have one item a line.
    !previous && isList && previousSegment?.isList && previousSegment.termMatches.at(-1),
    !next && isList && nextSegment?.isList && nextSegment.termMatches[0],
  ].filter(Boolean);
}

function resolveMatch(match, context) {
  if (isWordFragment(context.tokens, match) || isSeason(context.tokens, match)) return match;
  const term = selectTerm(match.terms, context.profile);
  if (!term) return match;
  const scoreTerm = isProperName(term) ? scoreProperName : scoreCommonNoun;
  const score = scoreTerm(term, match, context) + scoreNeighbours(term.record, context);
  if (score < MIN_SCORE) return match;
  return { ...match, terms: [{ ...term, matchType: "ambiguous" }], isAmbiguous: false };
}

/**
 * Returns the `termMatches` of `segment` without the ambiguous ones that lack context.
 *
 * @param {{ profile, previousSegment, nextSegment }} documentContext
 */
export function resolveAmbiguousMatches(segment, documentContext) {
  const { tokens, isList, isQualification } = segment;
  const { profile } = documentContext;
  const matches = [...segment.termMatches];
  const indexes = [...matches.keys()].filter((index) => matches[index].isAmbiguous);
  // An accepted match is context for its neighbours, so the pass runs in both directions.
  for (const index of [...indexes, ...indexes.toReversed().slice(1)]) {
    if (!matches[index].isAmbiguous) continue;
    const neighbours = listNeighbours(segment, matches, index, documentContext);
    matches[index] = resolveMatch(matches[index], {
      tokens,
      isList,
      isQualification,
      neighbours,
      profile,
    });
  }
  return matches.filter((match) => !match.isAmbiguous);
}
