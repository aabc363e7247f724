import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";
import { subDays } from "date-fns/subDays";

export const REMINDER_LEAD_DAYS = 30;
const REMINDER_HOUR = 9;

export const FUTURE_ISSUE_DATE_MESSAGE = "The issue date can't be in the future";

/**
 * Returns `{ status, daysLeft, reminderAt }` in the time zone of the caller. `status` is
 * `permanent`, `valid`, `expiring` or `expired`; `reminderAt` is null unless it is after `now`.
 */
export function getRenewal({ expiresOn }, now) {
  if (!expiresOn) return { status: "permanent", daysLeft: null, reminderAt: null };

  const expiryDate = parseISO(expiresOn);
  const daysLeft = differenceInCalendarDays(expiryDate, now);
  if (daysLeft < 0) return { status: "expired", daysLeft, reminderAt: null };

  const reminderAt = setHours(subDays(expiryDate, REMINDER_LEAD_DAYS), REMINDER_HOUR);
  return {
    status: daysLeft <= REMINDER_LEAD_DAYS ? "expiring" : "valid",
    daysLeft,
    reminderAt: reminderAt > now ? reminderAt : null,
  };
}

/** Returns `certifications` with the earliest expiry first, and those with none last. */
export function sortCertifications(certifications) {
  const getSortKey = ({ expiresOn, name }) => `${expiresOn ?? "9999-12-31"} ${name}`;
  return [...certifications].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}

/**
 * Joins the certifications that the user recorded with those on their resume. A recorded one
 * replaces the resume's entry for it, whose dates may be missing or out of date.
 */
export function mergeHeldCertifications(recordedCertifications, resumeCertifications = []) {
  const isRecorded = ({ certificationId, region }) =>
    Boolean(certificationId) &&
    recordedCertifications.some(
      (recorded) =>
        recorded.certificationId === certificationId && (!region || recorded.region === region),
    );
  return [...recordedCertifications, ...resumeCertifications.filter((held) => !isRecorded(held))];
}
