import { randomUUID } from "node:crypto";
import { afterEach, expect, test, vi } from "vitest";
import { readSample } from "../../../dev/samples/samples.js";
import { ModelError } from "../../src/services/modelError.js";
import { createGoal, sendCoachMessage, sendCoachMessages } from "../support/career.js";
import { completeAssessment, createCertification, fetchMe } from "../support/learning.js";
import { createAnalysis } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { context } = backend;
const { database, languageModel } = context;

afterEach(() => {
  vi.restoreAllMocks();
  context.languageModel = languageModel;
  backend.clock.setTime(new Date());
});

async function fetchThread(api, query = {}) {
  return (await api.get("/coach").query(query).expect(200)).body;
}

/** Sends a message and returns the data in the prompt's user message. */
async function capturePrompt(api) {
  const modelCall = vi.spyOn(languageModel, "generateReply");
  await sendCoachMessage(api, "Am I ready?").expect(200);
  const [prompt, input] = modelCall.mock.calls.findLast(([{ name }]) => name === "coachReply");
  return JSON.parse(prompt.buildMessages(input).at(-1).content);
}

async function createFullRecord() {
  const { api } = await backend.signInPremium();
  const analysis = await createAnalysis(api);
  const { body: path } = await api.post("/paths").send({ analysisId: analysis.id }).expect(201);
  await createGoal(api);
  await createCertification(api);
  await completeAssessment(api, "sql", 8);
  await sendCoachMessage(api, "Hello");
  return { api, path };
}

async function createRewrite() {
  const { api } = await backend.signInPremium();
  const analysis = await createAnalysis(api);
  const { body } = await api.post("/coach/rewrites").send({ analysisId: analysis.id }).expect(201);
  return { api, analysis, suggestions: body.suggestions };
}

test("a message and its reply are stored in order and counted once", async () => {
  const { api } = await backend.signIn();
  const { body } = await sendCoachMessage(api, "Hello");

  expect(await fetchThread(api)).toMatchObject({
    remaining: 4,
    items: [
      { role: "user", text: "Hello" },
      { role: "assistant", text: body.reply },
    ],
  });
});

test("a first message earns a badge", async () => {
  const { api } = await backend.signIn();
  await sendCoachMessage(api);

  expect((await fetchMe(api)).badgeCount).toBe(1);
});

test("ten parallel messages from a free user let exactly five through", async () => {
  const { api } = await backend.signIn();

  const statuses = (await sendCoachMessages(api, 10)).map(({ status }) => status);

  expect(statuses.sort()).toEqual([...Array(5).fill(200), ...Array(5).fill(402)]);
});

test("the counter resets on the 1st in UTC", async () => {
  backend.clock.setTime("2030-01-31T23:50:00Z");
  const { api } = await backend.signIn();
  await sendCoachMessages(api, 5);

  backend.clock.setTime("2030-02-01T00:00:00Z");

  expect((await sendCoachMessage(api)).body.remaining).toBe(4);
});

test("a message that times out is neither stored nor counted", async () => {
  const { api } = await backend.signIn();
  vi.spyOn(languageModel, "generateReply").mockRejectedValue(new ModelError("timeout"));

  await sendCoachMessage(api).expect(503);

  expect(await fetchThread(api)).toMatchObject({ items: [], remaining: 5 });
});

test("a repeated requestId is counted once", async () => {
  const { api } = await backend.signIn();
  const message = { text: "Hello", requestId: randomUUID() };
  await Promise.all([1, 2].map(() => api.post("/coach").send(message)));

  expect((await api.post("/coach").send(message)).body.remaining).toBe(4);
});

test("a long thread comes in pages", async () => {
  const { api } = await backend.signInPremium();
  await sendCoachMessage(api, "First");
  await sendCoachMessages(api, 25);

  const olderPage = await fetchThread(api, { before: (await fetchThread(api)).nextCursor });

  expect(olderPage).toMatchObject({
    items: [{ text: "First" }, { role: "assistant" }],
    nextCursor: null,
  });
});

test("the prompt holds each part of the user's record", async () => {
  const { api, path } = await createFullRecord();

  expect(await capturePrompt(api)).toMatchObject({
    roles: [{ title: "Reporting Analyst" }, { title: "Operations Assistant" }],
    education: [{ institution: "Example State University" }],
    skills: expect.arrayContaining(["SQL 80/100"]),
    analyses: [{ job: "Data Analyst" }],
    targetGaps: expect.arrayContaining([expect.objectContaining({ skill: "Python" })]),
    goals: [{ targetRole: "Data Scientist" }],
    pathStepsToDo: path.steps.map(({ title }) => title),
    certifications: [{ name: "Reporting Certificate" }],
    testResults: [{ skill: "SQL", score: 80 }],
    earlierMessages: [{ role: "assistant" }, { text: "Hello" }],
    message: "Am I ready?",
  });
});

test("the prompt holds nothing of another user's record", async () => {
  await createFullRecord();
  const { api } = await backend.signIn();

  const values = Object.values(await capturePrompt(api))
    .flat()
    .filter(Boolean);

  expect(values).toEqual([expect.stringMatching(/^\d{4}-\d\d-\d\d$/), "Am I ready?"]);
});

test("every rewritten line is a line of the resume", async () => {
  const { suggestions } = await createRewrite();
  const resumeLines = readSample("resumes", "analyst").split("\n");

  expect(suggestions.map(({ before }) => resumeLines.includes(`- ${before}`))).toEqual([
    true,
    true,
    true,
  ]);
});

test("a rewrite with only invented claims is refused", async () => {
  const { api, analysis } = await createRewrite();
  const reply = { suggestions: [{ line: 2, after: "Built Tableau reports for 500 stores" }] };
  vi.spyOn(languageModel, "generateReply").mockResolvedValue(reply);

  const { body } = await api.post("/coach/rewrites").send({ analysisId: analysis.id });

  expect(body.code).toBe("no_suggestions");
});

test("deleting a resume deletes its rewriting suggestions", async () => {
  const { api, analysis } = await createRewrite();

  await api.delete(`/resumes/${analysis.resumeId}`).expect(204);

  expect((await api.get("/coach/rewrites")).body.items).toEqual([]);
});

test("messages and rewriting suggestions are encrypted at rest", async () => {
  const { api } = await createRewrite();
  await sendCoachMessage(api, "Is PostgreSQL enough?").expect(200);

  const rows = await database("coachMessages")
    .select("textEncrypted as bytes")
    .unionAll(database("resumeRewrites").select("suggestionsEncrypted"));

  expect(rows.filter(({ bytes }) => bytes.includes("PostgreSQL"))).toEqual([]);
});

test("rewriting offers a free user the upgrade", async () => {
  const { api } = await backend.signIn();

  expect((await api.post("/coach/rewrites").send({ analysisId: randomUUID() })).status).toBe(402);
});

test("without a model, the coach, rewriting and trajectories are unavailable", async () => {
  const { api, analysis } = await createRewrite();
  const goal = await createGoal(api);
  context.languageModel = null;

  const responses = await Promise.all([
    sendCoachMessage(api),
    api.post("/coach/rewrites").send({ analysisId: analysis.id }),
    api.post(`/goals/${goal.id}/trajectories`),
  ]);

  expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill("model_unavailable"));
});
