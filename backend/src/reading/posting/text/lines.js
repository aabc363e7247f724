import { findSkillByName } from "../../skills/names.js";
import { CONNECTING_WORDS, splitFlattenedLine } from "./flattenedLines.js";
import { splitGluedLine } from "./gluedLines.js";

const MIN_WRAPPED_LINE_LENGTH = 45;
const MIN_FLATTENED_LINE_LENGTH = 160;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u200c\u2060\ufeff]|\u200d|\ufe0f/g;
const BULLET = /^(?:(?:[-–—•*>\p{So}\p{Co}]|\+ |o |\(?(?:\d{1,2}|[a-z])[.)] ) ?){1,3}/u;
const MARKDOWN_HEADING = /^(?:#{1,6} |\*\*[^*]+\*\*:?$)/;
const MARKDOWN_SYNTAX = /^#{1,6} |\*\*/g;

/**
 * Splits a posting into its logical lines: lost line breaks restored, wrapped lines joined.
 *
 * @returns {{ text: string, isBullet: boolean, isMarkedHeading: boolean }[]}
 */
export function splitIntoLines(text, taxonomy) {
  const isKnownName = (word) => findSkillByName(word, taxonomy) !== null;
  const physicalLines = text
    .normalize("NFC")
    .replace(INVISIBLE_CHARACTER, "")
    .split(LINE_BREAK)
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, " ").trim());

  return joinWrappedLines(physicalLines)
    .flatMap((line) =>
      restoreLineBreaks(line.replace(MARKDOWN_SYNTAX, ""), isKnownName).map((part) => ({
        text: part.trim().replace(BULLET, ""),
        isBullet: BULLET.test(part.trim()),
        isMarkedHeading: MARKDOWN_HEADING.test(line),
      })),
    )
    .filter((line) => /[\p{L}\p{N}]/u.test(line.text));
}

function restoreLineBreaks(line, isKnownName) {
  const parts = splitGluedLine(line, isKnownName);
  if (line.length < MIN_FLATTENED_LINE_LENGTH) return parts;
  return parts.flatMap((part) => splitFlattenedLine(part, isKnownName));
}

function joinWrappedLines(lines) {
  const groups = [];
  lines.forEach((line, index) => {
    if (index > 0 && isContinuation(line, lines[index - 1])) groups.at(-1).push(line);
    else groups.push([line]);
  });
  return groups.map((group) => group.join(" "));
}

function isContinuation(line, previousLine) {
  if (!line || previousLine.length < MIN_WRAPPED_LINE_LENGTH || BULLET.test(line)) return false;
  const lastWord = previousLine.slice(previousLine.lastIndexOf(" ") + 1);
  if (CONNECTING_WORDS.has(lastWord) || lastWord.endsWith(",")) return true;
  if (previousLine.lastIndexOf("(") > previousLine.lastIndexOf(")")) return line.includes(")");
  return /^\(?\p{Ll}+(?![\p{L}\d])/u.test(line) && !/[.:;!?]$/.test(lastWord);
}
