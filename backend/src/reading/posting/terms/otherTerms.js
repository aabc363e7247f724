import { isSupportedByProfile } from "../../skills/documentProfile.js";
import { findSkillByName, normalizeSkillName } from "../../skills/names.js";
import { findUnknownTerms } from "../../skills/unknownTerms.js";
import { compilePhrases } from "../phrases.js";
import { overlapsAny } from "../ranges.js";
import { findCuedLists, findOtherLists } from "./cuedLists.js";
import { findNamedSubjects } from "./namedSubjects.js";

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
  const settledTerms = [...lists.cued, ...lists.other].flat().flatMap((item) => {
    const skill = findSkillByName(item.name, taxonomy);
    return skill && isSettled(item, skill, profile)
      ? { ...item, key: skill.id, name: skill.name, skill }
      : [];
  });
  const unknownTerms = [
    ...findUnknownTerms(statement, mentionTerms, taxonomy),
    ...findNamedSubjects(text, lists, mentionTerms).filter(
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

// A product or an alias can be another field's: a therapist's "DBT", an engineer's "telemetry".
function isSettled({ name }, skill, profile) {
  const isOwnName = normalizeSkillName(name) === normalizeSkillName(skill.name);
  if (skill.type === "language") return /^\p{Lu}/u.test(name);
  return (isOwnName && skill.type !== "tool") || isSupportedByProfile(profile, skill);
}

function isDenied(text, { start, end }) {
  const before = text.slice(0, start).replace(/not limited to/gi, "");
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
