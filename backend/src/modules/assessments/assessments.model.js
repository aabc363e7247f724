function joinSkillName(database) {
  return database("assessments")
    .join("skills", "skills.id", "assessments.skillId")
    .select("name", "nameEncrypted");
}

/** Lists the tests that match `conditions`, newest first and without their questions. */
export function listAssessments(database, conditions) {
  return joinSkillName(database)
    .where(conditions)
    .orderBy("startedAt", "desc")
    .select("assessments.id", "skillId", "status", "resultEncrypted", "isResultSeen")
    .select("startedAt", "endsAt", "finishedAt");
}

export function findAssessment(database, userId, id) {
  return joinSkillName(database).where({ "assessments.id": id, userId }).first("assessments.*");
}

export function lockAssessment(database, userId, id) {
  return findAssessment(database, userId, id).forNoKeyUpdate("assessments");
}

export function listOverdueAssessments(database, now) {
  return database("assessments")
    .where({ status: "in_progress" })
    .where("endsAt", "<=", now)
    .orderBy("endsAt")
    .select("id", "userId");
}

/** Returns the id of the skill's running test: `assessment`, unless one was running already. */
export async function insertUnlessRunning(database, assessment) {
  const [{ id }] = await database("assessments")
    .insert(assessment)
    .onConflict(database.raw("(user_id, skill_id) WHERE status = 'in_progress'"))
    .merge(["timeZone"])
    .returning("id");
  return id;
}

export function updateAssessment(database, id, changes) {
  return database("assessments").where({ id }).update(changes);
}

export function deleteAssessment(database, userId, id) {
  return database("assessments").where({ id, userId }).delete();
}
