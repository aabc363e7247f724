import { expect, test } from "vitest";
import {
  fetchMe,
  findInventoryEntry,
  saveCorrectAnswers,
  startAssessment,
} from "../backend/test/support/learning.js";
import { listCorrectOptions } from "../dev/languageModel/answers.js";
import { expectAccessible, startJourney } from "./support/journey.js";

const { backend, openPage } = await startJourney();
const POLLING_OPTIONS = { timeout: 20_000 };

async function openIntro() {
  const { api, user } = await backend.signInPremium();
  return { api, page: await openPage({ email: user.email, path: "/tests/sql" }) };
}

async function answerCorrectly(page, questionCount) {
  const options = listCorrectOptions("sql").slice(0, questionCount);
  for (const [index, name] of options.entries()) {
    if (index > 0) await page.getByRole("button", { name: "Next" }).click();
    await page.getByRole("radio", { name, exact: true }).click();
  }
}

async function countSavedAnswers(api) {
  const [{ id }] = (await api.get("/assessments")).body.items;
  const { answers } = (await api.get(`/assessments/${id}`)).body;
  return answers.filter((answer) => answer !== null).length;
}

test("acceptance 7: a test is submitted after 15 minutes and its score sets the level", async () => {
  const { api, page } = await openIntro();
  await page.clock.install();
  await page.getByRole("button", { name: "Start the test" }).click();
  await answerCorrectly(page, 4);
  await expectAccessible(page);
  await expect.poll(() => countSavedAnswers(api), POLLING_OPTIONS).toBe(4);

  backend.clock.advanceBy({ minutes: 15 });
  await page.clock.fastForward("15:00");

  await page.getByText("Level up from 0 to 40").waitFor();
  await page.getByText("Time ran out").waitFor();
  await expectAccessible(page);
  expect(await findInventoryEntry(api, "sql")).toMatchObject({ level: 40, source: "assessment" });
});

test("opening a test that expired while the app was closed shows its result", async () => {
  const { api, user } = await backend.signInPremium();
  await saveCorrectAnswers(api, await startAssessment(api), 2);
  backend.clock.advanceBy({ hours: 2 });

  const page = await openPage({ email: user.email, path: "/tests/sql" });

  await page.getByText("2 of 10 correct").waitFor();
  expect(await page.getByText("Not answered").count()).toBe(8);
});

test("a perfect test earns XP and badges", async () => {
  const { api, page } = await openIntro();
  await page.getByText("Your score replaces your level").waitFor();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Start the test" }).click();
  await answerCorrectly(page, 10);
  await page.getByRole("button", { name: "Finish test" }).click();
  await page.getByText("New badges: “Put to the test”, “High marks” and “Flawless”").waitFor();
  await expect
    .poll(() => fetchMe(api), POLLING_OPTIONS)
    .toMatchObject({ xp: 30, newBadgeCodes: [] });

  await page.goto("/achievements");

  await page.getByRole("heading", { name: "Earned · 3" }).waitFor();
  await expectAccessible(page);
});
