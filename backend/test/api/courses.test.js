import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { listCredentialCourses } from "../../src/modules/courses/courses.service.js";
import { buildListing, listCourses, listTitles, loadTestCatalog } from "../support/catalog.js";
import { setUpBackend } from "../support/testBackend.js";

const LISTINGS = [
  buildListing("open", "First queries", ["sql"], { level: "beginner", hours: 6 }),
  buildListing("open", "Window functions", ["sql"], { level: "advanced", hours: 12 }),
  buildListing("monthly", "SQL for analysts", ["sql", "excel"], { level: "beginner", hours: 50 }),
  buildListing("shop", "Ward SQL", ["sql"], { level: "beginner" }),
  buildListing("shop", "Pivot practice", ["excel"], { hours: 5, price: 30 }),
  buildListing("open", "Modern C++", ["c-plus-plus"]),
  buildListing("open", "C# basics", ["c-sharp"]),
  buildListing("open", "JavaScript basics", ["javascript"]),
  buildListing("open", "Running clusters", ["kubernetes"]),
  buildListing("shop", "PMP exam prep", ["project-management"]),
  buildListing("shop", "The PMP exam", ["project-management"], {
    kind: "certification",
    certification: "pmp",
  }),
];

const backend = await setUpBackend();
await loadTestCatalog(backend.context, LISTINGS);
const { api, user } = await backend.signIn();

const findCourse = async (text, agent = api) => (await listCourses(agent, `q=${text}`))[0];
const listRecommended = (agent, query) => listTitles(agent, query, "/courses/recommended");

async function signInWithPreferences(preferences) {
  const session = await backend.signIn();
  await session.api.put("/courses/preferences").send(preferences).expect(200);
  return session.api;
}

describe("search", () => {
  test.each([
    ["skill=Microsoft Excel", ["Pivot practice", "SQL for analysts"]],
    ["skill=no such skill", []],
    ["provider=monthly academy", ["SQL for analysts"]],
    ["provider=monthly&skill=&q=", ["SQL for analysts"]],
    ["provider=nobody", []],
    ["skill=sql&price=free", ["First queries", "Window functions"]],
    ["skill=sql&price=paid", ["SQL for analysts", "Ward SQL"]],
    ["length=short", ["First queries", "Pivot practice"]],
    ["level=advanced", ["Window functions"]],
    ["kind=certification", ["The PMP exam"]],
    ["q=c%2B%2B", ["Modern C++"]],
    ["q=java", []],
    ["q=project manager", ["PMP exam prep", "The PMP exam"]],
    ["q=k8s", ["Running clusters"]],
    ["q=kubernets", ["Running clusters"]],
    ["q=window func", ["Window functions"]],
    ["q=sql&skill=excel", ["SQL for analysts"]],
    ["q=' | !%25 \\", []],
  ])("%s finds %j", async (query, expected) => {
    const { body } = await api.get(`/courses?${query}`).expect(200);
    expect(body.items.map((course) => course.title).sort()).toEqual(expected);
    expect(body.total).toBe(expected.length);
  });

  test("several skills take turns", async () => {
    expect(await listTitles(api, "skill=sql&skill=excel&limit=2")).toEqual([
      "First queries",
      "Pivot practice",
    ]);
  });

  test.each(["", "skill=sql&skill=excel", "q=sql"])(
    "pages of '%s' join up to the whole list",
    async (query) => {
      const pages = await Promise.all(
        LISTINGS.map((_listing, offset) => listTitles(api, `${query}&limit=1&offset=${offset}`)),
      );
      expect(pages.flat()).toEqual(await listTitles(api, query));
    },
  );

  test("an unknown price is null", async () => {
    expect(await findCourse("ward")).toMatchObject({
      provider: "Course Shop",
      cost: null,
      currency: "USD",
    });
  });

  test("refuses a limit over 100", async () => {
    const { body } = await api.get("/courses?limit=101").expect(400);
    expect(body.message).toBe("limit is a whole number from 1 to 100");
  });
});

describe("recommendations", () => {
  test.each([
    [0, "First queries"],
    [65, "Window functions"],
  ])("at level %i start with %s", async (level, expected) => {
    expect(await listRecommended(api, `skill=sql&level=${level}&limit=1`)).toEqual([expected]);
  });

  test("offer each provider before a second course of one", async () => {
    expect(await listRecommended(api, "skill=sql")).toEqual([
      "First queries",
      "SQL for analysts",
      "Ward SQL",
    ]);
  });

  test("a course's alternatives are other providers' courses", async () => {
    const { body } = await api.get(`/courses/${(await findCourse("first")).id}`);
    expect(body.alternatives.map((course) => course.title)).toEqual([
      "SQL for analysts",
      "Ward SQL",
    ]);
  });

  test("only the issuer's own entry stands for a credential", async () => {
    expect(await listCredentialCourses(backend.context, user.id, ["pmp"])).toMatchObject([
      { title: "The PMP exam" },
    ]);
  });
});

describe("preferences", () => {
  test.each([
    [{ isFreeOnly: true }, ["First queries", "Window functions"]],
    [{ budget: 60 }, ["First queries", "SQL for analysts", "Window functions"]],
    [{ excludedProviderIds: ["open"] }, ["SQL for analysts", "Ward SQL"]],
    [{ preferredProviderIds: ["shop"] }, ["Ward SQL", "First queries", "SQL for analysts"]],
    [
      { isFreeOnly: true, subscribedProviderIds: ["monthly"] },
      ["SQL for analysts", "First queries", "Window functions"],
    ],
  ])("%j recommend %j", async (preferences, expected) => {
    expect(await listRecommended(await signInWithPreferences(preferences), "skill=sql")).toEqual(
      expected,
    );
  });

  test("apply to a search unless it ignores them", async () => {
    const agent = await signInWithPreferences({ isFreeOnly: true });
    expect(await listTitles(agent, "q=pivot practice")).toEqual([]);
    expect(await listTitles(agent, "q=pivot practice&ignorePreferences=true")).toEqual([
      "Pivot practice",
    ]);
  });

  test.each([
    [{ preferredProviderIds: ["open"], excludedProviderIds: ["open"] }, 400],
    [{ budget: -5 }, 400],
    [{ preferredProviderIds: ["nobody"] }, 404],
  ])("%j are refused with %i", async (preferences, expected) => {
    expect((await api.put("/courses/preferences").send(preferences)).status).toBe(expected);
  });
});

describe("saved courses", () => {
  async function signInAndSave(...states) {
    const { api: agent } = await backend.signIn();
    const { id } = await findCourse("first");
    for (const isSaved of states)
      await agent.put(`/courses/${id}/saved`).send({ isSaved }).expect(204);
    return agent;
  }

  test("saving twice saves once", async () => {
    expect(await listTitles(await signInAndSave(true, true), "", "/courses/saved")).toEqual([
      "First queries",
    ]);
  });

  test("a course can be removed again", async () => {
    expect(await listTitles(await signInAndSave(true, false), "", "/courses/saved")).toEqual([]);
  });

  test("are not shown to another user", async () => {
    await signInAndSave(true);
    expect(await listTitles(api, "", "/courses/saved")).toEqual([]);
  });

  test("an unknown course answers 404", async () => {
    expect((await api.put(`/courses/${randomUUID()}/saved`).send({ isSaved: true })).status).toBe(
      404,
    );
  });
});

test("a provider has its price, that price's date and its counts", async () => {
  const { body } = await api.get("/providers/monthly");
  expect(body).toMatchObject({ price: 49, priceAsOf: "2026-09", courseCount: 1, freeCount: 0 });
});
