import { describe, expect, it } from "vitest";
import { findCertificationMentions } from "../../../src/reading/skills/certifications.js";
import { findSkillByName, normalizeSkillName } from "../../../src/reading/skills/names.js";
import { matchRole } from "../../../src/reading/skills/roles.js";
import {
  searchCertifications,
  searchRoles,
  searchSkills,
} from "../../../src/reading/skills/search.js";
import { taxonomy } from "./fixtures.js";

describe("normalizeSkillName", () => {
  it("ignores case, hyphens, plurals, ampersands and British spelling", () => {
    expect(normalizeSkillName(" Colour-Charts & Dyes")).toBe("color chart and dye");
  });

  it("keeps C, C++ and C# apart", () => {
    expect(["C", "C++", "C#"].map(normalizeSkillName)).toEqual(["c", "c++", "c#"]);
  });
});

describe("findSkillByName", () => {
  it("finds a skill by its alias", () => {
    expect(findSkillByName("postgres", taxonomy).id).toBe("postgresql");
  });

  it("returns null for text that only contains a name", () => {
    expect(findSkillByName("Python charming", taxonomy)).toBeNull();
  });
});

describe("findCertificationMentions", () => {
  function findIds(text, options) {
    return findCertificationMentions(text, taxonomy, options).map(
      ({ certificationId }) => certificationId,
    );
  }

  it("finds each certification in an enumeration", () => {
    expect(findIds("Current BLS/ACLS")).toEqual(["bls", "acls"]);
  });

  it("skips an ambiguous abbreviation without context", () => {
    expect(findIds("A novel about the CIA")).toEqual([]);
  });

  it("accepts an ambiguous abbreviation beside a credential word", () => {
    expect(findIds("CIA certification")).toEqual(["cia"]);
  });

  it("accepts an ambiguous abbreviation in a credential context", () => {
    expect(findIds("CIA", { isCredentialContext: true })).toEqual(["cia"]);
  });
});

describe("matchRole", () => {
  it.each([
    "RN",
    "Sr. Registered Nurse II",
    "Night Shift Staff Nurse",
    "Registered Nurse (Nights)",
  ])("reads %j as a registered nurse", (title) => {
    expect(matchRole(title, taxonomy).id).toBe("registered-nurse");
  });

  it("ignores word order", () => {
    expect(matchRole("Manager, Marketing", taxonomy).id).toBe("marketing-manager");
  });

  it.each([
    "Registered Nurse Wrangler",
    "Runner for the Marketing Manager",
    "Ward Wrangler - RN",
    "",
  ])("finds no role in %j", (title) => {
    expect(matchRole(title, taxonomy)).toBeNull();
  });
});

describe("search", () => {
  it.each([
    ["an exact name", "java", "java"],
    ["an alias", "golang", "go"],
    ["a prefix", "phlebot", "phlebotomy"],
    ["a missing letter", "acounting", "accounting"],
    ["swapped letters", "pyhton", "python"],
  ])("ranks first the skill meant by %s", (_description, query, expectedId) => {
    expect(searchSkills(query, taxonomy, 5)[0].id).toBe(expectedId);
  });

  it("returns at most limit records", () => {
    expect(searchSkills("management", taxonomy, 3)).toHaveLength(3);
  });

  it("returns nothing for a blank query", () => {
    expect(searchSkills(" ", taxonomy, 5)).toEqual([]);
  });

  it("searches roles", () => {
    expect(searchRoles("staff nurse", taxonomy, 1)[0].id).toBe("registered-nurse");
  });

  it("searches certifications", () => {
    expect(searchCertifications("acls", taxonomy, 1)[0].id).toBe("acls");
  });
});
