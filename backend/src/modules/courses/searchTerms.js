import { findSkillByName } from "../../reading/skills/names.js";
import { matchRole } from "../../reading/skills/roles.js";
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

/** "nurse" and "project manager" name a role; "python developer" says more than its role does. */
function listRoleSkillIds(text, taxonomy) {
  const role = matchRole(text, taxonomy);
  if (!role) return [];
  const roleKeys = tokenizeText(role.name).map(({ key }) => key);
  const words = tokenizeText(text);
  return words.length === 1 || words.every(({ key }) => roleKeys.includes(key))
    ? role.coreSkills
    : [];
}

/**
 * Builds the tsquery for a user's `text`. Every word must match, the last one as a prefix. A text
 * that names a skill matches that skill's courses, and no prefix: "java" is not "javascript".
 * One that names a role also matches the courses of its core skills.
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
  const skillIds = skill ? [skill.id] : listRoleSkillIds(text, taxonomy);
  const alternatives = [wordQueries.join(" & "), ...skillIds.map(toSkillTerm).map(quoteLexeme)];
  return { textQuery: alternatives.filter(Boolean).join(" | "), namedSkillId: skillIds[0] ?? null };
}
