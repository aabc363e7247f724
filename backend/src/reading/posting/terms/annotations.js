import { buildDocumentProfile } from "../../skills/documentProfile.js";
import { findSkillMentions } from "../../skills/mentions.js";
import { findSkillByName } from "../../skills/names.js";
import { listCoreTitleWords } from "../../skills/roles.js";
import { tokenizeText } from "../../skills/tokens.js";
import { findCertificationTerms } from "../credentials/certifications.js";
import { findDegreeTerms } from "../credentials/degrees.js";
import { findIndustryTerms } from "../credentials/industries.js";
import { overlapsAny, sortRanges } from "../../ranges.js";
import { isQualification } from "../statements/statements.js";
import { findAskedPhrases } from "./askedPhrases.js";
import { findFullWording } from "./fullWording.js";
import { isIncidentalMention } from "./incidentalMentions.js";
import { findOtherTerms } from "./otherTerms.js";
import { EVERYDAY_FIELDS } from "./phraseSkills.js";

/**
 * Adds to each statement what it names, each with its `start` and `end`:
 * - `skillTerms`: `{ key, name, skill, fullWording? }`, where `skill` is null for a term the
 *   taxonomy lacks
 * - `credentialTerms`: `{ kind, key, option }` for degrees, licences, certifications and industries
 * - `qualities`: skill records
 */
export function annotateStatements(statements, { employer, title, role }, taxonomy) {
  const titleSkills = listTitleSkills(title, role, taxonomy);
  const segments = statements.map((statement) => ({
    ...statement,
    isQualification: isQualification(statement),
  }));
  const termLists = findSkillMentions(segments, taxonomy, titleSkills).map((mentions) =>
    mentions.map((mention) => {
      const skill = taxonomy.skills.get(mention.skillId);
      return { ...mention, key: skill.id, name: skill.name, skill };
    }),
  );
  const profile = buildDocumentProfile(
    new Set([...titleSkills, ...termLists.flat().map(({ skill }) => skill)]),
    taxonomy,
  );
  const isSkillLine = (index) =>
    statements[index]?.isList && termLists[index].some((term) => !isQuality(term));
  return statements.map((statement, index) => {
    const isBetweenSkills = isSkillLine(index - 1) && isSkillLine(index + 1);
    return {
      ...statement,
      ...findTerms({ ...statement, isBetweenSkills }, termLists[index], { employer, profile }),
    };
  });
}

export function listQualities(statements) {
  const qualities = new Set(statements.flatMap((statement) => statement.qualities));
  return [...qualities].map(({ id, name }) => ({ skillId: id, name }));
}

// A short posting names too few skills to show its line of work, but its title does.
function listTitleSkills(title, role, taxonomy) {
  const coreSkills = (role?.coreSkills ?? []).map((skillId) => taxonomy.skills.get(skillId));
  // "Framing" in "Framing Foreman"
  const modifiers = listCoreTitleWords(title ?? "").slice(0, -1);
  const specialty = findSkillByName(modifiers.join(" "), taxonomy);
  return [...coreSkills, specialty].filter(
    (skill) => skill && !skill.type && !EVERYDAY_FIELDS.has(skill.field),
  );
}

function isQuality(term) {
  return term.skill?.type === "quality";
}

function findTerms(statement, mentionTerms, { employer, profile }) {
  const syntax = parseQualification(statement, mentionTerms);
  const allTerms = isQualification(statement)
    ? findQualificationTerms(statement, mentionTerms, { syntax, profile })
    : mentionTerms;
  const credentialTerms = findCredentialTerms(statement, allTerms, { syntax, profile });
  const terms = allTerms.filter(
    (term) =>
      !statement.isCredentialOnly &&
      !term.isNegated &&
      !repeatsOtherMention(term, mentionTerms) &&
      !overlapsAny(term, credentialTerms) &&
      !isIncidentalMention(term, statement, employer),
  );
  return {
    skillTerms: sortRanges(terms.filter((term) => !isQuality(term))),
    credentialTerms,
    qualities: terms.filter(isQuality).map((term) => term.skill),
  };
}

// Only a qualification can ask for something that the taxonomy lacks.
function parseQualification(statement, mentionTerms) {
  if (!isQualification(statement)) return { tokens: [], phrases: [] };
  const tokens = tokenizeText(statement.text);
  return { tokens, phrases: findAskedPhrases(statement, tokens, mentionTerms) };
}

function findQualificationTerms(statement, mentionTerms, { syntax, profile }) {
  const { tokens, phrases } = syntax;
  return [
    ...mentionTerms.map((term) => ({ ...term, fullWording: findFullWording(term, phrases) })),
    ...findOtherTerms(statement, mentionTerms, { tokens, phrases, profile }),
  ];
}

// "Oversee store operations" would otherwise give both operations and store management.
function repeatsOtherMention(term, mentionTerms) {
  return (
    term.matchType === "phrase" &&
    mentionTerms.some(
      (other) => ["name", "alias"].includes(other.matchType) && other.end === term.end,
    )
  );
}

function findCredentialTerms(statement, skillTerms, { syntax, profile }) {
  const knownTerms = skillTerms.filter((term) => term.skill);
  const certifications = findCertificationTerms(statement, knownTerms, { syntax, profile });
  if (!isQualification(statement)) return certifications;
  const formalTerms = [...certifications, ...findDegreeTerms(statement.text, certifications)];
  const industries = findIndustryTerms(statement, skillTerms, syntax.phrases);
  return sortRanges([
    ...formalTerms,
    ...industries.filter((term) => !overlapsAny(term, formalTerms)),
  ]);
}
