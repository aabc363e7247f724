import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import * as skills from "../skills/skills.service.js";
import { appendTypicalRequirements, assignId } from "./requirements.js";
import * as model from "./targetJobs.model.js";

/** Applies `computeChanges(job)` under a row lock, so that parallel edits don't overwrite each other. */
function editJob(context, userId, jobId, computeChanges) {
  return runInTransaction(context, async ({ database }) => {
    const job = requireRecord(await model.lockJob(database, userId, jobId), "job");
    return model.updateJob(database, jobId, computeChanges(job));
  });
}

/** Renames the job, or replaces its typical skills with those of the role `roleId`. */
export function updateJob(context, userId, jobId, changes) {
  const { taxonomy } = context;
  return editJob(context, userId, jobId, (job) => {
    const { title = job.title, roleId } = changes;
    if (!roleId) return { title };

    requireRecord(taxonomy.roles.get(roleId), "role");
    const requirements = appendTypicalRequirements({ ...job, title, roleId }, taxonomy);
    return { title, roleId, requirements };
  });
}

export async function addRequirement(context, userId, jobId, newRequirement) {
  const { skillId, importance, minLevel, evidence = [] } = newRequirement;
  const [{ name }] = await skills.requireSkills(context, userId, [skillId]);
  return editJob(context, userId, jobId, ({ requirements }) => {
    const listedSkills = requirements.flatMap((requirement) => requirement.anyOf);
    if (listedSkills.some((skill) => skill.skillId === skillId)) {
      throw new ApiError(409, "already_required", `${name} is already on this job's list.`);
    }
    const anyOf = [{ skillId, name, matched: [] }];
    const requirement = assignId({ anyOf, importance, minLevel, evidence, typical: false });
    return { requirements: [...requirements, requirement] };
  });
}

/** @param changes the requirement's `id`, and its new `importance` or `minLevel` */
export function updateRequirement(context, userId, jobId, changes) {
  return editJob(context, userId, jobId, ({ requirements }) => {
    const index = requirements.findIndex(({ id }) => id === changes.id);
    const requirement = requireRecord(requirements[index], "requirement");
    return { requirements: requirements.with(index, { ...requirement, ...changes }) };
  });
}

/** Removes the required skill or the credential with this id. */
export function removeRequirement(context, userId, jobId, requirementId) {
  return editJob(context, userId, jobId, ({ requirements, credentials }) => ({
    requirements: requirements.filter(({ id }) => id !== requirementId),
    credentials: credentials.filter(({ id }) => id !== requirementId),
  }));
}
