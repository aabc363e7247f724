import { describe, expect, test } from "vitest";
import { checkCredential } from "../credentials/checkCredential.js";

const NOW = new Date("2026-06-15");
const REQUIREMENTS = [{ anyOf: [{ skillId: "patient-care" }] }];

function getStatus({ kind, obtainableAfterHire, ...option }, profile = {}) {
  const credential = { kind, obtainableAfterHire, anyOf: [{ name: "Credential", ...option }] };
  return checkCredential(credential, {
    profile: { roles: [], education: [], certifications: [], ...profile },
    requirements: REQUIREMENTS,
    now: NOW,
  }).status;
}

describe("a degree", () => {
  const degree = { kind: "degree", level: "bachelor", subjects: ["Accounting", "Finance"] };

  test.each([
    ["the same level and subject", { level: "bachelor", degree: "BS in Finance" }, "met"],
    ["a higher level", { level: "master", degree: "Master of Accounting" }, "met"],
    ["another subject", { level: "bachelor", degree: "BA in History" }, "check"],
    ["one in progress", { level: "bachelor", degree: "BS Finance", inProgress: true }, "check"],
    ["a lower level", { level: "associate", degree: "AS in Accounting" }, "not_found"],
  ])("against %s", (_description, entry, expectedStatus) => {
    expect(getStatus(degree, { education: [entry] })).toBe(expectedStatus);
  });
});

describe("a licence", () => {
  const licence = { kind: "licence", certificationId: "rn", region: "US-CA" };

  test.each([
    ["the same state's", {}, "met"],
    ["another state's", { region: "US-TX" }, "check"],
    ["an expired one", { expiresOn: "2026-05" }, "check"],
    ["one that expires this year", { expiresOn: "2026" }, "met"],
    ["a higher one", { certificationId: "aprn", impliedIds: ["rn"] }, "check"],
    ["an unrelated one", { certificationId: "cpa" }, "not_found"],
  ])("against %s", (_description, overrides, expectedStatus) => {
    const held = { name: "Held", certificationId: "rn", region: "US-CA", ...overrides };
    expect(getStatus(licence, { certifications: [held] })).toBe(expectedStatus);
  });

  test("that is obtainable after hiring is worth checking", () => {
    expect(getStatus({ ...licence, obtainableAfterHire: true })).toBe("check");
  });
});

test("a certification asked for by subject is worth checking against one in that subject", () => {
  const option = { kind: "certification", name: "Salesforce certification" };
  const certifications = [{ name: "Salesforce Certified Administrator" }];

  expect(getStatus(option, { certifications })).toBe("check");
});

describe("years of experience", () => {
  const threeYears = { kind: "experience", years: 3 };
  const buildRole = (start, end, skillIds = ["patient-care"]) => ({ start, end, skillIds });

  test("are met by related roles", () => {
    expect(getStatus(threeYears, { roles: [buildRole("2023-01", "present")] })).toBe("met");
  });

  test("count overlapping roles once", () => {
    const roles = [buildRole("2020-01", "2021-12"), buildRole("2020-06", "2022-05")];
    expect(getStatus(threeYears, { roles })).toBe("not_found");
  });

  test("in another line of work are worth checking", () => {
    expect(getStatus(threeYears, { roles: [buildRole("2010", "2020", ["welding"])] })).toBe(
      "check",
    );
  });

  test("without dates are worth checking", () => {
    expect(getStatus(threeYears, { roles: [buildRole(null, null)] })).toBe("check");
  });
});
