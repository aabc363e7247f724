import { PRESENT } from "@stepwell/rules/months.js";

/** Current roles come first, then by end and start date. Undated roles keep their order, last. */
function compareByRecency(first, second) {
  const getSortKey = ({ start, end }) =>
    `${end === PRESENT ? "9999" : (end ?? start ?? "")} ${start ?? ""}`;
  return getSortKey(second).localeCompare(getSortKey(first));
}

/** Returns the `roles`, newest first, and `education` of a resume's profile, or of none, for a prompt. */
export function summarizeProfile(profile) {
  const { roles = [], education = [] } = profile ?? {};
  return {
    roles: roles
      .toSorted(compareByRecency)
      .map(({ title, employer, start, end }) => ({ title, employer, start, end })),
    education: education.map(({ degree, institution, year, inProgress }) => ({
      degree,
      institution,
      year,
      inProgress,
    })),
  };
}
