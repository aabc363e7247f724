// Steps of the main job, through the API. `api` is the agent of a signed-in user.
import { expect, vi } from "vitest";
import { readSample } from "../../../dev/samples/samples.js";

const POLLING_OPTIONS = { timeout: 50_000, interval: 25 };

export function postResume(
  api,
  content = readSample("resumes", "analyst"),
  fileName = "resume.txt",
) {
  return api.post("/resumes").attach("file", Buffer.from(content), fileName);
}

export function waitUntilParsed(api, resumeId) {
  return vi.waitFor(async () => {
    const { body } = await api.get(`/resumes/${resumeId}`);
    expect(["parsed", "failed"]).toContain(body.status);
    return body;
  }, POLLING_OPTIONS);
}

/** Returns the resume once it is parsed or has failed. */
export async function uploadResume(api, content, fileName) {
  const { body } = await postResume(api, content, fileName).expect(201);
  return waitUntilParsed(api, body.id);
}

export function toSkillLevels(levels) {
  return Object.entries(levels).map(([skillId, level]) => ({ skillId, level }));
}

/** Uploads `text` and saves its review. `levels`, by skill id, replaces the skills as read. */
export async function createSavedResume(api, { text, levels } = {}) {
  const resume = await uploadResume(api, text);
  const skills = levels ? toSkillLevels(levels) : resume.skills;
  const { body } = await api.put(`/resumes/${resume.id}/skills`).send({ skills }).expect(200);
  return body;
}

export async function createTargetJob(api, text = readSample("postings", "data-analyst")) {
  const { body } = await api.post("/target-jobs").send({ text }).expect(201);
  return body;
}

/** Runs an analysis, by default of the analyst sample against the data analyst posting. */
export async function createAnalysis(api, { resumeId, resumeText, levels, postingText } = {}) {
  const job = await createTargetJob(api, postingText);
  const request = {
    resumeId: resumeId ?? (await createSavedResume(api, { text: resumeText, levels })).id,
    targetJobId: job.id,
  };
  const { body } = await api.post("/analysis").send(request).expect(201);
  return body;
}
