import { groupBy } from "../../../grouping.js";
import { buildEvidence } from "../../evidence.js";
import { createWordSet } from "../../skills/wordSet.js";
import { groupAlternatives, introducesChoice } from "../alternatives.js";
import { getImportance } from "../importance.js";
import { mergeOptions } from "../requirements/merging.js";
import { findYearSpans } from "../years.js";
import {
  acceptsDegreeEquivalent,
  acceptsEquivalent,
  isObtainableAfterHire,
  isWaived,
} from "./conditions.js";
import { findExperienceTerms } from "./experience.js";
import { mergeCredentials } from "./merging.js";

const MAX_CREDENTIAL_COUNT = 15;
/** Fields where a job asks for several short certifications at once. */
const CUMULATIVE_FIELDS = createWordSet("nursing allied-health public-safety trades hospitality");

/**
 * Degrees, licences, certifications, years of experience and industry backgrounds. In a choice
 * such as "RN license or associate degree", an option of another kind has its own `kind`.
 */
export function buildCredentials(statements) {
  const hasDegreeEquivalent = statements.some(acceptsDegreeEquivalent);
  const candidates = statements.flatMap((statement) =>
    groupTerms(statement).map((terms) => buildCandidate(statement, terms)),
  );
  return mergeCredentials(candidates)
    .slice(0, MAX_CREDENTIAL_COUNT)
    .map(({ kind, options, importance, obtainableAfterHire, equivalentAccepted, evidence }) => ({
      kind,
      anyOf: options.map(({ key, kind: optionKind, ...option }) =>
        optionKind === kind ? option : { ...option, kind: optionKind },
      ),
      importance,
      obtainableAfterHire,
      equivalentAccepted: equivalentAccepted || (kind === "degree" && hasDegreeEquivalent),
      evidence,
    }));
}

function groupTerms(statement) {
  const terms = statement.credentialTerms.filter((term) => !isWaived(statement, term));
  const formalTerms = terms.filter(({ kind }) => kind !== "industry");
  const industryTerms = terms.filter(({ kind }) => kind === "industry");
  return [
    ...groupAlternatives(statement, formalTerms, isImplicitChoice).map((group) => group.terms),
    ...findExperienceTerms(statement).map((term) => [term]),
    ...groupBy(industryTerms, (term) => getImportance(statement, term)).values(),
  ];
}

// "BS/MS", "LCSW, LPC" and "CPA/CMA" are choices, whereas "BLS/ACLS" asks for both.
function isImplicitChoice(left, right, link) {
  const kinds = [left.kind, right.kind];
  if (kinds.includes("degree")) return left.kind === right.kind && link === "slash";
  if (left.field !== right.field) return false;
  return !kinds.includes("certification") || !CUMULATIVE_FIELDS.has(left.field);
}

function buildCandidate(statement, terms) {
  const [{ kind, subject, start }] = terms;
  return {
    kind,
    subject,
    isFromTitle: statement.kind === "title",
    choiceKey: getChoiceKey(statement, kind),
    options: mergeOptions(
      terms.map((term) => ({ ...term.option, key: term.key, kind: term.kind })),
    ),
    importance: Math.max(...terms.map((term) => getImportance(statement, term))),
    obtainableAfterHire: isObtainableAfterHire(statement, terms),
    equivalentAccepted: acceptsEquivalent(statement, terms),
    evidence: [buildEvidence(statement.text, { start, end: terms.at(-1).end })],
  };
}

// A choice can span statements: a list under "One of the following:", or "a bachelor's degree and
// two years" beside "a diploma and five years".
function getChoiceKey({ text, leadIn }, kind) {
  if (kind === "experience") return null;
  if (leadIn && (kind === "industry" || introducesChoice(leadIn))) return leadIn;
  return kind === "degree" && findYearSpans(text).length > 0 ? kind : null;
}
