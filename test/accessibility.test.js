// Runs axe on the screens that no feature's journey checks, each opened by its address.
import { test } from "vitest";
import { createGoal } from "../backend/test/support/career.js";
import { buildListing, loadTestCatalog } from "../backend/test/support/catalog.js";
import { createAnalysis } from "../backend/test/support/mainJob.js";
import { expectAccessible, startJourney } from "./support/journey.js";

const { backend, openPage } = await startJourney();
await loadTestCatalog(backend.context, [buildListing("open", "Charts in Tableau", ["tableau"])]);

/** Returns the user's `email`, and for each address a text that shows once its data has loaded. */
async function createAccount() {
  const { api, user } = await backend.signIn(undefined, { plan: "premium" });
  const { resumeId, targetJobId } = await createAnalysis(api);
  await createAnalysis(api, { resumeId });
  const goal = await createGoal(api);
  await api.post("/assessments").send({ skillId: "sql" }).expect(201);

  const expectedTextsByPath = {
    "/": "Plan how to close your gaps",
    "/gaps": "Gaps your jobs share",
    "/gaps?segment=skills": "strongest first",
    [`/jobs/${targetJobId}/edit`]: "What this job asks for",
    "/goals": goal.title,
    "/providers": "Course providers",
    "/tests": "In progress",
    "/settings/resumes": "resume.txt",
    "/tour": "Step 1 of 4",
  };
  return { email: user.email, expectedTextsByPath };
}

test("the remaining screens open by address and pass axe", async () => {
  const { email, expectedTextsByPath } = await createAccount();
  const page = await openPage({ email });

  for (const [path, expectedText] of Object.entries(expectedTextsByPath)) {
    await page.goto(path);
    await page.getByText(expectedText).waitFor();
    await expectAccessible(page);
  }
});
