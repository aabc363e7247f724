// Licences and certifications that the taxonomy lacks, found by the form of their names.
import { compilePhrases, compilePrefixes, compileSuffixes } from "../../phrasePatterns.js";
import { findRanges, getTextAfter, getTextBefore, overlapsAny } from "../../ranges.js";
import { findDegrees } from "../../degrees.js";
import { isPlaceName } from "../../places.js";
import { findRegion } from "../../regions.js";
import { capitalizeName, normalizeSkillName } from "../../skills/names.js";
import {
  isGenericWord,
  NON_SUBJECT_NOUNS,
  VAGUE_MODIFIERS,
  VAGUE_WORDS,
} from "../../skills/subjectWords.js";
import { getPreviousWord, isCompoundContinued, isInUpperCaseRun } from "../../skills/syntax.js";
import { Casing, Separator } from "../../skills/tokens.js";
import { isEverydayWord, isFunctionWord } from "../../skills/vocabulary.js";
import { createWordSet } from "../../skills/wordSet.js";

const MAX_MODIFIER_COUNT = 5;
const MAX_SUBJECT_WORDS = 3;
const CREDENTIAL_NOUNS = createWordSet(
  "certification certificate license licensure designation clearance endorsement",
);
/** Words before a credential's name that are no part of it. */
const QUALIFYING_WORDS = createWordSet(`
  achieve achieving acquire active additional applicable appropriate approved attain based college current degree desired earn following gain has
  have having hold holding holds industry level maintain maintaining maintains national obtain
  obtaining possess possesses post prefer preferred professional provide pursue pursuing recognized related relevant require required requires
  school specialty state technical trade university unencumbered unrestricted valid vocational whatever`);
