import { NOT_FOUND_VERDICT, selectBestVerdict } from "./verdicts.js";
import { containsWords } from "./words.js";

const CREDENTIAL_NOUN = / (?:certificat(?:e|ion)|licen[cs](?:e|ure)|designation)$/i;

function isSameCertification(held, option) {
  return option.certificationId
    ? held.certificationId === option.certificationId
    : containsWords(held.name, option.name);
}

/** `expiresOn` is "YYYY", "YYYY-MM" or "YYYY-MM-DD", and holds to the end of that period. */
export function isExpired({ expiresOn }, now) {
  return Boolean(expiresOn) && expiresOn < now.toISOString().slice(0, expiresOn.length);
}

function checkOtherCertification(held, option) {
  if (held.impliedIds?.includes(option.certificationId)) {
    return { status: "check", reason: `Usually covered by your ${held.name}` };
  }
  // "Salesforce certification" names a subject, which several credentials may satisfy.
  const subject = option.name.replace(CREDENTIAL_NOUN, "");
  return !option.certificationId && containsWords(held.name, subject)
    ? { status: "check", reason: `Your ${held.name} may count` }
    : NOT_FOUND_VERDICT;
}

function checkHeldCertification(held, option, now) {
  if (!isSameCertification(held, option)) return checkOtherCertification(held, option);
  if (isExpired(held, now)) return { status: "check", reason: "Yours is past its expiry date" };
  if (option.region && held.region && option.region !== held.region) {
    return { status: "check", reason: "Yours is from another state" };
  }
  if (option.region && !held.region) {
    return { status: "check", reason: "Check that yours is valid in this state" };
  }
  return { status: "met", reason: held.name };
}

export function checkCertification(option, { profile, now }) {
  return selectBestVerdict(
    profile.certifications.map((held) => checkHeldCertification(held, option, now)),
  );
}
