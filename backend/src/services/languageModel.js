import axios from "axios";
import { z } from "zod";
import { ModelError } from "./modelError.js";

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;
// English prose averages four characters a token; resumes and JSON are denser.
const CHARACTERS_PER_TOKEN = 3;
// llama.cpp says "context size"; vLLM and Ollama say "context length".
const CONTEXT_ERROR_PATTERN = /context[ _](size|length|window)/i;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      }),
    )
    .min(1),
});

/** Returns the context's language model, or throws when none was handed in. */
export function requireLanguageModel(context) {
  if (!context.languageModel) throw new ModelError("unavailable");
  return context.languageModel;
}

/** The messages of a prompt that passes its whole `input` as JSON data. */
export function buildJsonMessages(instructions, input) {
  return [
    { role: "system", content: instructions },
    { role: "user", content: JSON.stringify(input) },
  ];
}

/**
 * Returns how many more characters fit in the model's context beside the messages for `input` and
 * the reply. The result is negative when they don't fit.
 */
export function countSpareCharacters({ contextTokens }, prompt, input) {
  const messages = prompt.buildMessages(input);
  const characterCount = messages.reduce((sum, message) => sum + message.content.length, 0);
  return (contextTokens - prompt.maxReplyTokens) * CHARACTERS_PER_TOKEN - characterCount;
}

function classifyRequestError(error) {
  if (axios.isCancel(error)) return "timeout";
  const responseText = JSON.stringify(error.response?.data ?? "");
  return CONTEXT_ERROR_PATTERN.test(responseText) ? "context_exceeded" : "unreachable";
}

function parseCompletion(body, replySchema) {
  const completion = completionSchema.safeParse(body);
  if (!completion.success) throw new ModelError("malformed", { cause: completion.error });

  const [{ finish_reason: finishReason, message }] = completion.data.choices;
  if (message.refusal || finishReason === "content_filter") throw new ModelError("refused");
  if (finishReason === "length") throw new ModelError("truncated");
  try {
    // A server can ignore `response_format` and still answer 200.
    return replySchema.parse(JSON.parse(message.content));
  } catch (error) {
    throw new ModelError("malformed", { cause: error });
  }
}

/**
 * Creates the client for a chat-completions server. `generateReply(prompt, input)` resolves to a
 * reply that matches the prompt's schema, or rejects with a ModelError.
 *
 * A prompt is `{ name, maxReplyTokens, temperature?, buildMessages(input), buildSchema(input) }`.
 */
export function createLanguageModel(settings, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const contextTokens = settings.MODEL_CONTEXT_TOKENS;
  const client = axios.create({
    baseURL: settings.MODEL_URL,
    maxContentLength: MAX_RESPONSE_BYTES,
    proxy: false,
  });

  async function generateReply(prompt, input) {
    // Some servers drop the start of an oversized prompt instead of refusing it.
    if (countSpareCharacters({ contextTokens }, prompt, input) < 0) {
      throw new ModelError("context_exceeded");
    }
    const replySchema = prompt.buildSchema(input);
    const request = {
      model: settings.MODEL_NAME,
      messages: prompt.buildMessages(input),
      max_tokens: prompt.maxReplyTokens,
      temperature: prompt.temperature ?? 0,
      response_format: {
        type: "json_schema",
        json_schema: { name: prompt.name, strict: true, schema: z.toJSONSchema(replySchema) },
      },
    };
    const response = await client
      .post("/chat/completions", request, { signal: AbortSignal.timeout(timeoutMs) })
      .catch((error) => {
        throw new ModelError(classifyRequestError(error), { cause: error });
      });
    return parseCompletion(response.data, replySchema);
  }

  return { contextTokens, generateReply };
}
