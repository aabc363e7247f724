import { describe, expect, test, vi } from "vitest";
import { buildAnswers } from "../../../dev/languageModel/answers.js";
import { createStandInModel } from "../../../dev/languageModel/standInModel.js";
import * as plans from "../../src/modules/plans/plans.service.js";
import { GRADE_ASSESSMENTS } from "../../src/queues/jobTypes.js";
import { ModelError } from "../../src/services/modelError.js";
import {
  completeAssessment,
  fetchMe,
  findInventoryEntry,
  saveCorrectAnswers,
  startAssessment,
} from "../support/learning.js";
import { setUpBackend } from "../support/testBackend.js";

const standInModel = createStandInModel();
const generateReply = vi.fn(standInModel.generateReply);
const backend = await setUpBackend({
  services: { languageModel: { ...standInModel, generateReply } },
});
const { clock, context } = backend;

function setSqlLevel(api, level) {
  return api
    .patch("/inventory")
    .send({ skills: [{ skillId: "sql", level }] })
    .expect(204);
}

describe("starting a test", () => {
  test("gives ten questions of four options, without the key", async () => {
    const { api } = await backend.signInPremium();
    const { questions } = await startAssessment(api);
    const expectedQuestion = {
      prompt: expect.any(String),
      options: Array(4).fill(expect.any(String)),
    };
    expect(questions).toEqual(Array(10).fill(expectedQuestion));
  });

  test("puts the correct option at every index over several tests", async () => {
    const { api } = await backend.signInPremium();
    const answerIndexes = new Set();
    for (let count = 0; count < 8; count += 1) {
      const { questions } = await completeAssessment(api, "sql", 0);
      for (const { answerIdx } of questions) answerIndexes.add(answerIdx);
    }
    expect(answerIndexes).toEqual(new Set([0, 1, 2, 3]));
  });

  test("needs Premium", async () => {
    const { api } = await backend.signIn();
    const { body } = await api.post("/assessments").send({ skillId: "sql" }).expect(402);
    expect(body.feature).toBe("assessments");
  });

  test("starts the clock when the questions are ready", async () => {
    const { api } = await backend.signInPremium();
    generateReply.mockImplementationOnce((prompt, input) => {
      clock.advanceBy({ minutes: 5 });
      return standInModel.generateReply(prompt, input);
    });
    const { remainingMs } = await startAssessment(api);
    expect(Math.ceil(remainingMs / 60_000)).toBe(15);
  });

  test("gives parallel requests the same test", async () => {
    const { api } = await backend.signInPremium();
    const [first, second] = await Promise.all([startAssessment(api), startAssessment(api)]);
    expect(second).toMatchObject({ id: first.id, questions: first.questions });
  });

  test("stores nothing when the model fails", async () => {
    const { api } = await backend.signInPremium();
    generateReply.mockRejectedValueOnce(new ModelError("timeout"));
    await api.post("/assessments").send({ skillId: "sql" }).expect(503);
    expect((await api.get("/assessments")).body.items).toEqual([]);
  });
});

