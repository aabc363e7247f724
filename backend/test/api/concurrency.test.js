import { expect, test } from "vitest";
import { waitUntilSettled } from "../support/accountFixtures.js";
import { createAnalysis, uploadResume } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";
import { waitUntilQueryBlocked } from "../support/testDatabase.js";

const backend = await setUpBackend();
const { database } = backend.context;

/**
 * Sends `request` while another transaction holds the lock of `beforeRequest(writer)`, then runs
 * `duringRequest(writer)` once the request is waiting for that lock. Returns the response.
 */
async function interleaveRequest(request, { beforeRequest, duringRequest }) {
  const writer = await database.transaction();
  await beforeRequest(writer);
  const pendingResponse = Promise.resolve(request);
  await waitUntilQueryBlocked(database);
  // In a deadlock PostgreSQL may abort either side, and usually picks the one that waited longer.
  await Promise.allSettled([duringRequest(writer)]);
  await writer.commit();
  return pendingResponse;
}

test("a resume is deleted while one of its suggestions is being accepted", async () => {
  const { api } = await backend.signIn();
  const { id } = await uploadResume(api);
  await waitUntilSettled(api, `/suggestions/resumes/${id}`);

  const { status } = await interleaveRequest(api.delete(`/resumes/${id}`), {
    beforeRequest: (writer) => writer("suggestionSets").where({ resumeId: id }).forNoKeyUpdate(),
    duringRequest: (writer) => writer("resumes").where({ id }).forNoKeyUpdate(),
  });

  expect(status).toBe(204);
});

test("levels are saved while another device saves them in the opposite order", async () => {
  const { api, user } = await backend.signIn();
  const skills = ["excel", "sql"].map((skillId) => ({ skillId, level: 40 }));
  await api.patch("/inventory").send({ skills }).expect(204);
  const lockClaim = (writer, skillId) =>
    writer("skillClaims").where({ userId: user.id, skillId }).forNoKeyUpdate();

  const { status } = await interleaveRequest(api.patch("/inventory").send({ skills }), {
    beforeRequest: (writer) => lockClaim(writer, "sql"),
    duringRequest: (writer) => lockClaim(writer, "excel"),
  });

  expect(status).toBe(204);
});

test("the list of analyses leaves out one that is deleted while it is read", async () => {
  const { api } = await backend.signIn();
  const { targetJobId } = await createAnalysis(api);
  await waitUntilSettled(api, `/suggestions/target-jobs/${targetJobId}`);

  const { body } = await interleaveRequest(api.get("/analysis"), {
    beforeRequest: (writer) => writer.raw("LOCK TABLE target_jobs"),
    duringRequest: (writer) => writer("targetJobs").where({ id: targetJobId }).delete(),
  });

  expect(body).toMatchObject({ items: [], activeId: null });
});

test.each([
  ["the list", () => "/analysis"],
  ["the analysis", (id) => `/analysis/${id}`],
])("the last numbers are kept when the resume is deleted while %s is read", async (_, buildUrl) => {
  const { api } = await backend.signIn();
  const { id, resumeId, readiness } = await createAnalysis(api);
  await waitUntilSettled(api, `/suggestions/resumes/${resumeId}`);

  await interleaveRequest(api.get(buildUrl(id)), {
    beforeRequest: (writer) => writer.raw("LOCK TABLE skill_claims"),
    duringRequest: (writer) => writer("resumes").where({ id: resumeId }).delete(),
  });

  expect((await api.get(`/analysis/${id}`)).body).toMatchObject({ isFrozen: true, readiness });
});
