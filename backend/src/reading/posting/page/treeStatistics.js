import { compilePrefixes } from "../../phrasePatterns.js";
import { collapseWhitespace } from "./html.js";
import { isExpiryNotice, isPostingHeading } from "./pageKind.js";

const OTHER_JOBS_HEADING = compilePrefixes(`
  similar job*, similar role*, similar position*, similar searches, related job*, related role*,
  related position*, recommended job*, other job*, other open*, more job*, featured job*,
  people also viewed, you may also like, you might also like, jobs you may, jobs you might,
  recently viewed`);
const COUNTERS = ["textLength", "linkLength", "headingCount", "expiryNoticeCount"];

/** A tree is measured again after each removal, but its text nodes do not change. */
const textStatistics = new WeakMap();

/**
 * Measures each element under `root` in one pass.
 *
 * @returns {Map<Element, object>} `textLength` outside links, `linkLength` inside them,
 *   `headingCount` of duties and requirements, `expiryNoticeCount`, and whether the element's text
 *   `startsOtherJobs`
 */
export function measureTree(root) {
  const statistics = new Map();

  function measureElement(element, isInLink) {
    const parts = [...element.childNodes]
      .map((node) => measureNode(node, isInLink || element.localName === "a"))
      .filter((part) => part && part.textLength + part.linkLength > 0);
    const totals = { startsOtherJobs: parts[0]?.startsOtherJobs ?? false };
    for (const counter of COUNTERS) {
      totals[counter] = parts.reduce((sum, part) => sum + part[counter], 0);
    }
    statistics.set(element, totals);
    return totals;
  }

  function measureNode(node, isInLink) {
    if (node.nodeType === node.ELEMENT_NODE) return measureElement(node, isInLink);
    if (node.nodeType !== node.TEXT_NODE) return null;
    if (!textStatistics.has(node)) textStatistics.set(node, measureText(node.data, isInLink));
    return textStatistics.get(node);
  }

  measureElement(root, false);
  return statistics;
}

function measureText(data, isInLink) {
  const text = collapseWhitespace(data);
  if (!text) return null;
  return {
    textLength: isInLink ? 0 : text.length,
    linkLength: isInLink ? text.length : 0,
    headingCount: Number(!isInLink && isPostingHeading(text)),
    expiryNoticeCount: Number(isExpiryNotice(text)),
    startsOtherJobs: OTHER_JOBS_HEADING.test(text),
  };
}
