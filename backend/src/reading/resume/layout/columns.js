const GUTTER_GRID_SIZE = 200;
const MAX_SPLIT_DEPTH = 6;
// More spans than this make a page a data table, on which the search for gutters is slow.
const MAX_SPAN_COUNT = 1000;
const MIN_COLUMN_SPAN_COUNT = 2;
const MIN_UNTITLED_SPAN_COUNT = 4;
const COLUMN_EDGE_TOLERANCE = 40;
const MIN_DATE_RAIL_SHARE = 0.15;
const MIN_LABEL_RAIL_SHARE = 0.6;
const MAX_SIDEBAR_WIDTH_RATIO = 0.8;
const MIN_SIDEBAR_PAGE_SHARE = 0.5;

/**
 * Cuts a page into blocks `{ spans, isSidebar }` in reading order. Independent columns are
 * separated; a rail of dates or headings stays with the text that it labels.
 *
 * @param spans sorted top to bottom, as annotated by `annotateSpans`
 */
export function splitIntoBlocks(spans, depth = 0) {
  if (spans.length === 0) return [];
  const region =
    depth < MAX_SPLIT_DEPTH && spans.length <= MAX_SPAN_COUNT && findColumnRegion(spans);
  if (!region) return [{ spans, isSidebar: false }];

  const { start, end, left, right } = region;
  const coversPage = depth === 0 && end - start >= spans.length * MIN_SIDEBAR_PAGE_SHARE;
  const sidebar = coversPage && selectSidebar(left, right);
  return [spans.slice(0, start), left, right, spans.slice(end)].flatMap((part) =>
    splitIntoBlocks(part, depth + 1).map((block) => ({ ...block, isSidebar: part === sidebar })),
  );
}

/** Returns the horizontal extent of `spans`. */
export function getBounds(spans) {
  let [left, right] = [Infinity, -Infinity];
  for (const span of spans) {
    left = Math.min(left, span.left);
    right = Math.max(right, span.right);
  }
  return { left, right, width: right - left };
}

// Of two equal columns, the one with the work history is the one that runs on to the next page.
function selectSidebar(left, right) {
  const hasHistory = (side) => side.some((span) => span.headingKind === "experience");
  if (hasHistory(left) && !hasHistory(right) && right[0].isHeading) return right;
  return selectNarrowSide(left, right);
}

function selectNarrowSide(left, right) {
  const ratio = getBounds(left).width / getBounds(right).width;
  if (ratio < MAX_SIDEBAR_WIDTH_RATIO) return left;
  return 1 / ratio < MAX_SIDEBAR_WIDTH_RATIO ? right : null;
}

function findColumnRegion(spans) {
  const bands = listGutters(spans).flatMap((gutter) => findBands(spans, gutter));
  bands.sort((first, second) => second.weight - first.weight);
  for (const band of bands) {
    const region = trimBand(spans, band);
    if (areIndependentColumns(region.left, region.right)) return region;
  }
  return null;
}

// A gutter ends where a span starts. The grid bounds the number of candidates.
function listGutters(spans) {
  const step = getBounds(spans).width / GUTTER_GRID_SIZE || 1;
  return [...new Set(spans.map((span) => Math.floor(span.left / step) * step))];
}

// A band is a run of spans, none of which crosses `gutter`. Its weight is its smaller side's text.
function findBands(spans, gutter) {
  const bands = [];
  let start = 0;
  let leftLength = 0;
  let rightLength = 0;
  for (let index = 0; index <= spans.length; index += 1) {
    const span = spans[index]?.isFullWidth ? undefined : spans[index];
    if (span?.right <= gutter) leftLength += span.text.length;
    else if (span?.left >= gutter) rightLength += span.text.length;
    else {
      const weight = Math.min(leftLength, rightLength);
      const isLongEnough = index - start >= 2 * MIN_COLUMN_SPAN_COUNT;
      if (weight > 0 && isLongEnough) bands.push({ gutter, start, end: index, weight });
      start = index + 1;
      leftLength = 0;
      rightLength = 0;
    }
  }
  return bands;
}

// Short lines of the full-width sections above and below fall inside a band, and are excluded here.
function trimBand(spans, { gutter, start, end }) {
  const band = spans.slice(start, end);
  const rightSide = band.filter((span) => span.left >= gutter);
  const edge = getBounds(rightSide).left + COLUMN_EDGE_TOLERANCE;
  const aligned = rightSide.filter((span) => span.isHeading || span.left <= edge);
  const [first, last] = [aligned[0], aligned.at(-1)];

  const firstIndex = band.findIndex((span) => span.baseline >= first.baseline - first.fontSize);
  const nextSectionIndex =
    end < spans.length
      ? band.findLastIndex((span) => span.isHeading && span.baseline > last.baseline)
      : -1;
  const region = band.slice(firstIndex, nextSectionIndex < 0 ? band.length : nextSectionIndex);
  return {
    start: start + firstIndex,
    end: start + firstIndex + region.length,
    left: region.filter((span) => span.left < gutter),
    right: region.filter((span) => span.left >= gutter),
  };
}

function areIndependentColumns(left, right) {
  const spanCount = Math.min(left.length, right.length);
  if (spanCount < MIN_COLUMN_SPAN_COUNT) return false;
  if (hasOwnSection(left) && hasOwnSection(right)) return true;
  if (isLabelRail(left) || isLabelRail(right)) return false;

  const narrowSide = selectNarrowSide(left, right) ?? right;
  if (hasOwnSection(right)) return narrowSide === right || !isDateRail(left);
  return (
    spanCount >= MIN_UNTITLED_SPAN_COUNT &&
    !isDateRail(narrowSide) &&
    isDrawnSeparately(left, right)
  );
}

// A rail has headings too, but none of its own text under them.
function hasOwnSection(spans) {
  return spans.some(
    (heading, index) =>
      heading.isHeading &&
      spans
        .slice(index + 1, index + 1 + MIN_UNTITLED_SPAN_COUNT)
        .some((span) => !isLabel(span) && span.left < heading.right && span.right > heading.left),
  );
}

function getShare(spans, predicate) {
  return spans.filter(predicate).length / spans.length;
}

function isLabel(span) {
  return span.isHeading || span.isDate || span.text.length === 1;
}

function isLabelRail(spans) {
  return getShare(spans, isLabel) >= MIN_LABEL_RAIL_SHARE;
}

function isDateRail(spans) {
  return getShare(spans, (span) => span.isDate) >= MIN_DATE_RAIL_SHARE;
}

// A table is drawn row by row; columns are drawn one after the other.
function isDrawnSeparately(left, right) {
  const isDrawnBefore = (earlier, later) => {
    const lastIndex = earlier.reduce((maximum, span) => Math.max(maximum, span.drawIndex), 0);
    return later.every((span) => span.drawIndex > lastIndex);
  };
  return isDrawnBefore(left, right) || isDrawnBefore(right, left);
}
