// The write side. Curated figures come from backend/content; imported ones are stored beside them.
import { writeInBatches } from "../../content/batches.js";
import { diffRecords } from "../../content/changeReport.js";
import * as model from "./market.model.js";

export function getFigureKey({ kind, rank, group, region, quarter }) {
  return [kind, rank, group, region, quarter].filter(Boolean).join("|").toLowerCase();
}

function buildRow(figure, isCurated) {
  const { kind, region, roles } = figure;
  return { kind, isCurated, key: getFigureKey(figure), region, roleIds: roles, figure };
}

/**
 * Adds and changes figures in the caller's transaction. Returns a `diffRecords` report.
 *
 * @param options.shouldRetire tests a stored figure that `entries` lack
 */
export async function storeFigures({ database }, entries, options) {
  const { isCurated, shouldRetire, isDryRun, onProgress } = options;
  await model.lockFigures(database);
  const storedFigures = await model.listFigures(database, { isCurated });
  const report = diffRecords(storedFigures, entries, getFigureKey);
  const retired = report.retired.filter(({ record }) => shouldRetire(record));

  if (!isDryRun) {
    const retiredKeys = retired.map(({ record }) => getFigureKey(record));
    await model.deleteFigures(database, isCurated, retiredKeys);
    const changes = [...report.added, ...report.changed];
    const rows = changes.map(({ record }) => buildRow(record, isCurated));
    await writeInBatches(rows, (batch) => model.upsertFigures(database, batch), onProgress);
  }
  return { ...report, retired };
}

/** Mirrors the content files. */
export function storeCuratedFigures(context, entries) {
  return storeFigures(context, entries, { isCurated: true, shouldRetire: () => true });
}
