// Steps that the user arranges, with no catalog entry: practice, supervised work and the project.
import { LEVELS } from "@stepwell/rules/levels.js";
import { countPlannedHours, getPlannedSkill, isStepForGap } from "@stepwell/rules/pathCoverage.js";
import { joinNames } from "@stepwell/rules/text.js";
import { isCertificationClass } from "./catalogStep.js";
import { selectFocusGaps } from "./gaps.js";
import {
  DEFAULT_PROJECT_TEMPLATE,
  PRACTICE_ADVICE,
  PROJECT_TEMPLATES,
} from "./projectTemplates.js";
import { explainMissingCourse, formatSkillName, formatSkillNames } from "./reasons.js";
import { isInScope } from "./skillScopes.js";
import { findSupervision, SUPERVISED_WORK } from "./supervision.js";

const ACTIVITY_HOURS = {
  practice: { perSkill: 15, max: 15 },
  project: { perSkill: 15, max: 40 },
  supervised: { perSkill: 24, max: 80 },
};
const MIN_ACTIVITY_HOURS = 5;
const OFFICE_TOOL_HOURS = 5;
const MAX_PROJECT_SKILL_COUNT = 3;
const MAX_SUPERVISED_SKILL_COUNT = 5;

/** Describes each focus gap by the skill chosen for it, its steps and the hours that they leave. */
function listPlannedGaps(steps, { gaps }) {
  return selectFocusGaps(gaps).map((gap) => ({
    skill: getPlannedSkill(gap, steps),
    gapSteps: steps.filter((step) => isStepForGap(step, gap)),
    remainingHours: Math.max(0, gap.estHours - countPlannedHours(gap, gaps, steps)),
  }));
}

const hasCourse = ({ gapSteps }) => gapSteps.some((step) => step.kind === "course");

function buildActivityStep(activity, plannedGaps, wording) {
  const { perSkill, max } = ACTIVITY_HOURS[activity];
  const hours = plannedGaps.reduce((sum, gap) => sum + Math.min(gap.remainingHours, perSkill), 0);
  return {
    kind: "project",
    activity,
    course: null,
    hours: Math.min(Math.max(hours, MIN_ACTIVITY_HOURS), max),
    skillIds: plannedGaps.map(({ skill }) => skill.skillId),
    ...wording,
  };
}

function getPracticeAdvice({ skillId, level }, taxonomy) {
  if (level >= LEVELS.working) return PRACTICE_ADVICE.experienced;
  return PRACTICE_ADVICE[taxonomy.skills.get(skillId)?.type] ?? PRACTICE_ADVICE.default;
}

export function buildPracticeStep(gap, request) {
  const { taxonomy } = request;
  const skill = getPlannedSkill(gap, []);
  const isOfficeTool = taxonomy.skills.get(skill.skillId)?.category === "Office software";
  const remainingHours = isOfficeTool ? OFFICE_TOOL_HOURS : gap.estHours;
  return buildActivityStep("practice", [{ skill, remainingHours }], {
    title: `Get practice in ${formatSkillName(skill, taxonomy)}`,
    reason: explainMissingCourse(gap.anyOf, request),
    brief: getPracticeAdvice(skill, taxonomy),
  });
}

function buildSupervisedStep({ title, advice }, plannedGaps) {
  const names = plannedGaps.map((gap) => gap.skill.name);
  const sentences = [
    `This work is learned under supervision: ${joinNames(names, "and")}.`,
    !plannedGaps.every(hasCourse) &&
      `We found no suitable course for ${plannedGaps.some(hasCourse) ? "some of it" : "it"}.`,
    "These hours are a start: your supervisor decides when you're ready.",
  ];
  const reason = sentences.filter(Boolean).join(" ");
  return buildActivityStep("supervised", plannedGaps, { title, reason, brief: advice });
}

/** Adds one step for each kind of supervised work. A hands-on class, such as BLS, already is one. */
export function addSupervisedSteps(steps, request) {
  const openGaps = listPlannedGaps(steps, request).filter(
    ({ gapSteps }) =>
      !gapSteps.some((step) => step.activity === "supervised" || isCertificationClass(step)),
  );
  const supervisedSteps = SUPERVISED_WORK.flatMap((work) => {
    const plannedGaps = openGaps
      .filter(({ skill }) => findSupervision(skill.skillId, request) === work)
      .slice(0, MAX_SUPERVISED_SKILL_COUNT);
    return plannedGaps.length > 0 ? [buildSupervisedStep(work, plannedGaps)] : [];
  });
  return [...steps, ...supervisedSteps];
}

function isProjectGap({ skill, gapSteps }, request) {
  return (
    gapSteps.length > 0 &&
    !gapSteps.some((step) => step.activity === "project") &&
    !findSupervision(skill.skillId, request) &&
    request.taxonomy.skills.get(skill.skillId)?.type !== "language"
  );
}

/**
 * Adds one project that applies the most important new skills, those of the job's own field first.
 * In a field with no project of its own, supervised work takes its place.
 */
export function addProject(steps, request) {
  const { taxonomy, job } = request;
  const projectGaps = listPlannedGaps(steps, request).filter((gap) => isProjectGap(gap, request));
  const findTemplate = ({ skill }) =>
    PROJECT_TEMPLATES.find(({ scopes }) => isInScope(skill.skillId, scopes, taxonomy));
  const ownFieldGaps = projectGaps.filter(
    ({ skill }) => taxonomy.skills.get(skill.skillId)?.field === job.mainField,
  );
  const hasSupervisedWork = steps.some((step) => step.activity === "supervised");
  const [leadingGap] = hasSupervisedWork
    ? ownFieldGaps.filter(findTemplate)
    : [...ownFieldGaps, ...projectGaps];
  if (!leadingGap) return steps;

  const template = findTemplate(leadingGap);
  const isTool = ({ skill }) => isInScope(skill.skillId, template?.toolScopes ?? [], taxonomy);
  const plannedGaps = projectGaps
    .filter((gap) => findTemplate(gap) === template || isTool(gap))
    .sort((first, second) => hasCourse(second) - hasCourse(first))
    .slice(0, MAX_PROJECT_SKILL_COUNT);
  const skills = plannedGaps.map((gap) => gap.skill);
  const { title, task } = template ?? DEFAULT_PROJECT_TEMPLATE;
  const reason = `Puts ${formatSkillNames(skills, taxonomy)} to use, and gives you a result for your resume and interviews.`;
  return [...steps, buildActivityStep("project", plannedGaps, { title, reason, brief: task })];
}
