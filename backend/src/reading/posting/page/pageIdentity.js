import { classifyHeading } from "../headings.js";
import { compilePhrases } from "../../phrasePatterns.js";
import { collapseWhitespace } from "./html.js";

const MAX_TITLE_LENGTH = 200;
const MAX_HEADING_SOURCE_LENGTH = 2000;
const MAX_HEADING_COUNT = 12;
const TITLE_SEPARATOR = / [|@–—·-] /;
const EMPLOYER_PATTERNS = [/^(.+?) hiring /, /^Job Application for .+ at (.+)$/, / @ (.+)$/];
const SITE_WORD = compilePhrases(
  "career*, job*, vacanc*, opportunities, openings, recruit*, apply",
);

/** The job title and employer that a page's headings and metadata give; either may be null. */
export function findPageIdentity(document) {
  const pageTitles = [
    document.querySelector('meta[property="og:title"]')?.getAttribute("content"),
    document.querySelector("title")?.textContent,
  ]
    .map((title) => collapseWhitespace(title ?? "").slice(0, MAX_TITLE_LENGTH))
    .filter(Boolean);
  const title = findTitle(document, pageTitles);
  return { title, employer: findEmployer(pageTitles, title) };
}

// The page title mixes the job with the site's name; the heading that it repeats is the job alone.
function findTitle(document, pageTitles) {
  const headings = document
    .querySelectorAll("h1, h2, [itemprop=title]")
    .slice(0, MAX_HEADING_COUNT)
    .map((element) => ({
      tag: element.localName,
      text: collapseWhitespace(element.textContent.slice(0, MAX_HEADING_SOURCE_LENGTH)),
    }))
    .filter(({ text }) => text && text.length <= MAX_TITLE_LENGTH && !classifyHeading(text));
  const [repeatedHeading] = headings
    .filter(({ text }) => !SITE_WORD.test(text))
    .filter(({ text }) => pageTitles.some((pageTitle) => pageTitle.includes(text)))
    .sort((left, right) => right.text.length - left.text.length);
  const mainHeading = headings.find(({ tag, text }) => tag === "h1" && !SITE_WORD.test(text));
  return (repeatedHeading ?? mainHeading)?.text ?? pageTitles[0]?.split(TITLE_SEPARATOR)[0] ?? null;
}

function findEmployer(pageTitles, title) {
  const candidates = pageTitles.flatMap((pageTitle) => {
    const otherParts = pageTitle.replace(title, "").split(TITLE_SEPARATOR).filter(Boolean);
    const hasOneOtherPart = pageTitle.includes(title) && otherParts.length === 1;
    return [
      ...EMPLOYER_PATTERNS.map((pattern) => pattern.exec(pageTitle)?.[1]),
      hasOneOtherPart && TITLE_SEPARATOR.test(pageTitle) ? otherParts[0].trim() : null,
    ];
  });
  return candidates.find((name) => name && !SITE_WORD.test(name)) ?? null;
}
