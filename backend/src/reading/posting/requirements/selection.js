import {
  buildDocumentProfile,
  countDomainSkills,
  countLinkedSkills,
  getDomain,
} from "../../skills/documentProfile.js";
import { sumSignals } from "../../skills/signals.js";
import { getImpliedSkillIds } from "../../skills/taxonomy.js";
import { createWordSet } from "../../skills/wordSet.js";

/** Skills from duties fill the chart up to this many rows. Stated qualifications always count. */
const TARGET_ROW_COUNT = 18;
const MAX_ROW_COUNT = 50;
const MIN_RELEVANCE = 3;
const MIN_DOMAIN_SKILL_COUNT = 3;
const MIN_DOMAIN_SHARE = 0.2;
const SMALL_POSTING_SKILL_COUNT = 12;
const MIN_PROFILE_SKILL_COUNT = 6;
const GENERAL_FIELD = "general";
const CROSS_INDUSTRY_FIELDS = createWordSet(
  "general management administration customer-service languages",
);

/** Keeps the stated qualifications, and those skills of the duties that are central to the job. */
export function selectRequirements(rows, role, taxonomy) {
  const skills = new Set(rows.flatMap(listSkills));
  const context = {
    role,
    profile: buildDocumentProfile(skills, taxonomy),
    impliedIds: new Set([...skills].flatMap(({ id }) => getImpliedSkillIds(id, taxonomy))),
  };
  const plausibleRows = rows.filter((row) => !isLikelyMisread(row, context));
  const certainRows = plausibleRows
    .filter(isCertain)
    .sort((left, right) => right.importance - left.importance)
    .slice(0, MAX_ROW_COUNT);
  const dutyRows = plausibleRows
    .filter((row) => !isCertain(row))
    .map((row) => ({ row, relevance: rateRelevance(row, context) }))
    .filter(({ relevance }) => relevance >= MIN_RELEVANCE)
    .sort((left, right) => right.relevance - left.relevance)
    .slice(0, Math.max(0, TARGET_ROW_COUNT - certainRows.length))
    .map(({ row }) => row);
  return [...certainRows, ...dutyRows];
}

// A title also names teams and markets ("Engineer, Named Accounts"), so the body must agree.
function isCertain(row) {
  if (row.isStated || row.kinds.has("required") || row.kinds.has("preferred")) return true;
  return row.kinds.has("title") && (row.mentionCount > 1 || hasProperName(listSkills(row)[0]));
}

function hasProperName({ type }) {
  return type === "tool" || type === "language";
}

function listSkills(row) {
  return row.options.map(({ skill }) => skill).filter(Boolean);
}

function isInJobField(skill, { role, profile }) {
  if (skill.field === GENERAL_FIELD) return false;
  if (role && getDomain(role, profile.taxonomy) === getDomain(skill, profile.taxonomy)) return true;
  const minCount = Math.max(MIN_DOMAIN_SKILL_COUNT, profile.skillIds.size * MIN_DOMAIN_SHARE);
  return countDomainSkills(profile, skill) >= minCount;
}

// In a robotics job "telemetry" is not cardiac monitoring, and a nurse who must "develop a
// database on patients" needs no database design.
function isLikelyMisread(row, { role, profile }) {
  const [skill] = listSkills(row);
  if (!skill || row.options.length > 1 || row.mentionCount > 1 || hasProperName(skill))
    return false;
  const isIsolated =
    profile.skillIds.size >= MIN_PROFILE_SKILL_COUNT &&
    !CROSS_INDUSTRY_FIELDS.has(skill.field) &&
    skill.field !== role?.field &&
    countDomainSkills(profile, skill) === 1 &&
    countLinkedSkills(profile, skill) === 1;
  const [{ matchType, matched }] = row.options;
  const isDoubtful =
    matchType === "ambiguous" && matched[0].toLowerCase() !== skill.name.toLowerCase();
  return isIsolated && (!row.isStated || isDoubtful);
}

function rateRelevance(row, context) {
  if (row.kinds.has("title")) return 0;
  const { role, profile, impliedIds } = context;
  const [skill] = listSkills(row);
  return sumSignals([
    [isInJobField(skill, context), 2],
    [hasProperName(skill), 2],
    [role && [...role.coreSkills, ...role.typicalSkills].includes(skill.id), 2],
    [row.kinds.has("duties") || row.kinds.has("tools"), 1],
    [row.mentionCount > 1, 1],
    [row.mentionCount > 2, 1],
    // A single word is more often a passing mention.
    [row.options[0].matched.some((words) => words.includes(" ")), 1],
    [profile.skillIds.size <= SMALL_POSTING_SKILL_COUNT, 1],
    // A more specific row covers it.
    [impliedIds.has(skill.id), -1],
  ]);
}