const LINKED_WORD = "(?:(?:and|in|of) )?\\p{Lu}[\\p{L}\\d+&'’-]{0,25}";
/** "Certified Marina Manager" */
const HOLDER_NAME = new RegExp(
  `\\b(?:Board )?(?:Certified|Licensed|Chartered)(?:[ -]${LINKED_WORD}){2,6}`,
  "gu",
);
const ABBREVIATION_AFTER = /^ \([A-Z-]{2,8}\)/;
const ACRONYM = /^[A-Z]{3,7}(?:-[A-Z]{1,4})?$/;
const ACRONYM_LIST_AFTER = /^ \([A-Z]{2,7}[,/]/;
const CATEGORY_CUE_BEFORE = compileSuffixes("comparable, equivalent, other, similar");
const SUBJECT_CUE_BEFORE = compileSuffixes("certification* in, certificate* in, certified in");
const EXAMPLES_CUE = compilePhrases("certifications, certification, designation*, credentials");
const OTHER_ASK = compilePhrases(
  "experience*, knowledge, familiar*, proficien*, understanding, skills, by, for, from, on, through, with",
);
const PREDICATE_AFTER = compilePrefixes(
  "a, desirable, essential, helpful, mandatory, necessary, prefer*, require*",
);

/**
 * @param {{ tokens, phrases }} syntax the tokens of `text`, and its phrases from `findAskedPhrases`
 * @param knownTerms the ranges of the taxonomy's credentials in `text`
 */
export function findNamedCredentials(text, { tokens, phrases }, knownTerms) {
  const names = [...findRanges(text, HOLDER_NAME), ...findAwardNames(text, tokens)];
  const candidates = [
    ...names.map((range) => buildNamedTerm(text, range)),
    ...findCertifiedSubjects(text, phrases),
    ...findListedAcronyms(text, { tokens, phrases }, [...knownTerms, ...names]),
  ].filter((term) => !overlapsAny(term, knownTerms));
  return candidates.filter((term, index) => !overlapsAny(term, candidates.slice(0, index)));
}

/** "Basic Life Support (BLS)" names a credential twice. */
export function listSpellings(words) {
  const [, longForm, abbreviation] = /^(.+) \(([^()]+)\)$/.exec(words) ?? [];
  return abbreviation ? [longForm, abbreviation] : [words];
}

/** "Harbor Pilotage Certificate", "a valid rope access certification" */
function findAwardNames(text, tokens) {
  return tokens.flatMap((noun, nounIndex) => {
    if (!CREDENTIAL_NOUNS.has(noun.key) || modifiesNextWord(text, tokens, nounIndex)) return [];
    let firstIndex = nounIndex;
    while (isNameWord(getPreviousWord(tokens, firstIndex))) firstIndex -= 1;
    const modifiers = tokens.slice(firstIndex, nounIndex);
    const isName =
      modifiers.length <= MAX_MODIFIER_COUNT &&
      tokens[firstIndex].separator !== Separator.JOINED &&
      namesSubject(modifiers) &&
      !isCategory(text, { start: tokens[firstIndex].start, end: noun.end });
    return isName ? { start: tokens[firstIndex].start, end: noun.end } : [];
  });
}

/** "clinical licensure (LCSW, LPC)", "PMP or an equivalent project management certification" */
function isCategory(text, range) {
  return (
    CATEGORY_CUE_BEFORE.test(getTextBefore(text, range)) ||
    ACRONYM_LIST_AFTER.test(getTextAfter(text, range))
  );
}

/** "supplier certification audits" */
function modifiesNextWord(text, tokens, index) {
  return (
    isCompoundContinued(tokens, index) &&
    !PREDICATE_AFTER.test(getTextAfter(text, tokens[index]).trimStart())
  );
}

function isNameWord(token) {
  if (!token || isFunctionWord(token.lower) || CREDENTIAL_NOUNS.has(token.key)) return false;
  if (QUALIFYING_WORDS.has(token.lower)) return false;
  // "General" and "Special" are vague, except inside a proper name.
  const isInProperName = token.casing === Casing.TITLE && token.separator !== Separator.BREAK;
  const isVague = VAGUE_WORDS.has(token.lower) || VAGUE_MODIFIERS.has(token.lower);
  return !isVague || isInProperName;
}

// "Ohio license" and "security certifications" do not say which credential is meant.
function namesSubject(words) {
  const name = words.map(({ text }) => text).join(" ");
  const isRegion = isPlaceName(name) || (words.length === 1 && findRegion(`${name} license`));
  return /\p{L}{2}/u.test(name) && !isRegion && (words.length > 1 || !isGenericWord(words[0]));
}

/** "Certification in rope access or tree climbing" */
function findCertifiedSubjects(text, phrases) {
  const subjects = phrases.filter(
    ({ list, words, hasExamples }) =>
      list.introduction === "in" &&
      SUBJECT_CUE_BEFORE.test(getTextBefore(text, list)) &&
      !hasExamples &&
      isCertifiableSubject(words),
  );
  // In "a degree or certificate in X" the subject is the degree's.
  if (subjects.length === 0 || findDegrees(text).length > 0) return [];
  return subjects.map((phrase) => buildTerm(`${phrase.name} certification`, [phrase.name], phrase));
}

function isCertifiableSubject(words) {
  return (
    words.length <= MAX_SUBJECT_WORDS &&
    words.every(isNameWord) &&
    namesSubject(words) &&
    !NON_SUBJECT_NOUNS.has(words.at(-1).key)
  );
}

/** "IRATA" in "Certifications such as IRATA", or in one list with another credential */
function findListedAcronyms(text, { tokens, phrases }, credentialRanges) {
  return phrases
    .filter(
      (phrase) =>
        isAcronym(phrase, tokens) &&
        isCredentialList(text, phrase.list, credentialRanges) &&
        !OTHER_ASK.test(phrase.nextWord ?? "") &&
        !abbreviatesNeighbour(text, phrase) &&
        !overlapsAny(phrase, findDegrees(text)),
    )
    .map((phrase) => buildTerm(phrase.name, [phrase.name], phrase));
}

function isAcronym({ name, firstIndex }, tokens) {
  return (
    ACRONYM.test(name) &&
    !isEverydayWord(name.toLowerCase()) &&
    !isInUpperCaseRun(tokens, firstIndex)
  );
}

function isCredentialList(text, list, credentialRanges) {
  const before = text.slice(0, list.start);
  const cueStart = before.search(EXAMPLES_CUE);
  if (OTHER_ASK.test(before.slice(Math.max(0, cueStart)))) return false;
  return cueStart >= 0 || overlapsAny(list, credentialRanges);
}

/** "Certified Marina Manager (CMM)", "CMM - Certified Marina Manager" */
function abbreviatesNeighbour(text, range) {
  const surroundings = getTextBefore(text, range, 2) + getTextAfter(text, range, 2);
  return /\(\)|[-–]/.test(surroundings);
}

function buildNamedTerm(text, { start, end }) {
  const [abbreviation = ""] = ABBREVIATION_AFTER.exec(getTextAfter(text, { end })) ?? [];
  const words = text.slice(start, end) + abbreviation;
  const name = words.replace(/(?<=ion|ate|[cs]e|ent)s$/, "");
  return buildTerm(name, listSpellings(words), { start, end: start + words.length });
}

function buildTerm(name, matched, { start, end }) {
  return {
    kind: /licen[cs]/i.test(name) ? "licence" : "certification",
    key: `name:${normalizeSkillName(name)}`,
    start,
    end,
    option: { name: capitalizeName(name), matched },
  };
}
