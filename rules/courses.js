import { isGap } from "./analysis.js";
import { LEVELS } from "./levels.js";

export const COURSE_KIND_LABELS = {
  course: "Course",
  certification: "Certification",
  project: "Project",
};

export const COURSE_LEVEL_LABELS = {
  beginner: "Beginner",
  intermediate: "Intermediate",
  advanced: "Advanced",
  all: "All levels",
};

export const COURSE_LENGTHS = [
  { value: "short", label: "Under 10 h", maxHours: 9 },
  { value: "medium", label: "10 to 40 h", maxHours: 40 },
  { value: "long", label: "Over 40 h", maxHours: Infinity },
];

/** Planning estimates for a listing that states no duration. An exam's include preparing for it. */
export const DEFAULT_HOURS_BY_FORMAT = {
  "short-course": 3,
  course: 10,
  program: 60,
  semester: 90,
  project: 10,
  class: 8,
  exam: 60,
  "professional-exam": 200,
};

const DEFAULT_FORMATS_BY_KIND = { course: "course", certification: "exam", project: "project" };
const STUDY_HOURS_PER_WEEK = 3;

const TITLE_WORDS_BY_LEVEL = {
  beginner: ["introduction", "intro", "beginner", "beginners", "basics", "fundamentals"],
  intermediate: ["intermediate"],
  advanced: ["advanced"],
};

const LEVEL_FITS = [
  { fromLevel: LEVELS.none, beginner: 1, all: 0.8, intermediate: 0.4, advanced: 0 },
  { fromLevel: LEVELS.basic, beginner: 0.4, all: 0.7, intermediate: 1, advanced: 0.5 },
  { fromLevel: LEVELS.working, beginner: 0, all: 0.5, intermediate: 0.9, advanced: 1 },
];

/** Returns whole `hours`, and whether they are an estimate rather than the provider's figure. */
export function resolveCourseHours({ kind, hours, weeks, format }, provider) {
  if (hours) return { hours: Math.max(1, Math.round(hours)), isHoursEstimated: false };
  if (weeks) return { hours: Math.ceil(weeks * STUDY_HOURS_PER_WEEK), isHoursEstimated: true };

  const providerFormat = kind === "course" ? provider.courseFormat : null;
  const resolvedFormat = format ?? providerFormat ?? DEFAULT_FORMATS_BY_KIND[kind];
  return { hours: DEFAULT_HOURS_BY_FORMAT[resolvedFormat], isHoursEstimated: true };
}

/** Returns the listed level, else the one that a course's title states, else null. */
export function resolveCourseLevel({ kind, level, title }) {
  if (level || kind !== "course") return level ?? null;
  const titleWords = title.toLowerCase().split(/\W+/);
  const levels = Object.keys(TITLE_WORDS_BY_LEVEL).filter((candidate) =>
    TITLE_WORDS_BY_LEVEL[candidate].some((word) => titleWords.includes(word)),
  );
  return levels.length > 1 ? "all" : (levels[0] ?? null);
}

export function getCourseLength(hours) {
  return COURSE_LENGTHS.find((length) => hours <= length.maxHours).value;
}

/** Rates from 0 to 1 how well `courseLevel` (null if unstated) suits a user at `skillLevel`. */
export function getLevelFit(courseLevel, skillLevel) {
  return LEVEL_FITS.findLast((fits) => fits.fromLevel <= skillLevel)[courseLevel ?? "all"];
}

/** Returns the analysis `items` that are gaps and that `course` teaches any alternative of. */
export function findCoveredGaps(course, items) {
  return items.filter(
    (item) => isGap(item) && item.anyOf.some(({ skillId }) => course.skillIds.includes(skillId)),
  );
}

/** "6 h", or "about 10 h" for an estimate. */
export function formatCourseHours({ hours, isHoursEstimated }) {
  return `${isHoursEstimated ? "about " : ""}${hours} h`;
}
