import { isDeepStrictEqual } from "node:util";
import { formatProblem } from "./jsonLines.js";

const MAX_LISTED_CHANGES = 50;

/**
 * Compares validated `entries` with the stored records, on the keys that each new record has.
 *
 * @param storedRecords the stored records that the files replace; one with `isRetired` counts as
 *   absent, so listing it again adds it
 * @returns {{ added, changed, retired, unchangedCount }} `added` and `changed` hold entries, the
 *   latter with `changedKeys`; `retired` holds `{ record }` for each stored record without an entry
 */
export function diffRecords(storedRecords, entries, getKey) {
  const activeRecords = storedRecords.filter((record) => !record.isRetired);
  const remainingByKey = new Map(activeRecords.map((record) => [getKey(record), record]));
  const added = [];
  const changed = [];
  for (const entry of entries) {
    const stored = remainingByKey.get(getKey(entry.record));
    if (!stored) {
      added.push(entry);
      continue;
    }
    remainingByKey.delete(getKey(stored));
    const changedKeys = Object.keys(entry.record).filter(
      (key) => !isDeepStrictEqual(entry.record[key] ?? null, stored[key] ?? null),
    );
    if (changedKeys.length > 0) changed.push({ ...entry, changedKeys });
  }
  const retired = [...remainingByKey.values()].map((record) => ({ record }));
  return {
    added,
    changed,
    retired,
    unchangedCount: entries.length - added.length - changed.length,
  };
}

/** @param report a `diffRecords` result, plus `rejected` (invalid) and `skipped` (out of scope) rows */
export function formatSummary({
  added,
  changed,
  retired,
  unchangedCount,
  rejected = [],
  skipped = [],
}) {
  return [
    `${added.length} added`,
    `${changed.length} changed`,
    `${retired.length} retired`,
    `${unchangedCount} unchanged`,
    `${rejected.length} rejected`,
    ...(skipped.length > 0 ? [`${skipped.length} skipped`] : []),
  ].join(", ");
}

function formatChange(action, { record, filePath, line, changedKeys, reason }, getLabel) {
  const detail = reason ?? changedKeys?.join(", ");
  const message = `${action} ${getLabel(record)}${detail ? ` (${detail})` : ""}`;
  return filePath ? formatProblem({ filePath, line, message }) : message;
}

function compareByLocation(first, second) {
  return first.filePath.localeCompare(second.filePath) || first.line - second.line;
}

/**
 * Lists the changes, then every skipped and rejected row, then the summary.
 *
 * @param options.getLabel names a record
 * @param options.isVerbose lists every change rather than the first few of each kind
 */
export function formatReport(report, { getLabel, isVerbose = false }) {
  const changeLines = ["added", "changed", "retired"].flatMap((action) => {
    const listed = isVerbose ? report[action] : report[action].slice(0, MAX_LISTED_CHANGES);
    const lines = listed.map((change) => formatChange(action, change, getLabel));
    const omittedCount = report[action].length - listed.length;
    return omittedCount > 0 ? [...lines, `${action} ${omittedCount} more (see --verbose)`] : lines;
  });
  const problemLines = ["skipped", "rejected"].flatMap((outcome) =>
    (report[outcome] ?? [])
      .toSorted(compareByLocation)
      .map((problem) => formatProblem({ ...problem, message: `${outcome}: ${problem.message}` })),
  );
  return [...changeLines, ...problemLines, formatSummary(report)].join("\n");
}
