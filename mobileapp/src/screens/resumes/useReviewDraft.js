import { applySkillEdit } from "@stepwell/rules/review.js";
import { useDraft } from "../../hooks/useStoredState";

const NO_EDITS = {};

function applyEdits(resumeSkills, editsBySkillId) {
  const skillsById = new Map(resumeSkills.map((skill) => [skill.skillId, skill]));
  for (const [skillId, edit] of Object.entries(editsBySkillId)) {
    const skill = skillsById.get(skillId);
    // Without a `name` it is an edit of a skill that has since been removed elsewhere.
    if (skill || edit.name) {
      skillsById.set(skillId, { skillId, ...edit, ...applySkillEdit(skill, edit) });
    }
  }
  return [...skillsById.values()];
}

/**
 * The resume's skills with the user's unsaved edits applied. Only the edits are kept on the device,
 * so a suggestion accepted meanwhile still appears.
 *
 * `editSkill(skillId, changes)` takes any of `level`, `isConfirmed` and `isRemoved`, and for a skill
 * that the resume lacks also its `name` and `category`.
 */
export function useReviewDraft(resume) {
  const [edits, setEdits, clearEdits] = useDraft(`resumeReview.${resume.id}`, NO_EDITS);
  const allSkills = applyEdits(resume.skills, edits);

  function editSkill(skillId, changes) {
    setEdits((current) => ({ ...current, [skillId]: { ...current[skillId], ...changes } }));
  }

  return {
    skills: allSkills.filter((skill) => !skill.isRemoved),
    removedSkills: allSkills.filter((skill) => skill.isRemoved),
    editSkill,
    clearEdits,
  };
}
