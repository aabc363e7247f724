import * as assessments from "./assessments.service.js";

export async function listAssessments({ context, user, validQuery: { skillId } }, response) {
  response.json(
    skillId
      ? await assessments.getSkillOverview(context, user.id, skillId)
      : { items: await assessments.listAssessments(context, user.id) },
  );
}

export async function startAssessment({ context, user, body }, response) {
  response.status(201).json(await assessments.startAssessment(context, user.id, body));
}

export async function getAssessment({ context, user, params }, response) {
  response.json(await assessments.getAssessment(context, user.id, params.id));
}

export async function deleteAssessment({ context, user, params }, response) {
  await assessments.deleteAssessment(context, user.id, params.id);
  response.status(204).end();
}

export async function saveAnswer({ context, user, params, body }, response) {
  await assessments.saveAnswer(context, user.id, params.id, body);
  response.status(204).end();
}

export async function submitAssessment({ context, user, params, body }, response) {
  response.json(await assessments.submitAssessment(context, user.id, params.id, body.answers));
}
