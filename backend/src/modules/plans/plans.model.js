export function updatePlan(database, userId, changes) {
  return database("users").where({ id: userId }).update(changes);
}

export function lockUser(database, userId) {
  return database("users").where({ id: userId }).forNoKeyUpdate().first();
}

export function incrementResumeUploads(database, userId, month) {
  return database("usageCounters")
    .insert({ userId, month, resumeUploads: 1 })
    .onConflict(["userId", "month"])
    .merge({ resumeUploads: database.raw("usage_counters.resume_uploads + 1") });
}

export async function getCoachMessageCount(database, userId, month) {
  const counter = await database("usageCounters").where({ userId, month }).first("coachMessages");
  return counter?.coachMessages ?? 0;
}

/** Adds one in a single statement unless the count has reached `limit`. Returns whether it did. */
export async function incrementCoachMessages(database, userId, month, limit) {
  const rows = await database("usageCounters")
    .insert({ userId, month, coachMessages: 1 })
    .onConflict(["userId", "month"])
    .merge({ coachMessages: database.raw("usage_counters.coach_messages + 1") })
    .where("usageCounters.coachMessages", "<", limit)
    .returning("month");
  return rows.length > 0;
}

export function decrementCoachMessages(database, userId, month) {
  return database("usageCounters").where({ userId, month }).decrement("coachMessages");
}
