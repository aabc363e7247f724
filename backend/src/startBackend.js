import { once } from "node:events";
import http from "node:http";
import { createApp } from "./app.js";
import { createDatabase } from "./config/database.js";
import { createJobQueues } from "./queues/jobQueues.js";
import { loadTaxonomy } from "./reading/skills/taxonomy.js";
import { createEncryption } from "./services/encryption.js";
import { createSessionTokens } from "./services/sessionTokens.js";
import { startWorkers } from "./workers/startWorkers.js";

async function startApi(context, extraRouters) {
  const server = http.createServer(createApp(context, extraRouters));
  server.listen(context.settings.PORT);
  await once(server, "listening");
  return {
    port: server.address().port,
    // Requests in flight finish; idle keep-alive connections close at once.
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

/**
 * Starts the API, the workers or both, as `settings.PROCESS_ROLE` says.
 *
 * @param services what the entry point hands in: `logger`, `clock`, `mail`, `pageFetcher`,
 *   `identityProviders`, and the optional `languageModel`, `sms` and `purchaseVerifier`
 * @param extraRouters public routers by mount path
 * @param beforeListening awaited with the context before the API accepts requests
 */
export async function startBackend({ settings, services, extraRouters, beforeListening }) {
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

  const context = {
    ...services,
    settings,
    database,
    taxonomy: loadTaxonomy(),
    encryption: createEncryption(settings.DATA_KEY, settings.PREVIOUS_DATA_KEY),
    sessionTokens: createSessionTokens(settings.JWT_SECRET, clock),
    jobQueues: await createJobQueues(settings.DATABASE_URL, logger),
  };
  const workers = settings.PROCESS_ROLE === "api" ? null : await startWorkers(context);
  await beforeListening?.(context);
  const api = settings.PROCESS_ROLE === "worker" ? null : await startApi(context, extraRouters);
  logger.info({ role: settings.PROCESS_ROLE, port: api?.port }, "backend started");

  async function stop() {
    await Promise.all([api?.stop(), workers?.stop()]);
    await context.jobQueues.close();
    await database.destroy();
  }
  return { context, port: api?.port, stop };
}
