import { beforeEach, expect, onTestFinished, test } from "vitest";
import * as plans from "../../src/modules/plans/plans.service.js";
import { listTitles, loadTestCatalog } from "../support/catalog.js";
import { fetchMe } from "../support/learning.js";
import {
  createPath,
  fetchPath,
  findCourseId,
  getStepUrl,
  listStepTitles,
  PATH_LISTINGS,
  tickStep,
} from "../support/paths.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend({ services: { languageModel: null } });
await loadTestCatalog(backend.context, PATH_LISTINGS);

let api;
let user;
let path;
beforeEach(async () => {
  ({ api, user } = await backend.signInPremium());
  path = await createPath(api);
});

const listAlternatives = (title) => listTitles(api, "", `${getStepUrl(path, title)}/alternatives`);

async function swapCourse(title, newTitle) {
  const courseId = await findCourseId(api, newTitle);
  return api.put(`${getStepUrl(path, title)}/course`).send({ courseId });
}

async function addCourse(title) {
  const courseId = await findCourseId(api, title);
  return api.post(`/paths/${path.id}/steps`).send({ courseId });
}

test("a slower pace takes more weeks and more months of a subscription", async () => {
  const { body } = await api.patch(`/paths/${path.id}`).send({ pace: 5 });

  expect(body).toMatchObject({ estWeeks: 24, totalCost: 147 });
});

test("a step earns XP once, however often it is ticked", async () => {
  const { xp } = await fetchMe(api);

  for (const done of [true, true, false, true]) {
    await tickStep(api, path, "Python Basics", { done }).expect(200);
  }

  expect((await fetchMe(api)).xp).toBe(xp + 20);
});

test("parallel ticks are all kept", async () => {
  await Promise.all(listStepTitles(path).map((title) => tickStep(api, path, title)));

  expect((await fetchPath(api, path)).doneCount).toBe(3);
});

test("a tick counts for the device's date, not the day it syncs", async () => {
  await tickStep(api, path, "Python Basics", { localDate: "2026-03-01" });

  expect((await fetchMe(api)).lastLearnDate).toBe("2026-03-01");
});

test.each([
  ["2026-06-02", "2026-06-02"],
  ["2026-06-03", "2026-06-01"],
  ["2099-01-01", "2026-06-01"],
])("at noon UTC on 2026-06-01, a tick dated %s counts for %s", async (localDate, expectedDate) => {
  backend.clock.setTime("2026-06-01T12:00:00Z");
  onTestFinished(() => backend.clock.setTime(new Date()));

  await tickStep(api, path, "Python Basics", { localDate });

  expect((await fetchMe(api)).lastLearnDate).toBe(expectedDate);
});

test("a tick dated in year 0 is refused", async () => {
  const { status } = await tickStep(api, path, "Python Basics", { localDate: "0000-01-01" });

  expect(status).toBe(400);
});

test("a swapped course takes the step's position", async () => {
  const { body } = await swapCourse("Python Basics", "Python in a Day");

  expect(body).toMatchObject({ totalHours: 80, totalCost: 117.99 });
  expect(body.steps[0].title).toBe("Python in a Day");
});

test("a course in another skill can't replace a step", async () => {
  expect((await swapCourse("Python Basics", "Advanced SQL")).body.code).toBe("not_a_replacement");
});

test("a finished step can't be swapped", async () => {
  await tickStep(api, path, "Python Basics");

  expect((await swapCourse("Python Basics", "Python in a Day")).body.code).toBe("step_done");
});

test("a retired course stays in the path, with a replacement on offer", async () => {
  await loadTestCatalog(backend.context, PATH_LISTINGS.slice(1));
  onTestFinished(() => loadTestCatalog(backend.context, PATH_LISTINGS));

  const { steps } = await fetchPath(api, path);

  expect(steps[0].course).toMatchObject({ title: "Python Basics", isRetired: true });
  expect(await listAlternatives("Python Basics")).toEqual(["Python in a Day"]);
});

test("an added course goes before the project", async () => {
  const { body } = await addCourse("Advanced SQL");

  expect(body.steps.slice(2)).toMatchObject([{ title: "Advanced SQL" }, { kind: "project" }]);
});

test("a course can't be in a path twice", async () => {
  expect((await addCourse("Python Basics")).body.code).toBe("course_in_path");
});

test("a removed step leaves the totals", async () => {
  const { body } = await api.delete(getStepUrl(path, "Tableau Basics"));

  expect(body).toMatchObject({ totalHours: 75, totalCost: 0 });
});

test("after a downgrade the path can be read but not changed", async () => {
  await plans.setPlan(backend.context, user.id, { plan: "free" });

  expect((await tickStep(api, path, "Python Basics")).status).toBe(402);
  expect(await fetchPath(api, path)).toEqual(path);
});

test("another user's path answers 404", async () => {
  const { api: otherApi } = await backend.signInPremium();

  const responses = await Promise.all([
    otherApi.get(`/paths/${path.id}`),
    otherApi.post("/paths").send({ analysisId: path.analysisId }),
    otherApi.post(`/paths/${path.id}/rebuild`),
    otherApi.delete(`/paths/${path.id}`),
    tickStep(otherApi, path, "Python Basics"),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404, 404]);
});
