/** Creates the address's row if it is missing, and locks it until the transaction ends. */
export async function lockCounters(database, address, windowEndsAt) {
  const [counters] = await database("signInCodes")
    .insert({ address, windowEndsAt })
    .onConflict("address")
    .merge(["address"])
    .returning(["windowEndsAt", "sendCount", "attemptCount"]);
  return counters;
}

export function updateCode(database, address, changes) {
  return database("signInCodes").where({ address }).update(changes);
}

export function decrementSendCount(database, address) {
  return database("signInCodes").where({ address }).decrement("sendCount");
}

/** Returns the updated row, or undefined when the address has no live code. */
export async function incrementAttemptCount(database, address, now) {
  const [row] = await database("signInCodes")
    .where({ address })
    .whereNotNull("codeHash")
    .where("expiresAt", ">", now)
    .increment("attemptCount")
    .returning("*");
  return row;
}

export function deleteCode(database, conditions) {
  return database("signInCodes").where(conditions).delete();
}

export function deleteExpiredCodes(database, now) {
  return database("signInCodes")
    .whereRaw("greatest(window_ends_at, expires_at) < ?", [now])
    .delete();
}
