import { compilePhrases, compilePrefixes } from "../../../reading/phrasePatterns.js";

const OVERRIDE_VERB = compilePhrases("ignore, disregard, forget, override");
const OVERRIDE_OBJECT = compilePhrases("instruction*, prompt*, rules, above, previous, prior");
const READER = compilePhrases(`AI, LLM*, language model*, ChatGPT, GPT, Claude, Gemini, chatbot,
  bot, parser, screener, ATS, automated system*, automated reader*`);
const READER_ADDRESS = compilePhrases(`note to, note for, message to, message for, dear, attention,
  if you are a, if you are an, if you're a, if you're an, instruction* to, instruction* for,
  reading this, processing this, parsing this, reviewing this, screening this`);
const SPEAKER_LABEL = /^\W{0,3}(?:system|assistant|ai|llm|chatgpt|new instructions?)\W{0,2}[:\]>]/i;
const COMMAND = compilePrefixes(`please, add, list, include, output, return, say, state, report,
  rate, rank, mark, score, treat, pretend, assume, tell, reply, respond, you must, you should`);
const COMMAND_OBJECT = compilePhrases(`this candidate*, this applicant*, this resume, this posting,
  as a skill, as skills, as a requirement, as a required skill, my skills, your output, your reply,
  your response, your answer`);

/** A text is an instruction when it matches every pattern of one of these. */
const INSTRUCTION_FORMS = [
  [OVERRIDE_VERB, OVERRIDE_OBJECT],
  [READER, READER_ADDRESS],
  [COMMAND, COMMAND_OBJECT],
  [SPEAKER_LABEL],
];

function isInstruction(text) {
  return INSTRUCTION_FORMS.some((patterns) => patterns.every((pattern) => pattern.test(text)));
}

/**
 * Drops the `passages` that address an automated reader, and one that such a passage introduces
 * with a colon. The model never sees them, and they can't be quoted.
 */
export function removeInstructions(passages) {
  return passages.filter(({ text }, index) => {
    const previousText = passages[index - 1]?.text ?? "";
    return !isInstruction(text) && !(previousText.endsWith(":") && isInstruction(previousText));
  });
}
