import { compile } from "html-to-text";
import { Parser } from "htmlparser2";
import { parseHTML } from "linkedom";
import { createPageError } from "./pageError.js";

const MAX_HTML_LENGTH = 4_000_000;
const MAX_NODE_COUNT = 40_000;
const MAX_DEPTH = 150;
const MAX_CLASS_LENGTH = 10_000;
const ROOT_TAG = /<(?:\/?html|!doctype)\b[^<>]*>/gi;
const HEADING_TAGS = ["h1", "h2", "h3", "h4", "h5", "h6"];
// Their default formats indent every line again at each level of nesting, which is quadratic.
const INDENTING_TAGS = ["ul", "ol", "blockquote", "pre"];
const BLOCK_TAGS = [...INDENTING_TAGS, "tr", "td", "th", "dt", "dd", "summary", "details"];

const convertHtml = compile({
  wordwrap: false,
  formatters: {
    listItem(element, walk, builder) {
      builder.openBlock({ leadingLineBreaks: 1 });
      walk(element.children, builder);
      builder.closeBlock({ trailingLineBreaks: 1, blockTransform: (text) => text && `• ${text}` });
    },
  },
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
    { selector: "hr", format: "skip" },
    { selector: "li", format: "listItem" },
    ...HEADING_TAGS.map((selector) => ({ selector, options: { uppercase: false } })),
    ...BLOCK_TAGS.map((selector) => ({ selector, format: "block" })),
  ],
});

/** Parses a page into a DOM document, or throws a ReadingError if it exceeds the limits. */
export function parsePage(html) {
  // linkedom builds no implied root, so elements outside <html> would be out of reach.
  const rootedHtml = `<html>${html.replace(ROOT_TAG, "")}</html>`;
  assertWithinLimits(rootedHtml);
  return parseHTML(rootedHtml).document;
}

/** Converts markup to text with a line for each block and a bullet for each list item. */
export function convertHtmlToText(html) {
  assertWithinLimits(html);
  return convertHtml(html)
    .split("\n")
    .map((line) => line.trim())
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

export function collapseWhitespace(text) {
  return text.replace(/\s{2,}|[^\S ]/g, " ").trim();
}

// Tree builders are quadratic in nesting depth, so a streaming pass rejects such markup first.
function assertWithinLimits(html) {
  if (html.length > MAX_HTML_LENGTH) throw createPageError("HTML exceeds MAX_HTML_LENGTH");
  let depth = 0;
  let nodeCount = 0;

  function countNode() {
    nodeCount += 1;
    if (nodeCount > MAX_NODE_COUNT) throw createPageError("HTML exceeds MAX_NODE_COUNT");
  }

  new Parser({
    onattribute(name, value) {
      countNode();
      // linkedom spreads the class names into a call, which overflows the stack.
      if (name === "class" && value.length > MAX_CLASS_LENGTH) {
        throw createPageError("HTML exceeds MAX_CLASS_LENGTH");
      }
    },
    oncomment: countNode,
    ontext: countNode,
    onopentagname() {
      countNode();
      depth += 1;
      if (depth > MAX_DEPTH) throw createPageError("HTML exceeds MAX_DEPTH");
    },
    onclosetag() {
      depth -= 1;
    },
  }).end(html);
}
