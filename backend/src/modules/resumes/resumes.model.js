const SUMMARY_COLUMNS = [
  "id",
  "userId",
  "status",
  "error",
  "errorCode",
  "mime",
  "sizeBytes",
  "fileNameEncrypted",
  "savedAt",
  "createdAt",
];
const UNPARSED_STATUSES = ["uploaded", "parsing"];

export function listResumes(database, userId) {
  return database("resumes").where({ userId }).orderBy("createdAt", "desc").select(SUMMARY_COLUMNS);
}

export function findResume(database, userId, id) {
  return database("resumes")
    .where({ id, userId })
    .first(...SUMMARY_COLUMNS, "profileEncrypted", "parsedSkillsEncrypted", "ownSkillIds");
}

export function findResumeText(database, userId, id) {
  return database("resumes").where({ id, userId }).first("textEncrypted");
}

export function lockResume(database, userId, id) {
  return findResume(database, userId, id).forNoKeyUpdate();
}

export function findAnySavedResume(database, userId) {
  return database("resumes").where({ userId }).whereNotNull("savedAt").first("id");
}

export function findSavedProfile(database, userId, preferredResumeId) {
  return findAnySavedResume(database, userId)
    .orderByRaw("id = ? DESC, created_at DESC", [preferredResumeId])
    .select("profileEncrypted");
}

/** Counts the resumes that have not failed to parse. */
export async function countUsableResumes(database, userId) {
  const [{ count }] = await database("resumes")
    .where({ userId })
    .whereNot({ status: "failed" })
    .count();
  return count;
}

export async function insertResume(database, resume) {
  const [row] = await database("resumes").insert(resume).returning(SUMMARY_COLUMNS);
  return row;
}

export function updateResume(database, id, changes) {
  return database("resumes").where({ id }).update(changes);
}

export async function deleteResume(database, userId, id) {
  const [row] = await database("resumes").where({ id, userId }).delete(["ownSkillIds"]);
  return row;
}

export function listUnparsedResumes(database) {
  return database("resumes").whereIn("status", UNPARSED_STATUSES).select("id");
}

/** Returns the resume with its file, or undefined if it was deleted or is already done. */
export async function markParsing(database, id) {
  const [row] = await database("resumes")
    .where({ id })
    .whereIn("status", UNPARSED_STATUSES)
    .update({ status: "parsing" })
    .increment("parseAttemptCount")
    .returning(["userId", "fileEncrypted", "parseAttemptCount"]);
  return row;
}

export function finishParsing(database, id, changes) {
  return database("resumes").where({ id, status: "parsing" }).update(changes);
}

/** Deletes the user's failed resumes, except the newest `keptCount`. */
export function deleteOldFailedResumes(database, userId, keptCount) {
  const selectFailed = () => database("resumes").where({ userId, status: "failed" });
  const oldIds = selectFailed().orderBy("createdAt", "desc").offset(keptCount).select("id");
  return selectFailed().whereIn("id", oldIds).delete();
}
