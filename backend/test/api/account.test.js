import { describe, expect, test } from "vitest";
import { runScript } from "../support/runScript.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { database, settings } = backend.context;

describe("the profile", () => {
  test("keeps a name and a region", async () => {
    const { api } = await backend.signIn();

    await api.patch("/me").send({ displayName: " Zoë ", region: "US-CA" }).expect(200);

    expect((await api.get("/me")).body).toMatchObject({ displayName: "Zoë", region: "US-CA" });
  });

  test("keeps the name when only the region changes", async () => {
    const { api } = await backend.signIn();
    await api.patch("/me").send({ displayName: "Sam" });

    await api.patch("/me").send({ region: "US-TX" });

    expect((await api.get("/me")).body.displayName).toBe("Sam");
  });

  test("stores a blank name as none", async () => {
    const { api } = await backend.signIn();

    expect((await api.patch("/me").send({ displayName: " " })).body.displayName).toBeNull();
  });

  test("refuses an unknown region", async () => {
    const { api } = await backend.signIn();

    expect((await api.patch("/me").send({ region: "US-ZZ" })).body.message).toBe("Choose a region");
  });

  test("can't set the plan", async () => {
    const { api } = await backend.signIn();

    await api.patch("/me").send({ plan: "premium", planSource: "operator" });

    expect((await api.get("/me")).body.plan).toBe("free");
  });
});

describe("a support ticket", () => {
  test.each([
    ["free", false],
    ["trial", true],
    ["premium", true],
  ])("on the %s plan is stored with priority %s", async (plan, priority) => {
    const { api, user } = await backend.signIn(undefined, { plan });

    await api.post("/support").send({ body: "A link is broken.", priority: !priority }).expect(201);

    const tickets = await database("supportTickets").where({ userId: user.id });
    expect(tickets).toMatchObject([{ body: "A link is broken.", priority }]);
  });

  test.each([
    ["blank", " ", "Enter a message"],
    ["too long", "a".repeat(4001), "Use at most 4,000 characters"],
  ])("that is %s is refused", async (_description, body, expectedMessage) => {
    const { api } = await backend.signIn();

    expect((await api.post("/support").send({ body })).body.message).toBe(expectedMessage);
  });
});

describe("the plan script", () => {
  const runPlanScript = (...scriptArguments) =>
    runScript("setPlan.js", scriptArguments, { DATABASE_URL: settings.DATABASE_URL });

  test("grants premium without an end", async () => {
    const { api, user } = await backend.signIn();

    await runPlanScript("grant", user.email.toUpperCase());

    expect((await api.get("/me")).body).toMatchObject({ plan: "premium", planExpiresAt: null });
  });

  test("grants premium for a number of days", async () => {
    const { api, user } = await backend.signIn();

    await runPlanScript("grant", user.email, "30");

    const { planExpiresAt } = (await api.get("/me")).body;
    expect((new Date(planExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30, 1);
  });

  test("ends a plan", async () => {
    const { api, user } = await backend.signInPremium();

    await runPlanScript("end", user.email);

    expect((await api.get("/me")).body.plan).toBe("free");
  });

  test.each([
    [["grant", "nobody@example.com"], "No account has the address nobody@example.com"],
    [["grant", "nobody@example.com", "soon"], "Usage:"],
  ])("fails for %j", async (scriptArguments, expectedMessage) => {
    expect(await runPlanScript(...scriptArguments)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
