import { describe, expect, it } from "vitest";
import { findUnknownTerms } from "../../../src/reading/skills/unknownTerms.js";
import { findMentions, taxonomy } from "./fixtures.js";

function findNames(text, { isList = false } = {}) {
  const terms = findUnknownTerms({ text, isList }, findMentions(text, { isList }), taxonomy);
  return terms.map((term) => term.name);
}

describe("findUnknownTerms in a skills list", () => {
  it("keeps a product name", () => {
    expect(findNames("Payroll, Ledgerly Pro", { isList: true })).toEqual(["Ledgerly Pro"]);
  });

  it("keeps a noun phrase that ends like a known skill", () => {
    expect(findNames("Welding, Kiln maintenance", { isList: true })).toEqual(["Kiln maintenance"]);
  });

  it("keeps an ordinary word between two tools", () => {
    expect(findNames("MATLAB, Walnut, Python", { isList: true })).toEqual(["Walnut"]);
  });

  it.each([
    ["a label", "DevTooling: Python"],
    ["a level", "Python (Advanced), SQL"],
    ["self-praise", "Outstanding Performance"],
    ["a certification", "Python, CISSP"],
    ["a city", "Python, Atlanta"],
    ["a vendor", "Python, Motorola"],
    ["a company's name away from any tool", "Payroll, Marlowe-Brandt"],
    ["a word fragment", "Payroll, San"],
    ["a working arrangement", "Payroll, Flexible scheduling"],
    ["a phrase of general words", "Payroll, Technical management"],
    ["a list of clients", "Clients include: Ledgerly, Marlowco"],
    ["a state", "Python, Nebraska"],
    ["the abbreviation of a known skill", "Account reconciliation (ACR)"],
  ])("skips %s", (_description, text) => {
    expect(findNames(text, { isList: true })).toEqual([]);
  });
});

describe("findUnknownTerms in prose", () => {
  it("keeps a name that is enumerated with known tools", () => {
    expect(findNames("Experience with Tableau, Chartwise or Power BI")).toEqual(["Chartwise"]);
  });

  it.each([
    ["a name with no tool beside it", "Ran payroll in Leeds, Harrogate and York"],
    ["a negated name", "No experience with Tableau, Chartwise or Power BI"],
    ["the next duty", "Handled payroll, ordered lunches and greeted guests"],
  ])("skips %s", (_description, text) => {
    expect(findNames(text)).toEqual([]);
  });
});
