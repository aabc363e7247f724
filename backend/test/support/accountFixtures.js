// What accessControl.test.js and deleteAccount.test.js walk over. A new feature adds its records to
// `createFullAccount`, and each of its routes that takes an id to `listRequestsWithIds`.
import { expect, vi } from "vitest";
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
  "oauth_attempts",
  "providers",
];

async function readBody(request) {
  const { ok, body } = await request;
  if (!ok) throw new Error(`${request.method} ${request.url} failed: ${body.message}`);
  return body;
}

function waitForSuggestion(api, path) {
  return vi.waitFor(
    async () => {
      const { status, items } = await readBody(api.get(path));
      expect(status).not.toBe("pending");
      return items[0];
    },
    { timeout: 30_000 },
  );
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
    resumeSuggestion: await waitForSuggestion(api, `/suggestions/resumes/${resume.id}`),
    jobSuggestion: await waitForSuggestion(api, `/suggestions/target-jobs/${job.id}`),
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

/** Creates a premium account with a row in every table of user data, and returns its records. */
export async function createFullAccount(backend) {
  const session = await backend.signIn();
  await createAccountRecords(backend, session);
  const mainJobRecords = await createMainJobRecords(session.api);
  const learningRecords = await createLearningRecords(session.api);
  return { ...session, ...mainJobRecords, ...learningRecords };
}

function listResumeRequests({ resume, resumeSuggestion }) {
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
    ...listSuggestionRequests(url, resumeSuggestion),
  ];
}

function listSuggestionRequests(documentUrl, suggestion) {
  const url = `/suggestions${documentUrl}`;
  return [
    ["GET", url],
    ["POST", `${url}/retry`],
    ["PUT", `${url}/items/${suggestion.id}`, { isAccepted: false }],
  ];
}

function listJobRequests({ job, jobSuggestion }) {
  const url = `/target-jobs/${job.id}`;
  const requirementUrl = `${url}/requirements/${job.requiredSkills[0].id}`;
  return [
    ["GET", url],
    ["PATCH", url, { title: "Reporting Analyst" }],
    ["POST", `${url}/requirements`, { skillId: "jira" }],
    ["PATCH", requirementUrl, { minLevel: 90 }],
    ["DELETE", requirementUrl],
    ...listSuggestionRequests(url, jobSuggestion),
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
    // Idempotent: it answers 204 whether or not the caller has set a level.
    ["DELETE", `${url}/own-level`, undefined, 204],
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

/**
 * Lists valid requests that name the records of `account`, in a URL or a body. Each is
 * `[method, url, body, statusForOthers = 404]`. DELETEs run last, in reverse order, so list a
 * record before those that are deleted with it.
 */
export function listRequestsWithIds(account) {
  return [
    listResumeRequests,
    listAnalysisRequests,
    listJobRequests,
    listInventoryRequests,
    listAssessmentRequests,
    listCertificationRequests,
  ].flatMap((listRequests) => listRequests(account));
}
