// The model only points at an entry: its names are the document's spelling, and its dates are read
// from the document.
import { PRESENT } from "@stepwell/rules/months.js";
import { findDegrees } from "../../../reading/degrees.js";
import { buildEvidence } from "../../../reading/evidence.js";
import { findPeriods } from "../../../reading/resume/dates.js";
import { CREDENTIAL_WORD } from "../../../reading/resume/entries/certificationItems.js";
import {
  createCertificationRecord,
  NOT_YET_HELD,
} from "../../../reading/resume/entries/findCertifications.js";
import { IN_PROGRESS } from "../../../reading/resume/entries/findEducation.js";
import { findCertificationMentions } from "../../../reading/skills/certifications.js";
import { DETERMINERS } from "../../../reading/skills/vocabulary.js";
import { createWordSet } from "../../../reading/skills/wordSet.js";
import { findPhraseTokens, findSpelling, getTokenRange } from "./quotes.js";

// "Reported to the Controller" and "worked with a CPA" name somebody else's title.
const OTHER_PERSON_CUES = createWordSet(`
  to with for by under alongside assisted supported supervised managed trained hired`);

function isAboutOtherPerson(tokens, nameTokens) {
  const precedingTokens = tokens.slice(0, tokens.indexOf(nameTokens[0]));
  return OTHER_PERSON_CUES.has(
    precedingTokens.findLast((token) => !DETERMINERS.has(token.lower))?.lower,
  );
}

function readRole({ name, organization, texts }) {
  const period = texts.flatMap(findPeriods)[0];
  if (!organization && !period?.isRange) return null;
  return {
    title: name,
    employer: organization,
    start: period?.from ?? null,
    end: period?.to ?? null,
  };
}

function readEducation({ name, organization, texts }) {
  if (!organization && findDegrees(name).length === 0) return null;
  const end = texts.flatMap(findPeriods)[0]?.to;
  return {
    degree: name,
    institution: organization,
    year: Number.parseInt(end, 10) || null,
    inProgress: end === PRESENT || texts.some((text) => IN_PROGRESS.test(text)),
  };
}

function readCertification({ name, organization, texts: [text] }, taxonomy) {
  const [mention] = findCertificationMentions(name, taxonomy, { isCredentialContext: true });
  if (NOT_YET_HELD.test(text) || !(mention || CREDENTIAL_WORD.test(text))) return null;
  const { origin, ...certification } = createCertificationRecord(
    { name, issuer: organization, certificationId: mention?.certificationId, context: text },
    taxonomy,
  );
  return certification;
}

const ENTRY_KINDS = {
  role: { section: "roles", readEntry: readRole },
  education: { section: "education", readEntry: readEducation },
  certification: { section: "certifications", readEntry: readCertification },
};

/** Returns the quoted line, and each neighbour that holds `organization` or nothing but dates. */
function listEntryTexts(passages, index, organization) {
  const isDateLine = (text) =>
    findPeriods(text).some(({ start, end }) => end - start === text.length);
  const neighbourTexts = [passages[index + 1], passages[index - 1]]
    .map((passage) => passage?.text ?? "")
    .filter((text) => findSpelling(text, organization) || isDateLine(text));
  return [passages[index].text, ...neighbourTexts];
}

/** Returns `{ section, name, entry, evidence }` for a role, degree or certification, or null. */
export function verifyEntry(item, { passage, index, tokens, quoteTokens }, { passages, taxonomy }) {
  const nameTokens = findPhraseTokens(quoteTokens, item.name);
  if (!nameTokens || isAboutOtherPerson(tokens, nameTokens)) return null;

  const { section, readEntry } = ENTRY_KINDS[item.kind];
  const name = findSpelling(passage.text, item.name);
  const texts = listEntryTexts(passages, index, item.organization);
  const organization = findSpelling(texts.join("\n"), item.organization);
  const entry = name && readEntry({ name, organization, texts }, taxonomy);
  if (!entry) return null;
  return { section, name, entry, evidence: buildEvidence(passage.text, getTokenRange(nameTokens)) };
}
