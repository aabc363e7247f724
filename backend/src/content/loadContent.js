import { runInTransaction } from "../config/database.js";
import * as catalog from "../modules/courses/catalog.service.js";
import * as figures from "../modules/market/figures.service.js";
import * as skills from "../modules/skills/skills.service.js";
import { checkTaxonomy } from "../reading/skills/checkTaxonomy.js";
import { CONTENT_DIRECTORY, loadTaxonomy } from "../reading/skills/taxonomy.js";
import { formatSummary } from "./changeReport.js";
import { readCuratedCatalog } from "./courses/curatedCatalog.js";
import { formatProblem } from "./jsonLines.js";
import { readCuratedFigures } from "./market/readFigures.js";

function assertNoProblems(problems) {
  if (problems.length > 0) {
    throw new Error(`The content is invalid:\n${problems.map(formatProblem).join("\n")}`);
  }
}

/**
 * Checks the content and loads it in one transaction, so a failure leaves the database as it was.
 *
 * @returns one summary line for each kind of content
 */
export async function loadContent(database, contentDirectory = CONTENT_DIRECTORY) {
  assertNoProblems(checkTaxonomy(contentDirectory));
  const taxonomy = loadTaxonomy(contentDirectory);
  const curatedCatalog = readCuratedCatalog(contentDirectory, taxonomy);
  const curatedFigures = readCuratedFigures(contentDirectory, taxonomy);
  assertNoProblems([...curatedCatalog.problems, ...curatedFigures.problems]);

  return runInTransaction({ database, taxonomy }, async (transaction) => {
    const { totalCount, changedCount, retiredCount } =
      await skills.storeTaxonomySkills(transaction);
    const { providerReport, courseReport } = await catalog.storeCuratedCatalog(
      transaction,
      curatedCatalog,
    );
    const figureReport = await figures.storeCuratedFigures(transaction, curatedFigures.entries);
    return [
      `Skills: ${totalCount} (${changedCount} added or changed, ${retiredCount} retired)`,
      `Providers: ${formatSummary(providerReport)}`,
      `Courses: ${formatSummary(courseReport)}`,
      `Market figures: ${formatSummary(figureReport)}`,
    ];
  });
}
