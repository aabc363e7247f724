// Runs axe on the screens that no feature's journey checks, each opened by its address.
import { test } from "vitest";
import { createGoal } from "../backend/test/support/career.js";
import { buildListing, loadTestCatalog } from "../backend/test/support/catalog.js";
import { createAnalysis } from "../backend/test/support/mainJob.js";
import { expectAccessible, startJourney } from "./support/journey.js";

const { backend, openPage } = await startJourney();
await loadTestCatalog(backend.context, [buildListing("open", "Charts in Tableau", ["tableau"])]);

const { api, user } = await backend.signIn(undefined, { plan: "premium" });
const { resumeId, targetJobId } = await createAnalysis(api);
await createAnalysis(api, { resumeId });
const goal = await createGoal(api);
await api.post("/assessments").send({ skillId: "sql" }).expect(201);

test.each([
  ["Home", "/", "Plan how to close your gaps"],
  ["the list of jobs", "/gaps", "Gaps your jobs share"],
  ["the skill inventory", "/gaps?segment=skills", "strongest first"],
  ["the job editor", `/jobs/${targetJobId}/edit`, "What this job asks for"],
  ["the list of goals", "/goals", goal.title],
  ["the list of providers", "/providers", "Course providers"],
  ["the list of tests", "/tests", "In progress"],
  ["the list of resumes", "/settings/resumes", "resume.txt"],
  ["the replayed tour", "/tour", "Step 1 of 4"],
])("%s opens by its address and passes axe", async (_screenName, path, loadedText) => {
  const page = await openPage({ email: user.email, path });

  await page.getByText(loadedText).waitFor();

  await expectAccessible(page);
});
