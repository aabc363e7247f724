import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { setHours } from "date-fns/setHours";
import { startOfToday } from "date-fns/startOfToday";
import { expect, test } from "vitest";
import { createCertification, fetchMe } from "../backend/test/support/learning.js";
import { expectAccessible, startJourney } from "./support/journey.js";

const { backend, openPage, blockBackend } = await startJourney();
const LIST_PATH = "/learn?segment=certifications";
const POLLING_OPTIONS = { timeout: 20_000 };
const TODAY = startOfToday();

function formatDayFromToday(dayCount) {
  return format(addDays(TODAY, dayCount), "yyyy-MM-dd");
}

async function expectRemindersInDays(page, dayCounts) {
  const readReminders = () =>
    page.evaluate(() => JSON.parse(localStorage.getItem("stepwell.reminders")));
  const expectedReminders = dayCounts.map((dayCount) => ({
    date: setHours(addDays(TODAY, dayCount), 9).toISOString(),
  }));
  await expect.poll(readReminders, POLLING_OPTIONS).toMatchObject(expectedReminders);
}

function clickButton(page, name) {
  return page.getByRole("button", { name }).click();
}

async function saveForm(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole("textbox", { name: label }).fill(value);
  }
  await clickButton(page, "Save certification");
}

async function addCertification(page, name) {
  await clickButton(page, "Add a certification");
  expect(await page.getByRole("textbox", { name: "Name" }).inputValue()).toBe("");
  await saveForm(page, {
    Name: name,
    "Issued by": "Example Institute",
    "Issue date": "5 May 2021",
  });
}

async function deleteCertification(page, name) {
  await clickButton(page, name);
  await clickButton(page, "Delete this certification");
  await clickButton(page, "Delete certification");
}

test("acceptance 8: a reminder is set 30 days before expiry and goes with its certification", async () => {
  const { user } = await backend.signIn();
  const page = await openPage({ email: user.email, path: LIST_PATH });
  await page.clock.install({ time: setHours(TODAY, 12) });
  await clickButton(page, "Add a certification");
  await page.getByRole("textbox", { name: "Name" }).fill("acls");
  await clickButton(page, "Advanced Cardiovascular Life Support");
  await expectAccessible(page);
  await saveForm(page, { "Issue date": "5 May 2021", "Expiry date": formatDayFromToday(40) });

  await expectRemindersInDays(page, [10]);
  await expectAccessible(page);

  await deleteCertification(page, "Advanced Cardiovascular Life Support");
  await expectRemindersInDays(page, []);
});

test("a due reminder opens its certification, and a renewal sets the next one", async () => {
  const { api, user } = await backend.signIn();
  await createCertification(api, { expiresOn: formatDayFromToday(40) });
  const page = await openPage({ email: user.email, path: LIST_PATH });
  await expectRemindersInDays(page, [10]);

  await page.clock.setSystemTime(addDays(TODAY, 11));
  await page.getByRole("button", { name: "Open", exact: true }).click();
  await page.getByRole("heading", { name: "Reporting Certificate" }).waitFor();
  await expectAccessible(page);
  await clickButton(page, "Edit");
  await saveForm(page, { "Expiry date": formatDayFromToday(400) });

  await expectRemindersInDays(page, [370]);
});

test("certifications added, edited and deleted offline survive a reload and sync once", async () => {
  const { api, user } = await backend.signIn();
  const page = await openPage({ email: user.email, path: LIST_PATH });
  await page.getByText("Keep your certifications here").waitFor();
  const syncedMethods = [];
  page.on("requestfinished", (request) => {
    const isWrite = request.url().includes("/certifications") && request.method() !== "GET";
    if (isWrite) syncedMethods.push(request.method());
  });

  await page.context().setOffline(true);
  await addCertification(page, "First aid");
  await addCertification(page, "Fire warden");
  await deleteCertification(page, "Fire warden");
  await clickButton(page, "First aid");
  await clickButton(page, "Edit");
  await saveForm(page, { Name: "Wilderness first aid" });
  await page.getByRole("heading", { name: "Wilderness first aid" }).waitFor();

  // A browser needs the network to load the app, so only the API stays unreachable.
  const restoreBackend = await blockBackend(page);
  await page.context().setOffline(false);
  await page.reload();
  await page.getByRole("heading", { name: "Wilderness first aid" }).waitFor();
  await restoreBackend();

  await expect
    .poll(() => syncedMethods, POLLING_OPTIONS)
    .toEqual(["POST", "POST", "DELETE", "PUT"]);
  expect((await api.get("/certifications")).body.items).toMatchObject([
    { name: "Wilderness first aid" },
  ]);
  expect((await fetchMe(api)).xp).toBe(100);
});

test("a create whose response is lost is stored once", async () => {
  const { api, user } = await backend.signIn();
  const page = await openPage({ email: user.email, path: LIST_PATH });
  let postCount = 0;
  await page.route(`${backend.url}/certifications`, async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    const response = await route.fetch();
    postCount += 1;
    return postCount === 1 ? route.abort() : route.fulfill({ response });
  });

  await addCertification(page, "First aid");

  await page.getByText("New badge: “Certified”").waitFor();
  expect(postCount).toBe(2);
  expect((await api.get("/certifications")).body.items).toHaveLength(1);
});
