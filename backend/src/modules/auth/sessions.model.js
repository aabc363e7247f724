export async function insertSession(database, session) {
  const [row] = await database("sessions").insert(session).returning("*");
  return row;
}

export function findSessionUser(database, sessionId) {
  return database("sessions")
    .join("users", "users.id", "sessions.userId")
    .where("sessions.id", sessionId)
    .first("users.*");
}

export function deleteSession(database, id) {
  return database("sessions").where({ id }).delete();
}

export function deleteExpiredSessions(database, now) {
  return database("sessions").where("expiresAt", "<", now).delete();
}
