// Usage: npm run content:load
import { loadContent } from "../src/content/loadContent.js";
import { runDatabaseScript } from "./databaseScript.js";

await runDatabaseScript(async ({ database }) => {
  const summaryLines = await loadContent(database);
  console.log(summaryLines.join("\n"));
});
