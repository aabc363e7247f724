import { findDegrees } from "../../degrees.js";
import { maskRanges } from "../../ranges.js";
import { splitWords } from "../words.js";
import { findFontChange, getFields } from "./fields.js";
import { isPlaceName } from "../../places.js";
import { isProse } from "./prose.js";
import { SCHOOL_NOUNS } from "./titleWords.js";

const DETAIL_LINE =
  /^(?:(?:relevant|related|selected|key|overall|cumulative) )?(?:activities|advisor|awards?|c?gpa|course ?work|courses|dean|dissertation|grade|hono(?:u)?rs|member|minor|modules|supervisor|thesis)\b/i;
const TABLE_HEADER =
  /^(?:course|degree|examination|qualification|year)[^\t\d]{0,20}\t[^\t\d]+\t\D+$/i;
const DETAIL_FIELD =
  /\d|\b(?:c?gpa|graduat\w+|expected|anticipated|laude|hono(?:u)?rs|major|minor|degree|class of|enrolled|completed)\b/i;
const OTHER_PEOPLES_DEGREE = /^\S+ (?:students|candidates|programs|programmes)\b/i;
// "Bachelor of Arts - BA" names one degree.
const MAX_SYNONYM_GAP = 3;
const MAX_LINE_LENGTH = 400;

/** Whether `line` describes an entry (its grade, thesis, courses) and so cannot start one. */
export function isDetailLine({ text }) {
  return text.length > MAX_LINE_LENGTH || DETAIL_LINE.test(text) || TABLE_HEADER.test(text);
}

/**
 * Returns the `parts` of an entry that `line` holds, as `{ slot, field }` where `slot` is "degree",
 * "institution" or "period", and the other `names` in it.
 */
export function parseEducationLine(line, isInEducationSection) {
  const degrees = findDegreeFields(
    line,
    isInEducationSection || getFields(line).some(isSchoolField),
  );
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

function findDegreeFields(line, isEducationContext) {
  // Two-letter states stay, since "MA" and "MS" are degrees too.
  const places = getFields(line).filter(({ text }) => text.length > 2 && isPlaceName(text));
  const text = maskRanges(line.text, [...places, ...findFontChange(line)], "\t");
  return findDegrees(text, { isEducationContext })
    .filter(({ start }) => !isEducationContext || !isProse(text.slice(0, start)))
    .filter(({ start }) => !OTHER_PEOPLES_DEGREE.test(text.slice(start)))
    .filter((degree, index, degrees) => !isSynonymOf(degree, degrees[index - 1]))
    .map((degree) => ({ ...degree, line, text: line.text.slice(degree.start, degree.end) }));
}

function isSynonymOf(degree, previous) {
  return degree.level === previous?.level && degree.start - previous.end <= MAX_SYNONYM_GAP;
}

function isSchoolField({ kind, text }) {
  return (
    kind !== "prose" && kind !== "title" && splitWords(text).some((word) => SCHOOL_NOUNS.has(word))
  );
}
