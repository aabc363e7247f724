import { IMPORTANCE, LEVELS } from "@stepwell/rules/levels.js";
import { findSkillMentions } from "../skills/mentions.js";
import { compilePhrases } from "../phrasePatterns.js";

const SENIOR_WORD = compilePhrases("senior, sr, lead, principal, head, chief");
const JUNIOR_WORD = compilePhrases(
  "junior, jr, entry level, intern, trainee, apprentice, graduate",
);
const SENIOR_RANKS = new Set(["senior", "manager", "director"]);

/**
 * What such a job usually asks for, beyond `requirements`: the specialty in its title, then its
 * role's core and typical skills. Each has `typical: true` and no evidence.
 */
export function getTypicalRequirements({ title, roleId, requirements = [] }, taxonomy) {
  const role = taxonomy.roles.get(roleId);
  const coreLevel = getCoreLevel(title ?? "", role);
  const [titleMentions] = findSkillMentions([{ text: title ?? "" }], taxonomy);
  const coreIds = new Set([
    ...titleMentions.map(({ skillId }) => skillId),
    ...(role?.coreSkills ?? []),
  ]);
  const presentIds = new Set(
    requirements.flatMap(({ anyOf }) => anyOf.map(({ skillId }) => skillId)),
  );

  return [...new Set([...coreIds, ...(role?.typicalSkills ?? [])])]
    .map((skillId) => taxonomy.skills.get(skillId))
    .filter(({ id, type }) => !presentIds.has(id) && type !== "quality")
    .map(({ id, name }) => ({
      anyOf: [{ skillId: id, name, matched: [] }],
      importance: coreIds.has(id) ? IMPORTANCE.expected : IMPORTANCE.niceToHave,
      minLevel: coreIds.has(id) ? coreLevel : Math.min(coreLevel, LEVELS.working),
      evidence: [],
      typical: true,
    }));
}

function getCoreLevel(title, role) {
  if (JUNIOR_WORD.test(title)) return LEVELS.basic;
  return SENIOR_WORD.test(title) || SENIOR_RANKS.has(role?.rank) ? LEVELS.strong : LEVELS.working;
}
