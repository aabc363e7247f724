import { expect, test, vi } from "vitest";
import { createTestLogins, FREE_LOGIN, PREMIUM_LOGIN } from "../../../dev/testLogins.js";
import * as users from "../../src/modules/users/users.service.js";
import { IMPERSONAL_TABLES } from "../support/accountFixtures.js";
import { setUpBackend } from "../support/testBackend.js";
import { dumpTables } from "../support/testDatabase.js";

const languageModel = { contextTokens: 8192, generateReply: vi.fn() };
const { context, signIn } = await setUpBackend({
  services: { languageModel },
  seedDatabase(backendContext) {
    vi.spyOn(backendContext.jobQueues, "addJob");
    return createTestLogins(backendContext);
  },
});

async function fetchBody(email, url) {
  const { api } = await signIn(email);
  const { body } = await api.get(url).expect(200);
  return body;
}

function dumpUserData() {
  return dumpTables(context.database, IMPERSONAL_TABLES);
}

test.each([
  ["/resumes", 1],
  ["/analysis", 3],
  ["/paths", 1],
  ["/assessments", 1],
  ["/certifications", 1],
  ["/goals", 2],
  ["/coach", 4],
])("%s lists %i for the premium login and nothing for the free one", async (url, itemCount) => {
  expect((await fetchBody(PREMIUM_LOGIN, url)).items).toHaveLength(itemCount);
  expect((await fetchBody(FREE_LOGIN, url)).items).toEqual([]);
});

test("the premium login has a running streak and no unseen badge", async () => {
  expect(await fetchBody(PREMIUM_LOGIN, "/me")).toMatchObject({
    plan: "premium",
    streakCurrent: 3,
    newBadgeCodes: [],
  });
});

test("the target's readiness has risen", async () => {
  const { activeId } = await fetchBody(PREMIUM_LOGIN, "/analysis");
  const { history, readiness } = await fetchBody(PREMIUM_LOGIN, `/analysis/${activeId}`);
  expect(history[0].readiness).toBeLessThan(readiness);
});

test("the path is partly done", async () => {
  const [path] = (await fetchBody(PREMIUM_LOGIN, "/paths")).items;
  expect(path.doneCount).toBeGreaterThan(0);
  expect(path.doneCount).toBeLessThan(path.stepCount);
});

test("nothing reaches the configured model, directly or through a worker", () => {
  expect(languageModel.generateReply).not.toHaveBeenCalled();
  expect(context.jobQueues.addJob).not.toHaveBeenCalled();
});

test("a second start changes nothing", async () => {
  const expectedData = await dumpUserData();
  await createTestLogins(context);
  expect(await dumpUserData()).toEqual(expectedData);
});

test("a start after an interrupted one creates the whole account once", async () => {
  function encryptJson(value) {
    if (value.score !== undefined) throw new Error("Interrupted at the test result");
    return context.encryption.encryptJson(value);
  }
  const failingContext = { ...context, encryption: { ...context.encryption, encryptJson } };
  await users.deleteUser(context, await users.findUser(context, { email: PREMIUM_LOGIN }));
  await expect(createTestLogins(failingContext)).rejects.toThrow("Interrupted");

  await createTestLogins(context);

  const emails = await context.database("users").orderBy("email").pluck("email");
  expect(emails).toEqual([FREE_LOGIN, PREMIUM_LOGIN]);
  expect((await fetchBody(PREMIUM_LOGIN, "/coach")).items).toHaveLength(4);
});
