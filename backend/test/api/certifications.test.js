import { describe, expect, test } from "vitest";
import { readSample } from "../../../dev/samples/samples.js";
import { getHeldCertificationIds } from "../../src/modules/certifications/certifications.service.js";
import {
  buildCertification,
  completeAssessment,
  createCertification,
  fetchMe,
  findInventoryEntry,
} from "../support/learning.js";
import { createAnalysis, createSavedResume, toSkillLevels } from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const NURSE_RESUME = readSample("resumes", "nurse");

async function signInWithLevels(levels) {
  const { api } = await backend.signInPremium();
  await api
    .patch("/inventory")
    .send({ skills: toSkillLevels(levels) })
    .expect(204);
  return api;
}

describe("recording a certification", () => {
  test("stores every field", async () => {
    const { api } = await backend.signIn();
    const { skillIds, ...fields } = await createCertification(api, {
      expiresOn: "2040-03-05",
      verifyUrl: "https://example.com/verify/1",
      skillIds: ["sql"],
    });
    expect((await api.get("/certifications")).body.items).toEqual([
      { ...fields, skills: [{ id: "sql", name: "SQL" }] },
    ]);
  });

  test.each([
    ["name", " "],
    ["issuedOn", "2020-02-30"],
    ["issuedOn", "0000-01-01"],
    ["expiresOn", "2020-03-04"],
    ["verifyUrl", "ftp://example.com/verify"],
  ])("refuses %s %j", async (field, value) => {
    const { api } = await backend.signIn();
    const { body } = await api
      .post("/certifications")
      .send(buildCertification({ [field]: value }))
      .expect(400);
    expect(body.field).toBe(field);
  });

  test("stores nothing when a skill is unknown", async () => {
    const { api } = await backend.signIn();
    await api
      .post("/certifications")
      .send(buildCertification({ skillIds: ["no-such-skill"] }))
      .expect(404);
    expect((await api.get("/certifications")).body.items).toEqual([]);
  });

  test("a replayed create doesn't undo a later edit", async () => {
    const { api } = await backend.signIn();
    const certification = await createCertification(api);
    await api
      .put(`/certifications/${certification.id}`)
      .send({ ...certification, name: "Renamed" })
      .expect(200);
    await createCertification(api, certification);
    expect((await api.get("/certifications")).body.items).toMatchObject([{ name: "Renamed" }]);
  });

  test("earns XP once, also when it is deleted and added again", async () => {
    const { api } = await backend.signIn();
    const certification = await createCertification(api);
    await api.delete(`/certifications/${certification.id}`).expect(204);
    await createCertification(api, certification);
    await createCertification(api);
    expect((await fetchMe(api)).xp).toBe(50);
  });

  test("answers 404 for another user's id", async () => {
    const certification = await createCertification((await backend.signIn()).api);
    const { api } = await backend.signIn();
    const responses = await Promise.all([
      api.post("/certifications").send(certification),
      api.put(`/certifications/${certification.id}`).send(certification),
      api.delete(`/certifications/${certification.id}`),
    ]);
    expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
  });
});

describe("linked skills", () => {
  test("rise to 70 only when they are lower", async () => {
    const api = await signInWithLevels({ sql: 40, excel: 90 });
    await createCertification(api, { skillIds: ["sql", "excel"] });
    expect(await findInventoryEntry(api, "sql")).toMatchObject({
      level: 70,
      source: "certification",
    });
    expect(await findInventoryEntry(api, "excel")).toMatchObject({ level: 90, source: "manual" });
  });

  test("fall back when they are unlinked", async () => {
    const api = await signInWithLevels({ sql: 40 });
    const certification = await createCertification(api, { skillIds: ["sql"] });
    await api
      .put(`/certifications/${certification.id}`)
      .send({ ...certification, skillIds: [] })
      .expect(200);
    expect((await findInventoryEntry(api, "sql")).level).toBe(40);
  });

  test("fall back when the certification is deleted", async () => {
    const api = await signInWithLevels({ sql: 40 });
    const { id } = await createCertification(api, { skillIds: ["sql"] });
    await api.delete(`/certifications/${id}`).expect(204);
    expect((await findInventoryEntry(api, "sql")).level).toBe(40);
  });

  test("are not lifted again by an edit after a test lowered them", async () => {
    const { api } = await backend.signInPremium();
    const certification = await createCertification(api, { skillIds: ["sql"] });
    await completeAssessment(api, "sql", 3);
    await api
      .put(`/certifications/${certification.id}`)
      .send({ ...certification, name: "Renamed" })
      .expect(200);
    expect((await findInventoryEntry(api, "sql")).level).toBe(30);
  });
});

describe("known certifications", () => {
  test("are suggested with their issuer and skills", async () => {
    const { api } = await backend.signIn();
    const [suggestion] = (await api.get("/certifications/known?q=acls")).body.items;
    expect(suggestion).toMatchObject({
      name: expect.stringContaining("ACLS"),
      issuer: "American Heart Association",
    });
    expect(suggestion.skills).not.toHaveLength(0);
  });

  test("on the resume are offered until they are recorded", async () => {
    const { api } = await backend.signIn();
    await createSavedResume(api, { text: NURSE_RESUME });
    await createCertification(api, { name: "BLS" });
    expect((await api.get("/certifications")).body.suggestions).toMatchObject([
      { name: "Registered Nurse (RN) license" },
    ]);
  });

  test.each([
    ["ACLS", "2099-01-01", "met"],
    ["BLS", "2021-01-01", "check"],
  ])(
    "%s that expires on %s gives a posting's demand the status %s",
    async (name, expiresOn, expectedStatus) => {
      const { api } = await backend.signIn();
      const { id } = await createAnalysis(api, {
        resumeText: NURSE_RESUME,
        postingText: readSample("postings", "icu-nurse"),
      });
      await createCertification(api, { name, expiresOn });
      const { credentials } = (await api.get(`/analysis/${id}`)).body;
      expect(credentials.find((credential) => credential.name.includes(name)).status).toBe(
        expectedStatus,
      );
    },
  );

  test("are held whether they are recorded or on the resume", async () => {
    const { api, user } = await backend.signIn();
    await createSavedResume(api, { text: NURSE_RESUME });
    await createCertification(api, { name: "ACLS" });
    expect(await getHeldCertificationIds(backend.context, user.id)).toEqual(
      new Set(["acls", "bls", "rn"]),
    );
  });
});

describe("an issue date in the future", () => {
  const FUTURE_FIELDS = { issuedOn: "2999-01-01" };

  test("is refused in a new certification", async () => {
    const { api } = await backend.signIn();

    const response = await api.post("/certifications").send(buildCertification(FUTURE_FIELDS));

    expect(response).toMatchObject({ status: 400, body: { field: "issuedOn" } });
  });

  test("is refused in an edit", async () => {
    const { api } = await backend.signIn();
    const { id } = await createCertification(api);

    const response = await api.put(`/certifications/${id}`).send(buildCertification(FUTURE_FIELDS));

    expect(response).toMatchObject({ status: 400, body: { field: "issuedOn" } });
  });
});
