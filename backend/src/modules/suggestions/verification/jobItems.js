import { buildEvidence } from "../../../reading/evidence.js";
import { getImportance } from "../../../reading/posting/importance.js";
import { overlapsAny } from "../../../reading/ranges.js";
import {
  findLevelCues,
  findStatedLevel,
  getDefaultLevel,
} from "../../../reading/posting/requirements/minLevel.js";
import { splitIntoSections } from "../../../reading/posting/sections.js";
import { findStatements } from "../../../reading/posting/statements/statements.js";
import { annotateStatements } from "../../../reading/posting/terms/annotations.js";
import { splitIntoLines } from "../../../reading/posting/text/lines.js";
import { removeInstructions } from "./instructions.js";
import { locateQuote } from "./quotes.js";
import { findSupportedSkill } from "./skillSupport.js";

/** Importance and level come from the posting's wording, as for the built-in reader's rows. */
function verifyRequirement(item, location, taxonomy) {
  const statement = location.passage;
  const supportedSkill = findSupportedSkill(item.name, location, taxonomy);
  if (!supportedSkill || overlapsAny(supportedSkill.range, statement.credentialTerms)) return null;

  const { skillId, name, range } = supportedSkill;
  const importance = getImportance(statement, range);
  const statedLevel = findStatedLevel(statement.text, range, findLevelCues(statement));
  return {
    section: "requirements",
    skillId,
    name,
    importance,
    minLevel: statedLevel ?? getDefaultLevel(importance),
    evidence: buildEvidence(statement.text, range),
  };
}

/**
 * Like `createResumeVerifier`, for a posting. Its `lines` leave out benefits, the company's
 * description and legal text.
 */
export function createJobVerifier({ text, title, employer }, taxonomy) {
  const sections = splitIntoSections(splitIntoLines(text, taxonomy), title);
  // The user may have typed the title, so it is no part of the document.
  const bodyStatements = findStatements(sections, { title: null, employer });
  const statements = annotateStatements(removeInstructions(bodyStatements), { employer }, taxonomy);

  function verifyItem(item) {
    const location = locateQuote(statements, item.quote);
    return location && verifyRequirement(item, location, taxonomy);
  }
  return { lines: statements.map((statement) => statement.text), verifyItem };
}
