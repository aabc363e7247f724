import { countExperienceMonths } from "../experience.js";
import { formatCount } from "../text.js";
import { NOT_FOUND_VERDICT } from "./verdicts.js";
import { containsWords } from "./words.js";

// When a posting doesn't say what the years are in, a role counts if it used this share of the
// job's skills. Otherwise ten years of nursing would meet a software job's "5+ years".
const MIN_SHARED_SKILL_RATIO = 0.25;

function usesAnySkill(role, skillIds = []) {
  return skillIds.some((skillId) => role.skillIds?.includes(skillId));
}

function isRelevantRole(role, option, requirements) {
  if (option.skillIds?.length > 0) return usesAnySkill(role, option.skillIds);
  const sharedRequirements = requirements.filter(({ anyOf }) =>
    anyOf.some((skill) => role.skillIds?.includes(skill.skillId)),
  );
  return sharedRequirements.length >= requirements.length * MIN_SHARED_SKILL_RATIO;
}

function formatDuration(monthCount) {
  if (monthCount < 12) return formatCount(monthCount, "month");
  return formatCount(Math.floor(monthCount / 12), "year");
}

export function checkExperience(option, { profile, requirements, now }) {
  const { roles } = profile;
  if (roles.length === 0) return NOT_FOUND_VERDICT;

  const requiredMonths = Math.max(1, (option.years ?? 0) * 12);
  const relevantRoles = roles.filter((role) => isRelevantRole(role, option, requirements));
  const relevantMonths = countExperienceMonths(relevantRoles, now);
  if (relevantMonths >= requiredMonths) {
    return { status: "met", reason: `${formatDuration(relevantMonths)} in related roles` };
  }

  const totalMonths = countExperienceMonths(roles, now);
  if (totalMonths >= requiredMonths) {
    const reason = `You have ${formatDuration(totalMonths)} in all; check how much of it counts`;
    return { status: "check", reason };
  }
  if (roles.some((role) => !role.start)) {
    return { status: "check", reason: "Some of your roles have no dates" };
  }
  return { status: "not_found", reason: `Your resume shows ${formatDuration(totalMonths)}` };
}

export function checkIndustry(option, { profile }) {
  const terms = [option.name, ...(option.matched ?? [])];
  const matchingRole = profile.roles.find(
    (role) =>
      usesAnySkill(role, option.skillIds) ||
      terms.some((term) => containsWords(`${role.title} ${role.employer ?? ""}`, term)),
  );
  return matchingRole
    ? { status: "met", reason: `Your work as ${matchingRole.title}` }
    : { status: "check", reason: "Your resume doesn't show this background" };
}
