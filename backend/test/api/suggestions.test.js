import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { createStandInModel } from "../../../dev/languageModel/standInModel.js";
import { listSampleNames, readSample } from "../../../dev/samples/samples.js";
import { ModelError } from "../../src/services/modelError.js";
import { createSavedResume, createTargetJob, uploadResume } from "../support/mainJob.js";
import { setUpBackend, startTestBackend } from "../support/testBackend.js";

const languageModel = createStandInModel();
const generateReply = vi.spyOn(languageModel, "generateReply");
const backend = await setUpBackend({ services: { languageModel } });
const { database } = backend.context;

afterEach(() => generateReply.mockReset());

function waitUntilRead(api, path) {
  return vi.waitFor(
    async () => {
      const { body } = await api.get(path).expect(200);
      expect(body.status).not.toBe("pending");
      return body;
    },
    { timeout: 30_000 },
  );
}

async function readResumeSuggestions(createResume = uploadResume) {
  const { api } = await backend.signIn();
  const resume = await createResume(api);
  const path = `/suggestions/resumes/${resume.id}`;
  return { api, resume, path, suggestions: await waitUntilRead(api, path) };
}

async function readJobSuggestions(text) {
  const { api } = await backend.signIn();
  const job = await createTargetJob(api, text);
  const path = `/suggestions/target-jobs/${job.id}`;
  return { api, job, path, suggestions: await waitUntilRead(api, path) };
}

function answerFirstItem({ api, path, suggestions }, isAccepted) {
  return api.put(`${path}/items/${suggestions.items[0].id}`).send({ isAccepted });
}

function uploadLongResume(lineCount) {
  const duty = "- Opened the shop, greeted the early customers and locked up again at night.\n";
  const text = readSample("resumes", "analyst").replace("- Kept", `${duty.repeat(lineCount)}$&`);
  return (api) => uploadResume(api, text);
}

describe("a resume", () => {
  test.each(listSampleNames("resumes"))("the %s sample gets suggestions", async (name) => {
    const text = readSample("resumes", name);

    const { suggestions } = await readResumeSuggestions((api) => uploadResume(api, text));

    expect(suggestions.items).not.toEqual([]);
  });

  test("doesn't change until a suggestion is accepted", async () => {
    const reading = await readResumeSuggestions();
    await answerFirstItem(reading, false).expect(200);

    const { body } = await reading.api.get(`/resumes/${reading.resume.id}`);

    expect(body.skills.map((skill) => skill.skillId)).not.toContain("forecasting");
  });

  test("a dismissed suggestion is not offered again", async () => {
    const { body } = await answerFirstItem(await readResumeSuggestions(), false);

    expect(body.items).toMatchObject([{ skillId: "inventory-management" }]);
  });

  test("a skill accepted after saving reaches the inventory with its quote", async () => {
    const reading = await readResumeSuggestions(createSavedResume);
    await answerFirstItem(reading, true).expect(200);

    const { body } = await reading.api.get("/inventory/forecasting");

    expect(body.claims[0].evidence[0].text).toContain("quarterly forecast");
  });

  test("a role accepted twice at once is added once", async () => {
    const item = { kind: "role", name: "Treasurer", organization: "Example Club" };
    generateReply.mockResolvedValueOnce({ items: [{ ...item, quote: "was Treasurer" }] });
    const text = readSample("resumes", "analyst").replace(
      "decisions.",
      "decisions. For some years I was Treasurer at Example Club, and kept its books in order.",
    );
    const reading = await readResumeSuggestions((api) => uploadResume(api, text));

    await Promise.all([answerFirstItem(reading, true), answerFirstItem(reading, true)]);

    const { body } = await reading.api.get(`/resumes/${reading.resume.id}`);
    expect(body.roles.filter((role) => role.title === "Treasurer")).toHaveLength(1);
  });

  test("what the built-in reader found is not suggested", async () => {
    generateReply.mockResolvedValueOnce({
      items: [
        { kind: "skill", name: "Postgres", organization: "", quote: "Write PostgreSQL queries" },
        {
          kind: "role",
          name: "Reporting Analyst",
          organization: "",
          quote: "Reporting Analyst, Example",
        },
      ],
    });

    expect((await readResumeSuggestions()).suggestions).toMatchObject({
      status: "done",
      items: [],
    });
  });

  test("suggestions are stored encrypted", async () => {
    const { resume } = await readResumeSuggestions();

    const row = await database("suggestionSets").where({ resumeId: resume.id }).first();

    expect(Object.values(row).join()).not.toContain("forecast");
  });

  test("suggestions are deleted with it", async () => {
    const { api, resume } = await readResumeSuggestions();

    await api.delete(`/resumes/${resume.id}`).expect(204);

    expect(await database("suggestionSets").where({ resumeId: resume.id })).toEqual([]);
  });

  test("another user can neither read nor answer its suggestions", async () => {
    const reading = await readResumeSuggestions();
    const { api } = await backend.signIn();

    const responses = [
      await api.get(reading.path),
      await answerFirstItem({ ...reading, api }, true),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });
});

describe("a job", () => {
  test.each(listSampleNames("postings"))("the %s sample gets suggestions", async (name) => {
    const { suggestions } = await readJobSuggestions(readSample("postings", name));

    expect(suggestions.items).not.toEqual([]);
  });

  test("an accepted requirement is added with its quote", async () => {
    const reading = await readJobSuggestions();
    await answerFirstItem(reading, true).expect(200);

    const { body } = await reading.api.get(`/target-jobs/${reading.job.id}`);

    expect(body.requiredSkills.at(-1)).toMatchObject({
      skillId: "management-reporting",
      evidence: [{ text: "Build reports in Excel for clinic managers" }],
    });
  });
});

describe("a long document", () => {
  test("is read to its end, in parts", async () => {
    await readResumeSuggestions(uploadLongResume(100));

    const lastLines = generateReply.mock.calls.map(([, input]) => input.lines.at(-1));

    expect(lastLines.length).toBeGreaterThan(1);
    expect(lastLines.at(-1)).toContain("basic statistics");
  });

  test("is reported as partly read beyond the limit", async () => {
    const { suggestions } = await readResumeSuggestions(uploadLongResume(600));

    expect(suggestions).toMatchObject({ status: "done", isPartial: true });
  });
});

describe("a failure", () => {
  test("is reported with its cause", async () => {
    generateReply.mockRejectedValueOnce(new ModelError("truncated"));

    const { suggestions } = await readResumeSuggestions();

    expect(suggestions).toMatchObject({
      status: "failed",
      error: expect.stringContaining("cut off"),
    });
  });

  test("can be retried", async () => {
    generateReply.mockRejectedValueOnce(new ModelError("timeout"));
    const { api, path } = await readResumeSuggestions();

    await api.post(`${path}/retry`).expect(200);

    expect((await waitUntilRead(api, path)).items).toHaveLength(2);
  });

  test("is what a lost job becomes", async () => {
    const { api, path, resume } = await readResumeSuggestions();
    await database("suggestionSets").where({ resumeId: resume.id }).update({ status: "pending" });

    backend.clock.advanceBy({ minutes: 3 });

    expect((await api.get(path)).body.status).toBe("failed");
  });
});

test("suggestions are unavailable without a language model", async () => {
  const plainBackend = await startTestBackend({ services: { languageModel: null } });
  onTestFinished(plainBackend.stop);
  const { api } = await plainBackend.signIn();
  const resume = await uploadResume(api);

  const { body } = await api.get(`/suggestions/resumes/${resume.id}`);

  expect(body).toMatchObject({ status: "unavailable", items: [] });
});
