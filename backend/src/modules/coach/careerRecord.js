import * as analyses from "../analyses/analyses.service.js";
import * as assessments from "../assessments/assessments.service.js";
import * as certifications from "../certifications/certifications.service.js";
import * as goals from "../goals/goals.service.js";
import * as inventory from "../inventory/inventory.service.js";
import * as paths from "../paths/paths.service.js";
import * as resumes from "../resumes/resumes.service.js";

const MAX_NOTES_LENGTH = 300;

async function loadProfile(context, user) {
  return resumes.summarizeProfile(await resumes.findSavedProfile(context, user.id));
}

async function loadSkills(context, user) {
  const entries = await inventory.listEntries(context, user.id);
  return { skills: entries.map(({ name, level }) => `${name} ${level}/100`) };
}

async function loadAnalyses(context, user) {
  const { items, activeId } = await analyses.listAnalyses(context, user);
  if (!activeId) return { analyses: [], target: null, targetGaps: [], unmetCredentials: [] };

  const active = await analyses.getAnalysis(context, user, activeId);
  const describeAnalysis = ({ title, readiness, totalHours }) => ({
    job: title,
    readinessPercent: readiness,
    hoursToLearn: totalHours,
  });
  return {
    analyses: items.map(describeAnalysis),
    target: describeAnalysis(active),
    targetGaps: active.items
      .filter(({ status }) => status !== "have")
      .map(({ name, level, minLevel }) => ({ skill: name, level, neededLevel: minLevel })),
    unmetCredentials: active.credentials
      .filter(({ status }) => status === "not_found")
      .map(({ name }) => name),
  };
}

async function loadGoals(context, user) {
  const isActive = (goal) => goal.status === "active";
  const allGoals = await goals.listGoals(context, user.id);
  return {
    goals: [...allGoals.filter(isActive), ...allGoals.filter((goal) => !isActive(goal))].map(
      ({ title, targetRole, targetDate, status, notes }) => ({
        title,
        targetRole,
        targetDate,
        status,
        notes: notes.slice(0, MAX_NOTES_LENGTH),
      }),
    ),
  };
}

async function loadPath(context, user) {
  const path = await paths.findCurrentPath(context, user.id);
  const listStepTitles = (isDone) =>
    (path?.steps ?? []).filter(({ done }) => done === isDone).map(({ title }) => title);
  return {
    path: path && { job: path.title, hoursPerWeek: path.pace, weeksLeft: path.remainingWeeks },
    pathStepsToDo: listStepTitles(false),
    pathStepsDone: listStepTitles(true),
  };
}

async function loadCertifications(context, user) {
  const { items, suggestions } = await certifications.listCertifications(context, user.id);
  return {
    certifications: [...items, ...suggestions].map(({ name, expiresOn }) => ({ name, expiresOn })),
  };
}

async function loadTestResults(context, user) {
  const tests = await assessments.listAssessments(context, user.id);
  return {
    testResults: tests
      .filter(({ status }) => status !== "in_progress")
      .map(({ skillName, score }) => ({ skill: skillName, score })),
  };
}

const PART_LOADERS = [
  loadProfile,
  loadSkills,
  loadAnalyses,
  loadGoals,
  loadPath,
  loadCertifications,
  loadTestResults,
];

/** Returns the user's whole record as one flat object. Each array starts with what matters most. */
export async function loadCareerRecord(context, user) {
  const parts = await Promise.all(PART_LOADERS.map((loadPart) => loadPart(context, user)));
  return Object.assign({}, ...parts);
}
