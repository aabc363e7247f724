import { afterEach, expect, test, vi } from "vitest";
import { buildGoal, createGoal, createPredictedGoal } from "../support/career.js";
import { fetchMe } from "../support/learning.js";
import { createSavedResume } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { languageModel } = backend.context;
const { generateReply } = languageModel;
const { api: analystApi } = await backend.signInPremium();
await createSavedResume(analystApi);

afterEach(() => vi.restoreAllMocks());

/** Each route is a list of `[role, years]`. */
function mockRoutes(...routes) {
  const trajectories = routes.map((route) => ({
    steps: route.map(([role, years]) => ({ role, years })),
    likelihood: "medium",
    reason: "A common move.",
  }));
  vi.spyOn(languageModel, "generateReply").mockResolvedValue({ trajectories });
}

test("a free user's goal is listed", async () => {
  const { api } = await backend.signIn();
  const goal = await createGoal(api);

  expect((await api.get("/goals")).body.items).toEqual([goal]);
});

test("a first goal earns a badge", async () => {
  const { api } = await backend.signIn();
  await createGoal(api);

  expect((await fetchMe(api)).badgeCount).toBe(1);
});

test("a target date in the past is refused", async () => {
  const { body } = await analystApi
    .post("/goals")
    .send(buildGoal({ targetDate: "2020-01-01" }))
    .expect(400);

  expect(body.field).toBe("targetDate");
});

test("changing the status keeps the notes and trajectories", async () => {
  const goal = await createPredictedGoal(analystApi, { notes: "Remote only" });

  const { body } = await analystApi.patch(`/goals/${goal.id}`).send({ status: "achieved" });

  expect(body).toEqual({ ...goal, status: "achieved" });
});

test("changing the target role deletes the trajectories", async () => {
  const { id } = await createPredictedGoal(analystApi);

  const { body } = await analystApi.patch(`/goals/${id}`).send({ targetRole: "Actuary" });

  expect(body.trajectories).toEqual([]);
});

test("the server adds up the years and benchmarks only the step up", async () => {
  mockRoutes([
    ["Data Scientist", 1.5],
    ["Analytics Manager", 3],
  ]);

  const goal = await createPredictedGoal(analystApi, { targetRole: "Analytics Manager" });

  expect(goal.trajectories).toMatchObject([
    { totalYears: 4.5, medianYears: 2.25, steps: [{ medianYears: null }, { medianYears: 2.25 }] },
  ]);
});

test("a repeated route and one that misses the target are dropped", async () => {
  mockRoutes([["Data Scientist", 2]], [["Data Scientist", 3]], [["Statistician", 1]]);

  expect((await createPredictedGoal(analystApi)).trajectories).toMatchObject([{ totalYears: 2 }]);
});

test("parallel predictions leave three trajectories", async () => {
  const { id } = await createGoal(analystApi);

  const responses = await Promise.all(
    [1, 2].map(() => analystApi.post(`/goals/${id}/trajectories`)),
  );

  expect(responses.map(({ body }) => body.trajectories.length)).toEqual([3, 3]);
});

test("a prediction for a role that changed meanwhile is not stored", async () => {
  const { id } = await createGoal(analystApi);
  vi.spyOn(languageModel, "generateReply").mockImplementation(async (prompt, input) => {
    await analystApi.patch(`/goals/${id}`).send({ targetRole: "Actuary" });
    return generateReply(prompt, input);
  });

  expect((await analystApi.post(`/goals/${id}/trajectories`)).body.code).toBe("goal_changed");
});

test.each([
  ["free", "upgrade_required"],
  ["premium", "resume_required"],
])("predicting on the %s plan with no resume answers %s", async (plan, code) => {
  const { api } = await backend.signIn(undefined, { plan });
  const { id } = await createGoal(api);

  expect((await api.post(`/goals/${id}/trajectories`)).body.code).toBe(code);
});
