import { expect, test } from "vitest";
import { expectAccessible, startJourney } from "./support/journey.js";
import { waitForTab } from "./support/signInSteps.js";

const { backend, openPage } = await startJourney();

async function openIssuer(providerName) {
  const page = await openPage({ path: "/sign-in" });
  const popupEvent = page.waitForEvent("popup");
  await page.getByRole("button", { name: `Continue with ${providerName}` }).click();
  return { page, issuerPage: await popupEvent };
}

test.each(["Google", "Apple"])("%s signs in to the account of the same address", async (name) => {
  const { user } = await backend.signIn();
  const { page, issuerPage } = await openIssuer(name);

  await issuerPage.getByLabel("E-mail").fill(user.email);
  await issuerPage.getByRole("button", { name: "Continue" }).click();
  await waitForTab(page, "Home");

  await page.goto("/settings");
  expect(await page.getByText(/@example\.com/).textContent()).toBe(user.email);
});

test("an unverified address is pointed to sign-in by code", async () => {
  const { page, issuerPage } = await openIssuer("Google");

  await issuerPage.getByLabel("The address is verified").uncheck();
  await issuerPage.getByRole("button", { name: "Continue" }).click();

  await page.getByText("Sign in with a code instead").waitFor();
  await expectAccessible(page);
});
