const USER_MESSAGES = {
  unavailable: "This feature is unavailable: no AI service is connected.",
  unreachable: "The AI service isn't answering. Please try again.",
  timeout: "The AI service took too long. Please try again.",
  refused: "The AI service declined to answer. Please try again.",
  truncated: "The AI service's answer was cut off. Please try again.",
  malformed: "The AI service gave an answer we couldn't use. Please try again.",
  context_exceeded: "That's too much text for the AI service to read.",
};

/** A failed language model call. `reason` is a key of `USER_MESSAGES`. */
export class ModelError extends Error {
  constructor(reason, options) {
    super(USER_MESSAGES[reason], options);
    this.name = "ModelError";
    this.code = `model_${reason}`;
  }
}
