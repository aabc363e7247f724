import { beforeEach, expect, test, vi } from "vitest";
import { pathAdvicePrompt } from "../../src/modules/paths/paths.prompts.js";
import { ModelError } from "../../src/services/modelError.js";
import { loadTestCatalog } from "../support/catalog.js";
import {
  createPath,
  fetchPath,
  getStepUrl,
  listStepTitles,
  PATH_LISTINGS,
  tickStep,
} from "../support/paths.js";
import { setUpBackend } from "../support/testBackend.js";

const POLLING_OPTIONS = { timeout: 20_000, interval: 25 };
const PROJECT_BRIEF = "Chart missed appointments for a clinic.";

// Each call waits until the test settles it.
const pendingCalls = [];
const languageModel = {
  contextTokens: 8192,
  generateReply: (prompt) =>
    prompt === pathAdvicePrompt
      ? new Promise((resolve, reject) => pendingCalls.push({ resolve, reject }))
      : Promise.reject(new ModelError("refused")),
};
const backend = await setUpBackend({ services: { languageModel } });
await loadTestCatalog(backend.context, PATH_LISTINGS);

const waitForModelCall = () => vi.waitUntil(() => pendingCalls.shift(), POLLING_OPTIONS);

let api;
let path;
let modelCall;
beforeEach(async () => {
  ({ api } = await backend.signInPremium());
  path = await createPath(api);
  modelCall = await waitForModelCall();
});

function buildReply(numbers) {
  const steps = numbers.map((number) => ({ number, advice: `Advice for step ${number}` }));
  return { steps, projectBrief: PROJECT_BRIEF };
}

function waitForAdviceStatus(adviceStatus) {
  return vi.waitFor(async () => {
    const currentPath = await fetchPath(api, path);
    expect(currentPath.adviceStatus).toBe(adviceStatus);
    return currentPath;
  }, POLLING_OPTIONS);
}

test("the model's order, advice and brief arrive after the path", async () => {
  expect(path.adviceStatus).toBe("pending");

  modelCall.resolve(buildReply([2, 1, 3]));

  expect((await waitForAdviceStatus("done")).steps).toMatchObject([
    { title: "Tableau Basics", advice: "Advice for step 2" },
    { title: "Python Basics", advice: "Advice for step 1" },
    { brief: PROJECT_BRIEF },
  ]);
});

test.each([
  ["puts the project before its courses", [3, 1, 2]],
  ["repeats a step", [2, 2, 3]],
])("an order that %s is ignored", async (_fault, numbers) => {
  modelCall.resolve(buildReply(numbers));

  expect(listStepTitles(await waitForAdviceStatus("done"))).toEqual(listStepTitles(path));
});

test("a path that the user has begun keeps its order and its tick", async () => {
  await tickStep(api, path, "Python Basics");

  modelCall.resolve(buildReply([2, 1, 3]));

  const { steps } = await waitForAdviceStatus("done");
  expect(steps[0]).toMatchObject({ title: "Python Basics", done: true });
});

test("a step removed during the model's reply stays removed", async () => {
  await api.delete(getStepUrl(path, "Python Basics"));

  modelCall.resolve(buildReply([1, 2, 3]));

  expect(listStepTitles(await waitForAdviceStatus("done"))).not.toContain("Python Basics");
});

test("the planner's path stands when the model fails", async () => {
  modelCall.reject(new ModelError("timeout"));

  expect((await waitForAdviceStatus("failed")).steps).toEqual(path.steps);
});

test("failed advice can be requested again", async () => {
  modelCall.reject(new ModelError("timeout"));
  await waitForAdviceStatus("failed");

  await api.post(`/paths/${path.id}/advice`).expect(202);
  (await waitForModelCall()).resolve(buildReply([1, 2, 3]));

  expect((await waitForAdviceStatus("done")).steps[2].brief).toBe(PROJECT_BRIEF);
});
