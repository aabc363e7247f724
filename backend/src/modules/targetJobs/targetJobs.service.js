import { createHash, randomUUID } from "node:crypto";
import { MAX_TARGET_JOB_COUNT } from "@stepwell/rules/limits.js";
import { formatAlternatives } from "@stepwell/rules/text.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { readPosting } from "../../reading/posting/readPosting.js";
import * as skills from "../skills/skills.service.js";
import * as suggestionRequests from "../suggestions/suggestionRequests.service.js";
import { buildRequirements } from "./requirements.js";
import * as model from "./targetJobs.model.js";

const DEFAULT_TITLE = "Target job";

/** Returns the reader's result and the posting's `text`, from a link, pasted text or a role. */
async function readSource({ taxonomy, pageReader }, { text, url, roleId, title }) {
  if (roleId) {
    const role = requireRecord(taxonomy.roles.get(roleId), "role");
    return { title: role.name, roleId, text: "", requirements: [], credentials: [], qualities: [] };
  }
  const source = url ? await pageReader.readPage(url) : { text, title };
  return { ...readPosting(source, taxonomy), text: source.text };
}

/** Identifies a posting across repeated imports, whatever its whitespace. */
function computeFingerprint({ text, roleId }) {
  return createHash("sha256")
    .update(text.replace(/\s/g, "") || roleId)
    .digest("base64url");
}

/** At the limit, deletes the oldest job that was never analysed, or throws if there is none. */
async function enforceJobLimit({ database }, userId) {
  const excessCount = (await model.countJobs(database, userId)) + 1 - MAX_TARGET_JOB_COUNT;
  if (excessCount <= 0) return;
  if ((await model.deleteUnanalysedJobs(database, userId, excessCount)) === 0) {
    throw new ApiError(
      409,
      "too_many_jobs",
      "Your list of jobs is full. Delete an analysis first.",
    );
  }
}

export async function createJob(context, userId, source) {
  const posting = await readSource(context, source);
  await enforceJobLimit(context, userId);
  const readSkills = posting.requirements.flatMap((requirement) => requirement.anyOf);
  const resolveSkillId = await skills.createSkillIdResolver(context, userId, readSkills);
  const { roleId, employer, qualities } = posting;
  const title = source.title ?? (posting.title || DEFAULT_TITLE);
  const job = await model.insertJob(context.database, {
    userId,
    title,
    employer,
    roleId,
    qualities,
    sourceUrl: source.url,
    rawText: posting.text,
    fingerprint: computeFingerprint(posting),
    ...buildRequirements({ ...posting, title }, resolveSkillId, context.taxonomy),
    credentials: posting.credentials.map((credential) => ({ id: randomUUID(), ...credential })),
    createdAt: context.clock.now(),
  });
  if (job.hasPosting) {
    const documentKey = { targetJobId: job.id };
    const suggestionSet = await suggestionRequests.createSet(context, userId, documentKey);
    await suggestionRequests.enqueueReading(context, suggestionSet);
  }
  return job;
}

export function listJobs({ database }, userId) {
  return model.listJobs(database, userId);
}

export async function getJob({ database }, userId, jobId) {
  return requireRecord(await model.findJob(database, userId, jobId), "job");
}

export async function getPostingText({ database }, userId, jobId) {
  return requireRecord(await model.findPostingText(database, userId, jobId), "job").rawText;
}

/** Returns `{ id, title, employer, requirements }` for each of `jobIds`, by id. */
export async function getJobSummaries({ database }, userId, jobIds) {
  const jobs = await model.listJobSummaries(database, userId, jobIds);
  return new Map(jobs.map((job) => [job.id, job]));
}

/** Deletes the job and, by cascade, its analysis. */
export function deleteJob(context, userId, jobId) {
  return runInTransaction(context, ({ database }) => model.deleteJob(database, userId, jobId));
}

/** Returns the job as the app sees it. */
export function describeJob(job) {
  const { id, title, employer, roleId, sourceUrl, hasPosting, isThin, qualities, createdAt } = job;
  return {
    id,
    title,
    employer,
    roleId,
    sourceUrl,
    hasPosting,
    isThin,
    qualities,
    createdAt,
    requiredSkills: job.requirements.map((requirement) => ({
      ...requirement,
      skillId: requirement.anyOf[0].skillId,
      name: formatAlternatives(requirement.anyOf),
    })),
    credentials: job.credentials.map((credential) => ({
      ...credential,
      name: formatAlternatives(credential.anyOf),
    })),
  };
}
