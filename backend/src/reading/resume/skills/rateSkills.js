import { buildEvidence } from "../../evidence.js";
import { groupBy } from "../../../grouping.js";
import { estimateLevel, getListedLevel } from "./estimateLevel.js";
import {
  inferBasics,
  inferFromCertifications,
  inferFromDegrees,
  inferFromDisciplines,
  inferFromRoles,
  inferFromSkills,
  inferSuites,
} from "./inferSkills.js";

const CONFIDENCE_BY_MATCH_TYPE = {
  name: 0.88,
  alias: 0.84,
  phrase: 0.78,
  ambiguous: 0.76,
  unknown: 0.58,
};
const CONFIDENCE_ADJUSTMENT_BY_SOURCE = { list: 0.07, study: -0.08, other: -0.2 };
const CONFIDENCE_PER_REPEAT = 0.03;
const MAX_CONFIDENCE = 0.98;
const LEVEL_STEP = 5;
const MAX_EVIDENCE_COUNT = 3;
const EVIDENCE_ORDER = ["role", "list", "project", "summary", "study", "other"];

/**
 * Returns the named and the inferred skills, strongest first.
 *
 * @param mentions the result of `findMentions`
 */
export function rateSkills(mentions, facts, taxonomy, now) {
  const { roles, certifications, degreeSkills, disciplines } = facts;
  const context = { listedLevel: getListedLevel(roles, now), now };
  const skills = new Map();
  const skillMentions = mentions.filter((mention) => !isQuality(mention.skill));
  for (const [key, group] of groupBy(skillMentions, (mention) => mention.key)) {
    skills.set(key, createNamedSkill(group, context));
  }

  addInferences(skills, inferFromRoles(roles, taxonomy, now), taxonomy);
  addInferences(skills, inferFromCertifications(certifications, taxonomy, now), taxonomy);
  addInferences(skills, inferFromDegrees(degreeSkills), taxonomy);
  addInferences(skills, inferFromDisciplines(disciplines, now), taxonomy);
  addInferences(skills, inferFromSkills([...skills.values()], taxonomy), taxonomy);
  addInferences(skills, inferBasics(taxonomy), taxonomy);
  addInferences(skills, inferSuites(skills, taxonomy), taxonomy);

  return Array.from(skills.values(), roundSkill).sort(
    (first, second) => second.level - first.level || second.confidence - first.confidence,
  );
}

/** Returns the personal qualities among `mentions`, which are listed and never scored. */
export function listQualities(mentions) {
  const qualities = new Set(mentions.map((mention) => mention.skill).filter(isQuality));
  return Array.from(qualities, ({ id, name }) => ({ skillId: id, name }));
}

function isQuality(skill) {
  return skill?.type === "quality";
}

function createNamedSkill(mentions, context) {
  const [{ skill, name }] = mentions;
  const { level, reason, isCapped = false } = estimateLevel(mentions, context);
  return {
    skillId: skill?.id ?? null,
    name,
    level,
    confidence: estimateConfidence(mentions),
    matched: [...new Set(mentions.map(({ line, start, end }) => line.text.slice(start, end)))],
    inferred: false,
    reason,
    evidence: selectEvidence(mentions),
    isCapped,
  };
}

function estimateConfidence(mentions) {
  const best = mentions.reduce((maximum, { matchType, source }) => {
    const adjustment = CONFIDENCE_ADJUSTMENT_BY_SOURCE[source] ?? 0;
    return Math.max(maximum, CONFIDENCE_BY_MATCH_TYPE[matchType] + adjustment);
  }, 0);
  return Math.min(MAX_CONFIDENCE, best + (mentions.length - 1) * CONFIDENCE_PER_REPEAT);
}

function selectEvidence(mentions) {
  const getRank = ({ proficiency, source }) => (proficiency ? -1 : EVIDENCE_ORDER.indexOf(source));
  const selected = [];
  for (const mention of mentions.toSorted((first, second) => getRank(first) - getRank(second))) {
    if (selected.length === MAX_EVIDENCE_COUNT) break;
    if (selected.every(({ line }) => line.text !== mention.line.text)) selected.push(mention);
  }
  return selected.map((mention) => buildEvidence(mention.line.text, mention));
}

// An inference raises a named skill's level, but never overrules the resume's own low rating.
function addInferences(skills, inferences, taxonomy) {
  for (const { skillId, level, confidence, reason, evidence, sourceId } of inferences) {
    const record = taxonomy.skills.get(skillId);
    const skill = skills.get(skillId);
    if (isQuality(record) || skill?.isCapped) continue;
    if (!skill) {
      const { name } = record;
      skills.set(skillId, {
        skillId,
        name,
        level,
        confidence,
        matched: [],
        inferred: true,
        impliedBy: sourceId && [sourceId],
        reason,
        evidence,
      });
      continue;
    }
    if (sourceId) skill.impliedBy?.push(sourceId);
    skill.confidence = Math.max(skill.confidence, confidence);
    if (roundLevel(level) > roundLevel(skill.level)) {
      Object.assign(skill, { level, reason, evidence: skill.inferred ? evidence : skill.evidence });
    }
  }
}

export function roundLevel(level) {
  return Math.round(level / LEVEL_STEP) * LEVEL_STEP;
}

function roundSkill({ isCapped, ...skill }) {
  return {
    ...skill,
    level: roundLevel(skill.level),
    confidence: Math.round(skill.confidence * 100) / 100,
  };
}
