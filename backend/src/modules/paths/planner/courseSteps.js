import { IMPORTANCE, LEVELS } from "@stepwell/rules/levels.js";
import {
  countPlannedHours,
  getPlannedSkill,
  isGapCovered,
  isStepForGap,
} from "@stepwell/rules/pathCoverage.js";
import { buildPracticeStep } from "./activitySteps.js";
import { buildCatalogStep, isTaughtStep } from "./catalogStep.js";
import { rankCourses } from "./courseRanking.js";
import { findGap, listPrerequisiteGaps, selectFocusGaps } from "./gaps.js";
import { addAffordableStep, FOCUS_GAP_COUNT, isWithinLimit, LEARNING_LIMIT } from "./limits.js";
import { explainCourse, explainFollowUp, explainPrerequisite } from "./reasons.js";
import { findSupervision } from "./supervision.js";

const COURSE_LEVEL_RANKS = { intermediate: 1, advanced: 2 };

const getLevelRank = (course) => COURSE_LEVEL_RANKS[course.level] ?? 0;

function isTaught(gap, steps) {
  return steps.some((step) => isTaughtStep(step) && isStepForGap(step, gap));
}

/** A second course on one subject must be of a higher level than the first. */
function isRepetition({ course, skill }, steps) {
  return steps.filter(isTaughtStep).some((step) => {
    const hasSameSubject =
      step.skillIds.includes(skill.skillId) || step.course.skillIds[0] === course.skillIds[0];
    const containsStep = course.skillIds.includes(step.skillIds[0]) && course.hours > step.hours;
    return (hasSameSubject || containsStep) && getLevelRank(course) <= getLevelRank(step.course);
  });
}

/** Tells whether a part of the course goes over another step's subject. */
function hasOverlap({ course, skill }, steps) {
  const otherSkillIds = course.skillIds.filter((skillId) => skillId !== skill.skillId);
  return steps.some((step) => isTaughtStep(step) && otherSkillIds.includes(step.skillIds[0]));
}

function listCourseSteps(gap, steps, request, getReason) {
  const { gaps } = request;
  return rankCourses(gap, request)
    .filter((option) => !isRepetition(option, steps))
    .sort((first, second) => hasOverlap(first, steps) - hasOverlap(second, steps))
    .map(({ course, skill }) =>
      buildCatalogStep(course, { gaps, skillId: skill.skillId, reason: getReason(skill) }),
    );
}

function hasRoom(steps) {
  return isWithinLimit(
    steps.filter((step) => step.kind !== "certification"),
    LEARNING_LIMIT,
  );
}

function addPrerequisiteCourses(skill, plannedSteps, request) {
  const getReason = (prerequisite) => explainPrerequisite(prerequisite, skill, request.taxonomy);
  let steps = plannedSteps;
  for (const gap of listPrerequisiteGaps(skill.skillId, request)) {
    const isIntroduced = steps.some(
      ({ course }) => course?.level === "beginner" && isStepForGap(course, gap),
    );
    if (isIntroduced || isTaught(gap, steps)) continue;
    const jobGap = findGap(request.gaps, gap.anyOf[0].skillId);
    steps = jobGap
      ? addGapSteps({ ...jobGap, anyOf: gap.anyOf }, steps, request)
      : addAffordableStep(listCourseSteps(gap, steps, request, getReason), steps, request);
  }
  return steps;
}

function addGapSteps(gap, steps, request) {
  const isPractised = steps.some((step) => step.activity === "practice" && isStepForGap(step, gap));
  if (isPractised || isTaught(gap, steps)) return steps;

  const options = listCourseSteps(gap, steps, request, (skill) =>
    explainCourse(gap, skill, request),
  );
  // What needs supervision is never practised alone: `addSupervisedSteps` covers it.
  const isSupervised = findSupervision(getPlannedSkill(gap, steps).skillId, request);
  if (!isSupervised) options.push(buildPracticeStep(gap, request));

  const newSteps = addAffordableStep(options, steps, request);
  if (newSteps === steps) return steps;
  return addPrerequisiteCourses(getPlannedSkill(gap, newSteps), newSteps, request);
}

/** Gives each focus gap a course, or else a practice step, and courses for its prerequisites. */
export function addStepsForGaps(plannedSteps, request) {
  let steps = plannedSteps;
  for (const [index, gap] of selectFocusGaps(request.gaps).entries()) {
    const newSteps = addGapSteps(gap, steps, request);
    if (index >= FOCUS_GAP_COUNT.min && !hasRoom(newSteps)) break;
    steps = newSteps;
  }
  return steps;
}

function listFollowUpSteps(gap, steps, request) {
  const plannedHours = countPlannedHours(gap, request.gaps, steps);
  if (!isTaught(gap, steps) || isGapCovered(gap, plannedHours)) return [];

  const skill = getPlannedSkill(gap, steps);
  if (findSupervision(skill.skillId, request)) return [];

  const remainingGap = {
    anyOf: [{ ...skill, level: Math.max(skill.level, LEVELS.basic) }],
    estHours: gap.estHours - plannedHours,
  };
  const getReason = () => explainFollowUp(skill, request.taxonomy);
  return listCourseSteps(remainingGap, steps, request, getReason).filter(
    (step) => step.course.skillIds[0] === skill.skillId && hasRoom([...steps, step]),
  );
}

/** Adds a second course for each must-have that its first course leaves mostly open. */
export function addFollowUpCourses(plannedSteps, request) {
  let steps = plannedSteps;
  for (const gap of selectFocusGaps(request.gaps)) {
    if (gap.importance !== IMPORTANCE.mustHave) continue;
    steps = addAffordableStep(listFollowUpSteps(gap, steps, request), steps, request);
  }
  return steps;
}
