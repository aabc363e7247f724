import { FILE_TOO_LARGE_MESSAGE } from "@stepwell/rules/limits.js";
import { ReadingError } from "../readingError.js";
import { MAX_CHARACTER_COUNT, MAX_PAGE_COUNT } from "./limits.js";

const MESSAGES = {
  file_too_large: FILE_TOO_LARGE_MESSAGE,
  empty_file: "This file is empty. Save your resume again and upload the new file.",
  no_text:
    "No text found. This looks like a scan or a picture. Upload the original PDF, DOCX or TXT file.",
  damaged_file: "This file is damaged. Save or export your resume again and upload the new file.",
  password_protected:
    "This file is password-protected. Save a copy without the password and upload that.",
  legacy_word_file: "This is an old Office file (.doc). Save it as DOCX or PDF and upload that.",
  unsupported_type: "We can't read this type of file. Save your resume as PDF, DOCX or TXT.",
  too_many_pages: `This file has too many pages (max ${MAX_PAGE_COUNT}). Upload only your resume.`,
  too_much_text: `This file has too much text (max ${MAX_CHARACTER_COUNT.toLocaleString("en-US")} characters). Upload only your resume.`,
  unpacks_too_large:
    "This file is too large once unpacked. Save your resume as a PDF and upload that.",
  too_complex:
    "This file is too complex to read. Save your resume as a simpler PDF or as TXT and upload that.",
  parse_timeout:
    "This file took too long to read. Try again, or save your resume as a simpler PDF or as TXT.",
  job_posting:
    "This looks like a job posting, not a resume. Upload your resume here, then add the posting as your target job.",
  cover_letter: "This looks like a cover letter, not a resume. Upload your resume instead.",
  not_a_resume:
    "This doesn't look like a resume: we found no work history, education or skills. Check that you picked the right file.",
};

/** Returns the ReadingError for `code`, a key of MESSAGES. */
export function createRefusal(code) {
  return new ReadingError(code, MESSAGES[code]);
}
