import { LISTING_COLUMNS } from "../catalogSchemas.js";
import { courseraImporter } from "./coursera.js";
import { edxImporter } from "./edx.js";
import { microsoftLearnImporter } from "./microsoftLearn.js";
import { mitOcwImporter } from "./mitOcw.js";
import { udemyImporter } from "./udemy.js";

export const DEFAULT_FORMAT = "stepwell";

/**
 * Importers by format name. Each has the CSV `columns` that it reads and `toListing(row)`, and may
 * have `getLanguage(row)` and `getSkipReason(row)`.
 */
export const IMPORTERS = new Map([
  [DEFAULT_FORMAT, { columns: LISTING_COLUMNS, toListing: (row) => row }],
  ["coursera", courseraImporter],
  ["edx", edxImporter],
  ["microsoft-learn", microsoftLearnImporter],
  ["mit-ocw", mitOcwImporter],
  ["udemy", udemyImporter],
]);
