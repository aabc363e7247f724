import { replaceAnswer, TIME_LIMIT_MINUTES } from "@stepwell/rules/assessments.js";
import { LEVELS } from "@stepwell/rules/levels.js";
import { addMinutes } from "date-fns/addMinutes";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import * as inventory from "../inventory/inventory.service.js";
import { readSkillName } from "../skills/ownSkills.service.js";
import * as skills from "../skills/skills.service.js";
import * as model from "./assessments.model.js";
import { gradeAssessment, isOverdue } from "./grading.service.js";
import { generateQuestions } from "./questions.js";

const NO_RESULT = { score: null, previousLevel: null };

function isRunning({ status }) {
  return status === "in_progress";
}

function summarizeAssessment({ encryption }, assessment) {
  const { id, skillId, status, startedAt, endsAt, finishedAt } = assessment;
  const skillName = readSkillName(encryption, assessment);
  const result = encryption.decryptJson(assessment.resultEncrypted) ?? NO_RESULT;
  return { id, skillId, skillName, status, startedAt, endsAt, finishedAt, ...result };
}

/** The answer key is left out while the test runs. */
function describeAssessment(context, assessment) {
  const { encryption, clock } = context;
  const questions = encryption.decryptJson(assessment.questionsEncrypted);
  const description = {
    ...summarizeAssessment(context, assessment),
    answers: encryption.decryptJson(assessment.answersEncrypted),
  };
  if (!isRunning(assessment)) return { ...description, questions, remainingMs: 0 };
  return {
    ...description,
    questions: questions.map(({ prompt, options }) => ({ prompt, options })),
    remainingMs: Math.max(0, assessment.endsAt - clock.now()),
  };
}

/** Lists tests after grading the overdue ones that the scheduled job has not reached yet. */
async function loadAssessments(context, conditions) {
  const { database, clock } = context;
  const assessments = await model.listAssessments(database, conditions);
  const overdueAssessments = assessments.filter((assessment) => isOverdue(assessment, clock.now()));
  if (overdueAssessments.length === 0) return assessments;

  for (const { id } of overdueAssessments) await gradeAssessment(context, conditions.userId, id);
  return model.listAssessments(database, conditions);
}

export async function listAssessments(context, userId) {
  const assessments = await loadAssessments(context, { userId });
  return assessments.map((assessment) => summarizeAssessment(context, assessment));
}

/**
 * Returns `{ skill, items, currentId }`. `currentId` is the skill's newest test while it is running
 * or the user has not seen its result, and otherwise null.
 */
export async function getSkillOverview(context, userId, skillId) {
  const [[skill], assessments] = await Promise.all([
    skills.requireSkills(context, userId, [skillId]),
    loadAssessments(context, { userId, skillId }),
  ]);
  const levels = await inventory.getLevels(context, userId, [skillId]);
  const [newest] = assessments;
  return {
    skill: { ...skill, level: levels[skillId] ?? LEVELS.none },
    items: assessments.map((assessment) => summarizeAssessment(context, assessment)),
    currentId: newest && !newest.isResultSeen ? newest.id : null,
  };
}

export async function getAssessment(context, userId, id) {
  const { database, clock } = context;
  const assessment = requireRecord(await model.findAssessment(database, userId, id), "test");
  if (isOverdue(assessment, clock.now())) return submitAssessment(context, userId, id);

  if (!isRunning(assessment) && !assessment.isResultSeen) {
    await model.updateAssessment(database, id, { isResultSeen: true });
  }
  return describeAssessment(context, assessment);
}

/** Starts a test of a skill, or returns the one that is running. */
export async function startAssessment(context, userId, { skillId, timeZone }) {
  const { database, encryption, clock } = context;
  const [skill] = await skills.requireSkills(context, userId, [skillId]);
  const runningAssessment = (await loadAssessments(context, { userId, skillId })).find(isRunning);
  if (runningAssessment) return getAssessment(context, userId, runningAssessment.id);

  const questions = await generateQuestions(context, skill);
  const startedAt = clock.now();
  const id = await model.insertUnlessRunning(database, {
    userId,
    skillId,
    timeZone,
    questionsEncrypted: encryption.encryptJson(questions),
    answersEncrypted: encryption.encryptJson(questions.map(() => null)),
    startedAt,
    endsAt: addMinutes(startedAt, TIME_LIMIT_MINUTES),
  });
  return getAssessment(context, userId, id);
}

/** @param answer `{ questionIndex, optionIndex }` */
export function saveAnswer(context, userId, id, answer) {
  return runInTransaction(context, async ({ database, encryption, clock }) => {
    const assessment = requireRecord(await model.lockAssessment(database, userId, id), "test");
    const answers = encryption.decryptJson(assessment.answersEncrypted);
    // A replayed answer succeeds even after the test has ended.
    if (answers[answer.questionIndex] === answer.optionIndex) return;
    if (!isRunning(assessment) || isOverdue(assessment, clock.now())) {
      throw new ApiError(409, "assessment_ended", "The test had already ended.");
    }
    const answersEncrypted = encryption.encryptJson(replaceAnswer(answers, answer));
    await model.updateAssessment(database, id, { answersEncrypted });
  });
}

export async function submitAssessment(context, userId, id, finalAnswers) {
  await gradeAssessment(context, userId, id, finalAnswers);
  return getAssessment(context, userId, id);
}

export async function deleteAssessment({ database }, userId, id) {
  requireRecord(await model.deleteAssessment(database, userId, id), "test");
}
