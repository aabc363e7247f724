// A credential this short is a taught class; a longer one is an exam to prepare for.
const MAX_CLASS_HOURS = 30;

/**
 * Builds the step for a catalog entry. Its `skillIds` are those of `gaps` that the entry teaches,
 * after the `skillId` for which it was chosen, if any.
 */
export function buildCatalogStep(course, { gaps, reason, skillId }) {
  const gapSkillIds = gaps.flatMap((gap) => gap.anyOf.map((skill) => skill.skillId));
  const otherSkillIds = course.skillIds.filter((id) => id !== skillId && gapSkillIds.includes(id));
  return {
    kind: course.kind,
    course,
    title: course.title,
    hours: course.hours,
    skillIds: skillId ? [skillId, ...otherSkillIds] : otherSkillIds,
    reason,
  };
}

/** Takes a step or a catalog entry. */
export function isCertificationClass({ kind, hours }) {
  return kind === "certification" && hours <= MAX_CLASS_HOURS;
}

export function isTaughtStep(step) {
  return step.kind === "course" || isCertificationClass(step);
}
