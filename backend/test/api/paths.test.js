import { beforeEach, expect, test } from "vitest";
import { buildListing, loadTestCatalog } from "../support/catalog.js";
import { createCertification, fetchMe } from "../support/learning.js";
import { createAnalysis } from "../support/mainJob.js";
import {
  createAnalysisWithGaps,
  createPath,
  fetchPath,
  findCourseId,
  listStepTitles,
  PATH_LISTINGS,
  tickStep,
} from "../support/paths.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend({ services: { languageModel: null } });
await loadTestCatalog(backend.context, [
  ...PATH_LISTINGS,
  buildListing("shop", "ACLS", ["advanced-life-support"], {
    kind: "certification",
    certification: "acls",
    format: "class",
  }),
]);

const ACLS_POSTING =
  "ICU Nurse\n\nRequirements\n- Experience in critical care\n- ACLS certification required";

let api;
beforeEach(async () => {
  ({ api } = await backend.signInPremium());
});

const postPath = (analysisId, schedule) => api.post("/paths").send({ analysisId, ...schedule });

test("a path has a course for each gap, a project and its totals", async () => {
  const path = await createPath(api, { pace: 10, intensity: "intense" });

  expect(path).toMatchObject({
    totalHours: 120,
    estWeeks: 15,
    totalCost: 98,
    steps: [
      { kind: "course", title: "Python Basics", url: PATH_LISTINGS[0].url, hours: 45, cost: 0 },
      { kind: "course", title: "Tableau Basics", hours: 45, cost: 98 },
      { kind: "project", url: null, hours: 30, cost: 0 },
    ],
  });
});

test("a free-only path practises the skill whose only course is paid", async () => {
  await api.put("/courses/preferences").send({ isFreeOnly: true }).expect(200);

  const path = await createPath(api);

  expect(path.totalCost).toBe(0);
  expect(listStepTitles(path)).toContain("Get practice in Tableau");
});

test("a certification that the job asks for is a step of unknown price", async () => {
  const analysis = await createAnalysis(api, { postingText: ACLS_POSTING });

  const { body } = await postPath(analysis.id);

  expect(body.steps[0]).toMatchObject({ title: "ACLS", cost: null });
  expect(body.isCostMinimum).toBe(true);
});

test("a certification that the user has recorded is not proposed", async () => {
  await createCertification(api, { name: "ACLS" });
  const analysis = await createAnalysis(api, { postingText: ACLS_POSTING });

  const { body } = await postPath(analysis.id);

  expect(listStepTitles(body)).not.toContain("ACLS");
});

test("an analysis with no gaps has no path", async () => {
  const analysis = await createAnalysisWithGaps(api, []);

  expect((await postPath(analysis.id)).body.code).toBe("no_gaps");
});

test("a pace outside 2 to 20 hours is refused", async () => {
  const analysis = await createAnalysisWithGaps(api);

  expect((await postPath(analysis.id, { pace: 21 })).body).toMatchObject({ field: "pace" });
});

test("a free user is offered the upgrade", async () => {
  ({ api } = await backend.signIn());
  const analysis = await createAnalysisWithGaps(api);

  expect((await postPath(analysis.id)).status).toBe(402);
});

test("parallel requests build one path", async () => {
  const analysis = await createAnalysisWithGaps(api);

  const [first, second] = await Promise.all([postPath(analysis.id), postPath(analysis.id)]);

  expect(first.status).toBe(201);
  expect(second.body).toEqual(first.body);
});

test("building again keeps the path and its ticks, at the new pace", async () => {
  const path = await createPath(api);
  await tickStep(api, path, "Python Basics");

  const { body } = await postPath(path.analysisId, { pace: 20 });

  expect(body).toMatchObject({ id: path.id, doneCount: 1, estWeeks: 6 });
});

test("rebuilding keeps ticked and chosen steps, and drops those of a closed gap", async () => {
  const path = await createPath(api);
  await tickStep(api, path, "Python Basics");
  await api
    .post(`/paths/${path.id}/steps`)
    .send({ courseId: await findCourseId(api, "Advanced SQL") });
  await api.patch("/inventory").send({ skills: [{ skillId: "tableau", level: 90 }] });

  const { body } = await api.post(`/paths/${path.id}/rebuild`).expect(200);

  expect(body.steps).toMatchObject([
    { title: "Python Basics", id: path.steps[0].id, done: true },
    { title: "Advanced SQL" },
    { kind: "project", skillIds: ["python"] },
  ]);
});

test("a gap that is still open after its course and a new level gets further work", async () => {
  const path = await createPath(api);
  await tickStep(api, path, "Python Basics");
  await api.patch("/inventory").send({ skills: [{ skillId: "python", level: 40 }] });

  const { body } = await api.post(`/paths/${path.id}/rebuild`).expect(200);

  expect(listStepTitles(body)).toContain("Get practice in Python");
});

test("a course finished in one path starts as done in the next", async () => {
  await tickStep(api, await createPath(api), "Python Basics");

  const nextPath = await createPath(api);

  expect(nextPath.steps[0]).toMatchObject({ title: "Python Basics", done: true });
});

test("the same work earns no more XP in a path that is built anew", async () => {
  const path = await createPath(api);
  for (const title of listStepTitles(path)) await tickStep(api, path, title).expect(200);
  const { xp } = await fetchMe(api);
  await api.delete(`/paths/${path.id}`).expect(204);

  const { body: newPath } = await postPath(path.analysisId);
  for (const title of listStepTitles(newPath)) await tickStep(api, newPath, title).expect(200);

  expect((await fetchMe(api)).xp).toBe(xp);
});

test("a path and its ticks outlive their analysis", async () => {
  const path = await createPath(api);
  await tickStep(api, path, "Python Basics");

  await api.delete(`/analysis/${path.analysisId}`).expect(204);

  expect(await fetchPath(api, path)).toMatchObject({ analysisId: null, doneCount: 1 });
});

test("the current path is the one changed last", async () => {
  const firstPath = await createPath(api);
  await createPath(api);

  await tickStep(api, firstPath, "Python Basics");

  expect((await api.get("/paths")).body).toMatchObject({
    currentId: firstPath.id,
    items: [{ doneCount: 1, stepCount: 3 }, { doneCount: 0 }],
  });
});
