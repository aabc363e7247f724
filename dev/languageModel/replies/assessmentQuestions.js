import fs from "node:fs";
import { QUESTION_COUNT } from "@stepwell/rules/assessments.js";

// One file for each skill id. A line is: question | correct answer | three wrong answers.
const QUESTIONS_DIRECTORY = new URL("../questions/", import.meta.url);

function parseQuestion(line) {
  const [question, correctAnswer, ...wrongAnswers] = line.split(" | ");
  return { question, correctAnswer, wrongAnswers };
}

function buildSampleQuestions(skillName) {
  return Array.from({ length: QUESTION_COUNT }, (_value, index) => ({
    question: `Sample question ${index + 1}. No AI service is connected, so this is not a real question about ${skillName}. Which option scores?`,
    correctAnswer: "The right answer",
    wrongAnswers: ["A wrong answer", "Another wrong answer", "Also a wrong answer"],
  }));
}

export function buildReply(skill) {
  const fileUrl = new URL(`${skill.id}.txt`, QUESTIONS_DIRECTORY);
  if (!fs.existsSync(fileUrl)) return { questions: buildSampleQuestions(skill.name) };
  return { questions: fs.readFileSync(fileUrl, "utf8").trim().split("\n").map(parseQuestion) };
}
