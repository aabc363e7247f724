import { ApiError, createNotFoundError } from "../../apiError.js";
import { findSkillByName, normalizeSkillName } from "../../reading/skills/names.js";
import * as search from "../../reading/skills/search.js";
import * as ownSkills from "./ownSkills.service.js";
import * as model from "./skills.model.js";

export function getSkillCategory(taxonomy, skillId) {
  return taxonomy.skills.get(skillId)?.category ?? ownSkills.OWN_SKILL_CATEGORY;
}

/** Compares `{ skillId, name }` records; a term that is not stored yet has no `skillId`. */
export function isSameSkill(first, second) {
  if (first.skillId && second.skillId) return first.skillId === second.skillId;
  return normalizeSkillName(first.name) === normalizeSkillName(second.name);
}

/** Returns the ids of those `skills` that the taxonomy lacks. */
export function selectOwnSkillIds(taxonomy, skills) {
  return skills.map((skill) => skill.skillId).filter((skillId) => !taxonomy.skills.has(skillId));
}

/** Searches the taxonomy, then the user's own skills. Personal qualities have no level to set. */
export async function searchSkills(context, userId, { q: query, limit }) {
  const { taxonomy, encryption } = context;
  const normalizedQuery = normalizeSkillName(query);
  if (!normalizedQuery) return [];
  const taxonomySkills = search
    .searchSkills(query, taxonomy, limit)
    .filter((skill) => skill.type !== "quality");
  const matchingSkills = await ownSkills.searchOwnSkills(context, userId, normalizedQuery);
  const listedOwnSkills = matchingSkills.slice(0, limit);
  return [...taxonomySkills.slice(0, limit - listedOwnSkills.length), ...listedOwnSkills].map(
    (skill) => ownSkills.describeSkill(encryption, skill),
  );
}

/** An empty query lists the roles by name. */
export function searchRoles({ taxonomy }, { q: query, limit }) {
  const roles = query
    ? search.searchRoles(query, taxonomy, limit)
    : [...taxonomy.roles.values()].sort((first, second) => first.name.localeCompare(second.name));
  return roles
    .slice(0, limit)
    .map(({ id, name, field }) => ({ id, name, field: taxonomy.fields.get(field).name }));
}

export async function findOrCreateSkill(context, userId, name) {
  const normalizedName = normalizeSkillName(name);
  if (!normalizedName) throw new ApiError(400, "invalid_input", "Enter the skill's name in words");

  const skill =
    findSkillByName(name, context.taxonomy) ??
    (await ownSkills.findOrCreateSkills(context, userId, [name])).get(normalizedName);
  return ownSkills.describeSkill(context.encryption, skill);
}

/**
 * Stores the terms that the reader returned with `skillId: null` as the user's own skills, so that
 * the same term has the same id in a resume and in a posting.
 *
 * @returns a function that gives any of `readSkills` with its `skillId` filled in
 */
export async function createSkillIdResolver(context, userId, readSkills) {
  const unknownNames = readSkills.filter((skill) => !skill.skillId).map((skill) => skill.name);
  const skillsByKey = await ownSkills.findOrCreateSkills(context, userId, unknownNames);
  return (skill) => ({
    ...skill,
    skillId: skill.skillId ?? skillsByKey.get(normalizeSkillName(skill.name)).id,
  });
}

/** Returns `{ id, name, category }` for each distinct id, or throws a 404 if any is unknown. */
export async function requireSkills({ database, encryption }, userId, skillIds) {
  const uniqueIds = [...new Set(skillIds)];
  const skills = await model.listVisibleSkills(database, userId, uniqueIds);
  if (skills.length < uniqueIds.length) throw createNotFoundError("skill");
  return skills.map((skill) => ownSkills.describeSkill(encryption, skill));
}

/** Mirrors the taxonomy in the database. A dropped skill is retired, so claims on it stay whole. */
export async function storeTaxonomySkills({ database, taxonomy }) {
  const rows = [...taxonomy.skills.values()].map(({ id, name, category, aliases }) => ({
    id,
    name,
    category,
    aliases,
  }));
  const changedCount = await model.upsertTaxonomySkills(database, rows);
  const retiredCount = await model.retireSkillsExcept(database, [...taxonomy.skills.keys()]);
  return { totalCount: rows.length, changedCount, retiredCount };
}
