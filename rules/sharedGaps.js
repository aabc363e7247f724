import { isGap } from "./analysis.js";

const MIN_TARGET_COUNT = 2;
const SHARED_GAP_COUNT = 5;

/**
 * Returns the skills that would close a gap in the most analyses, as
 * `{ skillId, name, targetCount }`. Any member of an any-of group closes that group's gap.
 */
export function findSharedGaps(analyses) {
  const gapsBySkillId = new Map();
  for (const analysis of analyses) {
    const gapSkills = analysis.items.filter(isGap).flatMap((item) => item.anyOf);
    const namesBySkillId = new Map(gapSkills.map((skill) => [skill.skillId, skill.name]));
    for (const [skillId, name] of namesBySkillId) {
      const targetCount = (gapsBySkillId.get(skillId)?.targetCount ?? 0) + 1;
      gapsBySkillId.set(skillId, { skillId, name, targetCount });
    }
  }
  return [...gapsBySkillId.values()]
    .filter((gap) => gap.targetCount >= MIN_TARGET_COUNT)
    .sort((first, second) => second.targetCount - first.targetCount)
    .slice(0, SHARED_GAP_COUNT);
}
