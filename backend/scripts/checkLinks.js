// Usage: npm run courses:check-links -- [--provider NAME] [--dry-run]
import { parseArgs } from "node:util";
import { checkLinks } from "../src/content/courses/checkLinks.js";
import { findProviderIds } from "../src/modules/courses/providers.service.js";
import { DRY_RUN_NOTICE, printProgress } from "./contentScript.js";
import { runDatabaseScript } from "./databaseScript.js";

const OPTIONS = { provider: { type: "string" }, "dry-run": { type: "boolean" } };

await runDatabaseScript(async (context) => {
  const { provider, "dry-run": isDryRun } = parseArgs({ options: OPTIONS }).values;
  const providerIds = provider && (await findProviderIds(context, [provider]));
  if (providerIds?.length === 0) throw new Error(`Unknown provider "${provider}"`);

  const options = { providerIds, isDryRun, onProgress: printProgress };
  const { checkedCount, ...resultsByOutcome } = await checkLinks(context, options);
  const counts = [`${checkedCount} checked`];
  for (const [outcome, results] of Object.entries(resultsByOutcome)) {
    for (const { record, reason } of results) console.log(`${outcome} ${record.url} (${reason})`);
    counts.push(`${results.length} ${outcome}`);
  }
  console.log(counts.join(", "));
  if (isDryRun) console.log(DRY_RUN_NOTICE);
});
