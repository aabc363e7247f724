import { IMPORTANCE } from "@stepwell/rules/levels.js";
import { getPlannedSkill } from "@stepwell/rules/pathCoverage.js";
import { buildCatalogStep, isCertificationClass } from "./catalogStep.js";
import {
  findEligibilityProblem,
  isHeld,
  listCredentialOptions,
  listUnmetCredentials,
} from "./credentialOptions.js";
import { selectFocusGaps } from "./gaps.js";
import { addAffordableStep, isWithinBudget, isWithinLimit, PATH_LIMIT } from "./limits.js";
import { formatSkillName } from "./reasons.js";

// Above these, a certification that the job doesn't ask for is poor advice.
const MAX_UNASKED_COST = 250;
const MAX_UNASKED_HOURS = 60;

const EXAM_ADVICE = "The hours include preparing. Check the issuer's entry rules before you pay.";

const isRequired = (credential) => credential.importance > IMPORTANCE.niceToHave;

function explainCredential(credential, course) {
  const sentences = [
    isRequired(credential) ? "The job asks for this." : "The job lists this as a plus.",
    credential.obtainableAfterHire && "You can also get it after you're hired.",
    !isCertificationClass(course) && EXAM_ADVICE,
  ];
  return sentences.filter(Boolean).join(" ");
}

function isPlanned(credential, steps, request) {
  const courseIds = listCredentialOptions(credential, request).map((course) => course.id);
  return steps.some((step) => courseIds.includes(step.course?.id));
}

function listCredentialSteps(credential, request) {
  const { gaps } = request;
  return listCredentialOptions(credential, request)
    .filter((course) => !findEligibilityProblem(course, request))
    .map((course) =>
      buildCatalogStep(course, { gaps, reason: explainCredential(credential, course) }),
    );
}

/** Adds the issuer's own entry for each certification or licence that the job requires. */
export function addRequiredCredentials(plannedSteps, request) {
  let steps = plannedSteps;
  for (const credential of listUnmetCredentials(request).filter(isRequired)) {
    if (isPlanned(credential, steps, request)) continue;
    steps = addAffordableStep(listCredentialSteps(credential, request), steps, request);
  }
  return steps;
}

function isFittingCertification(course, skill, request) {
  const { taxonomy, credentials, job } = request;
  const { certificationId } = course;
  const certification = taxonomy.certifications.get(certificationId);
  const isRelevantSkill = (id) =>
    job.skillIds.includes(id) || taxonomy.skills.get(id)?.field === job.mainField;
  const isNamedByJob = credentials.some(({ anyOf }) =>
    anyOf.some((option) => option.certificationId === certificationId),
  );
  return (
    certification?.kind === "certification" &&
    certification.field === job.mainField &&
    course.skillIds[0] === skill.skillId &&
    course.skillIds.every(isRelevantSkill) &&
    course.hours <= MAX_UNASKED_HOURS &&
    (course.cost ?? 0) <= MAX_UNASKED_COST &&
    !isNamedByJob &&
    !isHeld(certificationId, request) &&
    !findEligibilityProblem(course, request)
  );
}

function listFittingSteps(steps, request) {
  const { gaps, candidates, taxonomy } = request;
  const mustHaveSkills = selectFocusGaps(gaps)
    .filter((gap) => gap.importance === IMPORTANCE.mustHave)
    .map((gap) => getPlannedSkill(gap, steps));
  return mustHaveSkills.flatMap((skill) => {
    const reason = `Optional: the job doesn't ask for it, but it is proof of ${formatSkillName(skill, taxonomy)}, a must-have.`;
    return (candidates.get(skill.skillId) ?? [])
      .filter((course) => isFittingCertification(course, skill, request))
      .map((course) => buildCatalogStep(course, { gaps, reason }));
  });
}

/** A certification class makes a planned course on the same skills redundant. */
function isReplacedBy(step, certificationStep) {
  return (
    isCertificationClass(certificationStep) &&
    step.kind === "course" &&
    !step.done &&
    !step.isUserChosen &&
    step.skillIds.every((skillId) => certificationStep.skillIds.includes(skillId))
  );
}

/**
 * If there is room, adds one certification that the job lists as a plus or, to a path that has
 * none, one that proves a must-have.
 */
export function addOptionalCertification(steps, request) {
  const preferredSteps = listUnmetCredentials(request)
    .filter((credential) => !isPlanned(credential, steps, request))
    .flatMap((credential) => listCredentialSteps(credential, request));
  const hasCertification = steps.some((step) => step.kind === "certification");
  const options = [
    ...preferredSteps,
    ...(hasCertification ? [] : listFittingSteps(steps, request)),
  ];
  for (const option of options) {
    const otherSteps = steps.filter((step) => !isReplacedBy(step, option));
    const newSteps = [...otherSteps, option];
    if (isWithinLimit(newSteps, PATH_LIMIT) && isWithinBudget(option, otherSteps, request))
      return newSteps;
  }
  return steps;
}

function explainOmission({ credential, course }, steps, request) {
  if (!course && credential.kind === "licence") {
    return "No course stands in for a license. Ask the agency that issues it in your state what training and tests you need.";
  }
  if (!course)
    return "We don't list its issuer, and no other course stands in for it. Ask the issuer what education and exams it takes.";
  const eligibilityProblem = findEligibilityProblem(course, request);
  if (eligibilityProblem) return eligibilityProblem;
  if (isWithinBudget(buildCatalogStep(course, request), steps, request)) {
    return "The job lists it only as a plus, so the skills come first.";
  }
  return course.cost === null
    ? "We don't know its price, so it may not fit your budget."
    : "It doesn't fit your budget.";
}

/** Lists the unmet credentials that have no step, each as `{ name, importance, reason, courseId }`. */
export function listOmittedCredentials(steps, request) {
  return listUnmetCredentials(request)
    .filter((credential) => !isPlanned(credential, steps, request))
    .map((credential) => {
      const [course] = listCredentialOptions(credential, request);
      return {
        name: credential.name,
        importance: credential.importance,
        reason: explainOmission({ credential, course }, steps, request),
        courseId: course?.id ?? null,
      };
    });
}