describe("grading", () => {
  test.each([
    [20, 7],
    [90, 3],
  ])("replaces level %i with %i correct answers times ten", async (previousLevel, correctCount) => {
    const { api } = await backend.signInPremium();
    await setSqlLevel(api, previousLevel);
    const score = correctCount * 10;
    expect(await completeAssessment(api, "sql", correctCount)).toMatchObject({
      status: "completed",
      score,
      previousLevel,
    });
    expect(await findInventoryEntry(api, "sql")).toMatchObject({
      level: score,
      source: "assessment",
    });
  });

  test("ignores a second submission", async () => {
    const { api } = await backend.signInPremium();
    const result = await completeAssessment(api, "sql", 4);
    const { body } = await api
      .post(`/assessments/${result.id}/submit`)
      .send({ answers: buildAnswers(result, 10) });
    expect(body.score).toBe(40);
    expect((await fetchMe(api)).xp).toBe(30);
  });

  test("counts only the answers saved before the deadline", async () => {
    const { api } = await backend.signInPremium();
    const assessment = await startAssessment(api);
    await saveCorrectAnswers(api, assessment, 3);
    clock.advanceBy({ minutes: 15 });
    const { body } = await api
      .post(`/assessments/${assessment.id}/submit`)
      .send({ answers: buildAnswers(assessment, 10) });
    expect(body).toMatchObject({ status: "expired", score: 30, finishedAt: assessment.endsAt });
  });

  test("refuses an answer after the deadline", async () => {
    const { api } = await backend.signInPremium();
    const { id } = await startAssessment(api);
    clock.advanceBy({ minutes: 15 });
    const { body } = await api
      .patch(`/assessments/${id}/answers`)
      .send({ questionIndex: 0, optionIndex: 0 })
      .expect(409);
    expect(body.code).toBe("assessment_ended");
  });

  test("the scheduled job grades an abandoned test", async () => {
    const { api } = await backend.signInPremium();
    await saveCorrectAnswers(api, await startAssessment(api), 2);
    clock.advanceBy({ minutes: 15 });
    await context.jobQueues.addJob(GRADE_ASSESSMENTS, {});
    await expect
      .poll(() => findInventoryEntry(api, "sql"), { timeout: 20_000 })
      .toMatchObject({ level: 20 });
  });

  test.each([
    ["America/Los_Angeles", "2030-03-09"],
    ["Asia/Tokyo", "2030-03-10"],
    ["Unknown/Zone", "2030-03-10"],
  ])(
    "a test graded days late counts on its deadline's date in %s",
    async (timeZone, expectedDate) => {
      clock.setTime("2030-03-10T07:40:00Z");
      const { api } = await backend.signInPremium();
      const { id } = await startAssessment(api, "sql", timeZone);
      clock.advanceBy({ days: 3 });
      await api.get(`/assessments/${id}`).expect(200);
      expect((await fetchMe(api)).lastLearnDate).toBe(expectedDate);
    },
  );

  test("a test graded late doesn't replace a level set after its deadline", async () => {
    const { api } = await backend.signInPremium();
    const { id } = await startAssessment(api);
    clock.advanceBy({ minutes: 20 });
    await setSqlLevel(api, 60);
    await api.get(`/assessments/${id}`).expect(200);
    expect((await findInventoryEntry(api, "sql")).level).toBe(60);
  });
});

describe("a stored test", () => {
  test("is the skill's current one until its result has been read", async () => {
    const { api } = await backend.signInPremium();
    const { id } = await startAssessment(api);
    clock.advanceBy({ hours: 1 });
    expect((await api.get("/assessments?skillId=sql")).body.currentId).toBe(id);
    await api.get(`/assessments/${id}`).expect(200);
    expect((await api.get("/assessments?skillId=sql")).body.currentId).toBeNull();
  });

  test("gives the earlier level back when deleted", async () => {
    const { api } = await backend.signInPremium();
    await setSqlLevel(api, 75);
    const { id } = await completeAssessment(api, "sql", 2);
    await api.delete(`/assessments/${id}`).expect(204);
    expect((await findInventoryEntry(api, "sql")).level).toBe(75);
  });

  test("stays readable after a downgrade", async () => {
    const { api, user } = await backend.signInPremium();
    const { id } = await completeAssessment(api, "sql", 6);
    await plans.setPlan(context, user.id, { plan: "free" });
    expect((await api.get(`/assessments/${id}`)).body.score).toBe(60);
  });

  test("answers 404 to another user", async () => {
    const { id } = await startAssessment((await backend.signInPremium()).api);
    const { api } = await backend.signInPremium();
    const responses = await Promise.all([
      api.get(`/assessments/${id}`),
      api.patch(`/assessments/${id}/answers`).send({ questionIndex: 0, optionIndex: 0 }),
      api.post(`/assessments/${id}/submit`),
      api.delete(`/assessments/${id}`),
    ]);
    expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404]);
  });

  test("has no question in plain text in the database or the log", async () => {
    const { api } = await backend.signInPremium();
    const { id, questions } = await completeAssessment(api, "sql", 5);
    const row = await context.database("assessments").where({ id }).first();
    expect([...Object.values(row), ...backend.logLines].join()).not.toContain(questions[0].prompt);
  });
});
