import { describe, expect, test } from "vitest";
import { indexByName, listNames, readBody, readRequirements, readText } from "./support.js";

describe("importance", () => {
  test("follows the section", () => {
    const { requirements } = readBody(
      "Duties",
      "Track orders in NetSuite",
      "Requirements",
      "SQL",
      "Nice to have",
      "Python",
    );
    expect(indexByName(requirements, "importance")).toEqual({ SQL: 3, NetSuite: 2, Python: 1 });
  });

  test.each([
    ["Excel required; QuickBooks a plus", { Excel: 3, QuickBooks: 1 }],
    ["Experience with Python and SQL, Tableau is a plus", { Python: 3, SQL: 3, Tableau: 1 }],
    ["Experience with Python, SQL and Tableau is a plus", { Python: 1, SQL: 1, Tableau: 1 }],
    ["Knowledge of GAAP is essential and IFRS is desirable", { GAAP: 3, IFRS: 1 }],
    ["Experience with SQL (ideally Snowflake) and Python", { SQL: 3, Snowflake: 1, Python: 3 }],
    ["Python (required), Docker (preferred)", { Python: 3, Docker: 1 }],
    ["Figma is helpful but not required", { Figma: 1 }],
    ["Knowledge of SQL or willingness to learn", { SQL: 1 }],
    ["Bonus: Docker\nExperience with SQL", { Docker: 1, SQL: 3 }],
    ["Tools including but not limited to Jira, Figma", { Jira: 2, Figma: 2 }],
    ["No experience with SQL is needed", {}],
  ])("weighs %j", (text, expected) => {
    expect(indexByName(readRequirements(text).requirements, "importance")).toEqual(expected);
  });

  test("keeps a nice-to-have optional although a duty mentions it", () => {
    const { requirements } = readBody(
      "Duties",
      "Log calls in Salesforce",
      "Nice to have",
      "Salesforce",
    );
    expect(indexByName(requirements, "importance")).toMatchObject({ Salesforce: 1 });
  });
});

describe("level", () => {
  test.each([
    ["Experience with SQL", { SQL: 60 }],
    ["Expert in SQL and familiar with Python", { SQL: 90, Python: 40 }],
    ["5+ years of Java", { Java: 75 }],
    ["Python (advanced), SQL (basic)", { Python: 75, SQL: 40 }],
    ["Strong SQL skills, Power BI a plus", { SQL: 75, "Power BI": 40 }],
    ["Experience with deep learning and SQL", { "Deep learning": 60, SQL: 60 }],
  ])("rates %j", (text, expected) => {
    expect(indexByName(readRequirements(text).requirements, "minLevel")).toEqual(expected);
  });
});

describe("alternatives", () => {
  test.each([
    ["Tableau, Looker or Power BI", ["Tableau | Looker | Power BI"]],
    ["Tableau, Looker and Power BI", ["Tableau", "Looker", "Power BI"]],
    ["SQL and Python or Java", ["SQL", "Python | Java"]],
    ["One or more of Python, Java, Kotlin", ["Python | Java | Kotlin"]],
    ["Experience with one of the following:\nPython\nJava", ["Python | Java"]],
    ["Experience with Salesforce (or HubSpot)", ["Salesforce | HubSpot"]],
    ["A modern framework (e.g., Django, Laravel)", ["Django | Laravel"]],
    ["AWS/Azure", ["AWS | Azure"]],
    ["HTML/CSS", ["HTML", "CSS"]],
  ])("groups %j", (text, expected) => {
    expect(listNames(readRequirements(text).requirements)).toEqual(expected);
  });
});

describe("one row for one thing", () => {
  test("merges two spellings and quotes both lines", () => {
    const lines = ["Experience with Postgres", "You can tune PostgreSQL"];
    const [requirement, ...others] = readRequirements(...lines).requirements;
    expect(others).toEqual([]);
    expect(requirement.evidence.map(({ text }) => text)).toEqual(lines);
  });

  test("drops a choice that another must-have already settles", () => {
    expect(listNames(readRequirements("Python or Java", "Strong Python").requirements)).toEqual([
      "Python",
    ]);
  });

  test("replaces a suite with the parts that are named", () => {
    const { requirements } = readRequirements("Microsoft Office (Word, Excel and Outlook)");
    expect(listNames(requirements)).toEqual(["Word", "Excel", "Outlook"]);
  });
});

describe("skills that the taxonomy lacks", () => {
  test.each([
    ["Experience with Zentrova is required", "Zentrova"],
    ["Experience with Jira, Lantern and Figma", "Lantern"],
    ["Knowledge of kiln calibration", "Kiln calibration"],
    ["Experience working with marine coatings", "Marine coatings"],
    ["Solid ferry ticketing experience preferred", "Ferry ticketing"],
  ])("keeps the term in %j", (text, name) => {
    const options = readRequirements(text).requirements.flatMap(({ anyOf }) => anyOf);
    expect(options).toContainEqual(expect.objectContaining({ skillId: null, name }));
  });

  test.each([
    "Experience in a similar role",
    "Knowledge of engagement strategies",
    "Experience in EMEA",
    "Relevant work experience",
    "Santa Rosa",
  ])("finds none in %j", (text) => {
    expect(readRequirements(text).requirements).toEqual([]);
  });
});

describe("selection", () => {
  const TOOLS = `Jira Figma Docker Kubernetes Terraform Ansible Jenkins Grafana Datadog Splunk Redis
    MongoDB MySQL Django Laravel GraphQL Kotlin TypeScript Tableau Salesforce`.split(/\s+/);

  test("keeps every stated requirement", () => {
    const lines = TOOLS.map((tool) => `Experience with ${tool}`);
    expect(readRequirements(...lines).requirements).toHaveLength(TOOLS.length);
  });

  test("limits the rows that come from duties", () => {
    const lines = TOOLS.map((tool) => `Use ${tool} daily`);
    expect(readBody("Duties", ...lines).requirements).toHaveLength(18);
  });

  test("drops a duty's skill from a field that nothing else in the posting shares", () => {
    const duties = [
      "Assess patients",
      "Administer medications",
      "Record vital signs",
      "Provide wound care",
      "Educate patients",
      "Develop a database on each patient",
    ];
    expect(listNames(readBody("Duties", ...duties).requirements)).not.toContain("Database design");
  });

  test("makes a tool in the title a must-have", () => {
    const { requirements } = readText("Kotlin Developer\nMust know SQL");
    expect(indexByName(requirements, "importance")).toEqual({ Kotlin: 3, SQL: 3 });
  });

  test("ignores a team's name in the title", () => {
    const { requirements } = readText("Engineer, Customer Success\nMust know SQL");
    expect(listNames(requirements)).toEqual(["SQL"]);
  });

  test("lists a personal quality without scoring it", () => {
    const { requirements, qualities } = readRequirements("A team player");
    expect({ requirements, qualities }).toEqual({
      requirements: [],
      qualities: [{ skillId: "teamwork", name: "Teamwork" }],
    });
  });
});
