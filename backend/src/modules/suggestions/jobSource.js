import * as skills from "../skills/skills.service.js";
import * as jobEdits from "../targetJobs/targetJobEdits.service.js";
import * as targetJobs from "../targetJobs/targetJobs.service.js";
import { jobSuggestionsPrompt } from "./suggestions.prompts.js";
import { createJobVerifier } from "./verification/jobItems.js";

function listRequiredSkills(job) {
  return job.requirements.flatMap((requirement) => requirement.anyOf);
}

export const jobSource = {
  idColumn: "targetJobId",
  prompt: jobSuggestionsPrompt,
  getDocument: targetJobs.getJob,
  getText: targetJobs.getPostingText,
  createVerifier: createJobVerifier,

  listKnownNames(job) {
    return listRequiredSkills(job).map((skill) => skill.name);
  },

  isKnown(job, suggestion) {
    return listRequiredSkills(job).some((skill) => skills.isSameSkill(skill, suggestion));
  },

  async applySuggestion(context, userId, jobId, suggestion) {
    const resolveSkillId = await skills.createSkillIdResolver(context, userId, [suggestion]);
    const { skillId, importance, minLevel, evidence } = resolveSkillId(suggestion);
    const requirement = { skillId, importance, minLevel, evidence: [evidence] };
    await jobEdits.addRequirement(context, userId, jobId, requirement);
  },
};
