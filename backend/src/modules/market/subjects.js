import { findSkillByName, normalizeSkillName } from "../../reading/skills/names.js";
import { matchRole } from "../../reading/skills/roles.js";

function listAskingRoleIds(taxonomy, skillId) {
  return [...taxonomy.roles.values()]
    .filter((role) => role.coreSkills.includes(skillId) || role.typicalSkills.includes(skillId))
    .map((role) => role.id);
}

function findRoleSubject(taxonomy, query) {
  const role = taxonomy.roles.get(query) ?? matchRole(query, taxonomy);
  return role && { kind: "role", name: role.name, roleIds: [role.id] };
}

function findSkillSubject(taxonomy, query) {
  const skill = taxonomy.skills.get(query) ?? findSkillByName(query, taxonomy);
  return (
    skill && { kind: "skill", name: skill.name, roleIds: listAskingRoleIds(taxonomy, skill.id) }
  );
}

/**
 * Returns `{ kind, name, roleIds }` for the id or name of a role or skill, or null.
 *
 * @param kind "role" or "skill"; without it a role's exact name wins, then a skill, then a title
 */
export function findSubject(taxonomy, query, kind) {
  if (kind === "skill") return findSkillSubject(taxonomy, query);
  const role = findRoleSubject(taxonomy, query);
  const isRoleName = role && normalizeSkillName(role.name) === normalizeSkillName(query);
  if (kind === "role" || isRoleName) return role;
  return findSkillSubject(taxonomy, query) ?? role;
}
