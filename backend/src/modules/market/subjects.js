import { findSkillByName, listTerms, normalizeSkillName } from "../../reading/skills/names.js";
import { matchRole } from "../../reading/skills/roles.js";
import { getImpliedSkillIds } from "../../reading/skills/taxonomy.js";

function listAskingRoleIds(taxonomy, skillId) {
  return [...taxonomy.roles.values()]
    .filter((role) => role.coreSkills.includes(skillId) || role.typicalSkills.includes(skillId))
    .map((role) => role.id);
}

/** A skill that no role lists takes the roles of the nearest skill that it implies. */
function describeSkillSubject(taxonomy, skill) {
  const basisSkillId =
    [skill.id, ...getImpliedSkillIds(skill.id, taxonomy)].find(
      (skillId) => listAskingRoleIds(taxonomy, skillId).length > 0,
    ) ?? skill.id;
  return {
    kind: "skill",
    name: skill.name,
    basisName: taxonomy.skills.get(basisSkillId).name,
    roleIds: listAskingRoleIds(taxonomy, basisSkillId),
  };
}

function isNamedExactly(role, query) {
  return listTerms(role).map(normalizeSkillName).includes(normalizeSkillName(query));
}

/**
 * Returns `{ kind, name, roleIds }` for the id or name of a role or skill, or null. A skill also has
 * `basisName`, the name of the skill that those roles ask for.
 *
 * @param kind "role" or "skill"; without it a role's name or alias wins, then a skill, then a title
 */
export function findSubject(taxonomy, query, kind) {
  const role = kind !== "skill" && (taxonomy.roles.get(query) ?? matchRole(query, taxonomy));
  const skill = kind !== "role" && (taxonomy.skills.get(query) ?? findSkillByName(query, taxonomy));
  if (role && (!skill || isNamedExactly(role, query))) {
    return { kind: "role", name: role.name, roleIds: [role.id] };
  }
  return skill ? describeSkillSubject(taxonomy, skill) : null;
}
