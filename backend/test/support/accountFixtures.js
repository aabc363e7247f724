// What accessControl.test.js and deleteAccount.test.js walk over. A new feature adds its records to
// `createFullAccount`, and each of its routes that takes an id to `listRequestsWithIds`.
import { formatISO } from "date-fns/formatISO";
import { expect, vi } from "vitest";
import { createPredictedGoal, sendCoachMessage } from "./career.js";
import {
  buildCertification,
  completeAssessment,
  createCertification,
  startAssessment,
} from "./learning.js";
import { createAnalysis, createSavedResume } from "./mainJob.js";
import { signInWithProvider } from "./providerSignIn.js";

/** Routes that need no token. */
export const PUBLIC_ROUTES = [
  "GET /health",
  "POST /auth/code",
  "POST /auth/verify",
  "GET /auth/providers",
  "POST /auth/oauth/start",
  "POST /auth/oauth",
  "GET /auth/oauth/callback",
  "POST /auth/oauth/callback",
];

/** Routes whose ids name content that all users share. */
export const CONTENT_ROUTES = ["GET /courses/:id", "PUT /courses/:id/saved", "GET /providers/:id"];

/** Tables that hold no user's data. */
export const IMPERSONAL_TABLES = [
  "courses",
  "knex_migrations",
  "knex_migrations_lock",
  "market_figures",
  "oauth_attempts",
  "providers",
];

async function readBody(request) {
  const { ok, body } = await request;
  if (!ok) throw new Error(`${request.method} ${request.url} failed: ${body.message}`);
  return body;
}

/** Returns the record at `url` once its background job has finished. */
export function waitUntilSettled(api, url, statusKey = "status") {
  async function readSettledRecord() {
    const record = await readBody(api.get(url));
    expect(record[statusKey]).not.toBe("pending");
    return record;
  }
  return vi.waitFor(readSettledRecord, { timeout: 30_000 });
}

async function createAccountRecords(backend, { api, user: { email } }) {
  await readBody(api.post("/purchases").send({ receipt: backend.store.purchaseOffer("yearly") }));
  await readBody(api.post("/support").send({ body: "A link is broken." }));
  await readBody(api.post("/auth/code").send({ email }));
  await signInWithProvider(api, "apple", { email });
}

async function createMainJobRecords(api) {
  const savedResume = await createSavedResume(api);
  await readBody(api.post(`/resumes/${savedResume.id}/certifications`).send({ name: "CPR" }));
  const resume = await readBody(api.get(`/resumes/${savedResume.id}`));
  const analysis = await createAnalysis(api, { resumeId: resume.id });
  const job = await readBody(api.get(`/target-jobs/${analysis.targetJobId}`));
  const ownSkill = await readBody(api.post("/skills").send({ name: "Quilt appraisal" }));
  await readBody(api.patch("/inventory").send({ skills: [{ skillId: ownSkill.id, level: 50 }] }));
  return {
    resume,
    analysis,
    job,
    ownSkill,
    resumeSuggestions: await waitUntilSettled(api, `/suggestions/resumes/${resume.id}`),
    jobSuggestions: await waitUntilSettled(api, `/suggestions/target-jobs/${job.id}`),
  };
}

async function createLearningRecords(api) {
  const [course] = (await readBody(api.get("/courses?skill=excel"))).items;
  await readBody(api.put(`/courses/${course.id}/saved`).send({ isSaved: true }));
  await readBody(api.put("/courses/preferences").send({}));
  await completeAssessment(api, "sql", 8);
  return {
    attestedSkill: await readBody(api.post("/skills").send({ name: "Loom repair" })),
    assessment: await startAssessment(api, "excel"),
    certification: await createCertification(api),
  };
}

async function createPathRecords(api, { analysis }) {
  const { id } = await readBody(api.post("/paths").send({ analysisId: analysis.id }));
  const path = await waitUntilSettled(api, `/paths/${id}`, "adviceStatus");
  const courseStep = path.steps.find(({ kind }) => kind === "course");
  const alternatives = await readBody(api.get(`/paths/${id}/steps/${courseStep.id}/alternatives`));
  return { path, courseStep, alternativeCourses: alternatives.items };
}

async function createCareerRecords(api, { analysis }) {
  await readBody(sendCoachMessage(api));
  await readBody(api.post("/coach/rewrites").send({ analysisId: analysis.id }));
  return { goal: await createPredictedGoal(api) };
}

/** Creates a premium account with a row in every table of user data, and returns its records. */
export async function createFullAccount(backend) {
  const session = await backend.signIn();
  await createAccountRecords(backend, session);
  const mainJobRecords = await createMainJobRecords(session.api);
  const learningRecords = await createLearningRecords(session.api);
  const pathRecords = await createPathRecords(session.api, mainJobRecords);
  const careerRecords = await createCareerRecords(session.api, mainJobRecords);
  return { ...session, ...mainJobRecords, ...learningRecords, ...pathRecords, ...careerRecords };
}

