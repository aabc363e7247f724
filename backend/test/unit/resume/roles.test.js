import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatRoles, readLines } from "../../support/resumeReading.js";

function readRoles(...lines) {
  return formatRoles(readLines("Experience", ...lines));
}

describe("headers", () => {
  test("reads title, employer and dates in any order, with any separator", () => {
    const partsArbitrary = fc.shuffledSubarray(["Staff Accountant", "Elm Freight", "2019 - 2021"], {
      minLength: 3,
    });
    const separatorArbitrary = fc.constantFrom("\n", ", ", " | ", "\t", " • ");
    fc.assert(
      fc.property(partsArbitrary, separatorArbitrary, (parts, separator) => {
        expect(readRoles(parts.join(separator))).toEqual([
          "Staff Accountant | Elm Freight | 2019 | 2021",
        ]);
      }),
    );
  });

  test.each([
    ["a place", "Buyer at Elm Market, Tulsa, OK\n2019 - 2021"],
    ["a bullet", "• Elm Market: Buyer (2019 - 2021)"],
    ["labels", "Employer: Elm Market\nPosition: Buyer\nSalary: 40,000\nDates: 2019 - 2021"],
    ["a duration", "Elm Market\nBuyer\n2019 - 2021 (2 years 1 month)\nGreater Tulsa Area"],
    [
      "a company description",
      "Elm Market\t2019 - 2021\nA grocer with stores in two states.\nBuyer",
    ],
    ["a sentence", "Worked as a Buyer at Elm Market from 2019 to 2021."],
    ["a run-on description", "2019 - 2021\nElm Market - Tulsa, OK Buyer Ordered fresh stock"],
  ])("reads a header with %s", (_description, text) => {
    expect(readRoles(text)).toEqual(["Buyer | Elm Market | 2019 | 2021"]);
  });

  test("keeps a title's qualifier when the employer is elsewhere", () => {
    expect(readRoles("Engineer, Payments\t2019 - 2021", "Elmsoft")).toEqual([
      "Engineer, Payments | Elmsoft | 2019 | 2021",
    ]);
  });

  test("splits a title from the employer that directly follows it", () => {
    expect(readRoles("Buyer II Elm Market Inc 2019 - 2021")).toEqual([
      "Buyer II | Elm Market Inc | 2019 | 2021",
    ]);
  });

  test("takes an unknown title from the position of the known ones", () => {
    const roles = readRoles("Elm Market | Buyer | 2019 - 2021", "Oak Burgers | Crew | 2016 - 2018");
    expect(roles[1]).toBe("Crew | Oak Burgers | 2016 | 2018");
  });

  test("reads roles without dates", () => {
    expect(readRoles("Buyer, Elm Market", "- Ordered stock")).toEqual(["Buyer | Elm Market |  | "]);
  });

  test("reads several roles on one line", () => {
    expect(readRoles("Cashier, Elm Market, 2005-2007; Server, Oak Grill, 2003-2005")).toHaveLength(
      2,
    );
  });

  test("takes no role from a duty that has a title and dates", () => {
    const duty = "- Covered for the store manager during the 2020 - 2021 refit";
    expect(readRoles("Buyer, Elm Market, 2019 - 2021", duty)).toHaveLength(1);
  });

  test("lists a repeated role once", () => {
    const role = "Buyer, Elm Market, 2019 - 2021";
    expect(readRoles(role, "Work History", role)).toHaveLength(1);
  });
});

describe("several roles at one employer", () => {
  test("gives each role the employer above it", () => {
    const roles = readRoles(
      "ELM BANK, Tulsa, OK\t2012 - 2020",
      "Branch Manager (2017 - 2020)",
      "- Ran the branch",
      "Teller (2012 - 2017)",
    );
    expect(roles).toEqual([
      "Branch Manager | ELM BANK | 2017 | 2020",
      "Teller | ELM BANK | 2012 | 2017",
    ]);
  });

  test("starts a new employer at its own line", () => {
    const roles = readRoles(
      "Elmsoft\nTeam Lead\n2020 - 2022\nLed a team of four.\nDeveloper\n2018 - 2020",
      "Oakware\nTester\n2016 - 2018",
    );
    expect(roles.slice(1)).toEqual([
      "Developer | Elmsoft | 2018 | 2020",
      "Tester | Oakware | 2016 | 2018",
    ]);
  });
});

describe("sections", () => {
  test.each([
    "CAREER HISTORY",
    "Relevant Work Experience:",
    "## Where I've worked",
    "W O R K E X P E R I E N C E",
  ])("reads undated roles under %s", (heading) => {
    expect(readLines("Jo Reed", heading, "Buyer, Elm Market").roles).toHaveLength(1);
  });

  test("reads dated roles without a heading", () => {
    expect(readLines("Jo Reed", "Buyer | Elm Market | 2019 - 2021").roles).toHaveLength(1);
  });

  test("reads on past a label inside a role", () => {
    const roles = readRoles(
      "Buyer, Elm Market",
      "Achievements:",
      "- Cut waste",
      "Cashier, Oak Market",
      "Skills",
      "Excel",
    );
    expect(roles).toHaveLength(2);
  });

  test("takes no role from a project", () => {
    expect(
      readRoles(
        "Buyer, Elm Market, 2019 - 2021",
        "Projects",
        "Budget Planner, 2020 - 2021",
        "Skills",
        "Excel",
      ),
    ).toHaveLength(1);
  });
});

test("gives a role the skills used in it, with those they imply", () => {
  const { roles } = readLines(
    "Experience",
    "Buyer, Elm Market, 2019 - 2021",
    "- Queried PostgreSQL",
  );
  expect(roles[0].skillIds).toEqual(expect.arrayContaining(["postgresql", "sql"]));
});
