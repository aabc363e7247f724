import { rankCourses } from "./courseRanking.js";

const MAX_ALTERNATIVE_COUNT = 6;

/**
 * Selects courses in `skill` that are not among `steps`: each provider's best, then the rest. The
 * user is the one choosing, so a course of any length is offered.
 */
export function selectAlternatives(skill, steps, request) {
  const courses = rankCourses({ anyOf: [skill], estHours: Infinity }, request)
    .map((option) => option.course)
    .filter((course) => !steps.some((step) => step.courseId === course.id));
  const bestOfEachProvider = courses.filter(
    (course) => course === courses.find((other) => other.providerId === course.providerId),
  );
  return [...new Set([...bestOfEachProvider, ...courses])].slice(0, MAX_ALTERNATIVE_COUNT);
}
