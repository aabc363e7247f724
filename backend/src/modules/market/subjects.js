import { findSkillByName, listTerms, normalizeSkillName } from "../../reading/skills/names.js";
import { matchRole } from "../../reading/skills/roles.js";

function listAskingRoleIds(taxonomy, skillId) {
  return [...taxonomy.roles.values()]
    .filter((role) => role.coreSkills.includes(skillId) || role.typicalSkills.includes(skillId))
    .map((role) => role.id);
}

function isNamedExactly(role, query) {
  return listTerms(role).map(normalizeSkillName).includes(normalizeSkillName(query));
}

/**
 * Returns `{ kind, name, roleIds }` for the id or name of a role or skill, or null.
 *
 * @param kind "role" or "skill"; without it a role's name or alias wins, then a skill, then a title
 */
export function findSubject(taxonomy, query, kind) {
  const role = kind !== "skill" && (taxonomy.roles.get(query) ?? matchRole(query, taxonomy));
  const skill = kind !== "role" && (taxonomy.skills.get(query) ?? findSkillByName(query, taxonomy));
  if (role && (!skill || isNamedExactly(role, query))) {
    return { kind: "role", name: role.name, roleIds: [role.id] };
  }
  if (!skill) return null;
  return { kind: "skill", name: skill.name, roleIds: listAskingRoleIds(taxonomy, skill.id) };
}
