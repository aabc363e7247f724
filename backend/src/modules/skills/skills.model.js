const SKILL_COLUMNS = ["id", "name", "category"];

export function searchOwnSkills(database, ownerId, normalizedQuery, limit) {
  return database("skills")
    .where({ ownerId })
    .whereRaw("strpos(normalized_name, ?) > 0", [normalizedQuery])
    .orderBy("normalizedName")
    .limit(limit)
    .select(SKILL_COLUMNS);
}

/** Returns every row, also those that existed; an existing row keeps its spelling. */
export function upsertOwnSkills(database, rows) {
  return database("skills")
    .insert(rows)
    .onConflict(["ownerId", "normalizedName"])
    .merge(["normalizedName"])
    .returning([...SKILL_COLUMNS, "normalizedName"]);
}

export function deleteOwnSkills(database, ownerId, skillIds) {
  return database("skills").where({ ownerId }).whereIn("id", skillIds).delete();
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
