import { expect, test } from "vitest";
import { identifyCertification } from "../../../src/modules/certifications/knownCertifications.js";
import { loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";

const taxonomy = loadTaxonomy();

function findTaxonomyId(name) {
  return identifyCertification(taxonomy, { name, issuer: "Example Institute" }).taxonomyId;
}

test("every suggested name identifies its own certification", () => {
  const mismatches = [...taxonomy.certifications.values()].filter(
    ({ id, name }) => findTaxonomyId(name) !== id,
  );
  expect(mismatches.map(({ name }) => name)).toEqual([]);
});

test.each([
  ["ACLS Provider", "acls"],
  ["cpa", "cpa"],
  ["rn", "rn"],
  ["PMP Exam Prep", null],
  ["CPA (in progress)", null],
  ["CPA Review", null],
  ["Office fire warden", null],
])("%j is identified as %j", (name, expectedId) => {
  expect(findTaxonomyId(name)).toBe(expectedId);
});

test("a state licence takes its state from the issuer", () => {
  const licence = { name: "RN license", issuer: "California Board of Registered Nursing" };
  expect(identifyCertification(taxonomy, licence)).toEqual({ taxonomyId: "rn", region: "US-CA" });
});
