// The sentence that tells the user why a step is in the path.
import { IMPORTANCE } from "@stepwell/rules/levels.js";
import { joinNames } from "@stepwell/rules/text.js";
import { isDictionaryWord } from "../../../reading/skills/vocabulary.js";
import { findSupervision } from "./supervision.js";

const IMPORTANCE_PHRASES = {
  [IMPORTANCE.mustHave]: "a must-have for this job",
  [IMPORTANCE.expected]: "which this job expects",
  [IMPORTANCE.niceToHave]: "a plus for this job",
};

/** Returns a skill's name as it reads inside a sentence: "critical care", but "Power BI". */
export function formatSkillName({ skillId, name }, taxonomy) {
  const skill = taxonomy.skills.get(skillId);
  const lowerCaseName = name.toLowerCase();
  const [firstWord] = lowerCaseName.split(/[ -]/);
  const isSentenceCase = name.slice(1) === lowerCaseName.slice(1);
  // "Excel" and "French" are dictionary words too; "Accounting software" names no product.
  const isProperNoun = Boolean(skill?.type) && firstWord === lowerCaseName;
  const isCommonNoun = skill && !isProperNoun && isSentenceCase && isDictionaryWord(firstWord);
  return isCommonNoun ? lowerCaseName : name;
}

export function formatSkillNames(skills, taxonomy, conjunction = "and") {
  const names = skills.map((skill) => formatSkillName(skill, taxonomy));
  return joinNames(names, conjunction);
}

export function explainCourse(gap, skill, request) {
  const { taxonomy } = request;
  const subject = `${formatSkillName(skill, taxonomy)}, ${IMPORTANCE_PHRASES[gap.importance]}`;
  if (findSupervision(skill.skillId, request)) {
    return `Background for ${subject}. A course alone doesn't qualify you to do the work.`;
  }
  if (taxonomy.skills.get(skill.skillId)?.type === "language") {
    return `A step in ${subject}. Working in a new language takes far longer than any one course.`;
  }
  return `Teaches ${subject}.`;
}

export function explainFollowUp(skill, taxonomy) {
  return `Takes ${formatSkillName(skill, taxonomy)} further, since one course won't close this gap.`;
}

export function explainPrerequisite(prerequisite, skill, taxonomy) {
  const name = formatSkillName(prerequisite, taxonomy);
  return `You need ${name} before ${formatSkillName(skill, taxonomy)}, and it isn't in your skills yet. Remove this step if you know the basics.`;
}

export function explainMissingCourse(skills, { candidates, preferences, taxonomy }) {
  const names = formatSkillNames(skills, taxonomy, "or");
  const { isFreeOnly, budget, excludedProviderIds } = preferences;
  if (isFreeOnly || budget !== null || excludedProviderIds.length > 0) {
    return `We found no course in ${names} for your level within your preferences.`;
  }
  return skills.some(({ skillId }) => candidates.get(skillId)?.length > 0)
    ? `We found no course in ${names} that suits your level and this job.`
    : `We don't list a course in ${names}.`;
}
