import { classifyHeading, hasHeadingFormat, splitLabel } from "./headings.js";
import { countWords } from "../phrasePatterns.js";

const MAX_UNKNOWN_HEADING_WORDS = 8;
export const JOB_SECTION_KINDS = new Set(["required", "preferred", "duties", "tools"]);
const SECTION_LABEL =
  /responsibilities|duties|qualifications|requirements|^(?:what|about|who|you)\b/i;

/**
 * Groups lines under their headings.
 *
 * @returns {{ kind, lines }[]} `kind` is required, preferred, duties, tools, summary, company,
 *   excluded (benefits, legal text, how to apply) or unknown
 */
export function splitIntoSections(lines, title) {
  const sections = [{ kind: "unknown", lines: [] }];
  // A title such as "BENEFITS ANALYST" would pass for a heading.
  const bodyLines = lines.filter((line) => line.text !== title);
  for (const line of bodyLines) sections.push(...readLine(line, sections.at(-1)));
  return sections.filter((section) => section.lines.length > 0);
}

/** Adds `line` to `section`, or returns the sections that it opens. */
function readLine(line, section) {
  const heading = findHeading(line);
  if (heading && !isListedBonus(line, section))
    return [{ kind: resolveKind(heading, line, section), lines: [] }];

  const labelledSections = readLabelledLine(line, section);
  if (labelledSections) return labelledSections;

  // In a job section an unknown heading is a subheading; elsewhere it ends the section.
  if (!JOB_SECTION_KINDS.has(section.kind) && section.lines.length > 0 && isUnknownHeading(line)) {
    return [{ kind: section.kind === "excluded" ? "company" : "unknown", lines: [line] }];
  }
  section.lines.push(line);
  return [];
}

function findHeading({ text, isBullet, isMarkedHeading }) {
  const heading = classifyHeading(text, isMarkedHeading);
  if (!heading || !isBullet) return heading;
  return hasHeadingFormat(text) || SECTION_LABEL.test(text) || heading.kind === "preferred"
    ? heading
    : null;
}

// Among benefits, "Bonuses" is pay and not a heading for nice-to-haves.
function isListedBonus({ text }, section) {
  return section.kind === "excluded" && /^bonus(?:es)?$/i.test(text);
}

function resolveKind(heading, line, section) {
  if (!heading.isSubordinate) return heading.kind;
  if (section.kind === "preferred" && section.lines.length === 0) return "preferred";
  // Among benefits, "Education:" may be about tuition, so the wording below it decides.
  return section.kind === "excluded" && !/skill|experience/i.test(line.text)
    ? "company"
    : heading.kind;
}

// "Requirements: SQL" opens a section, whereas "Bonus: SQL" and "Pay: $30" cover their line only.
function readLabelledLine(line, section) {
  const { label, content } = splitLabel(line.text) ?? {};
  const heading = label && classifyHeading(label);
  if (!heading) return null;
  const isInsideList = JOB_SECTION_KINDS.has(section.kind) || section.kind === "excluded";
  if (heading.isSubordinate && isInsideList && section.kind !== "duties") return null;

  const kind = heading.kind === "unknown" ? "excluded" : heading.kind;
  const labelledSection = { kind, lines: [{ ...line, text: content, label }] };
  const opensSection = SECTION_LABEL.test(label) || (!line.isBullet && /^benefits$/i.test(label));
  return opensSection ? [labelledSection] : [labelledSection, { kind: section.kind, lines: [] }];
}

function isUnknownHeading({ text, isBullet, isMarkedHeading }) {
  if (isBullet || countWords(text) > MAX_UNKNOWN_HEADING_WORDS) return false;
  return isMarkedHeading || hasHeadingFormat(text);
}
