import { findRegion } from "../regions.js";
import { findCertificationMentions } from "./certifications.js";
import { findSkillByName } from "./names.js";
import { matchRole } from "./roles.js";
import { isConjunction, isContentWord, isEnumeratedPair } from "./syntax.js";
import { Casing, Separator, tokenizeText } from "./tokens.js";
import { isDictionaryWord } from "./vocabulary.js";

const MAX_WORD_COUNT = 3;

function splitIntoItems(tokens) {
  const items = [];
  for (const [index, token] of tokens.entries()) {
    if (isConjunction(token)) continue;
    const item = items.at(-1);
    if (item?.lastIndex === index - 1 && token.separator <= Separator.SPACE) {
      Object.assign(item, { lastIndex: index, end: token.end });
    } else {
      items.push({ firstIndex: index, lastIndex: index, start: token.start, end: token.end });
    }
  }
  return items;
}

function isProductName(words) {
  return (
    words.length <= MAX_WORD_COUNT &&
    words.every((word) => isContentWord(word) && word.casing !== Casing.LOWER) &&
    words.some((word) => word.text.length > 2 && !isDictionaryWord(word.lower))
  );
}

/** Finds skill-like terms that the taxonomy lacks. */
export function findUnknownTerms({ text, isList }, mentions, taxonomy) {
  const toolMentions = mentions.filter(
    ({ skillId }) => taxonomy.skills.get(skillId).type === "tool",
  );
  if (!isList && toolMentions.length === 0) return [];
  const tokens = tokenizeText(text);
  const hasMention = (item, candidates) =>
    candidates.some(({ start, end }) => start < item.end && item.start < end);
  return splitIntoItems(tokens)
    .filter((item, index, items) => {
      if (hasMention(item, mentions) || text[item.end] === ":") return false;
      if (!isProductName(tokens.slice(item.firstIndex, item.lastIndex + 1))) return false;
      const previous = items[index - 1];
      return (
        isList ||
        (previous && hasMention(previous, toolMentions) && isEnumeratedPair(tokens, previous, item))
      );
    })
    .map(({ start, end }) => ({ name: text.slice(start, end), start, end }))
    .filter(
      ({ name }) =>
        !findSkillByName(name, taxonomy) &&
        !findRegion(name) &&
        !matchRole(name, taxonomy) &&
        findCertificationMentions(name, taxonomy, { isCredentialContext: true }).length === 0,
    );
}
