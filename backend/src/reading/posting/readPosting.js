import { matchRole } from "../skills/roles.js";
import { buildCredentials } from "./credentials/credentials.js";
import { findEmployer } from "./employer.js";
import { assertPosting, assertReadableText } from "./postingCheck.js";
import { buildRequirements } from "./requirements/requirements.js";
import { splitIntoSections } from "./sections.js";
import { findStatements } from "./statements/statements.js";
import { annotateStatements, listQualities } from "./terms/annotations.js";
import { splitIntoLines } from "./text/lines.js";
import { findTitle } from "./title.js";

/**
 * Reads what a job asks for. Throws a ReadingError for text that is too long, not in English or
 * not a posting; a posting that names no skills is a result with no requirements.
 *
 * @param {{ text: string, title?: string, employer?: string }} posting
 * @returns {{ title, employer, roleId, requirements, credentials, qualities }} `title`, `employer`
 *   and `roleId` are null when unknown
 */
export function readPosting(posting, taxonomy) {
  assertReadableText(posting.text);
  const lines = splitIntoLines(posting.text, taxonomy);
  const employer = posting.employer || findEmployer(lines);
  const title = findTitle(lines, { title: posting.title, employer }, taxonomy);
  const role = matchRole(title, taxonomy);

  const sections = splitIntoSections(lines, title);
  const statements = annotateStatements(
    findStatements(sections, { title, employer }),
    { employer, title, role },
    taxonomy,
  );
  assertPosting({ lines, title, statements });

  return {
    title,
    employer,
    roleId: role?.id ?? null,
    requirements: buildRequirements(statements, role, taxonomy),
    credentials: buildCredentials(statements),
    qualities: listQualities(statements),
  };
}
