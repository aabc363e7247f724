// A rewritten line may change the wording, but must claim nothing new.
import { findSkillMentions } from "../../reading/skills/mentions.js";
import { normalizeSkillName } from "../../reading/skills/names.js";
import { getImpliedSkillIds } from "../../reading/skills/taxonomy.js";
import { isCommonWord, isDictionaryWord } from "../../reading/skills/vocabulary.js";
import { createWordSet } from "../../reading/skills/wordSet.js";

const SMALL_NUMBERS = "zero one two three four five six seven eight nine ten eleven twelve".split(
  " ",
);
const QUANTITY_WORDS = createWordSet(`
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty
  seventy eighty ninety hundred hundreds thousand thousands million millions billion billions dozen
  dozens decade decades half halved halving twice double doubled doubling triple tripled tripling
  quadrupled tenfold percent`);
const NUMBER_OR_WORD = /[$€£]?\d+(?:[,.]\d+)*(?:[%+]|[kmbx]\b)?|\p{L}+/gu;
const WORD_OR_PUNCTUATION = /[\p{L}\d][\p{L}\d+#]*|\S/gu;
const SENTENCE_BOUNDARY = /[.!?] /;
const PARTICIPLE_ENDING = /(?:ed|ing)$/;

/** Lists the quantities in `text`, with their units. "five" equals "5", and "1,000" equals "1000". */
function listQuantities(text) {
  return (text.toLowerCase().match(NUMBER_OR_WORD) ?? []).flatMap((token) => {
    if (SMALL_NUMBERS.includes(token)) return String(SMALL_NUMBERS.indexOf(token));
    return /\d/.test(token) || QUANTITY_WORDS.has(token) ? token.replaceAll(",", "") : [];
  });
}

/** A number from another line counts as added too, since it describes something else. */
function addsQuantity({ before, after }) {
  const knownQuantities = listQuantities(before);
  return listQuantities(after).some((quantity) => !knownQuantities.includes(quantity));
}

function listTokens(text) {
  return text.match(WORD_OR_PUNCTUATION) ?? [];
}

/** Tells whether a sentence's first word has a capital only because it comes first. */
function isOrdinaryOpening(word) {
  const lowerCaseWord = word.toLowerCase();
  if (word.slice(1) !== lowerCaseWord.slice(1)) return false;
  return (
    isCommonWord(lowerCaseWord) || (PARTICIPLE_ENDING.test(word) && isDictionaryWord(lowerCaseWord))
  );
}

/** Lists the runs of capitalised words: employers, products, certifications and locations. */
function listProperNames(text) {
  return text.split(SENTENCE_BOUNDARY).flatMap((sentence) => {
    const runs = [[]];
    for (const [index, token] of listTokens(sentence).entries()) {
      const isNamePart = /\p{Lu}/u.test(token) && !(index === 0 && isOrdinaryOpening(token));
      if (isNamePart) runs.at(-1).push(token);
      else runs.push([]);
    }
    return runs.filter((run) => run.length > 0).map((run) => run.join(" "));
  });
}

function containsPhrase(spacedText, phrase) {
  return ` ${spacedText} `.includes(` ${phrase} `);
}

/** Lists the skill ids in each of `lines`, which are read as one document. */
function listSkillIdsByLine(lines, taxonomy) {
  const segments = lines.map((text) => ({ text, isList: false }));
  return findSkillMentions(segments, taxonomy).map((mentions) =>
    mentions
      .map(({ skillId }) => skillId)
      .filter((skillId) => taxonomy.skills.get(skillId).type !== "quality"),
  );
}

/**
 * Keeps the `{ before, after }` suggestions that add no number, name or skill.
 *
 * @param record `{ resumeText, skills: [{ skillId, name }] }`, what the user can claim
 * @param jobTerms the job's employer and required skills, which the taxonomy may lack
 */
export function selectTruthfulSuggestions(suggestions, { record, jobTerms, taxonomy }) {
  const recordText = [record.resumeText, ...record.skills.map(({ name }) => name)].join(", ");
  const spacedRecordText = listTokens(recordText).join(" ");
  const normalizedRecordText = normalizeSkillName(recordText);
  const unclaimedTerms = jobTerms
    .map(normalizeSkillName)
    .filter((term) => !containsPhrase(normalizedRecordText, term));

  const skillIdsByLine = listSkillIdsByLine(
    [...suggestions.map(({ after }) => after), ...record.resumeText.split("\n")],
    taxonomy,
  );
  const knownSkillIds = new Set(
    [
      ...record.skills.map(({ skillId }) => skillId),
      ...skillIdsByLine.slice(suggestions.length).flat(),
    ]
      .filter((skillId) => taxonomy.skills.has(skillId))
      .flatMap((skillId) => [skillId, ...getImpliedSkillIds(skillId, taxonomy)]),
  );

  return suggestions.filter(
    ({ before, after }, index) =>
      !addsQuantity({ before, after }) &&
      listProperNames(after).every((name) => containsPhrase(spacedRecordText, name)) &&
      skillIdsByLine[index].every((skillId) => knownSkillIds.has(skillId)) &&
      !unclaimedTerms.some((term) => containsPhrase(normalizeSkillName(after), term)),
  );
}
