import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { runInTransaction } from "../../src/config/database.js";
import { readCuratedCatalog } from "../../src/content/courses/curatedCatalog.js";
import { storeCuratedCatalog } from "../../src/modules/courses/catalog.service.js";

export const TEST_PROVIDERS = [
  { id: "open", name: "Open School", hosts: ["open.example", "127.0.0.1"], pricing: "free" },
  {
    id: "monthly",
    name: "Monthly Academy",
    hosts: ["monthly.example"],
    pricing: "subscription",
    price: 49,
    priceAsOf: "2026-09",
  },
  { id: "shop", name: "Course Shop", hosts: ["shop.example"], pricing: "one-time" },
];

/** Builds a listing whose link follows from its provider and title. */
export function buildListing(provider, title, skills, facts) {
  const url = `https://${provider}.example/${encodeURIComponent(title)}`;
  return { provider, title, url, skills, asOf: "2026-01", ...facts };
}

export const toJsonLines = (records) => records.map((record) => JSON.stringify(record)).join("\n");

/** Replaces the curated catalog, through the same files and checks as `npm run content:load`. */
export async function loadTestCatalog(context, listings, providers = TEST_PROVIDERS) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "stepwell-"));
  fs.mkdirSync(path.join(directory, "courses"));
  fs.writeFileSync(path.join(directory, "providers.jsonl"), toJsonLines(providers));
  fs.writeFileSync(path.join(directory, "courses/all.jsonl"), toJsonLines(listings));
  const catalog = readCuratedCatalog(directory, context.taxonomy);
  fs.rmSync(directory, { recursive: true });
  if (catalog.problems.length > 0) throw new Error(catalog.problems[0].message);
  return runInTransaction(context, (transaction) => storeCuratedCatalog(transaction, catalog));
}

export async function listCourses(api, query = "", route = "/courses") {
  const { body } = await api.get(`${route}?${query}`).expect(200);
  return body.items;
}

export async function listTitles(api, query, route) {
  return (await listCourses(api, query, route)).map((course) => course.title);
}
