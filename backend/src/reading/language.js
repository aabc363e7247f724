import stopword from "stopword";
import { ReadingError } from "./readingError.js";
import { createWordSet } from "./skills/wordSet.js";
import { isCommonWord, isDictionaryWord, isFunctionWord } from "./skills/vocabulary.js";

// A terse English resume is mostly names and has few English words, so their absence proves
// nothing. A text is refused only on evidence of another language: its script or its stop words.
const LATIN_SCRIPT_LANGUAGES =
  "spa fra deu por ita nld swe dan nob fin pol ces slk hrv ron hun tur ind vie tgl swa".split(" ");
const FOREIGN_STOP_WORD_SETS = LATIN_SCRIPT_LANGUAGES.map((code) => new Set(stopword[code]));

const SAMPLE_LENGTH = 6000;
const MIN_LATIN_LETTER_RATIO = 0.6;
const CERTAIN_ENGLISH_WORD_RATIO = 0.6;
const MIN_STOP_WORD_RATIO = 0.06;
const MIN_DISTINCT_STOP_WORDS = 4;
const MIN_FOREIGN_TITLE_WORD_RATIO = 0.4;
const FOREIGN_TITLE_WORDS = createWordSet(`
  al aux avec com con da das de del dem der des di du el em en et für la las le les los mit
  na para por pour und une van ve y`);

function isNonLatinScript(text) {
  const nonLatinCount = text.match(/(?=[^ -ɏ])[^\P{L}\p{Script=Latin}]/gu)?.length ?? 0;
  if (nonLatinCount === 0) return false;
  return 1 - nonLatinCount / text.match(/\p{L}/gu).length < MIN_LATIN_LETTER_RATIO;
}

function hasForeignStopWords(text) {
  const words = text.toLowerCase().match(/[a-zà-ɏḀ-ỿ]{2,}/g) ?? [];
  const uncommonWords = words.filter((word) => !isCommonWord(word));
  if (1 - uncommonWords.length / words.length >= CERTAIN_ENGLISH_WORD_RATIO) return false;
  const minCount = Math.max(
    words.filter(isFunctionWord).length,
    words.length * MIN_STOP_WORD_RATIO,
  );
  return FOREIGN_STOP_WORD_SETS.some((stopWords) => {
    const matches = uncommonWords.filter((word) => stopWords.has(word));
    return matches.length > minCount && new Set(matches).size >= MIN_DISTINCT_STOP_WORDS;
  });
}

/** Like `assertEnglish`, for a text so short that one foreign function word must suffice. */
export function isForeignTitle(title) {
  const words = title.toLowerCase().match(/\p{L}+/gu) ?? [];
  const foreignWords = words.filter(
    (word) => FOREIGN_TITLE_WORDS.has(word) || !isDictionaryWord(word),
  );
  const hasForeignMarker = foreignWords.some(
    (word) => FOREIGN_TITLE_WORDS.has(word) || /[^a-z]/.test(word),
  );
  return (
    isNonLatinScript(title) ||
    (hasForeignMarker &&
      foreignWords.length >= 2 &&
      foreignWords.length / words.length > MIN_FOREIGN_TITLE_WORD_RATIO)
  );
}

/** Throws a ReadingError with code `not_english` if `text` is written in another language. */
export function assertEnglish(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (isNonLatinScript(sample) || hasForeignStopWords(sample)) {
    throw new ReadingError(
      "not_english",
      "This doesn't seem to be in English. Stepwell reads only English, so try an English version.",
    );
  }
}
