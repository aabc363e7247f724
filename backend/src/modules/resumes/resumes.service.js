import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { detectResumeType } from "../../reading/documents/fileType.js";
import * as inventory from "../inventory/inventory.service.js";
import * as plans from "../plans/plans.service.js";
import * as progress from "../progress/progress.service.js";
import * as skills from "../skills/skills.service.js";
import { enqueueParsing } from "./resumeParsing.service.js";
import * as model from "./resumes.model.js";

const EMPTY_PROFILE = { roles: [], education: [], certifications: [], qualities: [] };
const ADDED_SKILL_DETAILS = {
  confidence: 1,
  inferred: false,
  reason: "Added by you",
  evidence: [],
};

function describeResume(encryption, resume) {
  const { id, status, error, errorCode, mime, sizeBytes, savedAt, createdAt } = resume;
  const fileName = encryption.decryptJson(resume.fileNameEncrypted);
  return { id, fileName, status, error, errorCode, mime, sizeBytes, savedAt, createdAt };
}

function assertResumeAllowed(transaction, user) {
  return plans.assertResumeAllowed(transaction, user, () =>
    model.countUsableResumes(transaction.database, user.id),
  );
}

/** Until the review is saved the skills are stored with the resume; from then on, as claims. */
function listResumeSkills(context, resume) {
  if (resume.savedAt) return inventory.listResumeSkills(context, resume);
  return context.encryption.decryptJson(resume.parsedSkillsEncrypted) ?? [];
}

export async function listResumes({ database, encryption }, userId) {
  const resumes = await model.listResumes(database, userId);
  return resumes.map((resume) => describeResume(encryption, resume));
}

export async function getResume(context, userId, resumeId) {
  const { database, encryption } = context;
  const resume = requireRecord(await model.findResume(database, userId, resumeId), "resume");
  return {
    ...describeResume(encryption, resume),
    ...(encryption.decryptJson(resume.profileEncrypted) ?? EMPTY_PROFILE),
    skills: await listResumeSkills(context, resume),
  };
}

export async function createResume(context, user, { fileName, content }) {
  const { encryption, clock } = context;
  const { mime } = await detectResumeType(content);
  const resume = await runInTransaction(context, async (transaction) => {
    await assertResumeAllowed(transaction, user);
    await plans.recordResumeUpload(transaction, user.id);
    return model.insertResume(transaction.database, {
      userId: user.id,
      mime,
      sizeBytes: content.length,
      fileNameEncrypted: encryption.encryptJson(fileName),
      fileEncrypted: encryption.encryptBytes(content),
      createdAt: clock.now(),
    });
  });
  await enqueueParsing(context, resume.id);
  return describeResume(encryption, resume);
}

/** Queues a failed resume again. A resume in any other status is left as it is. */
export async function retryParsing(context, user, resumeId) {
  await runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const resume = requireRecord(await model.lockResume(database, user.id, resumeId), "resume");
    if (resume.status !== "failed") return;
    await assertResumeAllowed(transaction, user);
    await model.updateResume(database, resumeId, {
      status: "uploaded",
      error: null,
      errorCode: null,
      parseAttemptCount: 0,
    });
  });
  await enqueueParsing(context, resumeId);
}

function applyReview(currentSkills, skillLevels) {
  const currentSkillsById = new Map(currentSkills.map((skill) => [skill.skillId, skill]));
  const levelsBySkillId = new Map(skillLevels.map(({ skillId, level }) => [skillId, level]));
  return [...levelsBySkillId].map(([skillId, level]) => ({
    ...(currentSkillsById.get(skillId) ?? ADDED_SKILL_DETAILS),
    skillId,
    level,
  }));
}

/**
 * Saves a resume's skills to the inventory.
 *
 * @param skillLevels the reviewed `{ skillId, level }` list; when omitted, the skills as read
 */
export function saveSkills(context, userId, resumeId, skillLevels) {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const resume = requireRecord(await model.lockResume(database, userId, resumeId), "resume");
    if (resume.status !== "parsed") {
      throw new ApiError(409, "resume_not_parsed", "This resume hasn't been read yet.");
    }

    const currentSkills = await listResumeSkills(transaction, resume);
    const reviewedSkills = applyReview(currentSkills, skillLevels ?? currentSkills);
    const skillIds = reviewedSkills.map((skill) => skill.skillId);
    await skills.requireSkills(transaction, userId, skillIds);
    await inventory.replaceResumeSkills(transaction, resume, reviewedSkills);
    await model.updateResume(database, resumeId, {
      savedAt: clock.now(),
      parsedSkillsEncrypted: null,
    });
    await progress.recordEvent(transaction, userId, { type: "resume", key: resumeId });
  });
}

export async function hasSavedResume({ database }, userId) {
  return Boolean(await model.findAnySavedResume(database, userId));
}

/**
 * Returns `{ resumeId, roles, education, certifications }` of the resume `preferredResumeId` if it
 * is saved, else of the newest saved resume, else null.
 */
export async function findSavedProfile({ database, encryption }, userId, preferredResumeId = null) {
  const resume = await model.findSavedProfile(database, userId, preferredResumeId);
  return resume
    ? { resumeId: resume.id, ...encryption.decryptJson(resume.profileEncrypted) }
    : null;
}

export async function deleteResume({ database }, userId, resumeId) {
  requireRecord(await model.deleteResume(database, userId, resumeId), "resume");
}
