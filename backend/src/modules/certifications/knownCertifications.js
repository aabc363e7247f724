import { findRegion } from "../../reading/regions.js";
import { NOT_YET_HELD } from "../../reading/resume/entries/findCertifications.js";
import { findCertificationMentions } from "../../reading/skills/certifications.js";
import { memoizeIndex } from "../../reading/skills/indexCache.js";
import { listTerms, normalizeSkillName } from "../../reading/skills/names.js";
import { searchCertifications } from "../../reading/skills/search.js";
import { tokenizeText } from "../../reading/skills/tokens.js";
import { createWordSet } from "../../reading/skills/wordSet.js";

// A course such as "CPA review" names a credential without being it.
const COURSE_WORDS = createWordSet(`preparation review bootcamp`);

const getCertificationsByTerm = memoizeIndex((taxonomy) => {
  const entries = [...taxonomy.certifications.values()].flatMap((known) =>
    listTerms(known).map((term) => [normalizeSkillName(term), known]),
  );
  return new Map(entries);
});

function findMentionedCertification(taxonomy, name) {
  const [mention] = findCertificationMentions(name, taxonomy, { isCredentialContext: true });
  if (!mention) return null;
  const otherText = `${name.slice(0, mention.start)} ${name.slice(mention.end)}`;
  const isCourse = tokenizeText(otherText).some((token) => COURSE_WORDS.has(token.key));
  if (isCourse || NOT_YET_HELD.test(otherText)) return null;
  return taxonomy.certifications.get(mention.certificationId);
}

/** Returns `{ taxonomyId, region }` for what the user typed; either may be null. */
export function identifyCertification(taxonomy, { name, issuer }) {
  const known =
    getCertificationsByTerm(taxonomy).get(normalizeSkillName(name)) ??
    findMentionedCertification(taxonomy, name);
  return {
    taxonomyId: known?.id ?? null,
    region: known?.regional ? (findRegion(name) ?? findRegion(issuer)) : null,
  };
}

function listKnownSkills(taxonomy, known) {
  return (known?.skills ?? []).map((id) => ({ id, name: taxonomy.skills.get(id).name }));
}

export function searchKnownCertifications(taxonomy, { q: query, limit }) {
  return searchCertifications(query, taxonomy, limit).map((known) => ({
    name: known.name,
    issuer: known.issuer ?? null,
    skills: listKnownSkills(taxonomy, known),
  }));
}

/** Returns the resume's certifications that aren't recorded yet, with the taxonomy's details. */
export function listResumeSuggestions(taxonomy, resumeCertifications, recordedCertifications) {
  const recordedKeys = new Set(
    recordedCertifications.map(({ taxonomyId, name }) => taxonomyId ?? normalizeSkillName(name)),
  );
  return resumeCertifications
    .filter(
      ({ certificationId, name }) => !recordedKeys.has(certificationId ?? normalizeSkillName(name)),
    )
    .map(({ certificationId, name, issuer, issuedOn, expiresOn }) => {
      const known = taxonomy.certifications.get(certificationId);
      const skills = listKnownSkills(taxonomy, known);
      return { name, issuer: issuer ?? known?.issuer ?? null, issuedOn, expiresOn, skills };
    });
}
