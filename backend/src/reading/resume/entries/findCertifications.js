import { findRegion } from "../../regions.js";
import { findCertificationMentions } from "../../skills/certifications.js";
import { findPeriods } from "../dates.js";
import { findHeadingLabel } from "../sections/splitIntoSections.js";
import { splitWords } from "../words.js";
import { CREDENTIAL_WORD, readCertificationList } from "./certificationItems.js";

export const NOT_YET_HELD =
  /\b(?:pursuing|in[ -]pro(?:gress|cess)|studying|preparing|prep|candidate|eligible|eligibility|working towards?|scheduled|expected|anticipated|pending|planned|seeking|aspiring|review course|exam (?:camp|review|course))\b/i;
const OTHER_HOLDER_BEFORE =
  /\b(?:assist\w*|support\w*|supervis\w+|train\w+|for|alongside|under)(?: \w+){0,2} $/i;
const OTHER_HOLDER_AFTER =
  /^(?:['’]s| (?:firms?|office|staff|students?|program|position|role|exam))\b/i;
const ACHIEVEMENT_VERB = /^(?:obtained|earned|achieved|passed|hold|became|received|completed)\b/i;
const NAME_WITH_LETTERS = /^[\p{L} .'’-]{5,40}, ?[A-Z]{3}/u;
const EXPIRY_CUE = /\b(?:exp\w*|valid|until|through|thru|renew\w*)\b[^\d]{0,12}$/i;
const SELF_DESCRIPTION_KINDS = new Set([
  "header",
  "summary",
  "highlights",
  "skills",
  "education",
  "courses",
  "achievements",
  "honours",
  "other",
]);
const MAX_ADDED_WORD_COUNT = 4;
const CUE_DISTANCE = 30;

/**
 * Returns the credentials that the resume's owner holds as `{ name, certificationId, issuer,
 * region, issuedOn, expiresOn }`, with the position of the name as `origin`.
 */
export function findCertifications(sections, roles, taxonomy) {
  const listedItems = sections
    .filter(({ kind }) => kind === "certifications")
    .flatMap(({ lines }) => readCertificationList(lines, taxonomy));
  const otherItems = sections
    .filter(({ kind }) => kind !== "certifications")
    .flatMap((section) => section.lines.flatMap((line) => readOtherLine(line, section, taxonomy)));
  const items = [
    ...listedItems,
    ...otherItems,
    ...roles.flatMap((role) => readTitle(role, taxonomy)),
  ];

  const recordsByKey = new Map();
  for (const item of items.filter(({ context }) => !NOT_YET_HELD.test(context))) {
    const key = item.certificationId ?? item.name.toLowerCase();
    const records = recordsByKey.get(key) ?? [];
    const record = createCertificationRecord(item, taxonomy);
    const isAnotherState =
      record.region && records.every(({ region }) => region && region !== record.region);
    if (records.length === 0 || isAnotherState) recordsByKey.set(key, [...records, record]);
  }
  return [...recordsByKey.values()].flat();
}

function readOtherLine(line, { kind, kinds, lines }, taxonomy) {
  const label = findHeadingLabel(line.text);
  if (label?.kinds.includes("certifications") && label.strength !== "partial") {
    return readCertificationList([line], taxonomy);
  }
  const isNameLine = kind === "header" && line === lines[0] && NAME_WITH_LETTERS.test(line.text);
  const isCredentialContext = isNameLine || kinds.includes("certifications");
  if (!isCredentialContext && !SELF_DESCRIPTION_KINDS.has(kind)) {
    return kind === "experience" &&
      ACHIEVEMENT_VERB.test(line.text) &&
      CREDENTIAL_WORD.test(line.text)
      ? readMentions(line, taxonomy, false)
      : [];
  }

  const namedItems =
    CREDENTIAL_WORD.test(line.text) && kind !== "summary" && kind !== "header"
      ? readCertificationList([line], taxonomy).filter(({ name }) => CREDENTIAL_WORD.test(name))
      : [];
  return [...namedItems, ...readMentions(line, taxonomy, isCredentialContext)];
}

function readMentions(line, taxonomy, isCredentialContext) {
  const { text } = line;
  return findCertificationMentions(text, taxonomy, { isCredentialContext }).flatMap((mention) => {
    const name = text.slice(mention.start, mention.end);
    const before = text.slice(Math.max(0, mention.start - CUE_DISTANCE), mention.start);
    const after = text.slice(mention.end, mention.end + CUE_DISTANCE);
    if (OTHER_HOLDER_BEFORE.test(before) || OTHER_HOLDER_AFTER.test(after) || /[A-Z]s$/.test(name))
      return [];
    const context = before.split(/[.;] /).at(-1) + name + after.split(/[.;] | seeking /)[0];
    return { ...mention, name, line, context };
  });
}

// Nobody may work under a licensed title ("Registered Nurse") without the licence.
function readTitle({ title, end, origin }, taxonomy) {
  if (end !== "present" || /\b(?:student|intern|trainee|apprentice|to)\b/i.test(title)) return [];
  return findCertificationMentions(title, taxonomy).map(({ certificationId }) => ({
    ...origin.title,
    certificationId,
    name: taxonomy.certifications.get(certificationId).name,
    context: "",
  }));
}

/** @param item a certification, and as `context` the text that holds its state and dates */
export function createCertificationRecord(
  { name, issuer, certificationId, context, line, start, end },
  taxonomy,
) {
  const known = taxonomy.certifications.get(certificationId);
  const isRegional = known ? known.regional : /licen[cs]/i.test(name);
  return {
    name: known ? selectDisplayName(name, known.name) : name,
    certificationId: certificationId ?? null,
    issuer: known?.issuer ?? issuer ?? null,
    region: isRegional ? findRegion(context) : null,
    ...findValidity(context),
    origin: { line, start, end },
  };
}

// The resume's wording is kept when it adds a little: "ServSafe Instructor", "CPR for Infants".
function selectDisplayName(writtenName, knownName) {
  const knownWords = new Set(splitWords(knownName));
  const addedWordCount = splitWords(writtenName).filter((word) => !knownWords.has(word)).length;
  return addedWordCount > 0 && addedWordCount <= MAX_ADDED_WORD_COUNT ? writtenName : knownName;
}

function findValidity(text) {
  const validity = { issuedOn: null, expiresOn: null };
  for (const { from, to, isRange, start } of findPeriods(text)) {
    const isExpiry = EXPIRY_CUE.test(text.slice(Math.max(0, start - CUE_DISTANCE), start));
    if (isRange || !isExpiry) validity.issuedOn ??= from;
    if ((isRange || isExpiry) && to !== "present") validity.expiresOn ??= to;
  }
  return validity;
}
