import { getRegionName } from "@stepwell/rules/regions.js";
import { findRegion } from "../../regions.js";
import { findCertificationMentions } from "../../skills/certifications.js";
import { countDomainSkills } from "../../skills/documentProfile.js";
import { normalizeSkillName } from "../../skills/names.js";
import { isFunctionWord } from "../../skills/vocabulary.js";
import { createWordSet } from "../../skills/wordSet.js";
import { compilePhrases, countWords } from "../../phrasePatterns.js";
import { getTextAfter, getTextBefore, overlapsAny, sortRanges } from "../../ranges.js";
import { isQualification } from "../statements/statements.js";

const REGION_DISTANCE = 60;
const MAX_BARE_MENTION_WORDS = 3;
const CREDENTIAL_WORD = compilePhrases(`
  certif*, licen*, credential*, designation*, registered, registration, card, current, valid,
  active`);
const HOLDING_DUTY = /^(?:maintain|hold|obtain|possess)s? .{0,60}(?:licen[cs]|certifi)/i;
const NAME_WORD = "\\p{Lu}[\\p{L}\\d+&'’-]{0,25}";
const LINKED_WORD = `(?:(?:and|in|of) )?${NAME_WORD}`;
/** "Certified Marina Manager" */
const HOLDER_NAME = `(?:Board )?(?:Certified|Licensed|Chartered)(?:[ -]${LINKED_WORD}){2,6}`;
/** "Harbor Pilotage Certificate" */
const AWARD_NAME = `(?:${NAME_WORD} ){1,5}(?:[Cc]ertificat(?:ion|e)|[Ll]icen[cs](?:e|ure))\\b`;
const NAMED_CREDENTIAL = new RegExp(
  `\\b(?:${HOLDER_NAME}|${AWARD_NAME})(?: \\([A-Z-]{2,8}\\))?`,
  "gu",
);
const QUALIFYING_WORDS = createWordSet(`
  active additional advanced minimum no us applicable appropriate current desired have hold
  holds industry maintain national obtain other possess preferred professional related relevant
  required requires state technical unrestricted valid`);

/** The licences and certifications that a statement asks for. */
export function findCertificationTerms(statement, skillTerms, profile) {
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

  const otherTerms = findNamedCredentials(text).filter((term) => !overlapsAny(term, knownTerms));
  return sortRanges([...knownTerms, ...otherTerms]);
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

function findNamedCredentials(text) {
  return [...text.matchAll(NAMED_CREDENTIAL)].flatMap(({ 0: phrase, index }) => {
    const words = phrase.split(" ");
    const firstIndex = words.findIndex((word) => !isQualifyingWord(word.toLowerCase()));
    if (words.length - firstIndex < 2) return [];
    const name = words.slice(firstIndex).join(" ");
    if (getRegionName(findRegion(name) ?? "") === words.at(-2) && /certif/i.test(name)) return [];
    const end = index + phrase.length;
    return {
      kind: /licen[cs]/i.test(name) ? "licence" : "certification",
      key: `name:${normalizeSkillName(name)}`,
      start: end - name.length,
      end,
      option: { name, matched: listSpellings(name) },
    };
  });
}

/** "Basic Life Support (BLS)" names a credential twice. */
export function listSpellings(words) {
  const [, longForm, abbreviation] = /^(.+) \(([^()]+)\)$/.exec(words) ?? [];
  return abbreviation ? [longForm, abbreviation] : [words];
}

function isQualifyingWord(word) {
  return QUALIFYING_WORDS.has(word) || isFunctionWord(word);
}
