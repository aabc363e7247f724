// What a document's certain matches say about its line of work.

const SOFTWARE_DOMAIN = "software";
const MIN_DOMAIN_SKILL_COUNT = 2;
const MIN_PROFILE_SKILL_COUNT = 3;
const MIN_DOMAIN_RATIO = 0.1;
const MAIN_DOMAIN_RATIO = 0.35;

/** Returns the field of `skill`, with all software fields counted as one. */
export function getDomain(skill, taxonomy) {
  return taxonomy.fields.get(skill.field)?.software ? SOFTWARE_DOMAIN : skill.field;
}

/** @param {Set<object>} skills the skill records that the document mentions unambiguously */
export function buildDocumentProfile(skills, taxonomy) {
  const skillIds = new Set();
  const domainCounts = new Map();
  for (const skill of skills) {
    if (skill.type === "quality") continue;
    const domain = getDomain(skill, taxonomy);
    domainCounts.set(domain, (domainCounts.get(domain) ?? 0) + 1);
    skillIds.add(skill.id);
  }
  return { skillIds, domainCounts, taxonomy };
}

export function countDomainSkills(profile, skill) {
  return profile.domainCounts.get(getDomain(skill, profile.taxonomy)) ?? 0;
}

export function countLinkedSkills(profile, skill) {
  const linkedIds = [skill.id, ...skill.implies, ...skill.related, ...skill.prerequisites];
  return linkedIds.filter((id) => profile.skillIds.has(id)).length;
}

function hasDomainRatio(profile, skill, minRatio) {
  const minCount = Math.max(MIN_DOMAIN_SKILL_COUNT, profile.skillIds.size * minRatio);
  return countDomainSkills(profile, skill) >= minCount;
}

export function isInMainDomain(profile, skill) {
  return hasDomainRatio(profile, skill, MAIN_DOMAIN_RATIO);
}

export function isSoftwareProfile({ skillIds, domainCounts }) {
  return (domainCounts.get(SOFTWARE_DOMAIN) ?? 0) > skillIds.size * MAIN_DOMAIN_RATIO;
}

/** Tests whether the document has skills of the same domain as `skill`, or linked to it. */
export function isSupportedByProfile(profile, skill) {
  return hasDomainRatio(profile, skill, MIN_DOMAIN_RATIO) || countLinkedSkills(profile, skill) > 0;
}

/**
 * Tests whether `skill` is a software skill in a document with other skills only. Software is
 * singled out because its products borrow other trades' words: Airflow, Transformers, Vault.
 */
export function isContradictedByProfile(profile, skill) {
  return (
    profile.skillIds.size >= MIN_PROFILE_SKILL_COUNT &&
    getDomain(skill, profile.taxonomy) === SOFTWARE_DOMAIN &&
    countDomainSkills(profile, skill) + countLinkedSkills(profile, skill) === 0
  );
}
