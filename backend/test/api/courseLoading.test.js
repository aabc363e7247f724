import { beforeEach, describe, expect, test } from "vitest";
import { runInTransaction } from "../../src/config/database.js";
import { formatSummary } from "../../src/content/changeReport.js";
import { checkLinks } from "../../src/content/courses/checkLinks.js";
import { importCourses } from "../../src/content/courses/importCourses.js";
import {
  buildListing,
  listCourses,
  listTitles,
  loadTestCatalog,
  TEST_PROVIDERS,
  toJsonLines,
} from "../support/catalog.js";
import { startHttpServer } from "../support/httpServer.js";
import { writeTemporaryFile } from "../support/temporaryFiles.js";
import { setUpBackend } from "../support/testBackend.js";

const CURATED = buildListing("open", "First queries", ["sql"]);
const PAYROLL = buildListing("monthly", "Payroll from scratch");
const WELDING = buildListing("monthly", "Welding in a week");

const { context, signIn } = await setUpBackend();
const { api } = await signIn();

function importListings(listings, options) {
  const filePaths = [writeTemporaryFile("listings.jsonl", toJsonLines(listings))];
  return runInTransaction(context, (transaction) =>
    importCourses(transaction, { filePaths, ...options }),
  );
}

beforeEach(async () => {
  await context.database("courses").delete();
  await loadTestCatalog(context, [CURATED]);
});

describe("importing", () => {
  test("tags a listing with the skill in its title", async () => {
    await importListings([PAYROLL, WELDING]);
    expect(await listTitles(api, "skill=payroll")).toEqual([PAYROLL.title]);
  });

  test("changes nothing on a second run", async () => {
    await importListings([PAYROLL]);
    expect(formatSummary(await importListings([PAYROLL]))).toBe(
      "0 added, 0 changed, 0 retired, 1 unchanged, 0 rejected",
    );
  });

  test("reports the line and keys of a change", async () => {
    await importListings([PAYROLL]);
    const { changed } = await importListings([WELDING, { ...PAYROLL, hours: 4 }]);
    expect(changed).toMatchObject([{ line: 2, changedKeys: ["hours"] }]);
  });

  test.each([
    [
      { url: "https://elsewhere.example/a" },
      "url: elsewhere.example is not a host of Monthly Academy",
    ],
    [{ url: "ftp://monthly.example/a" }, "url: expected an http or https link"],
    [{ provider: "Nobody" }, 'provider: "Nobody" is not in providers.jsonl'],
    [{ skills: ["zorbing"] }, 'skills: "zorbing" is not a skill of the taxonomy'],
    [{ certification: "pmp" }, "certification: only the issuer's own entry"],
    [{ title: undefined }, "title: missing"],
  ])("rejects %j with its line and reason", async (fault, expected) => {
    const { rejected } = await importListings([PAYROLL, { ...WELDING, ...fault }]);
    expect(rejected).toMatchObject([{ line: 2, message: expect.stringContaining(expected) }]);
  });

  test("writes nothing in a dry run", async () => {
    expect((await importListings([PAYROLL], { isDryRun: true })).added).toHaveLength(1);
    expect(await listTitles(api)).toEqual([CURATED.title]);
  });

  test("leaves the catalog whole when it fails after writing", async () => {
    function onProgress(label) {
      if (label === "Writing") throw new Error("interrupted");
    }
    await expect(importListings([PAYROLL], { onProgress })).rejects.toThrow("interrupted");
    expect(await context.database("courses").pluck("title")).toEqual([CURATED.title]);
  });

  test("keeps a curated record", async () => {
    await importListings([
      { ...CURATED, title: "Renamed", url: `${CURATED.url}/?utm_source=feed` },
    ]);
    expect(await listTitles(api)).toEqual([CURATED.title]);
  });

  test.each([
    [false, [PAYROLL.title, WELDING.title]],
    [true, [PAYROLL.title]],
  ])("a shorter file with isComplete=%s leaves %j", async (isComplete, expected) => {
    await importListings([PAYROLL, WELDING]);
    await importListings([PAYROLL], { isComplete });
    expect(await listTitles(api, "provider=monthly")).toEqual(expected);
  });

  test("refuses to retire from a file with rejected rows", async () => {
    const result = importListings([PAYROLL, { ...WELDING, hours: -1 }], { isComplete: true });
    await expect(result).rejects.toThrow("Nothing was imported");
  });
});

test("a search with hundreds of matches caps its total and still reaches the last one", async () => {
  await importListings(
    Array.from({ length: 510 }, (_value, index) => buildListing("open", `Payroll ${index}`)),
  );
  expect((await api.get("/courses?q=payroll")).body).toMatchObject({
    total: 500,
    isTotalCapped: true,
  });
  expect(await listTitles(api, "q=payroll&offset=500")).toHaveLength(10);
});

describe("loading the content", () => {
  test("reprices imported courses when their provider's price changes", async () => {
    await importListings([PAYROLL]);
    await loadTestCatalog(
      context,
      [CURATED],
      TEST_PROVIDERS.with(1, { ...TEST_PROVIDERS[1], price: 55 }),
    );
    expect(await listCourses(api, "skill=payroll")).toMatchObject([{ cost: 55 }]);
  });

  test("keeps a dropped course readable, with a replacement", async () => {
    const [{ id }] = await listCourses(api);
    await loadTestCatalog(context, [buildListing("open", "Newer queries", ["sql"])]);
    expect((await api.get(`/courses/${id}`)).body).toMatchObject({
      isRetired: true,
      alternatives: [{ title: "Newer queries" }],
    });
  });
});

describe("checking links", () => {
  const runCheck = (options) => checkLinks(context, { intervalMs: 0, ...options });

  /** Serves one course for each of `statuses`, which the test may change. Null never answers. */
  async function serveCourses(statuses) {
    const origin = await startHttpServer((request, response) => {
      const status = statuses[request.url.slice(1)];
      if (status) response.writeHead(status, { Location: "/gone" }).end();
    });
    const listings = Object.keys(statuses).map((title) =>
      buildListing("open", title, ["sql"], { url: `${origin}/${title}` }),
    );
    await loadTestCatalog(context, listings);
    return listings;
  }

  test("retires only links that are gone", async () => {
    await serveCourses({
      alive: 200,
      blocked: 403,
      down: 503,
      gone: 410,
      missing: 404,
      moved: 301,
    });
    await runCheck();
    expect(await listTitles(api)).toEqual(["alive", "blocked", "down"]);
  });

  test("reports a timeout as unverified", async () => {
    await serveCourses({ slow: null });
    expect((await runCheck({ timeoutMs: 50 })).unverified).toMatchObject([
      { reason: "no answer in 50 ms" },
    ]);
  });

  test("retires nothing in a dry run", async () => {
    await serveCourses({ gone: 410 });
    await runCheck({ isDryRun: true });
    expect(await listTitles(api)).toEqual(["gone"]);
  });

  test("a dead link stays retired when the content is loaded again", async () => {
    const listings = await serveCourses({ gone: 410 });
    await runCheck();
    await loadTestCatalog(context, [...listings, CURATED]);
    expect(await listTitles(api)).toEqual([CURATED.title]);
  });

  test("restores a link that answers again", async () => {
    const statuses = { flaky: 404 };
    await serveCourses(statuses);
    await runCheck();
    statuses.flaky = 200;
    await runCheck();
    expect(await listTitles(api)).toEqual(["flaky"]);
  });

  test("suspects an outage when every link seems dead", async () => {
    await serveCourses({ ...Array(10).fill(404) });
    await expect(runCheck()).rejects.toThrow("Nothing was retired");
  });
});
