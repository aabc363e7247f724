import { describeScore, scoreAnswers } from "@stepwell/rules/assessments.js";
import { runInTransaction } from "../../config/database.js";
import { formatLocalDate } from "../../localDates.js";
import * as earnedClaims from "../inventory/earnedClaims.service.js";
import * as progress from "../progress/progress.service.js";
import * as model from "./assessments.model.js";

export function isOverdue({ status, endsAt }, now) {
  return status === "in_progress" && endsAt <= now;
}

/**
 * Grades a running test, and does nothing to any other. An overdue test counts as of its deadline.
 *
 * @param finalAnswers option indexes that replace the saved ones, unless the test is overdue
 */
export function gradeAssessment(context, userId, id, finalAnswers = []) {
  return runInTransaction(context, async (transaction) => {
    const { database, encryption, clock } = transaction;
    const assessment = await model.lockAssessment(database, userId, id);
    if (assessment?.status !== "in_progress") return;

    const now = clock.now();
    const isExpired = isOverdue(assessment, now);
    const finishedAt = isExpired ? assessment.endsAt : now;
    const savedAnswers = encryption.decryptJson(assessment.answersEncrypted);
    const answers = isExpired
      ? savedAnswers
      : savedAnswers.map((savedAnswer, index) => finalAnswers[index] ?? savedAnswer);
    const score = scoreAnswers(encryption.decryptJson(assessment.questionsEncrypted), answers);

    const previousLevel = await earnedClaims.addAssessmentClaim(transaction, {
      userId,
      assessmentId: id,
      skillId: assessment.skillId,
      level: score,
      reason: describeScore(score),
      claimedAt: finishedAt,
    });
    await model.updateAssessment(database, id, {
      status: isExpired ? "expired" : "completed",
      answersEncrypted: encryption.encryptJson(answers),
      resultEncrypted: encryption.encryptJson({ score, previousLevel }),
      finishedAt,
    });
    await progress.recordEvent(transaction, userId, {
      type: "assessment",
      key: id,
      value: score,
      localDate: formatLocalDate(finishedAt, assessment.timeZone),
    });
  });
}

/** The job handler. A test that fails to grade is left for the next run, and blocks no other. */
export async function gradeAbandonedAssessments(context) {
  const { database, clock, logger } = context;
  for (const { id, userId } of await model.listOverdueAssessments(database, clock.now())) {
    await gradeAssessment(context, userId, id).catch((error) =>
      logger.error({ err: error, assessmentId: id }, "could not grade the assessment"),
    );
  }
}
