import { COURSE_LEVEL_LABELS, getLevelFit } from "@stepwell/rules/courses.js";

/** Points for a course's own qualities, added up when it is loaded. */
const COURSE_POINTS = {
  curated: 400,
  recentLink: 50,
  // Free providers publish no ratings, so this also offsets the points of a well-rated course.
  free: 100,
  statedHours: 20,
  practicalLength: 50,
  perRatingStar: 80,
  perReviewMagnitude: 10,
};

/** Points for how a course suits one user's gap, added when candidates are looked up. */
export const MATCH_POINTS = { mainSkill: 200, level: 300, preferredProvider: 150 };

const MIN_RECENT_LINK_DATE = "2025";
const PRACTICAL_HOURS = { min: 4, max: 60 };
const NEUTRAL_RATING = 4.3;
const PRIOR_REVIEW_COUNT = 50;

/** A rating counts in proportion to the reviews behind it, so an unrated course scores 0. */
function scoreRating(rating, reviewCount) {
  if (!rating || !reviewCount) return 0;
  const weight = reviewCount / (reviewCount + PRIOR_REVIEW_COUNT);
  return (
    (rating - NEUTRAL_RATING) * weight * COURSE_POINTS.perRatingStar +
    Math.log10(reviewCount) * COURSE_POINTS.perReviewMagnitude
  );
}

export function scoreCourse(course) {
  const qualities = {
    curated: course.isCurated,
    recentLink: (course.linkLastSeen ?? course.asOf) >= MIN_RECENT_LINK_DATE,
    free: course.cost === 0,
    statedHours: !course.isHoursEstimated,
    practicalLength: course.hours >= PRACTICAL_HOURS.min && course.hours <= PRACTICAL_HOURS.max,
  };
  const points = Object.keys(qualities)
    .filter((name) => qualities[name])
    .reduce((sum, name) => sum + COURSE_POINTS[name], 0);
  return Math.round(points + scoreRating(course.rating, course.reviews));
}

/** Returns the points of each course level for a user at `skillLevel`. */
export function getLevelBonuses(skillLevel) {
  const entries = Object.keys(COURSE_LEVEL_LABELS).map((courseLevel) => [
    courseLevel,
    Math.round(getLevelFit(courseLevel, skillLevel) * MATCH_POINTS.level),
  ]);
  return Object.fromEntries(entries);
}
