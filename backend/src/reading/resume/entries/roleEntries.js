import { findDegrees } from "../../degrees.js";
import {
  hasSharedDates,
  inheritFromGroup,
  isGroupHeader,
  startsWithEmployerLine,
} from "./employerGroups.js";
import { findRoleHeaders } from "./roleHeaders.js";
import { findRoleNames } from "./roleNames.js";

const MAX_TITLE_WORD_COUNT = 8;
const SENTENCE_OPENER = /^(?:A|An|As|I|In|The) /;
const AWARD = /\baward|\bof the (?:year|quarter|month)\b/i;

/**
 * Reads the `lines` of one section as entries `{ title, employer, period, anchor, lines, allLines }`.
 * `lines` is the header, `anchor` its dated line, and `allLines` the header with its description.
 */
export function readRoleEntries(lines) {
  const headers = findRoleHeaders(lines).map((header) => ({ ...header, ...findRoleNames(header) }));
  const completeHeader = headers.find(({ title, employer, period }) => title && employer && period);
  const datedTitle = headers.find(({ title, period }) => title && period)?.title;

  const entries = [];
  let group = null;
  for (const [index, header] of headers.entries()) {
    if (!header.title && isGroupHeader(header, headers[index + 1])) {
      const employer = header.employer ?? header.otherNames[0];
      if (employer) group = { ...header, employer };
      continue;
    }
    const entry = header.title
      ? inheritFromGroup(header, group)
      : guessTitle(header, completeHeader);
    if (!entry.title || (!header.period && !isUndatedRole(header, datedTitle, group))) continue;
    entries.push(entry);
    if (entry.employer !== group?.employer) group = startsWithEmployerLine(entry) ? entry : null;
  }
  return attachDescriptions(entries, lines);
}

/** Whether the field is unmistakably a job title, and not a sentence, an award or a degree. */
export function isPlainTitle({ kind, text }) {
  return (
    kind === "title" &&
    text.split(" ").length <= MAX_TITLE_WORD_COUNT &&
    /^\p{Lu}/u.test(text) &&
    !SENTENCE_OPENER.test(text) &&
    !AWARD.test(text) &&
    findDegrees(text).length === 0
  );
}

// No field has a known title noun, so the title is taken to stand where it does in `completeHeader`.
function guessTitle(header, completeHeader) {
  const { employer, otherNames, period } = header;
  if (!period || (!period.isRange && !employer)) return header;

  const [first, second] = otherNames;
  if (employer || !second) return { ...header, title: first };
  return completeHeader && isEmployerFirst(completeHeader)
    ? { ...header, employer: first, title: second }
    : { ...header, title: first, employer: second };
}

function isEmployerFirst(header) {
  const { employer, title } = header;
  return employer.line === title.line
    ? employer.start < title.start
    : startsWithEmployerLine(header);
}

// Among dated roles, a title without dates is usually a line of a description.
function isUndatedRole({ title, employer }, datedTitle, group) {
  if (!isPlainTitle(title)) return false;
  if (title.line.isBullet) return !datedTitle && Boolean(employer);
  if (!datedTitle || hasSharedDates(group)) return true;
  if (title.line.style !== datedTitle.line.style) return false;
  if (title.line.style !== "") return true;
  return employer?.kind === "organisation" && title.line.indent <= datedTitle.line.indent;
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
