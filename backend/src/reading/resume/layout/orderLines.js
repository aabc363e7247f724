import { readDocxLines } from "./docxLines.js";
import { readPdfLines } from "./pdfLines.js";
import { readTextLines } from "./textLines.js";
import { joinWrappedLines } from "./wrappedLines.js";

const LINE_READERS = {
  pdf: (document) => readPdfLines(document.pages),
  docx: (document) => readDocxLines(document.blocks),
  text: (document) => readTextLines(document.text),
};

/** Returns the lines of `document` (see `createLine`) in reading order, wrapped lines joined. */
export function orderLines(document) {
  const lines = LINE_READERS[document.format](document);
  return joinWrappedLines(lines.filter((line) => /[\p{L}\d]/u.test(line.text)));
}
