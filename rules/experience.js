const MONTHS_PER_YEAR = 12;

// A date without a month is taken as mid-year, so "2018 to 2021" counts as three years.
const DEFAULT_START_MONTH = 7;
const DEFAULT_END_MONTH = 6;

function getMonthIndex(date, defaultMonth) {
  const [year, month = defaultMonth] = date.split("-").map(Number);
  return year * MONTHS_PER_YEAR + month - 1;
}

/** Returns the role's months as a half-open range of month indexes, cut off at `now`. */
function getMonthRange({ start, end }, now) {
  const currentIndex = now.getUTCFullYear() * MONTHS_PER_YEAR + now.getUTCMonth();
  const firstIndex = getMonthIndex(start, DEFAULT_START_MONTH);
  const lastIndex =
    end === "present" ? currentIndex : getMonthIndex(end ?? start, DEFAULT_END_MONTH);
  return { from: firstIndex, to: Math.min(Math.max(lastIndex, firstIndex), currentIndex) + 1 };
}

/**
 * Counts the months that `roles` cover, with overlaps counted once. Undated roles count as 0.
 *
 * @param roles `{ start, end }` as "YYYY-MM", "YYYY" or null; `end` may be "present"
 */
export function countExperienceMonths(roles, now) {
  const ranges = roles
    .filter((role) => role.start)
    .map((role) => getMonthRange(role, now))
    .sort((first, second) => first.from - second.from);

  let monthCount = 0;
  let countedUntil = 0;
  for (const { from, to } of ranges) {
    monthCount += Math.max(0, to - Math.max(from, countedUntil));
    countedUntil = Math.max(countedUntil, to);
  }
  return monthCount;
}
