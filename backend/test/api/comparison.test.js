import { expect, test } from "vitest";
import { comparisonPrompt } from "../../src/modules/analyses/analyses.prompts.js";
import { createAnalysis } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();

async function createComparedAnalysis() {
  const { api } = await backend.signInPremium();
  const path = `/analysis/${(await createAnalysis(api)).id}`;
  const { body } = await api.post(`${path}/comparison`).expect(200);
  return { api, path, text: body.text };
}

test("a written comparison is kept with its analysis", async () => {
  const { api, path, text } = await createComparedAnalysis();

  expect((await api.get(path)).body.comparison).toBe(text);
});

test("a comparison is withdrawn when its facts change", async () => {
  const { api, path } = await createComparedAnalysis();

  await api.patch("/inventory").send({ skills: [{ skillId: "tableau", level: 90 }] });

  expect((await api.get(path)).body.comparison).toBeNull();
});

test("a free user is offered the upgrade", async () => {
  const { api } = await backend.signIn();
  const { id } = await createAnalysis(api);

  expect((await api.post(`/analysis/${id}/comparison`)).status).toBe(402);
});

test("a reply with a figure of its own fails the schema", () => {
  const reply = { comparison: "You are a good match, with an 85% chance of getting this job." };

  expect(comparisonPrompt.buildSchema({ jobTitle: "Welder" }).safeParse(reply).success).toBe(false);
});
