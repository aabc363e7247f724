import { memoizeIndex } from "./indexCache.js";
import { getEndOffset, isEnumeratedPair } from "./syntax.js";
import { buildTermTrie, findTermMatches, isAbbreviation } from "./terms.js";
import { Casing, tokenizeText } from "./tokens.js";
import { createWordSet } from "./wordSet.js";

const CREDENTIAL_WORDS = createWordSet(`
  certification certificate certified cert license licensed licensure credential designation
  registration registered accredited accreditation charter charterholder qualified card endorsement
  clearance`);
const MAX_CUE_DISTANCE = 4;

const getTermTrie = memoizeIndex((taxonomy) => buildTermTrie(taxonomy.certifications.values()));

function hasCredentialCue(tokens, { firstIndex, lastIndex }) {
  return tokens
    .slice(Math.max(0, firstIndex - MAX_CUE_DISTANCE), lastIndex + MAX_CUE_DISTANCE + 1)
    .some((token) => CREDENTIAL_WORDS.has(token.key));
}

function hasCredentialNeighbour(tokens, matches, index) {
  const [previous, match, next] = [matches[index - 1], matches[index], matches[index + 1]];
  if (previous && isEnumeratedPair(tokens, previous, match)) return true;
  return next !== undefined && isEnumeratedPair(tokens, match, next);
}

/**
 * Finds the taxonomy's certifications and licences in `text`.
 *
 * @param {{ isCredentialContext?: boolean }} [options] true if `text` is known to list credentials,
 *   so that an ambiguous term needs no word such as "certified" beside it
 * @returns {{ certificationId: string, start: number, end: number }[]}
 */
export function findCertificationMentions(text, taxonomy, { isCredentialContext = false } = {}) {
  const tokens = tokenizeText(text);
  return findTermMatches(getTermTrie(taxonomy), tokens)
    .filter((match, index, matches) => {
      if (!match.isAmbiguous) return true;
      const isUpperCase = tokens[match.firstIndex].casing === Casing.UPPER;
      if (isAbbreviation(match.terms[0]) && !isUpperCase) return false;
      return (
        isCredentialContext ||
        hasCredentialCue(tokens, match) ||
        hasCredentialNeighbour(tokens, matches, index)
      );
    })
    .map(({ terms, firstIndex, lastIndex }) => ({
      certificationId: terms[0].record.id,
      start: tokens[firstIndex].start,
      end: getEndOffset(text, tokens, { firstIndex, lastIndex }),
    }));
}
