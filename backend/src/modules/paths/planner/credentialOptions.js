// Which catalog entries meet a job's demand for a credential, and whether the user can take them.
import { LEVELS } from "@stepwell/rules/levels.js";
import { isCertificationClass } from "./catalogStep.js";

const CATALOG_KINDS = ["certification", "licence"];

/** Exams that are open only to graduates of an approved program. */
export const PROGRAM_CERTIFICATION_IDS = ["rn", "emt", "pe"];

/** Exams that require or assume work experience or a degree in the subject. */
export const EXPERIENCE_CERTIFICATION_IDS = [
  "ase",
  "ccma",
  "ccrn",
  "ccsp",
  "certified-management-accountant",
  "certified-paralegal",
  "certified-welder",
  "cia",
  "cisa",
  "cissp",
  "cpa",
  "cpht",
  "nate",
  "phlebotomy-certification",
  "phr",
  "pmp",
  "series-7",
  "six-sigma-black-belt",
  "six-sigma-green-belt",
];

/** Lists the ids of the certifications that `credential` names, then of those that imply one. */
export function listAcceptedIds(credential, taxonomy) {
  const namedIds = credential.anyOf.flatMap((option) => option.certificationId ?? []);
  const higherIds = [...taxonomy.certifications.values()]
    .filter(({ implies }) => implies.some((id) => namedIds.includes(id)))
    .map(({ id }) => id);
  return [...namedIds, ...higherIds];
}

export function isHeld(certificationId, { heldCertificationIds, taxonomy }) {
  return [...heldCertificationIds].some(
    (heldId) =>
      heldId === certificationId ||
      taxonomy.certifications.get(heldId)?.implies.includes(certificationId),
  );
}

/** Lists the job's certifications and licences that the user lacks, most important first. */
export function listUnmetCredentials(request) {
  return request.credentials
    .filter(({ kind, status }) => CATALOG_KINDS.includes(kind) && status !== "met")
    .filter(({ anyOf }) => !anyOf.some((option) => isHeld(option.certificationId, request)))
    .sort((first, second) => second.importance - first.importance);
}

/** Lists the issuers' entries that meet `credential`, shortest first. */
export function listCredentialOptions(credential, { credentialCourses, taxonomy }) {
  const acceptedIds = listAcceptedIds(credential, taxonomy);
  const isNamed = (course) =>
    credential.anyOf.some((option) => option.certificationId === course.certificationId);
  // A higher class is a fair way to meet the demand; a higher exam is not.
  return credentialCourses
    .filter((course) => acceptedIds.includes(course.certificationId))
    .filter((course) => isNamed(course) || isCertificationClass(course))
    .sort((first, second) => isNamed(second) - isNamed(first) || first.hours - second.hours);
}

/** Returns, in the user's words, why they can't take this credential yet; null if they may. */
export function findEligibilityProblem({ certificationId, skillIds }, { levels }) {
  if (PROGRAM_CERTIFICATION_IDS.includes(certificationId)) {
    return "This takes approved training and a state board's approval, not only an exam. Ask your state's board what you need.";
  }
  const hasExperience = (levels[skillIds[0]] ?? 0) >= LEVELS.working;
  if (EXPERIENCE_CERTIFICATION_IDS.includes(certificationId) && !hasExperience) {
    return "It takes training or experience in this work first, so it's a goal for later.";
  }
  return null;
}
