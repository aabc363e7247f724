import { expect, test } from "vitest";
import { tagSkills } from "../../../src/content/courses/tagSkills.js";
import { isForeignTitle } from "../../../src/reading/language.js";
import { loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";

const taxonomy = loadTaxonomy();

test.each([
  ["the title's skills in order", "Payroll with QuickBooks", [], ["payroll", "quickbooks"]],
  ["no skill that only the topics name", "Your first office job", ["Payroll"], []],
  ["no unconfirmed abbreviation", "Preparing for the AP exam", [], []],
  [
    "no skill outside the topics' fields",
    "Plumbing for cloud teams",
    ["Docker", "Kubernetes", "Terraform"],
    [],
  ],
  ["no language of instruction", "QuickBooks (English)", [], ["quickbooks"]],
])("tags %s", (_name, title, topics, expected) => {
  expect(tagSkills({ title, topics }, taxonomy)).toEqual(expected);
});

test.each([
  ["Contabilidad para pequeñas empresas", true],
  ["Основы бухгалтерии", true],
  ["Django and HTMX: build a to-do app", false],
  ["Write a résumé that gets read", false],
])("'%s' is foreign: %s", (title, expected) => {
  expect(isForeignTitle(title)).toBe(expected);
});
