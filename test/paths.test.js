import { expect, onTestFinished, test } from "vitest";
import { loadTestCatalog } from "../backend/test/support/catalog.js";
import { fetchMe } from "../backend/test/support/learning.js";
import {
  createAnalysisWithGaps,
  createPath,
  fetchPath,
  listStepTitles,
  PATH_LISTINGS,
} from "../backend/test/support/paths.js";
import { expectAccessible, startJourney } from "./support/journey.js";
import { waitUntilStored } from "./support/storageSteps.js";

const { backend, openPage, blockBackend } = await startJourney();
await loadTestCatalog(backend.context, PATH_LISTINGS);
const POLLING_OPTIONS = { timeout: 20_000 };

const getCheckbox = (page, title, options) =>
  page.getByRole("checkbox", { name: `Done: ${title}`, ...options });
const waitForFigure = (page, name) => page.getByRole("group", { name, exact: true }).waitFor();

async function openPath() {
  const { api, user } = await backend.signInPremium();
  const path = await createPath(api);
  const page = await openPage({ email: user.email, path: "/learn", timezoneId: "UTC" });
  await getCheckbox(page, "Python Basics").waitFor();
  return { api, path, page };
}

async function openHomeWithAnalysis() {
  const { api, user } = await backend.signInPremium();
  const analysis = await createAnalysisWithGaps(api);
  return { analysis, page: await openPage({ email: user.email }) };
}

test("acceptance 6: 120 hours at 10 a week take 12 weeks, and 15 when intense", async () => {
  const { page } = await openHomeWithAnalysis();
  await page.getByText("Your target").click();
  await page.getByRole("button", { name: "Build learning path" }).click();
  await waitForFigure(page, "120 hours");
  await waitForFigure(page, "12 weeks");
  await expectAccessible(page);

  await page.getByRole("combobox", { name: "Intensity" }).selectOption("Intense");

  await waitForFigure(page, "15 weeks");
});

test("acceptance 9: steps on two days in a row make a streak of 2, and a missed day resets it", async () => {
  const { api, path, page } = await openPath();
  onTestFinished(() => backend.clock.setTime(new Date()));
  const [firstTitle, secondTitle, thirdTitle] = listStepTitles(path);

  async function tickAfterDays(days, title) {
    backend.clock.advanceBy({ hours: days * 24 });
    await page.clock.setSystemTime(backend.clock.now());
    await page.getByRole("tab", { name: "Learn" }).click();
    await getCheckbox(page, title).click();
    await page.getByRole("tab", { name: "Home" }).click();
  }

  await tickAfterDays(0, firstTitle);
  await tickAfterDays(1, secondTitle);
  await page.getByText("2 days", { exact: true }).waitFor();
  await tickAfterDays(2, thirdTitle);

  await page.getByText("1 day", { exact: true }).waitFor();
  expect(await fetchMe(api)).toMatchObject({ streakCurrent: 1, streakBest: 2 });
});

test("acceptance 11: offline, the cached chart shows and no path can be built", async () => {
  const { analysis, page } = await openHomeWithAnalysis();
  await waitUntilStored(page, analysis.items[0].id);
  await page.context().setOffline(true);

  await page.getByText("Your target").click();

  await page.getByText("Tableau or Power BI").first().waitFor();
  const button = page.getByRole("button", { name: "Build learning path Offline" });
  expect(await button.isDisabled()).toBe(true);
});

test("swapping a step updates the totals and Home's next step", async () => {
  const { page } = await openPath();

  await page.getByRole("button", { name: "Swap Python Basics" }).click();
  await page.getByRole("button", { name: "Choose Python in a Day" }).waitFor();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Choose Python in a Day" }).click();

  await waitForFigure(page, "$117.99 total cost");
  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("button", { name: /^Python in a Day/ }).waitFor();
});

test("a tick made offline survives a reload and earns XP once", async () => {
  const { api, path, page } = await openPath();
  const { xp } = await fetchMe(api);
  await page.context().setOffline(true);
  await getCheckbox(page, "Python Basics").click();
  await waitUntilStored(page, "stepStatus");

  // A phone has the app installed, but a browser needs the network to load it again.
  const restoreBackend = await blockBackend(page);
  await page.context().setOffline(false);
  await page.reload();
  await getCheckbox(page, "Python Basics", { checked: true }).waitFor();
  expect((await fetchPath(api, path)).doneCount).toBe(0);
  await restoreBackend();

  await expect.poll(() => fetchMe(api), POLLING_OPTIONS).toMatchObject({ xp: xp + 20 });
});

test("a tick whose reply is lost is sent again and earns XP once", async () => {
  const { api, page } = await openPath();
  const { xp } = await fetchMe(api);
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route(`${backend.url}/paths/*/steps/*`, dropResponse, { times: 1 });
  const retryResponse = page.waitForResponse(
    (response) => response.request().method() === "PATCH" && response.url().includes("/steps/"),
  );

  await getCheckbox(page, "Python Basics").click();
  await retryResponse;

  await getCheckbox(page, "Python Basics", { checked: true }).waitFor();
  expect((await fetchMe(api)).xp).toBe(xp + 20);
});
