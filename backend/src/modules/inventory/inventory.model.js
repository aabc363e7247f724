// A user can have hundreds of claims, and converting each time to a Date and back to JSON would be
// the largest cost of reading them.
const CLAIMED_AT_AS_ISO_STRING = `to_char(claimed_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS claimed_at`;

/** @param skillIds limits the claims to these skills; all when omitted */
export function listClaimLevels(database, userId, skillIds) {
  const query = database("skillClaims")
    .where({ userId })
    .select("skillId", "source", "level", database.raw(CLAIMED_AT_AS_ISO_STRING));
  return skillIds ? query.whereRaw("skill_id = ANY(?)", [skillIds]) : query;
}

export function listClaims(database, userId, skillIds) {
  return listClaimLevels(database, userId, skillIds)
    .join("skills", "skills.id", "skillClaims.skillId")
    .select("name", "nameEncrypted", "category", "confidence");
}

export function listDetailedClaims(database, userId, skillIds) {
  return listClaims(database, userId, skillIds).select("detailsEncrypted");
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
