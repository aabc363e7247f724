import {
  isRemovable,
  orderClaims,
  REMOVABLE_SOURCES,
  resolveClaims,
} from "@stepwell/rules/inventory.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { groupBy } from "../../grouping.js";
import { readSkillName } from "../skills/ownSkills.service.js";
import * as skills from "../skills/skills.service.js";
import * as model from "./inventory.model.js";

function groupClaimsBySkill(claims) {
  return [...groupBy(claims, (claim) => claim.skillId).values()];
}

function toEntry(encryption, claims) {
  const { skillId, category, level, confidence, source, claimedAt } = resolveClaims(claims);
  const name = readSkillName(encryption, claims[0]);
  return { skillId, name, category, level, confidence, source, updatedAt: claimedAt };
}

/** Lists the user's skills, strongest first. */
export async function listEntries({ database, encryption }, userId) {
  const claims = await model.listClaims(database, userId);
  return groupClaimsBySkill(claims)
    .map((skillClaims) => toEntry(encryption, skillClaims))
    .sort((first, second) => second.level - first.level || first.name.localeCompare(second.name));
}

/** Returns the user's level by skill id, for `skillIds` or, when omitted, for every skill. */
export async function getLevels({ database }, userId, skillIds) {
  const claims = await model.listClaimLevels(database, userId, skillIds);
  const decidingClaims = groupClaimsBySkill(claims).map(resolveClaims);
  return Object.fromEntries(decidingClaims.map((claim) => [claim.skillId, claim.level]));
}

/**
 * Returns the entries that the user has among `skillIds`, by skill id. Each also holds `claims`,
 * the steps by which its level was reached, with their reasons and quoted lines.
 */
export async function getDetailedEntries({ database, encryption }, userId, skillIds) {
  const claims = await model.listDetailedClaims(database, userId, skillIds);
  const entries = groupClaimsBySkill(claims).map((skillClaims) => ({
    ...toEntry(encryption, skillClaims),
    claims: orderClaims(skillClaims).map(({ source, level, claimedAt, detailsEncrypted }) => ({
      source,
      level,
      claimedAt,
      ...encryption.decryptJson(detailsEncrypted),
    })),
  }));
  return new Map(entries.map((entry) => [entry.skillId, entry]));
}

export async function getEntry(context, userId, skillId) {
  const entries = await getDetailedEntries(context, userId, [skillId]);
  return requireRecord(entries.get(skillId), "skill");
}

/** Records the user's own setting for each `{ skillId, level }`; the last one for a skill wins. */
export async function setManualLevels(context, userId, skillLevels) {
  const levelsBySkillId = new Map(skillLevels.map(({ skillId, level }) => [skillId, level]));
  if (levelsBySkillId.size === 0) return;
  await skills.requireSkills(context, userId, [...levelsBySkillId.keys()]);

  const claimedAt = context.clock.now();
  // Sorted, so that parallel upserts take their row locks in the same order.
  const claims = [...levelsBySkillId.keys()].sort().map((skillId) => ({
    userId,
    skillId,
    level: levelsBySkillId.get(skillId),
    claimedAt,
    source: "manual",
  }));
  await runInTransaction(context, ({ database }) => model.upsertManualClaims(database, claims));
}

/** Like `setManualLevels`, but only for the skills whose claims resolve to another level. */
export async function enforceLevels(context, userId, skillLevels) {
  if (skillLevels.length === 0) return;
  const levels = await getLevels(context, userId);
  const overruledLevels = skillLevels.filter(({ skillId, level }) => levels[skillId] !== level);
  await setManualLevels(context, userId, overruledLevels);
}

export async function withdrawManualLevel(context, userId, skillId) {
  await skills.requireSkills(context, userId, [skillId]);
  await model.deleteClaims(context.database, { userId, skillId, source: "manual" });
}

/** Removes a skill from the user's resumes and own settings. */
export async function removeEntry(context, userId, skillId) {
  const { name, claims } = await getEntry(context, userId, skillId);
  if (!isRemovable(claims)) {
    const message = `${name} comes from a skill test or a certification. Delete that first.`;
    throw new ApiError(409, "skill_attested", message);
  }
  await model.deleteClaimsBySource(context.database, { userId, skillId }, REMOVABLE_SOURCES);
}

/** Returns a saved resume's skills in the shape that `replaceResumeSkills` takes. */
export async function listResumeSkills({ database, encryption }, resume) {
  const claims = await model.listResumeClaims(database, resume.userId, resume.id);
  return claims.map((claim) => {
    const { skillId, category, level, confidence, detailsEncrypted } = claim;
    const name = readSkillName(encryption, claim);
    const details = encryption.decryptJson(detailsEncrypted);
    return { skillId, name, category, level, confidence, ...details };
  });
}

/** Replaces a resume's claims. They are dated by its upload, so the newest resume comes last. */
export async function replaceResumeSkills({ database, encryption }, resume, resumeSkills) {
  const claims = resumeSkills.map(
    ({ skillId, level, confidence, reason, inferred, impliedBy, evidence }) => ({
      userId: resume.userId,
      resumeId: resume.id,
      source: "resume",
      skillId,
      level,
      confidence,
      detailsEncrypted: encryption.encryptJson({ reason, inferred, impliedBy, evidence }),
      claimedAt: resume.createdAt,
    }),
  );
  await model.deleteClaims(database, { resumeId: resume.id });
  if (claims.length > 0) await model.insertClaims(database, claims);
}
