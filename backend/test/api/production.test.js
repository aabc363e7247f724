// The production entry as an operator runs it: two API processes and a worker on one database.
import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import os from "node:os";
import supertest from "supertest";
import { afterAll, expect, test, vi } from "vitest";
import { getDatabaseName, runServerStatement } from "../../../dev/database.js";
import { startInbox } from "../../../dev/inbox.js";
import { DEV_SETTING_DEFAULTS } from "../../../dev/settings.js";
import { createAnalysis, postResume, waitUntilParsed } from "../support/mainJob.js";
import { SERVER_PATH, startProductionProcess } from "../support/productionProcess.js";
import { createTestDatabase } from "../support/testDatabase.js";

const database = await createTestDatabase();
let inbox = await startInbox();

function startProcess(role) {
  return startProductionProcess({
    ...DEV_SETTING_DEFAULTS,
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    PROCESS_ROLE: role,
  });
}

const [firstApi, secondApi] = await Promise.all([startProcess("api"), startProcess("api")]);
let worker = await startProcess("worker");

afterAll(async () => {
  await Promise.all([firstApi.stop(), secondApi.stop(), worker.stop()]);
  await Promise.all([inbox.stop(), database.drop()]);
});

const requestCode = (email) => supertest(firstApi.url).post("/auth/code").send({ email });

/** Requests the code from one API process, redeems it at the other, and uses the token at the first. */
async function signInAcrossProcesses() {
  const email = `${randomUUID()}@example.com`;
  await requestCode(email).expect(200);
  const [{ code }] = inbox.listMessages(email);
  const { body } = await supertest(secondApi.url)
    .post("/auth/verify")
    .send({ email, code })
    .expect(200);
  return supertest.agent(firstApi.url).auth(body.token, { type: "bearer" });
}

test("the entry refuses to start without its secrets", () => {
  const result = spawnSync(process.execPath, [SERVER_PATH], {
    env: {},
    cwd: os.tmpdir(),
    encoding: "utf8",
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("DATA_KEY: is required"),
  });
});

test("the dev routes are absent", async () => {
  expect((await supertest(firstApi.url).get("/dev/mail")).status).toBe(404);
});

test("the main job runs across the processes", async () => {
  const analysis = await createAnalysis(await signInAcrossProcesses());

  expect(analysis.readiness).toBeGreaterThan(0);
});

test("the main job runs again after every database connection is cut", async () => {
  const sql = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = ?";
  await runServerStatement(database.url, sql, [getDatabaseName(database.url)]);

  const analysis = await createAnalysis(await signInAcrossProcesses());

  expect(analysis.readiness).toBeGreaterThan(0);
});

test("codes are delivered again once the SMTP server is back", async () => {
  await inbox.stop();
  await requestCode("outage@example.com").expect(503);
  inbox = await startInbox({ port: new URL(inbox.url).port });

  await requestCode("outage@example.com").expect(200);

  expect(inbox.listMessages("outage@example.com")).toHaveLength(1);
});

test("a resume whose worker was killed mid-parse is parsed by the next worker", async () => {
  const api = await signInAcrossProcesses();
  await worker.stop();
  const { body: resume } = await postResume(api).expect(201);
  // A new worker takes the job at once, and holds it while its parser process starts.
  worker = await startProcess("worker");
  const readStatus = async () => (await api.get(`/resumes/${resume.id}`)).body.status;
  await vi.waitUntil(async () => (await readStatus()) !== "uploaded", {
    timeout: 10_000,
    interval: 10,
  });
  await worker.stop("SIGKILL");
  expect(await readStatus()).toBe("parsing");

  worker = await startProcess("worker");

  expect((await waitUntilParsed(api, resume.id)).status).toBe("parsed");
}, 120_000);

test("SIGTERM ends a process cleanly", async () => {
  expect(await secondApi.stop()).toBe(0);
});
