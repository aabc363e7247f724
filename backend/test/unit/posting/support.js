import { readPosting } from "../../../src/reading/posting/readPosting.js";
import { loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";

export const taxonomy = loadTaxonomy();

/** Names no skill, and makes a text too long to be read as a typed note. */
const INTRODUCTION = "We opened our doors in a small town and have grown every year since. ".repeat(
  7,
);

export function readText(text) {
  return readPosting({ text }, taxonomy);
}

/** Reads a full-length posting whose body is `lines`. */
export function readBody(...lines) {
  return readText(["Specialist", INTRODUCTION, ...lines].join("\n"));
}

export function readRequirements(...lines) {
  return readBody("Requirements", ...lines);
}

export function formatName({ anyOf }) {
  return anyOf.map(({ name }) => name).join(" | ");
}

export function listNames(rows) {
  return rows.map(formatName);
}

/** Maps the name of each row to its `property`. */
export function indexByName(rows, property) {
  return Object.fromEntries(rows.map((row) => [formatName(row), row[property]]));
}
