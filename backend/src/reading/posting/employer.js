import { findRegion } from "../regions.js";
import { createWordSet } from "../skills/wordSet.js";
import { classifyHeading } from "./headings.js";
import { compilePhrases, splitWords } from "../phrasePatterns.js";
import { hasRoleNoun } from "./vocabulary/titles.js";

const NAME_WORD = "\\d?\\p{Ll}{0,3}\\p{Lu}[\\p{L}\\d&'’-]{0,30}(?:\\.\\p{L}{2,3}\\b)?";
const NAME = `(${NAME_WORD}(?: (?:(?:of|and|&) )?${NAME_WORD}){0,5})`;
const LEGAL_FORM = "(?:,? (?:Inc|LLC|Ltd|LLP)\\.?)?(?: \\([^()]{1,20}\\))?";

/** From the surest to the least sure. */
const EMPLOYER_PATTERNS = [
  `^(?:Company|Company Name|Employer|Organi[sz]ation): ${NAME}`,
  `^(?:About|More [Aa]bout) ${NAME}:?$`,
  `(?:^|\\. )${NAME}${LEGAL_FORM} (?:is (?:currently )?(?:seeking|hiring|looking for)|seeks)\\b`,
  `(?:^|\\. )${NAME}${LEGAL_FORM} is (?:proud to be )?an [Ee]qual`,
  `(?:^|\\. )(?:Here a|A)t ${NAME}, (?:we|our|you|an? |every)`,
  `^(?:Why [Jj]oin|Why [Ww]ork (?:at|for)|Life at|Working at) ${NAME} ?[?:]?$`,
  `^${NAME}${LEGAL_FORM} is (?:an?|the|building|on a mission) `,
  `^(?:Hi, w|W)e(?:['’]re| are) ${NAME} ?[!,.]`,
  `^ABOUT ${NAME}:?$`,
].map((source) => new RegExp(source, "gmu"));

const HEADER_NAME = new RegExp(`^${NAME}(?:, | [·|–—-] |(?<= \\S+)$)`, "u");
const JOB_DETAIL = compilePhrases(`
  remote, hybrid, on site, onsite, full time, part time, contract, permanent, apply, posted,
  job, department, level, united states, united kingdom`);
const SECTION_NOUNS = createWordSet("team role position job");
const GENERIC_WORDS = createWordSet(`
  a an the this that it there us you your me our we what who role job position team company
  client opportunity department internship interview organization program work experience`);

/** The employer's name as the posting states it, or null. */
export function findEmployer(lines) {
  const text = lines.map((line) => line.text).join("\n");
  for (const pattern of EMPLOYER_PATTERNS) {
    const names = Array.from(text.matchAll(pattern), ([, name]) => name);
    const employer = names.find(isEmployerName);
    if (employer) return employer.replace(/ (?:Jobs|Careers)$/, "");
  }
  return findEmployerInHeader(lines);
}

// Job boards put "Employer, City" or "Employer · City" under the title.
function findEmployerInHeader([titleLine, nextLine]) {
  if (!nextLine || nextLine.isBullet || !hasRoleNoun(titleLine.text)) return null;
  const name = HEADER_NAME.exec(nextLine.text)?.[1];
  if (!name || classifyHeading(nextLine.text) || JOB_DETAIL.test(name) || findRegion(name))
    return null;
  return isEmployerName(name) && !isCityAndState(nextLine.text) ? name : null;
}

function isCityAndState(text) {
  const parts = text.split(", ");
  return parts.length === 2 && !/ [·|–—-] /.test(parts[0]) && findRegion(text) !== null;
}

function isEmployerName(name) {
  const words = splitWords(name);
  if (/^(?:about|our|this|your)\b/i.test(name) || hasRoleNoun(words.at(-1))) return false;
  return !SECTION_NOUNS.has(words.at(-1)) && !words.every((word) => GENERIC_WORDS.has(word));
}
