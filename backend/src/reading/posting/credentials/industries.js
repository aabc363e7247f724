import { buildAlternation, compilePhrases } from "../../phrasePatterns.js";
import { findRanges, getTextAfter, isOverlapping, overlapsAny } from "../../ranges.js";
import { INDUSTRIES } from "../vocabulary/industries.js";

const BACKGROUND_CUE = compilePhrases("experience*, background, years, worked, work at, exposure");
const SECTOR_NOUN = buildAlternation(`industry, industries, sector*, space, domain*, company,
  companies, business, businesses, environment*, setting*, organization*, firm*, field, vertical*`);
const SECTOR_NOUN_AFTER = new RegExp(
  `^(?:(?:,? or |,? and |, |/)[\\w-]+(?: [\\w-]+)?){0,4} ${SECTOR_NOUN}\\b`,
  "i",
);
const ITEM_END = /^(?:[,.;)/]|$| (?:or|and|is|experience|background|preferred|required)\b| \()/i;

/** The industry backgrounds that a statement asks for. */
export function findIndustryTerms({ text, leadIn }, skillTerms) {
  if (!BACKGROUND_CUE.test(text) && !/industr|sector/i.test(leadIn?.text ?? "")) return [];
  const terms = INDUSTRIES.flatMap(({ name, needsContext, pattern }) =>
    findRanges(text, pattern)
      .filter((range) => isIndustry(text, range, needsContext, skillTerms))
      .map((range) => ({
        kind: "industry",
        key: name,
        ...range,
        option: { name, matched: [text.slice(range.start, range.end)] },
      })),
  );
  return terms.filter((term, index) => !overlapsAny(term, terms.slice(0, index)));
}

function isIndustry(text, range, needsContext, skillTerms) {
  const after = getTextAfter(text, range);
  const skillTerm = skillTerms.find((term) => isOverlapping(term, range));
  // "SaaS sales" is a skill. So is "logistics", except in "the logistics industry".
  if (skillTerm && skillTerm.end - skillTerm.start > range.end - range.start) return false;
  if (!needsContext || SECTOR_NOUN_AFTER.test(after)) return true;
  return !skillTerm && ITEM_END.test(after);
}
