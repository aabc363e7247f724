import { findSkillByName } from "../../reading/skills/names.js";
import { tokenizeText } from "../../reading/skills/tokens.js";
import { createWordSet } from "../../reading/skills/wordSet.js";

// The reader's tokenizer is used, not PostgreSQL's, which reduces "C++" and "C#" to "c".
const MIN_PREFIX_LENGTH = 2;
const IGNORED_QUERY_WORDS = createWordSet("a an and course for in of on the to with");

const toSkillTerm = (skillId) => `skill:${skillId}`;
const quoteLexeme = (term) => `'${term.replace(/['\\]/g, "$&$&")}'`;

/** Lists the lexemes that find a listing: its title, provider, skills and credential. */
export function listSearchTerms(listing, provider, taxonomy) {
  const texts = [
    listing.title,
    provider.name,
    ...listing.skills.map((skillId) => taxonomy.skills.get(skillId).name),
    ...(taxonomy.certifications.get(listing.certification)?.aliases ?? []),
  ];
  const words = texts.flatMap(tokenizeText).flatMap(({ key, lower }) => [key, lower]);
  return [...new Set([...words, ...listing.skills.map(toSkillTerm)])];
}

/**
 * Builds the tsquery for a user's `text`. Every word must match, the last one as a prefix. A text
 * that names a skill matches that skill's courses, and no prefix: "java" is not "javascript".
 */
export function buildTextSearch(text, taxonomy) {
  const skill = findSkillByName(text, taxonomy);
  const allWords = tokenizeText(text);
  const significantWords = allWords.filter((word) => !IGNORED_QUERY_WORDS.has(word.key));
  const words = significantWords.length > 0 ? significantWords : allWords;

  const wordQueries = words.map(({ key, lower }, index) => {
    const isPrefix = !skill && index === words.length - 1 && lower.length >= MIN_PREFIX_LENGTH;
    return isPrefix ? `(${quoteLexeme(key)} | ${quoteLexeme(lower)}:*)` : quoteLexeme(key);
  });
  const alternatives = [wordQueries.join(" & "), skill && quoteLexeme(toSkillTerm(skill.id))];
  return { textQuery: alternatives.filter(Boolean).join(" | "), namedSkillId: skill?.id ?? null };
}
