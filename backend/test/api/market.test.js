import { afterEach, expect, test } from "vitest";
import { runInTransaction } from "../../src/config/database.js";
import { importFigures } from "../../src/content/market/importFigures.js";
import { readCuratedFigures } from "../../src/content/market/readFigures.js";
import { storeCuratedFigures } from "../../src/modules/market/figures.service.js";
import { CONTENT_DIRECTORY } from "../../src/reading/skills/taxonomy.js";
import { runScript } from "../support/runScript.js";
import { writeTemporaryFile } from "../support/temporaryFiles.js";
import { setUpBackend } from "../support/testBackend.js";

const PAY_HEADER = "role,region,p25,median,p75,currency,per,publisher,period";
const BRITISH_PAY = "Registered Nurse,GB,30000,35000,42000,GBP,year,Example Survey,2026";

const backend = await setUpBackend();
const { api } = await backend.signInPremium();

afterEach(() => backend.context.database("marketFigures").where({ isCurated: false }).delete());

async function fetchMarket(skill, region) {
  return (await api.get("/market").query({ skill, region }).expect(200)).body;
}

function importLines(lines, options) {
  const filePaths = [writeTemporaryFile("figures.csv", lines.join("\n"))];
  return runInTransaction(backend.context, (transaction) =>
    importFigures(transaction, { filePaths, kind: "pay", ...options }),
  );
}

test("a registered nurse's pay in California is the published figure", async () => {
  expect((await fetchMarket("Registered Nurse", "US-CA")).salary).toMatchObject({
    p25: 122_440,
    p50: 140_270,
    p75: 173_170,
    currency: "USD",
    per: "year",
    publisher: "US Bureau of Labor Statistics",
    period: "2025-05",
    national: false,
  });
});

test("demand falls back to the national index of the role's sector", async () => {
  expect((await fetchMarket("RN", "US-CA")).demand).toMatchObject({
    groups: ["Nursing"],
    unit: "index",
    publisher: "Indeed Hiring Lab",
    period: "2026Q1",
    national: true,
  });
});

test("a role outside every published sector has pay and no demand", async () => {
  expect(await fetchMarket("Truck Driver", "US")).toMatchObject({
    salary: { p50: expect.any(Number) },
    demand: null,
  });
});

test("a skill's figures name the roles that ask for it", async () => {
  expect(await fetchMarket("sql", "US")).toMatchObject({
    subject: { kind: "skill", name: "SQL" },
    salary: { roles: expect.arrayContaining(["Data Analyst"]) },
  });
});

test("a skill that no role lists has the figures of one that it implies, and says so", async () => {
  const { salary } = await fetchMarket("sql", "US");

  expect(await fetchMarket("postgresql", "US")).toMatchObject({
    subject: { name: "PostgreSQL", basisName: "SQL" },
    salary,
  });
});

test.each([
  ["an unknown name", "Dragon Tamer", "US"],
  ["another country", "Registered Nurse", "GB"],
])("%s has no figures", async (_description, skill, region) => {
  expect(await fetchMarket(skill, region)).toMatchObject({ salary: null, demand: null });
});

test("a free user is offered the upgrade", async () => {
  const { api: freeApi } = await backend.signIn();

  expect((await freeApi.get("/market?skill=SQL")).status).toBe(402);
});

test("loading the same content again changes nothing", async () => {
  const { entries } = readCuratedFigures(CONTENT_DIRECTORY, backend.context.taxonomy);

  const report = await runInTransaction(backend.context, (transaction) =>
    storeCuratedFigures(transaction, entries),
  );

  expect(report.unchangedCount).toBe(entries.length);
});

test("imported pay is the fallback for its country's regions", async () => {
  await importLines([PAY_HEADER, BRITISH_PAY]);

  const { salary } = await fetchMarket("Registered Nurse", "GB-SCT");

  expect(salary).toMatchObject({ p50: 35_000, currency: "GBP", national: true });
});

test.each([
  ["2026-05", 99_999],
  ["2024-05", 140_270],
])("the newest pay is shown after importing the period %s", async (period, expectedMedian) => {
  await importLines([PAY_HEADER, `Registered Nurse,US-CA,,99999,,USD,year,Example,${period}`]);

  expect((await fetchMarket("Registered Nurse", "US-CA")).salary.p50).toBe(expectedMedian);
});

test("an imported quarter extends its sector's series", async () => {
  const lines = [
    "role,sector,region,quarter,value,unit,baseline,publisher",
    "Registered Nurse,Nursing,US,Q2 2026,101.5,index,2020-02-01,Indeed Hiring Lab",
  ];
  await importLines(lines, { kind: "demand" });

  const { quarters } = (await fetchMarket("Registered Nurse", "US")).demand;

  expect(quarters.slice(-2)).toMatchObject([
    { quarter: "2026Q1" },
    { quarter: "2026Q2", value: 101.5 },
  ]);
});

test("a row with percentiles out of order is rejected with its line", async () => {
  const report = await importLines([
    PAY_HEADER,
    BRITISH_PAY,
    "Cook,GB,9,8,7,GBP,hour,Example,2026",
  ]);

  expect(report.rejected).toMatchObject([{ line: 3, message: "expected p25 <= p50 <= p75" }]);
});

test("a complete import retires its publisher's missing figures", async () => {
  await importLines([PAY_HEADER, BRITISH_PAY]);

  await importLines([PAY_HEADER, BRITISH_PAY.replace("Registered Nurse", "Cook")], {
    isComplete: true,
  });

  expect((await fetchMarket("Registered Nurse", "GB")).salary).toBeNull();
});

test("the script's dry run reports the change and writes nothing", async () => {
  const filePath = writeTemporaryFile("pay.csv", `${PAY_HEADER}\n${BRITISH_PAY}`);
  const { DATABASE_URL } = backend.context.settings;

  const { stdout } = await runScript("importMarket.js", [filePath, "--kind", "pay", "--dry-run"], {
    DATABASE_URL,
  });

  expect(stdout).toContain("1 added");
  expect((await fetchMarket("Registered Nurse", "GB")).salary).toBeNull();
});
