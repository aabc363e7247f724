import { namesCollaborator } from "../../colleagues.js";
import { findSkillMentions } from "../../skills/mentions.js";
import { normalizeSkillName } from "../../skills/names.js";
import { findUnknownTerms } from "../../skills/unknownTerms.js";
import { listPassages } from "./passages.js";
import { findProficiency, hasProficiencyWord, parseRating } from "./proficiency.js";

const EMPLOYER_NOUNS = ["company", "firm", "startup", "start-up"];

/**
 * Returns each place where the resume claims a skill or a personal quality, as `{ key, skill, name,
 * matchType, proficiency, start, end, line, source, role }`. `skill` is the taxonomy's record, or
 * undefined for a term that it lacks; `key` is equal for the mentions of one skill.
 */
export function findMentions(sections, entries, taxonomy) {
  const passages = listPassages(sections, entries, taxonomy);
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
      name: term.name.replace(/^[a-z](?=[a-z])/, (letter) => letter.toUpperCase()),
      key: `unknown:${normalizeSkillName(term.name)}`,
      matchType: "unknown",
    }));

    const mentions = [...knownMentions, ...unknownMentions].filter(
      (mention) =>
        !namesOwnEmployer(mention, passage) &&
        !describesEmployer(mention, passage) &&
        !namesOtherTeam(mention, passage),
    );
    if (mentions.length === 0) return [];
    const isRated = source !== "study" && hasProficiencyWord(passage.text);
    const lineRating = findLineRating(passages, index);
    return mentions.map((mention) => {
      const proficiency = (isRated && findProficiency(passage.text, mention)) || lineRating;
      return Object.assign(mention, { proficiency, line, source, role });
    });
  });
}

// In a role at Salesforce, "Salesforce" is the employer; "Salesforce Apex" is still a skill.
function namesOwnEmployer({ start, end }, { text, role }) {
  return text.slice(start, end).toLowerCase() === role?.employer?.toLowerCase();
}

// "Bookkeeper for a real estate company"
function describesEmployer({ end }, { text, isList }) {
  return !isList && EMPLOYER_NOUNS.some((noun) => text.startsWith(` ${noun}`, end));
}

// "Coordinated with Payroll" names a team, whereas "coordinated payroll" is the person's own work.
function namesOtherTeam(mention, { text, source }) {
  if (source !== "role" || mention.matchType === "phrase") return false;
  return text.lastIndexOf(" with ", mention.start) >= 0 && namesCollaborator(text, mention);
}

// A sidebar puts the rating on a line of its own: under one skill, or above a list of them.
function findLineRating(passages, index) {
  const { text, isList } = passages[index];
  const neighbour = passages[text.includes(",") ? index - 1 : index + 1];
  return isList && neighbour ? parseRating(neighbour.text) : null;
}
