// Usage: npm run migrate
import { runDatabaseScript } from "./databaseScript.js";

await runDatabaseScript(async ({ database }) => {
  const [, appliedMigrations] = await database.migrate.latest();
  console.log(`Migrations applied: ${appliedMigrations.length}`);
});
