import { decodeText } from "../../src/reading/documents/plainText.js";
import { createPageError } from "../../src/reading/posting/page/pageError.js";
import { extractPostingPage } from "../../src/reading/posting/postingPage.js";
import { readPosting } from "../../src/reading/posting/readPosting.js";

/** Reads a pasted posting, or a saved page if `filePath` ends in .html or .htm. */
export function readPostingFile(buffer, { filePath, taxonomy }) {
  const text = decodeText(buffer);
  const posting = /\.html?$/i.test(filePath) ? extractPostingPage(text) : { text };
  if (posting.frameUrl) throw createPageError("A saved page does not include its frames");
  return readPosting(posting, taxonomy);
}

export { readPostingFile as readFile };
