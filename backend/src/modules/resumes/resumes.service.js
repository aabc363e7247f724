import { applySkillEdit } from "@stepwell/rules/review.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { detectResumeType } from "../../reading/documents/fileType.js";
import * as inventory from "../inventory/inventory.service.js";
import * as plans from "../plans/plans.service.js";
import * as progress from "../progress/progress.service.js";
import * as ownSkills from "../skills/ownSkills.service.js";
import * as skills from "../skills/skills.service.js";
import { enqueueParsing, resolveReadSkills } from "./resumeParsing.service.js";
import * as model from "./resumes.model.js";

export { summarizeProfile } from "./profileSummary.js";

const EMPTY_PROFILE = { roles: [], education: [], certifications: [], qualities: [] };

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

/** Returns the resume's lines in reading order, or null until it is parsed. */
export async function getResumeText({ database, encryption }, userId, resumeId) {
  const resume = requireRecord(await model.findResumeText(database, userId, resumeId), "resume");
  return encryption.decryptJson(resume.textEncrypted);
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

/**
 * Locks a parsed resume and stores the columns that `computeChanges(transaction, resume)` resolves
 * to, so that parallel edits don't overwrite each other.
 */
export function editParsedResume(context, userId, resumeId, computeChanges) {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const resume = requireRecord(await model.lockResume(database, userId, resumeId), "resume");
    if (resume.status !== "parsed") {
      throw new ApiError(409, "resume_not_parsed", "This resume hasn't been read yet.");
    }
    await model.updateResume(database, resumeId, await computeChanges(transaction, resume));
  });
}

/** A skill stays in `ownSkillIds` after its removal, so that its name goes with the resume. */
function mergeOwnSkillIds({ taxonomy }, resume, resumeSkills) {
  return [...new Set([...resume.ownSkillIds, ...skills.selectOwnSkillIds(taxonomy, resumeSkills)])];
}

function indexBySkillId(records) {
  return new Map(records.map((record) => [record.skillId, record]));
}

/**
 * Saves a resume's skills to the inventory.
 *
 * @param edits the reviewed `{ skillId, level, isConfirmed? }` list; when omitted, the skills as read
 */
export function saveSkills(context, userId, resumeId, edits) {
  return editParsedResume(context, userId, resumeId, async (transaction, resume) => {
    const currentSkills = await listResumeSkills(transaction, resume);
    const currentSkillsById = indexBySkillId(currentSkills);
    const editsBySkillId = indexBySkillId(edits ?? currentSkills);
    await skills.requireSkills(transaction, userId, [...editsBySkillId.keys()]);

    const reviewedSkills = Array.from(editsBySkillId, ([skillId, edit]) => ({
      ...applySkillEdit(currentSkillsById.get(skillId), edit),
      skillId,
    }));
    const changedSkills = reviewedSkills.filter(
      ({ skillId, level }) => level !== currentSkillsById.get(skillId)?.level,
    );
    await inventory.replaceResumeSkills(transaction, resume, reviewedSkills);
    await inventory.enforceLevels(transaction, userId, changedSkills);
    await progress.recordEvent(transaction, userId, { type: "resume", key: resumeId });
    return {
      savedAt: context.clock.now(),
      parsedSkillsEncrypted: null,
      ownSkillIds: mergeOwnSkillIds(context, resume, reviewedSkills),
    };
  });
}

/**
 * Adds a skill that the resume shows and the user has vouched for.
 *
 * @param readSkill `{ skillId, name, level, reason, evidence }`; `skillId` may be null
 */
export function addConfirmedSkill(context, userId, resumeId, readSkill) {
  return editParsedResume(context, userId, resumeId, async (transaction, resume) => {
    const [skill] = await resolveReadSkills(transaction, userId, [readSkill]);
    const skillsById = indexBySkillId(await listResumeSkills(transaction, resume));
    skillsById.set(skill.skillId, { ...skill, confidence: 1, inferred: false });

    const resumeSkills = [...skillsById.values()];
    if (resume.savedAt) await inventory.replaceResumeSkills(transaction, resume, resumeSkills);
    return {
      parsedSkillsEncrypted: resume.savedAt ? null : context.encryption.encryptJson(resumeSkills),
      ownSkillIds: mergeOwnSkillIds(context, resume, resumeSkills),
    };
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

/** Deletes a resume, its claims and suggestions by cascade, and the own skills that only it named. */
export function deleteResume(context, userId, resumeId) {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const resume = requireRecord(await model.deleteResume(database, userId, resumeId), "resume");
    if (resume.ownSkillIds.length === 0) return;

    await ownSkills.deleteUnusedSkills(transaction, userId, resume.ownSkillIds);
  });
}
