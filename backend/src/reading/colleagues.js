// Skill words that name the people one works with: "liaised with Legal and Payroll".
import { buildAlternation, compilePhrases, compilePrefixes } from "./phrasePatterns.js";
import { getTextAfter, getTextBefore } from "./ranges.js";

const DEPARTMENTS = `
  accounting, analytics, bi, business development, communications, compliance, customer service,
  customer success, customer support, data analytics, data engineering, data science, design,
  devops, engineering, facilities, finance, fp&a, go to market, growth, gtm, hr,
  human resources, it, leadership, legal, lifecycle marketing,
  logistics, machine learning, manufacturing, marketing,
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
  firms, vendors, agencies, owners`;
const GROUP_NOUN = compilePrefixes(GROUP_NOUNS);
const GROUP_LIST_END = new RegExp(
  `^(?:(?:, |,? and |,? or | & |/)[\\w-]+(?: [\\w-]+)?){0,5} ${buildAlternation(GROUP_NOUNS)}\\b`,
  "i",
);

/** Whether `range` of `text` is a department or a team that follows wording such as "work with". */
export function namesCollaborator(text, range) {
  const namesGroup =
    DEPARTMENT.test(text.slice(range.start, range.end)) ||
    GROUP_LIST_END.test(getTextAfter(text, range));
  return namesGroup && followsCollaborationCue(getTextBefore(text, range));
}

/** Whether a noun such as "team" directly follows `range` of `text`. */
export function precedesGroupNoun(text, range) {
  return GROUP_NOUN.test(getTextAfter(text, range).slice(1));
}

function followsCollaborationCue(before) {
  const cue = [...before.matchAll(COLLABORATION)].at(-1);
  return cue !== undefined && !NEW_CLAUSE.test(before.slice(cue.index + cue[0].length));
}
