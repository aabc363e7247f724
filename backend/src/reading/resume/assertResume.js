import { createRefusal } from "../documents/refusals.js";
import { createPhraseSet } from "../phrasePatterns.js";
import { buildAlternation } from "./words.js";

const POSTING_PHRASES = createPhraseSet(`we are looking for, we're looking for, we are seeking,
  is seeking, is looking for, we are hiring, we're hiring, is hiring, you will, you'll, you have,
  your role, the ideal candidate, the successful candidate, candidates must, applicants, apply now,
  to apply, equal opportunity employer, we offer, about the role, about us, about you, join our,
  join us, job description, job type, job summary, minimum qualifications, preferred qualifications,
  required qualifications, must have, must be, nice to have, is required, is preferred, a plus,
  paid time off, competitive salary, this role, this position, our team, or equivalent,
  or related field, will be responsible, looking to hire, essential functions, position type,
  your resume, our client`);
const POSTING_CUE = new RegExp(
  `\\b${buildAlternation(POSTING_PHRASES)}\\b|^(?:requirements|benefits|responsibilities):?$| (?:required|preferred)(?=\\.?$)`,
  "gm",
);
const MIN_POSTING_CUE_COUNT = 2;
// A resume can quote its job descriptions, so a dated role outweighs a few cues.
const MIN_POSTING_CUE_COUNT_WITH_HISTORY = 8;
const RESUME_SECTION_KINDS = new Set(["experience", "education", "skills", "certifications"]);
const SALUTATION = /^(?:Dear |To whom it may concern)/im;
const CONTACT_DETAIL = /\w@\w|\d{3}[-. ]\d{4}/;
const MIN_SKILL_COUNT_WITHOUT_STRUCTURE = 3;

/** Throws a ReadingError if the document is a job posting, or has nothing that a resume has. */
export function assertResume({ text, roles, education, skills }, sections) {
  const cueCount = new Set(text.toLowerCase().replaceAll("’", "'").match(POSTING_CUE)).size;
  const hasHistory =
    roles.some(({ start, end }) => start !== end) ||
    education.some(({ year, institution }) => year && institution);
  if (cueCount >= (hasHistory ? MIN_POSTING_CUE_COUNT_WITH_HISTORY : MIN_POSTING_CUE_COUNT)) {
    throw createRefusal("job_posting");
  }

  const hasSection = sections.some(({ kind }) => RESUME_SECTION_KINDS.has(kind));
  if (SALUTATION.test(text) && !hasSection) throw createRefusal("cover_letter");

  const skillCount = skills.filter(({ evidence }) => evidence.length > 0).length;
  const hasEntries = roles.length > 0 || education.some(({ institution }) => institution);
  const isFreeForm =
    skillCount >= MIN_SKILL_COUNT_WITHOUT_STRUCTURE &&
    CONTACT_DETAIL.test(text) &&
    /\b(?:experience|worked|years)/i.test(text);
  if (!hasEntries && !(hasSection && skillCount > 0) && !isFreeForm) {
    throw createRefusal("not_a_resume");
  }
}
