import { describe, expect, test } from "vitest";
import { indexByName, listNames, readBody, readRequirements, readText } from "./support.js";

function readCredentials(...lines) {
  return readRequirements(...lines).credentials;
}

describe("degrees", () => {
  test.each([
    ["Bachelor’s degree in accounting", "Bachelor's degree in Accounting"],
    [
      "BS in CS, Physics, or a related field",
      "Bachelor's degree in Computer Science, Physics or a related field",
    ],
    ["JD from an accredited school", "Doctorate in Law (JD)"],
    ["MBA", "Master's degree in Business Administration (MBA)"],
    ["High school diploma or GED", "High school diploma | GED"],
  ])("names %j", (text, name) => {
    expect(listNames(readCredentials(text))).toEqual([name]);
  });

  test("takes no skill from a degree's subjects", () => {
    expect(readRequirements("Degree in Finance, Accounting or Statistics").requirements).toEqual(
      [],
    );
  });

  test("gives a subject to both degrees that share it", () => {
    const [{ anyOf }] = readCredentials("Bachelor's or Master's degree in Chemistry");
    expect(anyOf.map(({ subjects }) => subjects)).toEqual([["Chemistry"], ["Chemistry"]]);
  });

  test("weighs each degree of a line by its own wording", () => {
    const credentials = readCredentials("Associate's degree required, Bachelor's preferred");
    expect(indexByName(credentials, "importance")).toEqual({
      "Associate degree": 3,
      "Bachelor's degree": 1,
    });
  });

  test("notes that an equivalent is accepted", () => {
    expect(readCredentials("Bachelor's degree or equivalent experience")).toMatchObject([
      { equivalentAccepted: true },
    ]);
  });

  test("joins degrees that are traded against years", () => {
    const credentials = readCredentials(
      "Master's degree and 2 years of experience",
      "Bachelor's degree and 4 years of experience",
    );
    expect(listNames(credentials)).toContain("Master's degree | Bachelor's degree");
  });

  test.each([
    "A high degree of accuracy",
    "No degree needed",
    "Must live in GA, MA, MD, ME, MS or NY",
  ])("finds none in %j", (text) => {
    expect(readCredentials(text)).toEqual([]);
  });
});

describe("licences and certifications", () => {
  test("records the state of a licence", () => {
    expect(readCredentials("Current California RN license")).toMatchObject([
      {
        kind: "licence",
        anyOf: [{ name: "Registered Nurse (RN) license, California", region: "US-CA" }],
      },
    ]);
  });

  test("applies a deadline after hiring only to what it follows", () => {
    const credentials = readCredentials("RN license, and ACLS within 90 days of hire");
    expect(credentials.map(({ obtainableAfterHire }) => obtainableAfterHire)).toEqual([
      false,
      true,
    ]);
  });

  test("does not read 'at the time of hire' as a deadline after hiring", () => {
    expect(readCredentials("BLS at the time of hire")).toMatchObject([
      { obtainableAfterHire: false },
    ]);
  });

  test.each([
    ["Current BLS/ACLS", 2],
    ["State licensure (LCSW, LPC, LMFT)", 1],
    ["CPA or CMA certification", 1],
  ])("reads %j as %i credential(s)", (text, count) => {
    expect(readCredentials(text)).toHaveLength(count);
  });

  test("applies 'or equivalent' only to what it follows", () => {
    const credentials = readCredentials("RN license and BLS or equivalent");
    expect(credentials.map(({ equivalentAccepted }) => equivalentAccepted)).toEqual([false, true]);
  });

  test("marks the option of another kind in a choice", () => {
    expect(readCredentials("RN license or Associate degree in Nursing")).toMatchObject([
      { kind: "licence", anyOf: [{}, { kind: "degree", level: "associate" }] },
    ]);
  });

  test("reads an ambiguous abbreviation that is a whole qualification", () => {
    expect(listNames(readCredentials("CPA"))).toEqual(["Certified Public Accountant (CPA)"]);
  });

  test("keeps a certification that the taxonomy lacks", () => {
    expect(listNames(readCredentials("Valid Harbor Pilotage Certificate"))).toEqual([
      "Harbor Pilotage Certificate",
    ]);
  });

  test("takes the licence of a licensed profession from the title", () => {
    expect(listNames(readText("Registered Nurse").credentials)).toEqual([
      "Registered Nurse (RN) license",
    ]);
  });

  test("finds a licence in a line of legal wording", () => {
    const { credentials, requirements } = readRequirements(
      "Must pass a drug test and hold a Class A CDL",
    );
    expect(listNames([...credentials, ...requirements])).toEqual(["Class A CDL"]);
  });
});

describe("experience", () => {
  test.each([
    ["3-5 years of experience", 3],
    ["Minimum of two (2) years in a similar job", 2],
    ["Six months of experience", 0.5],
  ])("reads the years of %j", (text, years) => {
    expect(readCredentials(text)).toMatchObject([{ kind: "experience", anyOf: [{ years }] }]);
  });

  test("records the skill that the years are in", () => {
    expect(readCredentials("3+ years of payroll experience")).toMatchObject([
      { anyOf: [{ name: "3+ years of experience", skillIds: ["payroll"] }] },
    ]);
  });

  test.each(["Must be 18 years or older", "No accidents in the past 3 years"])(
    "finds none in %j",
    (text) => {
      expect(readCredentials(text)).toEqual([]);
    },
  );

  test("leaves the years of a tool to that tool's level", () => {
    expect(readCredentials("2+ years using Python")).toEqual([]);
  });

  test("ignores the employer's own years", () => {
    expect(readBody("The firm has over 15 years of experience in the region.").credentials).toEqual(
      [],
    );
  });
});

describe("industries", () => {
  test("reads a list of industries as one choice", () => {
    expect(readCredentials("Background in the retail or automotive industry")).toMatchObject([
      { kind: "industry", anyOf: [{ name: "Retail" }, { name: "Automotive" }] },
    ]);
  });

  test("leaves an industry word inside a skill's name to the chart", () => {
    expect(readCredentials("Experience in SaaS sales")).toEqual([]);
  });
});
