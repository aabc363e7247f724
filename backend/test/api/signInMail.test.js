import { expect, test } from "vitest";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();

await backend.anonymousApi.post("/auth/code").send({ email: "mail@example.com" });
const [{ text, html, code }] = backend.inbox.listMessages("mail@example.com");

test("the code is the only run of six digits in the text part", () => {
  expect(text.match(/\d{6,}/g)).toEqual([code]);
});

test("the HTML part shows the same code", () => {
  expect(html).toContain(`>${code}<`);
});

test("the logo arrives inside the message, which links to nothing", () => {
  // mailparser replaces a cid: address with the attachment's data.
  expect(html).toContain('<img src="data:image/png;base64,');
  expect(html).not.toMatch(/https?:/);
});
