import { annotateSpans } from "./annotateSpans.js";
import { getBounds, splitIntoBlocks } from "./columns.js";
import { readBlockLines } from "./rows.js";
import { buildSpans } from "./spans.js";

const PAGE_NUMBER = /^(?:page )?\d\d?$|\bpage \d|(?:^| )\d ?(?:\/|of) ?\d$/i;
const MARGIN_SPAN_COUNT = 3;
const SIDEBAR_TOLERANCE = 15;

/** Returns the lines of `pages`. Sidebars follow the main text, which thus runs on across pages. */
export function readPdfLines(pages) {
  const spansByPage = removeRunningText(pages.map(buildSpans));
  annotateSpans(spansByPage.flat());

  const [mainLines, sidebarLines] = [[], []];
  let sidebarBounds = null;
  for (const pageSpans of spansByPage) {
    const blocks = splitIntoBlocks(pageSpans);
    for (const { spans, isSidebar } of blocks) {
      const flow = isSidebar || liesWithin(spans, sidebarBounds) ? sidebarLines : mainLines;
      for (const line of readBlockLines(spans)) flow.push(line);
    }
    const sidebarSpans = blocks.flatMap((block) => (block.isSidebar ? block.spans : []));
    if (sidebarSpans.length > 0) sidebarBounds = getBounds(sidebarSpans);
  }
  if (sidebarLines.length > 0) sidebarLines[0].isFlowStart = true;
  return [...mainLines, ...sidebarLines];
}

function liesWithin(spans, bounds) {
  if (!bounds) return false;
  const { left, right } = getBounds(spans);
  return left >= bounds.left - SIDEBAR_TOLERANCE && right <= bounds.right + SIDEBAR_TOLERANCE;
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
