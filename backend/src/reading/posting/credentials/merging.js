import { groupBy } from "../../../grouping.js";
import { getOptionsKey, mergeEvidence, mergeOptions } from "../requirements/merging.js";

/** Makes one credential of each thing asked for, most important first. */
export function mergeCredentials(candidates) {
  const ranked = removeRestatedTitleLicences(candidates).sort(compareStrength);
  const distinct = mergeGroups(ranked, getOptionsKey);
  const tiers = [...groupBy(distinct, ({ importance }) => importance).values()];
  return nameExperience(
    tiers.flatMap((tier) => mergeGroups(tier, (credential) => credential.choiceKey ?? credential)),
  );
}

function removeRestatedTitleLicences(candidates) {
  const statedOptions = candidates.flatMap(({ isFromTitle, options }) =>
    isFromTitle ? [] : options,
  );
  const statedKeys = new Set(statedOptions.map(({ key }) => key));
  return candidates.filter(
    ({ isFromTitle, options }) => !isFromTitle || !options.some(({ key }) => statedKeys.has(key)),
  );
}

function compareStrength(left, right) {
  return right.importance - left.importance || isSpecific(right) - isSpecific(left);
}

function isSpecific({ options }) {
  return options.some(({ region, subjects }) => region || subjects?.length > 0);
}

function mergeGroups(credentials, getKey) {
  return [...groupBy(credentials, getKey).values()].map((group) => ({
    ...group[0],
    options: mergeOptions(group.flatMap(({ options }) => options)),
    evidence: mergeEvidence(group),
  }));
}

/** After the first length of experience at each importance, keeps only those in a named skill. */
function nameExperience(credentials) {
  const seenImportances = new Set();
  return credentials.flatMap((credential) => {
    const { kind, importance, subject, options } = credential;
    if (kind !== "experience") return credential;
    const isFirst = !seenImportances.has(importance);
    const isOverall = seenImportances.size === 0;
    seenImportances.add(importance);
    if (isOverall || !subject) return isFirst ? credential : [];
    return { ...credential, options: [{ ...options[0], name: `${options[0].name}: ${subject}` }] };
  });
}
