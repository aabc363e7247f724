import { findSkillMentions } from "../../reading/skills/mentions.js";

const MAX_SKILL_COUNT = 4;
const MIN_TOPIC_SKILL_COUNT = 3;
const MAX_ABBREVIATION_LENGTH = 3;
// "Excel in Spanish", "Flutter (English)" and "Teaching English" don't teach that language.
const UNTAUGHT_LANGUAGE_PREFIX = /(?:\b(?:in|teach|teaching) |[([])$/i;

/** "AP" in "AP Physics" is no accounts payable, and a verb phrase is seldom a title's subject. */
function isWeakMention({ matchType, start, end, skill }) {
  if (matchType === "name" || skill.type === "tool") return false;
  return matchType === "phrase" || end - start <= MAX_ABBREVIATION_LENGTH;
}

/**
 * Returns the ids of the skills that a listing teaches, in the title's order. Only the title can
 * name one, since providers' topics include whatever a course touches. The topics confirm a weak
 * mention, and veto a skill from a field that they don't mention.
 */
export function tagSkills({ title, topics = [] }, taxonomy) {
  const segments = [{ text: title }, { text: topics.join(", "), isList: true }];
  const [titleMentions, topicMentions] = findSkillMentions(segments, taxonomy).map((mentions) =>
    mentions
      .map((mention) => ({ ...mention, skill: taxonomy.skills.get(mention.skillId) }))
      .filter(({ isNegated, skill }) => !isNegated && skill.type !== "quality"),
  );
  const getDomain = ({ field }) => (taxonomy.fields.get(field).software ? "software" : field);
  const topicSkills = new Set(topicMentions.map(({ skill }) => skill));
  const topicDomains = new Set([...topicSkills].map(getDomain));

  function isTaught(mention) {
    const prefix = title.slice(0, mention.start);
    if (mention.skill.type === "language" && UNTAUGHT_LANGUAGE_PREFIX.test(prefix)) return false;
    if (topicSkills.has(mention.skill)) return true;
    if (isWeakMention(mention)) return false;
    return topicSkills.size < MIN_TOPIC_SKILL_COUNT || topicDomains.has(getDomain(mention.skill));
  }
  const skillIds = titleMentions.filter(isTaught).map(({ skillId }) => skillId);
  return [...new Set(skillIds)].slice(0, MAX_SKILL_COUNT);
}
