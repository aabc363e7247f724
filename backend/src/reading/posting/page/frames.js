import { compilePhrases } from "../../phrasePatterns.js";

const JOB_FRAME_WORD = compilePhrases(`
    job*, career*, posting*, vacanc*, recruit*, icims, greenhouse, grnhse, lever, ashby*,
    workable, smartrecruiters, bamboohr, taleo, breezy, personio, comeet`);
const OTHER_FRAME_WORD = compilePhrases(`
    recaptcha, hcaptcha, googletagmanager, doubleclick, youtube, vimeo, maps, facebook, twitter,
    chat*`);
const OTHER_SCHEME = /^(?!https?:)[a-z]+:/i;
const MAX_URL_LENGTH = 2048;

/** The address, possibly relative, of a frame that is likely to hold the posting, or null. */
export function findJobFrameUrl(document) {
  const frame = document.querySelectorAll("iframe[src], frame[src]").find(isJobFrame);
  return frame?.getAttribute("src").trim() ?? null;
}

function isJobFrame(frame) {
  const url = frame.getAttribute("src").trim();
  if (!url || url.length > MAX_URL_LENGTH || OTHER_SCHEME.test(url)) return false;
  // Trackers carry the address of the job page in their query string.
  const description = [url.split("?")[0], frame.id, frame.getAttribute("title")].join(" ");
  return JOB_FRAME_WORD.test(description) && !OTHER_FRAME_WORD.test(description);
}
