import { expect, test } from "vitest";
import { removeUngroundedSentences } from "../../../src/modules/coach/replyGrounding.js";

test.each([
  "It pays $95,000.",
  "It pays 95,000 dollars.",
  "It pays about 95k.",
  "It pays 95,000 a year.",
  "Try [this](https://example.com/sql).",
])("removes the sentence %s", (sentence) => {
  const reply = removeUngroundedSentences(`1. Learn SQL. ${sentence} Then apply.`, {});

  expect(reply.split("\n")[0]).toBe("1. Learn SQL. Then apply.");
});

test("keeps an amount that the user gave", () => {
  const reply = "You can ask for more than $70,000.";

  expect(removeUngroundedSentences(reply, { message: "Is $70,000 fair?" })).toBe(reply);
});

test("keeps a mention of a 401k", () => {
  const reply = "Ask about the 401k.";

  expect(removeUngroundedSentences(reply, {})).toBe(reply);
});
