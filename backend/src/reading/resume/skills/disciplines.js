// A "Principal Engineer" with a civil engineering degree practises civil engineering.
import { buildDocumentProfile, isSoftwareProfile } from "../../skills/documentProfile.js";
import { findSkillMentions } from "../../skills/mentions.js";
import { listCoreTitleWords } from "../../skills/roles.js";
import { createWordSet } from "../../skills/wordSet.js";

/** The last word of a discipline's name, by the title of those who practise it. */
const DISCIPLINE_BY_PROFESSION = new Map(
  Object.entries({
    architect: "architecture",
    biologist: "biology",
    chemist: "chemistry",
    counselor: "counseling",
    designer: "design",
    economist: "economics",
    engineer: "engineering",
    geologist: "geology",
    physicist: "physics",
    planner: "planning",
    psychologist: "psychology",
    scientist: "science",
    therapist: "therapy",
  }),
);
/** Words of a title that give a grade or a workplace, and no discipline. */
const GRADE_WORDS = createWordSet(
  "assistant associate chief consulting graduate lead project resident site staff supervising",
);

/** Returns `{ degree, skill }` for each skill that the subject of an entry of `education` names. */
export function findDegreeSkills(education, taxonomy) {
  const degrees = education.filter(
    ({ level, subject }) => subject && level && level !== "secondary",
  );
  const subjects = degrees.map(({ subject }) => ({ text: subject, isList: true }));
  return findSkillMentions(subjects, taxonomy).flatMap((mentions, index) =>
    mentions.map(({ skillId }) => ({
      degree: degrees[index],
      skill: taxonomy.skills.get(skillId),
    })),
  );
}

/**
 * Returns `{ skill, roles }` for each discipline of a finished degree that was used in roles whose
 * title names only the profession.
 *
 * @param degreeSkills the result of `findDegreeSkills`
 * @param mentions the result of `findMentions`
 */
export function findDisciplines({ degreeSkills, roles, mentions }, taxonomy) {
  return degreeSkills
    .filter(({ degree }) => !degree.inProgress && degree.level !== "certificate")
    .map(({ skill }) => ({
      skill,
      roles: roles.filter(
        (role) =>
          namesOnlyProfession(role.title, skill) &&
          (taxonomy.fields.get(skill.field).software || !isSoftwareRole(role, mentions, taxonomy)),
      ),
    }))
    .filter((discipline) => discipline.roles.length > 0);
}

function namesOnlyProfession(title, skill) {
  const words = listCoreTitleWords(title).filter((word) => !GRADE_WORDS.has(word));
  const discipline = skill.name.toLowerCase().split(" ").at(-1);
  return words.length === 1 && DISCIPLINE_BY_PROFESSION.get(words[0]) === discipline;
}

// Software borrows these titles, and many who hold them studied something else.
function isSoftwareRole(role, mentions, taxonomy) {
  const skills = mentions.flatMap((mention) => (mention.role === role && mention.skill) || []);
  return isSoftwareProfile(buildDocumentProfile(new Set(skills), taxonomy));
}
