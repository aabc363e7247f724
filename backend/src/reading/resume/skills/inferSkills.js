import { LEVELS } from "@stepwell/rules/levels.js";
import { buildEvidence } from "../../evidence.js";
import { getImpliedSkillIds } from "../../skills/taxonomy.js";
import { MAX_LEVEL_FROM_USE, TRAINEE_TITLE } from "./estimateLevel.js";
import { describeTenure, getLevelForMonths, measureTenure, MONTHS_PER_YEAR } from "./tenure.js";

const CERTIFIED_LEVEL = 70;
const LEVEL_BY_DEGREE = { certificate: 35, associate: 40, bachelor: 45, master: 55, doctorate: 70 };
const UNFINISHED_DEGREE_LEVEL = 30;
const CONFIDENCE = { certification: 0.85, degree: 0.8, role: 0.75, basics: 0.75 };
const MIN_CONFIDENCE_TO_IMPLY = 0.75;
const IMPLICATION_CONFIDENCE_LOSS = 0.05;

const TOOL_IDS_BY_SUITE = {
  "microsoft-office": ["word", "excel", "powerpoint", "outlook"],
  "google-workspace": ["google-docs", "google-sheets", "gmail", "google-drive", "google-calendar"],
};

// Each function returns inferences: `{ skillId, level, confidence, reason, evidence }`.

export function inferFromRoles(roles, taxonomy, now) {
  const roleIds = new Set(roles.map((role) => role.roleId).filter(Boolean));
  return [...roleIds].flatMap((roleId) => {
    const heldRoles = roles.filter((role) => role.roleId === roleId);
    const tenure = measureTenure(heldRoles, now);
    const isShort = tenure !== null && tenure.monthCount < MONTHS_PER_YEAR;
    const isTrainee = heldRoles.every(({ title }) => TRAINEE_TITLE.test(title));
    const { name, coreSkills } = taxonomy.roles.get(roleId);
    return coreSkills.map((skillId) => ({
      skillId,
      level: (isShort || isTrainee ? LEVELS.basic : LEVELS.working) * (tenure?.retention ?? 1),
      confidence: CONFIDENCE.role,
      reason: `From your ${name} role`,
      evidence: quoteField(heldRoles[0].origin.title),
    }));
  });
}

export function inferFromCertifications(certifications, taxonomy, now) {
  return certifications.flatMap(({ certificationId, expiresOn, origin }) => {
    const certification = taxonomy.certifications.get(certificationId);
    const isExpired = expiresOn && expiresOn < now.toISOString().slice(0, expiresOn.length);
    const noun = certification?.kind === "licence" ? "license" : "certification";
    return (certification?.skills ?? []).map((skillId) => ({
      skillId,
      level: isExpired ? LEVELS.basic : CERTIFIED_LEVEL,
      confidence: CONFIDENCE.certification,
      reason: isExpired ? `From an expired ${noun}` : `From your ${noun}`,
      evidence: quoteField(origin),
    }));
  });
}

export function inferFromDegrees(degreeSkills) {
  return degreeSkills.map(({ skill, degree: { level, inProgress, origin } }) => ({
    skillId: skill.id,
    level: inProgress ? UNFINISHED_DEGREE_LEVEL : LEVEL_BY_DEGREE[level],
    confidence: CONFIDENCE.degree,
    reason: inProgress || level === "certificate" ? "From your studies" : "From your degree",
    evidence: quoteField(origin.degree),
  }));
}

export function inferFromDisciplines(disciplines, now) {
  return disciplines.map(({ skill, roles }) => {
    const tenure = measureTenure(roles, now);
    return {
      skillId: skill.id,
      level: tenure ? getLevelForMonths(tenure.monthCount) * tenure.retention : LEVELS.working,
      confidence: CONFIDENCE.degree,
      reason: tenure ? describeTenure(tenure) : `From your ${roles[0].title} role`,
      evidence: quoteField(roles[0].origin.title),
    };
  });
}

export function inferFromSkills(skills, taxonomy) {
  return skills
    .filter(canImply)
    .flatMap((skill) =>
      Array.from(getImpliedSkillIds(skill.skillId, taxonomy), (id) => createImplication(skill, id)),
    );
}

/** Infers a suite from two of its tools: Word and Excel show Microsoft Office. */
export function inferSuites(skillsById, taxonomy) {
  return Object.entries(TOOL_IDS_BY_SUITE).flatMap(([id, toolIds]) => {
    const tools = toolIds.flatMap((toolId) => skillsById.get(toolId) ?? []);
    if (skillsById.has(id) || tools.length < 2 || !taxonomy.skills.has(id)) return [];
    const [best, second] = tools.sort((first, other) => other.level - first.level);
    return tools.map((tool) => ({
      ...createImplication(tool, id),
      level: second.level,
      reason: `Implied by ${best.name} and ${second.name}`,
    }));
  });
}

const BASIC_SKILLS = [
  { skillId: "english", level: LEVELS.strong, reason: "Your resume is in English" },
  {
    skillId: "computer-literacy",
    level: LEVELS.working,
    reason: "Your resume was made on a computer",
  },
];

/** Infers what postings ask for and resumes leave unsaid: English, and using a computer. */
export function inferBasics(taxonomy) {
  return BASIC_SKILLS.filter(({ skillId }) => taxonomy.skills.has(skillId)).map((skill) => ({
    ...skill,
    confidence: CONFIDENCE.basics,
    evidence: [],
  }));
}

function canImply({ skillId, confidence }) {
  return skillId !== null && confidence >= MIN_CONFIDENCE_TO_IMPLY;
}

function createImplication(source, skillId) {
  return {
    skillId,
    level: Math.min(source.level, MAX_LEVEL_FROM_USE),
    confidence: source.confidence - IMPLICATION_CONFIDENCE_LOSS,
    reason: `Implied by ${source.name}`,
    sourceId: source.skillId,
    evidence: source.evidence.slice(0, 1),
  };
}

function quoteField({ line, start, end }) {
  return [buildEvidence(line.text, { start, end })];
}
