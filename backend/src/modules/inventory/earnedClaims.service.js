// The claims that tests and certifications make. Deleting either deletes its claims by cascade.
import { CERTIFIED_LEVEL, resolveClaims } from "@stepwell/rules/inventory.js";
import { LEVELS } from "@stepwell/rules/levels.js";
import { readSkillName } from "../skills/ownSkills.service.js";
import * as skills from "../skills/skills.service.js";
import * as model from "./earnedClaims.model.js";

/**
 * Sets a skill's level as of `claimedAt`, and returns the level that it had until then.
 *
 * @param claim `{ userId, assessmentId, skillId, level, reason, claimedAt }`
 */
export async function addAssessmentClaim({ database, encryption }, { reason, ...claim }) {
  const earlierClaims = await model.listClaimsUntil(database, claim);
  const detailsEncrypted = encryption.encryptJson({ reason });
  await model.insertClaim(database, { ...claim, source: "assessment", detailsEncrypted });
  return earlierClaims.length > 0 ? resolveClaims(earlierClaims).level : LEVELS.none;
}

/**
 * Makes `skillIds` the skills of a certification. A skill that was linked already keeps its claim's
 * date, so that an edit doesn't lift a level that a later test lowered.
 */
export async function setCertificationClaims(context, userId, { id, name }, skillIds) {
  const { database, encryption, clock } = context;
  await model.deleteCertificationClaimsExcept(database, id, skillIds);
  if (skillIds.length === 0) return;

  const claimedAt = clock.now();
  const linkedSkills = await skills.requireSkills(context, userId, skillIds);
  const claims = linkedSkills.map((skill) => ({
    userId,
    certificationId: id,
    skillId: skill.id,
    source: "certification",
    level: CERTIFIED_LEVEL,
    detailsEncrypted: encryption.encryptJson({ reason: name }),
    claimedAt,
  }));
  await model.upsertCertificationClaims(database, claims);
}

/** Returns `{ certificationId, skillId, name }` for each skill of each certification. */
export async function listCertifiedSkills({ database, encryption }, userId) {
  const rows = await model.listCertifiedSkills(database, userId);
  return rows.map(({ certificationId, skillId, ...skill }) => ({
    certificationId,
    skillId,
    name: readSkillName(encryption, skill),
  }));
}
