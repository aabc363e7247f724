import { findSkillByName } from "../../skills/names.js";
import { findHeadingLabel } from "../sections/splitIntoSections.js";
import { createMasker } from "./masking.js";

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
const LIST_SEPARATOR = /[,|•\t]/;
const MIN_TOOL_COUNT_IN_LIST = 2;

/** Returns the lines that can show a skill as `{ text, isList, source, line, role }`. */
export function listPassages(sections, { roles, education }, taxonomy) {
  const roleByLine = new Map(
    roles.flatMap((role) => role.origin.lines.map((line) => [line, role])),
  );
  const degreeLines = new Set(education.map((entry) => entry.origin.degree?.line));
  const maskLine = createMasker({ roles, education });

  return sections.flatMap((section) =>
    section.lines.flatMap((line) => {
      const role = roleByLine.get(line);
      const source =
        SOURCE_BY_KIND[getLineKind(line, role ? "experience" : section.kind, taxonomy)];
      const isHonour =
        source === "study" && HONOUR_OR_PERSON.test(line.text) && !degreeLines.has(line);
      if (!source || isHonour) return [];
      const text = maskLine(line, source);
      return { text, isList: source === "list", source: role ? "role" : source, line, role };
    }),
  );
}

function getLineKind({ text }, sectionKind, taxonomy) {
  const labelKind = findHeadingLabel(text)?.kinds[0];
  if (OVERRIDING_LABEL_KINDS.has(labelKind)) return labelKind;
  return sectionKind === "other" && isToolList(text, taxonomy) ? "skills" : sectionKind;
}

// Under a heading of unknown wording, the content shows whether it is a list of skills.
function isToolList(text, taxonomy) {
  const isTool = (item) => findSkillByName(item.split("(")[0], taxonomy)?.type === "tool";
  return text.split(LIST_SEPARATOR).filter(isTool).length >= MIN_TOOL_COUNT_IN_LIST;
}
