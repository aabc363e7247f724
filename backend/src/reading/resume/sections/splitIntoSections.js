import { findDegrees } from "../../degrees.js";
import { getTitleScore, isOrganisationName, TitleScore } from "../entries/titles.js";
import { createLine } from "../layout/line.js";
import { isUpperCase } from "../words.js";
import { classifyHeading } from "./headings.js";

const INLINE_HEADING = /^([^\t:]{3,40})(?::\s?|\t)(?=\S)/;
// Shares of a style's lines that are known headings.
const MIN_RESERVED_SHARE = 0.5;
const MIN_EXCLUSIVE_SHARE = 0.7;
const DECLARED_HEADING_STYLE = /^(?:##?$|heading 1)/i;
const MAX_PARTIAL_WORD_COUNT = 4;
const MIN_STANDALONE_HEADING_COUNT = 2;
const MAIN_KINDS = new Set(["experience", "education", "skills", "certifications"]);
const ENTRY_SECTION_KINDS = new Set(["experience", "projects", "volunteering", "education"]);
// These also label a part of one role or degree: "Achievements:", "Tools", "Coursework".
const ENTRY_LABEL_KINDS = new Set([
  ...["achievements", "activities", "contact", "courses", "highlights", "honours"],
  ...["languages", "other", "projects", "skills", "summary"],
]);

/**
 * Groups `lines` into sections `{ kind, kinds, lines }`. `kinds` has every kind that the heading
 * names ("Education and licences") and `kind` is the first. Text without a heading is a "header".
 */
export function splitIntoSections(lines) {
  const candidates = lines.map(createCandidate);
  const styles = findHeadingStyles(candidates);
  const sections = [createSection(["header"])];

  for (const candidate of candidates) {
    const { line, heading, remainder } = candidate;
    if (line.isFlowStart) sections.push(createSection(["header"]));
    if (heading && isSectionStart(candidate, sections.at(-1), styles)) {
      sections.push(createSection(heading.kinds));
      if (remainder) sections.at(-1).lines.push(createLine(remainder, { indent: Infinity }));
    } else {
      sections.at(-1).lines.push(line);
    }
  }
  return sections;
}

/** Returns `{ kinds, end }` if `text` starts with a heading as its label ("Hobbies: chess"). */
export function findHeadingLabel(text) {
  const match = INLINE_HEADING.exec(text);
  const heading = match && classifyHeading(match[1]);
  return heading && heading.strength !== "none" ? { ...heading, end: match[0].length } : null;
}

function createSection(kinds) {
  return { kind: kinds[0], kinds, lines: [] };
}

function createCandidate(line) {
  const label = findHeadingLabel(line.text);
  const text = label ? line.text.slice(0, label.end).trim() : line.text;
  const hasColon = text.endsWith(":");
  return {
    line,
    text,
    heading: label ?? classifyHeading(text),
    remainder: label && line.text.slice(label.end),
    isInlineLabel: Boolean(label) && hasColon,
    style: [line.style, isUpperCase(text), line.isBullet, hasColon, hasColon && !label].join(),
  };
}

// `used` has the styles of the main headings, `reserved` those that mostly headings are set in, and
// `exclusive` those that hardly anything else is.
function findHeadingStyles(candidates) {
  const statistics = new Map();
  for (const { line, style, heading, isInlineLabel } of candidates) {
    if (!statistics.has(style)) statistics.set(style, { lineCount: 0, kinds: [], isUsed: false });
    const entry = statistics.get(style);
    entry.lineCount += 1;
    if (!heading || heading.strength === "none" || isInlineLabel) continue;
    entry.kinds.push(heading.kinds[0]);
    entry.isUsed ||= heading.strength === "strong" || DECLARED_HEADING_STYLE.test(line.style);
  }

  // A label that each role repeats has a style of its own, but a single kind.
  const used = [...statistics].filter(([, { isUsed, kinds }]) => isUsed && new Set(kinds).size > 1);
  const selectStyles = (minShare) =>
    new Set(
      used
        .filter(([, { kinds, lineCount }]) => kinds.length >= lineCount * minShare)
        .map(([style]) => style),
    );
  const standalone = candidates.filter(
    ({ heading, isInlineLabel }) => heading?.strength === "strong" && !isInlineLabel,
  );
  return {
    used: selectStyles(0),
    reserved: selectStyles(MIN_RESERVED_SHARE),
    exclusive: selectStyles(MIN_EXCLUSIVE_SHARE),
    hasStandaloneHeadings: standalone.length >= MIN_STANDALONE_HEADING_COUNT,
  };
}

function isSectionStart(candidate, section, styles) {
  const { line, text, heading, remainder, style } = candidate;
  const isKnownWording = heading.strength === "strong" || heading.strength === "weak";
  if (styles.reserved.has(style))
    return isKnownWording || isFreeFormHeading(candidate, section, styles);
  if (line.isBullet || text.endsWith(".")) return false;

  const isEntryLabel =
    ENTRY_SECTION_KINDS.has(section.kind) && ENTRY_LABEL_KINDS.has(heading.kinds[0]);
  if (candidate.isInlineLabel) {
    const isProminent = !styles.hasStandaloneHeadings || (isUpperCase(text) && !isEntryLabel);
    return heading.strength === "strong" && isProminent;
  }

  const hasHeadingStyle = styles.used.has(style);
  if (heading.strength === "strong") {
    if (hasHeadingStyle || styles.used.size === 0) return true;
    if (isEntryLabel && (remainder || text.endsWith(":"))) return false;
    return MAIN_KINDS.has(heading.kinds[0]) || !remainder;
  }
  if (!hasHeadingStyle || remainder || getTitleScore(text) !== TitleScore.NONE) return false;
  if (heading.strength === "partial") {
    const isShortPhrase = text.split(" ").length <= MAX_PARTIAL_WORD_COUNT && !text.includes(",");
    const isEmphasised = isUpperCase(text) || text.endsWith(":");
    return isShortPhrase && isEmphasised && isFreeFormHeading(candidate, section, styles);
  }
  return heading.strength === "weak" && !isSkillListItem(candidate, section);
}

// Unknown wording in the headings' style: the owner's name and job titles are often set in it too.
function isFreeFormHeading({ line, text, heading, style }, section, styles) {
  if (getTitleScore(text) === TitleScore.CERTAIN || section.lines.length === 0) return false;
  if (isOrganisationName(text) || findDegrees(text).length > 0) return false;
  if (heading.strength === "partial") return true;
  // Plain text has only capitals for emphasis, which employers and acronyms share.
  return (
    section.kind !== "header" &&
    line.style !== "" &&
    styles.exclusive.has(style) &&
    !/[,|]/.test(text)
  );
}

function isSkillListItem({ line, text, heading }, section) {
  const isInSkillList = section.kind === "skills" || section.kind === "highlights";
  const isEmphasised = isUpperCase(text) || text.endsWith(":") || line.isAfterGap;
  const isAlsoSkill = !["achievements", "highlights", "languages"].includes(heading.kinds[0]);
  return isInSkillList && isAlsoSkill && !isEmphasised;
}
