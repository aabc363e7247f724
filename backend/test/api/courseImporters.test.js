import { expect, test } from "vitest";
import { runInTransaction } from "../../src/config/database.js";
import { importCourses } from "../../src/content/courses/importCourses.js";
import { listCourses } from "../support/catalog.js";
import { writeTemporaryFile } from "../support/temporaryFiles.js";
import { setUpBackend } from "../support/testBackend.js";

const MICROSOFT_ITEMS = [
  {
    type: "module",
    title: "Fixture reports in Power BI",
    url: "https://learn.microsoft.com/fixture/?WT.mc_id=api",
    durationInMinutes: 118,
    levels: [{ id: "beginner" }],
  },
  { type: "exam", title: "Fixture exam", url: "https://learn.microsoft.com/fixture-exam/" },
];

/** In each export, the listing on line 2 is imported and the one on line 3 is skipped. */
const EXPORTS = [
  {
    format: "coursera",
    lines: [
      "title,difficulty,course_type,duration,skills,url,is_free",
      'Fixture Bookkeeping,Mixed,Course,ONE_TO_THREE_MONTHS,"Bookkeeping, Payroll",/learn/fixture,True',
      "Fixture de la contabilidad para empresas,Beginner,Course,,,/learn/fixture-es,False",
    ],
    expected: {
      url: "https://www.coursera.org/learn/fixture",
      skillIds: ["bookkeeping"],
      pricing: "subscription",
      isHoursEstimated: true,
    },
  },
  {
    format: "edx",
    lines: [
      "title,level,language,product,marketing_url,skill",
      `Fixture Welding,['Introductory'],['English'],Program,https://www.edx.org/fixture,"['Welding', 'Safety']"`,
      "Fixture Excel,['Introductory'],['Spanish'],Course,https://www.edx.org/fixture-es,[]",
    ],
    expected: { level: "beginner", skillIds: ["welding"], cost: null },
  },
  {
    format: "microsoft-learn",
    lines: ["[", MICROSOFT_ITEMS.map((item) => JSON.stringify(item)).join(",\n"), "]"],
    expected: {
      url: "https://learn.microsoft.com/fixture/",
      skillIds: ["power-bi"],
      hours: 2,
      cost: 0,
    },
  },
  {
    format: "mit-ocw",
    lines: [
      "CR_TITLE,CR_URL,CR_LANGUAGE,CR_KEYWORDS",
      "Fixture Thermodynamics,https://live-qa.ocw.mit.edu/courses/fixture,en,Physics|Engineering",
      "Fixture Optics,https://live-qa.ocw.mit.edu/courses/fixture-fr,fr,Physics",
    ],
    expected: { url: "https://ocw.mit.edu/courses/fixture", skillIds: ["thermodynamics"], cost: 0 },
  },
  {
    format: "udemy",
    lines: [
      "title,level,locale,duration_seconds,is_free,is_practice_test_course,url_course_landing",
      "Fixture Payroll,EXPERT,en-GB,36000,False,False,https://www.udemy.com/course/fixture",
      "Fixture Questions,ALL_LEVELS,en-US,0,False,True,https://www.udemy.com/course/fixture-test",
    ],
    expected: { level: "advanced", skillIds: ["payroll"], hours: 10, isCostTypical: true },
  },
];

const { context, signIn } = await setUpBackend();
const { api } = await signIn();

function importLines(format, lines) {
  const filePaths = [writeTemporaryFile("export", lines.join("\n"))];
  return runInTransaction(context, (transaction) =>
    importCourses(transaction, { filePaths, format }),
  );
}

test.each(EXPORTS)("imports a $format listing", async ({ format, lines, expected }) => {
  await importLines(format, lines);
  expect(await listCourses(api, `q=fixture&provider=${format}`)).toMatchObject([expected]);
});

test.each(EXPORTS)("reports the line of a skipped $format listing", async ({ format, lines }) => {
  expect((await importLines(format, lines)).skipped).toMatchObject([{ line: 3 }]);
});

test("names the missing columns of a file in another format", async () => {
  await expect(importLines("udemy", EXPORTS[0].lines)).rejects.toThrow("urlCourseLanding");
});

test("refuses a truncated JSON export", async () => {
  await expect(importLines("microsoft-learn", ['[{"title":'])).rejects.toThrow(
    "expected a JSON array",
  );
});
