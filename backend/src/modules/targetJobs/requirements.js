import { MIN_REQUIREMENT_COUNT } from "@stepwell/rules/limits.js";
import { getTypicalRequirements } from "../../reading/posting/typicalRequirements.js";

/** A job asks for each set of skills once, so the set identifies the requirement. */
export function assignId(requirement) {
  return { id: requirement.anyOf.map((skill) => skill.skillId).join("_"), ...requirement };
}

/** Returns the job's own requirements followed by the typical ones for its title and role. */
export function appendTypicalRequirements({ title, roleId, requirements }, taxonomy) {
  const statedRequirements = requirements.filter((requirement) => !requirement.typical);
  const job = { title, roleId, requirements: statedRequirements };
  return [...statedRequirements, ...getTypicalRequirements(job, taxonomy).map(assignId)];
}

/**
 * Turns the reader's result into a job's `requirements`. A posting that `isThin` also gets the
 * typical ones.
 *
 * @param resolveSkillId gives a term that the taxonomy lacks its `skillId`
 */
export function buildRequirements(posting, resolveSkillId, taxonomy) {
  const requirements = posting.requirements.map((requirement) =>
    assignId({ ...requirement, anyOf: requirement.anyOf.map(resolveSkillId), typical: false }),
  );
  if (requirements.length >= MIN_REQUIREMENT_COUNT) return { requirements, isThin: false };
  return {
    requirements: appendTypicalRequirements({ ...posting, requirements }, taxonomy),
    isThin: true,
  };
}
