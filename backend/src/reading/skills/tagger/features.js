import { isCommonWord, isDictionaryWord, isFunctionWord } from "../vocabulary.js";
import { createWordSet } from "../wordSet.js";

const LEFT_CONTEXT_LENGTH = 6;
const RIGHT_CONTEXT_LENGTH = 3;
const WORD_CLASS_ENDING = /(?:ing|ed|ly|ion|ment|ity|ive|al|er|s)$/;
// Words that tell a line of requirements from one about the employer, wherever they stand in it.
const LINE_CUE_WORDS = createWordSet(`
  experience knowledge skill understanding ability degree you we our company offer apply
  application benefit employee`);
const BOUNDARY = { word: "^", wordClass: "^", match: "^", separator: "^" };

/** Approximates a part of speech by casing, dictionary membership and ending. */
function getWordClass({ lower, casing }) {
  if (isFunctionWord(lower)) return lower;
  if (/^\d/.test(lower)) return "0";
  if (!isDictionaryWord(lower)) return `${casing[0]}?`;
  return `${casing[0]}${isCommonWord(lower) ? "-" : "~"}${WORD_CLASS_ENDING.exec(lower)?.[0] ?? ""}`;
}

function describeTokens(tokens, mentions, taxonomy) {
  const descriptions = tokens.map((token) => ({
    word: token.key,
    wordClass: getWordClass(token),
    match: "",
    separator: token.separator,
  }));
  const indexesByStart = new Map(tokens.map((token, index) => [token.start, index]));
  for (const { skillId, start, end, matchType } of mentions) {
    const kind =
      matchType === "phrase" ? matchType : (taxonomy.skills.get(skillId).type ?? "skill");
    const firstIndex = indexesByStart.get(start);
    for (let index = firstIndex; tokens[index]?.start < end; index += 1) {
      descriptions[index].match = `${index === firstIndex ? "B" : "I"}${kind[0]}`;
    }
  }
  return descriptions;
}

function describeLine(tokens, mentions) {
  return {
    lengthClass: Math.floor(Math.log2(tokens.length + 1)),
    mentionClass: Math.floor(Math.log2(mentions.length + 1)),
    cueWords: [...new Set(tokens.map(({ key }) => key).filter((key) => LINE_CUE_WORDS.has(key)))],
  };
}

// Feature names are short because each is stored with its weights: w is a word, c a word class, m
// a taxonomy match, s a separator, l and r a word in the left or right context.
function listTokenFeatures(descriptions, index, line) {
  const [secondPrevious, previous, current, next, secondNext] = [-2, -1, 0, 1, 2].map(
    (offset) => descriptions[index + offset] ?? BOUNDARY,
  );
  const leftContext = descriptions.slice(Math.max(0, index - LEFT_CONTEXT_LENGTH), index);
  const rightContext = descriptions.slice(index + 1, index + 1 + RIGHT_CONTEXT_LENGTH);
  const nearbyMatchCount = [...leftContext, ...rightContext].filter(({ match }) => match).length;
  const isCandidate = current.match !== "" || current.wordClass.endsWith("?");
  return [
    "bias",
    `w=${current.word}`,
    `w-1=${previous.word}`,
    `w-2=${secondPrevious.word}`,
    `w+1=${next.word}`,
    `w+2=${secondNext.word}`,
    `w-1w=${previous.word} ${current.word}`,
    `ww+1=${current.word} ${next.word}`,
    `w-2w-1=${secondPrevious.word} ${previous.word}`,
    `prefix=${current.word.slice(0, 5)}`,
    `suffix=${current.word.slice(-3)}`,
    `sc=${current.separator} ${current.wordClass}`,
    `scs=${current.separator} ${current.wordClass} ${next.separator}`,
    `c-1c=${previous.wordClass} ${current.wordClass}`,
    `cc+1=${current.wordClass} ${next.wordClass}`,
    `m=${current.match}`,
    `mc=${current.match} ${current.wordClass}`,
    `mmm=${previous.match} ${current.match} ${next.match}`,
    `nearby=${nearbyMatchCount} ${current.wordClass}`,
    `first=${descriptions[0].word}`,
    `line=${line.lengthClass} ${line.mentionClass} ${current.match}`,
    `length=${line.lengthClass} ${current.wordClass}`,
    ...line.cueWords.map((word) => `cue=${word} ${isCandidate}`),
    ...leftContext.map(({ word }) => `l=${word}`),
    ...rightContext.map(({ word }) => `r=${word}`),
  ];
}

/** Returns the feature names of each token. `mentions` are the taxonomy's matches in the text. */
export function extractFeatures(tokens, mentions, taxonomy) {
  const descriptions = describeTokens(tokens, mentions, taxonomy);
  const line = describeLine(tokens, mentions);
  return tokens.map((_token, index) => listTokenFeatures(descriptions, index, line));
}
