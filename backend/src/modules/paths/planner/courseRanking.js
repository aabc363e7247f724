import { getLevelFit } from "@stepwell/rules/courses.js";
import { IMPORTANCE, LEVELS } from "@stepwell/rules/levels.js";
import { isStepForGap } from "@stepwell/rules/pathCoverage.js";
import { findGap } from "./gaps.js";
import { listJobFields, SHARED_FIELDS } from "./jobProfile.js";

/** Added to the catalog's `matchScore`, which already weighs quality, level, price and provider. */
const POINTS = {
  idealLength: 200,
  perOtherGap: 50,
  perUnrelatedSkill: -120,
  perLevelOfHeadStart: 5,
};

const IDEAL_HOURS = { min: 20, max: 45 };
const MAX_HOURS_PER_GAP_HOUR = 1.5;
const MAX_NICE_TO_HAVE_HOURS = 20;
const MIN_LEVEL_FIT = 0.4;

function listOtherSkills(course, skillId, { taxonomy, job }) {
  return course.skillIds
    .filter((id) => id !== skillId && !job.skillIds.includes(id))
    .flatMap((id) => taxonomy.skills.get(id) ?? []);
}

/** Rules out a course that teaches `skillId` only as a part of some other line of work. */
function isInField(course, skillId, request) {
  const { taxonomy, job } = request;
  const getField = (id) => taxonomy.skills.get(id)?.field;
  const [mainSkillId] = course.skillIds;
  if (!job.skillIds.includes(mainSkillId) && getField(mainSkillId) !== getField(skillId)) {
    return false;
  }
  if (!SHARED_FIELDS.includes(getField(skillId))) return true;

  // Any job can ask for this skill, so the course's other skills tell whom it is for.
  const jobFields = listJobFields(job, taxonomy);
  return listOtherSkills(course, skillId, request).every(({ field }) => jobFields.includes(field));
}

/** Rates from 0 to 1: too short a course barely dents a gap, and a long one crowds out the rest. */
function getLengthFit(hours, gapHours) {
  const minHours = Math.min(gapHours, IDEAL_HOURS.min);
  const maxHours = Math.min(gapHours, IDEAL_HOURS.max);
  return Math.min(1, hours / minHours, (maxHours / hours) ** 2);
}

function scoreOption({ course, skill }, gap, request) {
  const ownGap = findGap(request.gaps, skill.skillId);
  const otherGaps = request.gaps.filter((other) => other !== ownGap && isStepForGap(course, other));
  const unrelatedSkills = listOtherSkills(course, skill.skillId, request).filter(
    ({ id, type }) => type === "tool" && (request.levels[id] ?? 0) < LEVELS.basic,
  );
  return (
    course.matchScore +
    POINTS.idealLength * getLengthFit(course.hours, gap.estHours) +
    POINTS.perOtherGap * otherGaps.length +
    POINTS.perUnrelatedSkill * unrelatedSkills.length +
    POINTS.perLevelOfHeadStart * skill.level
  );
}

function isSuitable({ course, skill }, gap, request) {
  return (
    course.kind === "course" &&
    course.hours <= gap.estHours * MAX_HOURS_PER_GAP_HOUR &&
    (gap.importance !== IMPORTANCE.niceToHave || course.hours <= MAX_NICE_TO_HAVE_HOURS) &&
    getLevelFit(course.level, skill.level) >= MIN_LEVEL_FIT &&
    isInField(course, skill.skillId, request)
  );
}

/** Returns the suitable `{ course, skill }` for any of a gap's alternative skills, best first. */
export function rankCourses(gap, request) {
  return gap.anyOf
    .flatMap((skill) =>
      (request.candidates.get(skill.skillId) ?? []).map((course) => ({ course, skill })),
    )
    .filter((option) => isSuitable(option, gap, request))
    .map((option) => ({ ...option, score: scoreOption(option, gap, request) }))
    .sort((first, second) => second.score - first.score);
}
