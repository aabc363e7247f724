const CONTEXT_TOKENS = 8192;

/**
 * A language model that answers the prompt named NAME with `buildReply(input)` from
 * replies/NAME.js. The reply must pass the prompt's schema, like a real one.
 */
export function createStandInModel() {
  async function generateReply(prompt, input) {
    const { buildReply } = await import(`./replies/${prompt.name}.js`);
    return prompt.buildSchema(input).parse(buildReply(input));
  }
  return { contextTokens: CONTEXT_TOKENS, generateReply };
}
