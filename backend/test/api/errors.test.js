import { expect, test } from "vitest";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { api } = await backend.signIn();

test.each([
  ["an unknown route", 404, () => api.get("/nowhere")],
  ["a malformed id", 404, () => api.get("/resumes/not-a-uuid")],
  ["a malformed escape in the path", 400, () => api.get("/resumes/%E0%A4%A")],
  ["malformed JSON", 400, () => api.post("/target-jobs").type("json").send("{")],
  ["a missing body", 400, () => api.post("/analysis")],
  ["an upload without a file", 400, () => api.post("/resumes")],
  ["an oversized body", 413, () => api.post("/target-jobs").send({ text: "a".repeat(600_000) })],
])("%s answers %i in the common error shape", async (_description, status, sendRequest) => {
  expect(await sendRequest()).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.any(String) },
  });
});

test("a NUL character in text is dropped", async () => {
  const { body } = await api.patch("/me").send({ displayName: "Al\0ex" });

  expect(body.displayName).toBe("Alex");
});
