import { US_STATE_NAMES } from "@stepwell/rules/regions.js";

// Also a word, a degree, a credential or another common abbreviation.
const AMBIGUOUS_CODES = new Set("AR CO CT DC DE HI ID IN LA MA MD ME MS MT OK OR PA VA".split(" "));

const CODES_BY_NAME = new Map(
  Object.entries(US_STATE_NAMES).map(([code, name]) => [name.toLowerCase(), code]),
);
const STATE_NAME = new RegExp(`\\b(?:${[...CODES_BY_NAME.keys()].join("|")})\\b`, "i");
const WASHINGTON_DC = /\bWashington,? D\.?C\b/i;
const CONTEXT_LENGTH = 24;
const STATE_CUE_BEFORE = /(?:\b(?:in|[Ss]tate of) |[Ll]icen[cs]e,? \(?|[a-z], |[A-Z] \(| [-–—|] )$/;
const STATE_CUE_AFTER = /^ (?:state|board|(?:RN|LPN|CPA|nursing|teaching|driver['’]?s) licen)/i;

function isStateCode(text, { 0: code, index }) {
  if (!AMBIGUOUS_CODES.has(code)) return code in US_STATE_NAMES;
  const textBefore = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  const textAfter = text.slice(index + code.length, index + CONTEXT_LENGTH);
  const isUpperCaseContext = textAfter === textAfter.toUpperCase();
  return (
    STATE_CUE_BEFORE.test(textBefore) || (!isUpperCaseContext && STATE_CUE_AFTER.test(textAfter))
  );
}

/** Returns the ISO 3166-2 code ("US-CA") of the US state that `text` names, or null. */
export function findRegion(text) {
  if (WASHINGTON_DC.test(text)) return "US-DC";
  const code =
    CODES_BY_NAME.get(STATE_NAME.exec(text)?.[0].toLowerCase()) ??
    [...text.matchAll(/\b[A-Z]{2}\b/g)].find((match) => isStateCode(text, match))?.[0];
  return code ? `US-${code}` : null;
}
