import { getRegionName } from "@stepwell/rules/regions.js";
import { findRegion } from "../../regions.js";
import { findCertificationMentions } from "../../skills/certifications.js";
import { countDomainSkills } from "../../skills/documentProfile.js";
import { compilePhrases, countWords } from "../../phrasePatterns.js";
import { getTextAfter, getTextBefore, overlapsAny, sortRanges } from "../../ranges.js";
import { isQualification } from "../statements/statements.js";
import { findNamedCredentials, listSpellings } from "./namedCredentials.js";

const REGION_DISTANCE = 60;
const MAX_BARE_MENTION_WORDS = 3;
const CREDENTIAL_WORD = compilePhrases(`
  certif*, licen*, credential*, designation*, registered, registration, card, current, valid,
  active`);
const HOLDING_DUTY = /^(?:maintain|hold|obtain|possess)s? .{0,60}(?:licen[cs]|certifi)/i;

/** The licences and certifications that a statement asks for. */
export function findCertificationTerms(statement, skillTerms, { syntax, profile }) {
  const { taxonomy } = profile;
  const { text, kind, label = "" } = statement;
  if (!isQualification(statement) && kind !== "title" && !HOLDING_DUTY.test(text)) return [];
  const isCredentialContext = CREDENTIAL_WORD.test(`${label} ${text}`);
  const knownTerms = findMentions(statement, profile)
    // "Experience with Six Sigma" asks for the skill, "Six Sigma certification" for the credential.
    .filter(
      (mention) => isCredentialContext || statement.isList || !overlapsAny(mention, skillTerms),
    )
    .map((mention) => buildKnownTerm(text, mention, taxonomy));
  // A title such as "Registered Nurse" names a licence that the job cannot be done without.
  if (kind === "title") return knownTerms.filter((term) => term.kind === "licence");

  return sortRanges([...knownTerms, ...findNamedCredentials(text, syntax, knownTerms)]);
}

// A bare "CPA" is a credential in an accounting job and a cost per acquisition in a marketing one.
function findMentions({ text, kind }, profile) {
  const { taxonomy } = profile;
  const mentions = findCertificationMentions(text, taxonomy, { isCredentialContext: true });
  if (mentions.length === 0 || (kind !== "title" && countWords(text) <= MAX_BARE_MENTION_WORDS))
    return mentions;
  const certainMentions = findCertificationMentions(text, taxonomy);
  return mentions.filter(
    (mention) =>
      overlapsAny(mention, certainMentions) ||
      (mention.end - mention.start > 2 &&
        countDomainSkills(profile, taxonomy.certifications.get(mention.certificationId)) > 1),
  );
}

function buildKnownTerm(text, { certificationId, start, end }, taxonomy) {
  const { name, kind, field, regional } = taxonomy.certifications.get(certificationId);
  const words = text.slice(start, end);
  const context =
    getTextBefore(text, { start }, REGION_DISTANCE) +
    words +
    getTextAfter(text, { end }, REGION_DISTANCE);
  const region = regional ? findRegion(context) : null;
  const option = { name, matched: listSpellings(words), certificationId };
  if (region) Object.assign(option, { name: `${name}, ${getRegionName(region)}`, region });
  return { kind, field, key: certificationId, start, end, option };
}
