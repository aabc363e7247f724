import { findDegrees } from "../../degrees.js";
import { matchRole } from "../../skills/roles.js";
import { createWordSet } from "../../skills/wordSet.js";
import { groupBy } from "../../../grouping.js";
import { findNarrativeEntries } from "./narrativeRoles.js";
import { isPlainTitle, readRoleEntries } from "./roleEntries.js";

const ROLE_SECTION_KINDS = new Set(["experience", "volunteering"]);
// A role lands in one of these when its own heading is missing or has unknown wording.
const MIXED_SECTION_KINDS = createWordSet("header summary highlights achievements skills other");
const FALLBACK_SECTION_KINDS = createWordSet(
  "activities projects education contact languages interests certifications",
);

const MAX_TEXT_AFTER_DATES = 32;

/**
 * Returns the roles in `sections` as `{ title, employer, start, end, roleId, origin }`. `origin`
 * has the `title` and `employer` fields and all the role's `lines`.
 */
export function findRoles(sections, taxonomy) {
  const entries = sections.flatMap((section) => {
    if (ROLE_SECTION_KINDS.has(section.kind)) return readRoleEntries(section.lines);
    const isMixed = MIXED_SECTION_KINDS.has(section.kind) || section.kinds.includes("experience");
    return isMixed ? readCertainEntries(section) : [];
  });
  if (entries.length === 0) {
    const fallbackSections = sections.filter(({ kind }) => FALLBACK_SECTION_KINDS.has(kind));
    entries.push(...fallbackSections.flatMap(readCertainEntries));
  }
  if (entries.length === 0) {
    entries.push(...sections.flatMap(({ lines }) => lines.flatMap(findNarrativeEntries)));
  }
  const roles = entries.map((entry) => createRole(entry, taxonomy));
  return mergeDuplicates(roles.filter(({ title }) => !isDegreeName(title)));
}

// "Associate of Arts" is a degree; "MBA Intern" is a role.
function isDegreeName(title) {
  return / of | degree/i.test(title) && findDegrees(title)[0]?.start === 0;
}

function readCertainEntries(section) {
  if (!section.lines.some((line) => line.periods.some((period) => period.isRange))) return [];
  return readRoleEntries(section.lines).filter(
    ({ title, period, anchor }) => period?.isRange && isPlainTitle(title) && hasDatesAtEdge(anchor),
  );
}

function hasDatesAtEdge({ text, periods }) {
  return periods.some(({ start, end }) => start === 0 || text.length - end <= MAX_TEXT_AFTER_DATES);
}

function createRole({ title, employer, period, allLines }, taxonomy) {
  return {
    title: title.text,
    employer: employer?.text ?? null,
    start: period?.from ?? null,
    end: period?.to ?? null,
    roleId: matchRole(title.text, taxonomy)?.id ?? null,
    origin: { title, employer, lines: allLines },
  };
}

function mergeDuplicates(roles) {
  const getKey = ({ title, employer, start, end }) =>
    [title, employer, start, end].join().toLowerCase();
  return Array.from(groupBy(roles, getKey).values(), (copies) => ({
    ...copies[0],
    origin: { ...copies[0].origin, lines: copies.flatMap(({ origin }) => origin.lines) },
  }));
}
