import { findPeriods } from "../dates.js";
import { classifyHeading } from "../sections/headings.js";
import { isUpperCase } from "../words.js";
import { getBounds } from "./columns.js";
import { getBulletLength } from "./line.js";

const MAIN_KINDS = new Set(["experience", "education"]);
const MAX_TEXT_BESIDE_DATE = 20;
const CENTRE_TOLERANCE = 3;
const MAX_CENTRE_OFFSET_SHARE = 0.06;

/**
 * Marks the spans of a whole document with what layout decisions depend on: `isDate`, `isHeading`,
 * `headingKind`, `isMainHeading` and `isFullWidth`. The body text's `style` becomes "".
 */
export function annotateSpans(spans) {
  const bodyStyle = findBodyStyle(spans);
  for (const span of spans) {
    if (span.style === bodyStyle) span.style = "";
    span.headingKind = getHeadingKind(span);
    span.isHeading = span.headingKind !== null;
    span.isDate = isDateText(span.text);
  }

  const headings = spans.filter((span) => span.isHeading);
  const mainHeadings = [...MAIN_KINDS].flatMap(
    (kind) => headings.find(({ headingKind }) => headingKind === kind) ?? [],
  );
  const centre = findCommonCentre(mainHeadings, getBounds(spans));
  for (const heading of headings) {
    heading.isMainHeading = mainHeadings.some(({ style }) => style && style === heading.style);
    heading.isFullWidth =
      centre !== null && Math.abs(getCentre(heading) - centre) <= CENTRE_TOLERANCE;
  }
}

function findBodyStyle(spans) {
  const lengths = new Map();
  for (const { style, text } of spans) lengths.set(style, (lengths.get(style) ?? 0) + text.length);
  return [...lengths].sort((first, second) => second[1] - first[1])[0]?.[0];
}

function getHeadingKind({ text, style }) {
  const heading = classifyHeading(text);
  if (!heading || (!style && getBulletLength(text) > 0)) return null;
  const isEmphasised = style !== "" || isUpperCase(text);
  const isStrong = heading.strength === "strong" && (isEmphasised || /^\p{Lu}/u.test(text));
  return isStrong || (heading.strength === "weak" && isEmphasised) ? heading.kinds[0] : null;
}

function isDateText(text) {
  return findPeriods(text).some(
    ({ start, end }) => text.length - (end - start) <= MAX_TEXT_BESIDE_DATE,
  );
}

// Headings that are centred on the page span it, although their text is short.
function findCommonCentre([first, second], bounds) {
  if (!second) return null;
  const centre = getCentre(first);
  const isPageCentre =
    Math.abs(centre - getCentre(bounds)) <= bounds.width * MAX_CENTRE_OFFSET_SHARE;
  const isShared =
    Math.abs(centre - getCentre(second)) <
    Math.min(CENTRE_TOLERANCE, Math.abs(first.left - second.left));
  return isPageCentre && isShared ? centre : null;
}

function getCentre({ left, right }) {
  return (left + right) / 2;
}
