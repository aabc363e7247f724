import { findDegrees } from "../../degrees.js";
import { matchRole } from "../../skills/roles.js";
import { isFunctionWord } from "../../skills/vocabulary.js";
import { sliceField } from "./fields.js";
import { findNarrativeEntries } from "./narrativeRoles.js";
import { findRoleHeaders } from "./roleHeaders.js";
import { findRoleNames, isInSameCell } from "./roleNames.js";

const ROLE_SECTION_KINDS = new Set(["experience", "volunteering"]);
// A role lands in one of these when its own heading is missing or has unknown wording.
const MIXED_SECTION_KINDS = new Set([
  "header",
  "summary",
  "highlights",
  "achievements",
  "skills",
  "other",
]);
const FALLBACK_SECTION_KINDS = new Set([
  "activities",
  "projects",
  "education",
  "contact",
  "languages",
  "interests",
  "certifications",
]);

const MAX_TITLE_WORD_COUNT = 8;
const MAX_TEXT_AFTER_DATES = 32;
const AWARD = /\baward|\bof the (?:year|quarter|month)\b/i;

/**
 * Returns the roles in `sections` as `{ title, employer, start, end, roleId, origin }`. `origin`
 * has the `title` and `employer` fields, the `headerLines`, and all the role's `lines`.
 */
export function findRoles(sections, taxonomy) {
  const entries = sections.flatMap((section) => {
    if (ROLE_SECTION_KINDS.has(section.kind)) return readEntries(section);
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
  return mergeDuplicates(entries.map((entry) => createRole(entry, taxonomy)));
}

function readCertainEntries(section) {
  if (!section.lines.some((line) => line.periods.some((period) => period.isRange))) return [];
  return readEntries(section).filter(
    ({ title, period, anchor }) => period?.isRange && isPlainTitle(title) && hasDatesAtEdge(anchor),
  );
}

function hasDatesAtEdge({ text, periods }) {
  return periods.some(({ start, end }) => start === 0 || text.length - end <= MAX_TEXT_AFTER_DATES);
}

function isPlainTitle({ kind, text }) {
  const words = text.split(" ");
  if (kind !== "title" || words.length > MAX_TITLE_WORD_COUNT || !/^\p{Lu}/u.test(text))
    return false;
  return (
    !isFunctionWord(words[0].toLowerCase()) && !AWARD.test(text) && findDegrees(text).length === 0
  );
}

function readEntries({ lines }) {
  const headers = findRoleHeaders(lines).map((header) => ({ ...header, ...findRoleNames(header) }));
  const model = headers.find(({ title, employer, period }) => title && employer && period);
  const datedTitle = headers.find(({ title, period }) => title && period)?.title;

  const entries = [];
  // The header of an employer that has several roles listed under it.
  let group = null;
  headers.forEach((header, index) => {
    const next = headers[index + 1];
    const entry = header.title ? inheritFromGroup(header, group) : guessTitle(header, next, model);
    if (!entry.title) {
      if (entry.employer && (entry.period || lacksOwnEmployer(next))) group = entry;
    } else if (header.period || isUndatedRole(header, datedTitle, group)) {
      entries.push(entry);
      if (entry.employer !== group?.employer) group = startsWithEmployerLine(entry) ? entry : null;
    }
  });
  return attachDescriptions(entries, lines);
}

function startsWithEmployerLine({ lines, title, employer }) {
  return Boolean(employer) && lines.indexOf(employer.line) < lines.indexOf(title.line);
}

function lacksOwnEmployer(header) {
  if (!header?.title) return false;
  return (
    !header.employer ||
    (header.employer.kind === "name" && isInSameCell(header.employer, header.title))
  );
}

function inheritFromGroup(header, group) {
  if (!group || !lacksOwnEmployer(header)) return header;
  const { title, employer: qualifier } = header;
  if (qualifier && !isCertainGroup(group)) return header;
  const fullTitle =
    qualifier?.end > title.end ? sliceField(title, title.start, qualifier.end) : title;
  return {
    ...header,
    title: { ...fullTitle, kind: title.kind },
    employer: group.employer,
    period: header.period ?? group.period,
  };
}

function isCertainGroup({ employer, title }) {
  return !title || employer.kind === "organisation" || employer.line.style !== "";
}

// No field has a known title noun, so the title is taken to stand where it does in `model`.
function guessTitle(header, next, model) {
  const { employer, otherNames, period } = header;
  const hasOneName = otherNames.length === (employer ? 0 : 1);
  const isGroup =
    lacksOwnEmployer(next) &&
    (next.period ? containsPeriod(period, next.period) : hasOneName || !next.employer);
  if (!period || isGroup) return { ...header, employer: employer ?? otherNames[0] };
  if (!period.isRange && !employer) return header;
  if (employer || otherNames.length < 2) return { ...header, title: otherNames[0] };

  const getOrder = (field) =>
    model.lines.indexOf(field.line) + field.start / field.line.text.length;
  const isEmployerFirst = model && getOrder(model.employer) < getOrder(model.title);
  const [first, second] = otherNames;
  return {
    ...header,
    title: isEmployerFirst ? second : first,
    employer: isEmployerFirst ? first : second,
  };
}

function containsPeriod(outer, inner) {
  const getYear = (date) => date?.slice(0, "YYYY".length);
  return getYear(outer?.from) <= getYear(inner.from) && getYear(inner.to) <= getYear(outer.to);
}

// Among dated roles, a title without dates is usually a line of a description.
function isUndatedRole({ title, employer }, datedTitle, group) {
  if (!isPlainTitle(title)) return false;
  if (title.line.isBullet) return !datedTitle && Boolean(employer);
  if (!datedTitle || (group?.period && group.anchor === group.employer.line)) return true;
  const hasTitleStyle = title.line.style === datedTitle.line.style;
  return (
    hasTitleStyle &&
    (title.line.style !== "" ||
      (employer?.kind === "organisation" && title.line.indent <= datedTitle.line.indent))
  );
}

function attachDescriptions(entries, lines) {
  const indexByLine = new Map(lines.map((line, index) => [line, index]));
  return entries.map((entry, index) => ({
    ...entry,
    allLines: lines.slice(
      indexByLine.get(entry.lines[0]),
      indexByLine.get(entries[index + 1]?.lines[0]),
    ),
  }));
}

function createRole({ title, employer, period, lines, allLines }, taxonomy) {
  return {
    title: title.text,
    employer: employer?.text ?? null,
    start: period?.from ?? null,
    end: period?.to ?? null,
    roleId: matchRole(title.text, taxonomy)?.id ?? null,
    origin: { title, employer, headerLines: lines, lines: allLines },
  };
}

function mergeDuplicates(roles) {
  const rolesByKey = new Map();
  for (const role of roles) {
    const key = [role.title, role.employer, role.start, role.end].join().toLowerCase();
    if (rolesByKey.has(key)) rolesByKey.get(key).origin.lines.push(...role.origin.lines);
    else rolesByKey.set(key, role);
  }
  return [...rolesByKey.values()];
}
