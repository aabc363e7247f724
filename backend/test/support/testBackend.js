import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { afterAll } from "vitest";
import { probePort } from "../../../dev/ports.js";
import { DEV_SETTING_DEFAULTS } from "../../../dev/settings.js";
import { startDevBackend } from "../../../dev/startDevBackend.js";
import { createLogger } from "../../src/config/logger.js";
import { parseSettings } from "../../src/config/settings.js";
import * as sessions from "../../src/modules/auth/sessions.service.js";
import * as plans from "../../src/modules/plans/plans.service.js";
import * as users from "../../src/modules/users/users.service.js";
import { sharedParser } from "./sharedParser.js";
import { createTestClock } from "./testClock.js";
import { createTestDatabase } from "./testDatabase.js";

/**
 * Starts the dev backend on a database of its own, with a test clock and a captured log.
 *
 * @param environment overrides settings
 * @param services replaces services, such as `{ languageModel: null }`
 * @param seedDatabase called with the context before the workers and the API start
 */
export async function startTestBackend({ environment, services, seedDatabase } = {}) {
  const database = await createTestDatabase();
  const clock = createTestClock();
  const logLines = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  const backend = await startDevBackend({
    settings: parseSettings({
      ...DEV_SETTING_DEFAULTS,
      DATABASE_URL: database.url,
      PORT: await probePort(),
      ...environment,
    }),
    services: { clock, logger, createResumeParser: () => sharedParser, ...services },
    seedDatabase,
  });
  const { url, context, inbox } = backend;

  /** Starts a session without the e-mail round trip. `api` is a supertest agent with its token. */
  async function signIn(email = `${randomUUID()}@example.com`, { plan } = {}) {
    const user = await users.findOrCreateUser(context, { email });
    if (plan) await plans.setPlan(context, user.id, { plan });
    const token = await sessions.startSession(context, user.id);
    const api = supertest.agent(url).auth(token, { type: "bearer" });
    return { token, user: { ...user, plan: plan ?? user.plan }, api };
  }

  async function stop() {
    await backend.stop();
    await database.drop();
  }

  return {
    ...backend,
    clock,
    logLines,
    signIn,
    stop,
    anonymousApi: supertest.agent(url),
    signInPremium: (email) => signIn(email, { plan: "premium" }),
    readSignInCode: (email) => inbox.listMessages(email)[0].code,
  };
}

/** Starts a backend for one test file and stops it after the file's last test. */
export async function setUpBackend(options) {
  const backend = await startTestBackend(options);
  afterAll(backend.stop);
  return backend;
}
