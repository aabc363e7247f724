import { findSkillMentions } from "../../skills/mentions.js";
import { findSkillByName, normalizeSkillName } from "../../skills/names.js";
import { findUnknownTerms } from "../../skills/unknownTerms.js";
import { findCertificationTerms } from "../credentials/certifications.js";
import { findDegreeTerms } from "../credentials/degrees.js";
import { findIndustryTerms } from "../credentials/industries.js";
import { overlapsAny, sortRanges } from "../ranges.js";
import { isQualification } from "../statements.js";
import { isIncidentalMention } from "./incidentalMentions.js";
import { findNamedSubjects } from "./namedSubjects.js";

/**
 * Adds to each statement what it names, each with its `start` and `end`:
 * - `skillTerms`: `{ key, name, skill }`, where `skill` is null for a term the taxonomy lacks
 * - `credentialTerms`: `{ kind, key, option }` for degrees, licences, certifications and industries
 * - `qualities`: skill records
 */
export function annotateStatements(statements, employer, taxonomy) {
  const mentionLists = findSkillMentions(statements, taxonomy);
  return statements.map((statement, index) => ({
    ...statement,
    ...findTerms(statement, mentionLists[index], employer, taxonomy),
  }));
}

export function listQualities(statements) {
  const qualities = new Set(statements.flatMap((statement) => statement.qualities));
  return [...qualities].map(({ id, name }) => ({ skillId: id, name }));
}

function findTerms(statement, mentions, employer, taxonomy) {
  const mentionTerms = mentions.map((mention) => {
    const skill = taxonomy.skills.get(mention.skillId);
    return { ...mention, key: skill.id, name: skill.name, skill };
  });
  const credentialTerms = findCredentialTerms(statement, mentionTerms, taxonomy);
  const terms = [...mentionTerms, ...findOtherTerms(statement, mentionTerms, taxonomy)].filter(
    (term) =>
      !term.isNegated &&
      !statement.isCredentialOnly &&
      !repeatsOtherMention(term, mentionTerms) &&
      !overlapsAny(term, credentialTerms) &&
      !isIncidentalMention(term, statement, employer),
  );
  const isQuality = (term) => term.skill?.type === "quality";
  return {
    skillTerms: sortRanges(terms.filter((term) => !isQuality(term))),
    credentialTerms,
    qualities: terms.filter(isQuality).map((term) => term.skill),
  };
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

function findCredentialTerms(statement, mentionTerms, taxonomy) {
  const certifications = findCertificationTerms(statement, mentionTerms, taxonomy);
  if (!isQualification(statement)) return certifications;
  const formalTerms = [...certifications, ...findDegreeTerms(statement.text, certifications)];
  const industries = findIndustryTerms(statement, mentionTerms);
  return sortRanges([
    ...formalTerms,
    ...industries.filter((term) => !overlapsAny(term, formalTerms)),
  ]);
}

function findOtherTerms(statement, mentionTerms, taxonomy) {
  if (!isQualification(statement)) return [];
  const { text } = statement;
  const listedTerms = findUnknownTerms(statement, mentionTerms, taxonomy);
  const subjects = findNamedSubjects(text, mentionTerms).filter(
    (subject) => !overlapsAny(subject, listedTerms),
  );
  return [...listedTerms, ...subjects].flatMap((term) => {
    const skill = findSkillByName(term.name, taxonomy);
    if (!skill)
      return {
        ...term,
        key: `name:${normalizeSkillName(term.name)}`,
        name: capitalizeName(term.name),
        skill,
      };
    // This context settles an ambiguous phrase, but a single word can be another field's ("DBT").
    return term.name.includes(" ") ? { ...term, key: skill.id, name: skill.name, skill } : [];
  });
}

function capitalizeName(name) {
  return name.replace(/^\p{Ll}(?!\p{L}*\p{Lu})/u, (letter) => letter.toUpperCase());
}
