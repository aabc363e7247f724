import { groupBy } from "../../../grouping.js";
import { memoizeIndex } from "../../skills/indexCache.js";
import { isGenericWord } from "../../skills/subjectWords.js";
import { isEverydayWord } from "../../skills/vocabulary.js";
import { createWordSet } from "../../skills/wordSet.js";

/** Last words of a skill's name that people in its field leave unsaid. */
const OPTIONAL_HEADS = createWordSet(
  "design engineering law marketing nursing testing therapy welding",
);

const getSkillsByKeyword = memoizeIndex((taxonomy) =>
  groupBy([...taxonomy.skills.values()], getKeyword),
);

/** "affiliate" for Affiliate marketing, "lineage" for Data lineage, and null for most skills */
function getKeyword({ name, type }) {
  const words = name.toLowerCase().split(" ");
  if (type || words.length !== 2) return null;
  const [modifier, head] = words;
  if (OPTIONAL_HEADS.has(head)) return modifier;
  return isEverydayWord(head) ? null : head;
}

/**
 * The skill that a list names by one of its two words, where another member of the same category
 * makes the rest obvious: "SEO, paid social and affiliate". Null unless exactly one skill fits.
 *
 * @param phrase one of `findAskedPhrases`
 */
export function findShortenedSkill({ name, words, cue, siblings }, taxonomy) {
  if (!cue || siblings.length === 0 || words.every(isGenericWord)) return null;
  const skills = (getSkillsByKeyword(taxonomy).get(name.toLowerCase()) ?? []).filter(
    ({ category }) => siblings.some(({ skill }) => skill.category === category),
  );
  return skills.length === 1 ? skills[0] : null;
}
