import path from "node:path";
import { parseJsonLinesFile } from "../../content/jsonLines.js";
import { listTerms, normalizeSkillName } from "./names.js";
import { CONTENT_DIRECTORY, listCollectionFiles } from "./taxonomy.js";
import { RECORD_SCHEMAS } from "./taxonomySchemas.js";

const COLLECTIONS = ["skills", "certifications", "roles"];

const LINKS = [
  { source: "skills", key: "implies", target: "skills", isAcyclic: true },
  { source: "skills", key: "prerequisites", target: "skills", isAcyclic: true },
  { source: "skills", key: "related", target: "skills" },
  { source: "certifications", key: "skills", target: "skills" },
  { source: "certifications", key: "implies", target: "certifications", isAcyclic: true },
  { source: "roles", key: "coreSkills", target: "skills" },
  { source: "roles", key: "typicalSkills", target: "skills" },
  { source: "roles", key: "nextRoles", target: "roles" },
];

function createProblem({ filePath, line }, message) {
  return { filePath, line, message };
}

function describeEntry({ record, filePath, line }) {
  return `"${record.id}" (${path.basename(filePath)}:${line})`;
}

function readValidEntries(filePath, schema) {
  const { entries, problems } = parseJsonLinesFile(filePath);
  const validEntries = [];
  for (const entry of entries) {
    const { data, error } = schema.safeParse(entry.record);
    if (data) validEntries.push({ ...entry, record: data });
    for (const issue of error?.issues ?? []) {
      problems.push(createProblem(entry, `${issue.path.join(".") || "record"}: ${issue.message}`));
    }
  }
  return { entries: validEntries, problems };
}

function readContent(contentDirectory) {
  const fieldsPath = path.join(contentDirectory, "fields.jsonl");
  const { entries: fields, problems } = readValidEntries(fieldsPath, RECORD_SCHEMAS.fields);
  const content = { fields, skills: [], certifications: [], roles: [] };
  for (const collection of COLLECTIONS) {
    for (const { field, filePath } of listCollectionFiles(contentDirectory, collection)) {
      const file = readValidEntries(filePath, RECORD_SCHEMAS[collection]);
      content[collection].push(...file.entries);
      problems.push(...file.problems);
      if (!fields.some((entry) => entry.record.id === field)) {
        problems.push({ filePath, line: 1, message: `file name "${field}" is not a field id` });
      }
    }
  }
  return { content, problems };
}

function* findDuplicateIds(entries) {
  const entriesById = new Map();
  for (const entry of entries) {
    const original = entriesById.get(entry.record.id);
    if (original) yield createProblem(entry, `duplicate id ${describeEntry(original)}`);
    else entriesById.set(entry.record.id, entry);
  }
}

function* findTermProblems(entries) {
  const ownersByKey = new Map();
  for (const entry of entries) {
    const { id, ambiguous = [], phrases = [] } = entry.record;
    const ambiguousKeys = ambiguous.map(normalizeSkillName);
    const terms = [...listTerms(entry.record), ...phrases];
    const termsByKey = new Map(terms.map((term) => [normalizeSkillName(term), term]));
    for (const [key, term] of termsByKey) {
      if (!key) yield createProblem(entry, `term "${term}" has no matchable word`);
      const isAmbiguous = ambiguousKeys.includes(key);
      const owners = ownersByKey.get(key) ?? [];
      const clash = owners.find(
        (owner) => owner.entry.record.id !== id && !(owner.isAmbiguous && isAmbiguous),
      );
      if (clash) {
        const owner = describeEntry(clash.entry);
        yield createProblem(entry, `term "${term}" of "${id}" clashes with ${owner}`);
      }
      ownersByKey.set(key, [...owners, { entry, isAmbiguous }]);
    }
    for (const term of ambiguous.filter((text) => !termsByKey.has(normalizeSkillName(text)))) {
      yield createProblem(entry, `ambiguous: "${term}" is not the name or an alias of "${id}"`);
    }
  }
}

function* findDanglingLinks(content, { source, key, target }) {
  const targetIds = new Set(content[target].map((entry) => entry.record.id));
  for (const entry of content[source]) {
    for (const targetId of entry.record[key]) {
      if (!targetIds.has(targetId)) {
        yield createProblem(entry, `${key}: "${targetId}" is not an id in ${target}`);
      } else if (source === target && targetId === entry.record.id) {
        yield createProblem(entry, `${key}: "${targetId}" links to itself`);
      }
    }
  }
}

function* findCycles(entries, key) {
  const entriesById = new Map(entries.map((entry) => [entry.record.id, entry]));
  const visitedIds = new Set();

  function* visitRecord(id, ancestorIds) {
    const entry = entriesById.get(id);
    if (ancestorIds.includes(id)) {
      const cycle = [...ancestorIds.slice(ancestorIds.indexOf(id)), id];
      yield createProblem(entry, `${key}: cycle ${cycle.join(" -> ")}`);
    } else if (entry && !visitedIds.has(id)) {
      visitedIds.add(id);
      for (const nextId of entry.record[key]) yield* visitRecord(nextId, [...ancestorIds, id]);
    }
  }

  for (const id of entriesById.keys()) yield* visitRecord(id, []);
}

/**
 * Validates the fields, skills, certifications and roles under `contentDirectory`.
 *
 * @returns {{ filePath, line, message }[]} every problem found; empty for valid content
 */
export function checkTaxonomy(contentDirectory = CONTENT_DIRECTORY) {
  const { content, problems } = readContent(contentDirectory);
  for (const entries of Object.values(content)) problems.push(...findDuplicateIds(entries));
  for (const collection of COLLECTIONS) problems.push(...findTermProblems(content[collection]));
  for (const link of LINKS) {
    problems.push(...findDanglingLinks(content, link));
    if (link.isAcyclic) problems.push(...findCycles(content[link.source], link.key));
  }
  return problems.sort(
    (first, second) => first.filePath.localeCompare(second.filePath) || first.line - second.line,
  );
}
