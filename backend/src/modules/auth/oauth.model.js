export function insertAttempt(database, attempt) {
  return database("oauthAttempts").insert(attempt);
}

export function findAttempt(database, state) {
  return database("oauthAttempts").where({ state }).first();
}

/** Returns the deleted row, or undefined when no live attempt has this `state` and `challenge`. */
export async function deleteLiveAttempt(database, { state, challenge }, now) {
  const [row] = await database("oauthAttempts")
    .where({ state, challenge })
    .where("expiresAt", ">", now)
    .delete()
    .returning("*");
  return row;
}

export function deleteExpiredAttempts(database, now) {
  return database("oauthAttempts").where("expiresAt", "<", now).delete();
}

export function findIdentityUser(database, { provider, subject }) {
  return database("identities")
    .join("users", "users.id", "identities.userId")
    .where({ provider, subject })
    .first("users.*");
}

export function insertIdentity(database, identity) {
  return database("identities").insert(identity).onConflict().ignore();
}
