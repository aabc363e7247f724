import { describe, expect, test } from "vitest";
import { listNames, readRequirements } from "./support.js";

function listCredentialNames(text) {
  return listNames(readRequirements(text).credentials);
}

describe("certifications that the taxonomy lacks", () => {
  test.each([
    ["Must hold a valid rope access certification", "Rope access certification"],
    ["Zendesk certifications preferred", "Zendesk certification"],
    ["Certification in tree climbing is a plus", "Tree climbing certification"],
    ["Certifications such as IRATA or SPRT", "IRATA | SPRT"],
    ["A current port facility clearance", "Port facility clearance"],
  ])("names %j", (text, name) => {
    expect(listCredentialNames(text)).toEqual([name]);
  });

  test("takes an acronym beside a known credential for another", () => {
    expect(listCredentialNames("PMP or QPMX preferred")).toEqual([
      "Project Management Professional (PMP) | QPMX",
    ]);
  });

  test.each([
    "Relevant technical certifications are a plus",
    "Valid Ohio license",
    "Experience running supplier certification audits",
    "Relevant certifications and experience with QPMX",
  ])("finds none in %j", (text) => {
    expect(listCredentialNames(text)).toEqual([]);
  });

  test("does not ask for a category as well as its members", () => {
    expect(listCredentialNames("Must hold clinical licensure (LCSW, LMFT)")).toHaveLength(1);
  });
});

test("knows the levels of security clearance", () => {
  const [{ anyOf }] = readRequirements("Active Top Secret security clearance").credentials;
  expect(anyOf).toMatchObject([{ certificationId: "top-secret-clearance" }]);
});

describe("industries that no word list holds", () => {
  test.each([
    ["Experience in the toy or giftware industries", "Toy industry | Giftware industry"],
    ["Knowledge of the craft beer sector", "Craft beer"],
    ["Cruise industry experience is a plus", "Cruise industry"],
    ["Experience in a correctional setting", "Correctional setting"],
    ["Experience on airport projects", "Airport projects"],
    ["Prior pawnshop experience is a plus", "Pawnshop experience"],
    ["Background in fintech or tourism", "Fintech | Tourism"],
    ["Experience in the tabletop gaming industry", "Tabletop gaming"],
  ])("names %j", (text, name) => {
    expect(listCredentialNames(text)).toEqual([name]);
  });

  test.each([
    "Experience in a fast-paced environment",
    "Ability to work in a refrigerated environment",
    "Experience in a related industry",
    "You deliver a great customer experience",
    "Experience in upkeep or a related field",
  ])("finds none in %j", (text) => {
    expect(listCredentialNames(text)).toEqual([]);
  });
});
