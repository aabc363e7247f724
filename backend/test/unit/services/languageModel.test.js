import { json } from "node:stream/consumers";
import { expect, test } from "vitest";
import { z } from "zod";
import { createLanguageModel } from "../../../src/services/languageModel.js";
import { startHttpServer } from "../../support/httpServer.js";

const PROMPT = {
  name: "count",
  maxReplyTokens: 100,
  buildMessages: (text) => [{ role: "user", content: text }],
  buildSchema: () => z.object({ count: z.number() }),
};

const buildCompletion = (message, finishReason = "stop") => ({
  choices: [{ message, finish_reason: finishReason }],
});

/** Starts a server that answers with `body`, or never when `body` is omitted. */
async function setUpModel({ body, status = 200, timeoutMs }) {
  const requests = [];
  const origin = await startHttpServer(async (request, response) => {
    requests.push({ path: request.url, body: await json(request) });
    if (body) response.writeHead(status).end(JSON.stringify(body));
  });
  const settings = { MODEL_URL: `${origin}/v1`, MODEL_NAME: "test", MODEL_CONTEXT_TOKENS: 4096 };
  return { model: createLanguageModel(settings, { timeoutMs }), requests };
}

test("a valid reply is returned parsed", async () => {
  const { model } = await setUpModel({ body: buildCompletion({ content: '{"count":2}' }) });

  expect(await model.generateReply(PROMPT, "text")).toEqual({ count: 2 });
});

test("the request carries the reply's JSON schema", async () => {
  const { model, requests } = await setUpModel({
    body: buildCompletion({ content: '{"count":2}' }),
  });

  await model.generateReply(PROMPT, "text");

  expect(requests[0]).toMatchObject({
    path: "/v1/chat/completions",
    body: { response_format: { json_schema: { schema: { required: ["count"] } } } },
  });
});

test.each([
  ["a cut-off reply", { body: buildCompletion({ content: '{"cou' }, "length") }, "truncated"],
  ["prose", { body: buildCompletion({ content: "Two." }) }, "malformed"],
  ["JSON of another shape", { body: buildCompletion({ content: "[]" }) }, "malformed"],
  ["a body that is no completion", { body: { ok: true } }, "malformed"],
  ["a refusal", { body: buildCompletion({ refusal: "No." }) }, "refused"],
  ["a server error", { status: 500, body: {} }, "unreachable"],
  [
    "a context error",
    { status: 400, body: { error: "exceeds the context size" } },
    "context_exceeded",
  ],
  ["no response", { timeoutMs: 50 }, "timeout"],
])("%s is reported by its cause", async (_description, behaviour, reason) => {
  const { model } = await setUpModel(behaviour);

  await expect(model.generateReply(PROMPT, "text")).rejects.toMatchObject({
    code: `model_${reason}`,
  });
});

test("a prompt longer than the context is never sent", async () => {
  const { model, requests } = await setUpModel({ body: {} });

  await expect(model.generateReply(PROMPT, "word ".repeat(5000))).rejects.toMatchObject({
    code: "model_context_exceeded",
  });
  expect(requests).toEqual([]);
});
