import { jobSource } from "./jobSource.js";
import { resumeSource } from "./resumeSource.js";
import * as suggestions from "./suggestions.service.js";

function getTarget({ resumeId, targetJobId }) {
  return resumeId
    ? { source: resumeSource, documentId: resumeId }
    : { source: jobSource, documentId: targetJobId };
}

export async function getSuggestions({ context, user, params }, response) {
  response.json(await suggestions.getSuggestions(context, user.id, getTarget(params)));
}

export async function retryReading({ context, user, params }, response) {
  const target = getTarget(params);
  await suggestions.retryReading(context, user.id, target);
  response.json(await suggestions.getSuggestions(context, user.id, target));
}

export async function answerSuggestion({ context, user, params, body }, response) {
  const target = getTarget(params);
  await suggestions.answerSuggestion(context, user.id, target, { ...body, itemId: params.itemId });
  response.json(await suggestions.getSuggestions(context, user.id, target));
}
