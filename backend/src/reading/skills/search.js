import MiniSearch from "minisearch";
import { memoizeIndex } from "./indexCache.js";
import { listTerms, normalizeSkillName } from "./names.js";
import { tokenizeText } from "./tokens.js";

const DEFAULT_LIMIT = 20;
const MAX_QUERY_LENGTH = 100;
const EDIT_DISTANCES = [0, 1, 2];
const MIN_FUZZY_WORD_LENGTH = 4;

/** Indexes each name and alias as a document of its own, so that many aliases dilute no score. */
function buildSearchIndex(records) {
  const index = new MiniSearch({
    fields: ["text"],
    storeFields: ["record", "key", "isName"],
    // The written form is indexed too, since a prefix of it need not be a prefix of the key.
    tokenize: (text) => [...new Set(tokenizeText(text).flatMap(({ key, lower }) => [key, lower]))],
    searchOptions: {
      tokenize: (text) => tokenizeText(text).map((token) => token.key),
      combineWith: "AND",
      prefix: true,
    },
  });
  for (const record of records.values()) {
    for (const text of listTerms(record)) {
      const key = normalizeSkillName(text);
      index.add({ id: index.documentCount, text, record, key, isName: text === record.name });
    }
  }
  return index;
}

/** Allows more typos only while nothing is found. */
function searchWithTypos(index, query) {
  for (const distance of EDIT_DISTANCES) {
    const results = index.search(query, {
      fuzzy: (word) => (word.length >= MIN_FUZZY_WORD_LENGTH ? distance : 0),
    });
    if (results.length > 0) return results;
  }
  return [];
}

/** Lower is better: an exact term, then a prefix, then names before aliases, then fewer words. */
function rankResult({ key, isName }, queryKey) {
  if (key === queryKey) return 0;
  return (key.startsWith(queryKey) ? 0 : 200) + (isName ? 0 : 100) + key.split(" ").length;
}

function createSearch(collection) {
  const getIndex = memoizeIndex((taxonomy) => buildSearchIndex(taxonomy[collection]));
  return (query, taxonomy, limit = DEFAULT_LIMIT) => {
    const boundedQuery = query.slice(0, MAX_QUERY_LENGTH);
    const queryKey = normalizeSkillName(boundedQuery);
    const records = searchWithTypos(getIndex(taxonomy), boundedQuery)
      .sort((first, second) => rankResult(first, queryKey) - rankResult(second, queryKey))
      .map((result) => result.record);
    return [...new Set(records)].slice(0, limit);
  };
}

// Each takes `(query, taxonomy, limit)` and returns records, best first.
export const searchSkills = createSearch("skills");
export const searchRoles = createSearch("roles");
export const searchCertifications = createSearch("certifications");
