import { MAX_POSTING_LENGTH } from "@stepwell/rules/limits.js";
import { findJobFrameUrl } from "./page/frames.js";
import { convertHtmlToText, parsePage } from "./page/html.js";
import { findMainContent, hasExpiryNotice, removeInvisibleElements } from "./page/mainContent.js";
import { createPageError } from "./page/pageError.js";
import { findPageIdentity } from "./page/pageIdentity.js";
import { hasPostingSections, isJobListing, isPostingProse } from "./page/pageKind.js";
import { findStructuredPosting } from "./page/structuredData.js";

const MAX_FRAME_DEPTH = 2;
/** A JobPosting description shorter than this may be a teaser for the text on the page. */
const MIN_FULL_DESCRIPTION_LENGTH = 400;

/**
 * Downloads the posting at `url`, following one that is held in a frame.
 *
 * @param {{ fetchPage: Function }} pageFetcher see services/pageFetcher.js
 * @returns {Promise<{ text, title, employer }>} rejects with a ReadingError if there is no posting
 */
export async function fetchPostingPage(url, pageFetcher) {
  let pageUrl = url;
  for (let depth = 0; depth <= MAX_FRAME_DEPTH; depth += 1) {
    const page = await pageFetcher.fetchPage(pageUrl);
    const { frameUrl, ...posting } = extractPostingPage(page.html);
    if (!frameUrl) return posting;
    if (!URL.canParse(frameUrl, page.url)) throw createPageError("Invalid frame URL");
    pageUrl = new URL(frameUrl, page.url).href;
  }
  throw createPageError("Frames exceed MAX_FRAME_DEPTH");
}

/**
 * Finds the posting in a page: its schema.org JobPosting, else its main content.
 *
 * @returns {{ text, title, employer } | { frameUrl }} `frameUrl`, which may be relative, when the
 *   posting is in a frame. Throws a ReadingError for a page that holds no single, open posting.
 */
export function extractPostingPage(html, { now = new Date() } = {}) {
  const document = parsePage(html);
  const structured = findStructuredPosting(document);
  const identity = findPageIdentity(document);
  const frameUrl = findJobFrameUrl(document);

  removeInvisibleElements(document);
  // Open postings often carry an expiry notice that CSS hides, so their data overrules it.
  const isDeclaredOpen = structured && !(structured.validThrough < now);
  if (!isDeclaredOpen && hasExpiryNotice(document)) {
    throw createPageError("The posting has expired");
  }

  const text = selectText(document, structured, frameUrl);
  if (!text && frameUrl) return { frameUrl };
  if (!text) throw createPageError("The page holds no posting");
  if (text.length > MAX_POSTING_LENGTH) throw createPageError("Text exceeds MAX_POSTING_LENGTH");
  return {
    text,
    title: structured?.title ?? identity.title,
    employer: structured?.employer ?? identity.employer,
  };
}

function selectText(document, structured, frameUrl) {
  if (structured?.text.length >= MIN_FULL_DESCRIPTION_LENGTH) return structured.text;
  const text = convertHtmlToText(findMainContent(document).outerHTML);
  if (hasPostingSections(text)) return text;
  if (structured?.text) return structured.text;
  return !frameUrl && isPostingProse(text) && !isJobListing(text) ? text : null;
}
