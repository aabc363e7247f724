import { buildEvidence } from "../../evidence.js";
import { groupAlternatives, introducesChoice } from "../alternatives.js";
import { getImportance } from "../importance.js";
import { compilePhrases, compileSuffixes } from "../phrases.js";
import { getTextBefore } from "../ranges.js";
import { getOptionsKey, groupByKey, mergeEvidence, mergeOptions } from "../requirements/merging.js";
import { findYearSpans } from "../years.js";
import { findExperienceTerms } from "./experience.js";

const MAX_CREDENTIAL_COUNT = 15;
/** Fields where a job asks for several short certifications at once. */
const CUMULATIVE_FIELDS = new Set([
  "nursing",
  "allied-health",
  "public-safety",
  "trades",
  "hospitality",
]);
const OBTAINABLE_BEFORE =
  compilePhrases(`obtain, acquire, eligible for, eligible to, eligibility for,
  working toward*, pursuing, progress toward*`);
const OBTAINABLE_AFTER = compilePhrases(`of hire, of hiring, of employment, after hire, of start*,
  in progress, or eligible, or eligibility, or ability to, or the ability to, or able to, or willing*,
  or obtain*, or must obtain, obtained within, required within, or candidate, provided, or working toward*`);
const AT_HIRE = /\b(?:at|by|on|prior to|before) (?:the )?(?:time|date|start) of \w+/gi;
const EQUIVALENT =
  compilePhrases(`equivalent, equivalency, comparable, in lieu, or relevant experience,
  or related experience, or relevant work, or similar experience, or commensurate`);
const GENERAL_EQUIVALENCE = compilePhrases(`equivalent combination, combination of education,
  in lieu of a degree, in lieu of degree`);
const WAIVER = compileSuffixes(
  "no, without a, don't need a, do not need a, not require a, don't require a",
);

/** Degrees, licences, certifications, years of experience and industry backgrounds. */
export function buildCredentials(statements) {
  const acceptsAnyEquivalent = statements.some(({ text }) => GENERAL_EQUIVALENCE.test(text));
  const candidates = statements.flatMap((statement) =>
    groupTerms(statement).map((terms) => buildCandidate(statement, terms)),
  );
  return nameExperience(joinAlternativeRoutes(mergeCandidates(candidates)))
    .slice(0, MAX_CREDENTIAL_COUNT)
    .map(({ kind, options, importance, obtainableAfterHire, equivalentAccepted, evidence }) => ({
      kind,
      anyOf: options.map(({ key, kind: optionKind, ...option }) =>
        optionKind === kind ? option : { ...option, kind: optionKind },
      ),
      importance,
      obtainableAfterHire,
      equivalentAccepted: equivalentAccepted || (kind === "degree" && acceptsAnyEquivalent),
      evidence,
    }));
}

function groupTerms(statement) {
  const terms = statement.credentialTerms.filter(
    (term) => !WAIVER.test(getTextBefore(statement.text, term)),
  );
  const formalTerms = terms.filter(({ kind }) => kind !== "industry");
  const industryTerms = terms.filter(({ kind }) => kind === "industry");
  return [
    ...groupAlternatives(statement, formalTerms, isImplicitChoice).map((group) => group.terms),
    ...findExperienceTerms(statement).map((term) => [term]),
    ...groupByKey(industryTerms, (term) => getImportance(statement, term)).values(),
  ];
}

// "BS/MS", "LCSW, LPC" and "CPA/CMA" are choices, whereas "BLS/ACLS" asks for both.
function isImplicitChoice(left, right, link) {
  if (left.kind === "degree" || right.kind === "degree")
    return left.kind === right.kind && link === "slash";
  if (left.field !== right.field) return false;
  return (
    (left.kind === "licence" && right.kind === "licence") || !CUMULATIVE_FIELDS.has(left.field)
  );
}

function buildCandidate(statement, terms) {
  const { text } = statement;
  const [{ kind, subject, start }] = terms;
  const isAward = kind === "licence" || kind === "certification";
  return {
    kind,
    subject,
    isFromTitle: statement.kind === "title",
    routeKey: getRouteKey(statement, kind),
    options: mergeOptions(
      terms.map((term) => ({
        key: term.key,
        ...term.option,
        kind: term.kind,
      })),
    ),
    importance: Math.max(...terms.map((term) => getImportance(statement, term))),
    obtainableAfterHire: isAward && isObtainableAfterHire(statement, terms),
    equivalentAccepted: (isAward || kind === "degree") && EQUIVALENT.test(text.slice(start)),
    evidence: [buildEvidence(text, { start, end: terms.at(-1).end })],
  };
}

// Alternatives can span statements: a list under "One of the following:", or "a bachelor's degree
// and two years" beside "a diploma and five years".
function getRouteKey({ text, leadIn }, kind) {
  if (leadIn && kind !== "experience" && (kind === "industry" || introducesChoice(leadIn)))
    return leadIn;
  return kind === "degree" && findYearSpans(text).length > 0 ? kind : null;
}

// In "RN license, and ACLS within 90 days of hire" the deadline is not the licence's.
function isObtainableAfterHire({ text, credentialTerms }, terms) {
  const { start, kind } = terms[0];
  const { end } = terms.at(-1);
  const nextStart =
    kind === "licence" ? credentialTerms.find((term) => term.start >= end)?.start : undefined;
  const before = text.slice(0, start).split(";").at(-1);
  const [after] = text
    .slice(end, nextStart)
    .replace(AT_HIRE, "")
    .split(/;(?! or )/);
  return OBTAINABLE_BEFORE.test(before) || OBTAINABLE_AFTER.test(after);
}

function mergeCandidates(candidates) {
  const statedKeys = new Set(
    candidates
      .filter(({ isFromTitle }) => !isFromTitle)
      .flatMap(({ options }) => options.map(({ key }) => key)),
  );
  const ranked = candidates
    .filter(
      ({ isFromTitle, options }) => !isFromTitle || !options.some(({ key }) => statedKeys.has(key)),
    )
    .sort((left, right) => right.importance - left.importance);
  return [...groupByKey(ranked, getOptionsKey).values()].map((duplicates) => {
    // Of equally important statements, the one that gives a state or a subject says the most.
    const [fullest] = duplicates
      .filter(({ importance }) => importance === duplicates[0].importance)
      .sort((left, right) => right.options[0].name.length - left.options[0].name.length);
    const ordered = [fullest, ...duplicates];
    return {
      ...fullest,
      options: mergeOptions(ordered.flatMap(({ options }) => options)),
      evidence: mergeEvidence(ordered),
    };
  });
}

function joinAlternativeRoutes(credentials) {
  const tiers = groupByKey(credentials, ({ importance }) => importance);
  return [...tiers.values()].flatMap((tier) =>
    [...groupByKey(tier, (credential) => credential.routeKey ?? credential).values()].map(
      (routes) => ({
        ...routes[0],
        options: mergeOptions(routes.flatMap(({ options }) => options)),
        evidence: mergeEvidence(routes),
      }),
    ),
  );
}

/** After the first length of experience at each importance, keeps only those in a named skill. */
function nameExperience(credentials) {
  const seenImportances = new Set();
  return credentials.flatMap((credential) => {
    const { kind, importance, subject, options } = credential;
    if (kind !== "experience") return credential;
    const isFirst = !seenImportances.has(importance);
    const isOverall = seenImportances.size === 0;
    seenImportances.add(importance);
    if (isOverall || !subject) return isFirst ? credential : [];
    return { ...credential, options: [{ ...options[0], name: `${options[0].name}: ${subject}` }] };
  });
}
