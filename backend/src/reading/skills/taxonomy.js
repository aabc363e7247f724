import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { readJsonLines } from "../../content/jsonLines.js";

export const CONTENT_DIRECTORY = fileURLToPath(new URL("../../../content", import.meta.url));

const ARRAY_KEYS = {
  skills: ["aliases", "phrases", "ambiguous", "implies", "related", "prerequisites"],
  certifications: ["aliases", "ambiguous", "skills", "implies"],
  roles: ["aliases", "coreSkills", "typicalSkills", "nextRoles"],
};

/**
 * Lists the files of one collection. Each file is named after its field.
 *
 * @param {"skills" | "certifications" | "roles"} collection
 */
export function listCollectionFiles(contentDirectory, collection) {
  const directory = path.join(contentDirectory, collection);
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".jsonl"))
    .sort()
    .map((fileName) => ({
      field: path.basename(fileName, ".jsonl"),
      filePath: path.join(directory, fileName),
    }));
}

function loadCollection(contentDirectory, collection) {
  const records = new Map();
  for (const { field, filePath } of listCollectionFiles(contentDirectory, collection)) {
    for (const record of readJsonLines(filePath)) {
      record.field = field;
      for (const key of ARRAY_KEYS[collection]) record[key] ??= [];
      records.set(record.id, record);
    }
  }
  return records;
}

function addInverseRelations(skills) {
  for (const skill of skills.values()) {
    for (const relatedId of skill.related) {
      const inverseIds = skills.get(relatedId)?.related;
      if (inverseIds && !inverseIds.includes(skill.id)) inverseIds.push(skill.id);
    }
  }
}

/**
 * Reads the taxonomy without validating it; `checkTaxonomy` does that.
 *
 * @returns {{ fields: Map, skills: Map, certifications: Map, roles: Map }} records by id
 */
export function loadTaxonomy(contentDirectory = CONTENT_DIRECTORY) {
  const fields = readJsonLines(path.join(contentDirectory, "fields.jsonl"));
  const skills = loadCollection(contentDirectory, "skills");
  addInverseRelations(skills);
  return {
    fields: new Map(fields.map((field) => [field.id, field])),
    skills,
    certifications: loadCollection(contentDirectory, "certifications"),
    roles: loadCollection(contentDirectory, "roles"),
  };
}

/** Returns the ids of all skills that `skillId` implies, directly or not, nearest first. */
export function getImpliedSkillIds(skillId, taxonomy) {
  const impliedIds = new Set(taxonomy.skills.get(skillId)?.implies);
  // Iterating a Set also visits the values added on the way: a breadth-first traversal.
  for (const impliedId of impliedIds) {
    for (const nextId of taxonomy.skills.get(impliedId)?.implies ?? []) impliedIds.add(nextId);
  }
  return [...impliedIds].filter((id) => id !== skillId && taxonomy.skills.has(id));
}
