// Skills of the taxonomy that only their place in a qualification reveals.
import { isSupportedByProfile } from "../../skills/documentProfile.js";
import { findSkillByName, normalizeSkillName } from "../../skills/names.js";
import { matchRole } from "../../skills/roles.js";
import { getPreviousWord, isConjunction } from "../../skills/syntax.js";
import { listVerbForms } from "../../skills/verbForms.js";
import { DETERMINERS } from "../../skills/vocabulary.js";
import { createWordSet } from "../../skills/wordSet.js";
import { compilePhrases, compileSuffixes } from "../../phrasePatterns.js";
import { getTextBefore } from "../../ranges.js";
import { findShortenedSkill } from "./shortenedSkills.js";

export const EVERYDAY_FIELDS = new Set(["general", "management"]);
const ROLE_CUE_BEFORE = compileSuffixes(`
  experience as, experience as a, experience as an, years as a, years as an, working as a,
  working as an, worked as a, worked as an, background as a, background as an`);
const ROLE_INTRODUCTIONS = createWordSet("as a an");
const STEM_LENGTH = 4;
/** Words too broad to be aliases, which name a skill when "experience" alone follows. */
const SKILL_IDS_BY_EXPERIENCE_KIND = new Map([
  ["management", "people-management"],
  ["training", "staff-training"],
]);
const ABILITY_CUE = compilePhrases("ability to, able to");
/** Verbs that name a skill whatever their object. */
const SKILL_VERBS = createWordSet(`
  braze coach delegate mentor negotiate proofread prospect solder troubleshoot upsell weld`);

/**
 * The skill that `phrase` asks for although the matcher passed over it, or null.
 *
 * @param phrase one of `findAskedPhrases` for the statement with `text`
 */
export function findPhraseSkill(phrase, text, profile) {
  return (
    findSettledSkill(phrase, profile) ??
    findExperienceSkill(phrase, profile.taxonomy) ??
    findRoleSkill(phrase, text, profile.taxonomy) ??
    findShortenedSkill(phrase, profile.taxonomy)
  );
}

// A product or an alias can be another field's: a therapist's "DBT", an engineer's "telemetry".
function findSettledSkill({ name, cue, siblings, previousWord, firstIndex }, profile) {
  if (previousWord === "to" || (!cue && DETERMINERS.has(previousWord))) return null;
  const skill = findSkillByName(name, profile.taxonomy);
  if (!skill) return null;
  const isProperName = skill.type === "language" || skill.type === "tool";
  const hasSiblingOfType = siblings.some((sibling) => sibling.skill.type === skill.type);
  if (isProperName && !/\p{Lu}/u.test(name) && !(cue && hasSiblingOfType)) return null;
  const isListed = cue !== null || (firstIndex === 0 && skill.type !== "tool");
  // Outside a list these are everyday words: "in writing", "with leadership".
  if (!isListed && EVERYDAY_FIELDS.has(skill.field)) return null;
  const isOwnName = normalizeSkillName(name) === normalizeSkillName(skill.name);
  const signals = [
    isListed,
    isOwnName && skill.type !== "tool",
    isSupportedByProfile(profile, skill),
  ];
  return signals.filter(Boolean).length >= 2 ? skill : null;
}

function findExperienceSkill({ name, nextWord }, taxonomy) {
  if (nextWord !== "experience") return null;
  return taxonomy.skills.get(SKILL_IDS_BY_EXPERIENCE_KIND.get(name.toLowerCase()));
}

/** "Experience as a graphic designer" asks for the core skill that the role is named after. */
function findRoleSkill(phrase, text, taxonomy) {
  if (!ROLE_INTRODUCTIONS.has(phrase.previousWord)) return null;
  if (!ROLE_CUE_BEFORE.test(getTextBefore(text, phrase))) return null;
  const skill = taxonomy.skills.get(matchRole(phrase.name, taxonomy)?.coreSkills[0]);
  const sharesStem = ({ lower }) => skill.id.includes(lower.slice(0, STEM_LENGTH));
  return skill && phrase.words.some(sharesStem) ? skill : null;
}

/**
 * "Ability to negotiate prices" asks for the skill that has the term "negotiating".
 *
 * @returns {{ skill, start, end }[]} each skill with the offsets of its verb in `text`
 */
export function findVerbSkills(text, tokens, taxonomy) {
  const cueStart = text.search(ABILITY_CUE);
  if (cueStart < 0) return [];
  return tokens.flatMap(({ lower, start, end }, index) => {
    const previousWord = getPreviousWord(tokens, index);
    const isInfinitive =
      !previousWord || /^to$|ly$/.test(previousWord.lower) || isConjunction(previousWord);
    // It may be written as two words: "trouble shoot".
    const verb = [lower, lower + tokens[index + 1]?.lower].find((word) => SKILL_VERBS.has(word));
    if (!verb || !isInfinitive || start < cueStart) return [];
    const gerund = listVerbForms(verb).find((form) => form.endsWith("ing"));
    const skill = findSkillByName(gerund, taxonomy);
    return skill ? { skill, start, end: verb === lower ? end : tokens[index + 1].end } : [];
  });
}
