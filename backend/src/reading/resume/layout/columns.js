const GUTTER_GRID_SIZE = 200;
const MAX_SPLIT_DEPTH = 6;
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
 * @param spans sorted top to bottom, each with `isHeading` and `isDate`
 */
export function splitIntoBlocks(spans, depth = 0) {
  if (spans.length === 0) return [];
  const region = depth < MAX_SPLIT_DEPTH && findColumnRegion(spans);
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

function selectSidebar(left, right) {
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
  let [start, leftLength, rightLength] = [0, 0, 0];
  for (let index = 0; index <= spans.length; index += 1) {
    const span = spans[index];
    if (span?.right <= gutter) leftLength += span.text.length;
    else if (span?.left >= gutter) rightLength += span.text.length;
    else {
      const weight = Math.min(leftLength, rightLength);
      const isLongEnough = index - start >= 2 * MIN_COLUMN_SPAN_COUNT;
      if (weight > 0 && isLongEnough) bands.push({ gutter, start, end: index, weight });
      [start, leftLength, rightLength] = [index + 1, 0, 0];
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
  if (spanCount < MIN_COLUMN_SPAN_COUNT || isLabelRail(left) || isLabelRail(right)) return false;
  if (hasHeading(right)) return hasHeading(left) || !isDateRail(left);
  return (
    spanCount >= MIN_UNTITLED_SPAN_COUNT &&
    !isDateRail(selectSidebar(left, right) ?? right) &&
    isDrawnSeparately(left, right)
  );
}

function hasHeading(spans) {
  return spans.some((span) => span.isHeading);
}

function getShare(spans, predicate) {
  return spans.filter(predicate).length / spans.length;
}

function isLabelRail(spans) {
  const isLabel = (span) => span.isHeading || span.isDate || span.text.length === 1;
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
