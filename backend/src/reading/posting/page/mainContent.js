import { classifyHeading } from "../headings.js";
import { compilePrefixes } from "../phrases.js";
import { collapseWhitespace } from "./html.js";

const MIN_CONTENT_SHARE = 0.8;
const MAX_MENU_TEXT_SHARE = 0.2;
const MAX_FORM_TEXT_SHARE = 0.9;
const POSTING_SECTION_KINDS = new Set(["required", "preferred", "duties"]);
const CONTAINER_TAGS = new Set(["body", "div", "main", "article", "section", "form", "span"]);

const INVISIBLE_SELECTOR = `head, title, script, style, noscript, template, svg, iframe, [hidden],
  [style*="display:none"], [style*="display: none"]`;
const CONTROL_SELECTOR = "nav, select, textarea, input, [role=navigation], [role=search]";
/** Page furniture, which is kept only where a site has put sections of the posting inside it. */
const PERIPHERAL_SELECTOR = `footer, aside, dialog, button, label, [role=dialog], [role=contentinfo],
  [role=complementary], [id*=cookie i], [class*=cookie i], [id*=consent i]`;

const OTHER_JOBS_NAME = /(?:similar|related|recommended|other|more|featured)[-_]?jobs?/i;
const OTHER_JOBS_HEADING = compilePrefixes(`similar job*, similar role*, similar position*,
  similar searches, related job*, related role*, related position*, recommended job*, other job*,
  other open*, more job*, featured job*, people also viewed, you may also like, you might also like,
  jobs you may, jobs you might, recently viewed`);

/** Removes the elements that a browser does not display. */
export function removeInvisibleElements(document) {
  for (const element of document.querySelectorAll(INVISIBLE_SELECTOR)) {
    if (element !== document.documentElement && element.localName !== "body") element.remove();
  }
}

/**
 * The smallest element that holds the posting. Removes menus, forms and other jobs from `document`.
 */
export function findMainContent(document) {
  const root = document.documentElement;
  for (const element of root.querySelectorAll(CONTROL_SELECTOR)) element.remove();
  removePeripheralElements(root);

  const statistics = measureTree(root);
  const total = statistics.get(root);
  const holdsPosting = (element) =>
    CONTAINER_TAGS.has(element.localName) &&
    statistics.get(element).headingCount === total.headingCount &&
    statistics.get(element).textLength >= total.textLength * MIN_CONTENT_SHARE;

  let content = root;
  for (let child = root; child; child = [...child.children].find(holdsPosting)) content = child;
  return content;
}

function removePeripheralElements(root) {
  const statistics = measureTree(root);
  const total = statistics.get(root);
  const isMinor = (element) =>
    statistics.get(element).textLength < total.textLength * MAX_FORM_TEXT_SHARE;
  const lacksPosting = (element) => statistics.get(element).headingCount === 0 && isMinor(element);
  const isMenu = (element) => {
    const { textLength, linkLength } = statistics.get(element);
    return textLength < linkLength * MAX_MENU_TEXT_SHARE;
  };
  // Some sites wrap the whole page in one form; an application form asks for a file or an email.
  const isApplicationForm = (form) =>
    lacksPosting(form) || (isMinor(form) && statistics.get(form).headingCount < total.headingCount);
  const isOtherJobsBlock = (element) =>
    OTHER_JOBS_NAME.test(`${element.id} ${element.getAttribute("class")}`) && isMinor(element);

  const elements = [
    ...root.querySelectorAll(PERIPHERAL_SELECTOR).filter(lacksPosting),
    ...root.querySelectorAll("form").filter(isApplicationForm),
    ...root.querySelectorAll("ul, ol").filter(isMenu),
    ...root.querySelectorAll("div, section, ul").filter(isOtherJobsBlock),
  ];
  for (const heading of root.querySelectorAll("h2, h3, h4, h5")) {
    if (statistics.get(heading).startsOtherJobs) removeFromHeading(heading);
  }
  for (const element of elements) element.remove();
}

function removeFromHeading(heading) {
  let start = heading;
  while (!start.nextElementSibling && !start.previousElementSibling && start.parentElement) {
    start = start.parentElement;
  }
  while (start.nextSibling) start.nextSibling.remove();
  heading.remove();
}

/** For each element: its text outside links, its text inside links and its posting headings. */
function measureTree(root) {
  const statistics = new Map();

  function measureElement(element, isInLink) {
    const totals = { textLength: 0, linkLength: 0, headingCount: 0, startsOtherJobs: false };
    for (const node of element.childNodes) {
      const part = measureNode(node, isInLink || element.localName === "a");
      if (!part) continue;
      if (totals.textLength + totals.linkLength === 0) {
        totals.startsOtherJobs = part.startsOtherJobs;
      }
      totals.textLength += part.textLength;
      totals.linkLength += part.linkLength;
      totals.headingCount += part.headingCount;
    }
    statistics.set(element, totals);
    return totals;
  }

  function measureNode(node, isInLink) {
    if (node.nodeType === node.ELEMENT_NODE) return measureElement(node, isInLink);
    return node.nodeType === node.TEXT_NODE ? measureText(node.data, isInLink) : null;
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
    headingCount: !isInLink && isPostingHeading(text) ? 1 : 0,
    startsOtherJobs: OTHER_JOBS_HEADING.test(text),
  };
}

// Form fields are labelled "Required", "Optional" and "Education" too.
function isPostingHeading(text) {
  const section = classifyHeading(text);
  if (!section || section.isSubordinate || /^\W*(?:required|optional)\W*$/i.test(text))
    return false;
  return POSTING_SECTION_KINDS.has(section.kind);
}
