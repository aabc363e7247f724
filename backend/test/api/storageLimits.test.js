import {
  MAX_FAILED_RESUME_COUNT,
  MAX_OWN_SKILL_COUNT,
  MAX_RESUME_SKILL_COUNT,
  MAX_TARGET_JOB_COUNT,
} from "@stepwell/rules/limits.js";
import { describe, expect, test } from "vitest";
import { buildPdf } from "../../../dev/documents/buildPdf.js";
import { readSample } from "../../../dev/samples/samples.js";
import { setManualLevels } from "../../src/modules/inventory/inventory.service.js";
import { findOrCreateSkills } from "../../src/modules/skills/ownSkills.service.js";
import { uploadResume } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { context } = backend;

const listIds = async (api, url) => (await api.get(url)).body.items.map(({ id }) => id);

test("only the newest failed resumes are kept, beside a parsed one", async () => {
  const { api } = await backend.signInPremium();
  const parsedResume = await uploadResume(api);
  const scannedPdf = await buildPdf("");
  const failedIds = [];

  while (failedIds.length <= MAX_FAILED_RESUME_COUNT) {
    failedIds.unshift((await uploadResume(api, scannedPdf)).id);
  }

  expect(await listIds(api, "/resumes")).toEqual([...failedIds.slice(0, -1), parsedResume.id]);
});

test("a resume with more skills than a review can save is refused", async () => {
  const { api } = await backend.signIn();
  const skills = [...context.taxonomy.skills.values()].slice(0, 2 * MAX_RESUME_SKILL_COUNT);
  const skillList = skills.map(({ name }) => name).join(", ");

  const resume = await uploadResume(api, `${readSample("resumes", "nurse")}\nSKILLS\n${skillList}`);

  expect(resume.errorCode).toBe("too_many_skills");
});

describe("at the limit of target jobs", () => {
  /** Returns the ids of the jobs, newest first. The `analysedCount` oldest have an analysis. */
  async function insertJobs(userId, analysedCount) {
    const rows = Array.from({ length: MAX_TARGET_JOB_COUNT }, (_item, index) => ({
      userId,
      title: "Cook",
      rawText: "",
      fingerprint: "",
      requirements: "[]",
      credentials: "[]",
      qualities: "[]",
      isThin: true,
      createdAt: new Date(index),
    }));
    const jobs = await context.database("targetJobs").insert(rows, ["id", "createdAt"]);
    await context.database("analyses").insert(
      jobs.slice(0, analysedCount).map(({ id, createdAt }) => ({
        userId,
        targetJobId: id,
        lastLevels: "{}",
        history: "[]",
        activatedAt: createdAt,
        createdAt,
      })),
    );
    return jobs.map(({ id }) => id).reverse();
  }

  const postJob = (api) => api.post("/target-jobs").send({ roleId: "registered-nurse" });

  test("a new job replaces the oldest that was never analysed", async () => {
    const { api, user } = await backend.signIn();
    const jobIds = await insertJobs(user.id, 1);

    const { body } = await postJob(api).expect(201);

    expect(await listIds(api, "/target-jobs")).toEqual([body.id, ...jobIds.toSpliced(-2, 1)]);
  });

  test("a new job is refused when all have an analysis", async () => {
    const { api, user } = await backend.signIn();
    await insertJobs(user.id, MAX_TARGET_JOB_COUNT);

    expect((await postJob(api)).body.code).toBe("too_many_jobs");
  });
});

describe("at the limit of own skills", () => {
  async function insertOwnSkills(userId, usedCount) {
    const names = Array.from({ length: MAX_OWN_SKILL_COUNT }, (_item, index) => `Zorblat ${index}`);
    const skills = [...(await findOrCreateSkills(context, userId, names)).values()];
    const levels = skills.slice(0, usedCount).map(({ id }) => ({ skillId: id, level: 40 }));
    await setManualLevels(context, userId, levels);
  }

  const postSkill = (api) => api.post("/skills").send({ name: "Zorblat tuning" });

  test("a new skill replaces those that nothing uses", async () => {
    const { api, user } = await backend.signIn();
    await insertOwnSkills(user.id, 1);

    await postSkill(api).expect(201);

    const { body } = await api.get("/skills?q=zorblat");
    expect(body.items.map(({ name }) => name)).toEqual(["Zorblat 0", "Zorblat tuning"]);
  });

  test("a new skill is refused when all are in use", async () => {
    const { api, user } = await backend.signIn();
    await insertOwnSkills(user.id, MAX_OWN_SKILL_COUNT);

    expect((await postSkill(api)).body.code).toBe("too_many_own_skills");
  });
});
