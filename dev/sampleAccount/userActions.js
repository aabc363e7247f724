// What a user does in the app, as service calls. `context` comes from `createSeedingContext`.
import { randomUUID } from "node:crypto";
import { newCertificationSchema } from "@stepwell/rules/schemas/certifications.js";
import { addMonths } from "date-fns/addMonths";
import { formatLocalDate } from "../../backend/src/localDates.js";
import * as analyses from "../../backend/src/modules/analyses/analyses.service.js";
import * as assessments from "../../backend/src/modules/assessments/assessments.service.js";
import * as certifications from "../../backend/src/modules/certifications/certifications.service.js";
import * as goals from "../../backend/src/modules/goals/goals.service.js";
import * as trajectories from "../../backend/src/modules/goals/trajectories.service.js";
import * as pathEdits from "../../backend/src/modules/paths/pathEdits.service.js";
import * as plans from "../../backend/src/modules/plans/plans.service.js";
import * as progress from "../../backend/src/modules/progress/progress.service.js";
import * as resumes from "../../backend/src/modules/resumes/resumes.service.js";
import * as targetJobs from "../../backend/src/modules/targetJobs/targetJobs.service.js";
import * as users from "../../backend/src/modules/users/users.service.js";
import { buildAnswers } from "../languageModel/answers.js";

export async function createPremiumUser(context, email) {
  const user = await users.findOrCreateUser(context, { email });
  await plans.setPlan(context, user.id, { plan: "premium" });
  return { ...user, plan: "premium" };
}

/** Uploads `text` as a resume, saves its skills as read, and returns its id. */
export async function saveResume(context, user, { fileName, text }) {
  const { id } = await resumes.createResume(context, user, {
    fileName,
    content: Buffer.from(text),
  });
  await resumes.saveSkills(context, user.id, id);
  return id;
}

export async function analysePosting(context, user, { resumeId, text }) {
  const job = await targetJobs.createJob(context, user.id, { text });
  return analyses.createAnalysis(context, user, { resumeId, targetJobId: job.id });
}

export function completeStep(context, user, path, stepIndex) {
  return pathEdits.setStepDone(context, user.id, {
    pathId: path.id,
    stepId: path.steps[stepIndex].id,
    done: true,
    localDate: formatLocalDate(context.clock.now()),
  });
}

/** Takes a test, answering the first `correctCount` questions correctly and the rest wrongly. */
export async function completeAssessment(context, user, { skillId, correctCount }) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const assessment = await assessments.startAssessment(context, user.id, { skillId, timeZone });
  const answers = buildAnswers(assessment, correctCount);
  return assessments.submitAssessment(context, user.id, assessment.id, answers);
}

export function addCertification(context, user, fields) {
  const certification = newCertificationSchema.parse({
    id: randomUUID(),
    issuedOn: formatLocalDate(context.clock.now()),
    ...fields,
  });
  return certifications.createCertification(context, user.id, certification);
}

/** Adds a goal that is due in `monthCount` months, and returns it with its trajectories. */
export async function addGoal(context, user, { monthCount, ...fields }) {
  const targetDate = formatLocalDate(addMonths(context.clock.now(), monthCount));
  const goal = await goals.createGoal(context, user.id, { notes: "", targetDate, ...fields });
  return trajectories.predictTrajectories(context, user.id, goal.id);
}

export async function markBadgesSeen(context, user) {
  const { newBadgeCodes } = await progress.getTotals(context, user.id);
  await progress.markAchievementsSeen(context, user.id, newBadgeCodes);
}
