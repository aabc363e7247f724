import {
  ACHIEVEMENTS,
  getAchievementProgress,
  listEarnedCodes,
} from "@stepwell/rules/achievements.js";
import {
  computeStreaks,
  getActiveStreak,
  measureLedger,
  XP_BY_EVENT_TYPE,
} from "@stepwell/rules/progress.js";
import { runInTransaction } from "../../config/database.js";
import { getEarliestLocalDate } from "../../localDates.js";
import * as model from "./progress.model.js";

/**
 * Adds an event to the user's ledger and awards the achievements that it completes. A second event
 * with the same `type` and `key` is ignored.
 *
 * @param event `{ type, key, value?, localDate? }`; `localDate` marks a day of learning
 */
export function recordEvent(context, userId, event) {
  return runInTransaction(context, async ({ database, clock }) => {
    const now = clock.now();
    const xp = XP_BY_EVENT_TYPE[event.type] ?? 0;
    // Without the lock, parallel events would each be counted without the other.
    await model.lockLedger(database, userId);
    const isNew = await model.insertEvent(database, { ...event, userId, xp, createdAt: now });
    if (!isNew) return;

    const metrics = measureLedger(await model.listEvents(database, userId));
    const achievements = listEarnedCodes(metrics).map((code) => ({ userId, code, earnedAt: now }));
    if (achievements.length > 0) await model.insertAchievements(database, achievements);
  });
}

/**
 * Returns `{ xp, streakCurrent, streakBest, lastLearnDate, badgeCount, newBadgeCodes }`.
 * `streakCurrent` is 0 once the streak has lapsed in every time zone; the app applies its own date.
 */
export async function getTotals({ database, clock }, userId) {
  const { learningDates, ...totals } = await model.findTotals(database, userId);
  const streaks = computeStreaks(learningDates);
  const earliestLocalDate = getEarliestLocalDate(clock.now());
  return { ...totals, ...streaks, streakCurrent: getActiveStreak(streaks, earliestLocalDate) };
}

export async function listAchievements({ database }, userId) {
  const [events, earnedAchievements] = await Promise.all([
    model.listEvents(database, userId),
    model.listAchievements(database, userId),
  ]);
  const metrics = measureLedger(events);
  const earnedAtByCode = new Map(earnedAchievements.map(({ code, earnedAt }) => [code, earnedAt]));
  return ACHIEVEMENTS.map((achievement) => ({
    ...achievement,
    progress: getAchievementProgress(achievement, metrics),
    earnedAt: earnedAtByCode.get(achievement.code) ?? null,
  }));
}

export function markAchievementsSeen({ database }, userId, codes) {
  return model.markAchievementsSeen(database, userId, codes);
}
