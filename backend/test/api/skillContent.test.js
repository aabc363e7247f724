import { expect, test } from "vitest";
import * as skills from "../../src/modules/skills/skills.service.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { database, taxonomy } = backend.context;

test("loading the same taxonomy again changes nothing", async () => {
  expect(await skills.storeTaxonomySkills({ database, taxonomy })).toMatchObject({
    changedCount: 0,
    retiredCount: 0,
  });
});

test("a skill dropped from the taxonomy stays in the user's inventory", async () => {
  const { api } = await backend.signIn();
  await api.patch("/inventory").send({ skills: [{ skillId: "dbt", level: 60 }] });
  const remainingSkills = new Map([...taxonomy.skills].filter(([id]) => id !== "dbt"));

  await skills.storeTaxonomySkills({ database, taxonomy: { skills: remainingSkills } });

  expect((await api.get("/inventory")).body.items).toMatchObject([{ name: "dbt", level: 60 }]);
});
