import { readDocxLines } from "./docxLines.js";
import { replaceLineText } from "./line.js";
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
  return joinWrappedLines(lines.filter((line) => /[\p{L}\d]/u.test(line.text))).flatMap(
    splitDatedList,
  );
}

// "Cashier, Elm Market, 2005-2007; Server, Oak Grill, 2003-2005" holds one entry in each part.
function splitDatedList(line) {
  if (line.periods.length < 2 || !line.text.includes("; ")) return line;
  const parts = line.text.split("; ").map((text) => replaceLineText(line, text));
  return parts.every(({ periods }) => periods[0]?.isRange && periods[0].start > 0) ? parts : line;
}
