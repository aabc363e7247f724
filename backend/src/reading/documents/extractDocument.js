import { ReadingError } from "../readingError.js";
import { extractDocxBlocks } from "./docx.js";
import { detectResumeType, DOCX_MIME, PDF_MIME } from "./fileType.js";
import { MAX_CHARACTER_COUNT } from "./limits.js";
import { extractPdfPages } from "./pdf.js";
import { decodeText } from "./plainText.js";
import { createRefusal } from "./refusals.js";

const MAX_BYTES_PER_CHARACTER = 4;

/**
 * Turns the bytes of an upload into `{ format: "pdf", pages }`, `{ format: "docx", blocks }` or
 * `{ format: "text", text }`. Every failure is a ReadingError.
 */
export async function extractDocument(buffer) {
  const { mime } = await detectResumeType(buffer);
  try {
    if (mime === PDF_MIME) return { format: "pdf", pages: await extractPdfPages(buffer) };
    if (mime === DOCX_MIME) return { format: "docx", blocks: await extractDocxBlocks(buffer) };
    return { format: "text", text: extractPlainText(buffer) };
  } catch (error) {
    // The library's error is not attached as a cause because its message can quote the document.
    throw error instanceof ReadingError ? error : createRefusal("damaged_file");
  }
}

function extractPlainText(buffer) {
  if (buffer.length > MAX_CHARACTER_COUNT * MAX_BYTES_PER_CHARACTER) {
    throw createRefusal("too_much_text");
  }
  const text = decodeText(buffer);
  if (text.length > MAX_CHARACTER_COUNT) throw createRefusal("too_much_text");
  if (text.trim() === "") throw createRefusal("empty_file");
  return text;
}
