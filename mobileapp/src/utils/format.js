import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** "2027-03-05" or an ISO timestamp -> "Mar 5, 2027", in the device's time zone. */
export function formatDate(isoDate) {
  return format(parseISO(isoDate), "MMM d, yyyy");
}

/** A Date -> "2027-03-05", in the device's time zone. */
export function formatIsoDate(date) {
  return format(date, "yyyy-MM-dd");
}

/** 84 -> "1:24" */
export function formatCountdown(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** ["Coursera", null, "6 h"] -> "Coursera · 6 h" */
export function joinFacts(facts, separator = " · ") {
  return facts.filter(Boolean).join(separator);
}

/** Makes the spaces of `text` non-breaking, so that "about 3 h" wraps as one word. */
export function preventWrapping(text) {
  return text.replaceAll(" ", "\u00a0");
}
