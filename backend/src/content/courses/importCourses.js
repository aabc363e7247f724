import * as catalog from "../../modules/courses/catalog.service.js";
import { isForeignTitle } from "../../reading/language.js";
import { readJsonArrayFile } from "../jsonArray.js";
import { formatProblem } from "../jsonLines.js";
import { mergeResults, readRecordFile, validateEntries } from "../recordFiles.js";
import { createListingSchema } from "./catalogSchemas.js";
import { DEFAULT_FORMAT, IMPORTERS } from "./importers/importers.js";
import { tagSkills } from "./tagSkills.js";

const ENGLISH_LANGUAGE = /^en(?:glish)?(?![a-z])/i;
const PROGRESS_INTERVAL = 2000;
const MAX_QUOTED_PROBLEMS = 20;

function getImporter(format) {
  if (IMPORTERS.has(format)) return IMPORTERS.get(format);
  throw new Error(
    `Unknown format "${format}"; expected one of ${[...IMPORTERS.keys()].join(", ")}`,
  );
}

function findSkipReason(importer, row, listing) {
  const language = importer.getLanguage?.(row);
  if (language && !ENGLISH_LANGUAGE.test(language)) return `not in English (${language})`;
  // A row with skills was chosen by the maintainer, so its title isn't questioned.
  const needsTitleCheck = !language && !listing.skills && typeof listing.title === "string";
  if (needsTitleCheck && isForeignTitle(listing.title)) return "the title is not in English";
  return importer.getSkipReason?.(row);
}

function readListings(filePaths, importer, schema) {
  const readFile = importer.columns ? readRecordFile : readJsonArrayFile;
  const rows = mergeResults(filePaths.map((filePath) => readFile(filePath, importer.columns)));
  const entries = [];
  const skipped = [];
  for (const { record, filePath, line } of rows.entries) {
    const row = record ?? {};
    const listing = importer.toListing(row);
    const message = findSkipReason(importer, row, listing);
    if (message) skipped.push({ filePath, line, message });
    else entries.push({ record: listing, filePath, line });
  }
  const result = { entries, problems: rows.problems };
  return { ...validateEntries(result, schema, catalog.getListingKey), skipped };
}

function tagListings(entries, taxonomy, onProgress) {
  for (const [index, { record: listing }] of entries.entries()) {
    if (listing.skills.length === 0) listing.skills = tagSkills(listing, taxonomy);
    delete listing.topics;
    const doneCount = index + 1;
    if (doneCount % PROGRESS_INTERVAL === 0 || doneCount === entries.length) {
      onProgress?.("Tagging skills", doneCount, entries.length);
    }
  }
}

function createRefusal(reason, problems) {
  const problemLines = problems.slice(0, MAX_QUOTED_PROBLEMS).map(formatProblem);
  return new Error([...problemLines, `Nothing was imported: ${reason}.`].join("\n"));
}

/**
 * Imports listing files in the caller's transaction, and returns a report for `formatReport`.
 *
 * @param options.isComplete the files hold everything that their providers offer, so imported
 *   courses of those providers that they lack are retired
 */
export async function importCourses(context, options) {
  const { filePaths, format = DEFAULT_FORMAT, isComplete = false, isDryRun, onProgress } = options;
  const { taxonomy } = context;
  const providers = await catalog.listActiveProviders(context);
  if (providers.length === 0) throw new Error("No providers are loaded; run: npm run content:load");

  const schema = createListingSchema({ providers, taxonomy });
  const { entries, problems, skipped } = readListings(filePaths, getImporter(format), schema);
  if (entries.length === 0) throw createRefusal("no row is usable", [...problems, ...skipped]);
  if (isComplete && problems.length > 0) {
    throw createRefusal("with --complete, the courses of rejected rows would be retired", problems);
  }

  tagListings(entries, taxonomy, onProgress);
  const providerIds = new Set(entries.map(({ record }) => record.provider));
  const report = await catalog.storeImportedCourses(context, entries, {
    shouldRetire: (listing) => isComplete && providerIds.has(listing.provider),
    isDryRun,
    onProgress,
  });
  return { ...report, rejected: problems, skipped: [...skipped, ...report.skipped] };
}
