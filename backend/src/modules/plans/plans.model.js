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
