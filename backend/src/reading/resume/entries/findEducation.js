import { createWordSet } from "../../skills/wordSet.js";
import { removeDuplicates } from "../../../grouping.js";
import { isDetailLine, parseEducationLine } from "./educationLines.js";

const MAJOR = /^(?:major|field of study) ?(?::| in) ([\p{L} &]{3,60})/iu;
const FACULTY = /\b(?:school|college|faculty) of\b/i;
export const IN_PROGRESS =
  /\b(?:expected|anticipated|in progress|pursuing|candidate|currently enrolled|ongoing)\b/i;
const SECONDARY_SCHOOL = /\b(?:high|secondary|grammar) school\b/i;
const FALLBACK_SECTION_KINDS = createWordSet(
  "header summary highlights certifications courses skills other experience",
);

/**
 * Returns degrees and schools as `{ degree, institution, level, subject, year, inProgress }`, with
 * the fields that they were read from in `origin`.
 */
export function findEducation(sections, now) {
  const entries = sections
    .filter(({ kinds }) => kinds.includes("education"))
    .flatMap(({ lines }) => groupIntoEntries(lines, true))
    .map(fillMissingField);
  if (entries.length === 0) entries.push(...findEntriesWithoutHeading(sections));

  const records = entries.map((entry) => createRecord(entry, now));
  return removeDuplicates(records, ({ degree, institution }) => `${degree} ${institution}`);
}

function findEntriesWithoutHeading(sections) {
  return sections
    .filter(({ kind }) => FALLBACK_SECTION_KINDS.has(kind))
    .flatMap(({ kind, lines }) =>
      groupIntoEntries(lines, false).filter(
        ({ degree, institution }) => degree && (institution || kind !== "experience"),
      ),
    );
}

// An entry has one degree, one institution and one date, in any order. A repeat starts the next.
function groupIntoEntries(lines, isEducationContext) {
  const entries = [{ lines: [], names: [] }];
  for (const line of lines) {
    entries.at(-1).major ??= MAJOR.exec(line.text)?.[1];
    if (isDetailLine(line)) continue;
    const { parts, names } = parseEducationLine(line, isEducationContext);
    if (startsNextEntry(parts, entries.at(-1))) entries.push(createNextEntry(entries.at(-1)));
    for (const { slot, field } of parts) {
      if (slot === "degree" && entries.at(-1).degree) entries.push({ lines: [], names: [] });
      entries.at(-1)[slot] ??= field;
      entries.at(-1).firstSlot ??= slot;
    }
    entries.at(-1).lines.push(line);
    entries.at(-1).names.push(...names);
  }
  return entries.filter(({ degree, institution }) => degree || institution);
}

// Where schools come first, a bare name ("MIT") that ended `previous` belongs to the next degree.
function createNextEntry(previous) {
  const lastLine = previous.lines.at(-1);
  const isSchoolFirst = previous.degree && previous.lines[0] !== previous.degree.line;
  const isSpare =
    isSchoolFirst && lastLine !== previous.degree.line && lastLine !== previous.institution?.line;
  return {
    lines: [],
    names: isSpare ? previous.names.filter(({ line }) => line === lastLine) : [],
  };
}

function startsNextEntry(parts, entry) {
  const isFaculty =
    parts.length === 1 && parts[0].slot === "institution" && FACULTY.test(parts[0].field.text);
  if (isFaculty && (!entry.degree || parts[0].field.text.search(FACULTY) === 0)) return false;
  if (parts[0]?.slot === "degree" && isCompleteWithoutDegree(entry)) return true;
  return parts.some(
    ({ slot }) => entry[slot] && (slot !== "period" || entry.firstSlot === "period"),
  );
}

// A subject, a school and dates, each on its own line.
function isCompleteWithoutDegree({ lines, names, institution, period }) {
  return (
    Boolean(institution && period) && names[0]?.line === lines[0] && institution.line === lines[1]
  );
}

// A name beside a degree is its school ("MIT"); a name beside a school is the subject.
function fillMissingField(entry) {
  const { degree, institution, names } = entry;
  if (!institution) {
    return {
      ...entry,
      institution: selectSchoolName(names, degree),
    };
  }
  const name = names.find(
    ({ line }) => line === institution.line || line === degree?.line || !degree,
  );
  if (!name || degree?.subject || degree?.level === "secondary") return entry;
  const text = degree ? `${degree.text}, ${name.text}` : name.text;
  return { ...entry, degree: { ...name, text, level: degree?.level, subject: name.text } };
}

function selectSchoolName(names, degree) {
  const isSameLine = (name) => name.line === degree.line;
  const continuesSubject = (name) => /^ ?[,&/]/.test(name.line.text.slice(degree.end, name.start));
  return (
    names.find((name) => isSameLine(name) && !continuesSubject(name)) ??
    names.find((name) => !isSameLine(name)) ??
    names.at(-1)
  );
}

function createRecord({ degree, institution, period, major, lines }, now) {
  const currentMonth = now.toISOString().slice(0, "YYYY-MM".length);
  const year = Number.parseInt(period?.to, 10) || null;
  const isSaidToBeUnfinished = lines.some((line) => {
    const isOwnLine =
      line === degree?.line || line === institution?.line || line.periods.includes(period);
    const cueIndex = line.text.search(IN_PROGRESS);
    return cueIndex === 0 || (cueIndex > 0 && isOwnLine);
  });
  return {
    degree: degree?.text.replace(" : ", ": ") ?? null,
    institution: institution?.text ?? null,
    level: degree?.level ?? (SECONDARY_SCHOOL.test(institution?.text) ? "secondary" : null),
    subject: major ?? degree?.subject ?? null,
    year,
    inProgress: isSaidToBeUnfinished || period?.to > currentMonth,
    origin: { degree, institution },
  };
}
