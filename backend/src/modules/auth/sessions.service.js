import { addDays } from "date-fns/addDays";
import * as plans from "../plans/plans.service.js";
import * as model from "./sessions.model.js";

const SESSION_LIFETIME_DAYS = 180;

/** Returns the bearer token of a new session. */
export async function startSession({ database, clock, sessionTokens }, userId) {
  const expiresAt = addDays(clock.now(), SESSION_LIFETIME_DAYS);
  return sessionTokens.signToken(await model.insertSession(database, { userId, expiresAt }));
}

/** Returns `{ id, user }`, with the user's effective plan, or null for an invalid token. */
export async function findSession(context, token) {
  const id = context.sessionTokens.readSessionId(token);
  const user = id && (await model.findSessionUser(context.database, id));
  return user ? { id, user: await plans.resolvePlan(context, user) } : null;
}

export function endSession({ database }, sessionId) {
  return model.deleteSession(database, sessionId);
}

export function purgeExpiredSessions({ database, clock }) {
  return model.deleteExpiredSessions(database, clock.now());
}
