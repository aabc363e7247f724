import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { findSkill, readLines } from "../../support/resumeReading.js";

const CAREER = "Experience\nBuyer, Elm Market, 2016 - Present";

/** Returns Tableau as used in one role for each of `periods`. */
function readUsedSkill(...periods) {
  const roles = periods.map(
    (period, index) => `Buyer, Store ${index}, ${period}\n- Charted stock in Tableau`,
  );
  return findSkill(readLines("Experience", ...roles), "Tableau");
}

describe("level from use", () => {
  test("is strong after years of recent use", () => {
    const skill = readUsedSkill("Jul 2023 - Present", "Jul 2020 - Jun 2023");
    expect(skill).toMatchObject({ level: 80, reason: "6 years, 2 roles" });
  });

  test("counts overlapping roles once", () => {
    expect(readUsedSkill("Jul 2024 - Present", "Jul 2024 - Jun 2025").reason).toBe(
      "2 years, 2 roles",
    );
  });

  test("fades ten years after the last use", () => {
    expect(readUsedSkill("2012 - 2016")).toMatchObject({
      level: 45,
      reason: "Named once, in 2016",
    });
  });

  test("is working in an undated role", () => {
    expect(readUsedSkill("Remote").level).toBe(60);
  });

  test("is higher in a senior role than in an internship", () => {
    const readLevel = (title) =>
      findSkill(
        readLines(
          "Experience",
          `${title}, Elm Market, 2024 - Present`,
          "- Charted stock in Tableau",
        ),
        "Tableau",
      ).level;
    expect(readLevel("Senior Buyer")).toBeGreaterThan(readLevel("Buying Intern"));
  });

  test("never falls when the role started earlier", () => {
    fc.assert(
      fc.property(fc.integer({ min: 2000, max: 2025 }), fc.nat(20), (startYear, extraYears) => {
        const { level } = readUsedSkill(`${startYear} - Present`);
        expect(readUsedSkill(`${startYear - extraYears} - Present`).level).toBeGreaterThanOrEqual(
          level,
        );
      }),
    );
  });
});

describe("level from a list", () => {
  test("is working for an experienced person", () => {
    const skill = findSkill(readLines(CAREER, "Skills", "Python"), "Python");
    expect(skill).toMatchObject({ level: 60, reason: "Listed in your skills" });
  });

  test("is lower without work history", () => {
    expect(findSkill(readLines("Skills", "Python"), "Python").level).toBe(45);
  });

  test.each([
    ["Excel, basic Python", 35],
    ["Python (expert)", 90],
    ["Familiar with Excel, SQL and Python", 40],
    ["Python - 4 years", 75],
    ["Python ★★☆☆☆", 40],
    ["Python\nIntermediate", 55],
    ["Advanced\nSQL, Python", 80],
    ["Basic Excel, Python", 60],
  ])("rates Python in %j at %i", (text, level) => {
    expect(findSkill(readLines(CAREER, "Skills", text), "Python").level).toBe(level);
  });

  test("keeps the person's own low rating over an implication", () => {
    const skill = findSkill(readLines(CAREER, "Skills", "PostgreSQL, SQL (basic)"), "SQL");
    expect(skill).toMatchObject({ level: 35, reason: "Listed as “basic”" });
  });
});

describe("inferred skills", () => {
  test.each([
    ["SQL", "Implied by PostgreSQL", "Skills\nPostgreSQL"],
    ["Microsoft Office", "Implied by Word and Excel", "Skills\nMicrosoft Word, Microsoft Excel"],
    ["English", "Your resume is in English", CAREER],
    ["Computer literacy", "Your resume was made on a computer", "Skills\nWelding"],
    ["Project management", "From your certification", `${CAREER}\nCertifications\nPMP`],
    [
      "Patient assessment",
      "From your Registered Nurse role",
      "Experience\nStaff Nurse, Elm Clinic, 2020 - 2025",
    ],
  ])("infers %s: %s", (name, reason, text) => {
    expect(findSkill(readLines(text), name)).toMatchObject({ inferred: true, matched: [], reason });
  });

  test("is less sure of an implied skill than of its source", () => {
    const resume = readLines("Skills", "PostgreSQL");
    expect(findSkill(resume, "SQL").confidence).toBeLessThan(
      findSkill(resume, "PostgreSQL").confidence,
    );
  });

  test("rates the subject of a degree", () => {
    const skill = findSkill(
      readLines("Education", "BS Statistics, Elm College, 2020"),
      "Statistics",
    );
    expect(skill).toMatchObject({ level: 45, reason: "From your degree" });
  });
});

describe("what is not a skill", () => {
  test.each([
    [
      "an employer",
      "Salesforce",
      "Experience\nReceptionist, Salesforce, 2019 - 2021\n- Greeted guests at Salesforce",
    ],
    [
      "the employer's product",
      "Notion",
      "Experience\nTester, Notion, 2019 - 2021\n- Tested Slack and Notion links",
    ],
    ["the employer's trade", "Real estate", `${CAREER}\n- Bought stock for a real estate company`],
    ["a customer", "Asana", `${CAREER}\n- Wrote a Jira guide used daily by Dropbox and Asana`],
    ["a temperature", "C", `${CAREER}\n- Logged Python and Java readings at 34 ℃`],
    ["a hobby section", "Photography", `${CAREER}\nHobbies\nPhotography`],
    ["a hobby label", "Photography", `${CAREER}\nSkills\nInterests: photography`],
    ["a pastime", "Photography", `Summary\nIn my spare time I enjoy photography.\n${CAREER}`],
    ["a wish", "Tableau", `Summary\nEager to learn Tableau.\n${CAREER}`],
    ["a denial", "Tableau", `${CAREER}\nSkills\nNo experience with Tableau`],
    ["a scholarship", "Tableau", "Education\nBS, Elm College\nTableau Scholarship"],
  ])("takes no skill from %s", (_description, name, text) => {
    expect(findSkill(readLines(text), name)).toBeUndefined();
  });

  test("lists a personal quality without scoring it", () => {
    const { skills, qualities } = readLines("Skills", "Tableau, punctual");
    expect(qualities).toHaveLength(1);
    expect(skills.map(({ skillId }) => skillId)).not.toContain(qualities[0].skillId);
  });
});

test("keeps a listed term that the taxonomy lacks, as worth a look", () => {
  const skill = findSkill(readLines("Skills", "Excel, Zentrova, Tableau"), "Zentrova");
  expect(skill.skillId).toBeNull();
  expect(skill.confidence).toBeLessThan(0.7);
});

test("quotes the line and marks the skill in it", () => {
  expect(readUsedSkill("2020 - 2025").evidence).toEqual([
    { text: "Charted stock in Tableau", start: 17, end: 24 },
  ]);
});
