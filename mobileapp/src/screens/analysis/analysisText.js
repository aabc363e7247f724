import { IMPORTANCE_LABELS } from "@stepwell/rules/levels.js";
import { formatCount } from "@stepwell/rules/text.js";
import { isToday } from "date-fns/isToday";
import { formatDate, joinFacts, preventWrapping } from "../../utils/format";

export function formatGapHours(hours) {
  return `${hours.toLocaleString("en-US")} h`;
}

export function formatStatusCounts({ have, partial, missing }) {
  return joinFacts(
    [`${have} have`, `${partial} partial`, `${missing} missing`].map(preventWrapping),
  );
}

/** "Must have · you 35, needs 60" */
export function formatGapDetails({ typical, importance, level, minLevel }) {
  const source = typical ? "Typical for the role" : IMPORTANCE_LABELS[importance];
  return `${source} · you ${level}, needs ${minLevel}`;
}

/** "Example Health · today" */
export function formatJobOrigin({ employer, createdAt }) {
  const date = isToday(createdAt) ? "today" : preventWrapping(formatDate(createdAt));
  return employer ? `${employer} · ${date}` : `Added ${date}`;
}

/** The text for the share sheet. It holds no line of the resume. */
export function formatShareSummary({ title, employer, readiness, totalHours, items }) {
  function formatGroup(label, status) {
    const names = items.filter((item) => item.status === status).map((item) => item.name);
    return names.length > 0 && `${label}: ${names.join("; ")}`;
  }

  return [
    `${employer ? `${title} at ${employer}` : title}: ${readiness}% ready`,
    formatGroup("Have", "have"),
    formatGroup("Partial", "partial"),
    formatGroup("Missing", "missing"),
    totalHours > 0 &&
      `About ${formatCount(totalHours, "hour")} of study and practice to close the gaps.`,
    "From my Stepwell gap analysis",
  ]
    .filter(Boolean)
    .join("\n\n");
}
