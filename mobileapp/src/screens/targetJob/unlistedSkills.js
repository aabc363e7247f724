/** Returns the skills of each requirement that nothing in the user's inventory speaks to. */
export function findUnlistedSkills(job, inventory) {
  const knownIds = new Set(inventory.items.map((entry) => entry.skillId));
  const skills = job.requiredSkills
    .filter(({ anyOf }) => !anyOf.some((skill) => knownIds.has(skill.skillId)))
    .sort((first, second) => second.importance - first.importance)
    .flatMap((requirement) => requirement.anyOf);
  return [...new Map(skills.map((skill) => [skill.skillId, skill])).values()];
}
