import { createWordSet } from "../../skills/wordSet.js";

/**
 * The nouns that give a heading its kind, in order of precedence. A `strong` noun makes a heading
 * in any style. A `weak` one is also a skill or a label inside a role, so it needs a heading's style.
 */
export const HEADING_NOUNS = [
  { kind: "references", strong: "references referees", weak: "reference declaration" },
  { kind: "volunteering", strong: "volunteering volunteerism", weak: "volunteer voluntary" },
  { kind: "projects", strong: "", weak: "projects project portfolio source" },
  {
    kind: "education",
    strong: "education educational academics schooling",
    weak: "degrees studies",
  },
  {
    kind: "experience",
    strong: "experience experiences employment internships",
    weak: "internship appointments rotations placements practicum",
  },
  {
    kind: "skills",
    strong: "skills skill skillset competencies competences expertise proficiencies",
    weak: `abilities capabilities competency knowledge proficiency software specialties stack
      strengths technologies toolbox toolkit tools`,
  },
  {
    kind: "certifications",
    strong: "certifications certificates credentials licences licenses licensure licensures",
    weak: "accreditations certificate certification certs licence license registration registrations",
  },
  { kind: "languages", strong: "", weak: "languages language" },
  { kind: "courses", strong: "", weak: "courses coursework seminars training trainings workshops" },
  { kind: "interests", strong: "hobbies interests", weak: "hobby interest passions" },
  {
    kind: "summary",
    strong: "summary objective profile",
    weak: "about bio introduction objectives overview statement",
  },
  { kind: "highlights", strong: "", weak: "highlights qualifications qualification" },
  { kind: "achievements", strong: "", weak: "accomplishments achievements" },
  {
    kind: "activities",
    strong:
      "activities affiliations associations extracurricular extracurriculars involvement memberships",
    weak: "leadership membership organisations organizations societies",
  },
  {
    kind: "honours",
    strong: "awards honors honours patents publications scholarships",
    weak: "conferences exhibitions grants presentations recognition recognitions talks",
  },
  { kind: "contact", strong: "", weak: "contact contacts links profiles" },
].map(({ kind, strong, weak }) => ({
  kind,
  strong: createWordSet(strong),
  weak: createWordSet(weak),
}));

/** Whole headings whose kind does not follow from one noun. */
export const HEADING_PHRASES = {
  experience: `work history, career history, job history, professional history, professional background,
    work background, career background, positions held, military service, career path, career journey,
    professional journey, where i ve worked, where i have worked, academic appointments,
    academic positions, previous roles, earlier career, early career, career progression`,
  education: `academic background, academic history, academic qualifications, academic qualification,
    academic profile, academic details, academic credentials, academic record, where i studied`,
  courses: "professional development, continuing education, continuing professional development",
  certifications: "professional qualifications",
  skills: "technical summary, technical profile, tech stack, what i know, what i do, what i bring",
  summary: "about me, who i am, career focus, research interests, summary of experience",
  volunteering: "community service, volunteer work",
  activities: "positions of responsibility",
  contact:
    "personal details, personal information, personal info, personal data, contact information",
  other: "additional information, other information, additional details, miscellaneous",
};

/** Whole headings that count only in a heading's style. */
export const WEAK_HEADING_PHRASES = {
  experience: "work, career, jobs, positions, research, teaching",
  education: "school, schools, university",
  interests: "fun, for fun, outside work, beyond work, free time, spare time",
  other: "additional, other, details, personal",
};

export const HEADING_MODIFIERS =
  createWordSet(`academic additional administrative analytical and area
  areas background business campus career clinical community computer core corporate curricular
  design details digital engineering executive extra field foreign functional general hard history
  industry info information interpersonal invited it job key lab laboratory legal major management
  marketing me military my notable nursing of on open other paid past personal practical previous
  prior professional programming recent related relevant research sales select selected side soft
  special spoken teaching tech technical technology top transferable work working`);
