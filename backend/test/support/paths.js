// Learning paths through the API. `api` is the agent of a signed-in user.
import { buildListing, listCourses } from "./catalog.js";
import { createSavedResume, createTargetJob } from "./mainJob.js";

export const PATH_LISTINGS = [
  buildListing("open", "Python Basics", ["python"], { hours: 45, level: "beginner" }),
  buildListing("shop", "Python in a Day", ["python"], { hours: 5, price: 19.99 }),
  buildListing("monthly", "Tableau Basics", ["tableau"], { hours: 45, level: "beginner" }),
  buildListing("shop", "Advanced SQL", ["sql"], { hours: 10, level: "advanced" }),
];

/** Runs the data analyst sample for a user who lacks only `gapSkillIds`. */
export async function createAnalysisWithGaps(api, gapSkillIds = ["python", "tableau"]) {
  const job = await createTargetJob(api);
  const heldSkills = job.requiredSkills
    .filter(({ anyOf }) => !anyOf.some(({ skillId }) => gapSkillIds.includes(skillId)))
    .flatMap(({ anyOf }) => anyOf);
  const levels = Object.fromEntries(heldSkills.map(({ skillId }) => [skillId, 100]));
  const resume = await createSavedResume(api, { levels });
  const { body } = await api
    .post("/analysis")
    .send({ resumeId: resume.id, targetJobId: job.id })
    .expect(201);
  return body;
}

/** With PATH_LISTINGS the path takes 120 hours: Python Basics, Tableau Basics and a project. */
export async function createPath(api, schedule) {
  const analysis = await createAnalysisWithGaps(api);
  const { body } = await api
    .post("/paths")
    .send({ analysisId: analysis.id, ...schedule })
    .expect(201);
  return body;
}

export async function fetchPath(api, path) {
  const { body } = await api.get(`/paths/${path.id}`).expect(200);
  return body;
}

export const listStepTitles = (path) => path.steps.map((step) => step.title);

export function getStepUrl(path, title) {
  return `/paths/${path.id}/steps/${path.steps.find((step) => step.title === title).id}`;
}

export function tickStep(api, path, title, { done = true, localDate = "2026-03-02" } = {}) {
  return api.patch(getStepUrl(path, title)).send({ done, localDate });
}

export async function findCourseId(api, title) {
  return (await listCourses(api)).find((course) => course.title === title).id;
}
