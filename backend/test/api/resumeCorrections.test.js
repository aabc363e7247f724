import { describe, expect, test } from "vitest";
import { readSample } from "../../../dev/samples/samples.js";
import * as gapReader from "../../scripts/read/gap.js";
import {
  createAnalysis,
  createSavedResume,
  createTargetJob,
  toSkillLevels,
  uploadResume,
} from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();

function saveReview(api, resume, levels) {
  return api
    .put(`/resumes/${resume.id}/skills`)
    .send({ skills: toSkillLevels(levels) })
    .expect(200);
}

function setOwnLevels(api, levels) {
  return api
    .patch("/inventory")
    .send({ skills: toSkillLevels(levels) })
    .expect(204);
}

describe("roles, education and certifications", () => {
  async function correctFirstEntry(section, changes) {
    const { api } = await backend.signIn();
    const resume = await uploadResume(api, readSample("resumes", "nurse"));
    const [entry] = resume[section];
    const { body } = await api
      .put(`/resumes/${resume.id}/${section}/${entry.id}`)
      .send({ ...entry, ...changes });
    return { body, previousEntry: entry };
  }

  test.each([
    ["roles", { title: "Charge Nurse" }, { roleId: "charge-nurse" }],
    ["education", { degree: "MSN" }, { level: "master" }],
    ["certifications", { name: "ACLS" }, { certificationId: "acls" }],
  ])("a correction in %s is matched again", async (section, changes, expectedFields) => {
    const { body } = await correctFirstEntry(section, changes);

    expect(body[section][0]).toMatchObject({ ...changes, ...expectedFields });
  });

  test("a renamed role keeps its skills", async () => {
    const { body, previousEntry } = await correctFirstEntry("roles", { title: "Zookeeper" });

    expect(body.roles[0].skillIds).toEqual(expect.arrayContaining(previousEntry.skillIds));
  });

  test("a role can't end before it starts", async () => {
    const { body } = await correctFirstEntry("roles", { start: "May 2022", end: "3/2022" });

    expect(body).toMatchObject({ code: "invalid_input", field: "end" });
  });

  test("a removed entry leaves the others", async () => {
    const { api } = await backend.signIn();
    const { id, roles } = await uploadResume(api);

    const { body } = await api.delete(`/resumes/${id}/roles/${roles[0].id}`);

    expect(body.roles).toEqual(roles.slice(1));
  });

  test("an added certification meets a job's credential", async () => {
    const { api } = await backend.signIn();
    const postingText = readSample("postings", "icu-nurse");
    const { id, resumeId } = await createAnalysis(api, { postingText });

    await api.post(`/resumes/${resumeId}/certifications`).send({ name: "CCRN" }).expect(200);

    expect((await api.get(`/analysis/${id}`)).body.credentials).toContainEqual(
      expect.objectContaining({ status: "met", reason: "CCRN" }),
    );
  });
});

describe("a level changed in a review", () => {
  test("says that the user set it", async () => {
    const { api } = await backend.signIn();
    await createSavedResume(api, { levels: { excel: 33 } });

    const { body } = await api.get("/inventory/excel");

    expect(body.claims).toMatchObject([{ level: 33, reason: "Level set by you" }]);
  });

  test("takes effect over an earlier own setting", async () => {
    const { api } = await backend.signIn();
    await setOwnLevels(api, { excel: 90 });

    await createSavedResume(api, { levels: { excel: 33 } });

    expect((await api.get("/inventory/excel")).body.level).toBe(33);
  });

  test("takes effect over a newer resume", async () => {
    const { api } = await backend.signInPremium();
    const olderResume = await createSavedResume(api);
    await createSavedResume(api);

    await saveReview(api, olderResume, { excel: 33 });

    expect((await api.get("/inventory/excel")).body.level).toBe(33);
  });
});

test("a saved skill that is only implied names the skills that imply it", async () => {
  const { api } = await backend.signIn();

  const { skills } = await createSavedResume(api);

  expect(skills.find((skill) => skill.skillId === "sql").impliedBy).toEqual(["postgresql"]);
});

describe("the inventory", () => {
  test("an unchanged review leaves an own setting", async () => {
    const { api } = await backend.signIn();
    await setOwnLevels(api, { excel: 33 });

    await createSavedResume(api);

    expect((await api.get("/inventory/excel")).body.level).toBe(33);
  });

  test("withdrawing an own setting restores the resume's level", async () => {
    const { api } = await backend.signIn();
    await createSavedResume(api, { levels: { excel: 60 } });
    await setOwnLevels(api, { excel: 90 });

    await api.delete("/inventory/excel/own-level").expect(204);

    expect((await api.get("/inventory/excel")).body.level).toBe(60);
  });

  test("removing a skill takes its resume claim and its own setting", async () => {
    const { api } = await backend.signIn();
    await createSavedResume(api);
    await setOwnLevels(api, { excel: 90 });

    await api.delete("/inventory/excel").expect(204);

    expect((await api.get("/inventory/excel")).status).toBe(404);
  });
});

describe("an own skill of a deleted resume", () => {
  const RESUME_TEXT = readSample("resumes", "analyst").replace("PowerPoint,", "$& LedgerWiz,");

  /** Returns the own skills left once `prepare(api, resume)` has run and the resume is deleted. */
  async function listRemainingSkills(prepare) {
    const { api, user } = await backend.signInPremium();
    const resume = await uploadResume(api, RESUME_TEXT);
    const { skillId } = resume.skills.find((skill) => skill.name === "LedgerWiz");
    await prepare(api, { ...resume, skillId });
    await api.delete(`/resumes/${resume.id}`).expect(204);
    const { database, encryption } = backend.context;
    const rows = await database("skills").where({ ownerId: user.id });
    return rows.map((row) => encryption.decryptJson(row.nameEncrypted));
  }

  test.each([
    ["it was saved", (api, resume) => saveReview(api, resume, { [resume.skillId]: 60 })],
    ["it was removed in the review", (api, resume) => saveReview(api, resume, {})],
  ])("is deleted when %s", async (_condition, prepare) => {
    expect(await listRemainingSkills(prepare)).toEqual([]);
  });

  const POSTING_TEXT = readSample("postings", "data-analyst").replace("Tableau", "$&, LedgerWiz");

  test.each([
    ["another resume names it", (api) => uploadResume(api, RESUME_TEXT)],
    ["a job asks for it", (api) => createTargetJob(api, POSTING_TEXT)],
    ["the user set its level", (api, { skillId }) => setOwnLevels(api, { [skillId]: 40 })],
  ])("is kept when %s", async (_condition, prepare) => {
    expect(await listRemainingSkills(prepare)).toEqual(["LedgerWiz"]);
  });
});

test("`read gap` and the API give the same analysis", async () => {
  const { api } = await backend.signIn();
  const { taxonomy } = backend.context;
  const resumeText = readSample("resumes", "nurse");
  const postingText = readSample("postings", "icu-nurse");
  const context = await gapReader.createContext(Buffer.from(resumeText), { taxonomy });
  const readOptions = { filePath: "posting.txt", taxonomy, context };
  const { readiness, items } = gapReader.readFile(Buffer.from(postingText), readOptions);

  const analysis = await createAnalysis(api, { resumeText, postingText });

  expect(analysis).toMatchObject({ readiness, items });
});
