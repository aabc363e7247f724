import { PARSE_RESUME } from "../../queues/jobTypes.js";
import { ReadingError } from "../../reading/readingError.js";
import * as skills from "../skills/skills.service.js";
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
  for (const resumeId of await model.listUnparsedResumeIds(context.database)) {
    await enqueueParsing(context, resumeId);
  }
}

/** Returns the columns of the parsed resume, or throws a ReadingError. */
async function readStoredResume(context, resume) {
  const { encryption, resumeParser, clock, taxonomy } = context;
  if (resume.parseAttemptCount > MAX_PARSE_ATTEMPTS) {
    throw new ReadingError("parse_interrupted", "We couldn't finish reading this file. Try again.");
  }

  const content = encryption.decryptBytes(resume.fileEncrypted);
  const {
    text,
    skills: readSkills,
    ...profile
  } = await resumeParser.parse(content, { now: clock.now() });
  const resolveSkillId = await skills.createSkillIdResolver(context, resume.userId, readSkills);
  const parsedSkills = readSkills.map((skill) => ({
    ...resolveSkillId(skill),
    category: skills.getSkillCategory(taxonomy, skill.skillId),
  }));
  return {
    status: "parsed",
    textEncrypted: encryption.encryptJson(text),
    profileEncrypted: encryption.encryptJson(profile),
    parsedSkillsEncrypted: encryption.encryptJson(parsedSkills),
  };
}

/** The job handler. A refused file fails the resume; any other error is left to the job's retries. */
export async function parseResume(context, { resumeId }) {
  const resume = await model.markParsing(context.database, resumeId);
  if (!resume) return;

  const changes = await readStoredResume(context, resume).catch((error) => {
    if (!(error instanceof ReadingError)) throw error;
    return { status: "failed", error: error.message, errorCode: error.code };
  });
  await model.finishParsing(context.database, resumeId, changes);
}
