import { compilePhrases, compilePrefixes, compileSuffixes, splitWords } from "./phrases.js";
import { findParentheses, getTextAfter, getTextBefore, maskRanges } from "./ranges.js";

const MAX_ITEM_WORDS = 4;
const CUE_DISTANCE = 50;

const LIST_BREAK =
  compilePhrases(`with, for, to, using, including, such as, like, e.g, eg, i.e, as well,
  plus, ideally, preferably, especially, particularly, but, is, are, within, at, on, in, of, as, that,
  from, via, across, required, preferred`);
const CLAUSE_PUNCTUATION = /[;:–—]| - /;
/** "... or experience with", "... or in": a second branch that repeats the first one's wording. */
const REPEATED_BRANCH = /^(?: [\w-]+)?,? (?:and\/)?or (?:[\w-]+ ){0,2}(?:with|in|of|as an?) $/i;
/** "RN license, current BLS or ACLS": the qualifier starts a requirement of its own. */
const NEW_ITEM = compilePhrases("current, valid, active, strong, excellent, advanced");
const OPEN_END = /^(?: [\w-]+)?(?:,? (?:and\/)?or |(?:, [\w -]{1,30}){1,3},? or )/i;
const CHOICE_CUE = compilePhrases("one of, one or more, at least one, any of, either");
const EXAMPLE_CUE = compilePhrases("such as, like, e.g, eg, i.e, ex, for example, for instance");
const INCLUSION_CUE = compilePhrases("not limited to, some of, may include, examples include");
const CATEGORY_NOUN =
  compileSuffixes(`tools, tool, tooling, platforms, platform, frameworks, framework,
  languages, language, systems, software, technologies, databases, libraries, providers, solutions,
  warehouses, crm, crms, erp, erps`);
const SIMILAR_END = compilePrefixes("or similar, or equivalent, or comparable, or other");

/**
 * Groups the terms of a statement into the things it asks for: "A, B or C" is one group and
 * "A, B and C" is three.
 *
 * @param {{ start, end }[]} terms sorted by `start`
 * @param {(left, right, link: "slash" | "comma") => boolean} isImplicitChoice decides whether
 *   "A/B" or "A, B" is a choice
 * @returns {{ terms: object[], isExample: boolean }[]}
 */
export function groupAlternatives({ text }, terms, isImplicitChoice) {
  if (terms.length === 0) return [];
  // "Salesforce (or HubSpot)" continues the outer list.
  const parentheses = findParentheses(text).filter(({ start }) => !text.startsWith("(or ", start));
  const isInside = (term, { start, end }) => start < term.start && term.start < end;
  const outerTerms = terms.filter((term) => !parentheses.some((range) => isInside(term, range)));
  const layers = [
    { text: maskRanges(text, parentheses), terms: outerTerms },
    ...parentheses.map((range) => ({
      text: text.slice(0, range.end),
      terms: terms.filter((term) => isInside(term, range)),
    })),
  ];
  return layers.flatMap((layer) =>
    splitIntoLists(layer.text, layer.terms).flatMap((list) =>
      groupList(layer.text, list, isImplicitChoice),
    ),
  );
}

/** Whether a list that `leadIn` introduces is a choice: "Experience with one of the following:". */
export function introducesChoice(leadIn) {
  return CHOICE_CUE.test(leadIn.text);
}

export function introducesExamples(leadIn) {
  return INCLUSION_CUE.test(leadIn.text) || EXAMPLE_CUE.test(leadIn.text);
}

/** Runs of enumerated terms, each item with the `link` that joins it to the previous one. */
function splitIntoLists(text, terms) {
  const lists = [];
  terms.forEach((term, index) => {
    const link = index > 0 ? classifyLink(text.slice(terms[index - 1].end, term.start)) : null;
    if (!link) lists.push([]);
    lists.at(-1).push({ term, link });
  });
  return lists;
}

function classifyLink(maskedGap) {
  const gap = maskedGap.replace(/ +/g, " ").replace(" ,", ",");
  if (gap.trim() === "/") return "slash";
  if (REPEATED_BRANCH.test(gap)) return "or";
  if (CLAUSE_PUNCTUATION.test(gap) || LIST_BREAK.test(gap)) return null;
  const items = gap.split(/,|\b(?:and|or)\b/i);
  if (items.some((item) => splitWords(item).length > MAX_ITEM_WORDS)) return null;

  const conjunctions = gap.replace(/and ?\/ ?or/gi, "or").match(/\b(?:and|or)\b| & /gi) ?? [];
  if (conjunctions.length === 0) return gap.includes(",") && !NEW_ITEM.test(gap) ? "comma" : null;
  const isOr = (conjunction) => conjunction.toLowerCase() === "or";
  // In "A or similar, B" and "A or similar and B" the choice ends before B.
  if (isOr(conjunctions[0]) && /\bor\b.*(?:,|\band\b)/i.test(gap) && !/\bor \S*$/i.test(gap))
    return null;
  return conjunctions.every(isOr) ? "or" : "and";
}

function groupList(text, list, isImplicitChoice) {
  const before = getTextBefore(text, list[0].term, CUE_DISTANCE)
    .split(/[;)]|, and /)
    .at(-1);
  const after = getTextAfter(text, list.at(-1).term).replace(/ +/g, " ");
  const hasExampleCue = EXAMPLE_CUE.test(before);
  const endsWithEtcetera = /^(?: [\w-]+)?,? etc\b/.test(after);
  const isCategoryList = /\($/.test(before) && CATEGORY_NOUN.test(before.slice(0, -1));
  const isExplicitChoice = CHOICE_CUE.test(before) || SIMILAR_END.test(after.replace(/^\W+/, ""));

  // A comma means what the next conjunction of the list means.
  const isSample = (hasExampleCue || isCategoryList) && !/^,? and /.test(after);
  let isChoice =
    isSample ||
    isExplicitChoice ||
    OPEN_END.test(after) ||
    (endsWithEtcetera && !/including/i.test(before));
  const groups = [[]];
  for (let index = list.length - 1; index >= 0; index -= 1) {
    const { term, link } = list[index];
    groups.at(-1).push(term);
    if (link === "or" || link === "and") isChoice = link === "or" || CHOICE_CUE.test(before);
    const hasConjunction = link === "and" || (link === "comma" && list.at(-1).link === "and");
    const isJoined =
      isChoice ||
      (index > 0 && !hasConjunction && isImplicitChoice(list[index - 1].term, term, link));
    if (index > 0 && !isJoined) groups.push([]);
  }
  const isExample =
    hasExampleCue ||
    (endsWithEtcetera && groups.length > 1) ||
    INCLUSION_CUE.test(getTextBefore(text, list[0].term));
  return groups.reverse().map((terms) => ({ terms: terms.reverse(), isExample }));
}
