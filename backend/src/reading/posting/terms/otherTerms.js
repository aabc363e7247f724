import { isSupportedByProfile } from "../../skills/documentProfile.js";
import { findSkillByName, normalizeSkillName } from "../../skills/names.js";
import { findUnknownTerms } from "../../skills/unknownTerms.js";
import { compilePhrases } from "../phrases.js";
import { overlapsAny } from "../ranges.js";
import { QUALIFICATION_WORD } from "../vocabulary/statements.js";
import { findCuedLists, findNounPhrases, findOtherLists } from "./cuedLists.js";
import { findNamedSubjects, isPlausibleName } from "./namedSubjects.js";

const EVERYDAY_FIELDS = new Set(["general", "management"]);
const NEGATION = compilePhrases("no, not, don't, without");

/**
 * What a qualification names beyond the matcher's `mentionTerms`: skills that the taxonomy lacks,
 * and ambiguous names ("sales", "German") that being asked for settles.
 *
 * @param profile the posting's line of work, from `buildDocumentProfile`
 */
export function findOtherTerms(statement, mentionTerms, profile) {
  const { text } = statement;
  const { taxonomy } = profile;
  const lists = { cued: findCuedLists(text), other: findOtherLists(text) };
  const listItems = [...lists.cued, ...lists.other]
    .flat()
    .map((item) => ({ ...item, isListed: true }));
  const settledTerms = [...listItems, ...findNounPhrases(text)].flatMap((item) => {
    const skill = findSkillByName(item.name, taxonomy);
    return skill && isSettled(item, skill, profile)
      ? { ...item, key: skill.id, name: skill.name, skill }
      : [];
  });
  const unknownTerms = [
    ...findEnumeratedTerms(statement, mentionTerms, taxonomy),
    ...findNamedSubjects(text, lists, mentionTerms, taxonomy).filter(
      ({ name }) => !findSkillByName(name, taxonomy),
    ),
  ].map(buildUnknownTerm);

  const terms = [];
  for (const term of [...settledTerms, ...unknownTerms]) {
    const isNew = !overlapsAny(term, mentionTerms) && !overlapsAny(term, terms);
    if (isNew && !isDenied(text, term)) terms.push(term);
  }
  return terms;
}

// Any short line counts as a list, which alone is too little evidence for an unknown name.
function findEnumeratedTerms(statement, mentionTerms, taxonomy) {
  const { text, leadIn } = statement;
  const isAnnounced = leadIn !== undefined && QUALIFICATION_WORD.test(leadIn.text);
  const hasTool = mentionTerms.some(({ skill }) => skill.type === "tool");
  if (!isAnnounced && !hasTool && !(mentionTerms.length > 0 && QUALIFICATION_WORD.test(text)))
    return [];
  return findUnknownTerms(statement, mentionTerms, taxonomy).filter(({ name }) =>
    isPlausibleName(name),
  );
}

// A product or an alias can be another field's: a therapist's "DBT", an engineer's "telemetry".
function isSettled({ name, isListed }, skill, profile) {
  const isOwnName = normalizeSkillName(name) === normalizeSkillName(skill.name);
  if ((skill.type === "language" || skill.type === "tool") && !/\p{Lu}/u.test(name)) return false;
  // Outside a list these are everyday words: "in writing", "with leadership".
  if (!isListed && EVERYDAY_FIELDS.has(skill.field)) return false;
  const signals = [
    isListed,
    isOwnName && skill.type !== "tool",
    isSupportedByProfile(profile, skill),
  ];
  return signals.filter(Boolean).length >= 2;
}

function isDenied(text, { end }) {
  const before = text.slice(0, end).replace(/not limited to/gi, "");
  return NEGATION.test(before) || /^(?: experience)?(?: is| are)? not\b/.test(text.slice(end));
}

function buildUnknownTerm({ name, start, end }) {
  return {
    key: `name:${normalizeSkillName(name)}`,
    name: name.replace(/^\p{Ll}(?!\p{L}*\p{Lu})/u, (letter) => letter.toUpperCase()),
    skill: null,
    start,
    end,
  };
}
