import path from "node:path";
import { getListingKey } from "../../modules/courses/catalog.service.js";
import { listRecordFiles, mergeResults, readRecordFile, validateEntries } from "../recordFiles.js";
import { createListingSchema, LISTING_COLUMNS, providerSchema } from "./catalogSchemas.js";

/** Reads and validates providers.jsonl and courses/. Returns `{ providerEntries, courseEntries, problems }`. */
export function readCuratedCatalog(contentDirectory, taxonomy) {
  const providerFile = readRecordFile(path.join(contentDirectory, "providers.jsonl"));
  const providerResult = validateEntries(providerFile, providerSchema, ({ id }) => id);
  const providers = providerResult.entries.map(({ record }) => record);

  const curatedListingSchema = createListingSchema({ providers, taxonomy })
    .refine(({ skills, certification }) => skills.length > 0 || certification, "skills: missing")
    .refine(({ price, asOf }) => !price || asOf, "asOf: a price needs its date");
  const courseFiles = listRecordFiles(path.join(contentDirectory, "courses")).map((filePath) =>
    readRecordFile(filePath, LISTING_COLUMNS),
  );
  const courseResult = validateEntries(
    mergeResults(courseFiles),
    curatedListingSchema,
    getListingKey,
  );
  return {
    providerEntries: providerResult.entries,
    courseEntries: courseResult.entries,
    problems: [...providerResult.problems, ...courseResult.problems],
  };
}
