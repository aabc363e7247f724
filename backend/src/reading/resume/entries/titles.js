import { splitWords } from "../words.js";
import { ORGANISATION_NOUNS, TITLE_CONNECTIVES, TITLE_GRADES, TITLE_NOUNS } from "./titleWords.js";

export const TitleScore = { NONE: 0, POSSIBLE: 1, CERTAIN: 2 };

/** Scores `text` as a job title: "Sales Manager" is certain, "Manager Tools" possible. */
export function getTitleScore(text) {
  const scores = text.split(/[/&(,]/).map((alternative) => {
    const words = splitWords(alternative);
    const nounIndex = words.findLastIndex(isTitleNoun);
    if (nounIndex < 0) return TitleScore.NONE;
    const nextWord = words[nounIndex + 1];
    const isHeadNoun = !nextWord || TITLE_GRADES.has(nextWord) || TITLE_CONNECTIVES.has(nextWord);
    return isHeadNoun ? TitleScore.CERTAIN : TitleScore.POSSIBLE;
  });
  return Math.max(...scores);
}

/** Whether `text` is shaped like an organisation's name: "Mercy Hospital", "Bank of Elm". */
export function isOrganisationName(text) {
  const words = splitWords(text.split("(")[0]);
  return words.some(
    (word, index) =>
      ORGANISATION_NOUNS.has(word) &&
      words.length > 1 &&
      [undefined, "of", "for"].includes(words[index + 1]),
  );
}

/** Returns the offset after the title in "Staff Accountant Elm Freight Inc", or -1. */
export function findTitleEnd(text) {
  const words = [...text.matchAll(/\p{L}+/gu)];
  const getWord = (index) => words[index]?.[0].toLowerCase();
  let index = words.findLastIndex((_word, wordIndex) => isTitleNoun(getWord(wordIndex)));
  if (index < 0) return -1;
  while (TITLE_GRADES.has(getWord(index + 1))) index += 1;
  return words[index].index + words[index][0].length;
}

function isTitleNoun(word) {
  return TITLE_NOUNS.has(word) || word.endsWith("ologist");
}
