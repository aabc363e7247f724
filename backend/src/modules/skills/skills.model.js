import { lockKey } from "../../config/database.js";

const SKILL_COLUMNS = ["id", "name", "nameEncrypted", "category"];

const USED_SKILL_IDS = `
  SELECT skill_id FROM skill_claims WHERE user_id = :ownerId
  UNION SELECT skill_id FROM assessments WHERE user_id = :ownerId
  UNION SELECT unnest(own_skill_ids) FROM resumes WHERE user_id = :ownerId
  UNION SELECT unnest(skill_ids) FROM path_steps WHERE user_id = :ownerId
  UNION SELECT jsonb_path_query(to_jsonb(requirements), '$[*].anyOf[*]') ->> 'skillId'
        FROM target_jobs WHERE user_id = :ownerId`;

export function lockOwnSkills(database, ownerId) {
  return lockKey(database, `own-skills:${ownerId}`);
}

export function listOwnSkills(database, ownerId) {
  return database("skills").where({ ownerId }).select(SKILL_COLUMNS);
}

export function insertSkills(database, rows) {
  return database("skills").insert(rows).returning(SKILL_COLUMNS);
}

/** Deletes those of `skillIds` that no record of the owner uses, and returns their number. */
export function deleteUnusedOwnSkills(database, ownerId, skillIds) {
  return database("skills")
    .where({ ownerId })
    .whereIn("id", skillIds)
    .whereRaw(`id NOT IN (${USED_SKILL_IDS})`, { ownerId })
    .delete();
}

/** A user sees the taxonomy's skills and their own. */
export function listVisibleSkills(database, userId, skillIds) {
  return database("skills")
    .whereIn("id", skillIds)
    .where((query) => query.whereNull("ownerId").orWhere({ ownerId: userId }))
    .select(SKILL_COLUMNS);
}

/** Returns the number of rows added or changed. */
export async function upsertTaxonomySkills(database, rows) {
  const { rowCount } = await database.raw(
    `INSERT INTO skills (id, name, category, aliases)
     SELECT id, name, category, aliases FROM json_populate_recordset(NULL::skills, ?)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, category = excluded.category, aliases = excluded.aliases,
         is_retired = false
     WHERE (skills.name, skills.category, skills.aliases, skills.is_retired)
        <> (excluded.name, excluded.category, excluded.aliases, false)`,
    [JSON.stringify(rows)],
  );
  return rowCount;
}

export function retireSkillsExcept(database, skillIds) {
  return database("skills")
    .where({ ownerId: null, isRetired: false })
    .whereRaw("id <> ALL(?)", [skillIds])
    .update({ isRetired: true });
}
