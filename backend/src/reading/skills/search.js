import MiniSearch from "minisearch";
import { memoizeIndex } from "./indexCache.js";
import { listTerms, normalizeSkillName } from "./names.js";
import { tokenizeText } from "./tokens.js";

const DEFAULT_LIMIT = 20;
const MAX_QUERY_LENGTH = 100;

function getMaxEditDistance(word) {
  if (word.length <= 3) return 0;
  return word.length <= 5 ? 1 : 2;
}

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
      fuzzy: getMaxEditDistance,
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

/** Lower is better: an exact term, a prefix of a name, a prefix of an alias, then the rest. */
function rankResult({ key, isName }, queryKey) {
  if (key === queryKey) return 0;
  if (!key.startsWith(queryKey)) return 3;
  return isName ? 1 : 2;
}

function createSearch(collection) {
  const getIndex = memoizeIndex((taxonomy) => buildSearchIndex(taxonomy[collection]));
  return (query, taxonomy, limit = DEFAULT_LIMIT) => {
    const boundedQuery = query.slice(0, MAX_QUERY_LENGTH);
    const queryKey = normalizeSkillName(boundedQuery);
    const records = getIndex(taxonomy)
      .search(boundedQuery)
      .sort((first, second) => rankResult(first, queryKey) - rankResult(second, queryKey))
      .map((result) => result.record);
    return [...new Set(records)].slice(0, limit);
  };
}

// Each takes `(query, taxonomy, limit)` and returns records, best first.
export const searchSkills = createSearch("skills");
export const searchRoles = createSearch("roles");
export const searchCertifications = createSearch("certifications");
