import { findDegrees } from "../../degrees.js";
import { maskRanges, splitWords } from "../words.js";
import { findFontChange, getFields } from "./fields.js";
import { isPlaceName } from "./places.js";
import { isProse } from "./prose.js";
import { SCHOOL_NOUNS } from "./titleWords.js";

const DETAIL_LINE =
  /^(?:(?:relevant|related|selected|key|overall|cumulative) )?(?:activities|advisor|awards?|c?gpa|course ?work|courses|dean|dissertation|grade|hono(?:u)?rs|member|minor|modules|supervisor|thesis)\b/i;
const TABLE_HEADER =
  /^(?:course|degree|examination|qualification|year)[^\t\d]{0,20}\t[^\t\d]+\t\D+$/i;
const MAJOR = /^(?:major|field of study) ?(?::| in) ([\p{L} &]{3,60})/iu;
const FACULTY = /\b(?:school|college|faculty) of\b/i;
const DETAIL_FIELD =
  /\d|\b(?:c?gpa|graduat\w+|expected|anticipated|laude|hono(?:u)?rs|major|minor|degree|class of|enrolled|completed)\b/i;
export const IN_PROGRESS =
  /\b(?:expected|anticipated|in progress|pursuing|candidate|currently enrolled|ongoing)\b/i;
const SECONDARY_SCHOOL = /\b(?:high|secondary|grammar) school\b/i;
const FALLBACK_SECTION_KINDS = new Set([
  "header",
  "summary",
  "highlights",
  "certifications",
  "courses",
  "skills",
  "other",
  "experience",
]);
// "Bachelor of Arts - BA" names one degree.
const MAX_SYNONYM_GAP = 3;
const MAX_LINE_LENGTH = 400;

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
  return [
    ...new Map(
      records.map((record) => [`${record.degree} ${record.institution}`, record]),
    ).values(),
  ];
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
    if (
      DETAIL_LINE.test(line.text) ||
      TABLE_HEADER.test(line.text) ||
      line.text.length > MAX_LINE_LENGTH
    )
      continue;
    const { parts, names } = parseLine(
      line,
      isEducationContext || getFields(line).some(isSchoolField),
    );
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
  if (isFaculty && !entry.degree) return false;
  return parts.some(
    ({ slot }) => entry[slot] && (slot !== "period" || entry.firstSlot === "period"),
  );
}

function parseLine(line, isEducationContext) {
  // Two-letter states stay, since "MA" and "MS" are degrees too.
  const places = getFields(line).filter(({ text }) => text.length > 2 && isPlaceName(text));
  const degrees = findDegrees(maskRanges(line.text, [...places, ...findFontChange(line)], "\t"), {
    isEducationContext,
  })
    .filter(({ start }) => !isEducationContext || !isProse(line.text.slice(0, start)))
    .filter(
      ({ level, start }, index, all) =>
        level !== all[index - 1]?.level || start - all[index - 1].end > MAX_SYNONYM_GAP,
    )
    .map((degree) => ({ ...degree, line, text: line.text.slice(degree.start, degree.end) }));
  const remainder =
    degrees.length > 0 ? { ...line, text: maskRanges(line.text, degrees, "\t") } : line;
  const fields = getFields(remainder).map((field) => ({ ...field, line }));
  const isDescription = degrees.length === 0 && fields[0]?.kind === "prose";
  if (isDescription) return { parts: [], names: [] };

  const institutions = fields.filter(isSchoolField);
  const parts = [
    ...degrees.map((field) => ({ slot: "degree", field })),
    ...institutions.map((field) => ({ slot: "institution", field })),
    ...line.periods.map((field) => ({ slot: "period", field })),
  ].sort((first, second) => first.field.start - second.field.start);
  const names = fields.filter(
    (field) =>
      ["name", "organisation"].includes(field.kind) &&
      !isSchoolField(field) &&
      !DETAIL_FIELD.test(field.text),
  );
  return { parts, names: line.isBullet && parts.length === 0 ? [] : names };
}

function isSchoolField({ kind, text }) {
  return (
    kind !== "prose" && kind !== "title" && splitWords(text).some((word) => SCHOOL_NOUNS.has(word))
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
