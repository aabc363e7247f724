import { expect, test } from "vitest";
import { createAnalysis, createSavedResume } from "../backend/test/support/mainJob.js";
import { buildPdf } from "../dev/documents/buildPdf.js";
import { readSample } from "../dev/samples/samples.js";
import { expectAccessible, startJourney } from "./support/journey.js";
import { chooseFile } from "./support/resumeSteps.js";

const { backend, openPage } = await startJourney();

const getButton = (page, name) => page.getByRole("button", { name });

async function openTargetJobScreen(levels) {
  const { api, user } = await backend.signIn();
  await createSavedResume(api, { levels });
  return openPage({ email: user.email, path: "/jobs/new" });
}

async function openAnalysisScreen({ plan } = {}) {
  const { api, user } = await backend.signIn(undefined, { plan });
  const analysis = await createAnalysis(api);
  return {
    analysis,
    page: await openPage({ email: user.email, path: `/analysis/${analysis.id}` }),
  };
}

async function submitPostingText(page, text) {
  await page.getByRole("tab", { name: "Paste text" }).click();
  await page.getByLabel("Job posting").fill(text);
  await getButton(page, "Read the posting").click();
}

async function submitPostingLink(page, url) {
  await page.getByLabel("Link to the posting").fill(url);
  await getButton(page, "Read the posting").click();
}

async function readReadiness(page) {
  return parseInt(await getButton(page, "How the score works").getAttribute("aria-label"));
}

function readChartRows(page) {
  const rows = page.getByRole("group", { name: "Skill gap chart" }).getByRole("button");
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test("acceptance 4: the chart matches the formula for known levels", async () => {
  const page = await openTargetJobScreen({ sql: 60, python: 24, tableau: 23 });
  await submitPostingText(
    page,
    "Data Analyst\nRequirements\n- Experience with SQL, Python, Tableau, Excel and Looker",
  );
  await getButton(page, "Run the analysis").click();
  await getButton(page, "Skip").click();

  expect(await readReadiness(page)).toBe(36);
  expect(await readChartRows(page)).toEqual([
    "Excel: missing. Must have · you 0, needs 60, about 90 hours",
    "Looker: missing. Must have · you 0, needs 60, about 90 hours",
    "Tableau: missing. Must have · you 23, needs 60, about 56 hours",
    "Python: partial. Must have · you 24, needs 60, about 54 hours",
    "SQL: have. Must have · you 60, needs 60",
  ]);
  await expectAccessible(page);
});

test("from upload through a correction to a changed score", async () => {
  const page = await openPage({ email: "correction@example.com" });
  await getButton(page, "Upload your resume").click();
  await chooseFile(page, {
    name: "resume.pdf",
    buffer: await buildPdf(readSample("resumes", "analyst")),
  });
  await getButton(page, /^Save \d+ skills/).click();
  await submitPostingText(page, readSample("postings", "data-analyst"));
  await getButton(page, "Run the analysis").click();
  await getButton(page, "See my score").click();
  const firstReadiness = await readReadiness(page);

  await getButton(page, /^Python: partial/).click();
  await getButton(page, "Set my level").click();
  await page.getByRole("radio", { name: "Strong" }).click();
  await getButton(page, "Save level").click();
  await getButton(page, "Set my level").waitFor();
  await expectAccessible(page);
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();

  await expect.poll(() => readReadiness(page)).toBeGreaterThan(firstReadiness);
});

test("a skill that the user has used counts in the first score", async () => {
  const page = await openTargetJobScreen();
  await submitPostingText(page, readSample("postings", "data-analyst"));
  await getButton(page, "Run the analysis").click();

  await page.getByRole("radiogroup", { name: "Power BI" }).getByText("For years").click();
  await expectAccessible(page);
  await getButton(page, "See my score").click();

  await page.getByText("Add to your resume").waitFor();
  expect(await readChartRows(page)).toContainEqual(expect.stringMatching(/Power BI: have/));
});

test("a posting is imported from its link", async () => {
  const page = await openTargetJobScreen();

  await submitPostingLink(page, `${backend.url}/dev/samples/postings/data-analyst`);

  await page.getByText("What this job asks for").waitFor();
  expect(await getButton(page, "Tableau or Power BI").isVisible()).toBe(true);
  await expectAccessible(page);
});

test("a link that fails moves the user to the text tab", async () => {
  const page = await openTargetJobScreen();

  await submitPostingLink(page, `${backend.url}/dev/samples/postings/missing`);

  await page.getByText("Couldn't read that page, paste the text instead.").waitFor();
  expect(await page.getByLabel("Job posting").inputValue()).toBe("");
  await expectAccessible(page);
});

test("removing a requirement after the analysis changes the score", async () => {
  const { page, analysis } = await openAnalysisScreen();

  await getButton(page, "More actions").click();
  await getButton(page, "Edit what the job asks for").click();
  await getButton(page, "Tableau or Power BI").click();
  await page.getByRole("dialog").getByRole("button", { name: "Remove" }).click();
  await getButton(page, "Remove from the job").click();
  await getButton(page, "Done").click();

  await expect.poll(() => readReadiness(page)).toBeGreaterThan(analysis.readiness);
});

test("a premium user gets a written comparison", async () => {
  const { page } = await openAnalysisScreen({ plan: "premium" });

  expect(await page.getByText("Sample comparison").textContent()).toContain("Tableau or Power BI");
});

test("deleting the only analysis leaves the Gaps tab empty", async () => {
  const { page } = await openAnalysisScreen();

  await getButton(page, "More actions").click();
  await getButton(page, "Delete").click();
  await page.getByText("Delete this analysis?").waitFor();
  await getButton(page, "Delete").click();
  await page.getByRole("tab", { name: "Gaps" }).click();

  expect(await getButton(page, "Start an analysis").isEnabled()).toBe(true);
  await expectAccessible(page);
});
