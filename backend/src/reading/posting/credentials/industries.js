import { buildAlternation, compilePhrases } from "../../phrasePatterns.js";
import { findRanges, getTextAfter, isOverlapping, overlapsAny, sortRanges } from "../../ranges.js";
import { INDUSTRIES } from "../vocabulary/industries.js";
import { findExperienceKinds, findNamedIndustries } from "./namedIndustries.js";

const BACKGROUND_CUE = compilePhrases("experience*, background, years, worked, work at, exposure");
const SECTOR_NOUN = buildAlternation(`industry, industries, sector*, space, domain*, company,
  companies, business, businesses, environment*, setting*, organization*, firm*, field, vertical*`);
const SECTOR_WORD = new RegExp(` ${SECTOR_NOUN}\\b`, "i");
const SECTOR_NOUN_AFTER = new RegExp(
  `^(?:(?:,? or |,? and |, |/)[\\w-]+(?: [\\w-]+)?){0,4} ${SECTOR_NOUN}\\b`,
  "i",
);
const ITEM_END = /^(?:[,.;)/]|$| (?:or|and|is|experience|background|preferred|required)\b| \()/i;

/**
 * The industry backgrounds that a statement asks for.
 *
 * @param terms the statement's skills, including those that the taxonomy lacks
 * @param phrases its phrases, from `findAskedPhrases`
 */
export function findIndustryTerms({ text, leadIn }, terms, phrases) {
  const asksForBackground = BACKGROUND_CUE.test(text) || /industr|sector/i.test(leadIn?.text ?? "");
  if (!asksForBackground && !SECTOR_WORD.test(text)) return [];
  const skillTerms = terms.filter(({ skill }) => skill);
  const knownIndustries = findKnownIndustries(text, skillTerms);
  const namedIndustries = findNamedIndustries(text, phrases, {
    asksForBackground,
    knownIndustries,
  }).filter((range) => !overlapsAny(range, skillTerms));
  const askedIndustries = knownIndustries.filter(
    (range) => asksForBackground || overlapsAny(range, namedIndustries),
  );
  const experienceKinds = findExperienceKinds(
    phrases.filter((phrase) => !overlapsAny(phrase, terms)),
  );
  // Of two that overlap the earlier is kept, so "mobile gaming" outranks the "gaming" in it.
  return sortRanges([...askedIndustries, ...namedIndustries, ...experienceKinds])
    .filter((range, index, ranges) => !overlapsAny(range, ranges.slice(0, index)))
    .map(({ name, start, end }) => ({
      kind: "industry",
      key: name.toLowerCase(),
      start,
      end,
      option: { name, matched: [text.slice(start, end)] },
    }));
}

function findKnownIndustries(text, skillTerms) {
  return INDUSTRIES.flatMap(({ name, needsContext, pattern }) =>
    findRanges(text, pattern)
      .filter((range) => isIndustry(text, range, needsContext, skillTerms))
      .map((range) => ({ name, ...range })),
  );
}

function isIndustry(text, range, needsContext, skillTerms) {
  const after = getTextAfter(text, range);
  const skillTerm = skillTerms.find((term) => isOverlapping(term, range));
  // "SaaS sales" is a skill. So is "logistics", except in "the logistics industry".
  if (skillTerm && skillTerm.end - skillTerm.start > range.end - range.start) return false;
  if (!needsContext || SECTOR_NOUN_AFTER.test(after)) return true;
  return !skillTerm && ITEM_END.test(after);
}
