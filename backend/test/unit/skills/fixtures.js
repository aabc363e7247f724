import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { findSkillMentions } from "../../../src/reading/skills/mentions.js";
import { loadTaxonomy } from "../../../src/reading/skills/taxonomy.js";

export const taxonomy = loadTaxonomy();

export function findMentions(text, { isList = false } = {}) {
  return findSkillMentions([{ text, isList }], taxonomy)[0];
}

export function findSkillIds(text, options) {
  return findMentions(text, options).map((mention) => mention.skillId);
}

export function createSkill(id, overrides) {
  return { id, name: id, category: "Basics", ...overrides };
}

/**
 * Writes a content directory, with the one field "trades", that lasts for the current test.
 *
 * @param {Record<string, (object | string)[]>} linesByPath records, or raw lines, by relative path
 */
export function writeContentDirectory(linesByPath) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "stepwell-content-"));
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));
  const fields = [{ id: "trades", name: "Trades", software: false }];
  for (const [relativePath, lines] of Object.entries({ "fields.jsonl": fields, ...linesByPath })) {
    const filePath = path.join(directory, relativePath);
    const jsonLines = lines.map((line) => (typeof line === "string" ? line : JSON.stringify(line)));
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, jsonLines.join("\n"));
  }
  return directory;
}
