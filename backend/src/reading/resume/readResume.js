import { assertEnglish } from "../language.js";
import { assertResume } from "./assertResume.js";
import { findCertifications } from "./entries/findCertifications.js";
import { findEducation } from "./entries/findEducation.js";
import { findRoles } from "./entries/findRoles.js";
import { orderLines } from "./layout/orderLines.js";
import { splitIntoSections } from "./sections/splitIntoSections.js";
import { findDegreeSkills, findDisciplines } from "./skills/disciplines.js";
import { findMentions } from "./skills/findMentions.js";
import { listQualities, rateSkills } from "./skills/rateSkills.js";
import { indexSkillIdsByRole } from "./skills/roleSkills.js";

/**
 * Reads the facts of a resume, or throws a ReadingError if `document` is not an English resume.
 * docs/reading-resumes.md describes each stage and the result.
 *
 * @param document the result of `extractDocument`
 * @param {Date} [options.now] the date that "present" stands for
 */
export function readResume(document, taxonomy, { now = new Date() } = {}) {
  const lines = orderLines(document);
  const text = lines.map((line) => line.text).join("\n");
  assertEnglish(text);

  const sections = splitIntoSections(lines);
  const roles = findRoles(sections, taxonomy);
  const education = findEducation(sections, now);
  const certifications = findCertifications(sections, roles, taxonomy);
  const mentions = findMentions(sections, { roles, education }, taxonomy);
  const degreeSkills = findDegreeSkills(education, taxonomy);
  const disciplines = findDisciplines({ degreeSkills, roles, mentions }, taxonomy);
  const facts = { roles, certifications, degreeSkills, disciplines };
  const skills = rateSkills(mentions, facts, taxonomy, now);
  const skillIdsByRole = indexSkillIdsByRole({ roles, mentions, disciplines }, taxonomy);

  const resume = {
    text,
    roles: roles.map((role) => ({ ...omitOrigin(role), skillIds: skillIdsByRole.get(role) })),
    education: education.map(omitOrigin),
    certifications: certifications.map(omitOrigin),
    skills,
    qualities: listQualities(mentions),
  };
  assertResume(resume, sections);
  return resume;
}

// `origin` ties an entry to its lines, which only the stages above need.
function omitOrigin({ origin, ...entry }) {
  return entry;
}
