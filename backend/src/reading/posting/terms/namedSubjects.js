import { MAX_SKILL_NAME_LENGTH } from "@stepwell/rules/limits.js";
import { findRegion } from "../../regions.js";
import { isDictionaryWord, isFunctionWord } from "../../skills/vocabulary.js";
import { compilePhrases, splitWords } from "../phrases.js";
import { findRanges } from "../ranges.js";
import { isDutyVerb } from "../vocabulary/openers.js";
import { DISCIPLINE_NOUNS, NON_SKILL_NAMES, VAGUE_WORDS } from "../vocabulary/subjects.js";
import { hasRoleNoun } from "../vocabulary/titles.js";

const MAX_SUBJECT_WORDS = 3;
const KNOWLEDGE_CUE = compilePhrases(
  `experience with, experience in, experience using, experienced with, experienced in, knowledge of,
  knowledge in, understanding of, proficien* in, proficien* with, familiar* with, expertise in,
  expertise with, background in, skilled in, exposure to, tools such as, tools like, software such as,
  software like, systems such as, systems like, platforms such as, platforms like`,
  "g",
);
const ITEM_SEPARATOR = /(,? and\/or |,? and |,? or |, )/;
const LIST_END =
  compilePhrases(`to, for, in, on, at, with, within, as, by, from, that, which, is, are,
  would, will, including, such, like, across, through, required, preferred, preferably, ideally,
  desired, desirable, highly, strongly, helpful, especially, particularly, a plus, etc`);
const PUNCTUATION = /[;:()!?–—]| - |\.(?: |$)/;
const SUBJECT_BEFORE_CUE =
  /^(?:(?:Prior|Previous) )?(.{3,60}?) (?:experience|knowledge)\b(?! (?:in|with|of|as|\w+ing)\b)/d;

/**
 * Skills that the taxonomy lacks, where the wording leaves no doubt that one is meant:
 * "Knowledge of soil-structure interaction", "InterQual experience is required".
 *
 * @returns {{ name, start, end }[]}
 */
export function findNamedSubjects({ text }) {
  const cues = findRanges(text, KNOWLEDGE_CUE);
  const lists = cues.map(({ end }, index) => ({ start: end, end: cues[index + 1]?.start }));
  const [start, end] = SUBJECT_BEFORE_CUE.exec(text)?.indices[1] ?? [];
  if (end) lists.push({ start, end });
  return lists
    .flatMap((list) => splitItems(text, list))
    .filter(({ name }) => isSkillName(name))
    .map((item) => ({
      ...item,
      name: item.name.replace(/^\p{Ll}(?!\p{L}*\p{Lu})/u, capitalizeLetter),
    }));
}

function capitalizeLetter(letter) {
  return letter.toUpperCase();
}

function splitItems(text, { start, end }) {
  const [list] = text.slice(start, end).split(PUNCTUATION)[0].split(LIST_END);
  let offset = start;
  return list.split(ITEM_SEPARATOR).flatMap((part, index) => {
    const name = part.trim();
    const itemStart = offset + part.indexOf(name);
    offset += part.length;
    return index % 2 === 0 ? { name, start: itemStart, end: itemStart + name.length } : [];
  });
}

function isSkillName(name) {
  const words = splitWords(name);
  const isPlausible =
    /^\p{L}.*[\p{L}\d+#]$/u.test(name) &&
    name.length <= MAX_SKILL_NAME_LENGTH &&
    name.split(" ").length <= MAX_SUBJECT_WORDS &&
    !words.some(
      (word) => isFunctionWord(word) || VAGUE_WORDS.has(word) || NON_SKILL_NAMES.has(word),
    ) &&
    !hasRoleNoun(name) &&
    !findRegion(name);
  return isPlausible && (isProductName(name, words) || isDiscipline(name, words));
}

function isProductName(name, words) {
  return (
    name.split(" ").every((word) => /[\p{Lu}\d]/u.test(word)) &&
    words.some((word) => word.length > 2 && !isDictionaryWord(word))
  );
}

function isDiscipline(name, words) {
  const head = words.at(-1);
  if (!name.includes(" ")) return /(?:ology|iatry|graphy)$/.test(head);
  return DISCIPLINE_NOUNS.has(head) && !(words[0].endsWith("ing") && isDutyVerb(words[0]));
}
