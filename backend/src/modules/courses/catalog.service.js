// The catalog's write side. Curated courses come from backend/content, all others from imports.
import { runInTransaction } from "../../config/database.js";
import { writeInBatches } from "../../content/batches.js";
import { diffRecords } from "../../content/changeReport.js";
import * as model from "./catalog.model.js";
import { buildCourseRow, getListingKey, normalizeLink } from "./courseRows.js";
import * as providersModel from "./providers.model.js";

export { getListingKey };

const CURATED_MESSAGE = "already in the curated catalog, whose record is kept";

const toListing = (course) => course.listing;
const toRecord = (change) => change.record;

export async function listActiveProviders({ database }) {
  return (await providersModel.listProviders(database)).filter((provider) => !provider.isRetired);
}

async function writeCourses({ database, taxonomy }, { courses, retiredListings, onProgress }) {
  const providers = await providersModel.listProviders(database);
  const providersById = new Map(providers.map((provider) => [provider.id, provider]));
  let changeCount = await model.unlistCourses(database, retiredListings.map(getListingKey));
  async function writeBatch(batch) {
    const rows = batch.map((course) => buildCourseRow(course, { providersById, taxonomy }));
    changeCount += await model.upsertCourses(database, rows);
  }
  await writeInBatches(courses, writeBatch, onProgress);
  if (changeCount > 0) await model.refreshCatalogViews(database);
}

async function storeProviders({ database }, entries) {
  const report = diffRecords(await providersModel.listProviders(database), entries, ({ id }) => id);
  const providers = [...report.added, ...report.changed].map(toRecord);
  await writeInBatches(providers, (batch) => providersModel.upsertProviders(database, batch));
  const retiredIds = report.retired.map(({ record }) => record.id);
  await providersModel.retireProviders(database, retiredIds);
  return report;
}

/**
 * Mirrors the content files, in the caller's transaction. Imported courses are derived again, so
 * that they follow their provider's price, and are retired with their provider.
 *
 * @returns {{ providerReport, courseReport }} as `diffRecords` gives them
 */
export async function storeCuratedCatalog(context, { providerEntries, courseEntries }) {
  await model.lockCatalog(context.database);
  const providerReport = await storeProviders(context, providerEntries);
  const providerIds = new Set(providerEntries.map(({ record }) => record.id));
  const curatedKeys = new Set(courseEntries.map(({ record }) => getListingKey(record)));
  const isReplaced = ({ key, listing, isCurated }) =>
    isCurated || curatedKeys.has(key) || !providerIds.has(listing.provider);

  const storedCourses = await model.listListedCourses(context.database);
  const replacedListings = storedCourses.filter(isReplaced).map(toListing);
  const courseReport = diffRecords(replacedListings, courseEntries, getListingKey);
  await writeCourses(context, {
    courses: [
      ...courseEntries.map(({ record }) => ({ listing: record, isCurated: true })),
      ...storedCourses.filter((course) => !isReplaced(course)),
    ],
    retiredListings: courseReport.retired.map(toRecord),
  });
  return { providerReport, courseReport };
}

/**
 * Adds and changes imported courses, in the caller's transaction. Curated courses are skipped.
 *
 * @param options.shouldRetire tests a stored listing that `entries` lack
 */
export async function storeImportedCourses(context, entries, options) {
  const { shouldRetire, isDryRun, onProgress } = options;
  await model.lockCatalog(context.database);
  const storedCourses = await model.listListedCourses(context.database);
  const curatedCourses = storedCourses.filter(({ isCurated }) => isCurated);
  const curatedLinks = new Set(curatedCourses.map(({ listing }) => normalizeLink(listing.url)));
  const isCuratedEntry = ({ record }) => curatedLinks.has(normalizeLink(record.url));

  const report = diffRecords(
    storedCourses.filter(({ isCurated }) => !isCurated).map(toListing),
    entries.filter((entry) => !isCuratedEntry(entry)),
    getListingKey,
  );
  const retired = report.retired
    .filter(({ record }) => shouldRetire(record))
    .map(({ record }) => ({ record, reason: "no longer listed" }));
  const skipped = entries
    .filter(isCuratedEntry)
    .map(({ filePath, line }) => ({ filePath, line, message: CURATED_MESSAGE }));

  if (!isDryRun) {
    const changes = [...report.added, ...report.changed];
    await writeCourses(context, {
      courses: changes.map(({ record }) => ({ listing: record, isCurated: false })),
      retiredListings: retired.map(toRecord),
      onProgress,
    });
  }
  return { ...report, retired, skipped };
}

/** Lists `{ id, url, hosts, isLinkDead }` for all providers, or for `providerIds`. */
export function listCourseLinks({ database }, providerIds) {
  return model.listCourseLinks(database, providerIds);
}

export async function recordLinkStatuses(context, { deadIds, restoredIds }) {
  if (deadIds.length + restoredIds.length === 0) return;
  await runInTransaction(context, async ({ database }) => {
    await model.lockCatalog(database);
    await model.setLinkDead(database, deadIds, true);
    await model.setLinkDead(database, restoredIds, false);
    await model.refreshCatalogViews(database);
  });
}
