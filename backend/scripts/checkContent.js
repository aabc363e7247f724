// Usage: npm run content:check [-- CONTENT_DIRECTORY]
import { formatProblem } from "../src/content/jsonLines.js";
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

if (problems.length > 0) {
  console.log(problems.map(formatProblem).join("\n"));
  console.log(`Problems found: ${problems.length}`);
  process.exitCode = 1;
} else {
  console.log(formatCounts(loadTaxonomy(contentDirectory)));
}
