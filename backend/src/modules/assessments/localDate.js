const DATE_FIELDS = { year: "numeric", month: "2-digit", day: "2-digit" };

/** Returns the date of the instant `time` in the IANA `timeZone`, as "YYYY-MM-DD". */
export function formatLocalDate(time, timeZone) {
  const parts = new Intl.DateTimeFormat("en-US", { ...DATE_FIELDS, timeZone }).formatToParts(time);
  const { year, month, day } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name) {
  try {
    formatLocalDate(0, name);
    return true;
  } catch {
    return false;
  }
}
