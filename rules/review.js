/** A skill that was read with less confidence than this is put to the user first. */
const MIN_CERTAIN_CONFIDENCE = 0.7;

export function isDoubtfulSkill(skill) {
  return skill.confidence < MIN_CERTAIN_CONFIDENCE;
}

/**
 * Returns a resume's skill as the user's review leaves it.
 *
 * @param skill the skill as it was read or last saved; undefined for one that the user adds
 * @param edit the user's `level`, and `isConfirmed` if they vouched for the skill
 */
export function applySkillEdit(skill, { level = skill.level, isConfirmed }) {
  if (!skill) {
    return { level, confidence: 1, inferred: false, reason: "Added by you", evidence: [] };
  }
  if (level !== skill.level) {
    return { ...skill, level, confidence: 1, inferred: false, reason: "Level set by you" };
  }
  return isConfirmed ? { ...skill, confidence: 1 } : skill;
}

/**
 * Returns the ids of the skills that go when `skillId` is removed: itself, and those that nothing
 * else implies and the user hasn't vouched for.
 */
export function listSkillIdsToRemove(skills, skillId) {
  const otherIds = new Set(skills.map((skill) => skill.skillId).filter((id) => id !== skillId));
  const dependentSkills = skills.filter(
    ({ confidence, impliedBy = [] }) =>
      confidence < 1 && impliedBy.includes(skillId) && !impliedBy.some((id) => otherIds.has(id)),
  );
  return [skillId, ...dependentSkills.map((skill) => skill.skillId)];
}
