import { addProject, addSupervisedSteps } from "./activitySteps.js";
import { addFollowUpCourses, addStepsForGaps } from "./courseSteps.js";
import {
  addOptionalCertification,
  addRequiredCredentials,
  listOmittedCredentials,
} from "./credentialSteps.js";
import { orderSteps } from "./stepOrder.js";

// In order of their claim on the user's time and budget. Each returns the steps with its additions.
const STAGES = [
  addRequiredCredentials,
  addStepsForGaps,
  addFollowUpCourses,
  addSupervisedSteps,
  addProject,
  addOptionalCertification,
];

/**
 * Plans a learning path. Pure and deterministic.
 *
 * @param request.gaps from `listGaps`, most important first
 * @param request.credentials the analysis's checked credentials
 * @param request.job from `buildJobProfile`
 * @param request.levels the user's level by skill id
 * @param request.candidates a Map by skill id of catalog courses and certifications
 * @param request.credentialCourses the issuers' catalog entries for the job's credentials
 * @param request.heldCertificationIds a Set
 * @param request.preferences the user's course preferences
 * @param request.schedule `{ pace, intensity }`, which sets what a subscription costs
 * @param request.keptSteps steps that the path must include
 * @param request.taxonomy from `loadTaxonomy`
 * @returns `{ steps, omittedCredentials }`
 */
export function planPath(request) {
  const steps = STAGES.reduce((planned, addSteps) => addSteps(planned, request), request.keptSteps);
  return {
    steps: orderSteps(steps, request),
    omittedCredentials: listOmittedCredentials(steps, request),
  };
}
