import { lockKey } from "../../config/database.js";

/** Serialises writes to one user's ledger until the transaction ends. */
export function lockLedger(database, userId) {
  return lockKey(database, `ledger:${userId}`);
}

/** Returns whether the event is new. */
export async function insertEvent(database, event) {
  const rows = await database("progressEvents")
    .insert(event)
    .onConflict()
    .ignore()
    .returning("key");
  return rows.length > 0;
}

export function listEvents(database, userId) {
  return database("progressEvents").where({ userId }).select("type", "xp", "value", "localDate");
}

export function findTotals(database, userId) {
  const columns = `
    coalesce(sum(xp), 0) AS xp,
    coalesce(json_agg(DISTINCT local_date) FILTER (WHERE local_date IS NOT NULL), '[]')
      AS learning_dates,
    (SELECT count(*) FROM user_achievements WHERE user_id = :userId) AS badge_count,
    ARRAY(SELECT code FROM user_achievements WHERE user_id = :userId AND NOT is_seen ORDER BY code)
      AS new_badge_codes`;
  return database("progressEvents").where({ userId }).first(database.raw(columns, { userId }));
}

export function insertAchievements(database, achievements) {
  return database("userAchievements").insert(achievements).onConflict().ignore();
}

export function listAchievements(database, userId) {
  return database("userAchievements").where({ userId }).select("code", "earnedAt");
}

export function markAchievementsSeen(database, userId, codes) {
  return database("userAchievements")
    .where({ userId })
    .whereIn("code", codes)
    .update({ isSeen: true });
}
