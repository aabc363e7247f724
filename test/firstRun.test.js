import { expect, test } from "vitest";
import { createAnalysis } from "../backend/test/support/mainJob.js";
import { expectAccessible, startJourney } from "./support/journey.js";
import { signInByCode } from "./support/signInSteps.js";
import {
  CARD_TITLES,
  getTourStepOptions,
  pressButton,
  STEP_TITLES,
  waitForHeading,
} from "./support/tourSteps.js";

const { backend, openPage, blockBackend } = await startJourney();

const VIEW_TITLES = [...CARD_TITLES, ...STEP_TITLES];
const SIGN_IN_TITLE = "Welcome to Stepwell";
const FORWARD_BUTTON = /^(Next|Get started|Done)/;
const POLL_OPTIONS = { timeout: 10_000 };

const openNewInstall = (options) => openPage({ isFirstRun: true, ...options });

/** Waits for each of `titles` in turn, calls `onView(page)` and presses the forward button. */
async function advanceThrough(page, titles, onView) {
  for (const title of titles) {
    await waitForHeading(page, title);
    await onView?.(page);
    await pressButton(page, FORWARD_BUTTON);
  }
}

// axe reports low contrast for text that is still fading in.
async function expectAccessibleAfterFade(page) {
  await page.locator('div[style*="opacity: 0"]:has(h1, h2)').first().waitFor({ state: "detached" });
  await expectAccessible(page);
}

test("acceptance 1: a new install completes the tour, signs in and sees Home's empty state", async () => {
  const page = await openNewInstall({ reducedMotion: "no-preference" });

  await advanceThrough(page, VIEW_TITLES);
  await signInByCode(page, backend, "new@example.com");

  await page.getByRole("button", { name: "Upload your resume" }).waitFor();
  const { api } = await backend.signIn("new@example.com");
  await expect.poll(async () => (await api.get("/me")).body.tourDone, POLL_OPTIONS).toBe(true);
});

test("axe finds nothing serious on any card or step", async () => {
  await advanceThrough(await openNewInstall(), VIEW_TITLES, expectAccessibleAfterFade);
});

test.each(VIEW_TITLES)("Skip on “%s” opens sign-in", async (title) => {
  const page = await openNewInstall();
  await advanceThrough(page, VIEW_TITLES.slice(0, VIEW_TITLES.indexOf(title)));
  await waitForHeading(page, title);

  await pressButton(page, "Skip");

  await waitForHeading(page, SIGN_IN_TITLE);
  expect(await page.evaluate(() => localStorage.getItem("stepwell.device.tourDone"))).toBe("true");
});

test.each([CARD_TITLES[1], STEP_TITLES[2]])("reopening resumes on “%s”", async (title) => {
  const page = await openNewInstall();
  await advanceThrough(page, VIEW_TITLES.slice(0, VIEW_TITLES.indexOf(title)));
  await waitForHeading(page, title);

  await page.goto("/");

  const { x } = await page.getByRole("heading", { name: title }).boundingBox();
  expect(x).toBeGreaterThan(0);
  expect(x).toBeLessThan(page.viewportSize().width);
});

test("with the backend down, the intro and tour reach sign-in without a request", async () => {
  const page = await openNewInstall();
  await blockBackend(page);
  const failedUrls = [];
  page.on("requestfailed", (request) => failedUrls.push(request.url()));
  await page.reload();

  await advanceThrough(page, VIEW_TITLES, () => expect(failedUrls).toEqual([]));

  await waitForHeading(page, SIGN_IN_TITLE);
});

test("the dots follow a drag, and releasing it turns the card", async () => {
  const page = await openNewInstall();
  await waitForHeading(page, CARD_TITLES[0]);
  const getDotWidths = () =>
    page.getByTestId("page-dot").evaluateAll((dots) => dots.map((dot) => dot.offsetWidth));

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(300 - page.viewportSize().width / 2, 300, { steps: 4 });
  await expect.poll(getDotWidths, POLL_OPTIONS).toEqual([16, 16, 8]);
  await page.mouse.up();

  await waitForHeading(page, CARD_TITLES[1]);
});

test("the arrow keys turn the cards and stop at the first", async () => {
  const page = await openNewInstall();
  await waitForHeading(page, CARD_TITLES[0]);

  for (const key of ["ArrowLeft", "ArrowRight", "ArrowRight", "ArrowLeft"]) {
    await page.keyboard.press(key);
  }

  const getDotsLabel = () => page.getByRole("img", { name: /^Card/ }).getAttribute("aria-label");
  await expect.poll(getDotsLabel, POLL_OPTIONS).toBe("Card 2 of 3");
});

test("a skill in the spotlight opens its evidence, and none of it is stored", async () => {
  const page = await openPage(getTourStepOptions("Gaps"));

  await pressButton(page, /^Budgeting: partial/);

  await page.getByText("Skills: Excel, scheduling, basic budgeting").waitFor();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/budgeting/i);
});

test("Settings replays the tour and returns there", async () => {
  const page = await openPage({ email: "replay@example.com", path: "/settings" });

  await pressButton(page, "Replay the tour");
  await advanceThrough(page, STEP_TITLES);

  await waitForHeading(page, "Settings");
  await expect.poll(() => page.url()).toMatch(/\/settings$/);
});

test("after signing in through a link, signing out does not open the intro", async () => {
  const page = await openNewInstall({ path: "/sign-in" });
  await signInByCode(page, backend, "link@example.com");

  await pressButton(page, "Settings");
  await pressButton(page, "Sign out");

  await waitForHeading(page, SIGN_IN_TITLE);
  expect(await page.getByRole("button", { name: "Back" }).count()).toBe(0);
});

test("the first review and the first chart each show a hint, and a later visit does not", async () => {
  const email = "hints@example.com";
  const analysis = await createAnalysis((await backend.signIn(email)).api);
  const page = await openPage({ email, path: `/resumes/${analysis.resumeId}` });
  await page.getByText("Tap a skill to see the line it came from").waitFor();
  await page.goto(`/analysis/${analysis.id}`);
  const chartHint = page.getByText("The solid bar is your level");
  await chartHint.waitFor();

  await page.reload();

  await page.getByRole("group", { name: /^Skill gap chart/ }).waitFor();
  expect(await chartHint.count()).toBe(0);
});
