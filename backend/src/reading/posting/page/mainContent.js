import { MAX_POSTING_LENGTH } from "@stepwell/rules/limits.js";
import { createPageError } from "./pageError.js";
import { measureTree } from "./treeStatistics.js";

const MIN_CONTENT_SHARE = 0.8;
const MAX_MENU_TEXT_SHARE = 0.2;
const MAX_FORM_TEXT_SHARE = 0.9;
const CONTAINER_TAGS = new Set(["body", "div", "main", "article", "section", "form", "span"]);

const NON_TEXT_SELECTOR = "title, script, style, noscript, template, svg, iframe, select";
const HIDDEN_SELECTOR = '[hidden], [style*="display:none"], [style*="display: none"]';
const CONTROL_SELECTOR = "nav, textarea, input, [role=navigation], [role=search]";
/** Page furniture, which is kept only where a site has put sections of the posting inside it. */
const PERIPHERAL_SELECTOR = `footer, aside, dialog, button, label, [role=dialog],
  [role=contentinfo], [role=complementary], [id*=cookie i], [class*=cookie i], [id*=consent i]`;

const OTHER_JOBS_NAME = /(?:similar|related|recommended|other|more|featured)[-_]?jobs?/i;

/** Removes the elements that a browser does not display. */
export function removeInvisibleElements(document) {
  const root = document.documentElement;
  for (const element of root.querySelectorAll(NON_TEXT_SELECTOR)) element.remove();

  const statistics = measureTree(root);
  const total = statistics.get(root);
  // Some sites hide the whole posting until a script has run.
  const holdsPosting = (element) =>
    total.headingCount > 0
      ? statistics.get(element).headingCount === total.headingCount
      : statistics.get(element).textLength === total.textLength;
  for (const element of root.querySelectorAll(HIDDEN_SELECTOR)) {
    if (!holdsPosting(element)) element.remove();
  }
}

/** Whether the page says that its job is gone. */
export function hasExpiryNotice({ documentElement: root }) {
  return measureTree(root).get(root).expiryNoticeCount > 0;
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
  const { textLength, linkLength } = statistics.get(content);
  if (textLength + linkLength > MAX_POSTING_LENGTH) {
    throw createPageError("Text exceeds MAX_POSTING_LENGTH");
  }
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
  // Some sites wrap the whole page in one form.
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
