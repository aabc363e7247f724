import { listEarnedCodes } from "@stepwell/rules/achievements.js";
import { analyseGap, isGap } from "@stepwell/rules/analysis.js";
import { IMPORTANCE, LEVELS } from "@stepwell/rules/levels.js";
import { computePathTotals, DEFAULT_SCHEDULE, sumHours } from "@stepwell/rules/paths.js";
import { measureLedger, XP_BY_EVENT_TYPE } from "@stepwell/rules/progress.js";
import { formatIsoDate } from "../../utils/format";

// The tour's worked example. Only its inputs are written here; rules/ computes every result.

const TODAY = formatIsoDate(new Date());

const SKILLS = [
  {
    name: "Project management",
    importance: IMPORTANCE.mustHave,
    minLevel: LEVELS.working,
    jobLine: "Experience in project management is required",
  },
  {
    name: "Budgeting",
    importance: IMPORTANCE.mustHave,
    minLevel: LEVELS.working,
    jobLine: "You must have led budgeting for a team",
    resume: {
      level: LEVELS.basic,
      reason: "Listed as “basic”",
      line: "Skills: Excel, scheduling, basic budgeting",
    },
  },
  {
    name: "Scheduling",
    importance: IMPORTANCE.mustHave,
    minLevel: LEVELS.working,
    jobLine: "Staff scheduling experience is essential",
    resume: {
      level: LEVELS.strong,
      reason: "5 years, 2 roles",
      line: "Ran scheduling for 40 people across three shifts",
    },
  },
  {
    name: "Excel",
    importance: IMPORTANCE.expected,
    minLevel: LEVELS.working,
    jobLine: "Track waiting times and costs in Excel",
    resume: {
      level: LEVELS.strong,
      reason: "5 years, 2 roles",
      line: "Built the weekly staffing report in Excel",
    },
  },
  {
    name: "Hiring",
    importance: IMPORTANCE.niceToHave,
    minLevel: LEVELS.basic,
    jobLine: "Some exposure to hiring is a plus",
    resume: {
      level: LEVELS.working,
      reason: "2 years, current role",
      line: "Led hiring for the front desk team",
    },
  },
];

// Real listings; a test compares them with the catalog.
const COURSE_STEPS = [
  {
    kind: "course",
    title: "Introduction to Project Management",
    hours: 15,
    done: true,
    course: { providerId: "edx", provider: "edX", pricing: "audit-free", cost: 0 },
  },
  {
    kind: "course",
    title: "Budgeting essentials and development",
    hours: 26,
    course: { providerId: "coursera", provider: "Coursera", pricing: "subscription", cost: 49 },
  },
];

const LEDGER = [
  { type: "resume" },
  { type: "analysis" },
  { type: "path" },
  { type: "step", localDate: TODAY },
];

function buildQuote(text, skillName) {
  const start = text.toLowerCase().indexOf(skillName.toLowerCase());
  return { text, start, end: start + skillName.length };
}

function buildClaim({ level, reason, line }, skillName) {
  return {
    source: "resume",
    level,
    reason,
    claimedAt: TODAY,
    evidence: [buildQuote(line, skillName)],
  };
}

function buildAnalysis() {
  const requirements = SKILLS.map(({ name, importance, minLevel, jobLine, resume }) => ({
    id: name,
    anyOf: [{ skillId: name, name }],
    importance,
    minLevel,
    evidence: [buildQuote(jobLine, name)],
    claims: resume ? [buildClaim(resume, name)] : [],
  }));
  const levels = Object.fromEntries(SKILLS.map(({ name, resume }) => [name, resume?.level]));
  return {
    title: "Clinic Manager",
    employer: "Example Health",
    ...analyseGap({ requirements, levels }),
  };
}

function buildProgress() {
  const metrics = measureLedger(
    LEDGER.map((event) => ({ ...event, xp: XP_BY_EVENT_TYPE[event.type] ?? 0 })),
  );
  return { streak: metrics.streak, xp: metrics.xp, badgeCount: listEarnedCodes(metrics).length };
}

export const EXAMPLE_ANALYSIS = buildAnalysis();
export const EXAMPLE_PROGRESS = buildProgress();

/** Returns `computePathTotals` for the example's path at `schedule`, `{ pace, intensity }`. */
export function computeExamplePath(schedule) {
  const projectStep = {
    kind: "project",
    title: "Plan and run a small project at work",
    hours: EXAMPLE_ANALYSIS.totalHours - sumHours(COURSE_STEPS),
    course: null,
  };
  return computePathTotals({ steps: [...COURSE_STEPS, projectStep], ...schedule });
}

export function buildExampleConversation() {
  const { name, estHours, readinessIfClosed } = EXAMPLE_ANALYSIS.items.find(isGap);
  const { estWeeks } = computeExamplePath(DEFAULT_SCHEDULE);
  return [
    {
      question: "I lead a front desk team. Could I manage a clinic?",
      reply: [
        `You're **${EXAMPLE_ANALYSIS.readiness}% ready** today.`,
        `Start with **${name.toLowerCase()}**: about ${estHours} hours takes you to ${readinessIfClosed}%.`,
      ].join("\n\n"),
    },
    {
      question: "And to close every gap?",
      reply: `About **${estWeeks} weeks**, at ${DEFAULT_SCHEDULE.pace} hours a week.`,
    },
  ];
}
