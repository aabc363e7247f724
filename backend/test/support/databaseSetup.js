// Vitest global setup: builds one template database, which each test file copies.
import { randomBytes } from "node:crypto";
import {
  createDatabaseIfMissing,
  migrateAndLoadContent,
  replaceDatabaseName,
  runServerStatement,
} from "../../../dev/database.js";
import { DEV_SETTING_DEFAULTS } from "../../../dev/settings.js";
import { loadSettings } from "../../src/config/environment.js";

export default async function createTemplateDatabase(project) {
  const settings = loadSettings({ names: ["DATABASE_URL"], defaults: DEV_SETTING_DEFAULTS });
  const templateName = `stepwell_test_${randomBytes(4).toString("hex")}`;
  const templateUrl = replaceDatabaseName(settings.DATABASE_URL, templateName);
  const dropTemplate = () => runServerStatement(templateUrl, "DROP DATABASE ??", [templateName]);

  await createDatabaseIfMissing(templateUrl);
  try {
    await migrateAndLoadContent(templateUrl);
  } catch (error) {
    await dropTemplate();
    throw error;
  }
  project.provide("templateDatabaseUrl", templateUrl);
  return dropTemplate;
}
