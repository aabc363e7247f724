// The vocabulary of each line of work, as the taxonomy's own terms show it.
import { isSupportedByProfile } from "./documentProfile.js";
import { memoizeIndex } from "./indexCache.js";
import { listTerms } from "./names.js";
import { tokenizeText } from "./tokens.js";

/** A word that more fields use says nothing about any of them. */
const MAX_FIELD_COUNT = 6;

/** Maps each word's key to one skill of each field that uses the word. */
const getSkillsByWord = memoizeIndex((taxonomy) => {
  const skillsByWord = new Map();
  for (const skill of taxonomy.skills.values()) {
    if (skill.field === "general") continue;
    for (const { key } of tokenizeText([...listTerms(skill), ...skill.phrases].join(" "))) {
      if (!skillsByWord.has(key)) skillsByWord.set(key, new Map());
      skillsByWord.get(key).set(skill.field, skill);
    }
  }
  return skillsByWord;
});

/** Tests whether the word with `key` is particular to the line of work of the document. */
export function isFieldWord(key, profile) {
  const skills = [...(getSkillsByWord(profile.taxonomy).get(key)?.values() ?? [])];
  return (
    skills.length <= MAX_FIELD_COUNT && skills.some((skill) => isSupportedByProfile(profile, skill))
  );
}
