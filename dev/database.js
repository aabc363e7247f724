import { createDatabase } from "../backend/src/config/database.js";
import { loadContent } from "../backend/src/content/loadContent.js";

const UNKNOWN_DATABASE = "3D000";

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runWithDatabase(databaseUrl, callback) {
  const database = createDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await database.destroy();
  }
}

/** Runs a statement such as CREATE DATABASE on the maintenance database of the same server. */
export function runServerStatement(databaseUrl, sql, bindings) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, "postgres");
  return runWithDatabase(maintenanceUrl, (database) => database.raw(sql, bindings));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithDatabase(databaseUrl, (database) => database.raw("SELECT 1"));
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    await runServerStatement(databaseUrl, "CREATE DATABASE ??", [getDatabaseName(databaseUrl)]);
  }
}

export function migrateAndLoadContent(databaseUrl) {
  return runWithDatabase(databaseUrl, async (database) => {
    await database.migrate.latest();
    await loadContent(database);
  });
}
