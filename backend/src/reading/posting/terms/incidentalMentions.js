import { buildAlternation, compilePhrases, compilePrefixes, compileSuffixes } from "../phrases.js";
import { getTextAfter, getTextBefore } from "../ranges.js";
import { isQualification } from "../statements/statements.js";
import { KNOWLEDGE_CUE } from "./askedPhrases.js";

const DEPARTMENTS = `
  accounting, analytics, bi, business development, communications, compliance, customer service,
  customer success, customer support, data analytics, data engineering, data science, design,
  devops, engineering, facilities, finance, fp&a, go to market, growth, gtm, hr,
  human resources, it, leadership, legal, logistics, machine learning, manufacturing, marketing,
  ml, operations, payroll, people ops, people operations, procurement, product design,
  product development, product management, product marketing, purchasing, qa, quality assurance,
  quality control, recruiting, research, revops, sales, security, sre, supply chain, tax,
  treasury, ux`;
const DEPARTMENT = new RegExp(`^${buildAlternation(DEPARTMENTS)}$`, "i");
const COLLABORATION = compilePhrases(
  `
    collaborat*, partner*, liais*, coordinat*, interfac*, align*, closely, work with,
    working with, works with, directly with, alongside, across, cross functional*, between,
    report to, reports to, reporting to, stakeholders, teams, departments`,
  "g",
);
const NEW_CLAUSE = compilePhrases("to, on, using, for, by, while, through");
const GROUP_NOUNS = `
  team, teams, department*, org, organization, organisation, leaders, leadership, leads,
  stakeholders, partners, colleagues, counterparts, peers, staff, personnel, professionals,
  firms, vendors, agencies`;
const GROUP_NOUN = compilePrefixes(GROUP_NOUNS);
const GROUP_LIST_END = new RegExp(
  `^(?:(?:, |,? and |,? or | & |/)[\\w-]+(?: [\\w-]+)?){0,5} ${buildAlternation(GROUP_NOUNS)}\\b`,
  "i",
);
const JOB_TITLE_BEFORE = compileSuffixes(`
  head of, director of, vp of, vp, president of, manager of, chief, svp of, reports to,
  report to, reporting to`);
const PEOPLE_BEFORE = compileSuffixes(
  `to, with, senior, executive, company, our, the, for, and, from`,
);

/** Whether `term` names the employer, a department or a colleague rather than a skill. */
export function isIncidentalMention(term, statement, employer) {
  const { text } = statement;
  const words = text.slice(term.start, term.end);
  const before = getTextBefore(text, term);
  const after = getTextAfter(text, term);

  if (employer && isInEmployerName(term, text, employer)) {
    // A vendor can ask for "experience with" its own product.
    return !term.skill || !KNOWLEDGE_CUE.test(before) || /['’]s/.test(words + after.slice(0, 2));
  }
  if (statement.kind === "title" || term.matchType === "phrase") return false;
  if (JOB_TITLE_BEFORE.test(before)) return true;
  if (/^leadership$/i.test(words) && !isQualification(statement)) return PEOPLE_BEFORE.test(before);
  if (followsCollaborationCue(before) && (DEPARTMENT.test(words) || GROUP_LIST_END.test(after))) {
    return true;
  }
  return !isQualification(statement) && GROUP_NOUN.test(after.slice(1));
}

function isInEmployerName({ start, end }, text, employer) {
  const nameStart = text.toLowerCase().lastIndexOf(employer.toLowerCase(), start);
  return nameStart >= 0 && end <= nameStart + employer.length + "'s".length;
}

function followsCollaborationCue(before) {
  const cue = [...before.matchAll(COLLABORATION)].at(-1);
  return cue !== undefined && !NEW_CLAUSE.test(before.slice(cue.index + cue[0].length));
}
