import { compilePhrases, compileSuffixes } from "../phrases.js";
import { findParentheses, findRanges, sortRanges } from "../ranges.js";

export const KNOWLEDGE_CUE = compilePhrases(
  `
    experience with, experience in, experience using, experienced with, experienced in,
    knowledge of, knowledge in, understanding of, proficien* in, proficien* with,
    familiar* with, expertise in, expertise with, background in, skilled in, exposure to,
    tools such as, tools like, software such as, software like, systems such as, systems like,
    platforms such as, platforms like, experience working with, experience of, track record in,
    skill in, skills in, expert in, versed in, competen* in, competen* with, use of, command of,
    grasp of, mastery of, specializ* in`,
  "g",
);
const DETAIL_CUE = compilePhrases("including, specifically, with a focus on", "g");
const OTHER_LIST_START = compilePhrases(
  `
    including, includes, include, not limited to, specifically, such as, strong, years of`,
  "g",
);
const PHRASE_START = /\b(?:for|via|of|in|with|on|and|or|using)\b|[,/]/g;
const ITEM_SEPARATOR = /(,? and\/or |,? and |,? or |, |^e\.g\.,? )/;
const LIST_END = compilePhrases(`
  to, for, in, on, at, with, within, as, by, from, that, which, is, are, would, will, including,
  such, like, across, through, required, preferred, preferably, ideally, desired, desirable,
  highly, strongly, helpful, especially, particularly, a plus, etc`);
const PUNCTUATION = /[;:()!?–—]| - |(?<!e\.g)\.(?: |$)/;
const REDUNDANT_HEAD = compileSuffixes(`
  techniques, principles, concepts, methods, methodologies, experience, skills, best practices,
  fundamentals`);

/** The lists that follow wording such as "experience with", each as `{ name, start, end }[]`. */
export function findCuedLists(text) {
  const knowledgeCues = findRanges(text, KNOWLEDGE_CUE);
  // What such a list goes on to include is asked for too.
  const detailCues = findRanges(text, DETAIL_CUE).filter(
    ({ start }) => start > knowledgeCues[0]?.end,
  );
  const cues = sortRanges([...knowledgeCues, ...detailCues]);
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

/** Every run of content words that ends a noun phrase. */
export function findNounPhrases(text) {
  return findRanges(text, PHRASE_START).flatMap(({ end }) => splitItems(text, end).slice(0, 1));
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
