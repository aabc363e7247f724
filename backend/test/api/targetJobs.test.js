import { expect, test } from "vitest";
import { startHttpServer } from "../support/httpServer.js";
import { createTargetJob } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { api } = await backend.signIn();

test("a link is read like pasted text", async () => {
  const pastedJob = await createTargetJob(api);
  const url = `${backend.url}/dev/samples/postings/data-analyst`;

  const { body } = await api.post("/target-jobs").send({ url }).expect(201);

  const listNames = (job) => job.requiredSkills.map(({ name }) => name);
  expect(listNames(body)).toEqual(listNames(pastedJob));
});

test("a link that can't be fetched asks for the text", async () => {
  const url = await startHttpServer((_request, response) => response.end());

  const { body } = await api.post("/target-jobs").send({ url }).expect(422);

  expect(body.message).toBe("Couldn't read that page, paste the text instead.");
});

test("a picked role gives its skills, labelled as typical", async () => {
  const { body } = await api.post("/target-jobs").send({ roleId: "registered-nurse" }).expect(201);

  expect(body.requiredSkills).toContainEqual(
    expect.objectContaining({ skillId: "iv-therapy", typical: true }),
  );
});

test("a thin posting gains its role's typical skills", async () => {
  const job = await createTargetJob(api, "Data Analyst\nYou must know SQL and Python.");

  expect(job.isThin).toBe(true);
  expect(job.requiredSkills.filter(({ typical }) => typical).length).toBeGreaterThan(0);
});

test("a changed requirement keeps its quoted line", async () => {
  const job = await createTargetJob(api);
  const [requirement] = job.requiredSkills;

  const { body } = await api
    .patch(`/target-jobs/${job.id}/requirements/${requirement.id}`)
    .send({ minLevel: 90 });

  expect(body.requiredSkills[0]).toEqual({ ...requirement, minLevel: 90 });
});

test("a skill can't be required twice", async () => {
  const job = await createTargetJob(api);

  const { body } = await api
    .post(`/target-jobs/${job.id}/requirements`)
    .send({ skillId: "power-bi" });

  expect(body.code).toBe("already_required");
});

test("another user's own skill can't be required", async () => {
  const otherUser = await backend.signIn();
  const { body: skill } = await otherUser.api.post("/skills").send({ name: "Zorblat tuning" });
  const job = await createTargetJob(api);

  const response = await api
    .post(`/target-jobs/${job.id}/requirements`)
    .send({ skillId: skill.id });

  expect(response.status).toBe(404);
});
