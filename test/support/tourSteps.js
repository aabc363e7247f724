export const CARD_TITLES = [
  "See exactly what stands between you and the job",
  "Close the gap with a path of real courses",
  "Your resume and your data stay yours",
];

export const STEP_TITLES = [
  "Home: where you stand",
  "Gaps: skill by skill",
  "Learn: at your own pace",
  "Coach: ask about your move",
];

export function waitForHeading(page, name) {
  return page.getByRole("heading", { name }).waitFor();
}

export function pressButton(page, name) {
  return page.getByRole("button", { name }).click();
}

/** `openPage` options for a device that was closed on the tour's step for `tab`. */
export function getTourStepOptions(tab) {
  return { isFirstRun: true, storage: { "stepwell.device.tourTab": JSON.stringify(tab) } };
}
