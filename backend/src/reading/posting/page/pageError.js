import { ReadingError } from "../../readingError.js";

/**
 * The one refusal for a link that yields no posting.
 *
 * @param {string} cause the technical reason, for logs and tests; the user never sees it
 */
export function createPageError(cause) {
  const error = new ReadingError(
    "unreadable_page",
    "Couldn't read that page, paste the text instead.",
  );
  error.cause = cause;
  return error;
}
