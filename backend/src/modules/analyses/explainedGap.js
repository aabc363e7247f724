import { analyseGap, isGap } from "@stepwell/rules/analysis.js";
import { mergeHeldCertifications } from "@stepwell/rules/certifications.js";
import { LEVELS } from "@stepwell/rules/levels.js";
import * as certifications from "../certifications/certifications.service.js";
import * as inventory from "../inventory/inventory.service.js";
import * as resumes from "../resumes/resumes.service.js";
import { buildCredentialProfile } from "./credentialProfile.js";

function listRelatedSkillIds(taxonomy, skills) {
  return skills.flatMap(({ skillId }) => taxonomy.skills.get(skillId)?.related ?? []);
}

/**
 * Loads what one job is compared with: the inventory `entries` and `levels` for its skills and the
 * skills close to them, the resume's `profile`, which is null while no resume is saved, and the
 * `heldCertifications`, recorded or on that resume.
 */
export async function loadUserFacts(context, userId, job, resumeId) {
  const skills = job.requirements.flatMap((requirement) => requirement.anyOf);
  const skillIds = [
    ...skills.map((skill) => skill.skillId),
    ...listRelatedSkillIds(context.taxonomy, skills),
  ];
  const [entries, profile, recordedCredentials] = await Promise.all([
    inventory.getDetailedEntries(context, userId, skillIds),
    resumes.findSavedProfile(context, userId, resumeId),
    certifications.listRecordedCredentials(context, userId),
  ]);
  const levels = Object.fromEntries([...entries].map(([skillId, entry]) => [skillId, entry.level]));
  const heldCertifications = mergeHeldCertifications(recordedCredentials, profile?.certifications);
  return { entries, levels, profile, heldCertifications };
}

/** Returns the user's strongest skill that is close to a gap, or null. */
function findCloseSkill(taxonomy, item, entries) {
  const [closest] = listRelatedSkillIds(taxonomy, item.anyOf)
    .map((skillId) => entries.get(skillId))
    .filter((entry) => entry && entry.level >= LEVELS.basic && entry.level > item.level)
    .sort((first, second) => second.level - first.level);
  return closest ? { skillId: closest.skillId, name: closest.name, level: closest.level } : null;
}

function explainItem(taxonomy, item, entries) {
  const claims = entries.get(item.skillId)?.claims ?? [];
  const isQuoted = claims.some((claim) => claim.evidence?.length > 0);
  const isUserStated = claims.some((claim) => !claim.inferred);
  return {
    ...item,
    claims,
    closeSkill: isGap(item) ? findCloseSkill(taxonomy, item, entries) : null,
    isResumeTip: item.level >= LEVELS.basic && isUserStated && !isQuoted,
  };
}

/** Returns the result of `analyseGap` with the reasons behind each item. */
export function computeExplainedGap({ taxonomy, clock }, { analysis, job, facts }) {
  const gap = analyseGap({
    requirements: job.requirements,
    levels: facts.profile ? facts.levels : { ...facts.levels, ...analysis.lastLevels },
    credentials: job.credentials.map((credential) => ({
      ...credential,
      isConfirmed: analysis.confirmedCredentialIds.includes(credential.id),
    })),
    profile: buildCredentialProfile(taxonomy, {
      ...facts.profile,
      certifications: facts.heldCertifications,
    }),
    now: clock.now(),
  });
  return { ...gap, items: gap.items.map((item) => explainItem(taxonomy, item, facts.entries)) };
}
