import { expect, test } from "vitest";
import { createCertification } from "../backend/test/support/learning.js";
import { expectAccessible, startJourney } from "./support/journey.js";
import { waitUntilStored } from "./support/storageSteps.js";

const { backend, openPage, blockBackend } = await startJourney();
const CACHED_NAME = "First aid";

const getButton = (page, name) => page.getByRole("button", { name });

async function openCachedList() {
  const { api, user } = await backend.signIn();
  await createCertification(api, { name: CACHED_NAME });
  const page = await openPage({ email: user.email, path: "/learn?segment=certifications" });
  await waitUntilStored(page, CACHED_NAME);
  return { api, page };
}

async function pressSignOutWithUnsyncedDeletion() {
  const { api, page } = await openCachedList();
  await page.context().setOffline(true);
  await getButton(page, CACHED_NAME).click();
  await getButton(page, "Delete this certification").click();
  await getButton(page, "Delete certification").click();
  await page.getByRole("tab", { name: "Home" }).click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await page.getByText("lose 1 change").waitFor();
  return { api, page };
}

test("reopening draws the last screen's data before any request answers", async () => {
  const { page } = await openCachedList();
  // A route handler that does nothing leaves the request pending.
  await page.route(`${backend.url}/**`, () => {});

  await page.reload();

  await getButton(page, CACHED_NAME).waitFor();
  expect(await page.getByRole("progressbar", { name: "Loading" }).count()).toBe(0);
});

test("a session outlasts an unreachable backend", async () => {
  const { api, page } = await openCachedList();
  const restoreBackend = await blockBackend(page);
  await page.reload();
  await waitUntilStored(page, '"status":"error"');

  await createCertification(api, { name: "Fire warden" });
  await restoreBackend();
  await page.reload();

  await getButton(page, "Fire warden").waitFor();
});

test("signing out with an unsynced edit asks first, and staying syncs it", async () => {
  const { api, page } = await pressSignOutWithUnsyncedDeletion();
  await expectAccessible(page);

  await getButton(page, "Stay signed in").click();
  await page.context().setOffline(false);

  const fetchItems = async () => (await api.get("/certifications")).body.items;
  await expect.poll(fetchItems, { timeout: 20_000 }).toEqual([]);
});

test("signing out anyway leaves neither the edit nor the cache on the device", async () => {
  const { page } = await pressSignOutWithUnsyncedDeletion();

  await getButton(page, "Sign out anyway").click();

  await page.getByRole("heading", { name: "Welcome to Stepwell" }).waitFor();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain("certificationDeletion");
  expect(storedText).not.toContain(CACHED_NAME);
});
