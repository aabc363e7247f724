import { getFields } from "../entries/fields.js";
import { groupBy } from "../../../grouping.js";
import { maskRanges } from "../../ranges.js";

const MASK = "|";
const MAX_NAME_LINE_LENGTH = 90;
const MASKED_FIELD_KINDS = new Set(["organisation", "place"]);
const EMPLOYER_CUE = /\b(?:[Aa]t|for|[Jj]oined) (?=[A-Z])/g;
const MAX_EMPLOYER_COUNT = 30;
const LEISURE_CLAUSE =
  /\b(?:in my (?:spare|free) time|outside (?:of )?work|(?:my )?hobbies (?:are|include))\b[^.]*/gi;
const ASPIRATION_CLAUSE =
  /\b(?:(?:eager|hoping|looking|keen|want|wish|seeking|willing) to (?:learn|gain|move into|transition|break into)|(?:seeking|looking for|to obtain) an? )(?:(?! (?:with|where|using|utili[sz]|leverag|to apply|to use))[^.;]){0,120}/gi;

/**
 * Returns a function `(line, source)` that gives the line's text with employers, schools, places,
 * hobbies and aspirations masked. Offsets are preserved.
 */
export function createMasker({ roles, education }) {
  const names = [
    ...roles.map((role) => role.origin.employer),
    ...education.map((entry) => entry.origin.institution),
  ];
  const namesByLine = groupBy(new Set(names.filter(Boolean)), (field) => field.line);
  const employers = roles.slice(0, MAX_EMPLOYER_COUNT).flatMap((role) => role.employer ?? []);

  return (line, source) => {
    if (source === "list") return line.text;
    const ranges = [
      ...(namesByLine.get(line) ?? []),
      ...findOtherNames(line),
      ...findEmployerReferences(line.text, employers),
    ];
    const text = maskRanges(line.text, ranges, MASK);
    return source === "summary" ? maskClauses(text) : text;
  };
}

function findOtherNames(line) {
  if (line.text.length > MAX_NAME_LINE_LENGTH || / [a-z]{4}|:/.test(line.text)) return [];
  return getFields(line).filter(({ kind }) => MASKED_FIELD_KINDS.has(kind));
}

// "Joined Oracle in 2019" names the employer; "tuned Oracle databases" names the product.
function findEmployerReferences(text, employers) {
  return [...text.matchAll(EMPLOYER_CUE)].flatMap((cue) => {
    const start = cue.index + cue[0].length;
    const employer = employers.find((name) => text.startsWith(name, start));
    return employer ? { start, end: start + employer.length } : [];
  });
}

function maskClauses(text) {
  const maskMatch = (match) => MASK.repeat(match.length);
  return text.replace(LEISURE_CLAUSE, maskMatch).replace(ASPIRATION_CLAUSE, maskMatch);
}