function listResumeRequests({ resume, resumeSuggestions }) {
  const url = `/resumes/${resume.id}`;
  const entryRequests = ["roles", "education", "certifications"].flatMap((section) => {
    const [entry] = resume[section];
    return [
      ["POST", `${url}/${section}`, entry],
      ["PUT", `${url}/${section}/${entry.id}`, entry],
      ["DELETE", `${url}/${section}/${entry.id}`],
    ];
  });
  return [
    ["GET", url],
    ["DELETE", url],
    ["POST", `${url}/retry`],
    ["PUT", `${url}/skills`, { skills: resume.skills }],
    ...entryRequests,
    ...listSuggestionRequests(url, resumeSuggestions),
  ];
}

function listSuggestionRequests(documentUrl, suggestions) {
  const url = `/suggestions${documentUrl}`;
  return [
    ["GET", url],
    ["POST", `${url}/retry`],
    ["PUT", `${url}/items/${suggestions.items[0].id}`, { isAccepted: false }],
  ];
}

function listJobRequests({ job, jobSuggestions }) {
  const url = `/target-jobs/${job.id}`;
  const requirementUrl = `${url}/requirements/${job.requiredSkills[0].id}`;
  return [
    ["GET", url],
    ["PATCH", url, { title: "Reporting Analyst" }],
    ["POST", `${url}/requirements`, { skillId: "jira" }],
    ["PATCH", requirementUrl, { minLevel: 90 }],
    ["DELETE", requirementUrl],
    ...listSuggestionRequests(url, jobSuggestions),
  ];
}

function listAnalysisRequests({ analysis, resume, job }) {
  const url = `/analysis/${analysis.id}`;
  return [
    ["POST", "/analysis", { resumeId: resume.id, targetJobId: job.id }],
    ["GET", url],
    ["DELETE", url],
    ["POST", `${url}/activate`],
    ["POST", `${url}/comparison`],
    ["PUT", `${url}/credentials/${job.credentials[0].id}`, { isConfirmed: true }],
  ];
}

function listInventoryRequests({ ownSkill }) {
  const url = `/inventory/${ownSkill.id}`;
  return [
    ["PATCH", "/inventory", { skills: [{ skillId: ownSkill.id, level: 60 }] }],
    ["GET", url],
    ["DELETE", `${url}/own-level`],
    ["DELETE", url],
  ];
}

function listAssessmentRequests({ assessment, attestedSkill }) {
  const url = `/assessments/${assessment.id}`;
  return [
    ["GET", url],
    ["DELETE", url],
    ["PATCH", `${url}/answers`, { questionIndex: 0, optionIndex: 0 }],
    ["POST", `${url}/submit`],
    ["POST", "/assessments", { skillId: attestedSkill.id }],
  ];
}

function listCertificationRequests({ certification, attestedSkill }) {
  const url = `/certifications/${certification.id}`;
  return [
    ["POST", "/certifications", certification],
    ["POST", "/certifications", buildCertification({ skillIds: [attestedSkill.id] })],
    ["PUT", url, certification],
    ["DELETE", url],
  ];
}

function listPathRequests({ analysis, path, courseStep, alternativeCourses }) {
  const url = `/paths/${path.id}`;
  const courseStepUrl = `${url}/steps/${courseStep.id}`;
  const lastStepUrl = `${url}/steps/${path.steps.at(-1).id}`;
  const localDate = formatISO(new Date(), { representation: "date" });
  return [
    ["GET", url],
    ["DELETE", url],
    ["PATCH", url, { pace: 12 }],
    ["POST", `${url}/steps`, { courseId: alternativeCourses[0].id }],
    ["GET", `${courseStepUrl}/alternatives`],
    ["PUT", `${courseStepUrl}/course`, { courseId: alternativeCourses[1].id }],
    ["PATCH", lastStepUrl, { done: true, localDate }],
    ["DELETE", lastStepUrl],
    ["POST", `${url}/advice`],
    ["POST", `${url}/rebuild`],
    ["POST", "/paths", { analysisId: analysis.id }],
  ];
}

function listCareerRequests({ analysis, goal }) {
  const url = `/goals/${goal.id}`;
  return [
    ["PATCH", url, { status: "achieved" }],
    ["DELETE", url],
    ["POST", `${url}/trajectories`],
    ["POST", "/coach/rewrites", { analysisId: analysis.id }],
  ];
}

/**
 * Lists valid requests that name the records of `account`, in a URL or a body. Each is
 * `[method, url, body]`. DELETEs run last, in reverse order, so list a record before those that are
 * deleted with it.
 */
export function listRequestsWithIds(account) {
  return [
    listResumeRequests,
    listAnalysisRequests,
    listJobRequests,
    listInventoryRequests,
    listAssessmentRequests,
    listCertificationRequests,
    listPathRequests,
    listCareerRequests,
  ].flatMap((listRequests) => listRequests(account));
}
