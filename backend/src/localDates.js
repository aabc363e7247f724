import { addHours } from "date-fns/addHours";

const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;
const DATE_FIELDS = { year: "numeric", month: "2-digit", day: "2-digit" };

/** Returns the date of the instant `time` in the IANA `timeZone`, as "YYYY-MM-DD". */
export function formatLocalDate(time, timeZone) {
  const parts = new Intl.DateTimeFormat("en-US", { ...DATE_FIELDS, timeZone }).formatToParts(time);
  const { year, month, day } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}

export function formatUtcDate(time) {
  return time.toISOString().split("T")[0];
}

/** Returns the date at `now` in the time zone that is furthest behind. */
export function getEarliestLocalDate(now) {
  return formatUtcDate(addHours(now, MIN_UTC_OFFSET_HOURS));
}

/** Returns the date at `now` in the time zone that is furthest ahead. */
export function getLatestLocalDate(now) {
  return formatUtcDate(addHours(now, MAX_UTC_OFFSET_HOURS));
}

export function isTimeZone(name) {
  try {
    formatLocalDate(0, name);
    return true;
  } catch {
    return false;
  }
}
