import { describe, expect, test } from "vitest";
import { readSample } from "../../../dev/samples/samples.js";
import { setPlan } from "../../src/modules/plans/plans.service.js";
import {
  createAnalysis,
  createSavedResume,
  createTargetJob,
  toSkillLevels,
  uploadResume,
} from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();

const findItem = (analysis, skillId) => analysis.items.find((item) => item.skillId === skillId);
const fetchAnalysis = async (api, { id }) => (await api.get(`/analysis/${id}`).expect(200)).body;
const setLevels = (api, levels) =>
  api
    .patch("/inventory")
    .send({ skills: toSkillLevels(levels) })
    .expect(204);

describe("running an analysis", () => {
  test("statuses follow the saved levels", async () => {
    const { api } = await backend.signIn();

    const analysis = await createAnalysis(api, { levels: { sql: 100, python: 35 } });

    const statuses = ["sql", "python", "dbt"].map((skillId) => findItem(analysis, skillId).status);
    expect(statuses).toEqual(["have", "partial", "missing"]);
  });

  test("a row quotes the job and the resume", async () => {
    const { api } = await backend.signIn();

    const item = findItem(await createAnalysis(api), "python");

    expect(item.evidence[0].text).toContain("2+ years using Python");
    expect(item.claims[0].evidence[0].text).toContain("basic Python");
  });

  test("a resume whose review was skipped counts as it was read", async () => {
    const { api } = await backend.signIn();
    const [resume, job] = await Promise.all([uploadResume(api), createTargetJob(api)]);

    const { body } = await api.post("/analysis").send({ resumeId: resume.id, targetJobId: job.id });

    expect(findItem(body, "excel").status).toBe("have");
  });

  test("the same posting earns XP once", async () => {
    const { api } = await backend.signIn();
    const { resumeId } = await createAnalysis(api);

    await createAnalysis(api, { resumeId });

    expect((await api.get("/me")).body.xp).toBe(10);
  });

  test("a job without skills gives a message instead of a score", async () => {
    const { api } = await backend.signIn();
    const [resume, job] = await Promise.all([createSavedResume(api), createTargetJob(api)]);
    for (const { id } of job.requiredSkills)
      await api.delete(`/target-jobs/${job.id}/requirements/${id}`);

    const { body } = await api
      .post("/analysis")
      .send({ resumeId: resume.id, targetJobId: job.id })
      .expect(422);

    expect(body.code).toBe("no_requirements");
  });
});

describe("corrections", () => {
  test("a changed level adds the new readiness to the history", async () => {
    const { api } = await backend.signInPremium();
    const before = await createAnalysis(api);

    await setLevels(api, { tableau: 90 });

    const { history } = await fetchAnalysis(api, before);
    expect(history.map((point) => point.readiness)).toEqual([
      before.readiness,
      findItem(before, "tableau").readinessIfClosed,
    ]);
  });

  test("a skill that the user has but the resume lacks becomes a tip", async () => {
    const { api } = await backend.signIn();
    const analysis = await createAnalysis(api);

    await setLevels(api, { dbt: 60 });

    const { items } = await fetchAnalysis(api, analysis);
    expect(items.filter((item) => item.isResumeTip)).toMatchObject([{ skillId: "dbt" }]);
  });

  test("confirming a credential meets it", async () => {
    const { api } = await backend.signIn();
    const analysis = await createAnalysis(api, {
      postingText: readSample("postings", "icu-nurse"),
    });
    const credential = analysis.credentials.find(({ status }) => status === "not_found");

    const { body } = await api
      .put(`/analysis/${analysis.id}/credentials/${credential.id}`)
      .send({ isConfirmed: true });

    expect(body.credentials.find(({ id }) => id === credential.id).status).toBe("met");
  });
});

describe("after the resume is deleted", () => {
  async function createOrphanedAnalysis() {
    const { api } = await backend.signIn();
    const analysis = await createAnalysis(api);
    await api.delete(`/resumes/${analysis.resumeId}`).expect(204);
    return { api, analysis };
  }

  test("the analysis keeps its last numbers", async () => {
    const { api, analysis } = await createOrphanedAnalysis();

    expect(await fetchAnalysis(api, analysis)).toMatchObject({
      isFrozen: true,
      readiness: analysis.readiness,
      totalHours: analysis.totalHours,
    });
  });

  test("the resume's quoted lines are gone", async () => {
    const { api, analysis } = await createOrphanedAnalysis();

    expect(JSON.stringify(await fetchAnalysis(api, analysis))).not.toContain("basic Python");
  });

  test("the analysis follows the next saved resume", async () => {
    const { api, analysis } = await createOrphanedAnalysis();

    await createSavedResume(api, { levels: { welding: 80 } });

    expect(await fetchAnalysis(api, analysis)).toMatchObject({ isFrozen: false, readiness: 0 });
  });
});

describe("several targets", () => {
  async function createTwoAnalyses(api) {
    const first = await createAnalysis(api, { levels: { excel: 90, python: 90, statistics: 90 } });
    const postingText = readSample("postings", "senior-accountant");
    return [first, await createAnalysis(api, { resumeId: first.resumeId, postingText })];
  }

  test("the list is ordered by readiness", async () => {
    const { api } = await backend.signIn();
    const [first, second] = await createTwoAnalyses(api);

    const { body } = await api.get("/analysis");

    expect(body.items.map(({ id }) => id)).toEqual([first.id, second.id]);
  });

  test("the user chooses the active analysis", async () => {
    const { api } = await backend.signIn();
    const [first] = await createTwoAnalyses(api);

    await api.post(`/analysis/${first.id}/activate`).expect(204);

    expect((await api.get("/analysis")).body.activeId).toBe(first.id);
  });

  test("a premium user sees the gaps that targets share", async () => {
    const { api } = await backend.signInPremium();
    await createTwoAnalyses(api);

    const { body } = await api.get("/analysis");

    expect(body.sharedGaps).toContainEqual({ skillId: "sql", name: "SQL", targetCount: 2 });
  });

  test("a free user gets no shared gaps", async () => {
    const { api } = await backend.signIn();
    await createTwoAnalyses(api);

    expect((await api.get("/analysis")).body.sharedGaps).toBeNull();
  });
});

test("after a downgrade the history stays readable and stops growing", async () => {
  const { api, user } = await backend.signInPremium();
  const analysis = await createAnalysis(api);
  await setPlan(backend.context, user.id, { plan: "premium", planExpiresAt: backend.clock.now() });

  await setLevels(api, { tableau: 90 });

  expect((await fetchAnalysis(api, analysis)).history).toEqual(analysis.history);
});
