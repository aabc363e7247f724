// Tests and certifications through the API. `api` is the agent of a signed-in user.
import { randomUUID } from "node:crypto";
import { buildAnswers } from "../../../dev/languageModel/answers.js";

export async function startAssessment(api, skillId = "sql", timeZone) {
  const { body } = await api.post("/assessments").send({ skillId, timeZone }).expect(201);
  return body;
}

/** Saves right answers to the first `correctCount` questions, and leaves the rest unanswered. */
export async function saveCorrectAnswers(api, assessment, correctCount) {
  const answers = buildAnswers(assessment, correctCount).slice(0, correctCount);
  for (const [questionIndex, optionIndex] of answers.entries()) {
    await api
      .patch(`/assessments/${assessment.id}/answers`)
      .send({ questionIndex, optionIndex })
      .expect(204);
  }
}

export async function completeAssessment(api, skillId, correctCount) {
  const assessment = await startAssessment(api, skillId);
  const answers = buildAnswers(assessment, correctCount);
  const { body } = await api
    .post(`/assessments/${assessment.id}/submit`)
    .send({ answers })
    .expect(200);
  return body;
}

export function buildCertification(fields) {
  return {
    id: randomUUID(),
    name: "Reporting Certificate",
    issuer: "Example Institute",
    issuedOn: "2020-03-05",
    ...fields,
  };
}

/** Returns the request that was sent, for a test to replay or edit. */
export async function createCertification(api, fields) {
  const certification = buildCertification(fields);
  await api.post("/certifications").send(certification).expect(201);
  return certification;
}

export async function findInventoryEntry(api, skillId) {
  const { body } = await api.get("/inventory").expect(200);
  return body.items.find((entry) => entry.skillId === skillId);
}

export async function fetchMe(api) {
  const { body } = await api.get("/me").expect(200);
  return body;
}
