import { createDatabase } from "./config/database.js";
import { createJobQueues } from "./queues/jobQueues.js";
import { loadTaxonomy } from "./reading/skills/taxonomy.js";
import { createEncryption } from "./services/encryption.js";
import { createSessionTokens } from "./services/sessionTokens.js";

/**
 * Returns the `context` that every service function takes.
 *
 * @param services `logger`, `clock`, `mail`, `pageReader`, `identityProviders`, and the optional
 *   `languageModel`, `sms` and `purchaseVerifier`
 */
export async function openContext(settings, services) {
  const { logger, clock } = services;
  const database = createDatabase(settings.DATABASE_URL, {
    poolSize: settings.DATABASE_POOL_SIZE,
    logger,
  });
  const [, pendingMigrations] = await database.migrate.list();
  if (pendingMigrations.length > 0) {
    await database.destroy();
    throw new Error(
      `The database has ${pendingMigrations.length} pending migrations; run: npm run migrate`,
    );
  }

  return {
    ...services,
    settings,
    database,
    taxonomy: loadTaxonomy(),
    encryption: createEncryption(settings.DATA_KEY, settings.PREVIOUS_DATA_KEY),
    sessionTokens: createSessionTokens(settings.JWT_SECRET, clock),
    jobQueues: await createJobQueues(settings.DATABASE_URL, logger),
  };
}

export async function closeContext({ jobQueues, database }) {
  await jobQueues.close();
  await database.destroy();
}
