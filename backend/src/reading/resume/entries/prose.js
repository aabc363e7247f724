import { isFunctionWord } from "../../skills/vocabulary.js";
import { createWordSet } from "../../skills/wordSet.js";

// Past tenses in -ed are recognised by their ending.
const DUTY_OPENERS = createWordSet(`assist build built collaborate conduct coordinate create develop
  drove duties ensure grew kept led made maintain manage met my oversaw oversee perform prepare
  provide ran responsibilities responsible sold supervise taught took won wrote`);
// Adjectives in -ed that start a title or a name, not a duty.
const PARTICIPLE_ADJECTIVES = createWordSet(`accredited advanced allied applied assisted associated
  certified chartered consolidated distinguished distributed embedded enrolled incorporated
  integrated licensed limited qualified registered self-employed skilled unified united`);
const MAX_LOWER_CASE_NAME_WORD_COUNT = 4;
const MAX_NAME_WORD_COUNT = 12;

/** Whether `word` typically opens the description of a duty: "Managed", "Responsible". */
export function isDutyOpener(word) {
  const lowerCase = word.toLowerCase();
  if (DUTY_OPENERS.has(lowerCase)) return true;
  return /^[a-z-]{1,20}[^e]ed$/.test(lowerCase) && !PARTICIPLE_ADJECTIVES.has(lowerCase);
}

/** Whether `text` reads as a sentence or a duty, as opposed to a name. */
export function isProse(text) {
  const words = text.split(" ");
  const contentWords = words.filter((word) => !isFunctionWord(word));
  const lowerCaseCount = contentWords.filter(isLowerCaseWord).length;

  if (isDutyOpener(words[0]))
    return lowerCaseCount > 0 || words.length > MAX_LOWER_CASE_NAME_WORD_COUNT;
  if (contentWords.length > MAX_NAME_WORD_COUNT) return true;
  return words.length > MAX_LOWER_CASE_NAME_WORD_COUNT && lowerCaseCount * 2 >= contentWords.length;
}

/** Returns the offset of the sentence in "HR Coordinator Administered the monthly payroll". */
export function findSentenceStart(text) {
  const words = text.split(" ");
  const lowerCaseIndex = words.findIndex((word) => isLowerCaseWord(word) && !isFunctionWord(word));
  const leadingWords = words.slice(0, Math.max(0, lowerCaseIndex));
  const openerIndex = leadingWords.findIndex(isDutyOpener);
  return leadingWords.slice(0, Math.max(0, openerIndex)).join(" ").length;
}

function isLowerCaseWord(word) {
  return /^\p{Ll}/u.test(word);
}
