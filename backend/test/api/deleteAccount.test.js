import { afterEach, expect, test, vi } from "vitest";
import { createFullAccount, IMPERSONAL_TABLES } from "../support/accountFixtures.js";
import { postResume } from "../support/mainJob.js";
import { sharedParser } from "../support/sharedParser.js";
import { setUpBackend } from "../support/testBackend.js";
import { dumpTables, waitUntilQueryBlocked } from "../support/testDatabase.js";

const POLLING_OPTIONS = { timeout: 30_000 };

const backend = await setUpBackend();
const { database, languageModel } = backend.context;
const { generateReply } = languageModel;

const dumpUserTables = () => dumpTables(database, IMPERSONAL_TABLES);
// Not every table starts empty: `skills` also holds the taxonomy.
const initialTables = await dumpUserTables();

afterEach(async () => {
  vi.restoreAllMocks();
  await database("users").delete();
  await database("signInCodes").delete();
});

/** Deletes the account when the next model call starts, and then lets that call finish. */
function deleteDuringModelCall(api) {
  return vi.spyOn(languageModel, "generateReply").mockImplementationOnce(async (prompt, input) => {
    await api.delete("/me").expect(204);
    return generateReply(prompt, input);
  });
}

/** Waits until no job with a payload is queued, running or awaiting a retry. */
function waitUntilJobsFinished() {
  return vi.waitFor(async () => {
    expect(await database("bullmq.job").whereRaw("data::text <> '{}'")).toEqual([]);
  }, POLLING_OPTIONS);
}

test("a full account has a row in every table of user data", async () => {
  await createFullAccount(backend);

  const uncoveredTableNames = Object.entries(await dumpUserTables())
    .filter(([tableName, rows]) => rows.length === initialTables[tableName].length)
    .map(([tableName]) => tableName);

  const remedy = "In test/support/accountFixtures.js, fill these tables or list them as impersonal";
  expect(uncoveredTableNames, remedy).toEqual([]);
});

test("deleting an account removes its rows from every table, and no one else's", async () => {
  await createFullAccount(backend);
  const tablesBefore = await dumpUserTables();
  const { api } = await createFullAccount(backend);

  await api.delete("/me").expect(204);

  expect(await dumpUserTables()).toEqual(tablesBefore);
});

test("deleting an account ends its sessions on other devices", async () => {
  const { api, user } = await backend.signIn();
  const otherDevice = await backend.signIn(user.email);

  await api.delete("/me").expect(204);

  expect((await otherDevice.api.get("/me")).status).toBe(401);
});

test("a parse in flight leaves nothing behind", async () => {
  const { api } = await backend.signIn();
  const { parse } = sharedParser;
  vi.spyOn(sharedParser, "parse").mockImplementationOnce(async (buffer, options) => {
    await api.delete("/me").expect(204);
    return parse(buffer, options);
  });

  await postResume(api).expect(201);
  await waitUntilJobsFinished();

  expect(await dumpUserTables()).toEqual(initialTables);
});

test("a job's model call in flight leaves nothing behind", async () => {
  const { api } = await backend.signIn();
  const modelCall = deleteDuringModelCall(api);

  await postResume(api).expect(201);
  await vi.waitFor(() => expect(modelCall).toHaveResolved(), POLLING_OPTIONS);
  await waitUntilJobsFinished();

  expect(await dumpUserTables()).toEqual(initialTables);
});

test("a request's model call in flight leaves nothing behind", async () => {
  const { api } = await backend.signInPremium();
  deleteDuringModelCall(api);

  await api.post("/assessments").send({ skillId: "sql" }).expect(404);

  expect(await dumpUserTables()).toEqual(initialTables);
});

test("a deletion that deadlocks with a write in flight still succeeds", async () => {
  const { api, user } = await backend.signIn();
  const writer = await database.transaction();
  await writer("sessions").where({ userId: user.id }).forUpdate();
  const deletion = api.delete("/me").then(({ status }) => status);
  await waitUntilQueryBlocked(database);

  // PostgreSQL may abort either side, and usually picks the deletion, which has waited longer.
  await Promise.allSettled([writer("users").where({ id: user.id }).forKeyShare()]);
  await writer.rollback();

  expect(await deletion).toBe(204);
});
