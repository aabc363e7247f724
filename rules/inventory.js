export const CERTIFIED_LEVEL = 70;

function compareClaimTimes(first, second) {
  return new Date(first.claimedAt) - new Date(second.claimedAt);
}

/**
 * Returns the claims on one skill that count, in the order they apply: the newest resume's, then
 * tests, the user's own settings and certifications by `claimedAt`.
 */
export function orderClaims(claims) {
  const sortedClaims = [...claims].sort(compareClaimTimes);
  const resumeClaims = sortedClaims.filter((claim) => claim.source === "resume");
  const otherClaims = sortedClaims.filter((claim) => claim.source !== "resume");
  return [...resumeClaims.slice(-1), ...otherClaims];
}

/**
 * Returns the claim that decides a skill's level. Each claim replaces the one before it, except
 * that a certification only raises the level.
 *
 * @param claims at least one `{ source, level, claimedAt }`
 */
export function resolveClaims(claims) {
  return orderClaims(claims).reduce((current, claim) =>
    claim.source === "certification" && claim.level <= current.level ? current : claim,
  );
}

/** A test's or a certification's claim goes only with that record. */
export const REMOVABLE_SOURCES = ["resume", "manual"];

export function isRemovable(claims) {
  return claims.every((claim) => REMOVABLE_SOURCES.includes(claim.source));
}
