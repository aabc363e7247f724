import { findPeriods } from "../dates.js";
import { splitIntoBlocks } from "./columns.js";
import { readBlockLines } from "./rows.js";
import { buildSpans, isHeadingSpan } from "./spans.js";

const PAGE_NUMBER = /^(?:page )?\d\d?$|\bpage \d|(?:^| )\d ?(?:\/|of) ?\d$/i;
const MARGIN_SPAN_COUNT = 3;
const MAX_TEXT_BESIDE_DATE = 20;

/** Returns the lines of `pages`. Sidebars follow the main text, which thus runs on across pages. */
export function readPdfLines(pages) {
  const spansByPage = removeRunningText(pages.map(buildSpans));
  const bodyStyle = findBodyStyle(spansByPage.flat());
  for (const span of spansByPage.flat()) {
    span.isHeading = isHeadingSpan(span, bodyStyle);
    span.isDate = isDateText(span.text);
  }

  const blocks = spansByPage.flatMap((spans) => splitIntoBlocks(spans));
  const readFlow = (isSidebar) =>
    blocks
      .filter((block) => block.isSidebar === isSidebar)
      .flatMap((block) => readBlockLines(block.spans, bodyStyle));
  const sidebarLines = readFlow(true);
  if (sidebarLines.length > 0) sidebarLines[0].isFlowStart = true;
  return [...readFlow(false), ...sidebarLines];
}

// Drops page numbers, and the repeats of a header or footer: the same text at the same height.
function removeRunningText(spansByPage) {
  const seenKeys = new Set();
  return spansByPage.map((spans) =>
    spans.filter((span, index) => {
      if (index >= MARGIN_SPAN_COUNT && index < spans.length - MARGIN_SPAN_COUNT) return true;
      const key = `${Math.round(span.baseline)} ${span.text}`;
      const isRepeat = seenKeys.has(key);
      seenKeys.add(key);
      return !isRepeat && !PAGE_NUMBER.test(span.text);
    }),
  );
}

function findBodyStyle(spans) {
  const lengths = new Map();
  for (const { style, text } of spans) lengths.set(style, (lengths.get(style) ?? 0) + text.length);
  return [...lengths].sort((first, second) => second[1] - first[1])[0]?.[0];
}

function isDateText(text) {
  return findPeriods(text).some(
    ({ start, end }) => text.length - (end - start) <= MAX_TEXT_BESIDE_DATE,
  );
}
