import { createWordSet } from "../../skills/wordSet.js";

const SENTENCE_END = /[.!?]["”)]? (?=["“(]?[\p{Lu}\d])/gu;
const MAX_ABBREVIATION_LENGTH = 8;
const DOTTED_ABBREVIATION = /^(?:[a-z]{1,2}\.)+[a-z]{1,2}$/;
const ABBREVIATIONS = createWordSet(`
  eg ie ex vs sr jr dr mr mrs st inc ltd co corp no approx min yr yrs incl esp dept asst exp`);

/** Splits a line into sentences. Intl.Segmenter would also split at "e.g. Python". */
export function splitSentences(line) {
  const sentences = [];
  let start = 0;
  for (const match of line.matchAll(SENTENCE_END)) {
    if (endsWithAbbreviation(line, match.index)) continue;
    const end = match.index + match[0].length;
    sentences.push(line.slice(start, end - 1));
    start = end;
  }
  return [...sentences, line.slice(start)];
}

function endsWithAbbreviation(line, index) {
  const preceding = line.slice(Math.max(0, index - MAX_ABBREVIATION_LENGTH), index);
  const word = preceding.toLowerCase().split(/[ (/]/).at(-1);
  return ABBREVIATIONS.has(word) || DOTTED_ABBREVIATION.test(word);
}
