import * as advice from "./pathAdvice.service.js";
import * as edits from "./pathEdits.service.js";
import * as planning from "./pathPlanning.service.js";
import * as paths from "./paths.service.js";

export async function listPaths({ context, user }, response) {
  response.json(await paths.listPaths(context, user.id));
}

export async function buildPath({ context, user, body }, response) {
  response.status(201).json(await planning.buildPath(context, user, body));
}

export async function getPath({ context, user, params }, response) {
  response.json(await paths.getPath(context, user.id, params.pathId));
}

export async function deletePath({ context, user, params }, response) {
  await paths.deletePath(context, user.id, params.pathId);
  response.status(204).end();
}

export async function setSchedule({ context, user, params, body }, response) {
  response.json(await edits.setSchedule(context, user.id, params.pathId, body));
}

export async function rebuildPath({ context, user, params }, response) {
  response.json(await planning.rebuildPath(context, user, params.pathId));
}

export async function requestAdvice({ context, user, params }, response) {
  response.status(202).json(await advice.requestAdvice(context, user.id, params.pathId));
}

export async function addCourse({ context, user, params, body }, response) {
  response.status(201).json(await edits.addCourse(context, user.id, { ...params, ...body }));
}

export async function setStepDone({ context, user, params, body }, response) {
  response.json(await edits.setStepDone(context, user.id, { ...params, ...body }));
}

export async function removeStep({ context, user, params }, response) {
  response.json(await edits.removeStep(context, user.id, params));
}

export async function listAlternatives({ context, user, params }, response) {
  response.json({ items: await edits.listAlternatives(context, user.id, params) });
}

export async function swapCourse({ context, user, params, body }, response) {
  response.json(await edits.swapCourse(context, user.id, { ...params, ...body }));
}
