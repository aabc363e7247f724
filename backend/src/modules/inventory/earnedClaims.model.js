export function listClaimsUntil(database, { userId, skillId, claimedAt }) {
  return database("skillClaims")
    .where({ userId, skillId })
    .where("claimedAt", "<=", claimedAt)
    .select("source", "level", "claimedAt");
}

export function insertClaim(database, claim) {
  return database("skillClaims").insert(claim);
}

export function upsertCertificationClaims(database, claims) {
  return database("skillClaims")
    .insert(claims)
    .onConflict(["certificationId", "skillId"])
    .merge(["detailsEncrypted"]);
}

export function deleteCertificationClaimsExcept(database, certificationId, skillIds) {
  return database("skillClaims")
    .where({ certificationId })
    .whereNotIn("skillId", skillIds)
    .delete();
}

export function listCertifiedSkills(database, userId) {
  return database("skillClaims")
    .join("skills", "skills.id", "skillClaims.skillId")
    .where({ userId, source: "certification" })
    .orderBy(["name", "skillId"])
    .select("certificationId", "skillId", "name", "nameEncrypted");
}
