import { expect, test } from "vitest";
import { createPredictedGoal, sendCoachMessages } from "../backend/test/support/career.js";
import { createAnalysis, createSavedResume } from "../backend/test/support/mainJob.js";
import { expectAccessible, startJourney } from "./support/journey.js";

const { backend, openPage } = await startJourney();

test("acceptance 5: a free user's sixth coach message opens the upgrade sheet", async () => {
  const { api, user } = await backend.signIn();
  await sendCoachMessages(api, 4);
  const page = await openPage({ email: user.email, path: "/coach" });
  async function sendMessage(text) {
    await page.getByRole("textbox", { name: "Message" }).fill(text);
    await page.getByRole("button", { name: "Send" }).click();
  }
  await page.getByText("1 left").waitFor();
  await sendMessage("My fifth question");
  await page.getByText("0 left").waitFor();
  await expectAccessible(page);

  await sendMessage("My sixth question");

  await page.getByText("You've used this month's 5 free coach messages").waitFor();
  expect((await api.get("/coach")).body.items).toHaveLength(10);
});

test("acceptance 10: a fourth trajectory cannot be selected", async () => {
  const { api, user } = await backend.signInPremium();
  await createSavedResume(api);
  await createPredictedGoal(api);
  const page = await openPage({ email: user.email, path: "/goals" });
  await page.getByRole("button", { name: "Add a goal" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Lead a team");
  await page.getByRole("textbox", { name: "Target role" }).fill("analytics man");
  await page.getByRole("button", { name: "Analytics Manager" }).click();
  await page
    .getByRole("textbox", { name: "Target date" })
    .fill(`1 June ${new Date().getFullYear() + 3}`);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save goal" }).click();
  await page.getByRole("button", { name: "Predict my routes" }).click();
  await page.getByText("Your date is within reach").waitFor();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Compare routes" }).click();

  const options = page.getByRole("checkbox");
  for (const index of [0, 3, 4]) await options.nth(index).click();

  expect(await options.nth(1).isDisabled()).toBe(true);
  await expectAccessible(page);
  await page.getByRole("button", { name: "See them side by side" }).click();
  await page.getByRole("img", { name: "At the median: 2.3 years" }).waitFor();
  await expectAccessible(page);
});

test("a new user finds a registered nurse's pay in California", async () => {
  const { user } = await backend.signInPremium();
  const page = await openPage({ email: user.email });

  await page.getByRole("button", { name: "Trends" }).click();
  await page.getByRole("combobox", { name: "Region" }).selectOption("US-CA");
  await page.getByRole("button", { name: "Pick a role" }).click();
  await page.getByLabel("Search roles").fill("registered nurse");
  await page.getByRole("button", { name: "Registered Nurse" }).click();

  await page.getByText("$140,270").waitFor();
  await page.getByText("National figures: none for California").waitFor();
  await expectAccessible(page);
});

test("a rewritten resume line can be copied", async () => {
  const { api, user } = await backend.signInPremium();
  await createAnalysis(api);
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await openPage({ email: user.email, path: "/coach", permissions });

  await page.getByRole("button", { name: "Rewrite my resume" }).click();
  await page.getByRole("button", { name: "Suggest rewrites" }).click();
  await page.getByRole("button", { name: "Copy suggestion 1" }).click();
  await page.getByText("Copied").waitFor();

  const [{ suggestions }] = (await api.get("/coach/rewrites")).body.items;
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(suggestions[0].after);
  await expectAccessible(page);
});
