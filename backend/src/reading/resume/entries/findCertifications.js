import { findRegion } from "../../regions.js";
import { findCertificationMentions } from "../../skills/certifications.js";
import { createWordSet } from "../../skills/wordSet.js";
import { findPeriods } from "../dates.js";
import { removeDuplicates } from "../../../grouping.js";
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
const CREDENTIAL_AS_TOPIC =
  /\b(?:certifi\w+|licen[cs]e|credential) (?:administration|agreements?|authority|compliance|mail|management|payroll|process\w*|renewals?|testing|tracking|verification)$/i;
const LIST_SECTION_KINDS = createWordSet(
  "highlights skills education courses achievements honours other",
);
const MAX_ADDED_WORD_COUNT = 4;
const CUE_DISTANCE = 30;

/**
 * Returns the credentials that the resume's owner holds as `{ name, certificationId, issuer,
 * region, issuedOn, expiresOn }`, with the position of the name as `origin`.
 */
export function findCertifications(sections, roles, taxonomy) {
  const listedRecords = sections
    .filter(({ kind }) => kind === "certifications")
    .flatMap(({ lines }) => createRecords(readCertificationList(lines, taxonomy), taxonomy));
  const otherItems = sections
    .filter(({ kind }) => kind !== "certifications")
    .sort((first, second) => isMixedSection(second) - isMixedSection(first))
    .flatMap((section) => section.lines.flatMap((line) => readOtherLine(line, section, taxonomy)));
  const titleItems = roles.flatMap((role) => readTitle(role, taxonomy));

  // A list can hold one credential in several forms or states; elsewhere a repeat adds nothing.
  const listedIds = new Set(listedRecords.map(getIdentity));
  const otherRecords = createRecords([...otherItems, ...titleItems], taxonomy).filter(
    (record) => !listedIds.has(getIdentity(record)),
  );
  return [
    ...removeDuplicates(listedRecords, ({ name, region }) => `${name} ${region}`),
    ...removeDuplicates(otherRecords, getIdentity),
  ];
}

function isMixedSection({ kinds }) {
  return kinds.includes("certifications");
}

function getIdentity({ certificationId, name }) {
  return certificationId ?? name.toLowerCase();
}

function createRecords(items, taxonomy) {
  return items
    .filter(({ context }) => !NOT_YET_HELD.test(context))
    .map((item) => createCertificationRecord(item, taxonomy));
}

function readOtherLine(line, section, taxonomy) {
  const { kind, lines } = section;
  const label = findHeadingLabel(line.text);
  if (label?.kinds.includes("certifications") && label.strength !== "partial") {
    return readCertificationList([line], taxonomy);
  }
  if (kind === "header" || kind === "summary") {
    const isNameLine = line === lines[0] && NAME_WITH_LETTERS.test(line.text);
    return readMentions(line, taxonomy, isNameLine);
  }
  if (isMixedSection(section) || LIST_SECTION_KINDS.has(kind)) {
    return [
      ...readNamedItems(line, taxonomy),
      ...readMentions(line, taxonomy, isMixedSection(section)),
    ];
  }
  const isAchievement = ACHIEVEMENT_VERB.test(line.text) && CREDENTIAL_WORD.test(line.text);
  return kind === "experience" && isAchievement ? readMentions(line, taxonomy, false) : [];
}

// Among other things, an item must call itself a credential: "license management" is a skill.
function readNamedItems(line, taxonomy) {
  if (!CREDENTIAL_WORD.test(line.text)) return [];
  return readCertificationList([line], taxonomy).filter(
    ({ name }) => CREDENTIAL_WORD.test(name) && !CREDENTIAL_AS_TOPIC.test(name),
  );
}

function readMentions(line, taxonomy, isCredentialContext) {
  const { text } = line;
  return findCertificationMentions(text, taxonomy, { isCredentialContext }).flatMap((mention) => {
    const name = text.slice(mention.start, mention.end);
    const before = text.slice(Math.max(0, mention.start - CUE_DISTANCE), mention.start);
    const after = text.slice(mention.end, mention.end + CUE_DISTANCE);
    const isPlural = /[A-Z]s$/.test(name);
    if (isPlural || OTHER_HOLDER_BEFORE.test(before) || OTHER_HOLDER_AFTER.test(after)) return [];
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
