import { isFunctionWord } from "../../skills/vocabulary.js";
import { maskRanges, splitWords } from "../words.js";
import { findCityStart, isCountryName, isPlaceName, isRegionName } from "./places.js";
import { getTitleScore, isOrganisationName, TitleScore } from "./titles.js";
import {
  DUTY_VERBS,
  EMPLOYMENT_TYPES,
  LEGAL_SUFFIXES,
  PARTICIPLE_ADJECTIVES,
} from "./titleWords.js";

const CELL_SEPARATOR = /\t|[|•·▪●◆♦]| \/\/ | (?:at|At|AT|@) /;
// "Company Name" is the employer that templates and anonymised resumes leave in place.
const FIELD_SEPARATOR =
  /[,;](?![^()]{0,60}\))|: | -{1,2} ?|- |[–—]| (?=Company Name)|(?<=Company Name) /;
const SEPARATOR = new RegExp(`(${CELL_SEPARATOR.source})|${FIELD_SEPARATOR.source}|$`, "g");
const CONTENT = /[\p{L}\d.“"](?:.*[\p{L}\d.)+#!”"])?/u;
const TRAILING_BRACKETS = / ?\(([^()]*)\)?$/;
const DURATION = /^(?:\d\d?\+? (?:years?|yrs?|months?|mos?)\b[ )]?){1,2}$/i;
const CONTACT_DETAIL = /https?:|www\.|\w@\w|\d{3}[-. ]\d{4}/;
const MAX_CITY_WORD_COUNT = 3;
const MAX_LOWER_CASE_NAME_WORD_COUNT = 4;
const MAX_NAME_WORD_COUNT = 12;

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
  const hasAside = brackets && ["place", "detail"].includes(classifyField(brackets[1]));
  const text = hasAside ? content[0].slice(0, brackets.index) : content[0];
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

/** Whether `text` reads as a sentence or a duty, as opposed to a name. */
export function isProse(text) {
  const words = text.split(" ");
  const firstWord = words[0].toLowerCase();
  const isPastTense = /^[a-z-]{2,}[^e]ed$/.test(firstWord) && !PARTICIPLE_ADJECTIVES.has(firstWord);
  const contentWords = words.filter((word) => !isFunctionWord(word));
  const lowerCaseCount = contentWords.filter((word) => /^\p{Ll}/u.test(word)).length;

  if (isPastTense || DUTY_VERBS.has(firstWord)) return lowerCaseCount > 0 || words.length > 3;
  if (contentWords.length > MAX_NAME_WORD_COUNT) return true;
  return words.length > MAX_LOWER_CASE_NAME_WORD_COUNT && lowerCaseCount * 2 >= contentWords.length;
}

function classifyField(text) {
  if (isPlaceName(text)) return "place";
  const isEmploymentType = EMPLOYMENT_TYPES.has(splitWords(text).join(" "));
  if (isEmploymentType || DURATION.test(text) || CONTACT_DETAIL.test(text)) return "detail";
  if (isProse(text.replace(TRAILING_BRACKETS, ""))) return "prose";
  if (getTitleScore(text) === TitleScore.CERTAIN) return "title";
  return isOrganisationName(text) || text === "Company Name" ? "organisation" : "name";
}

function parseFields(line) {
  const fields = [];
  let [start, cellIndex] = [0, 0];
  for (const separator of maskRanges(line.text, line.periods, "\t").matchAll(SEPARATOR)) {
    const field =
      separator.index > start && sliceField({ line, cellIndex }, start, separator.index);
    if (field) {
      const followsComma = line.text[start - 1] === "," && fields.at(-1)?.cellIndex === cellIndex;
      fields.push(...(followsComma ? resolveComma(fields.pop(), field) : [field]));
    }
    start = separator.index + separator[0].length;
    if (separator[1]) cellIndex += 1;
  }
  return fields;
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
  return [isCountryName(region.text) && field.start === 0 ? field : { ...field, kind: "place" }];
}
