import { compilePhrases, compileSuffixes } from "../../phrasePatterns.js";
import { getTextBefore } from "../../ranges.js";

const OBTAINABLE_BEFORE = compilePhrases(`
  obtain, acquire, eligible for, eligible to, eligibility for, working toward*, pursuing,
  progress toward*`);
const OBTAINABLE_AFTER = compilePhrases(`
  of hire, of hiring, of employment, after hire, of start*, in progress, or eligible,
  or eligibility, or ability to, or the ability to, or able to, or willing*, or obtain*,
  or must obtain, obtained within, required within, or candidate, provided, or working toward*`);
const AT_HIRE = /\b(?:at|by|on|prior to|before) (?:the )?(?:time|date|start) of \w+/gi;
const CLAUSE_END = /;(?! or )/;
const EQUIVALENT = compilePhrases(`
  equivalent, equivalency, comparable, in lieu, or relevant experience, or related experience,
  or relevant work, or similar experience, or commensurate`);
const DEGREE_EQUIVALENCE = compilePhrases(`
  equivalent combination, combination of education, in lieu of a degree, in lieu of degree`);
const WAIVER = compileSuffixes(`
  no, without a, don't need a, do not need a, not require a, don't require a`);

/** "No degree needed" */
export function isWaived({ text }, term) {
  return WAIVER.test(getTextBefore(text, term));
}

/** Whether the posting allows time to earn the licence or certification that `terms` name. */
export function isObtainableAfterHire(statement, terms) {
  const [{ kind, start }] = terms;
  if (kind !== "licence" && kind !== "certification") return false;
  // "BLS and ACLS within 90 days" covers both, but in "RN license and ACLS within 90 days" the
  // deadline is not the licence's.
  const rest =
    kind === "licence" ? getTextUntilNextCredential(statement, terms) : statement.text.slice(start);
  const before = statement.text.slice(0, start).split(CLAUSE_END).at(-1);
  const [after] = rest.replace(AT_HIRE, "").split(CLAUSE_END);
  return OBTAINABLE_BEFORE.test(before) || OBTAINABLE_AFTER.test(after);
}

export function acceptsEquivalent(statement, terms) {
  const [{ kind }] = terms;
  if (kind === "experience" || kind === "industry") return false;
  return EQUIVALENT.test(getTextUntilNextCredential(statement, terms));
}

/** Whether `statement` lets experience stand in for any degree that the posting asks for. */
export function acceptsDegreeEquivalent({ text }) {
  return DEGREE_EQUIVALENCE.test(text);
}

function getTextUntilNextCredential({ text, credentialTerms }, terms) {
  const nextTerm = credentialTerms.find(({ start }) => start >= terms.at(-1).end);
  return text.slice(terms[0].start, nextTerm?.start);
}
