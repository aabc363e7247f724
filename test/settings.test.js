import { expect, test } from "vitest";
import { createAnalysis } from "../backend/test/support/mainJob.js";
import { expectAccessible, startJourney } from "./support/journey.js";
import { signInByCode } from "./support/signInSteps.js";

const { backend, openPage } = await startJourney();

const clickButton = (page, name) => page.getByRole("button", { name }).click();
const waitForHeading = (page, name) => page.getByRole("heading", { name, exact: true }).waitFor();

async function openAsNewUser(path = "/settings") {
  const { api, user } = await backend.signIn();
  return { api, user, page: await openPage({ email: user.email, path }) };
}

async function startTrial(page) {
  await clickButton(page, "Start my 7-day free trial");
  await page.getByRole("dialog", { name: "Stepwell Premium" }).waitFor({ state: "detached" });
}

test("acceptance 12: after deleting all data, signing in again shows an empty app", async () => {
  const { api, user } = await backend.signIn();
  await createAnalysis(api);
  const page = await openPage({ email: user.email, path: "/settings" });
  await page.getByRole("button", { name: "Delete resume resume.txt" }).waitFor();
  await expectAccessible(page);

  await clickButton(page, "Delete all data");
  await waitForHeading(page, "Delete all your data?");
  await expectAccessible(page);
  await clickButton(page, "Delete everything");
  await signInByCode(page, backend, user.email);

  await page.getByRole("button", { name: "Upload your resume" }).waitFor();
  const deviceData = JSON.stringify(await page.context().storageState());
  expect(deviceData).not.toMatch(new RegExp(`resume\\.txt|${user.id}`));
  const { api: newApi } = await backend.signIn(user.email);
  expect((await newApi.get("/me")).body.xp).toBe(0);
  expect((await newApi.get("/analysis")).body.items).toEqual([]);
});

test("a trial from the upgrade sheet returns the user to the test they were starting", async () => {
  const { page } = await openAsNewUser("/tests/sql");
  await clickButton(page, "See Premium");
  const sheet = page.getByRole("dialog", { name: "Stepwell Premium" });
  await sheet.getByText("Skill tests are part of Premium.").waitFor();
  await sheet.getByRole("radio", { name: "Yearly" }).click();
  await sheet.getByText("7 days free, then $59.99 a year").waitFor();
  await expectAccessible(page);

  await startTrial(page);

  await clickButton(page, "Start the test");
  await page.getByText("Question 1 of 10").waitFor();
});

test("a trial that expires in the store returns the app to the free plan", async () => {
  const { page } = await openAsNewUser();
  await clickButton(page, "Upgrade to Premium");
  await startTrial(page);
  await waitForHeading(page, "Premium trial");

  await page.goto(`${backend.url}/dev/store`);
  await clickButton(page.getByRole("article").first(), "Expire now");
  await page.getByText("Expired").waitFor();
  await page.goto("/settings");

  await clickButton(page, "Upgrade to Premium");
  expect(await page.getByText("a month, starting today").textContent()).not.toContain("free");
});

test("a name and a region are saved", async () => {
  const { page, api } = await openAsNewUser();
  await clickButton(page, "Name and region");
  await page.getByRole("textbox", { name: "Name" }).fill("Zoë");
  await page.getByRole("combobox", { name: "Region" }).selectOption("Oregon");
  await expectAccessible(page);

  await clickButton(page, "Save");

  await page.getByText("Zoë · Oregon").waitFor();
  expect((await api.get("/me")).body).toMatchObject({ displayName: "Zoë", region: "US-OR" });
});

test("a support message becomes a ticket", async () => {
  const { page, user } = await openAsNewUser("/settings/support");
  await page.getByLabel("Your message").fill("A course link is broken.");
  await expectAccessible(page);

  await clickButton(page, "Send message");

  await waitForHeading(page, "Message sent");
  const tickets = await backend.context.database("supportTickets").where({ userId: user.id });
  expect(tickets).toMatchObject([{ body: "A course link is broken." }]);
});

test.each([
  ["Privacy", "Never sold"],
  ["Sources", "Hiring trends"],
])("the %s page opens from Settings", async (rowName, heading) => {
  const { page } = await openAsNewUser();

  await clickButton(page, rowName);

  await waitForHeading(page, heading);
  await expectAccessible(page);
});
