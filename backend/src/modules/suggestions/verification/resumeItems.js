import { buildEvidence } from "../../../reading/evidence.js";
import { findEducation } from "../../../reading/resume/entries/findEducation.js";
import { findRoles } from "../../../reading/resume/entries/findRoles.js";
import { readTextLines } from "../../../reading/resume/layout/textLines.js";
import { splitIntoSections } from "../../../reading/resume/sections/splitIntoSections.js";
import { estimateLevel, getListedLevel } from "../../../reading/resume/skills/estimateLevel.js";
import { listPassages } from "../../../reading/resume/skills/passages.js";
import { findProficiency } from "../../../reading/resume/skills/proficiency.js";
import { roundLevel } from "../../../reading/resume/skills/rateSkills.js";
import { removeInstructions } from "./instructions.js";
import { locateQuote } from "./quotes.js";
import { verifyEntry } from "./resumeEntries.js";
import { findSupportedSkill } from "./skillSupport.js";

/** Drops the quoted words that the built-in reader masks: employers, places, hobbies, hopes. */
function removeMaskedTokens(location) {
  const { maskedText } = location.passage;
  const isUnmasked = (token) => maskedText.startsWith(token.text, token.start);
  return { ...location, quoteTokens: location.quoteTokens.filter(isUnmasked) };
}

/** The level is the built-in reader's estimate for a mention on the quoted line. */
function verifySkill(item, location, { roles, taxonomy, now }) {
  const supportedSkill = findSupportedSkill(item.name, location, taxonomy);
  if (!supportedSkill) return null;

  const { skillId, name, range } = supportedSkill;
  const { passage } = location;
  const mention = {
    ...passage,
    skill: taxonomy.skills.get(skillId),
    proficiency: findProficiency(passage.text, range),
  };
  const { level, reason } = estimateLevel([mention], {
    listedLevel: getListedLevel(roles, now),
    now,
  });
  const evidence = buildEvidence(passage.text, range);
  return { section: "skills", skillId, name, level: roundLevel(level), reason, evidence };
}

/**
 * Prepares a resume's `text` for the model.
 *
 * @returns `{ lines, verifyItem }`: the lines that the model may read, and a function that turns an
 *   item of its reply into a suggestion, or into null if those lines don't support it
 */
export function createResumeVerifier({ text }, taxonomy, now) {
  const sections = splitIntoSections(readTextLines(text));
  const roles = findRoles(sections, taxonomy);
  const passages = removeInstructions(
    listPassages(sections, { roles, education: findEducation(sections, now) }, taxonomy).map(
      (passage) => ({
        ...passage,
        text: passage.line.text,
        maskedText: passage.text,
      }),
    ),
  );

  function verifyItem(item) {
    const location = locateQuote(passages, item.quote);
    if (!location) return null;
    const verifyKind = item.kind === "skill" ? verifySkill : verifyEntry;
    return verifyKind(item, removeMaskedTokens(location), { passages, roles, taxonomy, now });
  }
  return { lines: passages.map((passage) => passage.text), verifyItem };
}
