import { lockKey } from "../../config/database.js";

/** Lists at most `limit` messages, newest first, optionally only those under the position `before`. */
export function listMessages(database, userId, { limit, before }) {
  const query = database("coachMessages")
    .where({ userId })
    .orderBy("position", "desc")
    .limit(limit);
  return before ? query.where("position", "<", before) : query;
}

export function findReply(database, userId, requestId) {
  return database("coachMessages").where({ userId, requestId, role: "assistant" }).first();
}

/** Makes the user's other exchanges wait until the transaction ends, so that none interleave. */
export function lockThread(database, userId) {
  return lockKey(database, `coach-thread:${userId}`);
}

export function insertMessages(database, messages) {
  return database("coachMessages").insert(messages);
}

export function listRewrites(database, userId) {
  return database("resumeRewrites").where({ userId }).orderBy("createdAt", "desc");
}

export async function upsertRewrite(database, rewrite) {
  const [row] = await database("resumeRewrites")
    .insert(rewrite)
    .onConflict("analysisId")
    .merge()
    .returning("*");
  return row;
}
