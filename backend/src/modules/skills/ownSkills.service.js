// A user's own skills: terms that the taxonomy lacks. Their names come from resumes, so they are
// stored encrypted, and are searched and kept unique here rather than by an index.
import { MAX_OWN_SKILL_COUNT } from "@stepwell/rules/limits.js";
import { runInTransaction } from "../../config/database.js";
import { ReadingError } from "../../reading/readingError.js";
import { normalizeSkillName } from "../../reading/skills/names.js";
import * as model from "./skills.model.js";

export const OWN_SKILL_CATEGORY = "Other skills";

/** Returns the name of a row that holds the `name` and `nameEncrypted` columns of `skills`. */
export function readSkillName(encryption, { name, nameEncrypted }) {
  return name ?? encryption.decryptJson(nameEncrypted);
}

export function describeSkill(encryption, skill) {
  return { id: skill.id, name: readSkillName(encryption, skill), category: skill.category };
}

function indexByNormalizedName(encryption, rows) {
  const skills = rows.map((row) => describeSkill(encryption, row));
  return new Map(skills.map((skill) => [normalizeSkillName(skill.name), skill]));
}

async function loadOwnSkills({ database, encryption }, userId) {
  return indexByNormalizedName(encryption, await model.listOwnSkills(database, userId));
}

export async function searchOwnSkills(context, userId, normalizedQuery) {
  const skillsByKey = await loadOwnSkills(context, userId);
  const keys = [...skillsByKey.keys()].filter((key) => key.includes(normalizedQuery));
  return keys.sort().map((key) => skillsByKey.get(key));
}

/** Deletes those of `skillIds` that no resume, job, path, test or claim uses. */
export function deleteUnusedSkills(context, userId, skillIds) {
  return runInTransaction(context, async ({ database }) => {
    await model.lockOwnSkills(database, userId);
    return model.deleteUnusedOwnSkills(database, userId, skillIds);
  });
}

/** Over the limit, deletes the unused ones of `otherSkillIds`, and throws if that is not enough. */
async function enforceLimit(context, userId, skillCount, otherSkillIds) {
  if (skillCount <= MAX_OWN_SKILL_COUNT) return;
  const deletedCount = await deleteUnusedSkills(context, userId, otherSkillIds);
  if (skillCount - deletedCount > MAX_OWN_SKILL_COUNT) {
    const message = "You've no room for more skills. Delete a resume, a job or some skills first.";
    throw new ReadingError("too_many_own_skills", message);
  }
}

/**
 * Returns a Map by normalised name that holds an own skill for each of `names`, creating those
 * that are missing. An existing skill keeps its spelling.
 */
export async function findOrCreateSkills(context, userId, names) {
  const namesByKey = new Map(names.map((name) => [normalizeSkillName(name), name]));
  if (namesByKey.size === 0) return new Map();

  return runInTransaction(context, async (transaction) => {
    const { database, encryption } = transaction;
    await model.lockOwnSkills(database, userId);
    const skillsByKey = await loadOwnSkills(transaction, userId);
    const newKeys = [...namesByKey.keys()].filter((key) => !skillsByKey.has(key));
    if (newKeys.length === 0) return skillsByKey;

    const otherKeys = [...skillsByKey.keys()].filter((key) => !namesByKey.has(key));
    const otherSkillIds = otherKeys.map((key) => skillsByKey.get(key).id);
    await enforceLimit(transaction, userId, skillsByKey.size + newKeys.length, otherSkillIds);

    const rows = newKeys.map((key) => ({
      ownerId: userId,
      nameEncrypted: encryption.encryptJson(namesByKey.get(key)),
      category: OWN_SKILL_CATEGORY,
    }));
    const insertedRows = await model.insertSkills(database, rows);
    return new Map([...skillsByKey, ...indexByNormalizedName(encryption, insertedRows)]);
  });
}
