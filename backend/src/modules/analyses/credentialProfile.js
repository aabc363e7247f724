/** Returns the `profile` for `analyseGap`: each certification gains the ids of those it implies. */
export function buildCredentialProfile(taxonomy, profile) {
  const { roles = [], education = [], certifications = [] } = profile ?? {};
  return {
    roles,
    education,
    certifications: certifications.map((certification) => ({
      ...certification,
      impliedIds: taxonomy.certifications.get(certification.certificationId)?.implies,
    })),
  };
}
