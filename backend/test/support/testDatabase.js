import { randomBytes } from "node:crypto";
import { inject, vi } from "vitest";
import { getDatabaseName, replaceDatabaseName, runServerStatement } from "../../../dev/database.js";

/** Copies the template: a migrated database with the content loaded. Returns `{ url, drop }`. */
export async function createTestDatabase() {
  const templateUrl = inject("templateDatabaseUrl");
  const templateName = getDatabaseName(templateUrl);
  const name = `${templateName}_${randomBytes(4).toString("hex")}`;
  await runServerStatement(templateUrl, "CREATE DATABASE ?? TEMPLATE ??", [name, templateName]);
  return {
    url: replaceDatabaseName(templateUrl, name),
    drop: () => runServerStatement(templateUrl, "DROP DATABASE ?? WITH (FORCE)", [name]),
  };
}

/** Resolves once a query in `database` is waiting for a lock. */
export function waitUntilQueryBlocked(database) {
  const findBlockedQuery = async () =>
    database("pg_stat_activity")
      .where({ datname: database.raw("current_database()"), waitEventType: "Lock" })
      .first("pid");
  return vi.waitUntil(findBlockedQuery, { timeout: 30_000, interval: 10 });
}

/** Returns the rows, as sorted text, of every table in the catalog but `excludedTableNames`. */
export async function dumpTables(database, excludedTableNames) {
  const tableNames = await database("pg_tables")
    .where({ schemaname: "public" })
    .whereNotIn("tablename", excludedTableNames)
    .pluck("tablename");

  const rowsByTable = {};
  for (const tableName of tableNames) {
    const { rows } = await database.raw("SELECT entry::text FROM ?? entry ORDER BY 1", [tableName]);
    rowsByTable[tableName] = rows.map(({ entry }) => entry);
  }
  return rowsByTable;
}
