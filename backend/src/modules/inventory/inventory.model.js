export function listClaimLevels(database, userId) {
  return database("skillClaims")
    .where({ userId })
    .select("skillId", "source", "level", "claimedAt");
}

export function listClaims(database, userId) {
  return listClaimLevels(database, userId)
    .join("skills", "skills.id", "skillClaims.skillId")
    .select("name", "nameEncrypted", "category", "confidence");
}

export function listDetailedClaims(database, userId, skillIds) {
  return listClaims(database, userId)
    .whereRaw("skill_id = ANY(?)", [skillIds])
    .select("detailsEncrypted");
}

export function listResumeClaims(database, userId, resumeId) {
  return listClaims(database, userId)
    .where({ resumeId })
    .orderBy([{ column: "level", order: "desc" }, "name", "skillId"])
    .select("detailsEncrypted");
}

export function insertClaims(database, claims) {
  return database("skillClaims").insert(claims);
}

export function upsertManualClaims(database, claims) {
  return insertClaims(database, claims)
    .onConflict(database.raw("(user_id, skill_id) WHERE source = 'manual'"))
    .merge(["level", "claimedAt"]);
}

export function deleteClaims(database, conditions) {
  return database("skillClaims").where(conditions).delete();
}

export function deleteClaimsBySource(database, conditions, sources) {
  return deleteClaims(database, conditions).whereIn("source", sources);
}
