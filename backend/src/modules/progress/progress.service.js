import { XP_BY_EVENT_TYPE } from "@stepwell/rules/progress.js";
import * as model from "./progress.model.js";

/**
 * Adds an event to the user's ledger. A second event with the same `type` and `key` is ignored.
 *
 * @param event `{ type, key, value?, localDate? }`; `localDate` marks a day of learning
 */
export async function recordEvent({ database, clock }, userId, event) {
  const xp = XP_BY_EVENT_TYPE[event.type] ?? 0;
  await model.insertEvent(database, { ...event, userId, xp, createdAt: clock.now() });
}

export function getTotals({ database }, userId) {
  return model.sumXp(database, userId);
}
