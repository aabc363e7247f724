import { createDatabase } from "../src/config/database.js";
import { loadSettings } from "../src/config/environment.js";

/**
 * Runs `script({ database, settings })`, prints the message of any error, and closes the database.
 *
 * @param settingNames the settings that the script needs besides DATABASE_URL
 */
export async function runDatabaseScript(script, settingNames = []) {
  const settings = loadSettings({ names: ["DATABASE_URL", ...settingNames] });
  const database = createDatabase(settings.DATABASE_URL);
  try {
    await script({ database, settings });
  } catch (error) {
    // A refused connection is an AggregateError with a code and an empty message.
    console.error(error.message || error.code);
    process.exitCode = 1;
  } finally {
    await database.destroy();
  }
}
