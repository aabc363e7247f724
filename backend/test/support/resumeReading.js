import { extractDocument } from "../../src/reading/documents/extractDocument.js";
import { readResume } from "../../src/reading/resume/readResume.js";
import { loadTaxonomy } from "../../src/reading/skills/taxonomy.js";

const NOW = new Date("2026-06-15T12:00:00Z");
const taxonomy = loadTaxonomy();

/** Reads `lines` as a plain-text resume on 15 June 2026. */
export function readLines(...lines) {
  return readResume({ format: "text", text: lines.join("\n") }, taxonomy, { now: NOW });
}

export async function readBuffer(buffer) {
  return readResume(await extractDocument(buffer), taxonomy, { now: NOW });
}

export function findSkill(resume, name) {
  return resume.skills.find((skill) => skill.name === name);
}

/** Returns each role as "title | employer | start | end". */
export function formatRoles(resume) {
  return resume.roles.map(({ title, employer, start, end }) =>
    [title, employer, start, end].join(" | "),
  );
}
