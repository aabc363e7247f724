import { getListingKey } from "../../modules/courses/catalog.service.js";
import { isForeignTitle } from "../../reading/language.js";
import { readJsonArrayFile } from "../jsonArray.js";
import { mergeResults, readRecordFile, validateEntries } from "../recordFiles.js";
import { createListingSchema } from "./catalogSchemas.js";
import { DEFAULT_FORMAT, IMPORTERS } from "./importers/importers.js";
import { tagSkills } from "./tagSkills.js";

const ENGLISH_LANGUAGE = /^en(?:glish)?(?![a-z])/i;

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

function readEntries(filePaths, importer, schema) {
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
  return { ...validateEntries(result, schema, getListingKey), skipped };
}

function tagListings(entries, taxonomy, onProgress) {
  for (const [index, { record: listing }] of entries.entries()) {
    if (listing.skills.length === 0) listing.skills = tagSkills(listing, taxonomy);
    delete listing.topics;
    onProgress?.("Tagging skills", index + 1, entries.length);
  }
}

/** Returns `{ entries, problems, skipped }`, with each entry's listing validated and tagged. */
export function readListings(
  { filePaths, format = DEFAULT_FORMAT, onProgress },
  { providers, taxonomy },
) {
  const result = readEntries(
    filePaths,
    getImporter(format),
    createListingSchema({ providers, taxonomy }),
  );
  tagListings(result.entries, taxonomy, onProgress);
  return result;
}
