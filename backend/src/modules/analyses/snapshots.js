// An analysis is computed when it is read. What is stored is its readiness history, and the levels
// it last showed, which it keeps showing while the user has no saved resume.
import { isDeepStrictEqual } from "node:util";
import { hasPremiumAccess } from "@stepwell/rules/plans.js";
import * as model from "./analyses.model.js";

/** Returns `{ lastLevels, history }` for `gap`, extending `history` if readiness has changed. */
export function createSnapshot(gap, now, history = []) {
  const { readiness } = gap;
  const skills = gap.items.flatMap((item) => item.anyOf);
  const hasChanged = readiness !== null && readiness !== history.at(-1)?.readiness;
  return {
    lastLevels: Object.fromEntries(skills.map((skill) => [skill.skillId, skill.level])),
    history: hasChanged ? [...history, { readiness, recordedAt: now.toISOString() }] : history,
  };
}

/**
 * Stores the snapshot of `gap` if it differs, and returns the up-to-date analysis.
 *
 * @param hasResume as read for `gap`. If the resume was deleted during that read, `gap` lacks its
 *   levels and must not replace them.
 */
export async function updateSnapshot({ database, clock }, analysis, { gap, hasResume }) {
  const { lastLevels, history } = analysis;
  const snapshot = createSnapshot(gap, clock.now(), history);
  if (isDeepStrictEqual(snapshot, { lastLevels, history })) return analysis;

  await model.storeSnapshot(database, analysis, snapshot, hasResume);
  return { ...analysis, ...snapshot };
}

/** A user whose plan has lapsed keeps the points recorded until then. Other free users get null. */
export function selectVisibleHistory({ plan, planExpiresAt }, history) {
  if (hasPremiumAccess(plan)) return history;
  if (!planExpiresAt) return null;
  return history.filter(({ recordedAt }) => new Date(recordedAt) <= planExpiresAt);
}
