import { maskRanges } from "../../ranges.js";
import { splitWords } from "../words.js";
import { findCityStart, isCountryName, isPlaceName, isRegionName } from "../../places.js";
import { findSentenceStart, isProse } from "./prose.js";
import { getTitleScore, isOrganisationName, TitleScore } from "./titles.js";
import { EMPLOYMENT_TYPES, LEGAL_SUFFIXES } from "./titleWords.js";

const CELL_SEPARATOR = /\t|[|•·▪●◆♦]| \/\/ | \*| (?:at|At|AT|@) /;
const FIELD_SEPARATOR = /[,;](?![^()]{0,60}\))|: | -{1,2} ?|- |[–—]/;
// Templates and anonymised resumes leave placeholders, often with no separator around them.
const PLACEHOLDER_EMPLOYER = "Company Name";
const PLACEHOLDER_BOUNDARY = ` (?=${PLACEHOLDER_EMPLOYER}|City ?, State)|(?<=${PLACEHOLDER_EMPLOYER}) `;
const SEPARATOR = new RegExp(
  `(${CELL_SEPARATOR.source})|${FIELD_SEPARATOR.source}|${PLACEHOLDER_BOUNDARY}|$`,
  "g",
);
const CONTENT = /(?:\.(?=NET)|[\p{L}\d“"])(?:.*[\p{L}\d.)+#!”"])?/u;
const TRAILING_BRACKETS = / ?\(([^()]*)\)?$/;
const STRAY_BRACKET = /^([^(]*)\)$/;
const FULL_STOP = /(?<=\p{Ll}{4})\.$/u;
const ASIDE_KINDS = new Set(["place", "detail"]);
const DURATION = /^(?:\d\d?\+? (?:years?|yrs?|months?|mos?)\b[ )]?){1,2}$/i;
const CONTACT_DETAIL =
  /https?:|www\.|\w@\w|\d{3}[-. ]\d{4}|^\d{1,5} .{2,40} (?:St|Street|Ave|Avenue|Rd|Road|Blvd|Drive|Lane|Way)\b/;
const MAX_CITY_WORD_COUNT = 3;
const MAX_PARSED_LENGTH = 600;

const fieldsByLine = new WeakMap();

/**
 * Splits the header line of an entry, without its dates, into fields
 * `{ text, start, end, cellIndex, kind, line }`. `kind` is "title", "organisation", "place",
 * "detail" (a duration, link or employment type), "prose" or "name" (any other name).
 */
export function getFields(line) {
  if (!fieldsByLine.has(line)) fieldsByLine.set(line, parseFields(line));
  return fieldsByLine.get(line);
}

/** Returns the part of `field` between two offsets in its line as a field, or null if it is blank. */
export function sliceField({ line, cellIndex }, start, end) {
  const content = CONTENT.exec(line.text.slice(start, end));
  if (!content || !/\p{L}/u.test(content[0])) return null;

  const brackets = TRAILING_BRACKETS.exec(content[0]);
  const isUnclosed = !content[0].endsWith(")");
  const hasAside =
    brackets?.index > 0 &&
    (isUnclosed || ASIDE_KINDS.has(classifyField(brackets[1].split(", ").at(-1))));
  const text = hasAside
    ? content[0].slice(0, brackets.index)
    : content[0].replace(STRAY_BRACKET, "$1").replace(FULL_STOP, "");
  const offset = start + content.index;
  return {
    text,
    start: offset,
    end: offset + text.length,
    cellIndex,
    kind: classifyField(text),
    line,
  };
}

export function isNameField({ kind }) {
  return kind === "title" || kind === "organisation" || kind === "name";
}

function classifyField(text) {
  if (isPlaceName(text)) return "place";
  const isEmploymentType = EMPLOYMENT_TYPES.has(splitWords(text).join(" "));
  if (isEmploymentType || DURATION.test(text) || CONTACT_DETAIL.test(text)) return "detail";
  if (isProse(text.replace(TRAILING_BRACKETS, ""))) return "prose";
  if (getTitleScore(text) === TitleScore.CERTAIN) return "title";
  return isOrganisationName(text) || text === PLACEHOLDER_EMPLOYER ? "organisation" : "name";
}

function parseFields(line) {
  const fields = [];
  let [start, cellIndex] = [0, 0];
  const periods = line.periods.filter(({ end }) => end <= MAX_PARSED_LENGTH);
  const text = maskRanges(
    line.text.slice(0, MAX_PARSED_LENGTH),
    [...periods, ...findFontChange(line)],
    "\t",
  );
  for (const separator of text.matchAll(SEPARATOR)) {
    const field =
      separator.index > start && sliceField({ line, cellIndex }, start, separator.index);
    if (field) {
      const followsComma = line.text[start - 1] === "," && fields.at(-1)?.cellIndex === cellIndex;
      fields.push(...(followsComma ? resolveComma(fields.pop(), field) : [field]));
    }
    start = separator.index + separator[0].length;
    if (separator[1]) cellIndex += 1;
  }
  return fields.flatMap(splitOffSentence);
}

/** Returns the space, if any, at which the font changes between two capitalised words. */
export function findFontChange({ text, leadingRun }) {
  const start = leadingRun.length;
  const isBetweenNames = /^[\p{L}.)] (?:\/ )?\p{Lu}/u.test(text.slice(start - 1, start + 4));
  return start > 0 && start < MAX_PARSED_LENGTH && text.startsWith(leadingRun) && isBetweenNames
    ? [{ start, end: start + 1 }]
    : [];
}

// A description can run on from its header with nothing in between.
function splitOffSentence(field) {
  const offset = field.start + findSentenceStart(field.text);
  if (offset === field.start) return field;
  return [sliceField(field, field.start, offset), sliceField(field, offset, field.end)].filter(
    Boolean,
  );
}

// A comma also stands inside a name ("Elm Freight, Inc.") and inside a place ("Tulsa, OK").
function resolveComma(previous, field) {
  const [firstWord] = field.text.split(" ");
  const startsWithRegion =
    (firstWord.length <= 2 || firstWord === "State") && isRegionName(firstWord);
  const isMidLineRegion =
    startsWithRegion && previous.kind !== "title" && field.kind !== "organisation";

  if (isRegionName(field.text)) return [...splitOffCity(previous, field), field];
  if (LEGAL_SUFFIXES.has(splitWords(field.text).join(""))) {
    return [sliceField(previous, previous.start, field.end)];
  }
  if (!isMidLineRegion) return [previous, field];
  const region = sliceField(field, field.start, field.start + firstWord.length);
  return [
    ...splitOffCity(previous, region),
    region,
    sliceField(field, region.end, field.end),
  ].filter(Boolean);
}

function splitOffCity(field, region) {
  if (field.kind !== "name") return [field];
  const cityStart = field.start + findCityStart(field.text);
  const remainder = sliceField(field, field.start, cityStart);
  const isLong = field.text.split(" ").length > MAX_CITY_WORD_COUNT;
  if (remainder && (remainder.kind !== "name" || isLong)) {
    return [
      remainder,
      {
        ...field,
        text: field.line.text.slice(cityStart, field.end),
        start: cityStart,
        kind: "place",
      },
    ];
  }
  // Before a country, an unknown name that starts the line is more often an employer than a town.
  return [
    isCountryName(region.text) && field.start === 0
      ? { ...field, mayBeTown: true }
      : { ...field, kind: "place" },
  ];
}
