export function insertEvent(database, event) {
  return database("progressEvents").insert(event).onConflict().ignore();
}

export function sumXp(database, userId) {
  return database("progressEvents")
    .where({ userId })
    .first(database.raw("coalesce(sum(xp), 0) AS xp"));
}
