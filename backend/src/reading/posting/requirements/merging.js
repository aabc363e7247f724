import { groupBy } from "../../../grouping.js";

const MAX_EVIDENCE_COUNT = 3;
const MAX_OPTION_COUNT = 15;

export function mergeOptions(options) {
  const groups = [...groupBy(options, ({ key }) => key).values()];
  return groups.slice(0, MAX_OPTION_COUNT).map((duplicates) => ({
    ...duplicates[0],
    matched: [...new Set(duplicates.flatMap(({ matched }) => matched))],
  }));
}

export function mergeEvidence(items) {
  const quotesByText = groupBy(
    items.flatMap(({ evidence }) => evidence),
    ({ text }) => text,
  );
  return [...quotesByText.values()].slice(0, MAX_EVIDENCE_COUNT).map(([quote]) => quote);
}

export function getOptionsKey({ options }) {
  return options
    .map(({ key }) => key)
    .sort()
    .join("|");
}

/** Makes one row of each thing that the posting asks for more than once. */
export function mergeCandidates(candidates) {
  const rows = [...groupBy(candidates, getOptionsKey).values()].map(mergeDuplicates);
  const rowsByOptionKey = new Map();
  const keptRows = new Set();
  for (const row of rows.toSorted(compareStrength)) {
    const overlappingRow = row.options.map(({ key }) => rowsByOptionKey.get(key)).find(Boolean);
    const newOptions = row.options.filter(({ key }) => !rowsByOptionKey.has(key));
    // A choice that a stronger row already satisfies asks for nothing more, unless it is the
    // posting's way to say "and more of these is better".
    const asksForMore = row.isStated && row.importance < overlappingRow?.importance;
    if (!overlappingRow || (asksForMore && newOptions.length > 0)) {
      row.options = newOptions;
      keptRows.add(row);
      for (const { key } of newOptions) rowsByOptionKey.set(key, row);
    } else {
      for (const option of row.options) {
        const keptRow = rowsByOptionKey.get(option.key);
        if (keptRow) keptRow.options = mergeOptions([...keptRow.options, option]);
      }
      overlappingRow.mentionCount += row.mentionCount;
      overlappingRow.evidence = mergeEvidence([overlappingRow, row]);
    }
  }
  return rows.filter((row) => keptRows.has(row));
}

// "Nice to have: Salesforce" outranks a duty that mentions Salesforce.
function compareStrength(left, right) {
  return (
    right.isStated - left.isStated ||
    right.importance - left.importance ||
    left.options.length - right.options.length
  );
}

function mergeDuplicates(candidates) {
  const ranked = candidates.toSorted(compareStrength);
  const [{ importance, isStated }] = ranked;
  const levels = ranked
    .filter((candidate) => compareStrength(candidate, ranked[0]) === 0 && candidate.level)
    .map(({ level }) => level);
  return {
    options: mergeOptions(ranked.flatMap(({ options }) => options)),
    importance,
    isStated,
    level: levels.length > 0 ? Math.max(...levels) : null,
    evidence: mergeEvidence(ranked),
    mentionCount: candidates.length,
    kinds: new Set(candidates.map(({ statement }) => statement.kind)),
  };
}
