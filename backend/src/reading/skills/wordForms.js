import { createWordSet } from "./wordSet.js";

// A Porter-style stemmer would merge "accounting" with "accounts" and "marketing" with "market",
// so only number and regional spelling are normalised.

const INVARIANT_WORDS = createWordSet(`
  sales windows securities news series species pandas rails futures goods premises diabetes
  kubernetes lens canvas atlas bias does always`);

const IRREGULAR_PLURALS = new Map(
  Object.entries({
    analyses: "analysis",
    apis: "api",
    buses: "bus",
    caches: "cache",
    children: "child",
    criteria: "criterion",
    crises: "crisis",
    curricula: "curriculum",
    diagnoses: "diagnosis",
    gases: "gas",
    hypotheses: "hypothesis",
    knives: "knife",
    kpis: "kpi",
    matrices: "matrix",
    menus: "menu",
    shelves: "shelf",
    skus: "sku",
  }),
);

const SINGULAR_ENDING = /(?:ss|us|is|ics|aas|js)$/;
const LOWER_CASE_ACRONYM = /^.[^aeiouy]{2}s$/;

const PLURAL_RULES = [
  [/(?<=..)ies$/, "y"],
  [/(?<=ss|sh|ch|x)es$/, ""],
  [/s$/, ""],
];

// Both the taxonomy's terms and the document's words pass through these, so a rule may also
// rewrite a word that has no American variant ("supervise") without harm.
const BRITISH_SPELLING_RULES = [
  [/(?<=...[iy])s(?=(?:e|ed|er|ing|ation|ational)$)/, "z"],
  [/(?<=...)our(?=(?:al|ed|er|ing)?$)/, "or"],
  [/(?<=..[tb])re$/, "er"],
  [/(?<=..[^p]e)ll(?=(?:ed|er|or|ing)$)/, "l"],
  [/(?<=log)ue$/, ""],
  [/(?<=gram)me$/, ""],
  [/(?<=licen|defen)ce$/, "se"],
  [/(?<=p|h|an|gyn)ae(?=[dmsc])/, "e"],
  [/(?<=enrol|fulfil)(?=(?:ment)?$)/, "l"],
  [/^mould/, "mold"],
  [/^judgement/, "judgment"],
];

function singularizeWord(word) {
  if (IRREGULAR_PLURALS.has(word)) return IRREGULAR_PLURALS.get(word);
  if (word.length <= 3 || !word.endsWith("s") || INVARIANT_WORDS.has(word)) return word;
  if (SINGULAR_ENDING.test(word) || LOWER_CASE_ACRONYM.test(word)) return word;
  const [pattern, replacement] = PLURAL_RULES.find(([ending]) => ending.test(word));
  return word.replace(pattern, replacement);
}

function americanizeWord(word) {
  return BRITISH_SPELLING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    word,
  );
}

/** Returns the key under which `word` is matched: lower case, unaccented, singular, US spelling. */
export function normalizeWord(word) {
  if (word === "&") return "and";
  const bareWord = word.normalize("NFKD").replace(/['’]s$|['’]|\p{M}|(?!^)\./giu, "");
  // "ADLs" is the plural of "ADL", whereas "ACLS" is not the plural of "ACL".
  if (/^[A-Z]{2,}s$/.test(bareWord)) return bareWord.slice(0, -1).toLowerCase();
  if (/^[A-Z]{2,4}$/.test(bareWord)) return bareWord.toLowerCase();
  return americanizeWord(singularizeWord(bareWord.toLowerCase()));
}
