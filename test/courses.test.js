import { expect, test } from "vitest";
import { buildListing, listTitles, loadTestCatalog } from "../backend/test/support/catalog.js";
import { createAnalysis } from "../backend/test/support/mainJob.js";
import { expectAccessible, startJourney } from "./support/journey.js";

const { backend, openPage } = await startJourney();
await loadTestCatalog(backend.context, [
  buildListing("open", "Charts in Tableau", ["tableau"], { hours: 6 }),
  buildListing("monthly", "Tableau at work", ["tableau"], { hours: 30 }),
  buildListing("open", "Dressing wounds", ["wound-care"]),
]);

const getCard = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });
const pressButton = (page, name) => page.getByRole("button", { name }).click();

async function openCourses({ hasAnalysis = false } = {}) {
  const { api, user } = await backend.signIn();
  if (hasAnalysis) await createAnalysis(api);
  const page = await openPage({ email: user.email, path: "/learn?segment=courses" });
  await getCard(page, "Tableau at work").waitFor();
  return { api, page };
}

test("a user narrows the courses for their gaps and reads about one and its provider", async () => {
  const { page } = await openCourses({ hasAnalysis: true });
  expect(await getCard(page, "Dressing wounds").count()).toBe(0);
  await expectAccessible(page);

  await pressButton(page, "Filters");
  await page.getByRole("checkbox", { name: "Paid" }).click();
  await expectAccessible(page);
  await pressButton(page, "Show 1 result");

  await getCard(page, "Tableau at work").click();
  await page.getByText("Tableau or Power BI", { exact: true }).waitFor();
  await getCard(page, "Charts in Tableau").waitFor();
  await expectAccessible(page);

  await pressButton(page, /About this provider/);
  await page.getByText("Typically $49 a month · Sep 2026").waitFor();
  await expectAccessible(page);
});

test("a gap's sheet leads to all of its courses", async () => {
  const { api, user } = await backend.signIn();
  const analysis = await createAnalysis(api);
  const page = await openPage({ email: user.email, path: `/analysis/${analysis.id}` });
  await getCard(page, "Tableau or Power BI").first().click();
  await getCard(page, "Charts in Tableau").waitFor();
  await expectAccessible(page);

  await pressButton(page, "See all");
  await page.getByRole("heading", { name: "2 results" }).waitFor();
  await expectAccessible(page);
});

test("a typed search looks beyond the user's gaps", async () => {
  const { page } = await openCourses({ hasAnalysis: true });
  await page.getByRole("searchbox").fill("wound");
  expect(await getCard(page, "Dressing wounds").textContent()).toContain("Free");
});

test("a course saved offline is listed at once and syncs on reconnecting", async () => {
  const { api, page } = await openCourses();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await page.getByRole("checkbox", { name: "Save Dressing wounds" }).click();
  await pressButton(page, "Saved courses");
  await page.getByRole("heading", { name: "Saved courses" }).waitFor();
  await getCard(page, "Dressing wounds").waitFor();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect
    .poll(() => listTitles(api, "", "/courses/saved"), { timeout: 20_000 })
    .toEqual(["Dressing wounds"]);
});

test("a budget hides dearer courses and says so", async () => {
  const { page } = await openCourses();
  await pressButton(page, "Course preferences");
  await page.getByRole("tab", { name: "Budget" }).click();
  await page.getByRole("textbox", { name: "Most to spend on a learning path" }).fill("20");
  await expectAccessible(page);
  await pressButton(page, "Back");

  await page.getByText("Your preferences: up to $20").waitFor();
  await page.getByRole("heading", { name: "2 results" }).waitFor();
  expect(await getCard(page, "Tableau at work").count()).toBe(0);
});
