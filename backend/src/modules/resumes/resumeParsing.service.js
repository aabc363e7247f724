import { MAX_FAILED_RESUME_COUNT, MAX_RESUME_SKILL_COUNT } from "@stepwell/rules/limits.js";
import { formatCount } from "@stepwell/rules/text.js";
import { runInTransaction } from "../../config/database.js";
import { PARSE_RESUME } from "../../queues/jobTypes.js";
import { ReadingError } from "../../reading/readingError.js";
import * as skills from "../skills/skills.service.js";
import * as suggestionRequests from "../suggestions/suggestionRequests.service.js";
import { assignEntryIds } from "./profileEntries.js";
import * as model from "./resumes.model.js";

const MAX_PARSE_ATTEMPTS = 3;

export async function enqueueParsing({ jobQueues, logger }, resumeId) {
  try {
    await jobQueues.addJob(PARSE_RESUME, { resumeId }, { jobId: resumeId });
  } catch (error) {
    // The resume is already stored, and `requeueUnparsedResumes` will queue it.
    logger.warn({ err: error, resumeId }, "could not queue the resume");
  }
}

/** Queues every resume whose job was lost, so that none stays "parsing". */
export async function requeueUnparsedResumes(context) {
  for (const { id } of await model.listUnparsedResumes(context.database)) {
    await enqueueParsing(context, id);
  }
}

/** Gives each of the reader's skills its `category`, and a term that the taxonomy lacks its id. */
export async function resolveReadSkills(context, userId, readSkills) {
  const resolveSkillId = await skills.createSkillIdResolver(context, userId, readSkills);
  return readSkills.map((skill) => ({
    ...resolveSkillId(skill),
    category: skills.getSkillCategory(context.taxonomy, skill.skillId),
  }));
}

/** Returns the reader's result, or throws a ReadingError. */
async function readStoredResume({ encryption, resumeParser, clock }, resume) {
  if (resume.parseAttemptCount > MAX_PARSE_ATTEMPTS) {
    throw new ReadingError("parse_interrupted", "We couldn't finish reading this file. Try again.");
  }
  const file = encryption.decryptBytes(resume.fileEncrypted);
  const result = await resumeParser.parse(file, { now: clock.now() });
  if (result.skills.length > MAX_RESUME_SKILL_COUNT) {
    const limit = formatCount(MAX_RESUME_SKILL_COUNT, "skill");
    throw new ReadingError(
      "too_many_skills",
      `This file shows over ${limit}. Upload a shorter one.`,
    );
  }
  return result;
}

/**
 * Stores the reader's `result` and returns the resume's pending suggestion set. One transaction, so
 * that a resume deleted during parsing leaves no own skills behind.
 */
function storeResult(context, { userId, resumeId }, result) {
  return runInTransaction(context, async (transaction) => {
    const { database, encryption, taxonomy } = transaction;
    const resume = await model.lockResume(database, userId, resumeId);
    if (resume?.status !== "parsing") return null;

    const parsedSkills = await resolveReadSkills(transaction, userId, result.skills);
    await model.finishParsing(database, resumeId, {
      status: "parsed",
      textEncrypted: encryption.encryptJson(result.text),
      profileEncrypted: encryption.encryptJson(assignEntryIds(result)),
      parsedSkillsEncrypted: encryption.encryptJson(parsedSkills),
      ownSkillIds: skills.selectOwnSkillIds(taxonomy, parsedSkills),
    });
    return suggestionRequests.createSet(transaction, userId, { resumeId });
  });
}

/** The job handler. A refused file fails the resume; any other error is left to the job's retries. */
export async function parseResume(context, { resumeId }) {
  const resume = await model.markParsing(context.database, resumeId);
  if (!resume) return;

  try {
    const result = await readStoredResume(context, resume);
    const suggestionSet = await storeResult(context, { userId: resume.userId, resumeId }, result);
    await suggestionRequests.enqueueReading(context, suggestionSet);
  } catch (error) {
    if (!(error instanceof ReadingError)) throw error;
    const failure = { status: "failed", error: error.message, errorCode: error.code };
    await model.finishParsing(context.database, resumeId, failure);
    await model.deleteOldFailedResumes(context.database, resume.userId, MAX_FAILED_RESUME_COUNT);
  }
}
