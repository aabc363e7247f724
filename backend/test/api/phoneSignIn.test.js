import { expect, test, vi } from "vitest";
import { setUpBackend } from "../support/testBackend.js";

const sendSms = vi.fn();
const { anonymousApi, context } = await setUpBackend({ services: { sms: { sendSms } } });

const postCodeRequest = (address) => anonymousApi.post("/auth/code").send(address);

test("a texted code signs in, however the number is spaced", async () => {
  await postCodeRequest({ phone: "+1 (202) 555-0123" }).expect(200);
  const [code] = sendSms.mock.lastCall[0].text.match(/\d{6}/);

  const { body } = await anonymousApi.post("/auth/verify").send({ phone: "+1.202.555.0123", code });

  expect(body.user).toMatchObject({ phone: "+12025550123", email: null });
});

test.each([
  ["a number without a country code", { phone: "202 555 0123" }, /country code/],
  ["both addresses", { phone: "+12025550123", email: "sam@example.com" }, /either/],
  ["no address", {}, /either/],
])("%s is refused", async (_description, address, expectedMessage) => {
  const { body } = await postCodeRequest(address).expect(400);

  expect(body.message).toMatch(expectedMessage);
});

test("without an SMS sender a phone number is refused", async () => {
  vi.spyOn(context, "sms", "get").mockReturnValueOnce(null);

  const { body } = await postCodeRequest({ phone: "+12025550124" }).expect(400);

  expect(body.code).toBe("sms_unavailable");
});
