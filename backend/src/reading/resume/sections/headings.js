import { createPhraseSet } from "../../phrasePatterns.js";
import { splitWords } from "../words.js";
import {
  HEADING_MODIFIERS,
  HEADING_NOUNS,
  HEADING_PHRASES,
  WEAK_HEADING_PHRASES,
} from "./headingWords.js";

const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_WORD_COUNT = 6;
const NUMBERING = /^(?:\d\d?|[IVX]{1,4})[.)]? /;

const headingsByPhrase = new Map([
  ...indexPhrases(HEADING_PHRASES, "strong"),
  ...indexPhrases(WEAK_HEADING_PHRASES, "weak"),
]);

const UNKNOWN_WORDING = { kinds: ["other"], strength: "none" };
const ALL_NOUNS = new Set(HEADING_NOUNS.flatMap(({ strong, weak }) => [...strong, ...weak]));

export const HEADING_VOCABULARY = new Set([...HEADING_MODIFIERS, ...ALL_NOUNS]);

/**
 * Classifies `text` as a section heading by its wording alone.
 *
 * @returns {{ kinds, strength } | null} `strength` is "strong" ("Work experience"), "weak"
 *   ("Tools"), "partial" if some words are unknown ("Skills for acute care") or "none".
 */
export function classifyHeading(text) {
  if (text.length > MAX_HEADING_LENGTH) return null;
  const wording = text.replace(NUMBERING, "");
  if (/[\d\t@]|:./.test(wording)) return null;
  const words = joinSplitWords(splitWords(wording));
  if (words.length === 0 || words.length > MAX_HEADING_WORD_COUNT) return null;

  const knownPhrase = headingsByPhrase.get(words.join(" "));
  if (knownPhrase) return knownPhrase;

  if (!words.some((word) => ALL_NOUNS.has(word))) return UNKNOWN_WORDING;

  const hasAny = (nouns) => words.some((word) => nouns.has(word));
  const groups = HEADING_NOUNS.filter(({ strong, weak }) => hasAny(strong) || hasAny(weak));
  const kinds = groups.map(({ kind }) => kind);
  if (!words.every((word) => HEADING_VOCABULARY.has(word))) return { kinds, strength: "partial" };
  return { kinds, strength: groups.some(({ strong }) => hasAny(strong)) ? "strong" : "weak" };
}

/** Whether `text` consists only of the words that section headings use. */
export function isHeadingText(text) {
  const strength = classifyHeading(text)?.strength;
  return strength === "strong" || strength === "weak";
}

/** Whether `text` is a section heading in any style. */
export function isStrongHeading(text) {
  return !text.endsWith(".") && classifyHeading(text)?.strength === "strong";
}

function indexPhrases(phrasesByKind, strength) {
  return Object.entries(phrasesByKind).flatMap(([kind, phrases]) =>
    [...createPhraseSet(phrases)].map((phrase) => [phrase, { kinds: [kind], strength }]),
  );
}

// Kerning and small capitals split words in a PDF: "E DUC ATION".
function joinSplitWords(words) {
  if (words.length < 2 || words.every((word) => HEADING_VOCABULARY.has(word))) return words;
  const joined = [];
  for (let start = 0; start < words.length;) {
    let end = words.length;
    while (end > start && !HEADING_VOCABULARY.has(words.slice(start, end).join(""))) end -= 1;
    if (end === start) return words;
    joined.push(words.slice(start, end).join(""));
    start = end;
  }
  return joined;
}
