import { findPeriods } from "../dates.js";
import { isHeadingText, isStrongHeading } from "../sections/headings.js";
import { cleanText } from "./cleanText.js";
import { getBulletLength } from "./line.js";

// Distances are multiples of the font size.
const BASELINE_TOLERANCE = 0.45;
const MIN_WORD_GAP = 0.12;
const MAX_WORD_GAP = 0.9;
const MAX_GAP_AT_FONT_CHANGE = 0.6;
const MAX_BULLET_GAP = 3.5;
const MAX_LINE_PITCH = 1.9;
const MAX_STACKED_LENGTH = 24;
const STACK_SEARCH_COUNT = 12;

/**
 * Merges a page's fragments into spans, the runs of text that no wide gap interrupts.
 * They are sorted top to bottom.
 */
export function buildSpans(fragments) {
  const spans = [];
  for (const fragment of fragments) {
    const span = spans.at(-1);
    if (span && isAdjacent(span, fragment)) appendFragment(span, fragment);
    else spans.push(createSpan(fragment, spans.length));
  }
  const sortedSpans = spans
    .map((span) => Object.assign(span, { text: cleanText(span.text) }))
    .filter((span) => span.text)
    .sort((first, second) => first.baseline - second.baseline);
  return mergeStackedSpans(sortedSpans);
}

export function isOnSameBaseline(first, second) {
  const tolerance = BASELINE_TOLERANCE * Math.min(first.fontSize, second.fontSize);
  return Math.abs(first.baseline - second.baseline) <= tolerance;
}

/** Returns "", " " or a tab, by the horizontal gap from `previous` to `next`. */
export function getSeparator(previous, next) {
  const gap = (next.left - previous.right) / Math.max(previous.fontSize, next.fontSize);
  if (Math.abs(gap) < MIN_WORD_GAP && !next.followsSpace) return "";
  const maxGap = isBulletOnly(previous) ? MAX_BULLET_GAP : MAX_WORD_GAP;
  return Math.abs(gap) <= maxGap ? " " : "\t";
}

function isBulletOnly({ text }) {
  return text.length <= 2 && getBulletLength(`${cleanText(text)} `) > 0;
}

function getStyle({ fontName, fontSize }) {
  return `${fontName} ${Math.round(fontSize * 2) / 2}`;
}

// Every field is declared here, those of `annotateSpans` too, so that all spans share one shape.
function createSpan(fragment, drawIndex) {
  return {
    text: fragment.text,
    left: fragment.left,
    right: fragment.right,
    baseline: fragment.baseline,
    fontSize: fragment.fontSize,
    fontName: fragment.fontName,
    style: getStyle(fragment),
    leadingRun: "",
    drawIndex,
    headingKind: null,
    isHeading: false,
    isMainHeading: false,
    isFullWidth: false,
    isDate: false,
  };
}

function isAdjacent(span, fragment) {
  if (!isOnSameBaseline(span, fragment) || getSeparator(span, fragment) === "\t") return false;
  const isWideGap = fragment.left - span.right > MAX_GAP_AT_FONT_CHANGE * fragment.fontSize;
  return !isWideGap || span.fontName === fragment.fontName || isBulletOnly(span);
}

function appendFragment(span, fragment) {
  const separator = getSeparator(span, fragment);
  if (isBulletOnly(span)) {
    const { fontName, fontSize, baseline } = fragment;
    Object.assign(span, { style: getStyle(fragment), fontName, fontSize, baseline });
  } else if (separator && fragment.fontName !== span.fontName) {
    span.leadingRun ||= cleanText(span.text);
  }
  // Two spaces keep the word break when `cleanText` collapses letter spacing.
  const isWordBreak = separator && fragment.text.length > 1;
  span.text += (isWordBreak ? "  " : separator) + fragment.text;
  span.right = fragment.right;
}

// A narrow rail wraps its headings ("Work" / "Experience") and its dates ("May 2019 -" / "Present").
function mergeStackedSpans(spans) {
  const merged = new Set();
  spans.forEach((upper, index) => {
    if (upper.text.length > MAX_STACKED_LENGTH || merged.has(upper)) return;
    const lower = spans
      .slice(index + 1, index + STACK_SEARCH_COUNT)
      .find((span) => isDirectlyBelow(span, upper));
    if (!lower || merged.has(lower) || !isWrappedLabel(upper.text, lower.text)) return;
    upper.text = `${upper.text} ${lower.text}`;
    merged.add(lower);
  });
  return spans.filter((span) => !merged.has(span));
}

function isDirectlyBelow(lower, upper) {
  return (
    lower.style === upper.style &&
    lower.text.length <= MAX_STACKED_LENGTH &&
    lower.baseline - upper.baseline <= MAX_LINE_PITCH * upper.fontSize &&
    lower.left < upper.right &&
    lower.right > upper.left
  );
}

function isWrappedLabel(upperText, lowerText) {
  const text = `${upperText} ${lowerText}`;
  const [period] = findPeriods(text);
  if (period)
    return (
      period.end > upperText.length && period.start < upperText.length && /[-–—]| to /.test(text)
    );

  const isUpperIncomplete =
    !isStrongHeading(upperText) || !isHeadingText(lowerText) || /(?:&|and)$/i.test(upperText);
  return isUpperIncomplete && isStrongHeading(text);
}
