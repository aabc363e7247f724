import { randomBytes } from "node:crypto";
import { inject } from "vitest";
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
