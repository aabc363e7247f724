import { expect, test } from "vitest";
import {
  CONTENT_ROUTES,
  createFullAccount,
  IMPERSONAL_TABLES,
  listRequestsWithIds,
  PUBLIC_ROUTES,
} from "../support/accountFixtures.js";
import { isRequestFor, ROUTES } from "../support/routeTable.js";
import { setUpBackend } from "../support/testBackend.js";
import { dumpTables } from "../support/testDatabase.js";

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function sendRequest(api, [method, url, body]) {
  return api[method.toLowerCase()](url).send(body);
}

const backend = await setUpBackend();
const owner = await createFullAccount(backend);
const ownerRequests = listRequestsWithIds(owner);
const { api: otherApi } = await createFullAccount(backend);

test("every route that is not public refuses a missing token", async () => {
  const openRouteNames = [];
  for (const { method, path, name } of ROUTES) {
    const { status } = await sendRequest(backend.anonymousApi, [method, path]);
    if (status !== 401) openRouteNames.push(name);
  }

  expect(openRouteNames.sort()).toEqual(PUBLIC_ROUTES.toSorted());
});

test("every route with an id has a fixture", () => {
  const uncoveredRouteNames = ROUTES.filter(
    ({ path, name }) => path.includes(":") && !CONTENT_ROUTES.includes(name),
  )
    .filter((route) => !ownerRequests.some((request) => isRequestFor(route, request)))
    .map(({ name }) => name);

  const remedy = "Add these routes to listRequestsWithIds in test/support/accountFixtures.js";
  expect(uncoveredRouteNames, remedy).toEqual([]);
});

test("every route refuses another user's ids, and changes nothing", async () => {
  const dumpUserTables = () => dumpTables(backend.context.database, IMPERSONAL_TABLES);
  const tablesBefore = await dumpUserTables();

  for (const [method, url, body] of ownerRequests) {
    const { status } = await sendRequest(otherApi, [method, url, body]);
    expect.soft(status, `${method} ${url}`).toBe(404);
  }

  expect(await dumpUserTables()).toEqual(tablesBefore);
});

test("no list holds another user's ids", async () => {
  const ownerIds = ownerRequests.flatMap(([, url]) => url.match(UUID_PATTERN) ?? []);
  const listingRoutes = ROUTES.filter(
    ({ method, path }) => method === "GET" && !path.includes(":"),
  );

  for (const { path } of listingRoutes) {
    const { text } = await otherApi.get(path);
    const leakedIds = ownerIds.filter((id) => text.includes(id));
    expect.soft(leakedIds, path).toEqual([]);
  }
});

// Without this control, a fixture with a wrong URL would pass as a refusal.
test("every fixture succeeds for its owner", async () => {
  const account = await createFullAccount(backend);
  const requests = listRequestsWithIds(account);
  const deletions = requests.filter(([method]) => method === "DELETE").reverse();
  const otherRequests = requests.filter(([method]) => method !== "DELETE");

  for (const [method, url, body] of [...otherRequests, ...deletions]) {
    const { status, text } = await sendRequest(account.api, [method, url, body]);
    expect.soft(status, `${method} ${url}: ${text}`).toBeLessThan(300);
  }
});
