import { getFields } from "../entries/fields.js";
import { findHeadingLabel } from "../sections/splitIntoSections.js";
import { maskRanges } from "../words.js";

/** What a mention proves, by the kind of its section. A kind that is absent gives no skills. */
const SOURCE_BY_KIND = {
  skills: "list",
  languages: "list",
  highlights: "list",
  header: "summary",
  summary: "summary",
  experience: "role",
  volunteering: "role",
  achievements: "summary",
  projects: "project",
  education: "study",
  courses: "study",
  certifications: "study",
  activities: "other",
  other: "other",
};
// The labels that override their section: "Hobbies: chess", "Languages: Spanish".
const OVERRIDING_LABEL_KINDS = new Set([
  "interests",
  "references",
  "courses",
  "skills",
  "languages",
]);
const HONOUR_OR_PERSON =
  /\b(?:scholar(?:ship)?|fellowship|award|club|society|advisor|supervisor)\b/i;
const LEISURE_CLAUSE =
  /\b(?:in my (?:spare|free) time|outside (?:of )?work|(?:my )?hobbies (?:are|include))\b[^.]*/gi;
const ASPIRATION_CLAUSE =
  /\b(?:(?:eager|hoping|looking|keen|want|wish|seeking|willing) to (?:learn|gain|move into|transition|break into)|(?:seeking|looking for|to obtain) an? )(?:(?! (?:with|where|using|utili[sz]|leverag|to apply|to use))[^.;]){0,120}/gi;

/**
 * Returns the lines that can show a skill as `{ text, isList, source, line, role }`. In `text`,
 * employers, schools, places, hobbies and aspirations are masked, with offsets preserved.
 */
export function listPassages(sections, { roles, education }) {
  const roleByLine = new Map(
    roles.flatMap((role) => role.origin.lines.map((line) => [line, role])),
  );
  const degreeLines = new Set(education.map((entry) => entry.origin.degree?.line));
  const namesByLine = groupByLine([
    ...roles.map((role) => role.origin.employer),
    ...roles
      .flatMap((role) => role.origin.headerLines.flatMap(getFields))
      .filter(({ kind }) => kind === "place"),
    ...education.map((entry) => entry.origin.institution),
  ]);

  return sections.flatMap((section) =>
    section.lines.flatMap((line) => {
      const role = roleByLine.get(line);
      const kind = getLineKind(line, role ? "experience" : section.kind);
      const source = SOURCE_BY_KIND[kind];
      if (
        !source ||
        (source === "study" && HONOUR_OR_PERSON.test(line.text) && !degreeLines.has(line))
      )
        return [];
      const text = maskRanges(line.text, namesByLine.get(line) ?? [], "|");
      return {
        text: source === "summary" ? maskClauses(text) : text,
        isList: source === "list",
        source: role ? "role" : source,
        line,
        role,
      };
    }),
  );
}

function groupByLine(fields) {
  const fieldsByLine = new Map();
  for (const field of new Set(fields.filter(Boolean))) {
    fieldsByLine.set(field.line, [...(fieldsByLine.get(field.line) ?? []), field]);
  }
  return fieldsByLine;
}

function getLineKind(line, sectionKind) {
  const labelKind = findHeadingLabel(line.text)?.kinds[0];
  return OVERRIDING_LABEL_KINDS.has(labelKind) ? labelKind : sectionKind;
}

function maskClauses(text) {
  const maskMatch = (match) => "|".repeat(match.length);
  return text.replace(LEISURE_CLAUSE, maskMatch).replace(ASPIRATION_CLAUSE, maskMatch);
}
