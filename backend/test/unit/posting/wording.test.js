import { describe, expect, test } from "vitest";
import { indexByName, listNames, readBody, readRequirements, readText } from "./support.js";

function readImportances(...lines) {
  return indexByName(readRequirements(...lines).requirements, "importance");
}

function readNames(...lines) {
  return listNames(readRequirements(...lines).requirements);
}

describe("nice-to-haves", () => {
  test.each(["Ideally, you'll have", "Valued but not required"])(
    "follow the heading %j",
    (heading) => {
      expect(readImportances("Knowledge of SQL", heading, "Knowledge of Tableau")).toEqual({
        SQL: 3,
        Tableau: 1,
      });
    },
  );

  test.each([
    "Tableau experience is a major advantage",
    "Experience with Tableau helpful",
    "(Nice to have) Experience with Tableau",
    "The clinic prefers experience with Tableau",
  ])("include %j", (line) => {
    expect(readImportances(line)).toEqual({ Tableau: 1 });
  });

  test("follow a lead-in that has no colon", () => {
    const leadIn = "Experience in the following areas is preferred";
    expect(readImportances(leadIn, "Payroll", "Tableau")).toEqual({ Payroll: 1, Tableau: 1 });
  });

  test("leave out earlier items that have their own cue", () => {
    const line = "Expertise in SQL, knowledge of payroll, Tableau experience is a plus";
    expect(readImportances(line)).toEqual({ SQL: 3, Payroll: 3, Tableau: 1 });
  });
});

describe("lost line breaks", () => {
  const FILLER =
    "Must be on site early on weekdays and stay until the last van is back at the depot, in any weather and in any season.";

  test("are restored in a numbered list", () => {
    expect(readNames("1. Knowledge of SQL2. Knowledge of Tableau3. Own car")).toEqual([
      "SQL",
      "Tableau",
    ]);
  });

  test("are restored after an item that ends in “experience”", () => {
    const line = `${FILLER} Two years of payroll experience Tableau knowledge preferred`;
    expect(readImportances(line)).toEqual({ Payroll: 3, Tableau: 1 });
  });

  test("are not invented inside a capitalised name", () => {
    expect(readNames(`${FILLER} Experience in Graphic Design of menus`)).toEqual([
      "Graphic design",
    ]);
  });
});

describe("skills that only their context reveals", () => {
  test.each([
    ["Able to trouble shoot on site", "Troubleshooting"],
    ["Able to weld thin brackets", "Welding"],
    ["Experience with story boarding", "Storyboarding"],
    ["Three years of management experience", "People management"],
  ])("%j asks for %s", (line, name) => {
    expect(readNames(line)).toContain(name);
  });

  test("the title settles an ambiguous term", () => {
    const posting = readText(
      "Medical Coder\nRequirements\nTwo years of hospital coding experience",
    );
    expect(listNames(posting.requirements)).toEqual(["Medical coding"]);
  });
});

describe("words that are no skill", () => {
  test.each([
    ["a company", "Experience with Excel, Goldman Sachs"],
    ["a metric", "Knowledge of Excel, ARR and LTV"],
    ["a lone ordinary word", "Knowledge of Excel and signage"],
    ["the end of a compound", "Experience with Excel and five (or six)-figure grant billing"],
    ["an industry", "Knowledge of Excel, and experience in kiln firing or other industries"],
    ["an event", "Knowledge of Excel and experience with events such as KILNCON"],
  ])("%s gives no row", (_description, line) => {
    const options = readRequirements(line).requirements.flatMap(({ anyOf }) => anyOf);
    expect(options.filter(({ skillId }) => skillId === null)).toEqual([]);
  });

  test("a vendor's mission does not ask for its product", () => {
    const posting = readBody("Responsibilities", "Advance Tableau's mission in schools");
    expect(posting.requirements).toEqual([]);
  });

  test("an adjective is not read as the object of an inverted term", () => {
    expect(readNames("Must file a statement of financial interests")).toEqual([]);
  });
});
