import { containsWords } from "@stepwell/rules/credentials/words.js";
import * as resumeProfile from "../resumes/resumeProfile.service.js";
import * as resumes from "../resumes/resumes.service.js";
import * as skills from "../skills/skills.service.js";
import { resumeSuggestionsPrompt } from "./suggestions.prompts.js";
import { createResumeVerifier } from "./verification/resumeItems.js";

function isSameName(first, second) {
  return Boolean(first && second) && (containsWords(first, second) || containsWords(second, first));
}

function isSameRole(role, { entry }) {
  const hasSameTitle = isSameName(role.title, entry.title);
  const hasSameEmployer = isSameName(role.employer, entry.employer);
  const hasSameStart = role.start !== null && role.start === entry.start;
  return hasSameStart ? hasSameTitle || hasSameEmployer : hasSameTitle && hasSameEmployer;
}

function isSameDegree({ degree }, { entry }) {
  return isSameName(degree, entry.degree);
}

function isSameCertification({ certificationId, name }, { entry }) {
  return entry.certificationId
    ? certificationId === entry.certificationId
    : isSameName(name, entry.name);
}

/** Each tells whether a record of the resume is what a suggestion would add. */
const MATCHERS_BY_SECTION = {
  skills: skills.isSameSkill,
  roles: isSameRole,
  education: isSameDegree,
  certifications: isSameCertification,
};

export const resumeSource = {
  idColumn: "resumeId",
  prompt: resumeSuggestionsPrompt,
  getDocument: resumes.getResume,
  getText: resumes.getResumeText,
  createVerifier: createResumeVerifier,

  listKnownNames(resume) {
    return [
      ...resume.roles.map((role) => role.title),
      ...resume.education.map((entry) => entry.degree ?? entry.institution),
      ...resume.certifications.map((certification) => certification.name),
      ...resume.skills.filter((skill) => !skill.inferred).map((skill) => skill.name),
    ];
  },

  isKnown(resume, suggestion) {
    const isSame = MATCHERS_BY_SECTION[suggestion.section];
    return resume[suggestion.section].some((record) => isSame(record, suggestion));
  },

  applySuggestion(context, userId, resumeId, suggestion) {
    const { section, entry, skillId, name, level, reason, evidence } = suggestion;
    if (entry) return resumeProfile.addEntry(context, userId, { resumeId, section }, entry);
    const skill = { skillId, name, level, reason, evidence: [evidence] };
    return resumes.addConfirmedSkill(context, userId, resumeId, skill);
  },
};
