import * as analyses from "./analyses.service.js";
import * as comparisons from "./comparison.service.js";

export async function listAnalyses({ context, user }, response) {
  response.json(await analyses.listAnalyses(context, user));
}

export async function createAnalysis({ context, user, body }, response) {
  response.status(201).json(await analyses.createAnalysis(context, user, body));
}

export async function getAnalysis({ context, user, params }, response) {
  response.json(await analyses.getAnalysis(context, user, params.id));
}

export async function deleteAnalysis({ context, user, params }, response) {
  await analyses.deleteAnalysis(context, user.id, params.id);
  response.status(204).end();
}

export async function activateAnalysis({ context, user, params }, response) {
  await analyses.activateAnalysis(context, user.id, params.id);
  response.status(204).end();
}

export async function answerCredential({ context, user, params, body }, response) {
  const answer = { credentialId: params.credentialId, isConfirmed: body.isConfirmed };
  await analyses.answerCredential(context, user.id, params.id, answer);
  response.json(await analyses.getAnalysis(context, user, params.id));
}

export async function writeComparison({ context, user, params }, response) {
  response.json({ text: await comparisons.writeComparison(context, user, params.id) });
}
