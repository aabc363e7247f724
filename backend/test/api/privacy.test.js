import { expect, test, vi } from "vitest";
import { readSample } from "../../../dev/samples/samples.js";
import {
  createFullAccount,
  IMPERSONAL_TABLES,
  waitUntilSettled,
} from "../support/accountFixtures.js";
import { createPredictedGoal, sendCoachMessage } from "../support/career.js";
import { createAnalysis, uploadResume } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";
import { dumpTables } from "../support/testDatabase.js";

const OWN_SKILL_NAME = "LedgerWiz";
const FILE_NAME = "confidential-resume.txt";

const backend = await setUpBackend();
const { database, languageModel } = backend.context;

/** A finished job is removed at once, so a trigger copies each version of its row to a table. */
function recordQueuedJobs() {
  return database.raw(`
    CREATE TABLE queued_jobs (job text);
    CREATE FUNCTION copy_job() RETURNS trigger LANGUAGE plpgsql AS
      'BEGIN INSERT INTO public.queued_jobs VALUES (NEW::text); RETURN NEW; END';
    CREATE TRIGGER copy_job AFTER INSERT OR UPDATE ON bullmq.job
      FOR EACH ROW EXECUTE FUNCTION copy_job();
  `);
}

/** Predicts a goal with a model that quotes the resume, as a real one does. */
function predictWithQuote(api) {
  vi.spyOn(languageModel, "generateReply").mockImplementationOnce((_prompt, input) => ({
    trajectories: [
      {
        steps: [{ role: input.targetRole, years: 2 }],
        likelihood: "high",
        reason: `It builds on your ${input.education[0].degree}.`,
      },
    ],
  }));
  return createPredictedGoal(api);
}

/** Uses every feature, and returns the texts that must not be readable at rest, by kind. */
async function collectPrivateTexts() {
  const { api, user, token, assessment, resumeSuggestions } = await createFullAccount(backend);
  const text = readSample("resumes", "analyst").replace("PowerPoint,", `$& ${OWN_SKILL_NAME},`);
  const resume = await uploadResume(api, text, FILE_NAME);
  const { targetJobId } = await createAnalysis(api, { resumeId: resume.id });
  await waitUntilSettled(api, `/suggestions/resumes/${resume.id}`);
  await waitUntilSettled(api, `/suggestions/target-jobs/${targetJobId}`);
  await predictWithQuote(api);
  await sendCoachMessage(api, "Should I leave before the merger?").expect(200);
  const [thread, rewrites] = await Promise.all([api.get("/coach"), api.get("/coach/rewrites")]);

  return {
    "resume line": text.match(/\w.{30}/g),
    "employer, school or degree": [
      ...resume.roles.map(({ employer }) => employer),
      ...resume.education.flatMap(({ degree, institution }) => [degree, institution]),
    ],
    "own skill": [resume.skills.find(({ name }) => name === OWN_SKILL_NAME).name],
    "file name": [resume.fileName],
    "suggested quote": resumeSuggestions.items.map(({ evidence }) => evidence.text),
    "rewritten line": rewrites.body.items[0].suggestions.map(({ after }) => after),
    "test question": assessment.questions.map(({ prompt }) => prompt),
    "coach message": thread.body.items.map((message) => message.text),
    token: [token],
    "sign-in code": [backend.readSignInCode(user.email)],
  };
}

function decodeBytea(row) {
  return row.replace(/\\x([0-9a-f]+)/g, (_match, hex) => Buffer.from(hex, "hex").toString());
}

/** Keeps only the words, so that neither quoting nor letter case hides a match. */
function normalizeText(text) {
  const words = text.replace(/\\[nt]/g, " ").match(/[a-z0-9]+/gi);
  return ` ${words.join(" ").toLowerCase()} `;
}

await recordQueuedJobs();
const textsByKind = await collectPrivateTexts();
const rowsBySource = { ...(await dumpTables(database, IMPERSONAL_TABLES)), log: backend.logLines };
const sources = Object.entries(rowsBySource).map(([name, rows]) => ({
  name,
  text: normalizeText(rows.map(decodeBytea).join("\n")),
}));

function listSourcesWith(text) {
  const words = normalizeText(text);
  return sources.filter((source) => source.text.includes(words)).map(({ name }) => name);
}

test.each(Object.entries(textsByKind))("no table, job or log holds a readable %s", (_, texts) => {
  expect(texts).not.toEqual([]);
  expect(texts.flatMap(listSourcesWith)).toEqual([]);
});

// Without this control, a search that matches nothing would pass.
test.each([
  ["A link is broken.", "support_tickets"],
  ["parse-resume", "queued_jobs"],
  ["/coach/rewrites", "log"],
])("the search finds %s in %s", (text, sourceName) => {
  expect(listSourcesWith(text)).toContain(sourceName);
});
