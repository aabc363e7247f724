import * as catalog from "../../modules/courses/catalog.service.js";
import { createRefusal } from "../importRefusal.js";
import { readListings } from "./readListings.js";

/**
 * Imports listing files in the caller's transaction, and returns a report for `formatReport`.
 *
 * @param options `{ filePaths, format, isComplete, isDryRun, onProgress }`
 * @param options.isComplete the files hold everything that their providers offer, so imported
 *   courses of those providers that they lack are retired
 */
export async function importCourses(context, options) {
  const { isComplete = false, isDryRun, onProgress } = options;
  const { taxonomy } = context;
  const providers = await catalog.listActiveProviders(context);
  if (providers.length === 0) throw new Error("No providers are loaded; run: npm run content:load");

  const { entries, problems, skipped } = readListings(options, { providers, taxonomy });
  if (entries.length === 0) throw createRefusal("no row is usable", [...problems, ...skipped]);
  if (isComplete && problems.length > 0) {
    throw createRefusal("with --complete, the courses of rejected rows would be retired", problems);
  }

  const providerIds = new Set(entries.map(({ record }) => record.provider));
  const report = await catalog.storeImportedCourses(context, entries, {
    shouldRetire: (listing) => isComplete && providerIds.has(listing.provider),
    isDryRun,
    onProgress,
  });
  return { ...report, rejected: problems, skipped: [...skipped, ...report.skipped] };
}
