import { IMPORTANCE } from "@stepwell/rules/levels.js";
import { expect, test } from "vitest";
import {
  EXPERIENCE_CERTIFICATION_IDS,
  PROGRAM_CERTIFICATION_IDS,
} from "../../../src/modules/paths/planner/credentialOptions.js";
import { buildCourse, planFor, taxonomy } from "./support.js";

function buildEntry(certificationId, skillIds, fields) {
  const defaults = { kind: "certification", pricing: "one-time", cost: 200, hours: 60 };
  return buildCourse(certificationId, skillIds, { certificationId, ...defaults, ...fields });
}

const CATALOG = [
  buildEntry("bls", ["cpr"], { hours: 8 }),
  buildEntry("rn", ["nursing"]),
  buildEntry("pmp", ["project-management"]),
  buildEntry("power-bi-data-analyst", ["power-bi"]),
  buildCourse("ACLS exam prep", ["advanced-life-support"]),
];

function planForCredential(certificationId, options) {
  const { kind, name } = taxonomy.certifications.get(certificationId);
  const credential = {
    kind,
    name,
    anyOf: [{ certificationId }],
    importance: IMPORTANCE.mustHave,
    status: "not_found",
  };
  return planFor({ skills: ["excel"], catalog: CATALOG, credentials: [credential], ...options });
}

test("a required class opens the path", () => {
  expect(planForCredential("bls").steps[0].title).toBe("bls");
});

test("a required exam closes the path", () => {
  const { steps } = planForCredential("pmp", { levels: { "project-management": 75 } });

  expect(steps.at(-1).title).toBe("pmp");
});

test("a credential that a held one covers is not proposed", () => {
  expect(planForCredential("bls", { heldIds: ["acls"] })).toMatchObject({
    catalogTitles: [],
    omittedCredentials: [],
  });
});

test.each([
  ["acls", "We don't list its issuer"],
  ["rn", "approved training"],
  ["pmp", "a goal for later"],
])("%s is left out with its reason: %s", (certificationId, reason) => {
  expect(planForCredential(certificationId)).toMatchObject({
    catalogTitles: [],
    omittedCredentials: [{ reason: expect.stringContaining(reason) }],
  });
});

test("a credential over the budget is named instead of planned", () => {
  expect(planForCredential("bls", { preferences: { budget: 100 } })).toMatchObject({
    catalogTitles: [],
    omittedCredentials: [{ courseId: "bls", reason: "It doesn't fit your budget." }],
  });
});

test.each([
  ["Data Analyst", ["power-bi-data-analyst"]],
  ["Paralegal", []],
])("a %s who needs Power BI is offered the unasked certifications %j", (title, expected) => {
  expect(planFor({ title, skills: ["power-bi"], catalog: CATALOG }).catalogTitles).toEqual(
    expected,
  );
});

test("a certification class takes the place of a course on the same skill", () => {
  const catalog = [
    buildCourse("Food safety", ["food-safety"]),
    buildEntry("servsafe-food-handler", ["food-safety"], { hours: 8 }),
  ];

  const plan = planFor({ title: "Line Cook", skills: ["food-safety"], catalog });

  expect(plan.catalogTitles).toEqual(["servsafe-food-handler"]);
});

test("the entry rules name certifications of the taxonomy", () => {
  const ids = [...PROGRAM_CERTIFICATION_IDS, ...EXPERIENCE_CERTIFICATION_IDS];

  expect(ids.filter((id) => !taxonomy.certifications.has(id))).toEqual([]);
});
