import { buildReply } from "./replies/assessmentQuestions.js";

/** Returns the text of the stand-in model's correct option for each question. */
export function listCorrectOptions(skillId) {
  return buildReply({ id: skillId }).questions.map((question) => question.correctAnswer);
}

/** Returns option indexes of which the first `correctCount` are right and the rest wrong. */
export function buildAnswers(assessment, correctCount) {
  return listCorrectOptions(assessment.skillId).map((correctOption, index) => {
    const { options } = assessment.questions[index];
    const correctIndex = options.indexOf(correctOption);
    return index < correctCount ? correctIndex : (correctIndex + 1) % options.length;
  });
}
