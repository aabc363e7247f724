export const XP_BY_EVENT_TYPE = { step: 20, assessment: 30, certification: 50, analysis: 10 };

const DAY_MS = 24 * 60 * 60 * 1000;

/** "YYYY-MM-DD" parses as UTC, so neither a time zone nor daylight saving changes the count. */
function countDaysBetween(earlierDate, laterDate) {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

/**
 * `streakCurrent` is the run of consecutive days that ends on `lastLearnDate`.
 *
 * @param learningDates local dates as "YYYY-MM-DD", in any order and with any repeats
 */
export function computeStreaks(learningDates) {
  let streakCurrent = 0;
  let streakBest = 0;
  let lastLearnDate = null;
  for (const date of [...new Set(learningDates)].sort()) {
    const isConsecutive = lastLearnDate !== null && countDaysBetween(lastLearnDate, date) === 1;
    streakCurrent = isConsecutive ? streakCurrent + 1 : 1;
    streakBest = Math.max(streakBest, streakCurrent);
    lastLearnDate = date;
  }
  return { streakCurrent, streakBest, lastLearnDate };
}

/** Returns the streak to show on the local date `today`: 0 if it ended before yesterday. */
export function getActiveStreak({ streakCurrent, lastLearnDate }, today) {
  return lastLearnDate && countDaysBetween(lastLearnDate, today) <= 1 ? streakCurrent : 0;
}

/**
 * Returns the metrics that achievements are measured by: `xp`, `streak`, `learningDays`,
 * `bestScore`, and the number of events of each type that occurs, under the type's name.
 *
 * @param events the user's ledger, as `{ type, xp, value, localDate }`
 */
export function measureLedger(events) {
  const learningDates = new Set(events.map((event) => event.localDate).filter(Boolean));
  const metrics = {
    xp: 0,
    bestScore: 0,
    streak: computeStreaks(learningDates).streakBest,
    learningDays: learningDates.size,
  };
  for (const { type, xp, value } of events) {
    metrics[type] = (metrics[type] ?? 0) + 1;
    metrics.xp += xp;
    if (type === "assessment") metrics.bestScore = Math.max(metrics.bestScore, value);
  }
  return metrics;
}
