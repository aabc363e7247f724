import { randomUUID } from "node:crypto";
import { findDegrees } from "../../reading/degrees.js";
import { indexSkillIdsByRole } from "../../reading/resume/skills/roleSkills.js";
import { findCertificationMentions } from "../../reading/skills/certifications.js";
import { matchRole } from "../../reading/skills/roles.js";

function deriveRoleFields({ title }, previousRole, taxonomy) {
  if (title === previousRole?.title) return {};
  const role = { roleId: matchRole(title, taxonomy)?.id ?? null };
  const findings = { roles: [role], mentions: [], disciplines: [] };
  const coreSkillIds = indexSkillIdsByRole(findings, taxonomy).get(role);
  return { ...role, skillIds: [...new Set([...(previousRole?.skillIds ?? []), ...coreSkillIds])] };
}

function deriveEducationFields({ degree }, previousEntry) {
  if (degree === previousEntry?.degree) return {};
  const [match] = findDegrees(degree ?? "", { isEducationContext: true });
  return { level: match?.level ?? null, subject: match?.subject ?? null };
}

function deriveCertificationFields({ name }, previousEntry, taxonomy) {
  if (name === previousEntry?.name) return {};
  const [mention] = findCertificationMentions(name, taxonomy, { isCredentialContext: true });
  return { certificationId: mention?.certificationId ?? null };
}

const FIELD_DERIVERS = {
  roles: deriveRoleFields,
  education: deriveEducationFields,
  certifications: deriveCertificationFields,
};

function assignId(entry) {
  return { id: randomUUID(), ...entry };
}

/** Gives each role, degree and certification of the reader's result an `id`. */
export function assignEntryIds({ roles, education, certifications, qualities }) {
  return {
    roles: roles.map(assignId),
    education: education.map(assignId),
    certifications: certifications.map(assignId),
    qualities,
  };
}

/**
 * Builds an entry of `section` from the user's `fields`. What analyses match on is derived again
 * only when the name changed, since the reader had more context than the name alone.
 *
 * @param previousEntry the entry being corrected; undefined for a new one
 */
export function buildEntry({ section, fields, previousEntry }, taxonomy) {
  const derivedFields = FIELD_DERIVERS[section](fields, previousEntry, taxonomy);
  return assignId({ ...previousEntry, ...fields, ...derivedFields });
}
