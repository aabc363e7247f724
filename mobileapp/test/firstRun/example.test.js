import { readFileSync } from "node:fs";
import { resolveCoursePrice } from "@stepwell/rules/coursePrices.js";
import { DEFAULT_SCHEDULE } from "@stepwell/rules/paths.js";
import { computeExamplePath, EXAMPLE_ANALYSIS } from "../../src/screens/tour/example";

function readContent(fileName) {
  const text = readFileSync(require.resolve(`../../../backend/content/${fileName}`), "utf8");
  return text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

const courseSteps = computeExamplePath(DEFAULT_SCHEDULE).steps.filter((step) => step.course);

test.each(courseSteps)("$title has the catalog's hours and price", ({ title, hours, course }) => {
  const provider = readContent("providers.jsonl").find(({ id }) => id === course.providerId);
  const listing = readContent(`courses/${provider.id}.jsonl`).find(
    (entry) => entry.title === title,
  );
  const { pricing, cost } = resolveCoursePrice(listing, provider);
  expect(hours).toBe(Math.round(listing.hours));
  expect(course).toMatchObject({ provider: provider.name, pricing, cost });
});

test.each(EXAMPLE_ANALYSIS.items)("each quote for $name highlights its name", (item) => {
  const quotes = [...item.evidence, ...item.claims.flatMap((claim) => claim.evidence)];
  const highlights = quotes.map(({ text, start, end }) => text.slice(start, end).toLowerCase());
  expect(new Set(highlights)).toEqual(new Set([item.name.toLowerCase()]));
});
