import { classifyHeading } from "../headings.js";
import { compilePhrases, countWords } from "../../phrasePatterns.js";
import { countJobTerms } from "../postingCheck.js";

const MIN_PROSE_LENGTH = 250;
const MIN_PROSE_LINE_WORDS = 10;
const MIN_SECTIONED_LENGTH = 80;
const MIN_JOB_TERM_COUNT = 2;
const MIN_LISTING_LINE_COUNT = 4;
const MAX_NOTICE_LENGTH = 250;
const MAX_LISTING_LINE_LENGTH = 60;
const POSTING_SECTION_KINDS = new Set(["required", "preferred", "duties"]);

const EXPIRY_NOTICE = compilePhrases(`
  job has expired, posting has expired, job is expired, listing has expired, ad has expired,
  vacancy has expired, job expired, no longer available, no longer accepting applications,
  no longer open, no longer active, no longer posted, position has been filled,
  job has been filled, role has been filled, job has closed, job is closed, position is closed,
  posting is closed, posting has closed, vacancy has closed, vacancy is closed, has now closed,
  job has been removed, job not found, page not found`);
const FIELD_LABEL = /^\W*(?:required|optional)\W*$/i;
const CONDITION = compilePhrases("until, if, when, once, unless");
const BOT_CHECK = compilePhrases(`
  verify you are human, verify you are a human, are you a robot, verification required,
  checking your browser, unusual traffic, access denied, enable javascript, security check,
  sign in to view, log in to view`);
const RESULT_COUNT = /\b\d{1,6} (?:jobs|results|open (?:positions|roles)|openings|vacancies)\b/i;
const LISTING_LINE = compilePhrases(`
  days ago, day ago, hours ago, weeks ago, week ago, months ago, month ago, posted today,
  posted yesterday, view job, view details, view role, read more, apply, save job`);

export function isExpiryNotice(text) {
  return text.length <= MAX_NOTICE_LENGTH && EXPIRY_NOTICE.test(text) && !CONDITION.test(text);
}

/** Whether `text` heads duties or requirements. "Required" alone also labels form fields. */
export function isPostingHeading(text) {
  const section = classifyHeading(text);
  return (
    POSTING_SECTION_KINDS.has(section?.kind) && !section.isSubordinate && !FIELD_LABEL.test(text)
  );
}

/** Whether a text has a heading for duties or requirements, and something under it. */
export function hasPostingSections(text) {
  return text.length >= MIN_SECTIONED_LENGTH && text.split("\n").some(isPostingHeading);
}

/** Whether a page without such headings still reads as one job, not a shell or a bot check. */
export function isPostingProse(text) {
  const prose = text
    .split("\n")
    .filter((line) => countWords(line) >= MIN_PROSE_LINE_WORDS || line.startsWith("•"))
    .join("\n");
  return (
    prose.length >= MIN_PROSE_LENGTH &&
    countJobTerms(text) >= MIN_JOB_TERM_COUNT &&
    !BOT_CHECK.test(text) &&
    !RESULT_COUNT.test(text)
  );
}

/** Whether a page repeats the captions of job cards, as search results do. */
export function isJobListing(text) {
  const listingLines = text
    .split("\n")
    .filter((line) => line.length <= MAX_LISTING_LINE_LENGTH && LISTING_LINE.test(line));
  return listingLines.length >= MIN_LISTING_LINE_COUNT;
}
