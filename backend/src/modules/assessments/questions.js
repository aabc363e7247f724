import { randomInt } from "node:crypto";
import { requireLanguageModel } from "../../services/languageModel.js";
import { questionsPrompt } from "./assessments.prompts.js";

function shuffleOptions(options) {
  const shuffledOptions = [];
  for (const option of options) {
    shuffledOptions.splice(randomInt(shuffledOptions.length + 1), 0, option);
  }
  return shuffledOptions;
}

/** Resolves to a test's `{ prompt, options, answerIdx }` list, or rejects with a ModelError. */
export async function generateQuestions(context, skill) {
  const reply = await requireLanguageModel(context).generateReply(questionsPrompt, skill);
  return reply.questions.map(({ question, correctAnswer, wrongAnswers }) => {
    const options = shuffleOptions([correctAnswer, ...wrongAnswers]);
    return { prompt: question, options, answerIdx: options.indexOf(correctAnswer) };
  });
}
