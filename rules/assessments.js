export const QUESTION_COUNT = 10;
export const OPTION_COUNT = 4;
export const TIME_LIMIT_MINUTES = 15;
export const POINTS_PER_QUESTION = 10;

/** @param answers the chosen option's index for each question, or null where there is none */
export function scoreAnswers(questions, answers) {
  const correctQuestions = questions.filter(({ answerIdx }, index) => answers[index] === answerIdx);
  return correctQuestions.length * POINTS_PER_QUESTION;
}

export function describeScore(score) {
  return `${score / POINTS_PER_QUESTION} of ${QUESTION_COUNT} correct`;
}

export function replaceAnswer(answers, { questionIndex, optionIndex }) {
  return answers.map((answer, index) => (index === questionIndex ? optionIndex : answer));
}
