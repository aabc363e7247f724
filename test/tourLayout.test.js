import { expect, test } from "vitest";
import { startJourney } from "./support/journey.js";
import {
  getTourStepOptions,
  pressButton,
  STEP_TITLES,
  waitForHeading,
} from "./support/tourSteps.js";

const { openPage } = await startJourney();

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 768, height: 1024 };
const VIEWPORTS = [SMALL_PHONE, { width: 390, height: 844 }, TABLET];
const POLL_OPTIONS = { timeout: 10_000 };

// `findSubject` gives the element that the step's text is about.
const STEPS = [
  { tab: "Home", findSubject: (page) => page.getByRole("img", { name: "67% ready" }) },
  { tab: "Gaps", findSubject: (page) => page.getByRole("button", { name: /^Budgeting/ }) },
  { tab: "Learn", findSubject: (page) => page.getByRole("slider", { name: "Pace" }) },
  { tab: "Coach", findSubject: (page) => page.getByText("67% ready", { exact: true }) },
];

function containsBox(outer, inner) {
  return (
    inner.height > 0 &&
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

async function listFailedChecks(page, tab, subject) {
  const getBox = (testId) => page.getByTestId(testId).boundingBox();
  const screen = { x: 0, y: 0, ...page.viewportSize() };
  const [spotlight, tabSpotlight, target, card] = await Promise.all(
    ["target-spotlight", "tab-spotlight", "tour-target", "tour-card"].map(getBox),
  );
  const tabItem = await page.getByRole("tab", { name: tab, includeHidden: true }).boundingBox();
  const lastButton = await page.getByTestId("tour-card").getByRole("button").last().boundingBox();

  const checks = {
    "the spotlight contains its target": containsBox(spotlight, target),
    "the spotlight contains the subject":
      !subject || containsBox(spotlight, await subject.boundingBox()),
    "the spotlight is on screen": containsBox(screen, spotlight),
    "the tab spotlight contains the tab": containsBox(tabSpotlight, tabItem),
    "the card is on screen": containsBox(screen, card),
    "the card contains its buttons": containsBox(card, lastButton),
    "the card is below the spotlight": card.y >= spotlight.y + spotlight.height,
    "the card is above the tab": card.y + card.height <= tabSpotlight.y,
  };
  return Object.keys(checks).filter((name) => !checks[name]);
}

function expectValidLayout(page, tab, subject) {
  return expect
    .poll(() => listFailedChecks(page, tab, subject), { ...POLL_OPTIONS, message: tab })
    .toEqual([]);
}

async function visitEachStep(page, onStep) {
  for (const [index, step] of STEPS.entries()) {
    if (index > 0) await pressButton(page, "Next");
    await waitForHeading(page, STEP_TITLES[index]);
    await onStep(step);
  }
}

test.each(VIEWPORTS)("each step's spotlight and card fit at $width x $height", async (viewport) => {
  const page = await openPage({ ...getTourStepOptions("Home"), viewport });
  await visitEachStep(page, ({ tab, findSubject }) =>
    expectValidLayout(page, tab, findSubject(page)),
  );
});

test("each step's spotlight and card fit a small phone with large text", async () => {
  const page = await openPage({ ...getTourStepOptions("Home"), viewport: SMALL_PHONE });
  // A browser has no system text size. This is twice the size of the card's body text.
  await page.addStyleTag({
    content: "#root * { font-size: 26px !important; line-height: 34px !important }",
  });
  await visitEachStep(page, ({ tab }) => expectValidLayout(page, tab));
});

test("the spotlight follows its target after a resize", async () => {
  const page = await openPage({ ...getTourStepOptions("Gaps"), reducedMotion: "no-preference" });
  await expectValidLayout(page, "Gaps");
  for (const viewport of [TABLET, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    await expectValidLayout(page, "Gaps");
  }
});
