import * as jobEdits from "./targetJobEdits.service.js";
import * as targetJobs from "./targetJobs.service.js";

export async function listJobs({ context, user }, response) {
  response.json({ items: await targetJobs.listJobs(context, user.id) });
}

export async function createJob({ context, user, body }, response) {
  const job = await targetJobs.createJob(context, user.id, body);
  response.status(201).json(targetJobs.describeJob(job));
}

export async function getJob({ context, user, params }, response) {
  const job = await targetJobs.getJob(context, user.id, params.id);
  response.json(targetJobs.describeJob(job));
}

export async function updateJob({ context, user, params, body }, response) {
  const job = await jobEdits.updateJob(context, user.id, params.id, body);
  response.json(targetJobs.describeJob(job));
}

export async function addRequirement({ context, user, params, body }, response) {
  const job = await jobEdits.addRequirement(context, user.id, params.id, body);
  response.status(201).json(targetJobs.describeJob(job));
}

export async function updateRequirement({ context, user, params, body }, response) {
  const changes = { ...body, id: params.requirementId };
  const job = await jobEdits.updateRequirement(context, user.id, params.id, changes);
  response.json(targetJobs.describeJob(job));
}

export async function removeRequirement({ context, user, params }, response) {
  const job = await jobEdits.removeRequirement(context, user.id, params.id, params.requirementId);
  response.json(targetJobs.describeJob(job));
}
