import { formatMoney } from "@stepwell/rules/coursePrices.js";
import {
  COURSE_KIND_LABELS,
  COURSE_LEVEL_LABELS,
  formatCourseHours,
} from "@stepwell/rules/courses.js";
import { formatCount } from "@stepwell/rules/text.js";
import { joinFacts, preventWrapping } from "../../utils/format";

export const formatUnbrokenHours = (course) => preventWrapping(formatCourseHours(course));

/** "Coursera · Beginner · 6 h" */
export function formatCourseFacts(course) {
  const { kind, level, provider } = course;
  const label = kind === "course" ? COURSE_LEVEL_LABELS[level] : COURSE_KIND_LABELS[kind];
  return joinFacts([provider, label, formatUnbrokenHours(course)]);
}

/** Names the preferences that hide courses: "free only, 2 providers left out". Empty if none does. */
export function formatPreferenceLimits({ isFreeOnly, budget, excludedProviderIds }) {
  const limits = [
    isFreeOnly && "free only",
    budget && `up to ${formatMoney(budget)}`,
    excludedProviderIds.length && `${formatCount(excludedProviderIds.length, "provider")} left out`,
  ];
  return limits.filter(Boolean).join(", ");
}

export function formatOfferCount({ type, courseCount }) {
  return formatCount(courseCount, type === "issuer" ? "credential" : "course");
}

/** "12 results", or "500+ results" when the server stopped counting. */
export function formatResultCount({ total, isTotalCapped }) {
  return isTotalCapped ? `${total}+ results` : formatCount(total, "result");
}
