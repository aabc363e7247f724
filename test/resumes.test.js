import { randomBytes } from "node:crypto";
import { PLAN_LIMIT_MESSAGES } from "@stepwell/rules/plans.js";
import { PDFDocument } from "pdf-lib";
import { expect, test } from "vitest";
import { createSavedResume, uploadResume } from "../backend/test/support/mainJob.js";
import { buildPdf } from "../dev/documents/buildPdf.js";
import { readSample } from "../dev/samples/samples.js";
import { expectAccessible, startJourney } from "./support/journey.js";
import { chooseFile } from "./support/resumeSteps.js";

const MEGABYTE = 1024 * 1024;
const RESUME_TEXT = readSample("resumes", "analyst");

const { backend, openPage } = await startJourney();

function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** The sample resume with an incompressible attachment of `byteCount` bytes. */
async function buildPaddedPdf(byteCount) {
  const pdf = await PDFDocument.load(await buildPdf(RESUME_TEXT));
  await pdf.attach(randomBytes(byteCount), "photo.bin");
  return { name: "résumé.pdf", buffer: Buffer.from(await pdf.save()) };
}

async function openUpload() {
  const { api, user } = await backend.signIn();
  return { api, page: await openPage({ email: user.email, path: "/upload" }) };
}

async function openReview(createResume = uploadResume) {
  const { api, user } = await backend.signIn();
  const { id } = await createResume(api);
  return { api, page: await openPage({ email: user.email, path: `/resumes/${id}` }) };
}

test("acceptance 2: a 1 MB PDF shows skills with confidence bars, and a second upload the upgrade sheet", async () => {
  const { page } = await openUpload();

  await chooseFile(page, await buildPaddedPdf(MEGABYTE));
  await page.getByRole("progressbar", { name: "Confidence in Excel" }).waitFor();
  await page.getByText(/résumé.pdf · \d+ skills found/).waitFor();
  await expectAccessible(page);

  await page.goto("/upload");
  await page.getByText(PLAN_LIMIT_MESSAGES.resumes).waitFor();
  await expectAccessible(page);
  await clickButton(page, "Choose a file");
  await page.getByRole("dialog").getByText(PLAN_LIMIT_MESSAGES.resumes).waitFor();
});

test("acceptance 3: a 7 MB file is refused and nothing is stored", async () => {
  const { api, page } = await openUpload();

  await chooseFile(page, await buildPaddedPdf(7 * MEGABYTE));
  await page.getByText("File too large (max 5 MB)").waitFor();

  expect((await api.get("/resumes")).body.items).toEqual([]);
});

test("a file that can't be read gives its cause and is replaced by the next one", async () => {
  const { api, page } = await openUpload();
  await chooseFile(page, { name: "scan.pdf", buffer: await buildPdf("") });
  await page.getByText("No text found").waitFor();
  await expectAccessible(page);

  await chooseFile(page, { name: "resume.txt", buffer: Buffer.from(RESUME_TEXT) });
  await page.getByRole("heading", { name: "Check your skills" }).waitFor();

  expect((await api.get("/resumes")).body.items).toMatchObject([{ fileName: "resume.txt" }]);
});

test("an accepted suggestion is saved with the review", async () => {
  const { api, page } = await openReview();

  await clickButton(page, "Add Forecasting");
  await page.getByText("Forecasting added").waitFor();
  await clickButton(page, /^Save \d+ skills$/);
  await page.getByRole("heading", { name: "Target job" }).waitFor();

  expect((await api.get("/inventory/forecasting")).body).toMatchObject({ source: "resume" });
});

test("an unsaved review survives a reload", async () => {
  const { page } = await openReview();
  await clickButton(page, /^Excel, level/);
  await page.getByRole("radio", { name: "Expert" }).click();
  await expectAccessible(page);

  await page.reload();

  await page.getByRole("button", { name: "Excel, level 90" }).waitFor();
});

test("a role's dates can be corrected", async () => {
  const { page } = await openReview(createSavedResume);
  await page.getByRole("tab", { name: "Roles" }).click();
  await clickButton(page, /^Reporting Analyst/);

  await page.getByRole("textbox", { name: "From" }).fill("1/2021");
  await expectAccessible(page);
  await clickButton(page, "Save");

  await page.getByText("Jan 2021 – Present").waitFor();
});
