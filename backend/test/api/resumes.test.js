import { MAX_RESUME_BYTES } from "@stepwell/rules/limits.js";
import { describe, expect, test } from "vitest";
import { buildDocx } from "../../../dev/documents/buildDocx.js";
import { buildPdf } from "../../../dev/documents/buildPdf.js";
import { readSample } from "../../../dev/samples/samples.js";
import {
  createSavedResume,
  postResume,
  uploadResume,
  waitUntilParsed,
} from "../support/mainJob.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const RESUME_TEXT = readSample("resumes", "analyst");

describe("upload", () => {
  test.each([
    ["PDF", buildPdf],
    ["DOCX", buildDocx],
    ["TXT", Buffer.from],
  ])("a %s file is read by its content, whatever its name", async (_format, buildFile) => {
    const { api } = await backend.signIn();

    const resume = await uploadResume(api, await buildFile(RESUME_TEXT), "resume.bin");

    expect(resume.skills).toContainEqual(expect.objectContaining({ skillId: "postgresql" }));
  });

  test("a file name keeps its accents", async () => {
    const { api } = await backend.signIn();

    const { body } = await postResume(api, RESUME_TEXT, "résumé.txt");

    expect(body.fileName).toBe("résumé.txt");
  });

  test("a file over 5 MB is refused and not stored", async () => {
    const { api } = await backend.signIn();

    const { body } = await postResume(api, Buffer.alloc(MAX_RESUME_BYTES + 1, "a")).expect(413);

    expect(body.message).toBe("File too large (max 5 MB)");
    expect((await api.get("/resumes")).body.items).toEqual([]);
  });

  test("a file of exactly 5 MB is accepted", async () => {
    const { api } = await backend.signIn();
    const paddedPdf = Buffer.concat([await buildPdf(RESUME_TEXT)], MAX_RESUME_BYTES);

    expect((await postResume(api, paddedPdf)).status).toBe(201);
  });

  test("a PDF without a text layer fails with its cause", async () => {
    const { api } = await backend.signIn();

    const resume = await uploadResume(api, await buildPdf(""));

    expect(resume).toMatchObject({
      status: "failed",
      error: expect.stringContaining("No text found"),
    });
  });

  test("a failed resume is parsed again on retry", async () => {
    const { api } = await backend.signIn();
    const { id } = await uploadResume(api);
    await backend.context.database("resumes").where({ id }).update({ status: "failed" });

    await api.post(`/resumes/${id}/retry`).expect(200);

    expect((await waitUntilParsed(api, id)).status).toBe("parsed");
  });
});

describe("the free plan's limit", () => {
  test("exactly one of several parallel uploads is accepted", async () => {
    const { api } = await backend.signIn();

    const responses = await Promise.all([postResume(api), postResume(api), postResume(api)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 402, 402]);
  });

  test("a failed resume doesn't count", async () => {
    const { api } = await backend.signIn();
    await uploadResume(api, await buildPdf(""));

    expect((await postResume(api)).status).toBe(201);
  });

  test("a retry can't add a second resume", async () => {
    const { api } = await backend.signIn();
    const failedResume = await uploadResume(api, await buildPdf(""));
    await uploadResume(api);

    expect((await api.post(`/resumes/${failedResume.id}/retry`)).status).toBe(402);
  });

  test("deleting the resume allows another", async () => {
    const { api } = await backend.signIn();
    const resume = await uploadResume(api);
    await api.delete(`/resumes/${resume.id}`).expect(204);

    expect((await postResume(api)).status).toBe(201);
  });
});

describe("review", () => {
  test("saving writes exactly the reviewed skills to the inventory", async () => {
    const { api } = await backend.signIn();
    await createSavedResume(api, { levels: { excel: 80, tableau: 30 } });

    const { body } = await api.get("/inventory");

    expect(body.items).toMatchObject([
      { skillId: "excel", level: 80, source: "resume" },
      { skillId: "tableau", level: 30, source: "resume" },
    ]);
  });

  test("an unknown skill is refused and the saved review stands", async () => {
    const { api } = await backend.signIn();
    const { id } = await createSavedResume(api, { levels: { excel: 80 } });

    await api
      .put(`/resumes/${id}/skills`)
      .send({ skills: [{ skillId: "no-such-skill", level: 10 }] })
      .expect(404);

    expect((await api.get(`/resumes/${id}`)).body.skills).toMatchObject([{ skillId: "excel" }]);
  });

  test("deleting a resume removes only the levels that rest on it", async () => {
    const { api } = await backend.signIn();
    const resume = await createSavedResume(api, { levels: { excel: 80, sql: 60 } });
    await api
      .patch("/inventory")
      .send({ skills: [{ skillId: "sql", level: 75 }] })
      .expect(204);

    await api.delete(`/resumes/${resume.id}`).expect(204);

    expect((await api.get("/inventory")).body.items).toMatchObject([{ skillId: "sql", level: 75 }]);
  });
});
