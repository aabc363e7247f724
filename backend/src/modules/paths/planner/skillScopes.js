/** @param scopes taxonomy fields, "field/category" pairs or skill ids */
export function isInScope(skillId, scopes, taxonomy) {
  const skill = taxonomy.skills.get(skillId);
  if (!skill) return false;
  const skillScopes = [skill.id, skill.field, `${skill.field}/${skill.category}`];
  return scopes.some((scope) => skillScopes.includes(scope));
}
