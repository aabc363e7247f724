// Usage: npm run content:load [-- --dry-run]
import { parseArgs } from "node:util";
import { loadContent } from "../src/content/loadContent.js";
import { DRY_RUN_NOTICE } from "./contentScript.js";
import { runDatabaseScript } from "./databaseScript.js";

await runDatabaseScript(async ({ database }) => {
  const { values } = parseArgs({ options: { "dry-run": { type: "boolean" } } });
  await database.transaction(async (transaction) => {
    const summaryLines = await loadContent(transaction);
    console.log(summaryLines.join("\n"));
    if (!values["dry-run"]) return;
    await transaction.rollback();
    console.log(DRY_RUN_NOTICE);
  });
});
