// Decides whether an ambiguous term ("Go", "AR", "framing") names a skill where it stands.
import {
  countDomainSkills,
  countLinkedSkills,
  getDomain,
  isSupportedByProfile,
} from "./documentProfile.js";
import {
  getNextWord,
  getPreviousWord,
  isContentWord,
  isEnumeratedPair,
  isInUpperCaseRun,
  isWholeItem,
} from "./syntax.js";
import { isAbbreviation } from "./terms.js";
import { Casing, Separator } from "./tokens.js";
import { createWordSet } from "./wordSet.js";

const MIN_SCORE = 2;

const PROFICIENCY_WORDS = createWordSet(`
  experience experienced proficiency proficient knowledge skill skilled expertise expert fluent
  fluency familiar familiarity background advanced intermediate basic native conversational strong
  certified certification understanding competent bilingual`);
const PRODUCT_NOUNS = createWordSet(`
  developer programmer programming language framework library script scripting software spreadsheet
  formula macro database user administrator code application app service suite dashboard report
  model api backend component speaker speaking`);
const USAGE_WORDS = createWordSet("in with using use used via including like utilizing");
const CUE_PREPOSITIONS = createWordSet("in with of");
const NAME_SUFFIXES = createWordSet("based speaking powered driven certified");
const YEAR = /^(?:19|20)\d\d$/;
const SEASONS = createWordSet("spring summer fall autumn winter");

function isProperName(term) {
  const isNamedType = term.record.type === "tool" || term.record.type === "language";
  return isAbbreviation(term) || (isNamedType && term.tokens[0].casing !== Casing.LOWER);
}

/** "C-level", "go-to", "R&D" */
function isWordFragment(tokens, { firstIndex, lastIndex }) {
  const nextToken = tokens[lastIndex + 1];
  if (tokens[firstIndex].separator === Separator.JOINED) return true;
  return nextToken?.separator === Separator.JOINED && !NAME_SUFFIXES.has(nextToken.key);
}

/** "Spring 2021" */
function isSeason(tokens, { lastIndex }) {
  return SEASONS.has(tokens[lastIndex].key) && YEAR.test(tokens[lastIndex + 1]?.key);
}

function isNamePart(token) {
  if (!isContentWord(token) || token.casing !== Casing.TITLE) return false;
  return !PROFICIENCY_WORDS.has(token.key) && !PRODUCT_NOUNS.has(token.key);
}

/** "Series C", "Epic Games" */
function isInLongerName(tokens, { firstIndex, lastIndex }) {
  const previousWord = getPreviousWord(tokens, firstIndex);
  if (isNamePart(previousWord) && previousWord.separator !== Separator.BREAK) return true;
  return isNamePart(getNextWord(tokens, lastIndex));
}

/** "Go experience", "advanced Excel", "knowledge of framing" */
function hasProficiencyCue(tokens, { firstIndex, lastIndex }) {
  const nextToken = tokens[lastIndex + 1];
  if (nextToken?.separator <= Separator.BRACKET && PROFICIENCY_WORDS.has(nextToken.key))
    return true;
  const previousWord = getPreviousWord(tokens, firstIndex);
  const cue = CUE_PREPOSITIONS.has(previousWord?.key) ? tokens[firstIndex - 2] : previousWord;
  return PROFICIENCY_WORDS.has(cue?.key);
}

/** "written in Go", "Swift developer" */
function hasUsageCue(tokens, { firstIndex, lastIndex }) {
  return (
    USAGE_WORDS.has(getPreviousWord(tokens, firstIndex)?.key) ||
    PRODUCT_NOUNS.has(getNextWord(tokens, lastIndex)?.key)
  );
}

function hasDistinctiveCasing(tokens, index) {
  const { casing, separator, text } = tokens[index];
  if (casing === Casing.LOWER || isInUpperCaseRun(tokens, index)) return false;
  return separator !== Separator.BREAK || (casing !== Casing.TITLE && text.length > 1);
}

function sumSignals(signals) {
  return signals.reduce((sum, [isPresent, weight]) => (isPresent ? sum + weight : sum), 0);
}

function scoreProperName(term, match, { tokens, isList, neighbours, profile }) {
  if (isWordFragment(tokens, match) || isSeason(tokens, match)) return 0;
  const isItem = isWholeItem(tokens, match);
  return sumSignals([
    [isList && isItem, 3],
    [neighbours.length > 0, 2],
    [hasProficiencyCue(tokens, match), 2],
    [hasUsageCue(tokens, match), 1],
    [hasDistinctiveCasing(tokens, match.firstIndex), 1],
    [isSupportedByProfile(profile, term.record), 1],
    [tokens[match.firstIndex].casing === Casing.LOWER, isItem ? -1 : -2],
    [!isList && !isAbbreviation(term) && isInLongerName(tokens, match), -2],
    [term.tokens[0].text.length === 1 && isInLongerName(tokens, match), -2],
  ]);
}

function scoreCommonNoun({ record }, match, { tokens, isList, neighbours, profile }) {
  if (isWordFragment(tokens, match)) return 0;
  const domain = getDomain(record, profile.taxonomy);
  return sumSignals([
    [isList && isWholeItem(tokens, match), 2],
    [neighbours.length > 0, 1],
    [neighbours.some((skill) => getDomain(skill, profile.taxonomy) === domain), 1],
    [hasProficiencyCue(tokens, match), 1],
    [isSupportedByProfile(profile, record), 1],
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

function listNeighbourSkills(tokens, matches, index) {
  const [previous, match, next] = [matches[index - 1], matches[index], matches[index + 1]];
  return [
    previous && isEnumeratedPair(tokens, previous, match) ? previous : null,
    next && isEnumeratedPair(tokens, match, next) ? next : null,
  ]
    .filter((neighbour) => neighbour && !neighbour.isAmbiguous)
    .map((neighbour) => neighbour.terms[0].record);
}

function resolveMatch(match, context) {
  const term = selectTerm(match.terms, context.profile);
  if (!term) return match;
  const scoreTerm = isProperName(term) ? scoreProperName : scoreCommonNoun;
  if (scoreTerm(term, match, context) < MIN_SCORE) return match;
  return { ...match, terms: [{ ...term, matchType: "ambiguous" }], isAmbiguous: false };
}

/** Returns the segment's `termMatches` without the ambiguous ones that lack context. */
export function resolveAmbiguousMatches({ tokens, termMatches, isList }, profile) {
  const matches = [...termMatches];
  const indexes = [...matches.keys()].filter((index) => matches[index].isAmbiguous);
  // An accepted match is context for its neighbours, so the pass runs in both directions.
  for (const index of [...indexes, ...indexes.toReversed().slice(1)]) {
    if (!matches[index].isAmbiguous) continue;
    const neighbours = listNeighbourSkills(tokens, matches, index);
    matches[index] = resolveMatch(matches[index], { tokens, isList, neighbours, profile });
  }
  return matches.filter((match) => !match.isAmbiguous);
}
