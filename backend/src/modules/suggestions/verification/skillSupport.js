import { MAX_SKILL_NAME_LENGTH } from "@stepwell/rules/limits.js";
import { stemmer } from "stemmer";
import { findDegrees } from "../../../reading/degrees.js";
import { findCertificationMentions } from "../../../reading/skills/certifications.js";
import { memoizeIndex } from "../../../reading/skills/indexCache.js";
import { findSkillMentions } from "../../../reading/skills/mentions.js";
import { findSkillByName, listTerms } from "../../../reading/skills/names.js";
import { findNegatedIndexes } from "../../../reading/skills/negation.js";
import { tokenizeText } from "../../../reading/skills/tokens.js";
import { isFunctionWord } from "../../../reading/skills/vocabulary.js";
import { findPhraseTokens, getTokenRange } from "./quotes.js";

// A word in the terms of more skills than this ("management", "data") points to none of them.
const MAX_SKILLS_PER_DISTINCTIVE_STEM = 25;
const MIN_SHARED_STEM_RATIO = 0.5;
const MAX_OWN_SKILL_WORD_COUNT = 4;
/** No paraphrase proves a product or a spoken language. */
const NAMED_SKILL_TYPES = new Set(["tool", "language"]);

function listStems(term) {
  const contentTokens = tokenizeText(term).filter((token) => !isFunctionWord(token.lower));
  return contentTokens.map((token) => stemmer(token.key));
}

const getSkillCountsByStem = memoizeIndex((taxonomy) => {
  const counts = new Map();
  for (const skill of taxonomy.skills.values()) {
    for (const stem of new Set([...listTerms(skill), ...skill.phrases].flatMap(listStems))) {
      counts.set(stem, (counts.get(stem) ?? 0) + 1);
    }
  }
  return counts;
});

/** An ambiguous name ("Go", "Excel") counts only in the product's own spelling. */
function findNamingTokens(tokens, skill) {
  const matches = listTerms(skill).map((term) => {
    const termTokens = findPhraseTokens(tokens, term);
    const isSpelledAlike = termTokens?.every((token) => term.includes(token.text));
    return isSpelledAlike || !skill.ambiguous.includes(term) ? termTokens : null;
  });
  return matches.find(Boolean);
}

/** A quote describes a practice if it has all of a term's stems, or half with a distinctive one. */
function findDescribingTokens(tokens, skill, taxonomy) {
  const skillCounts = getSkillCountsByStem(taxonomy);
  const isDistinctive = (stem) => skillCounts.get(stem) <= MAX_SKILLS_PER_DISTINCTIVE_STEM;
  const quoteStems = tokens.map((token) => stemmer(token.key));
  const isQuoted = (stem) => quoteStems.includes(stem);
  const isPartlyQuoted = (stems) =>
    stems.filter(isQuoted).length >= stems.length * MIN_SHARED_STEM_RATIO &&
    stems.filter(isQuoted).some(isDistinctive);

  const termStems = listTerms(skill).map(listStems);
  const supportedStems =
    [...termStems, ...skill.phrases.map(listStems)].find(
      (stems) => stems.length > 0 && stems.every(isQuoted),
    ) ?? termStems.find(isPartlyQuoted);
  return (
    supportedStems && tokens.filter((_token, index) => supportedStems.includes(quoteStems[index]))
  );
}

function resolveSkill(name, taxonomy) {
  const [[mention]] = findSkillMentions([{ text: name, isList: true }], taxonomy);
  return findSkillByName(name, taxonomy) ?? taxonomy.skills.get(mention?.skillId);
}

function isPlausibleOwnSkill(name, taxonomy) {
  return (
    name.length <= MAX_SKILL_NAME_LENGTH &&
    tokenizeText(name).length <= MAX_OWN_SKILL_WORD_COUNT &&
    listStems(name).some((stem) => /\p{L}/u.test(stem)) &&
    findDegrees(name).length === 0 &&
    findCertificationMentions(name, taxonomy).length === 0
  );
}

function findSupportingTokens(tokens, { name, skill }, taxonomy) {
  if (!skill) return isPlausibleOwnSkill(name, taxonomy) ? findPhraseTokens(tokens, name) : null;
  if (skill.type === "quality") return null;
  return NAMED_SKILL_TYPES.has(skill.type)
    ? findNamingTokens(tokens, skill)
    : findDescribingTokens(tokens, skill, taxonomy);
}

/**
 * Checks that a quote supports the skill that the model called `name`. Negated words don't count.
 *
 * @param location the result of `locateQuote`
 * @returns `{ skillId, name, range }` or null; `skillId` is null for a term that the taxonomy lacks
 */
export function findSupportedSkill(name, { tokens, quoteTokens }, taxonomy) {
  const negatedTokens = new Set([...findNegatedIndexes(tokens)].map((index) => tokens[index]));
  const affirmedTokens = quoteTokens.filter((token) => !negatedTokens.has(token));
  const skill = resolveSkill(name, taxonomy);
  const supportingTokens = findSupportingTokens(affirmedTokens, { name, skill }, taxonomy);
  if (!supportingTokens) return null;
  return {
    skillId: skill?.id ?? null,
    name: skill?.name ?? name.trim(),
    range: getTokenRange(supportingTokens),
  };
}
