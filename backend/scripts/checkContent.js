// Usage: npm run content:check [-- CONTENT_DIRECTORY]
import { readCuratedCatalog } from "../src/content/courses/curatedCatalog.js";
import { formatProblem } from "../src/content/jsonLines.js";
import { readCuratedFigures } from "../src/content/market/readFigures.js";
import { checkTaxonomy } from "../src/reading/skills/checkTaxonomy.js";
import { CONTENT_DIRECTORY, loadTaxonomy } from "../src/reading/skills/taxonomy.js";
import { resolveArgumentPath } from "./argumentPath.js";

function formatCounts({ fields, skills, certifications, roles }) {
  const nonSoftware = [...skills.values()].filter((skill) => !fields.get(skill.field).software);
  return [
    `${skills.size} skills (${nonSoftware.length} outside software) in ${fields.size} fields`,
    `${certifications.size} certifications and licences`,
    `${roles.size} roles`,
  ].join(", ");
}

const contentDirectory = resolveArgumentPath(process.argv[2] ?? CONTENT_DIRECTORY);
const problems = checkTaxonomy(contentDirectory);

// The other content refers to the taxonomy, so it is checked once that is valid.
if (problems.length === 0) {
  const taxonomy = loadTaxonomy(contentDirectory);
  const catalog = readCuratedCatalog(contentDirectory, taxonomy);
  const figures = readCuratedFigures(contentDirectory, taxonomy);
  problems.push(...catalog.problems, ...figures.problems);
  console.log(formatCounts(taxonomy));
  console.log(
    `${catalog.courseEntries.length} catalog entries from ${catalog.providerEntries.length} providers`,
  );
  console.log(`${figures.entries.length} market figures`);
}

if (problems.length > 0) {
  console.log(problems.map(formatProblem).join("\n"));
  console.log(`Problems found: ${problems.length}`);
  process.exitCode = 1;
}
