import { memoizeIndex } from "./indexCache.js";
import { tokenizeText } from "./tokens.js";

/** Returns the key under which two spellings of one name are equal. */
export function normalizeSkillName(text) {
  return tokenizeText(text)
    .map((token) => token.key)
    .join(" ");
}

/** Capitalises the first word of `name`, unless it has capitals of its own, as "iOS" does. */
export function capitalizeName(name) {
  return name.replace(/^\p{Ll}(?!\p{L}*\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** Returns the name and aliases of a skill, certification or role. */
export function listTerms(record) {
  return [record.name, ...record.aliases];
}

const getSkillsByTerm = memoizeIndex((taxonomy) => {
  const skills = [...taxonomy.skills.values()];
  const aliasEntries = skills.flatMap((skill) =>
    skill.aliases.map((alias) => [normalizeSkillName(alias), skill]),
  );
  const nameEntries = skills.map((skill) => [normalizeSkillName(skill.name), skill]);
  // Names come last so that they overwrite another skill's equal alias.
  return new Map([...aliasEntries, ...nameEntries]);
});

/** Returns the skill whose name or alias is the whole of `text`, or null. */
export function findSkillByName(text, taxonomy) {
  return getSkillsByTerm(taxonomy).get(normalizeSkillName(text)) ?? null;
}
