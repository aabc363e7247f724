import { IMPORTANCE, LEVELS } from "@stepwell/rules/levels.js";
import { compilePhrases } from "../../phrasePatterns.js";
import { findRanges, overlapsAny, sortRanges } from "../../ranges.js";
import { isQualification } from "../statements/statements.js";
import { findYearSpans } from "../years.js";

const LEVEL_CUES = [
  [LEVELS.studied, "coursework, awareness of, interest in, willing* to learn, eager* to learn"],
  [
    LEVELS.basic,
    `basic, basics, familiar*, exposure, some experience, some knowledge, some understanding,
    foundational, general understanding, general knowledge, beginner, conversational, introductory`,
  ],
  [LEVELS.working, "working knowledge, intermediate, proficien*, comfortable, competent, hands on"],
  [
    LEVELS.strong,
    `strong, advanced, deep, in depth, extensive, excellent, exceptional, outstanding, thorough,
    superior, expertise, fluen*, highly proficient, highly skilled, high proficiency`,
  ],
  [
    LEVELS.expert,
    "expert, mastery, elite, world class, native speaker, native level, deep expertise",
  ],
].map(([level, phrases]) => ({ level, pattern: compilePhrases(phrases, "g") }));

/** The least years of use that each level stands for, in descending order. */
const LEVELS_BY_YEARS = [
  { minYears: 10, level: LEVELS.expert },
  { minYears: 4, level: LEVELS.strong },
  { minYears: 1, level: LEVELS.working },
  { minYears: 0, level: LEVELS.basic },
];

/** Wording that ends the reach of a level: "Strong SQL and experience with Python". */
const SCOPE_ENDS = [
  /;/,
  compilePhrases("who, ideally, preferably"),
  /(?:,| and| with| plus) (?:an? |the )?(?:experience|knowledge|ability|understanding)\b/i,
];
const TRAILING_CUE_GAP = /^(?: ?[(:–-] ?| at an? | )$/;
const MAX_MODIFIER_GAP = 1;

/** The wording and lengths of experience in `statement` that state a level, by position. */
export function findLevelCues(statement) {
  if (!isQualification(statement)) return [];
  const { text } = statement;
  const wordCues = LEVEL_CUES.flatMap(({ level, pattern }) =>
    findRanges(text, pattern).map((range) => ({ ...range, level })),
  );
  const yearCues = findYearSpans(text).map((span) => ({
    ...span,
    level: LEVELS_BY_YEARS.find(({ minYears }) => span.years >= minYears).level,
  }));
  // "Deep learning" and "Visual Basic" state no level, and "strong proficiency" states one.
  const names = (statement.skillTerms ?? []).filter(
    (term) => term.matchType === "name" || term.skill?.type === "tool",
  );
  return sortRanges([...wordCues.toReversed(), ...yearCues])
    .filter((cue) => !overlapsAny(cue, names))
    .filter((cue, index, cues) => !(cues[index - 1]?.end + MAX_MODIFIER_GAP >= cue.start));
}

/** The level that `cues` state for the term at `range` of `text`, or null. */
export function findStatedLevel(text, range, cues) {
  const nextCue = cues.find((cue) => cue.start >= range.end);
  const isTrailing =
    nextCue &&
    TRAILING_CUE_GAP.test(text.slice(range.end, nextCue.start)) &&
    !/^ (?!level|is|required|preferred)\w/.test(text.slice(nextCue.end));
  if (isTrailing) return nextCue.level;

  const cue = cues.findLast(({ start }) => start <= range.start);
  if (!cue) return null;
  const gap = text.slice(cue.end, range.start);
  return SCOPE_ENDS.some((pattern) => pattern.test(gap)) ? null : cue.level;
}

export function getDefaultLevel(importance) {
  return importance === IMPORTANCE.niceToHave ? LEVELS.basic : LEVELS.working;
}
