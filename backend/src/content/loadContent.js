import { runInTransaction } from "../config/database.js";
import * as skills from "../modules/skills/skills.service.js";
import { checkTaxonomy } from "../reading/skills/checkTaxonomy.js";
import { CONTENT_DIRECTORY, loadTaxonomy } from "../reading/skills/taxonomy.js";
import { formatProblem } from "./jsonLines.js";

/**
 * Checks the content and loads it in one transaction, so a failure leaves the database as it was.
 *
 * @returns one summary line for each kind of content
 */
export async function loadContent(database, contentDirectory = CONTENT_DIRECTORY) {
  const problems = checkTaxonomy(contentDirectory);
  if (problems.length > 0) {
    throw new Error(`The content is invalid:\n${problems.map(formatProblem).join("\n")}`);
  }

  const taxonomy = loadTaxonomy(contentDirectory);
  return runInTransaction({ database, taxonomy }, async (transaction) => {
    const { totalCount, changedCount, retiredCount } =
      await skills.storeTaxonomySkills(transaction);
    return [`Skills: ${totalCount} (${changedCount} added or changed, ${retiredCount} retired)`];
  });
}
