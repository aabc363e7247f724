import { createPhraseSet } from "../../phrasePatterns.js";
import { buildAlternation } from "../words.js";

const WORDS_BY_LEVEL = {
  25: "beginner, novice, elementary, currently learning, a1, a2",
  35: "basic, basics, limited, exposure, some experience, some knowledge",
  40: "familiar, familiarity",
  45: "conversational, limited working, b1",
  55: "intermediate, working knowledge",
  60: "competent, b2",
  70: "proficient, proficiency, skilled, adept, professional working",
  75: "strong, extensive",
  80: "advanced, highly proficient, highly skilled, c1",
  85: "fluent, fluency, full professional",
  90: "expert, mastery, bilingual, c2",
  95: "native, mother tongue",
};
const LEVEL_BY_WORD = new Map(
  Object.entries(WORDS_BY_LEVEL).flatMap(([level, words]) =>
    [...createPhraseSet(words)].map((word) => [word, Number(level)]),
  ),
);

const STATEMENT = `\\b(?:(?<word>${buildAlternation(LEVEL_BY_WORD.keys())})|(?<years>\\d\\d?)\\+? (?:years?|yrs?)['’]?)`;
const NOUN =
  "(?:[ -](?:level|knowledge|understanding|(?:of )?experience|skills?|user|proficiency|command))";
// "basic Python"
const DIRECTLY_BEFORE = new RegExp(`${STATEMENT}${NOUN}?(?: of)? (?:MS |Microsoft )?$`, "i");
// "Proficient in Word, Excel and Python"; "Familiar: Go, Python"
const BEFORE_LIST = new RegExp(
  `^.*${STATEMENT}${NOUN}{0,2}(?: in| with| of| at| to| using|:)\\s(?<items>[^;:]*)$`,
  "i",
);
// "Python (basic)", "Python - 5 years", "Python expert"
const DIRECTLY_AFTER = new RegExp(
  `^(?:/\\w{1,12})?[\\s(:–—-]{1,4}${STATEMENT}(?:${NOUN}| speaker| or bilingual)?(?: ?[),;.|•/(\\t]|$)`,
  "i",
);
const STARS_AFTER = /^[\s(:]{1,3}(★[★☆]{4})/;
const STAR_LEVELS = [25, 40, 60, 75, 90];
const CLAUSE_BOUNDARY = /\. |\b(?:with|for|to|that|which|who|while|including|across|in)\b/i;
const HAS_STATEMENT = new RegExp(`${STATEMENT}\\b`, "i");
const CONTEXT_LENGTH = 120;

/** A cheap test for whether `findProficiency` can find anything in `text`. */
export function hasProficiencyWord(text) {
  return HAS_STATEMENT.test(text) || text.includes("★");
}

/** Returns `{ word, level }` if `text` is nothing but a rating, such as "Intermediate". */
export function parseRating(text) {
  const word = text.toLowerCase().replace(/(?: or bilingual)? proficiency$/, "");
  return LEVEL_BY_WORD.has(word) ? { word, level: LEVEL_BY_WORD.get(word) } : null;
}

/**
 * Returns what `text` says about the skill between `start` and `end`: `{ word, level }` ("basic"),
 * `{ years }` ("5 years of"), or null.
 */
export function findProficiency(text, { start, end }) {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  const stars = STARS_AFTER.exec(after)?.[1];
  if (stars) return { word: stars, level: STAR_LEVELS[stars.lastIndexOf("★")] };

  const match =
    DIRECTLY_AFTER.exec(after) ?? DIRECTLY_BEFORE.exec(before) ?? BEFORE_LIST.exec(before);
  if (!match || CLAUSE_BOUNDARY.test(match.groups.items ?? "")) return null;

  const word = match.groups.word?.toLowerCase();
  return word ? { word, level: LEVEL_BY_WORD.get(word) } : { years: Number(match.groups.years) };
}
