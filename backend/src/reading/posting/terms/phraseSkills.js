// Skills of the taxonomy that only their place in a qualification reveals.
import { isSupportedByProfile } from "../../skills/documentProfile.js";
import { findSkillByName, normalizeSkillName } from "../../skills/names.js";
import { matchRole } from "../../skills/roles.js";
import { listVerbForms } from "../../skills/verbForms.js";
import { DETERMINERS } from "../../skills/vocabulary.js";
import { createWordSet } from "../../skills/wordSet.js";
import { compilePhrases, compileSuffixes } from "../phrases.js";
import { getTextBefore } from "../ranges.js";

const EVERYDAY_FIELDS = new Set(["general", "management"]);
const ROLE_CUE_BEFORE = compileSuffixes(`
  experience as, experience as a, experience as an, years as a, years as an, working as a,
  working as an, worked as a, worked as an, background as a, background as an`);
const ROLE_INTRODUCTIONS = createWordSet("as a an");
const STEM_LENGTH = 4;
const ABILITY_CUE = compilePhrases("ability to, able to");
/** Verbs that name a skill without an object. */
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
    findRoleSkill(phrase, text, profile.taxonomy) ??
    findVerbSkill(phrase, text, profile.taxonomy)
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

/** "Experience as a graphic designer" asks for the core skill that the role is named after. */
function findRoleSkill(phrase, text, taxonomy) {
  if (!ROLE_INTRODUCTIONS.has(phrase.previousWord)) return null;
  if (!ROLE_CUE_BEFORE.test(getTextBefore(text, phrase))) return null;
  const skill = taxonomy.skills.get(matchRole(phrase.name, taxonomy)?.coreSkills[0]);
  const sharesStem = ({ lower }) => skill.id.includes(lower.slice(0, STEM_LENGTH));
  return skill && phrase.words.some(sharesStem) ? skill : null;
}

/** "Ability to negotiate" asks for the skill that has the term "negotiating". */
function findVerbSkill(phrase, text, taxonomy) {
  const verb = phrase.words[0].lower;
  if (!SKILL_VERBS.has(verb) || !ABILITY_CUE.test(getTextBefore(text, phrase))) return null;
  return findSkillByName(
    listVerbForms(verb).find((form) => form.endsWith("ing")),
    taxonomy,
  );
}
