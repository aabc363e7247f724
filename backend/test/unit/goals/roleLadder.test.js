import { expect, test } from "vitest";
import { getTitleRank, listNeighbouringRoles } from "../../../src/modules/goals/roleLadder.js";
import { loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";

const taxonomy = loadTaxonomy();

test.each([
  ["Junior Accountant", "entry"],
  ["Accountant", "individual"],
  ["Sr. Accountant", "senior"],
  ["Account Manager", "individual"],
  ["Assistant Controller", "manager"],
  ["Senior Finance Manager", "manager"],
  ["Director of Puppetry", "director"],
  ["Puppetry Analyst", "individual"],
  ["Puppeteer", null],
])("the rank of %s is %s", (title, expectedRank) => {
  expect(getTitleRank(title, taxonomy)).toBe(expectedRank);
});

test("the role between two others is among their first neighbours", () => {
  const roleNames = listNeighbouringRoles("Registered Nurse", "Nurse Manager", taxonomy);

  expect(roleNames.slice(0, 3)).toContain("Charge Nurse");
});

test("a role above the target is no neighbour", () => {
  expect(listNeighbouringRoles("Accountant", "Senior Accountant", taxonomy)).not.toContain(
    "Accounting Manager",
  );
});
