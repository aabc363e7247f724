import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { anonymousApi, clock } = backend;

const postCodeRequest = (email) => anonymousApi.post("/auth/code").send({ email });
const postCode = (email, code) => anonymousApi.post("/auth/verify").send({ email, code });
const repeatInParallel = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, sendRequest));

async function requestCode(email = `${randomUUID()}@example.com`) {
  await postCodeRequest(email).expect(200);
  const code = backend.readSignInCode(email);
  return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
}

test("the mailed code starts a session", async () => {
  const { email, code } = await requestCode();
  const { body } = await postCode(email, code).expect(200);

  const response = await anonymousApi.get("/me").auth(body.token, { type: "bearer" });

  expect(response.body).toMatchObject({ email, plan: "free", xp: 0 });
});

test("an address ignores case and surrounding spaces", async () => {
  const { code } = await requestCode("  Mixed.Case@Example.com ");

  const { body } = await postCode("MIXED.case@example.COM", code);

  expect(body.user.email).toBe("mixed.case@example.com");
});

test("the code is stored as a bcrypt hash", async () => {
  const { email } = await requestCode();

  const row = await backend.context.database("signInCodes").where({ address: email }).first();

  expect(row.codeHash).toMatch(/^\$2[aby]\$/);
});

test("a wrong code reports the attempts left", async () => {
  const { email, wrongCode } = await requestCode();

  const { body } = await postCode(email, wrongCode).expect(400);

  expect(body).toEqual({
    code: "wrong_code",
    message: "That code didn't match. 4 attempts left.",
    attemptsLeft: 4,
  });
});

test("a code works once, also when sent in parallel", async () => {
  const { email, code } = await requestCode();

  const responses = await repeatInParallel(3, () => postCode(email, code));

  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

test("a code expires after ten minutes", async () => {
  const { email, code } = await requestCode();
  clock.advanceBy({ minutes: 10 });

  const { body } = await postCode(email, code).expect(400);

  expect(body.code).toBe("code_expired");
});

test("only five of many parallel guesses are compared", async () => {
  const { email, wrongCode } = await requestCode();

  const responses = await repeatInParallel(20, () => postCode(email, wrongCode));

  expect(responses.filter(({ body }) => body.code === "wrong_code")).toHaveLength(5);
});

test("the right code is refused after five wrong ones", async () => {
  const { email, code, wrongCode } = await requestCode();
  await repeatInParallel(5, () => postCode(email, wrongCode));

  const { body } = await postCode(email, code).expect(429);

  expect(body.attemptsLeft).toBe(0);
});

test("a new code brings no new attempts", async () => {
  const first = await requestCode();
  await postCode(first.email, first.wrongCode);
  const second = await requestCode(first.email);

  const { body } = await postCode(second.email, second.wrongCode);

  expect(body.attemptsLeft).toBe(3);
});

test("a locked address can sign in once its window has ended", async () => {
  const { email, wrongCode } = await requestCode();
  await repeatInParallel(5, () => postCode(email, wrongCode));
  clock.advanceBy({ minutes: 15 });

  const { code } = await requestCode(email);

  expect((await postCode(email, code)).status).toBe(200);
});

test("an address gets five mails from many parallel requests", async () => {
  await repeatInParallel(8, () => postCodeRequest("busy@example.com"));

  expect(backend.inbox.listMessages("busy@example.com")).toHaveLength(5);
});

test("a failed delivery doesn't count as a send", async () => {
  const sendMail = vi
    .spyOn(backend.context.mail, "sendMail")
    .mockRejectedValue(new Error("ECONNREFUSED"));
  await repeatInParallel(5, () => postCodeRequest("outage@example.com").expect(503));
  sendMail.mockRestore();

  expect((await postCodeRequest("outage@example.com")).status).toBe(200);
});

test("signing out ends the session on the server", async () => {
  const { api } = await backend.signIn();

  await api.post("/auth/sign-out").expect(204);

  expect((await api.get("/me")).status).toBe(401);
});
