import { expect, test } from "vitest";
import { expectAccessible, startJourney } from "./support/journey.js";
import { enterCode, requestCode, signInByCode, waitForTab } from "./support/signInSteps.js";

const { backend, openPage, blockBackend } = await startJourney();

const openSignIn = () => openPage({ path: "/sign-in" });

test("a new user signs in with the code that was e-mailed", async () => {
  const page = await openSignIn();
  await page.getByRole("heading", { name: "Welcome to Stepwell" }).waitFor();
  await expectAccessible(page);

  await requestCode(page, " New.User@Example.com ");
  await page.getByText("code to new.user@example.com").waitFor();
  await expectAccessible(page);

  await enterCode(page, backend.readSignInCode("new.user@example.com"));
  await waitForTab(page, "Home");
  await expectAccessible(page);
});

test("a wrong code shows the attempts left and empties the field", async () => {
  const page = await openSignIn();
  await requestCode(page, "typo@example.com");
  await page.getByRole("heading", { name: "Check your e-mail" }).waitFor();

  await enterCode(
    page,
    backend.readSignInCode("typo@example.com") === "000000" ? "111111" : "000000",
  );

  await page.getByText("That code didn't match. 4 attempts left.").waitFor();
  expect(await page.getByLabel("6-digit code").inputValue()).toBe("");
});

test("an unreachable backend offers a retry that keeps the address", async () => {
  const page = await openSignIn();
  const restoreBackend = await blockBackend(page);
  await requestCode(page, "retry@example.com");
  await page.getByText("Couldn't reach Stepwell").waitFor();

  await restoreBackend();
  await page.getByRole("button", { name: "Try again" }).click();

  await page.getByRole("heading", { name: "Check your e-mail" }).waitFor();
  expect(backend.readSignInCode("retry@example.com")).toMatch(/^\d{6}$/);
});

test("back works on a screen that was opened by its address", async () => {
  const page = await openPage({ path: "/sign-in/code/link@example.com" });
  await page.getByRole("button", { name: "Back" }).click();
  await expect.poll(() => page.url()).not.toContain("/code/");
});

test("reopening with the backend down keeps the session and the screen", async () => {
  const page = await openSignIn();
  await signInByCode(page, backend, "reopen@example.com");
  await page.getByRole("tab", { name: "Gaps" }).click();
  await page.waitForURL(/\/gaps/);

  await blockBackend(page);
  await page.reload();

  await waitForTab(page, "Gaps");
  expect(page.url()).toContain("/gaps");
});

test("a session that the server refuses returns to sign-in", async () => {
  const page = await openPage({ storage: { "stepwell.token": "expired" } });
  await page.getByRole("heading", { name: "Welcome to Stepwell" }).waitFor();
  expect(await page.evaluate(() => localStorage.getItem("stepwell.token"))).toBeNull();
});
