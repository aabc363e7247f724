import { Document, HeadingLevel, Packer, Paragraph, Tab, TextRun } from "docx";
import { classifyLines } from "./textLines.js";

const PARAGRAPH_OPTIONS = {
  title: { heading: HeadingLevel.TITLE },
  heading: { heading: HeadingLevel.HEADING_1 },
  bullet: { bullet: { level: 0 } },
  body: {},
};

/** Builds a DOCX from plain text (see `classifyLines`), with real headings and lists. */
export function buildDocx(text) {
  return packDocx(buildParagraphs(text));
}

/** Builds a DOCX from `children`, paragraphs and tables of the docx package. */
export function packDocx(children) {
  return Packer.toBuffer(new Document({ sections: [{ children }] }));
}

function buildParagraphs(text) {
  return classifyLines(text).map((line) => {
    const cells = line.text.split("\t").flatMap((cell) => [new Tab(), cell]);
    const run = new TextRun({ children: cells.slice(1) });
    return new Paragraph({ ...PARAGRAPH_OPTIONS[line.kind], children: [run] });
  });
}
