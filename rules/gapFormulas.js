const PARTIAL_THRESHOLD_PERCENT = 40;
const HOURS_PER_LEVEL_POINT = 1.5;
const MIN_GAP_HOURS = 5;

export function getGapStatus(level, minLevel) {
  if (level >= minLevel) return "have";
  // Integer arithmetic keeps the boundary exact; 0.4 has no exact binary representation.
  return level * 100 >= minLevel * PARTIAL_THRESHOLD_PERCENT ? "partial" : "missing";
}

export function estimateGapHours(level, minLevel) {
  if (level >= minLevel) return 0;
  return Math.max(MIN_GAP_HOURS, Math.round((minLevel - level) * HOURS_PER_LEVEL_POINT));
}

/** Returns the part of an item's importance that the user's level earns. */
export function getEarnedWeight({ importance, level, minLevel }) {
  return importance * Math.min(level / minLevel, 1);
}

/** Returns readiness as a whole percentage, or null when `items` is empty. */
export function computeReadiness(items) {
  if (items.length === 0) return null;
  const earnedWeight = items.reduce((sum, item) => sum + getEarnedWeight(item), 0);
  const totalWeight = items.reduce((sum, item) => sum + item.importance, 0);
  // Dropping floating-point error first makes an exact half round up in any order of items.
  return Math.round(Number(((earnedWeight / totalWeight) * 100).toFixed(9)));
}
