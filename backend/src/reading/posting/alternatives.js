import { compilePhrases, compileSuffixes, splitWords } from "../phrasePatterns.js";
import { findParentheses, getTextAfter, getTextBefore, maskRanges } from "../ranges.js";

const MAX_ITEM_WORDS = 4;
const CUE_DISTANCE = 50;

const LIST_BREAK = compilePhrases(`
    with, for, to, using, including, such as, like, e.g, eg, i.e, as well, plus, ideally,
    preferably, especially, particularly, but, is, are, within, at, on, in, of, as, that, from,
    via, across, required, preferred`);
const CLAUSE_PUNCTUATION = /[;:–—]| - /;
/** "... or experience with", "... or in": a second branch that repeats the first one's wording. */
const REPEATED_BRANCH = /^(?: [\w-]+)?,? (?:and\/)?or (?:[\w-]+ ){0,2}(?:with|in|of|as an?) $/i;
/** "RN license, current BLS or ACLS": the qualifier starts a requirement of its own. */
const NEW_ITEM = compilePhrases("current, valid, active, strong, excellent, advanced");
/** An "or" that follows the last known term: "..., or similar". */
const FURTHER_ALTERNATIVE = /^(?: [\w-]+)?(?:, [\w -]{1,30}){0,3},? (?:and\/)?or /i;
/** "A or similar, B" and "A or similar and B": the choice ends before B. */
const CLOSED_CHOICE = /\bor\b.*(?:,|\band\b)(?!.*\bor \S*$)/i;
const ETCETERA = /^(?: [\w-]+)?,? etc\b/;
const LIST_START = /[;)]|, and /;
const CONJUNCTIONS = new Set(["and", "or"]);
const CHOICE_CUE = compilePhrases("one of, one or more, at least one, any of, either");
const EXAMPLE_CUE = compilePhrases("such as, like, e.g, eg, i.e, ex, for example, for instance");
const INCLUSION_CUE = compilePhrases("not limited to, some of, may include, examples include");
const CATEGORY_NOUN = compileSuffixes(`
    tools, tool, tooling, platforms, platform, frameworks, framework, languages, language,
    systems, software, technologies, databases, libraries, providers, solutions, warehouses,
    crm, crms, erp, erps`);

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
  const gap = maskedGap
    .toLowerCase()
    .replace(/ +/g, " ")
    .replace(" ,", ",")
    .replace(/and ?\/ ?or/g, "or");
  if (gap.trim() === "/") return "slash";
  if (REPEATED_BRANCH.test(gap)) return "or";
  if ([CLAUSE_PUNCTUATION, LIST_BREAK, CLOSED_CHOICE].some((pattern) => pattern.test(gap)))
    return null;
  const items = gap.split(/,|\b(?:and|or)\b/);
  if (items.some((item) => splitWords(item).length > MAX_ITEM_WORDS)) return null;

  if (/\band\b| & /.test(gap)) return "and";
  if (/\bor\b/.test(gap)) return "or";
  return gap.includes(",") && !NEW_ITEM.test(gap) ? "comma" : null;
}

function groupList(text, list, isImplicitChoice) {
  const { isChoice, endsAsChoice, isExample } = readListContext(text, list);
  const groups = [];
  list.forEach(({ term, link }, index) => {
    // A comma or a slash means what the next conjunction of the list means.
    const conjunction = list.slice(index).find((item) => CONJUNCTIONS.has(item.link))?.link;
    const isAlternative = isChoice || (conjunction ? conjunction === "or" : endsAsChoice);
    const isUndecided = link === "slash" || (link === "comma" && !conjunction);
    if (
      link &&
      (isAlternative || (isUndecided && isImplicitChoice(list[index - 1].term, term, link)))
    ) {
      groups.at(-1).terms.push(term);
    } else {
      groups.push({ terms: [term], isExample });
    }
  });
  return groups;
}

/** What the words around a list say about it. */
function readListContext(text, list) {
  const preceding = getTextBefore(text, list[0].term);
  const before = preceding.slice(-CUE_DISTANCE).split(LIST_START).at(-1);
  const after = getTextAfter(text, list.at(-1).term).replace(/ +/g, " ");
  const hasExampleCue = EXAMPLE_CUE.test(before);
  const followsCategory = before.endsWith("(") && CATEGORY_NOUN.test(before.slice(0, -1));
  const isOpenEnded = ETCETERA.test(after);
  const isInclusive = /including/i.test(before);
  const isSample = hasExampleCue || followsCategory || (isOpenEnded && !isInclusive);
  return {
    isChoice: CHOICE_CUE.test(before),
    endsAsChoice: FURTHER_ALTERNATIVE.test(after) || (isSample && !/^,? and /.test(after)),
    isExample: hasExampleCue || (isOpenEnded && isInclusive) || INCLUSION_CUE.test(preceding),
  };
}
