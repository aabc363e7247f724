import { formatCoursePrice, formatMoney } from "@stepwell/rules/coursePrices.js";
import { COURSE_KIND_LABELS } from "@stepwell/rules/courses.js";
import { formatCount } from "@stepwell/rules/text.js";
import { joinFacts, preventWrapping } from "../../utils/format";
import { formatUnbrokenHours } from "../courses/courseText";

const ACTIVITIES = {
  project: { label: "Project", source: "Your own work" },
  practice: { label: "Practice", source: "At work or on your own" },
  supervised: { label: "Supervised", source: "Employer or training program" },
};

function getStepLabel({ kind, activity }) {
  return ACTIVITIES[activity]?.label ?? COURSE_KIND_LABELS[kind];
}

/** "Course · Weeks 1–6" */
export function formatStepHeading(step) {
  const { startWeek, endWeek } = step;
  const weeks = startWeek === endWeek ? `Week ${startWeek}` : `Weeks ${startWeek}–${endWeek}`;
  return joinFacts([getStepLabel(step), weeks]);
}

function formatStepCost({ course, cost, billedMonths }) {
  if (cost === 0 && billedMonths === 0) return "No extra cost";
  if (!cost) return formatCoursePrice(course);
  const amount = `${course.costMax ? "from " : ""}${formatMoney(cost)}`;
  return billedMonths ? `${amount} (${formatCount(billedMonths, "month")})` : amount;
}

/** "Coursera · 54 h · $98 (2 months)" */
export function formatStepFacts(step) {
  const { course, hours, activity = "project" } = step;
  return joinFacts([
    course ? course.provider : ACTIVITIES[activity].source,
    formatUnbrokenHours({ hours, isHoursEstimated: course ? course.isHoursEstimated : true }),
    course && preventWrapping(formatStepCost(step)),
  ]);
}

function describeUnknownPrices(unknownCount, totalCost) {
  return totalCost > 0
    ? `The total leaves out ${formatCount(unknownCount, "unknown price")}.`
    : `We don't know the price of ${formatCount(unknownCount, "step")}, so check with the provider.`;
}

/** Says how sure the total is. Empty for a path that is free. */
export function formatCostNote({ steps, totalCost }) {
  const unknownCount = steps.filter((step) => step.cost === null).length;
  const sentences = [
    totalCost > 0 && "Prices are typical ones, so check before you pay.",
    steps.some((step) => step.billedMonths > 0) &&
      "A provider's courses share one subscription, counted only for the months you need it.",
    unknownCount > 0 && describeUnknownPrices(unknownCount, totalCost),
    steps.some((step) => step.activity === "supervised") &&
      "Supervised training may have fees of its own.",
  ];
  return sentences.filter(Boolean).join(" ");
}
