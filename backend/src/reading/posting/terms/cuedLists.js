import { compilePhrases, compileSuffixes } from "../phrases.js";
import { findParentheses, findRanges } from "../ranges.js";

export const KNOWLEDGE_CUE = compilePhrases(
  `experience with, experience in, experience using, experienced with, experienced in, knowledge of,
  knowledge in, understanding of, proficien* in, proficien* with, familiar* with, expertise in,
  expertise with, background in, skilled in, exposure to, tools such as, tools like,
  software such as, software like, systems such as, systems like, platforms such as, platforms like`,
  "g",
);
const OTHER_LIST_START = compilePhrases("including, specifically, such as, strong, years of", "g");
const ITEM_SEPARATOR = /(,? and\/or |,? and |,? or |, |^e\.g\.,? )/;
const LIST_END = compilePhrases(`to, for, in, on, at, with, within, as, by, from, that, which, is,
  are, would, will, including, such, like, across, through, required, preferred, preferably,
  ideally, desired, desirable, highly, strongly, helpful, especially, particularly, a plus, etc`);
const PUNCTUATION = /[;:()!?–—]| - |(?<!e\.g)\.(?: |$)/;
const REDUNDANT_HEAD = compileSuffixes(`techniques, principles, concepts, methods, methodologies,
  experience, skills`);

/** The lists that follow wording such as "experience with", each as `{ name, start, end }[]`. */
export function findCuedLists(text) {
  const cues = findRanges(text, KNOWLEDGE_CUE);
  return cues.map(({ end }, index) => splitItems(text, end, cues[index + 1]?.start));
}

/** The lists at the start of `text`, in its parentheses and after words such as "including". */
export function findOtherLists(text) {
  return [
    splitItems(text, 0),
    ...findParentheses(text).map(({ start, end }) => splitItems(text, start + 1, end)),
    ...findRanges(text, OTHER_LIST_START).map(({ end }) => splitItems(text, end)),
  ];
}

function splitItems(text, start, end) {
  const [list] = text.slice(start, end).split(PUNCTUATION, 1)[0].split(LIST_END, 1);
  let offset = start;
  return list.split(ITEM_SEPARATOR).flatMap((part, index) => {
    const name = part.replace(REDUNDANT_HEAD, "").trim();
    const itemStart = offset + part.indexOf(name);
    offset += part.length;
    return index % 2 === 0 && name ? { name, start: itemStart, end: itemStart + name.length } : [];
  });
}
