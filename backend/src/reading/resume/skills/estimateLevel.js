import { LEVELS } from "@stepwell/rules/levels.js";
import {
  describeTenure,
  getLevelForMonths,
  interpolateCurve,
  measureTenure,
  MONTHS_PER_YEAR,
} from "./tenure.js";

const SENIOR_TITLE = /\b(?:senior|sr|lead|principal|chief|head|director|vp|president)\b/i;
export const TRAINEE_TITLE = /\b(?:intern|internship|trainee|apprentice|student)\b/i;
const SUPPORTING_DUTY = /^(?:(?:assisted|helped) (?:with|in)|shadowed|learned)\b/i;
const SENIORITY_ADJUSTMENT = 5;
export const MAX_LEVEL_FROM_USE = 85;
// One line in one role does not show that a skill was used throughout the role.
const MAX_SINGLE_MENTION_LEVEL = LEVELS.strong;
const SUPPORTING_LEVEL = 50;
const PROJECT_LEVEL = 50;
const STUDY_LEVEL = 25;
const LISTED_LEVEL_BY_CAREER_MONTHS = [
  [0, 45],
  [36, LEVELS.working],
];
const LISTED_LEVEL_IN_UNDATED_CAREER = 55;

/**
 * Estimates `{ level, reason, isCapped }` from the `mentions` of one skill. The best evidence
 * decides, unless the resume itself rates the skill as less than working: then `isCapped` is true.
 *
 * @param {number} listedLevel the result of `getListedLevel`
 */
export function estimateLevel(mentions, { listedLevel, now }) {
  const hasSource = (source) => mentions.some((mention) => mention.source === source);
  const statements = mentions
    .filter(isSelfRating)
    .map(({ proficiency }) => rateStatement(proficiency));
  const statement = selectHighest(statements);
  if (statement?.isCapped) return statement;

  return selectHighest([
    rateUse(
      mentions.filter(({ source }) => source === "role"),
      now,
    ),
    statement,
    hasSource("list") && { level: listedLevel, reason: "Listed in your skills" },
    hasSource("summary") && { level: listedLevel, reason: "Named in your summary" },
    hasSource("project") && { level: PROJECT_LEVEL, reason: "Used in a project" },
    hasSource("other") && { level: LEVELS.basic, reason: "Named outside your roles" },
    hasSource("study") && { level: STUDY_LEVEL, reason: "From your studies" },
  ]);
}

/** Returns the level of a skill that is listed but not shown in use, which grows with the career. */
export function getListedLevel(roles, now) {
  const career = measureTenure(roles, now);
  if (!career && roles.length > 0) return LISTED_LEVEL_IN_UNDATED_CAREER;
  return interpolateCurve(LISTED_LEVEL_BY_CAREER_MONTHS, career?.monthCount ?? 0);
}

// In a duty the adjective describes the work ("taught basic algebra"), unless it rates a tool.
function isSelfRating({ proficiency, source, skill }) {
  if (!proficiency) return false;
  if (source !== "role" && source !== "project") return true;
  return (
    skill?.type === "language" || (skill?.type === "tool" && proficiency.level >= LEVELS.working)
  );
}

function rateStatement({ word, level, years }) {
  if (word) return { level, reason: `Listed as “${word}”`, isCapped: level < LEVELS.working };
  const duration = years === 1 ? "1 year" : `${years} years`;
  return { level: getLevelForMonths(years * MONTHS_PER_YEAR), reason: `Listed with ${duration}` };
}

function rateUse(mentions, now) {
  if (mentions.length === 0) return null;
  const roles = [...new Set(mentions.map((mention) => mention.role).filter(Boolean))];
  const tenure = measureTenure(roles, now);
  if (!tenure) return { level: LEVELS.working, reason: "Used at work, no dates given" };

  const isSupporting = mentions.every(({ line }) => SUPPORTING_DUTY.test(line.text));
  const level = Math.min(
    getLevelForMonths(tenure.monthCount) + getSeniorityAdjustment(roles),
    mentions.length === 1 ? MAX_SINGLE_MENTION_LEVEL : MAX_LEVEL_FROM_USE,
    isSupporting ? SUPPORTING_LEVEL : Infinity,
  );
  return {
    level: Math.max(level * tenure.retention, STUDY_LEVEL),
    reason: describeUse(mentions, tenure, isSupporting),
  };
}

function describeUse(mentions, tenure, isSupporting) {
  if (mentions.length === 1 && tenure.retention < 1) return `Named once, in ${tenure.lastYear}`;
  return isSupporting ? "You helped with it at work" : describeTenure(tenure);
}

function getSeniorityAdjustment(roles) {
  if (roles.every(({ title }) => TRAINEE_TITLE.test(title))) return -SENIORITY_ADJUSTMENT;
  return roles.some(({ title }) => SENIOR_TITLE.test(title)) ? SENIORITY_ADJUSTMENT : 0;
}

function selectHighest(estimates) {
  return estimates.filter(Boolean).sort((first, second) => second.level - first.level)[0];
}
