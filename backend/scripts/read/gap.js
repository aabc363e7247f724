import { analyseGap } from "@stepwell/rules/analysis.js";
import { NO_REQUIREMENTS_MESSAGE } from "@stepwell/rules/limits.js";
import { buildCredentialProfile } from "../../src/modules/analyses/credentialProfile.js";
import { buildRequirements } from "../../src/modules/targetJobs/requirements.js";
import { extractDocument } from "../../src/reading/documents/extractDocument.js";
import { ReadingError } from "../../src/reading/readingError.js";
import { readResume } from "../../src/reading/resume/readResume.js";
import { normalizeSkillName } from "../../src/reading/skills/names.js";
import { readPostingFile } from "./posting.js";

/** With no database, a term that the taxonomy lacks is identified by its normalised name. */
function resolveSkillId(skill) {
  return { ...skill, skillId: skill.skillId ?? `own:${normalizeSkillName(skill.name)}` };
}

export async function createContext(buffer, { taxonomy }) {
  const now = new Date();
  const resume = readResume(await extractDocument(buffer), taxonomy, { now });
  const levels = Object.fromEntries(
    resume.skills.map(resolveSkillId).map((skill) => [skill.skillId, skill.level]),
  );
  return { now, levels, profile: buildCredentialProfile(taxonomy, resume) };
}

export function readFile(buffer, { filePath, taxonomy, context }) {
  const posting = readPostingFile(buffer, { filePath, taxonomy });
  const { requirements } = buildRequirements(posting, resolveSkillId, taxonomy);
  if (requirements.length === 0) throw new ReadingError("no_requirements", NO_REQUIREMENTS_MESSAGE);
  return analyseGap({ ...context, requirements, credentials: posting.credentials });
}
