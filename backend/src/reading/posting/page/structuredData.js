import { collapseWhitespace, convertHtmlToText } from "./html.js";

const MAX_SCRIPT_COUNT = 50;
const ESCAPED_TAG = /&lt;\/?[a-z]/i;
const TAG = /<\/?[a-z][a-z0-9]*[\s/>]/i;
const CONTROL_CHARACTER = /\p{Cc}/gu;

/** JobPosting properties that some sites fill instead of putting the text in `description`. */
const HEADING_BY_PROPERTY = {
  responsibilities: "Responsibilities",
  qualifications: "Qualifications",
  skills: "Required skills",
  educationRequirements: "Education requirements",
  experienceRequirements: "Experience requirements",
};

/**
 * The page's schema.org JobPosting, from JSON-LD.
 *
 * @returns {{ text, title, employer, validThrough } | null} null unless there is exactly one job
 */
export function findStructuredPosting(document) {
  const postings = [...document.querySelectorAll('script[type="application/ld+json"]')]
    .slice(0, MAX_SCRIPT_COUNT)
    .flatMap((script) => parseJsonLd(script.textContent))
    .flatMap((node) => node?.["@graph"] ?? node?.mainEntity ?? node)
    .filter((node) => [node?.["@type"]].flat().includes("JobPosting"));
  if (new Set(postings.map(({ title }) => title)).size !== 1) return null;

  const [posting] = postings;
  return {
    text: buildText(posting),
    title: collapseWhitespace(convertProperty(posting.title ?? posting.name)) || null,
    employer: getOrganizationName(posting.hiringOrganization),
    validThrough: new Date(convertProperty(posting.validThrough)),
  };
}

function parseJsonLd(source) {
  try {
    // Sites often leave raw line breaks inside strings, which JSON forbids.
    return JSON.parse(source.replace(CONTROL_CHARACTER, " "));
  } catch {
    return [];
  }
}

function getOrganizationName(organization) {
  const name = typeof organization === "string" ? organization : organization?.name;
  return collapseWhitespace(convertProperty(name)) || null;
}

function buildText(posting) {
  const description = convertProperty(posting.description);
  const sections = Object.entries(HEADING_BY_PROPERTY)
    .map(([property, heading]) => ({ heading, text: convertProperty(posting[property]) }))
    .filter(({ text }) => text && !description.includes(text))
    .map(({ heading, text }) => `${heading}\n${text}`);
  return [description, ...sections].join("\n\n").trim();
}

/** The text of a property that holds plain text, HTML, entity-escaped HTML, or a list of them. */
function convertProperty(value) {
  const source = [value]
    .flat()
    .map((entry) => entry?.description ?? entry?.name ?? entry)
    .filter((entry) => typeof entry === "string")
    .join("\n");
  const html = ESCAPED_TAG.test(source) && !TAG.test(source) ? convertHtmlToText(source) : source;
  return convertHtmlToText(TAG.test(html) ? html : html.replaceAll("\n", "<br>"));
}
