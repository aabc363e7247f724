export function listCertifications(database, userId) {
  return database("certifications").where({ userId });
}

export function findCertification(database, userId, id) {
  return database("certifications").where({ id, userId }).first();
}

/** Returns whether the id is new. */
export async function insertCertification(database, certification) {
  const rows = await database("certifications")
    .insert(certification)
    .onConflict("id")
    .ignore()
    .returning("id");
  return rows.length > 0;
}

export function updateCertification(database, userId, id, changes) {
  return database("certifications").where({ id, userId }).update(changes);
}

export function deleteCertification(database, userId, id) {
  return database("certifications").where({ id, userId }).delete();
}
