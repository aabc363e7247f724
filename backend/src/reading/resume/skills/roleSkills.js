import { getImpliedSkillIds } from "../../skills/taxonomy.js";

/** Maps each of `roles` to the ids of the skills used in it: named, core to the title, or implied. */
export function indexSkillIdsByRole({ roles, mentions, disciplines }, taxonomy) {
  const idsByRole = new Map(
    roles.map((role) => [role, new Set(taxonomy.roles.get(role.roleId)?.coreSkills)]),
  );
  for (const { role, skill } of mentions) {
    if (role && skill && skill.type !== "quality") idsByRole.get(role).add(skill.id);
  }
  for (const discipline of disciplines) {
    for (const role of discipline.roles) idsByRole.get(role).add(discipline.skill.id);
  }
  const addImpliedIds = (skillId) => [skillId, ...getImpliedSkillIds(skillId, taxonomy)];
  return new Map(
    roles.map((role) => [role, [...new Set([...idsByRole.get(role)].flatMap(addImpliedIds))]]),
  );
}
