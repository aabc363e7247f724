import { findSkillMentions } from "../../skills/mentions.js";
import { normalizeSkillName } from "../../skills/names.js";
import { findUnknownTerms } from "../../skills/unknownTerms.js";
import { listPassages } from "./passages.js";
import { findProficiency, hasProficiencyWord } from "./proficiency.js";

const MAX_RATING_LINE_LENGTH = 34;

/**
 * Returns each place where the resume claims a skill or a personal quality, as `{ key, skill, name,
 * matchType, proficiency, start, end, line, source, role }`. `skill` is the taxonomy's record, or
 * undefined for a term that it lacks; `key` is equal for the mentions of one skill.
 */
export function findMentions(sections, entries, taxonomy) {
  const passages = listPassages(sections, entries);
  return findSkillMentions(passages, taxonomy).flatMap((matches, index) => {
    const passage = passages[index];
    const { line, source, role } = passage;
    const knownMentions = matches
      .filter((match) => !match.isNegated)
      .map(({ skillId, matchType, start, end }) => {
        const skill = taxonomy.skills.get(skillId);
        return { key: skillId, skill, name: skill.name, matchType, start, end };
      });
    const unknownMentions = findUnknownTerms(passage, matches, taxonomy).map((term) => ({
      ...term,
      key: `unknown:${normalizeSkillName(term.name)}`,
      matchType: "unknown",
    }));

    const mentions = [...knownMentions, ...unknownMentions];
    const context = getRatingContext(passage, passages[index + 1]);
    const isRated = mentions.length > 0 && source !== "study" && hasProficiencyWord(context);
    return mentions.map((mention) => {
      const proficiency = isRated ? findProficiency(context, mention) : null;
      return Object.assign(mention, { proficiency, line, source, role });
    });
  });
}

// A sidebar puts the rating on a line of its own: "Spanish", then "Intermediate".
function getRatingContext({ text, isList }, nextPassage) {
  const isNextShort = nextPassage?.isList && nextPassage.text.length <= MAX_RATING_LINE_LENGTH;
  return isList && isNextShort ? `${text}\t${nextPassage.text}` : text;
}
