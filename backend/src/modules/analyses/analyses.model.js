function serializeAnalysis(analysis) {
  return { ...analysis, history: JSON.stringify(analysis.history) };
}

/** The first row is the active analysis. */
export function listAnalyses(database, userId) {
  return database("analyses").where({ userId }).orderBy("activatedAt", "desc");
}

export function findAnalysis(database, userId, id) {
  return database("analyses").where({ id, userId }).first();
}

export async function upsertAnalysis(database, analysis) {
  const [row] = await database("analyses")
    .insert(serializeAnalysis(analysis))
    .onConflict("targetJobId")
    .merge(["resumeId", "activatedAt"])
    .returning("*");
  return row;
}

export function updateAnalysis(database, userId, id, changes) {
  return database("analyses").where({ id, userId }).update(serializeAnalysis(changes));
}

/** Does nothing unless `hasResume` still tells whether the user has a saved resume. */
export function storeSnapshot(database, { userId, id }, snapshot, hasResume) {
  const savedResumes = database("resumes").where({ userId }).whereNotNull("savedAt").select("id");
  return updateAnalysis(database, userId, id, snapshot).whereRaw("EXISTS ? = ?", [
    savedResumes,
    hasResume,
  ]);
}

export function setCredentialAnswer(database, userId, id, { credentialId, isConfirmed }) {
  const confirmedCredentialIds = database.raw(
    "array_remove(confirmed_credential_ids, ?) || ?::text[]",
    [credentialId, isConfirmed ? [credentialId] : []],
  );
  return updateAnalysis(database, userId, id, { confirmedCredentialIds });
}
