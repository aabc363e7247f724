// Every model-backed call, through the real HTTP client, against a server that misbehaves.
import { afterEach, describe, expect, test, vi } from "vitest";
import { createLanguageModel } from "../../src/services/languageModel.js";
import { IMPERSONAL_TABLES, waitUntilSettled } from "../support/accountFixtures.js";
import { createGoal, sendCoachMessage } from "../support/career.js";
import { startHttpServer } from "../support/httpServer.js";
import { createAnalysis, createTargetJob, uploadResume } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";
import { dumpTables } from "../support/testDatabase.js";

const NONSENSE = "Zebra umbrella";

function createReplyHandler(content) {
  return (_request, response) =>
    response.end(JSON.stringify({ choices: [{ message: { content } }] }));
}

const FAULTS = {
  hangs: { code: "model_timeout", timeoutMs: 50, handleRequest: () => {} },
  "answers in prose": { code: "model_malformed", handleRequest: createReplyHandler(NONSENSE) },
  "ignores the schema": {
    code: "model_malformed",
    handleRequest: createReplyHandler(JSON.stringify({ answer: NONSENSE })),
  },
};

const backend = await setUpBackend();
const { database, languageModel, settings } = backend.context;

afterEach(() => vi.restoreAllMocks());

/** Returns a spy whose `mockRestore` ends the fault. */
async function injectFault({ handleRequest, timeoutMs }) {
  const MODEL_URL = `${await startHttpServer(handleRequest)}/v1`;
  const { generateReply } = createLanguageModel({ ...settings, MODEL_URL }, { timeoutMs });
  return vi.spyOn(languageModel, "generateReply").mockImplementation(generateReply);
}

async function createAccounts() {
  const { api } = await backend.signInPremium();
  const { id: analysisId, resumeId, targetJobId } = await createAnalysis(api);
  await waitUntilSettled(api, `/suggestions/resumes/${resumeId}`);
  await waitUntilSettled(api, `/suggestions/target-jobs/${targetJobId}`);
  const goal = await createGoal(api);
  const { api: freeApi } = await backend.signIn();
  await sendCoachMessage(freeApi).expect(200);
  return { api, freeApi, analysisId, goalId: goal.id };
}

const REQUESTS = {
  "a free coach message": ({ freeApi }) => sendCoachMessage(freeApi),
  "a skill test": ({ api }) => api.post("/assessments").send({ skillId: "sql" }),
  "a comparison": ({ api, analysisId }) => api.post(`/analysis/${analysisId}/comparison`),
  "a prediction": ({ api, goalId }) => api.post(`/goals/${goalId}/trajectories`),
  "a rewrite": ({ api, analysisId }) => api.post("/coach/rewrites").send({ analysisId }),
};

function describeSuggestionJob(documentUrl) {
  return { url: `/suggestions${documentUrl}`, retryAction: "retry", statusKey: "status" };
}

/** Each creates a record, and returns where its background job is read and retried. */
const JOB_STARTERS = {
  "a resume": async ({ api }) => describeSuggestionJob(`/resumes/${(await uploadResume(api)).id}`),
  "a posting": async ({ api }) =>
    describeSuggestionJob(`/target-jobs/${(await createTargetJob(api)).id}`),
  "a path": async ({ api, analysisId }) => {
    const { body } = await api.post("/paths").send({ analysisId }).expect(201);
    return { url: `/paths/${body.id}`, retryAction: "advice", statusKey: "adviceStatus" };
  },
};

describe.each(Object.entries(FAULTS))("when the model %s", (_description, fault) => {
  test.each(Object.entries(REQUESTS))(
    "%s changes nothing and can be retried",
    async (_name, sendRequest) => {
      const accounts = await createAccounts();
      const tablesBefore = await dumpTables(database, IMPERSONAL_TABLES);
      const faultSpy = await injectFault(fault);

      const { body } = await sendRequest(accounts).expect(503);

      expect(body).toEqual({ code: fault.code, message: expect.stringContaining("try again") });
      expect(await dumpTables(database, IMPERSONAL_TABLES)).toEqual(tablesBefore);
      faultSpy.mockRestore();
      expect((await sendRequest(accounts)).ok).toBe(true);
    },
  );

  test.each(Object.entries(JOB_STARTERS))(
    "%s is kept and its job can be retried",
    async (_name, startJob) => {
      const accounts = await createAccounts();
      const faultSpy = await injectFault(fault);

      const { url, retryAction, statusKey } = await startJob(accounts);

      const readStatus = async () =>
        (await waitUntilSettled(accounts.api, url, statusKey))[statusKey];
      expect(await readStatus()).toBe("failed");
      faultSpy.mockRestore();
      await accounts.api.post(`${url}/${retryAction}`);
      expect(await readStatus()).toBe("done");
    },
  );
});

test("a malformed reply, which may quote the user, is not logged", async () => {
  await injectFault(FAULTS["answers in prose"]);

  await sendCoachMessage((await backend.signIn()).api).expect(503);

  expect(backend.logLines.join()).not.toContain("Zebra");
});
