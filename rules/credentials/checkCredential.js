import { formatAlternatives } from "../text.js";
import { checkCertification } from "./checkCertification.js";
import { checkDegree } from "./checkDegree.js";
import { checkExperience, checkIndustry } from "./checkExperience.js";
import { selectBestVerdict } from "./verdicts.js";

const CHECKS_BY_KIND = {
  degree: checkDegree,
  licence: checkCertification,
  certification: checkCertification,
  experience: checkExperience,
  industry: checkIndustry,
};

function getVerdict(credential, facts) {
  if (credential.isConfirmed) return { status: "met", reason: "You said you have this" };

  // In "RN license or Associate degree", the second option has a kind of its own.
  const verdict = selectBestVerdict(
    credential.anyOf.map((option) => CHECKS_BY_KIND[option.kind ?? credential.kind](option, facts)),
  );
  if (verdict.status !== "not_found") return verdict;
  if (credential.obtainableAfterHire) {
    return { status: "check", reason: "You can get it after you're hired" };
  }
  if (credential.equivalentAccepted) {
    return { status: "check", reason: "The job also accepts an equivalent" };
  }
  return verdict;
}

/**
 * Returns `credential` with its `name`, `status` (met, check or not_found) and `reason`.
 *
 * @param facts `{ profile, requirements, now }`, as given to `analyseGap`
 */
export function checkCredential(credential, facts) {
  return {
    ...credential,
    name: formatAlternatives(credential.anyOf),
    ...getVerdict(credential, facts),
  };
}
